import { act, render, screen } from "@testing-library/react-native";
import { Camera, useCameraDevice } from "react-native-vision-camera";

import { cameraScanner } from "./camera-scanner";

jest.mock("react-native-vision-camera", () => ({
  Camera: Object.assign(() => null, {
    getCameraPermissionStatus: jest.fn(),
    requestCameraPermission: jest.fn(),
  }),
  useCameraDevice: jest.fn(),
  useCodeScanner: (codeScanner) => codeScanner,
}));
jest.useFakeTimers();

const FRAME_DURATION_MS = 33;
const EAN_13 = { type: "ean-13", value: "0012345678905" };

function renderViewfinder(device = { hasTorch: true }) {
  jest.mocked(useCameraDevice).mockReturnValue(device);
  const props = { isActive: true, isTorchOn: true, onScan: jest.fn(), onUnavailable: jest.fn() };
  render(<cameraScanner.Viewfinder {...props} />);
  return props;
}

function emitFrames(frameCount, codes) {
  for (let index = 0; index < frameCount; index++) {
    screen.UNSAFE_getByType(Camera).props.codeScanner.onCodeScanned(codes);
    jest.advanceTimersByTime(FRAME_DURATION_MS);
  }
}

it("is granted on request after a fresh Android install reports denied", async () => {
  jest.mocked(Camera.getCameraPermissionStatus).mockReturnValue("denied");
  jest.mocked(Camera.requestCameraPermission).mockResolvedValue("granted");
  expect(cameraScanner.hasPermission()).toBe(false);
  expect(await cameraScanner.requestPermission()).toBe(true);
});

it("reports a code once while it stays in view", () => {
  const { onScan } = renderViewfinder();
  emitFrames(300, [EAN_13]);
  expect(onScan.mock.calls).toEqual([[EAN_13]]);
});

it("reports two barcodes in view once each", () => {
  const { onScan } = renderViewfinder();
  emitFrames(100, [EAN_13, { type: "ean-13", value: "5901234123457" }]);
  expect(onScan).toHaveBeenCalledTimes(2);
});

it("ignores a QR code beside a barcode", () => {
  const { onScan } = renderViewfinder();
  emitFrames(100, [EAN_13, { type: "qr", value: "text" }]);
  expect(onScan.mock.calls).toEqual([[EAN_13]]);
});

it.each([
  ["before", 1],
  ["after", 0],
])("reports an error %s the camera starts %i times", (moment, expectedCount) => {
  const { onUnavailable } = renderViewfinder();
  if (moment === "after") act(() => screen.UNSAFE_getByType(Camera).props.onStarted());
  screen.UNSAFE_getByType(Camera).props.onError?.(new Error("Test camera error"));
  expect(onUnavailable).toHaveBeenCalledTimes(expectedCount);
});

it("reports a code again after it has left the view", () => {
  const { onScan } = renderViewfinder();
  emitFrames(1, [EAN_13]);
  jest.advanceTimersByTime(3000);
  emitFrames(1, [EAN_13]);
  expect(onScan).toHaveBeenCalledTimes(2);
});

it("ignores a code without a value", () => {
  const { onScan } = renderViewfinder();
  emitFrames(1, [{ type: "qr" }]);
  expect(onScan).not.toHaveBeenCalled();
});

it("maps iOS's upce type to upc-e", () => {
  const { onScan } = renderViewfinder();
  emitFrames(1, [{ type: "upce", value: "04963406" }]);
  expect(onScan).toHaveBeenCalledWith({ type: "upc-e", value: "04963406" });
});

it("reports a missing back camera", () => {
  expect(renderViewfinder(null).onUnavailable).toHaveBeenCalled();
});

it("keeps the torch off on a device without one", () => {
  renderViewfinder({ hasTorch: false });
  expect(screen.UNSAFE_getByType(Camera).props.torch).toBe("off");
});
