import type { Point } from '../../drawing/points';
import { HORIZON_Y } from '../sceneCoordinates';
import { sceneColors } from '../scenePalette';

export type Peak = { x: number; height: number; halfWidth: number; hasPagoda?: boolean };

export type MountainRange = {
  seed: number;
  color: string;
  highlightColor: string;
  baseY: number;
  /** Scales the opacity of every ink mark, from 0 to 1: distant ranges are fainter. */
  inkOpacity: number;
  /** False for a range that is only washes, without contours or texture strokes. */
  hasBrushwork: boolean;
  /** The limit for each flank of a peak. */
  maxPineCount: number;
  peaks: Peak[];
  /** The centres of the mist that lies in front of the range. */
  mistPatches: Point[];
};

/** The peaks repeat at this interval in a window that is wider than the composition. */
const REPEAT_WIDTH = 580;
/** Repeated peaks are lower, which keeps them clear of the title. */
const REPEAT_HEIGHT_RATIO = 0.68;

export const mountainRanges = {
  far: {
    seed: 11,
    color: sceneColors.farRange,
    baseY: HORIZON_Y,
    highlightColor: sceneColors.mist,
    inkOpacity: 0.34,
    hasBrushwork: false,
    mistPatches: [
      { x: -40, y: 132 },
      { x: 112, y: 134 },
    ],
    maxPineCount: 0,
    peaks: [
      { x: -262, height: 82, halfWidth: 60 },
      { x: -118, height: 72, halfWidth: 52 },
      { x: -52, height: 104, halfWidth: 56 },
      { x: -4, height: 60, halfWidth: 44 },
      { x: 70, height: 52, halfWidth: 50 },
      { x: 128, height: 88, halfWidth: 52 },
      { x: 246, height: 110, halfWidth: 56 },
    ],
  },
  middle: {
    seed: 23,
    color: sceneColors.middleRange,
    baseY: HORIZON_Y,
    highlightColor: sceneColors.mist,
    inkOpacity: 0.7,
    hasBrushwork: true,
    mistPatches: [
      { x: -160, y: 146 },
      { x: 186, y: 126 },
    ],
    maxPineCount: 0,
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
    highlightColor: sceneColors.moss,
    inkOpacity: 1,
    hasBrushwork: true,
    mistPatches: [],
    maxPineCount: 2,
    peaks: [
      { x: -268, height: 52, halfWidth: 60 },
      { x: -198, height: 66, halfWidth: 56 },
      { x: -124, height: 38, halfWidth: 52 },
      { x: 136, height: 44, halfWidth: 52, hasPagoda: true },
      { x: 218, height: 68, halfWidth: 62 },
    ],
  },
} satisfies Record<string, MountainRange>;

function repeatPeak({ x, height, halfWidth }: Peak, offset: number): Peak {
  return { x: x + offset, height: height * REPEAT_HEIGHT_RATIO, halfWidth };
}

/** Returns the peaks of `range` that reach within `halfWidth` of the centre of the scene. */
export function getVisiblePeaks({ peaks }: MountainRange, halfWidth: number): Peak[] {
  const repeatCount = Math.ceil(halfWidth / REPEAT_WIDTH);
  const offsets = Array.from(
    { length: 2 * repeatCount + 1 },
    (_, index) => (index - repeatCount) * REPEAT_WIDTH,
  );
  return offsets
    .flatMap((offset) => (offset === 0 ? peaks : peaks.map((peak) => repeatPeak(peak, offset))))
    .filter((peak) => Math.abs(peak.x) - peak.halfWidth < halfWidth);
}

export function getSummitY({ baseY, peaks }: MountainRange): number {
  return baseY - Math.max(...peaks.map(({ height }) => height));
}
