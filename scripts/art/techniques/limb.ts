import {
  parsePoints,
  sampleProfile,
  sampleSpline,
  type Path,
  type Point,
  type Profile,
} from '../engine/spline';

const SAMPLE_SPACING = 16;

/** Returns the two sides of a limb around `centerline`: one from its start to its end, one back. */
export function traceLimbEdges(centerline: Path, width: Profile): Point[][] {
  const points = sampleSpline(parsePoints(centerline), SAMPLE_SPACING);
  const lastIndex = points.length - 1;
  const traceSide = (sign: number): Point[] =>
    points.map(([x, y], index) => {
      const [previousX, previousY] = points[Math.max(index - 1, 0)];
      const [nextX, nextY] = points[Math.min(index + 1, lastIndex)];
      const angle = Math.atan2(nextY - previousY, nextX - previousX);
      const offset = (sign * sampleProfile(width, index / lastIndex)) / 2;
      return [x - Math.sin(angle) * offset, y + Math.cos(angle) * offset];
    });
  return [traceSide(1), traceSide(-1).reverse()];
}
