import type { ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";

import type { ButtonAction } from "./action-button";
import { AppText } from "./app-text";
import { TextButton } from "./text-button";
import { useBottomPadding } from "./use-layout";

const TOAST_DURATION_MS = 3000;
const ACTION_TOAST_DURATION_MS = 6000;
const SLIDE_DURATION_MS = 200;
/** Clears the tab bar and the bottom action bars. */
const BAR_CLEARANCE = 68;

export function showToast(message: string, action?: ButtonAction): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: "notice",
    text1: message,
    props: { action },
    visibilityTime: action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
  });
}

/** Shows `failureMessage` when `operation` rejects. */
export function reportFailure(operation: Promise<unknown>, failureMessage: string): void {
  operation.catch(() => showToast(failureMessage));
}

function renderNotice({
  text1,
  props: { action },
  isVisible,
  hide,
}: ToastConfigParams<{ action?: ButtonAction }>): ReactNode {
  return (
    <View aria-hidden={!isVisible} className="w-full max-w-120 px-3">
      <View className="min-h-[46px] flex-row items-center gap-2 rounded-xl bg-accent pl-4 pr-2">
        <AppText variant="label" tone="onAccent" className="flex-1 py-2">
          {text1}
        </AppText>
        {action && (
          <TextButton
            label={action.label}
            tone="onAccent"
            onPress={() => {
              hide();
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { notice: renderNotice };

export function ToastHost(): ReactNode {
  // The library's own keyboard avoidance works only on iOS.
  const keyboardHeight = useKeyboardState((state) => state.height);
  const bottomOffset = useBottomPadding() + Math.max(BAR_CLEARANCE, keyboardHeight);
  const duration = useReducedMotion() ? 0 : SLIDE_DURATION_MS;
  return (
    <Toast
      config={TOAST_CONFIG}
      type="notice"
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={bottomOffset}
      animationConfig={{ type: "timing", duration }}
    />
  );
}
