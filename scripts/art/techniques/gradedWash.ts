import { paintWash } from '../engine/brush';
import { smoothstep } from '../engine/math';
import { sampleFractal } from '../engine/noise';
import type { Pigment } from '../engine/pigments';
import type { Sheet } from '../engine/sheet';

/** Tints the full width of `sheet`, from `density` at `startY` to zero at `endY`. */
export function paintGradedWash(
  sheet: Sheet,
  startY: number,
  endY: number,
  pigment: Pigment,
  density: number,
): void {
  const right = sheet.width + 20;
  paintWash(sheet, `-20,${startY} ${right},${startY} ${right},${endY} -20,${endY}`, {
    isPolygon: true,
    pigment,
    density,
    mottle: 0.2,
    granulation: 0.1,
    load: (x, y) =>
      smoothstep(0.15, 1, (y - endY) / (startY - endY) + 0.22 * sampleFractal(x / 520, y / 110)),
  });
}
