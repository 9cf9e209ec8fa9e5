import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetView,
  type BottomSheetBackdropProps,
} from "@gorhom/bottom-sheet";
import { useThemeColor } from "heroui-native/hooks";
import { useState, type ReactNode, type RefObject } from "react";
import { useWindowDimensions, View } from "react-native";

import { useHardwareBack } from "@/lib/use-hardware-back";

import { useModalPresence } from "./modal-presence";

const MAX_SHEET_WIDTH = 560;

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

/** Mounted only while the sheet is open. Keeps screen readers inside it. */
function ModalContainer({ children }: { children?: ReactNode }): ReactNode {
  useModalPresence(true);
  return (
    <View accessibilityViewIsModal pointerEvents="box-none" className="absolute inset-0">
      {children}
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
      containerComponent={ModalContainer}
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
      <BottomSheetView onAccessibilityEscape={dismissSheet}>{children}</BottomSheetView>
    </BottomSheetModal>
  );
}
