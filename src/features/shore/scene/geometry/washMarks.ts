import type { RandomSource } from '../../../../domain/random';
import { repeatMark, traceCurve, tracePolygon } from '../../drawing/brushMarks';
import {
  getJitter,
  getRandomNumber,
  offsetPoint,
  roughenPolyline,
  type Point,
} from '../../drawing/points';

const BLOT_CORNER_COUNT = 10;

/** A horizontal pool of diluted ink with an irregular edge. */
export function traceBlot(
  center: Point,
  radiusX: number,
  radiusY: number,
  random: RandomSource,
): string {
  const corners = Array.from({ length: BLOT_CORNER_COUNT }, (_, index) => {
    const angle = (index / BLOT_CORNER_COUNT) * 2 * Math.PI;
    const factor = getRandomNumber(0.65, 1.2, random);
    return offsetPoint(center, Math.cos(angle) * radiusX, Math.sin(angle) * radiusY * factor);
  });
  return tracePolygon(roughenPolyline([...corners, corners[0]], radiusY * 0.22, random));
}

/** The parallel bristle tracks of one horizontal sweep of a dry brush. */
export function traceDrySweep(center: Point, length: number, random: RandomSource): string {
  return repeatMark(5, (index) => {
    const midpoint = offsetPoint(center, getJitter(length * 0.25, random), index * 1.3);
    const radius = length * getRandomNumber(0.25, 0.5, random);
    return traceCurve(
      offsetPoint(midpoint, -radius, 1.5),
      offsetPoint(midpoint, 0, -1.5),
      offsetPoint(midpoint, radius, -0.5),
    );
  });
}
