import { LinearGradient } from "expo-linear-gradient";
import { useThemeColor } from "heroui-native/hooks";
import { colorKit } from "heroui-native/utils";
import type { ReactNode } from "react";

/** Fades scrolling content into the borderless tab bar. */
export function BottomFade(): ReactNode {
  const backgroundColor = useThemeColor("background");
  return (
    <LinearGradient
      colors={[colorKit.setAlpha(backgroundColor, 0).hex(), backgroundColor]}
      style={{
        position: "absolute",
        left: 0,
        right: 0,
        bottom: 0,
        height: 18,
        pointerEvents: "none",
      }}
    />
  );
}
