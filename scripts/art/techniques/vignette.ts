import { paintDot } from '../engine/brush';
import { smoothstep } from '../engine/math';
import { sampleFractal } from '../engine/noise';
import type { Pigment } from '../engine/pigments';
import type { Sheet } from '../engine/sheet';

/** Paints a wet elliptical tint that fades to bare paper at `radiusX` and `radiusY` from the origin. */
export function paintVignette(
  sheet: Sheet,
  radiusX: number,
  radiusY: number,
  pigment: Pigment,
  density: number,
): void {
  const [centerX, centerY] = sheet.transformPoint([0, 0]);
  paintDot(sheet, 0, 0, radiusX, {
    aspect: radiusY / radiusX,
    jitter: 0,
    pigment,
    density,
    mottle: 0.6,
    load: (x, y) => {
      const distance = Math.hypot((x - centerX) / radiusX, (y - centerY) / radiusY) / sheet.scale;
      const edgeDistance = distance + 0.2 * sampleFractal(x / 150, y / 70, 5);
      return smoothstep(1, 0.85, distance) * smoothstep(1, 0.55, edgeDistance);
    },
  });
}
