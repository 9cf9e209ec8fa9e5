import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

const MIN_VISIBLE_PERCENT = 3;

interface ProgressLineProps {
  /** From 0 to 1. Null hides the line but keeps its space, so that content does not shift. */
  progress: number | null;
}

export function ProgressLine({ progress }: ProgressLineProps): ReactNode {
  const percent = Math.round((progress ?? 0) * 100);
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${Math.max(percent, MIN_VISIBLE_PERCENT)}%`),
  }));

  if (progress === null) return <View className="h-0.5" />;
  return (
    <View
      role="progressbar"
      aria-label="Progress"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-0.5 rounded-full bg-border"
    >
      <Animated.View className="h-full rounded-full bg-accent" style={fillStyle} />
    </View>
  );
}
