import { useEffect, useRef, type ReactNode } from "react";
import { Camera, useCameraDevice, useCodeScanner, type Code } from "react-native-vision-camera";

import { CODE_TYPES, type ScannedCode, type Scanner, type ViewfinderProps } from "@/models/scanner";

/** A code is reported again only after it has been out of view for this long. */
const RESCAN_INTERVAL_MS = 2000;

function readCode({ type, value }: Code): ScannedCode | null {
  // Despite the library's types, iOS reports UPC-E as "upce".
  const reportedType = type.replace("upce", "upc-e");
  const knownType = CODE_TYPES.find((codeType) => codeType === reportedType);
  return knownType && value ? { type: knownType, value } : null;
}

function CameraViewfinder({
  isActive,
  isTorchOn,
  onScan,
  onUnavailable,
}: ViewfinderProps): ReactNode {
  const device = useCameraDevice("back");
  const lastSeenAtByValue = useRef(new Map<string, number>());

  const codeScanner = useCodeScanner({
    codeTypes: [...CODE_TYPES],
    // Called for every frame that contains a code.
    onCodeScanned(codes) {
      const now = Date.now();
      for (const code of codes.flatMap((frameCode) => readCode(frameCode) ?? [])) {
        const lastSeenAt = lastSeenAtByValue.current.get(code.value) ?? -Infinity;
        lastSeenAtByValue.current.set(code.value, now);
        if (now - lastSeenAt > RESCAN_INTERVAL_MS) onScan(code);
      }
    },
  });

  useEffect(() => {
    if (!device) onUnavailable();
  }, [device, onUnavailable]);

  if (!device) return null;
  return (
    <Camera
      device={device}
      isActive={isActive}
      torch={isTorchOn && device.hasTorch ? "on" : "off"}
      codeScanner={codeScanner}
      onError={onUnavailable}
      // Android's default surface view ignores the rounded corners of its parent.
      androidPreviewViewType="texture-view"
      style={{ flex: 1 }}
    />
  );
}

export const cameraScanner: Scanner = {
  Viewfinder: CameraViewfinder,
  // A fresh Android install reports "denied", so only a request distinguishes a real denial.
  hasPermission: () => Camera.getCameraPermissionStatus() === "granted",
  requestPermission: () =>
    Camera.requestCameraPermission().then(
      (status) => status === "granted",
      () => false,
    ),
};
