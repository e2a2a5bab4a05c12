import { smoothstep } from '../engine/math';
import type { Pigment } from '../engine/pigments';
import type { Sheet } from '../engine/sheet';

/**
 * Runs `paint` and darkens its marks with `density` of `pigment`. Saturated warm colours are
 * excluded, so lamps and lit windows stay bright.
 */
export function paintWithNightGlaze(
  sheet: Sheet,
  pigment: Pigment,
  density: number,
  paint: (layer: Sheet) => void,
): void {
  const coverage = new Float32Array(sheet.coverage.length);
  paint({ ...sheet, coverage });
  coverage.forEach((pixelCoverage, index) => {
    const offset = index * 3;
    const warmth = sheet.density[offset + 2] - sheet.density[offset];
    const glazeDensity = density * pixelCoverage * smoothstep(0.8, 0.4, warmth);
    for (let channel = 0; channel < 3; channel++) {
      sheet.density[offset + channel] += glazeDensity * pigment[channel];
    }
  });
}
