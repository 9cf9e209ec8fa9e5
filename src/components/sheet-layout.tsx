import { useRef, type ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { ButtonAction } from "./action-button";
import { AppText } from "./app-text";
import { TextButton } from "./text-button";
import { useBottomPadding } from "./use-layout";

/** The handle, title and footer, and a strip of backdrop that can be tapped. */
const RESERVED_HEIGHT = 180;
const MIN_SCROLL_HEIGHT = 60;

interface SheetLayoutProps {
  title: string;
  titleAction?: ButtonAction;
  footer: ReactNode;
  children: ReactNode;
}

/** The title and footer stay fixed while `children` scroll. */
export function SheetLayout({ title, titleAction, footer, children }: SheetLayoutProps): ReactNode {
  const { height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const availableHeight = height - top - paddingBottom - keyboardHeight - RESERVED_HEIGHT;
  const scrollViewRef = useRef<ScrollView>(null);

  return (
    <View className="px-3" style={{ paddingBottom }}>
      <View className="min-h-11 flex-row items-center pl-2">
        <AppText role="heading" variant="heading" className="flex-1">
          {title}
        </AppText>
        {titleAction && <TextButton {...titleAction} />}
      </View>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        style={{
          maxHeight: Math.max(availableHeight, MIN_SCROLL_HEIGHT),
          borderRadius: 12,
        }}
        // A sheet's text fields come last, so this keeps them above the keyboard.
        onLayout={() => keyboardHeight > 0 && scrollViewRef.current?.scrollToEnd()}
      >
        {children}
      </ScrollView>
      <View className="pt-4">{footer}</View>
    </View>
  );
}
