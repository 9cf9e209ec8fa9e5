import { Button } from "heroui-native/button";
import type { ReactNode } from "react";

import { ActionButton, type ButtonAction } from "./action-button";
import { Icon, type GlyphName } from "./icon";

interface HeaderButtonProps extends ButtonAction {
  icon?: GlyphName;
  isActive?: boolean;
}

export function HeaderButton({ isActive = false, ...props }: HeaderButtonProps): ReactNode {
  return (
    <ActionButton
      isCompact
      variant={isActive ? "primary" : "secondary"}
      className={isActive ? "" : "border border-border bg-surface"}
      {...props}
    />
  );
}

interface HeaderIconButtonProps extends ButtonAction {
  icon: GlyphName;
}

export function HeaderIconButton({ icon, label, onPress }: HeaderIconButtonProps): ReactNode {
  return (
    <Button
      isIconOnly
      variant="secondary"
      aria-label={label}
      hitSlop={4}
      onPress={() => onPress()}
      className="size-9 rounded-xl border border-border bg-surface"
    >
      <Icon name={icon} tone="default" />
    </Button>
  );
}
