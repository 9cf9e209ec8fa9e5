import times from "lodash/times";
import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.55 } },
  animationDuration: "800ms",
  animationDirection: "alternate",
  animationIterationCount: "infinite",
} as const;

interface SkeletonRowsProps {
  rowCount: number;
  accessibilityLabel: string;
}

/** Placeholders for rows with a thumbnail, a price and a title. They share one animation. */
export function SkeletonRows({ rowCount, accessibilityLabel }: SkeletonRowsProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      aria-busy
      aria-label={accessibilityLabel}
      className="gap-1.5"
      style={!isMotionReduced && PULSE_ANIMATION}
    >
      {times(rowCount, (index) => (
        <View
          key={index}
          className="flex-row gap-3 overflow-hidden rounded-xl bg-surface p-2.5 pl-3.5"
        >
          <View className="absolute inset-y-0 left-0 w-1 bg-border" />
          <View className="size-20 rounded-lg bg-surface-secondary" />
          <View className="flex-1 justify-between py-0.5">
            <View className="h-4 w-18 rounded-md bg-surface-secondary" />
            <View className="h-3 w-full rounded-md bg-surface-secondary" />
            <View className="h-3 w-3/5 rounded-md bg-surface-secondary" />
            <View className="h-2.5 w-2/5 rounded-md bg-surface-secondary" />
          </View>
        </View>
      ))}
    </Animated.View>
  );
}
