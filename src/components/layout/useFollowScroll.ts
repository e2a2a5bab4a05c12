import { useEffect, useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, LayoutRectangle, ScrollView } from 'react-native';
import { useReducedMotion } from '../motion/ReducedMotionProvider';

type FollowScroll = {
  scrollViewRef: RefObject<ScrollView | null>;
  recordViewportLayout(event: LayoutChangeEvent): void;
  /** The parent of each row must start at the top of the scroll content. */
  recordRowLayout(rowIndex: number, event: LayoutChangeEvent): void;
};

/** Scrolls the row at `activeRowIndex` to the middle of a scroll view. */
export function useFollowScroll(activeRowIndex: number | null): FollowScroll {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const viewportHeightRef = useRef(0);
  const rowLayoutsRef = useRef(new Map<number, LayoutRectangle>());

  useEffect(() => {
    if (activeRowIndex === null) return;
    const row = rowLayoutsRef.current.get(activeRowIndex);
    if (!row) return;
    const y = Math.max(0, row.y + (row.height - viewportHeightRef.current) / 2);
    scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }, [activeRowIndex, isMotionReduced]);

  return {
    scrollViewRef,
    recordViewportLayout: (event) => {
      viewportHeightRef.current = event.nativeEvent.layout.height;
    },
    recordRowLayout: (rowIndex, event) => {
      rowLayoutsRef.current.set(rowIndex, event.nativeEvent.layout);
    },
  };
}
