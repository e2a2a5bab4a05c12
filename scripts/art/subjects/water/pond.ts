import { LEAF_PRESSURE, paintStroke, paintWash } from '../../engine/brush';
import { INDIGO, MALACHITE, WHITE, mixPigments } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import type { StrokeOptions } from '../../engine/style';

export const POND_WATER = {
  pigment: MALACHITE,
  tipPigment: mixPigments(MALACHITE, INDIGO, 0.7),
  density: 0.4,
  bleed: 5,
  mottle: 0.7,
  roughness: 3,
  side: 0.5,
  streak: 0.6,
  dryness: [0, 0.25, 0.55],
} satisfies StrokeOptions;

export const POND_HIGHLIGHT = {
  width: 8,
  pigment: WHITE,
  opacity: 0.9,
  pressure: LEAF_PRESSURE,
  dryness: 0.3,
} satisfies StrokeOptions;

/** Paints an oval of rippling water, 490 wide and 140 tall, around the origin. */
export function paintPond(sheet: Sheet): void {
  const outline = '-236,-8 -190,-52 0,-60 210,-54 256,-6 190,52 10,78 -170,52';
  paintWash(sheet, outline, { ...POND_WATER, opacity: 1 });
  for (const path of ['-226,-4 -140,50 20,64 170,44', '246,-10 190,24 60,36 -90,24']) {
    paintStroke(sheet, path, { ...POND_WATER, width: 34 });
  }
  for (const path of ['-186,12 -114,44 -10,54', '30,58 130,46 200,10']) {
    paintStroke(sheet, path, POND_HIGHLIGHT);
  }
}
