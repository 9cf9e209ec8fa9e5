import { Chip } from "heroui-native/chip";
import { cn } from "heroui-native/utils";
import type { ReactNode } from "react";

import type { ButtonAction } from "./action-button";
import { AppText } from "./app-text";

interface ChipButtonProps extends ButtonAction {
  accessibilityLabel?: string;
  isSelected?: boolean;
  isError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ChipButton({
  label,
  onPress,
  accessibilityLabel = label,
  isSelected,
  isError = false,
  leading,
  trailing,
}: ChipButtonProps): ReactNode {
  const unselectedTone = isError ? "danger" : "default";
  return (
    <Chip
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      variant="secondary"
      hitSlop={{ top: 8, bottom: 4, left: 3, right: 3 }}
      onPress={() => onPress()}
      className={cn(
        "min-h-8 min-w-[38px] gap-1.5 rounded-lg px-2.5 active:opacity-70",
        isError && "bg-danger/10",
        isSelected && "bg-accent",
      )}
    >
      {leading}
      <AppText
        variant="chip"
        tone={isSelected ? "onAccent" : unselectedTone}
        numberOfLines={1}
        className="max-w-64"
      >
        {label}
      </AppText>
      {trailing}
    </Chip>
  );
}
