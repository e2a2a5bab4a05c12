import { LEAF_PRESSURE, paintDot, paintStroke } from '../engine/brush';
import { sampleFractal } from '../engine/noise';
import { BLUE_INK, INK, mixPigments, type Pigment } from '../engine/pigments';
import { transformSheet, type Sheet } from '../engine/sheet';
import { parsePoints, sampleSpline, type Path, type Point } from '../engine/spline';

/** Samples `path` every 8 units and displaces each sample with noise. */
export function traceRoughEdge(path: Path): Point[] {
  return sampleSpline(parsePoints(path), 8).map(([x, y]) => [
    x + 9 * sampleFractal(y / 40, x / 90, 3),
    y + 11 * sampleFractal(x / 60, y / 90, 3),
  ]);
}

/** Outlines `edge`, a result of `traceRoughEdge`, with separate dry strokes (勾). */
export function paintBrokenEdge(sheet: Sheet, edge: readonly Point[], density: number): void {
  const { random } = sheet;
  for (let index = 0; index < edge.length - 5; index += 14) {
    paintStroke(sheet, edge.slice(index, index + Math.round(random(11, 19))), {
      width: random(6, 13),
      density: density * random(0.6, 1.2),
      pressure: [0.1, 1, 0.35, 0.8, 0.1],
      side: -0.6,
      dryness: [0.2, 0.35, 0.6],
      roughness: 2,
    });
  }
}

/** Paints a cluster of moss dots (点苔) around `x`, `y`. */
export function paintMossDots(sheet: Sheet, x: number, y: number): void {
  const { random } = sheet;
  for (let count = random(3, 7); count > 0; count--) {
    paintDot(sheet, x + random(-16, 16), y + random(-6, 8), random(2.5, 7), {
      aspect: 0.6,
      jitter: 0.3,
      pigment: BLUE_INK,
      density: random(0.6, 1.7),
      bleed: 2,
      softness: random(0, 0.7),
    });
  }
}

/** Paints a low fold in level ground: an ink line along `path` above dry side-brush shading. */
export function paintGroundFold(sheet: Sheet, path: Path, pigment: Pigment): void {
  const edge = traceRoughEdge(path);
  paintStroke(transformSheet(sheet, { y: 20 }), edge, {
    width: 54,
    pigment: mixPigments(pigment, INK, 0.2),
    density: 0.4,
    side: -0.9,
    pressure: LEAF_PRESSURE,
    dryness: [0.15, 0.35, 0.6],
    roughness: 3,
    bleed: 4,
    softness: 0.3,
    mottle: 0.7,
  });
  paintBrokenEdge(sheet, edge, 0.6);
  paintMossDots(sheet, ...edge[Math.floor(edge.length * sheet.random(0.2, 0.8))]);
}
