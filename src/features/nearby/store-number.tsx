import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/app-text";

interface StoreNumberProps {
  index: number;
  isSelected: boolean;
}

/** The numbered disc that links a row to its marker. */
export function StoreNumber({ index, isSelected }: StoreNumberProps): ReactNode {
  const colorClassName = isSelected ? "border-accent bg-accent" : "border-muted/50 bg-surface";
  return (
    <View className={`size-7 items-center justify-center rounded-full border ${colorClassName}`}>
      <AppText
        variant="chip"
        tone={isSelected ? "onAccent" : "default"}
        allowFontScaling={false}
        className="font-bold"
      >
        {index + 1}
      </AppText>
    </View>
  );
}
