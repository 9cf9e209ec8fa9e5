import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "./app-text";

interface LabeledSectionProps {
  label?: string;
  children: ReactNode;
}

export function LabeledSection({ label, children }: LabeledSectionProps): ReactNode {
  return (
    <View className="gap-2">
      {label && (
        <AppText role="heading" variant="caption" tone="muted" className="px-2">
          {label}
        </AppText>
      )}
      {children}
    </View>
  );
}
