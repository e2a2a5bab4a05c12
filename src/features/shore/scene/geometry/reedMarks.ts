import type { RandomSource } from '../../../../domain/random';
import { repeatMark, traceTaperedStroke } from '../../drawing/brushMarks';
import { getRandomNumber, interpolatePoint, offsetPoint, type Point } from '../../drawing/points';

/** `direction` is the side to which the reed leans: -1 for left, 1 for right. */
export type Reed = { root: Point; tip: Point; direction: number };

const STEM_BEND = 7;
const LEAF_COUNT = 3;
const PLUME_STRAND_COUNT = 5;

/** Approximates the point at `fraction` of the bent stem, which is close to vertical. */
function getStemPoint({ root, tip, direction }: Reed, fraction: number): Point {
  const bendOffset = 2 * fraction * (1 - fraction) * STEM_BEND;
  return offsetPoint(interpolatePoint(root, tip, fraction), -direction * bendOffset, 0);
}

export function traceStemAndLeaves(reed: Reed, random: RandomSource): string {
  const leaves = repeatMark(LEAF_COUNT, (index) => {
    const start = getStemPoint(reed, 0.25 + (index + random()) * 0.17);
    const side = index === 1 ? -reed.direction : reed.direction;
    const end = offsetPoint(
      start,
      side * getRandomNumber(13, 27, random),
      getRandomNumber(-18, 3, random),
    );
    return traceTaperedStroke(start, end, 2.1, side * getRandomNumber(3, 9, random));
  });
  return traceTaperedStroke(reed.root, reed.tip, 1.4, reed.direction * STEM_BEND) + leaves;
}

export function tracePlume(reed: Reed, random: RandomSource): string {
  return repeatMark(PLUME_STRAND_COUNT, (index) => {
    const start = getStemPoint(reed, 1 - index * 0.022);
    const end = offsetPoint(
      start,
      reed.direction * getRandomNumber(10, 19 - index, random),
      index * 1.8 - getRandomNumber(6, 11, random),
    );
    return traceTaperedStroke(start, end, 1.15, reed.direction * 4.5);
  });
}

export function traceGrassTuft(root: Point, random: RandomSource): string {
  return repeatMark(4, (index) => {
    const lean = (index - 1.5) * 4 + random() * 3;
    return traceTaperedStroke(
      offsetPoint(root, index, 3),
      offsetPoint(root, lean, -getRandomNumber(6, 14, random)),
      1,
      lean * 0.4,
    );
  });
}
