import { paintDot } from '../engine/brush';
import type { Pigment } from '../engine/pigments';
import type { Sheet } from '../engine/sheet';

/** Paints a wet-in-wet ellipse of colour whose horizontal radius is `radius`. */
export function paintSkyGlow(
  sheet: Sheet,
  x: number,
  y: number,
  radius: number,
  pigment: Pigment,
  density: number,
): void {
  paintDot(sheet, x, y, radius, { aspect: 0.42, pigment, density, bleed: 80, softness: 1 });
}
