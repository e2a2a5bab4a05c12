import { paintDot, paintStroke } from '../../engine/brush';
import { GAMBOGE, ORANGE, VERMILION } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';

/** Paints the light of a lantern around the origin. `strength` is 1 at night and less by day. */
export function paintLanternGlow(sheet: Sheet, strength: number): void {
  paintDot(sheet, 0, 0, 74, {
    pigment: ORANGE,
    density: 0.36 * strength,
    opacity: 0.9 * strength,
    jitter: 0.02,
    bleed: 26,
    softness: 1,
  });
}

/** Paints a red paper lantern of radius 34 around the origin. It hangs from (0, -56). */
export function paintLantern(sheet: Sheet): void {
  const mask = paintDot(sheet, 0, 0, 34, {
    aspect: 0.95,
    pigment: VERMILION,
    density: 0.95,
    opacity: 1,
    jitter: 0.01,
    roughness: 0.6,
  });
  paintDot(sheet, 0, 2, 19, {
    aspect: 1.15,
    pigment: GAMBOGE,
    density: 0.55,
    opacity: 1,
    jitter: 0,
    bleed: 8,
    softness: 1,
    mask,
  });
  for (const x of [-24, -9, 9, 24]) {
    paintStroke(sheet, `${x * 0.4},-32 ${x * 0.9},-15 ${x * 0.9},15 ${x * 0.4},32`, {
      width: 2,
      pigment: VERMILION,
      density: 0.6,
      pressure: 1,
      roughness: 0.3,
      mask,
    });
  }
  paintStroke(sheet, '0,36 0,50 2,64', {
    width: 10,
    pigment: ORANGE,
    tipPigment: VERMILION,
    density: 1.4,
    opacity: 1,
    pressure: [0.2, 0.8, 1],
    streak: 0.8,
    isFlat: true,
  });
  for (const y of [-33, 33]) {
    paintStroke(sheet, `-12,${y} 12,${y}`, { width: 7, density: 1.8, pressure: 1, roughness: 0.5 });
  }
  paintStroke(sheet, '0,-56 0,-34', { width: 2.5, density: 1.8, pressure: 1, roughness: 0 });
}
