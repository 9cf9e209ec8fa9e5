import { useEffect, useRef, useState, type ReactNode } from "react";
import {
  Camera,
  useCameraDevice,
  useCodeScanner,
  type Code,
  type DeviceFilter,
} from "react-native-vision-camera";

import { CODE_TYPES, type ScannedCode, type Scanner, type ViewfinderProps } from "@/models/scanner";

/** A code is reported again only after it has been out of view for this long. */
const RESCAN_INTERVAL_MS = 2000;
/** A multi-lens device switches to its ultra-wide lens to focus on a close barcode. */
const DEVICE_FILTER: DeviceFilter = {
  physicalDevices: ["ultra-wide-angle-camera", "wide-angle-camera"],
};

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
  const device = useCameraDevice("back", DEVICE_FILTER);
  const [hasStarted, setHasStarted] = useState(false);
  const barcodeSeenAt = useRef(-Infinity);
  const lastSeenAtByValue = useRef(new Map<string, number>());

  const codeScanner = useCodeScanner({
    codeTypes: [...CODE_TYPES],
    // Called for every frame that contains a code.
    onCodeScanned(codes) {
      const now = Date.now();
      for (const code of codes.flatMap((frameCode) => readCode(frameCode) ?? [])) {
        const lastSeenAt = lastSeenAtByValue.current.get(code.value) ?? -Infinity;
        lastSeenAtByValue.current.set(code.value, now);
        if (code.type !== "qr") barcodeSeenAt.current = now;
        // A QR code on the same package must not replace the barcode's result.
        const isBesideBarcode =
          code.type === "qr" && now - barcodeSeenAt.current <= RESCAN_INTERVAL_MS;
        if (now - lastSeenAt > RESCAN_INTERVAL_MS && !isBesideBarcode) onScan(code);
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
      zoom={device.neutralZoom}
      onStarted={() => setHasStarted(true)}
      // The library recovers by itself from errors in a running session.
      onError={hasStarted ? undefined : onUnavailable}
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
