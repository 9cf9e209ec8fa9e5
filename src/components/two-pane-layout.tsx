import type { ReactNode } from "react";
import { View } from "react-native";

import { useIsTwoPane } from "./use-layout";

interface TwoPaneLayoutProps {
  /** Rendered only in a wide window. */
  detail: ReactNode;
  children: ReactNode;
}

/** `children` stay mounted when the window's width changes, so they keep their state. */
export function TwoPaneLayout({ detail, children }: TwoPaneLayoutProps): ReactNode {
  const isTwoPane = useIsTwoPane();
  return (
    <View className="flex-1 flex-row">
      <View className={isTwoPane ? "w-2/5 min-w-90 max-w-105 border-r border-border" : "flex-1"}>
        {children}
      </View>
      {isTwoPane && <View className="flex-1">{detail}</View>}
    </View>
  );
}
