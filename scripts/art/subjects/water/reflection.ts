import { paintStroke } from '../../engine/brush';
import type { Pigment } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import type { Point } from '../../engine/spline';

/** Paints a reflection below (`x`, `y`) as wet strokes that shorten and fade with depth. */
export function paintReflection(
  sheet: Sheet,
  x: number,
  y: number,
  width: number,
  depth: number,
  pigment: Pigment,
  density: number,
): void {
  const { random } = sheet;
  for (let offset = 0; offset < depth; offset += random(9, 16)) {
    const strength = 1 - (0.75 * offset) / depth;
    const halfWidth = width * strength * random(0.35, 0.65);
    const centerX = x + random(-0.1, 0.1) * width;
    const path = [-1, 0, 1].map((sign): Point => [
      centerX + sign * halfWidth,
      y + offset + random(-2, 2),
    ]);
    paintStroke(sheet, path, {
      width: random(10, 24) * strength,
      pigment,
      density: density * strength,
      pressure: [0.1, 0.9, 1, 0.9, 0.1],
      bleed: 4,
      softness: 0.55,
    });
  }
}
