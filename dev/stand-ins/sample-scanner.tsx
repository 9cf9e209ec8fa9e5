import { AppText } from "@/components/app-text";
import type { ScannedCode, Scanner, ViewfinderProps } from "@/models/scanner";
import times from "lodash/times";
import { useEffect, useState, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Defs, G, RadialGradient, Rect, Stop, Svg } from "react-native-svg";

import { hasScenario, simulateLatency } from "../scenario";

const SAMPLE_CODES: Record<string, ScannedCode> = {
  Barcode: { type: "ean-13", value: "0012345678905" },
  Misread: { type: "ean-13", value: "0012345678904" },
  "QR link": { type: "qr", value: "https://example.com/weekly-flyer" },
  "QR text": { type: "qr", value: "Pour-over kettle" },
};
const INK_COLOR = "#141414";
const PAPER_COLOR = "#f3efe6";
const BAR_WIDTHS = [3, 5, 2, 3, 6, 2, 3, 5, 3, 2, 4, 2, 6, 2, 3, 2, 4, 3];
const QR_FINDER_ORIGINS = [
  [-40, -40],
  [16, -40],
  [-40, 16],
];

function BarcodeLabel(): ReactNode {
  return (
    <>
      <Rect x={-88} y={-44} width={176} height={88} rx={4} fill={PAPER_COLOR} />
      {BAR_WIDTHS.map((width, index) => (
        <Rect key={index} x={-71 + index * 8} y={-32} width={width} height={64} fill={INK_COLOR} />
      ))}
    </>
  );
}

function QrLabel(): ReactNode {
  const filledCells = times(100).filter((index) => (index * index * 7 + index) % 11 < 5);
  return (
    <>
      <Rect x={-52} y={-52} width={104} height={104} rx={4} fill={PAPER_COLOR} />
      {filledCells.map((index) => (
        <Rect
          key={index}
          x={-40 + (index % 10) * 8}
          y={-40 + Math.floor(index / 10) * 8}
          width={8}
          height={8}
          fill={INK_COLOR}
        />
      ))}
      {QR_FINDER_ORIGINS.map(([x, y]) => (
        <G key={`${x} ${y}`} transform={`translate(${x} ${y})`}>
          <Rect x={-4} y={-4} width={32} height={32} fill={PAPER_COLOR} />
          <Rect x={2} y={2} width={20} height={20} fill="none" stroke={INK_COLOR} strokeWidth={4} />
          <Rect x={7} y={7} width={10} height={10} fill={INK_COLOR} />
        </G>
      ))}
    </>
  );
}

/** Draws a label in place of the camera image. Its buttons emit the sample codes. */
function SampleViewfinder({ isTorchOn, onScan, onUnavailable }: ViewfinderProps): ReactNode {
  const [isQrCode, setIsQrCode] = useState(false);
  useEffect(() => {
    if (hasScenario("camera", "failing")) onUnavailable();
  }, [onUnavailable]);
  if (hasScenario("camera", "crashing")) throw new Error("Scenario: camera=crashing");

  function emitCode(code: ScannedCode): void {
    setIsQrCode(code.type === "qr");
    onScan(code);
  }

  return (
    <View style={{ flex: 1 }}>
      <Svg width="100%" height="100%" viewBox="-183 0 732 244" preserveAspectRatio="xMidYMid slice">
        <Defs>
          <RadialGradient id="lighting" r="55%">
            <Stop offset={0} stopColor={isTorchOn ? "#b5a68c" : "#6b6152"} />
            <Stop offset={1} stopColor="#1d1a16" />
          </RadialGradient>
        </Defs>
        <Rect x={-183} width={732} height={244} fill="url(#lighting)" />
        <G transform="translate(183 113) rotate(-3)">{isQrCode ? <QrLabel /> : <BarcodeLabel />}</G>
      </Svg>
      <View style={{ position: "absolute", top: 8, left: 8, flexDirection: "row", gap: 4 }}>
        {Object.entries(SAMPLE_CODES).map(([label, code]) => (
          <Pressable
            key={label}
            role="button"
            aria-label={`Scan sample: ${label}`}
            onPress={() => emitCode(code)}
            style={{
              paddingHorizontal: 7,
              paddingVertical: 5,
              borderRadius: 8,
              backgroundColor: "#00000080",
            }}
          >
            <AppText variant="badge" tone="onCamera">
              {label}
            </AppText>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

export const sampleScanner: Scanner = {
  Viewfinder: SampleViewfinder,
  hasPermission: () => !hasScenario("camera", "denied") && !hasScenario("camera", "stalled"),
  requestPermission: () => simulateLatency("camera").then(() => false),
};
