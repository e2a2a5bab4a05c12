import { paintDot } from '../../engine/brush';
import { smoothstep } from '../../engine/math';
import type { Pigment } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';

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

/** Paints a sun whose lower edge dissolves into haze. Coordinates are sheet pixels. */
export function paintSunDisc(
  sheet: Sheet,
  x: number,
  y: number,
  radius: number,
  pigment: Pigment,
  density: number,
): void {
  paintDot(sheet, x, y, radius, {
    pigment,
    density,
    opacity: 0.7,
    jitter: 0.008,
    bleed: 6,
    halo: 0.14,
    rim: 0.2,
    mask: (maskX, maskY) => smoothstep(0.85, -0.65, (maskY - y + 0.3 * (maskX - x)) / radius),
  });
}
