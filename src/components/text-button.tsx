import type { ReactNode } from "react";
import { Pressable } from "react-native";

import type { ButtonAction } from "./action-button";
import { AppText } from "./app-text";
import type { ColorTone } from "./tone";

interface TextButtonProps extends ButtonAction {
  tone?: ColorTone;
}

export function TextButton({ label, onPress, tone = "accent" }: TextButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      // A toast's swipe handler would otherwise take over a tap that moves 2 dp.
      cancelable={false}
      onPress={() => onPress()}
      className="min-h-11 justify-center px-2 active:opacity-60"
    >
      <AppText variant="button" tone={tone}>
        {label}
      </AppText>
    </Pressable>
  );
}
