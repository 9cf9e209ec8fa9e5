import { cn } from "heroui-native/utils";
import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

interface ScreenFrameProps {
  /** Otherwise the content is centred and at most 640 dp wide. */
  isFullWidth?: boolean;
  children: ReactNode;
}

/** Keeps a screen clear of the status bar, the display cutout and the keyboard. */
export function ScreenFrame({ isFullWidth = false, children }: ScreenFrameProps): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View
        className="flex-1 bg-background"
        style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
      >
        <View className={cn("w-full flex-1 self-center", !isFullWidth && "max-w-160")}>
          {children}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}
