import { useThemeColor } from "heroui-native/hooks";
import { Spinner } from "heroui-native/spinner";
import type { ReactNode } from "react";

interface LoadingSpinnerProps {
  size?: "sm" | "lg";
  isOnAccent?: boolean;
}

export function LoadingSpinner({
  size = "sm",
  isOnAccent = false,
}: LoadingSpinnerProps): ReactNode {
  const color = useThemeColor(isOnAccent ? "accent-foreground" : "foreground");
  return <Spinner aria-label="Loading" size={size} color={color} />;
}
