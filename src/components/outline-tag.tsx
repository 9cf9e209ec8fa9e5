import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "./app-text";

interface OutlineTagProps {
  label: string;
}

export function OutlineTag({ label }: OutlineTagProps): ReactNode {
  return (
    <View className="rounded-sm border border-border px-1">
      <AppText variant="badge" tone="muted">
        {label}
      </AppText>
    </View>
  );
}
