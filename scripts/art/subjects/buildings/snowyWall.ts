import { paintDot, paintStroke, paintWash } from '../../engine/brush';
import { BLUE_INK, INK, ROUGE, VERMILION, mixPigments } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { parsePoints, sampleSpline } from '../../engine/spline';
import { WHITE_FILL } from '../../techniques/markStyles';
import { SNOW_SHADOW } from '../landscape/snowMountain';

const WALL_RED = mixPigments(mixPigments(VERMILION, ROUGE, 0.25), INK, 0.13);
const FRONT_FACE = '-260,0 -260,-250 0,-250 0,0';
const SIDE_FACE = '0,0 0,-250 76,-262 76,-60';
const EAVES = '-260,-250 -120,-248 6,-248 6,-248 94,-266';
const SNOW_CAP =
  '-270,-262 -270,-300 -150,-304 -40,-300 30,-306 76,-302 96,-276 60,-268 6,-258 -60,-263 -130,-257 -200,-263';

function paintFace(sheet: Sheet, outline: string, shadeDensity: number): void {
  const mask = paintWash(sheet, outline, {
    isPolygon: true,
    pigment: WALL_RED,
    density: 0.8,
    opacity: 1,
    mottle: 0.55,
    roughness: 2.5,
    bleed: 3,
    granulation: 0.18,
  });
  const shade = { pigment: mixPigments(WALL_RED, INK, 0.5), mottle: 0.9, mask };
  paintWash(sheet, outline, { ...shade, isPolygon: true, density: shadeDensity });
  paintStroke(sheet, EAVES, {
    ...shade,
    width: 110,
    density: 0.4,
    pressure: 1,
    bleed: 10,
    softness: 0.7,
    roughness: 12,
  });
  paintStroke(sheet, '-260,-22 0,-22 0,-22 80,-80', {
    width: 50,
    pigment: BLUE_INK,
    density: 0.6,
    opacity: 1,
    pressure: 1,
    mottle: 0.9,
    mask,
  });
  for (let x = -220; x <= 0; x += 55) {
    paintStroke(sheet, `${x},-46 ${x},0`, { width: 3.5, density: 0.7, dryness: 0.3 });
  }
}

function paintCoping(sheet: Sheet): void {
  paintStroke(sheet, EAVES, {
    width: 26,
    pigment: BLUE_INK,
    density: 1.7,
    opacity: 1,
    pressure: [1, 1, 1, 0.6],
  });
  for (const [x, y] of sampleSpline(parsePoints(EAVES), 24)) {
    paintDot(sheet, x, y + 8, 8, {
      pigment: BLUE_INK,
      density: 0.9,
      opacity: 1,
      rim: 2.5,
      jitter: 0.04,
    });
  }
  paintWash(transformSheet(sheet, { y: -3 }), SNOW_CAP, {
    pigment: BLUE_INK,
    density: 0.5,
    roughness: 3,
    mottle: 1,
  });
  const mask = paintWash(sheet, SNOW_CAP, { ...WHITE_FILL, roughness: 3 });
  paintStroke(sheet, EAVES, {
    width: 56,
    pigment: SNOW_SHADOW,
    density: 0.18,
    pressure: 1,
    bleed: 6,
    softness: 0.6,
    roughness: 8,
    mask,
  });
}

/** Paints the corner of a red garden wall, 305 units tall. The origin is the foot of the corner. */
export function paintSnowyWall(sheet: Sheet): void {
  paintFace(sheet, SIDE_FACE, 0.6);
  paintFace(sheet, FRONT_FACE, 0.04);
  paintCoping(sheet);
}
