import { paintDot, paintStroke } from '../engine/brush';
import type { Pigment } from '../engine/pigments';
import { transformSheet, type Sheet } from '../engine/sheet';
import type { Mask } from '../engine/style';

/** Paints a disc around the origin, with one dry sweep of `sweepPigment`, and returns its mask. */
export function paintRoundWash(
  sheet: Sheet,
  radius: number,
  pigment: Pigment,
  density: number,
  sweepPigment = pigment,
): Mask {
  const disc = transformSheet(sheet, { scale: radius / 100 });
  const mask = paintDot(disc, 0, 0, 100, {
    pigment,
    density,
    jitter: 0.008,
    mottle: 0.7,
    rim: 0.7,
    roughness: 3,
    bleed: 4,
  });
  paintStroke(disc, '-40,-84 32,-82 82,-26 70,56', {
    width: 48,
    pigment: sweepPigment,
    density: density * 0.5,
    side: -0.7,
    dryness: [0.25, 0.6],
    mask,
  });
  return mask;
}
