import type { RandomSource } from '../../../../domain/random';
import { getRandomNumber, offsetPoint, roughenPolyline, type Point } from '../../drawing/points';
import type { Peak } from './mountainRanges';

/** One side of a peak. */
export type Flank = {
  /** -1 for the left side, 1 for the right side. */
  direction: number;
  /** The skyline, from the summit to the base. */
  ridge: Point[];
  /** `ridge`, at twice the resolution if the peak is tall. */
  outline: Point[];
  /** Folds in the rock, each from a point of `ridge` down into the mountain. */
  creases: Point[][];
};

const STEP_COUNT = 7;
const MIN_DETAILED_HEIGHT = 62;
const MAX_ROUGHNESS = 1.9;

/** Returns corners that alternate between ledges and cliffs, scaled to `width` and `height`. */
function createCorners(
  summit: Point,
  width: number,
  height: number,
  random: RandomSource,
): Point[] {
  const offsets = [{ x: 0, y: 0 }];
  for (let index = 0; index < STEP_COUNT; index++) {
    const isLedge = index % 2 === 0;
    const run = getRandomNumber(0.6, 1.4, random) * (isLedge ? 1 : 0.7) * (1 + index * 0.04);
    const drop = getRandomNumber(0.5, 1.5, random) * (isLedge ? 0.3 : 1);
    offsets.push(offsetPoint(offsets[index], run, drop));
  }
  const total = offsets[STEP_COUNT];
  return offsets.map(({ x, y }) =>
    offsetPoint(summit, (x / total.x) * width, (y / total.y) * height),
  );
}

function createCrease(start: Point, length: number, slant: number, random: RandomSource): Point[] {
  const points = [
    start,
    offsetPoint(start, slant * length * 0.65, length * 0.4),
    offsetPoint(start, slant * length, length),
  ];
  return roughenPolyline(points, length * 0.06, random);
}

export function createFlank(
  peak: Peak,
  baseY: number,
  direction: number,
  random: RandomSource,
): Flank {
  const summit = { x: peak.x, y: baseY - peak.height };
  const corners = createCorners(summit, direction * peak.halfWidth, peak.height, random);
  const creases = [corners[0], corners[2], corners[4]].map((corner) => {
    const length = (baseY - corner.y) * getRandomNumber(0.5, 0.85, random);
    return createCrease(corner, length, -direction * getRandomNumber(0.05, 0.4, random), random);
  });
  const roughness = Math.min(MAX_ROUGHNESS, peak.height / 20);
  const ridge = roughenPolyline(corners, roughness, random);
  // Raising the point next to the summit rounds the top.
  ridge[1].y = summit.y + (ridge[2].y - summit.y) * getRandomNumber(0.1, 0.45, random);
  const outline =
    peak.height < MIN_DETAILED_HEIGHT ? ridge : roughenPolyline(ridge, roughness / 2, random);
  return { direction, ridge, outline, creases };
}
