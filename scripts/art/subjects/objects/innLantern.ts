import { paintDot, paintStroke } from '../../engine/brush';
import { GAMBOGE, VERMILION } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';

/** Paints a lit red lantern, 130 px long, that hangs from the origin. */
export function paintInnLantern(sheet: Sheet): void {
  paintDot(sheet, 0, 62, 54, {
    pigment: GAMBOGE,
    density: 0.3,
    opacity: 0.6,
    bleed: 16,
    softness: 1,
  });
  paintStroke(sheet, '0,0 0,34', { width: 3, density: 1.4, pressure: 1 });
  paintDot(sheet, 0, 62, 32, {
    aspect: 0.9,
    pigment: VERMILION,
    opacity: 1,
    jitter: 0.02,
    rim: 0.8,
  });
  paintDot(sheet, -2, 62, 14, {
    pigment: GAMBOGE,
    opacity: 0.7,
    density: 0.6,
    bleed: 7,
    softness: 1,
  });
  for (const rib of ['-7,35 -19,62 -7,89', '7,35 19,62 7,89', '0,35 0,89']) {
    paintStroke(sheet, rib, { width: 2.4, pigment: VERMILION, density: 0.7, roughness: 0.4 });
  }
  for (const cap of ['-12,33 12,33', '-11,91 11,91'])
    paintStroke(sheet, cap, { width: 8, density: 1.5, pressure: 1, isFlat: true });
  paintStroke(sheet, '0,96 -1,112 -4,130', {
    width: 10,
    pigment: VERMILION,
    pressure: [0.3, 1],
    dryness: [0, 0.4],
    isFlat: true,
  });
}
