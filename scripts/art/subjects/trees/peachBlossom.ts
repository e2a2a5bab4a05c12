import { paintDot, paintStroke } from '../../engine/brush';
import { GAMBOGE, INK, ROUGE, VERMILION, mixPigments } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import type { Point } from '../../engine/spline';

export const PEACH_PINK = mixPigments(ROUGE, VERMILION, 0.08);

const PETAL_COUNT = 5;

/** Paints a close-up five-petal blossom of radius 30, foreshortened at random. */
export function paintPeachBlossom(sheet: Sheet): void {
  const { random } = sheet;
  const aspect = random(0.5, 1);
  const density = random(0.25, 0.65);
  const traceRadius = (angle: number, radii: readonly number[]): Point[] =>
    radii.map((radius) => [Math.cos(angle) * radius, Math.sin(angle) * radius * aspect]);

  for (let index = 0; index < PETAL_COUNT; index++) {
    const angle = (index / PETAL_COUNT) * 2 * Math.PI + random(-0.1, 0.1);
    paintStroke(sheet, traceRadius(angle, [random(22, 29), 3]), {
      width: random(19, 24),
      pigment: PEACH_PINK,
      density: density * random(0.7, 1.2),
      pressure: [0.9, 1, 0.65, 0.25],
      load: [1.2, 0.7, 0.15],
      side: 0.4,
      opacity: 0.95,
      bleed: 2,
      halo: 0.15,
      softness: 0.3,
    });
  }
  paintDot(sheet, 0, 0, 5, { pigment: GAMBOGE, bleed: 2 });
  for (let angle = 0; angle < 6; angle += random(0.6, 1)) {
    paintStroke(sheet, traceRadius(angle, [3, random(10, 16)]), {
      width: 2.8,
      pigment: mixPigments(ROUGE, INK, 0.15),
      density: 1.2,
      pressure: [0.1, 0.2, 1],
      roughness: 0.5,
    });
  }
}
