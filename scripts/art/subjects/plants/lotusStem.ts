import { paintDot, paintStroke } from '../../engine/brush';
import { INK, SAP_GREEN, mixPigments } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import { parsePoints, sampleSpline, type Path } from '../../engine/spline';

/** Paints a prickly stem that fades towards the end of `path`. */
export function paintLotusStem(sheet: Sheet, path: Path, density = 0.7): void {
  const { random } = sheet;
  paintStroke(sheet, path, {
    width: 14,
    pigment: mixPigments(SAP_GREEN, INK, 0.65),
    density,
    pressure: [0.7, 0.9, 0.8, 1],
    load: [1.1, 0.8, 1, 0.8, 0.2],
    dryness: [0.1, 0.42, 0.3, 0.55],
    side: 0.4,
    streak: 0.6,
    bleed: 2,
  });
  for (const [x, y] of sampleSpline(parsePoints(path), 30).slice(1, -3)) {
    if (random() >= 0.55) continue;
    paintDot(sheet, x + random(-10, 10), y + random(-12, 12), random(1.8, 3.4), {
      density: 1.8 * density,
      jitter: 0.4,
      bleed: 2,
    });
  }
}
