import { smoothstep } from '../../engine/math';
import { sampleFractal } from '../../engine/noise';
import { parsePoints, sampleSpline, type Path, type Point } from '../../engine/spline';

/** The geometry of a mountain, in sheet pixels. */
export interface Ridge {
  crest: Point[];
  /** The crest, closed below `baseY`. */
  outline: Point[];
  summitX: number;
  baseY: number;
  /** Returns a noisy height: about 1 at the summit, and 0 at `baseY` and at both ends. */
  getHeight: (x: number, y: number) => number;
}

/** Roughens the skyline `path`, which runs from left to right. */
export function createRidge(path: Path, baseY: number): Ridge {
  const crest = sampleSpline(parsePoints(path), 6).map(([x, y]): Point => [
    x + 14 * sampleFractal(y / 38, x / 60, 3),
    y + 14 * sampleFractal(x / 42, baseY, 3),
  ]);
  const [summitX, summitY] = crest.reduce((highest, point) =>
    point[1] < highest[1] ? point : highest,
  );
  const [left] = crest[0];
  const [right] = crest[crest.length - 1];
  return {
    crest,
    outline: [...crest, [right, baseY + 70], [left, baseY + 70]],
    summitX,
    baseY,
    getHeight: (x, y) => {
      const altitude = (baseY - y) / (baseY - summitY);
      const variation = 0.24 * sampleFractal(x / 170, y / 75 + baseY, 5);
      return (altitude + variation) * smoothstep(0, 60, Math.min(x - left, right - x));
    },
  };
}
