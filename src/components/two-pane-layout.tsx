import type { ReactNode } from "react";
import { View } from "react-native";

import { useIsTwoPane, useListWidth } from "./use-layout";

interface TwoPaneLayoutProps {
  /** Rendered only in a wide window. */
  detail: ReactNode;
  children: ReactNode;
}

/** `children` stay mounted when the window's width changes, so they keep their state. */
export function TwoPaneLayout({ detail, children }: TwoPaneLayoutProps): ReactNode {
  const isTwoPane = useIsTwoPane();
  const width = useListWidth();
  return (
    <View className="flex-1 flex-row">
      <View
        className={isTwoPane ? "border-r border-border" : "flex-1"}
        style={isTwoPane && { width }}
      >
        {children}
      </View>
      {isTwoPane && <View className="flex-1">{detail}</View>}
    </View>
  );
}
