import { useThemeColor } from "heroui-native/hooks";
import { Spinner } from "heroui-native/spinner";
import type { ReactNode } from "react";
import { Path, Svg } from "react-native-svg";

const THREE_QUARTER_ARC = "M8 2a6 6 0 1 1-6 6";

interface LoadingSpinnerProps {
  size?: "sm" | "lg";
  isOnAccent?: boolean;
}

export function LoadingSpinner({
  size = "sm",
  isOnAccent = false,
}: LoadingSpinnerProps): ReactNode {
  const color = useThemeColor(isOnAccent ? "accent-foreground" : "foreground");
  return (
    <Spinner aria-label="Loading" size={size}>
      <Spinner.Indicator>
        <Svg width="100%" height="100%" viewBox="0 0 16 16">
          <Path
            d={THREE_QUARTER_ARC}
            fill="none"
            stroke={color}
            strokeWidth={1.6}
            strokeLinecap="round"
          />
        </Svg>
      </Spinner.Indicator>
    </Spinner>
  );
}
