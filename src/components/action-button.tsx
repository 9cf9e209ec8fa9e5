import { Button } from "heroui-native/button";
import { cn } from "heroui-native/utils";
import type { ReactNode } from "react";

import { AppText } from "./app-text";
import { Icon, type GlyphName } from "./icon";
import type { ColorTone } from "./tone";

const TONES_BY_VARIANT = { primary: "onAccent", secondary: "default", danger: "onDanger" } as const;

export interface ButtonAction {
  label: string;
  onPress: () => void;
}

export interface ActionButtonProps extends ButtonAction {
  variant?: keyof typeof TONES_BY_VARIANT;
  icon?: GlyphName;
  iconTone?: ColorTone;
  trailingIcon?: GlyphName;
  /** 36 dp high, for headers and rows. */
  isCompact?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function ActionButton({
  label,
  onPress,
  variant = "primary",
  icon,
  iconTone,
  trailingIcon,
  isCompact = false,
  isDisabled,
  accessibilityLabel = label,
  className,
}: ActionButtonProps): ReactNode {
  const tone = TONES_BY_VARIANT[variant];
  const iconSize = isCompact ? 16 : 18;
  return (
    <Button
      variant={variant}
      isDisabled={isDisabled}
      aria-label={accessibilityLabel}
      hitSlop={isCompact ? 4 : 0}
      onPress={() => onPress()}
      className={cn(
        "h-auto rounded-xl py-1",
        isCompact ? "min-h-9 gap-1.5 px-3" : "min-h-[46px]",
        className,
      )}
    >
      {icon && <Icon name={icon} size={iconSize} tone={iconTone ?? tone} />}
      <AppText
        variant="button"
        tone={tone}
        maxFontSizeMultiplier={1.5}
        className={cn("shrink text-center", isCompact && "font-medium")}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={iconSize} tone={tone} />}
    </Button>
  );
}
