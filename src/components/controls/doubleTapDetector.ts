import { createContext } from 'react';

/** About twice the platforms' interval, because a young child taps slowly. */
export const DOUBLE_TAP_INTERVAL_MS = 600;
const DOUBLE_TAP_RADIUS = 24;

type Tap = { x: number; y: number; timestamp: number };

/** Returns true when `tap` repeats the last accepted tap. */
type DoubleTapDetector = (tap: Tap) => boolean;

export function createDoubleTapDetector(): DoubleTapDetector {
  let acceptedTap: Tap | undefined;

  return (tap) => {
    const isRepeat =
      acceptedTap !== undefined &&
      Math.abs(tap.timestamp - acceptedTap.timestamp) < DOUBLE_TAP_INTERVAL_MS &&
      Math.hypot(tap.x - acceptedTap.x, tap.y - acceptedTap.y) < DOUBLE_TAP_RADIUS;
    if (!isRepeat) acceptedTap = tap;
    return isRepeat;
  };
}

/**
 * All controls share one detector, because the first tap often puts a different control under the
 * finger: the next row of a list, or a button of the next screen.
 */
export const DoubleTapDetectorContext = createContext<DoubleTapDetector>(() => false);
