import { useEffect, useState } from "react";
import type { ScrollViewProps } from "react-native";

import type { DealListStore } from "@/store/deal-list-store";

const TOP_TOLERANCE = 8;

type ScrollHandlers = Pick<
  ScrollViewProps,
  | "onScroll"
  | "onTouchStart"
  | "onTouchEnd"
  | "onTouchCancel"
  | "onScrollBeginDrag"
  | "onScrollEndDrag"
>;

/**
 * Holds the order of `list` while the user is scrolled down, touching or selecting.
 * Returns the handlers to pass to the scroll view.
 */
export function useHeldOrder(list: DealListStore, isSelecting: boolean): ScrollHandlers {
  const [isScrolled, setIsScrolled] = useState(false);
  const [isTouching, setIsTouching] = useState(false);
  // A native scroll cancels the touch, so dragging is tracked separately.
  const [isDragging, setIsDragging] = useState(false);
  const isHeld = isScrolled || isTouching || isDragging || isSelecting;

  useEffect(() => {
    if (!isHeld) return;
    list.holdOrder();
    return () => list.releaseOrder();
  }, [list, isHeld]);

  return {
    onScroll: ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > TOP_TOLERANCE),
    onTouchStart: () => setIsTouching(true),
    onTouchEnd: () => setIsTouching(false),
    onTouchCancel: () => setIsTouching(false),
    onScrollBeginDrag: () => setIsDragging(true),
    onScrollEndDrag: () => setIsDragging(false),
  };
}
