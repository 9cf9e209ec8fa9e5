import { Tabs } from "heroui-native/tabs";
import { cn } from "heroui-native/utils";
import type { ReactNode } from "react";

import { AppText } from "./app-text";

interface SegmentedControlProps<Value extends string> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  isFullWidth?: boolean;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  isFullWidth = false,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <Tabs value={value} onValueChange={(nextValue) => onChange(nextValue as Value)}>
      <Tabs.List className={cn("gap-0 rounded-xl", isFullWidth && "self-stretch")}>
        <Tabs.Indicator className="rounded-[9px]" />
        {options.map((option) => (
          <Tabs.Trigger
            key={option.value}
            value={option.value}
            hitSlop={{ top: 7, bottom: 7 }}
            className={cn("min-h-[30px] px-4 py-0", isFullWidth && "flex-1")}
          >
            <AppText
              variant="chip"
              tone={option.value === value ? "default" : "muted"}
              maxFontSizeMultiplier={1.3}
              className="font-semibold"
            >
              {option.label}
            </AppText>
          </Tabs.Trigger>
        ))}
      </Tabs.List>
    </Tabs>
  );
}
