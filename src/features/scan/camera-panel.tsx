import { useFocusEffect, useIsFocused } from "expo-router";
import { useCallback, useState, type ReactNode } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Icon } from "@/components/icon";
import { StateCard } from "@/components/state-message";
import { useSystemLinks } from "@/features/viewer/use-system-links";
import { useIsForeground } from "@/lib/use-foreground";
import type { ScannedCode } from "@/models/scanner";
import { useAppDependencies } from "@/store/app-context";

import { useCameraAccess } from "./use-camera-access";

/** Leaves room for a result below the viewfinder, also on a small phone. */
const WINDOW_HEIGHT_FRACTION = 0.3;
const MIN_VIEWFINDER_HEIGHT = 170;

interface CameraPanelProps {
  onScan: (code: ScannedCode) => void;
}

function FramedViewfinder({
  onScan,
  onUnavailable,
}: CameraPanelProps & { onUnavailable: () => void }): ReactNode {
  const { Viewfinder } = useAppDependencies().scanner;
  const height = Math.max(
    useWindowDimensions().height * WINDOW_HEIGHT_FRACTION,
    MIN_VIEWFINDER_HEIGHT,
  );
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [isTorchOn, setIsTorchOn] = useState(false);
  useFocusEffect(useCallback(() => () => setIsTorchOn(false), []));

  return (
    <View className="overflow-hidden rounded-xl bg-black" style={{ height }}>
      <Viewfinder
        isActive={isFocused && isForeground}
        isTorchOn={isTorchOn}
        onScan={onScan}
        onUnavailable={onUnavailable}
      />
      <View className="pointer-events-none absolute inset-0 items-center justify-center gap-4 pt-6">
        <View className="h-3/5 w-2/3 rounded-2xl border-2 border-scan-frame" />
        <AppText
          variant="chip"
          tone="onCamera"
          maxFontSizeMultiplier={1.3}
          className="rounded-lg bg-black/50 px-2.5 py-1"
        >
          Point at a barcode or QR code
        </AppText>
      </View>
      <Pressable
        role="switch"
        aria-label="Torch"
        aria-checked={isTorchOn}
        onPress={() => setIsTorchOn(!isTorchOn)}
        className="absolute right-2 top-2 size-11 items-center justify-center rounded-full bg-black/60 active:opacity-70"
      >
        <Icon name={isTorchOn ? "flashlight" : "flashlight-outline"} tone="onCamera" />
      </Pressable>
    </View>
  );
}

export function CameraPanel({ onScan }: CameraPanelProps): ReactNode {
  const access = useCameraAccess();
  const { openSettings } = useSystemLinks();
  const [isUnavailable, setIsUnavailable] = useState(false);

  if (access === "asking") {
    return (
      <StateCard
        icon="camera-outline"
        title="Allow camera access"
        description="Salewire uses the camera only to read barcodes and QR codes."
      />
    );
  }
  if (access === "denied") {
    return (
      <StateCard
        icon="camera-outline"
        title="Camera access needed"
        description="Allow the camera to scan codes, or type a product name above."
        action={{ label: "Open settings", variant: "secondary", onPress: openSettings }}
      />
    );
  }
  if (isUnavailable) {
    return (
      <StateCard
        icon="videocam-off-outline"
        title="No camera available"
        description="Type a product name, or the digits under its barcode, above."
        action={{
          label: "Try again",
          variant: "secondary",
          onPress: () => setIsUnavailable(false),
        }}
      />
    );
  }
  return <FramedViewfinder onScan={onScan} onUnavailable={() => setIsUnavailable(true)} />;
}
