import { paintDot } from '../engine/brush';
import { ROUGE } from '../engine/pigments';
import type { Sheet } from '../engine/sheet';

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
