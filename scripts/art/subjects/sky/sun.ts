import { paintDot } from '../../engine/brush';
import { smoothstep } from '../../engine/math';
import { GAMBOGE, type Pigment } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';

/** Coordinates are sheet pixels. */
interface Light {
  x: number;
  y: number;
  radius: number;
  pigment: Pigment;
  density: number;
}

/** Paints a wet-in-wet ellipse of colour. `aspect` is its height divided by its width. */
export function paintSkyGlow(sheet: Sheet, { x, y, radius, ...color }: Light, aspect = 0.42): void {
  paintDot(sheet, x, y, radius, { ...color, aspect, bleed: Math.min(80, radius / 3), softness: 1 });
}

export function paintHighSun(sheet: Sheet, { x, y, radius, ...color }: Light): void {
  paintSkyGlow(sheet, { x, y, radius: 170, pigment: GAMBOGE, density: 0.14 }, 1);
  paintDot(sheet, x, y, radius, {
    ...color,
    opacity: 1,
    jitter: 0.008,
    bleed: 6,
    halo: 0.15,
    mottle: 0.4,
  });
}

/** Paints a sun whose lower edge dissolves into haze. */
export function paintLowSun(sheet: Sheet, { x, y, radius, ...color }: Light): void {
  paintDot(sheet, x, y, radius, {
    ...color,
    opacity: 0.7,
    jitter: 0.008,
    bleed: 6,
    halo: 0.14,
    rim: 0.2,
    mask: (maskX, maskY) => smoothstep(0.85, -0.65, (maskY - y + 0.3 * (maskX - x)) / radius),
  });
}
