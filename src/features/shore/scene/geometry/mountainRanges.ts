import { HORIZON_Y } from '../sceneFrame';
import { sceneColors } from '../scenePalette';

export type Peak = { x: number; height: number; halfWidth: number };

export type MountainRange = {
  seed: number;
  color: string;
  baseY: number;
  /** Scales the opacity of every ink mark, from 0 to 1: distant ranges are fainter. */
  inkOpacity: number;
  /** Pines on each flank of a peak. */
  pineCount: number;
  peaks: Peak[];
};

/** The peaks repeat at this interval in a window that is wider than the composition. */
const REPEAT_WIDTH = 580;

export const mountainRanges = {
  far: {
    seed: 11,
    color: sceneColors.farRange,
    baseY: HORIZON_Y,
    inkOpacity: 0.26,
    pineCount: 0,
    peaks: [
      { x: -262, height: 104, halfWidth: 60 },
      { x: -118, height: 72, halfWidth: 52 },
      { x: -52, height: 104, halfWidth: 56 },
      { x: -4, height: 60, halfWidth: 44 },
      { x: 68, height: 42, halfWidth: 50 },
      { x: 128, height: 88, halfWidth: 52 },
      { x: 246, height: 110, halfWidth: 56 },
    ],
  },
  middle: {
    seed: 23,
    color: sceneColors.middleRange,
    baseY: HORIZON_Y,
    inkOpacity: 0.66,
    pineCount: 0,
    peaks: [
      { x: -222, height: 66, halfWidth: 50 },
      { x: -160, height: 84, halfWidth: 54 },
      { x: -88, height: 62, halfWidth: 48 },
      { x: -38, height: 36, halfWidth: 42 },
      { x: 112, height: 48, halfWidth: 42 },
      { x: 176, height: 116, halfWidth: 58 },
      { x: 280, height: 78, halfWidth: 56 },
    ],
  },
  near: {
    seed: 37,
    color: sceneColors.nearRange,
    baseY: HORIZON_Y + 18,
    inkOpacity: 1,
    pineCount: 2,
    peaks: [
      { x: -268, height: 52, halfWidth: 60 },
      { x: -198, height: 66, halfWidth: 56 },
      { x: -124, height: 38, halfWidth: 52 },
      { x: 140, height: 44, halfWidth: 52 },
      { x: 218, height: 68, halfWidth: 62 },
    ],
  },
} satisfies Record<string, MountainRange>;

/** Returns the peaks of `range` that reach within `halfWidth` of the centre of the scene. */
export function getVisiblePeaks({ peaks }: MountainRange, halfWidth: number): Peak[] {
  const repeatCount = Math.ceil(halfWidth / REPEAT_WIDTH);
  const offsets = Array.from(
    { length: 2 * repeatCount + 1 },
    (_, index) => (index - repeatCount) * REPEAT_WIDTH,
  );
  return offsets
    .flatMap((offset) => peaks.map((peak) => ({ ...peak, x: peak.x + offset })))
    .filter((peak) => Math.abs(peak.x) - peak.halfWidth < halfWidth);
}

export function getSummitY({ baseY, peaks }: MountainRange): number {
  return baseY - Math.max(...peaks.map(({ height }) => height));
}
