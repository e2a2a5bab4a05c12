import { lerp, smoothstep } from '../engine/math';
import type { Pigment } from '../engine/pigments';
import type { Sheet } from '../engine/sheet';

/** The mean density above which the layer hides what lies behind it. */
const OPAQUE_DENSITY = 0.2;
const HUE_SHIFT = 0.45;

/**
 * Runs `paint` on a separate layer and compresses its mean density to below `maxDensity`, shifting
 * its hue towards `hazePigment`. A `maxDensity` of up to about 0.22 keeps verse legible.
 */
export function paintInHaze(
  sheet: Sheet,
  hazePigment: Pigment,
  maxDensity: number,
  paint: (layer: Sheet) => void,
): void {
  const density = new Float32Array(sheet.density.length);
  paint({ ...sheet, density });
  const meanAbsorbance = (hazePigment[0] + hazePigment[1] + hazePigment[2]) / 3;
  for (let offset = 0; offset < density.length; offset += 3) {
    const meanDensity = (density[offset] + density[offset + 1] + density[offset + 2]) / 3;
    if (meanDensity <= 0) continue;
    const compressedDensity = maxDensity * Math.tanh(1.3 * meanDensity);
    const retainedFraction = smoothstep(OPAQUE_DENSITY, 0, meanDensity);
    for (let channel = 0; channel < 3; channel++) {
      const index = offset + channel;
      const weight = lerp(
        density[index] / meanDensity,
        hazePigment[channel] / meanAbsorbance,
        HUE_SHIFT,
      );
      sheet.density[index] = sheet.density[index] * retainedFraction + compressedDensity * weight;
    }
  }
}
