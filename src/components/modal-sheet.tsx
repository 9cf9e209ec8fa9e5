import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetView,
  type BottomSheetBackdropProps,
} from "@gorhom/bottom-sheet";
import { useThemeColor } from "heroui-native/hooks";
import { useRef, useState, type ReactNode, type RefObject } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useHardwareBack } from "@/lib/use-hardware-back";

import type { ButtonAction } from "./action-button";
import { AppText } from "./app-text";
import { TextButton } from "./text-button";
import { useBottomPadding } from "./use-layout";

const MAX_SHEET_WIDTH = 560;
/** The handle, title and footer, and a strip of backdrop that can be tapped. */
const RESERVED_HEIGHT = 180;
const MIN_SCROLL_HEIGHT = 60;

export type SheetRef = RefObject<BottomSheetModal | null>;

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel="Close"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.5}
    />
  );
}

interface SheetContentProps {
  title: string;
  titleAction?: ButtonAction;
  footer: ReactNode;
  children: ReactNode;
}

/** The title and footer stay fixed while `children` scroll. */
export function SheetLayout({
  title,
  titleAction,
  footer,
  children,
}: SheetContentProps): ReactNode {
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

interface ModalSheetProps {
  sheetRef: SheetRef;
  /** Mounted only while the sheet is open. */
  children: ReactNode;
}

export function ModalSheet({ sheetRef, children }: ModalSheetProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { width } = useWindowDimensions();
  const [backgroundColor, borderColor] = useThemeColor(["background", "border"]);
  const dismissSheet = (): void => sheetRef.current?.dismiss();
  useHardwareBack(isOpen, dismissSheet);

  return (
    <BottomSheetModal
      ref={sheetRef}
      // An accessible sheet would hide its own controls from VoiceOver.
      accessible={false}
      enableContentPanningGesture={false}
      keyboardBlurBehavior="restore"
      onChange={(index) => setIsOpen(index >= 0)}
      backdropComponent={Backdrop}
      style={{ marginHorizontal: Math.max(width - MAX_SHEET_WIDTH, 0) / 2 }}
      backgroundStyle={{
        backgroundColor,
        borderRadius: 0,
        borderTopLeftRadius: 28,
        borderTopRightRadius: 28,
      }}
      handleStyle={{ paddingTop: 8, paddingBottom: 4 }}
      handleIndicatorStyle={{ backgroundColor: borderColor, width: 36 }}
    >
      <BottomSheetView aria-modal onAccessibilityEscape={dismissSheet}>
        {children}
      </BottomSheetView>
    </BottomSheetModal>
  );
}
