import { paintStroke, paintWash } from '../../engine/brush';
import { BLUE_INK, INK, MALACHITE, OCHRE, mixPigments } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { parsePoints, type Point } from '../../engine/spline';
import { paintGroundShadow } from '../../techniques/groundShadow';
import { paintMossDots } from '../../techniques/terrainMarks';

const TOP_FACE = '-100,0 -66,-22 6,-28 74,-20 100,2 56,22 -10,26 -70,20';
const STONE_GREY = mixPigments(BLUE_INK, OCHRE, 0.4);

/** Paints a foreshortened stepping stone of radius 100, embedded in moss, around the origin. */
export function paintFlagstone(sheet: Sheet): void {
  const { random } = sheet;
  const outline = parsePoints(TOP_FACE).map(([x, y]): Point => [
    x + random(-14, 14),
    y + random(-5, 5),
  ]);
  paintGroundShadow(sheet, '-146,16 0,30 160,18', {
    width: 56,
    pigment: mixPigments(MALACHITE, INK, 0.55),
    density: 0.45,
    roughness: 6,
  });
  const face = { isPolygon: true, pigment: STONE_GREY, opacity: 1, mottle: 0.8, roughness: 3 };
  paintWash(transformSheet(sheet, { y: 14 }), outline, { ...face, density: 1.4 });
  const mask = paintWash(sheet, outline, { ...face, density: 0.28 });
  paintStroke(sheet, '104,-2 30,12 -80,4', {
    width: 34,
    density: 0.3,
    dryness: [0.25, 0.65],
    mask,
  });
  paintStroke(sheet, outline.slice(0, 5), { width: 6, density: 0.9, dryness: [0.2, 0.55] });
  paintMossDots(sheet, random(-100, 100), 32);
}
