import { useThemeColor } from "heroui-native/hooks";
import { Switch } from "heroui-native/switch";
import type { ReactNode } from "react";

interface ToggleSwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function ToggleSwitch({ label, isOn, onChange }: ToggleSwitchProps): ReactNode {
  const trackColors = useThemeColor(["border", "accent"]);
  return (
    <Switch
      aria-label={label}
      isSelected={isOn}
      onSelectedChange={onChange}
      hitSlop={{ top: 9, bottom: 9, left: 4, right: 4 }}
      animation={{ backgroundColor: { value: trackColors } }}
      className="h-[26px] w-11"
    >
      <Switch.Thumb style={{ left: 3, width: 20, height: 20 }} />
    </Switch>
  );
}
