import type { ReactNode } from "react";
import { View } from "react-native";

import { useBottomPadding } from "./use-layout";

interface BottomBarProps {
  /** The tab bar then provides the padding for the home indicator. */
  isAboveTabBar?: boolean;
  children: ReactNode;
}

/** A row of buttons fixed to the bottom of the window. */
export function BottomBar({ isAboveTabBar = false, children }: BottomBarProps): ReactNode {
  const paddingBottom = useBottomPadding();
  return (
    <View
      className="border-t border-border bg-background"
      style={{ paddingBottom: isAboveTabBar ? 8 : paddingBottom }}
    >
      <View className="w-full max-w-170 flex-row gap-2 self-center px-3 pt-2.5">{children}</View>
    </View>
  );
}
