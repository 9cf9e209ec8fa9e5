import { useThemeColor } from "heroui-native/hooks";
import type { ReactNode } from "react";
import { Path, Svg } from "react-native-svg";

import { BRAND_MARK_PATH } from "./brand-mark-path";

export function BrandMark({ size = 28 }: { size?: number }): ReactNode {
  const color = useThemeColor("accent");
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 28 28">
      <Path d={BRAND_MARK_PATH} fill={color} fillRule="evenodd" />
    </Svg>
  );
}
