import { paintDot, paintWash } from '../../engine/brush';
import { GAMBOGE, OCHRE, WHITE, mixPigments } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';

export const MOONLIGHT = mixPigments(WHITE, GAMBOGE, 0.13);

const CRESCENT =
  '8,-100 8,-100 62,-80 96,-28 94,36 54,86 -12,100 -76,66 -76,66 -18,74 38,52 64,0 52,-58';
const MARIA = [
  [-34, -30, 30],
  [6, -48, 18],
  [-44, 22, 19],
  [38, 8, 24],
];
const MOON_FILL = {
  pigment: MOONLIGHT,
  opacity: 1,
  rim: 1.2,
  halo: 0,
  mottle: 0.3,
  roughness: 1.5,
};

/** Paints a full moon of radius 100 around the origin. */
export function paintFullMoon(sheet: Sheet): void {
  const mask = paintDot(sheet, 0, 0, 100, { ...MOON_FILL, density: 1.2, jitter: 0 });
  for (const [x, y, radius] of MARIA) {
    paintDot(sheet, x, y, radius, {
      pigment: OCHRE,
      density: 0.08,
      bleed: 9,
      softness: 0.8,
      roughness: 9,
      jitter: 0.25,
      mask,
    });
  }
}

/** Paints a crescent on the lower right of a circle of radius 100 around the origin. */
export function paintCrescentMoon(sheet: Sheet): void {
  paintWash(sheet, CRESCENT, { ...MOON_FILL, density: 1.9 });
}
