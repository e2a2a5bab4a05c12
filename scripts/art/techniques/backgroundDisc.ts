import { paintDot, paintStroke } from '../engine/brush';
import type { Pigment } from '../engine/pigments';
import type { Sheet } from '../engine/sheet';
import type { Mask } from '../engine/style';

interface DiscStyle {
  pigment: Pigment;
  density: number;
  /** The dry stroke along the upper right edge. */
  accentPigment: Pigment;
}

/** Paints the coloured disc behind a sticker's subject, radius 270, and returns its mask. */
export function paintBackgroundDisc(
  sheet: Sheet,
  { pigment, density, accentPigment }: DiscStyle,
): Mask {
  const mask = paintDot(sheet, 0, 0, 270, {
    pigment,
    density,
    jitter: 0.008,
    mottle: 0.6,
    rim: 0.8,
    roughness: 3,
    bleed: 5,
  });
  paintStroke(sheet, '-70,-236 120,-204 228,-60 200,120', {
    width: 116,
    pigment: accentPigment,
    density: 0.22,
    side: -0.7,
    load: [0, 1, 1, 0.6],
    dryness: [0.2, 0.6],
    mask,
  });
  return mask;
}
