import { paintWash } from '../engine/brush';
import { GAMBOGE, INDIGO, createPigment } from '../engine/pigments';
import { transformSheet, type Sheet } from '../engine/sheet';
import { parsePoints } from '../engine/spline';
import { defineSticker } from '../engine/sticker';
import { paintPony } from '../subjects/animals/pony';
import { paintSandPatch } from '../subjects/landscape/sandPatch';
import { paintBackgroundDisc } from '../techniques/backgroundDisc';

const NIGHT_BLUE = createPigment(88, 116, 180);
const CRESCENT = '186,-192 186,-192 222,-170 230,-126 196,-96 152,-108 152,-108 190,-118 204,-154';
const STAR = '0,-15 4,-4 13,0 4,4 0,15 -4,4 -13,0 -4,-4';
const STARS = '140,-204 168,-58 -190,22';
const MOONLIGHT = { pigment: GAMBOGE, density: 0.55, opacity: 1, roughness: 0.8 };

function paintDesertNight(sheet: Sheet): void {
  paintBackgroundDisc(transformSheet(sheet, { x: 34, y: 2, scale: 1.03 }), {
    pigment: NIGHT_BLUE,
    density: 0.42,
    accentPigment: INDIGO,
  });
  paintWash(sheet, CRESCENT, MOONLIGHT);
  for (const [x, y] of parsePoints(STARS)) {
    paintWash(transformSheet(sheet, { x, y }), STAR, { ...MOONLIGHT, isPolygon: true });
  }
  paintSandPatch(transformSheet(sheet, { x: 48, y: 256 }));
}

export const artwork = defineSticker({
  transform: { x: 358, y: 384 },
  paintBackground: paintDesertNight,
  paintSubject: paintPony,
});
