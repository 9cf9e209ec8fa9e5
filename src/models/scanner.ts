import type { ComponentType } from "react";

export const CODE_TYPES = ["ean-13", "upc-a", "upc-e", "qr"] as const;

export interface ScannedCode {
  type: (typeof CODE_TYPES)[number];
  value: string;
}

export interface ViewfinderProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** Called once each time a code enters the view. */
  onScan: (code: ScannedCode) => void;
  /** Called when the device has no usable back camera. */
  onUnavailable: () => void;
}

export interface Scanner {
  Viewfinder: ComponentType<ViewfinderProps>;
  hasPermission(): boolean;
  /** Shows the system prompt if it can still be shown, and resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
}
