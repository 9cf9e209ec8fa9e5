import clamp from "lodash/clamp";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const TWO_PANE_MIN_WIDTH = 768;
const MIN_BOTTOM_PADDING = 12;

/** Follows the window, so it changes with rotation and split view. */
export function useIsTwoPane(): boolean {
  return useWindowDimensions().width >= TWO_PANE_MIN_WIDTH;
}

/** The width of a list: the window's, or that of the first pane. */
export function useListWidth(): number {
  const { width } = useWindowDimensions();
  return useIsTwoPane() ? clamp(width * 0.4, 360, 420) : width;
}

/** The padding that keeps content above the home indicator or navigation bar. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_PADDING);
}
