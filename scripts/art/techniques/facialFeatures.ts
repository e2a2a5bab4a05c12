import { paintDot } from '../engine/brush';
import { ROUGE } from '../engine/pigments';
import type { Sheet } from '../engine/sheet';
import { WHITE_FILL } from './markStyles';

/** Paints a diffused cheek. It removes most underlying pigment, so it stays pink on any coat. */
export function paintBlush(sheet: Sheet, x: number, y: number, radius: number): void {
  paintDot(sheet, x, y, radius, {
    pigment: ROUGE,
    density: 0.48,
    opacity: 0.8,
    bleed: 7,
    softness: 1,
  });
}

/** Paints a black eye with a highlight. */
export function paintEye(sheet: Sheet, x: number, y: number, radius: number): void {
  paintDot(sheet, x, y, radius, { aspect: 1.1, density: 2.8, jitter: 0.05, roughness: 0.5 });
  paintDot(sheet, x - radius * 0.3, y - radius * 0.38, radius * 0.32, {
    ...WHITE_FILL,
    roughness: 0,
  });
}
