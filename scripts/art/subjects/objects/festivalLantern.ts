import { paintDot, paintStroke } from '../../engine/brush';
import { GAMBOGE, INK, ORANGE, VERMILION, mixPigments } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';

/** Paints a round red lantern of radius 42 around the origin, with a tassel down to y 90. */
export function paintFestivalLantern(sheet: Sheet): void {
  paintStroke(sheet, '0,42 1,66 3,90', {
    width: 16,
    pigment: ORANGE,
    pressure: [0.3, 0.8, 1],
    dryness: [0, 0.55],
    streak: 0.8,
    isFlat: true,
  });
  const mask = paintDot(sheet, 0, 0, 42, {
    aspect: 0.88,
    jitter: 0.02,
    pigment: VERMILION,
    density: 0.95,
    opacity: 1,
    mottle: 0.6,
    bleed: 3,
    halo: 0.2,
  });
  paintDot(sheet, -6, -2, 18, {
    pigment: GAMBOGE,
    density: 0.5,
    opacity: 0.6,
    bleed: 9,
    softness: 1,
    mask,
  });
  for (const x of [-28, -10, 10, 28]) {
    paintStroke(sheet, `${x * 0.4},-36 ${x * 0.9},-16 ${x * 0.9},16 ${x * 0.4},36`, {
      width: 2.5,
      pigment: mixPigments(VERMILION, INK, 0.3),
      density: 0.6,
      roughness: 0.5,
      mask,
    });
  }
  for (const y of [-38, 38]) {
    paintStroke(sheet, `-15,${y} 15,${y}`, {
      width: 9,
      density: 1.7,
      pressure: 1,
      isFlat: true,
      dryness: 0.2,
    });
  }
}
