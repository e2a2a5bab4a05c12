import { paintStroke, paintWash } from '../engine/brush';
import { GAMBOGE, INDIGO, MALACHITE, ORANGE, mixPigments } from '../engine/pigments';
import { transformSheet, type Sheet } from '../engine/sheet';
import { defineSticker } from '../engine/sticker';
import { paintRabbit } from '../subjects/animals/rabbit';
import { paintBackgroundDisc } from '../techniques/backgroundDisc';

const CLOUD_LOBES = [
  '-196,166 -192,128 -156,112 -124,130',
  '-124,130 0,130 130,146',
  '130,146 164,130 194,158',
  '194,158 232,160 262,138',
  '262,138 234,196 150,212',
  '150,212 110,238 56,228',
  '56,228 0,252 -62,232',
  '-62,232 -116,244 -160,220',
  '-160,220 -206,222 -224,190 -196,166',
];
const CLOUD_CURLS = [
  '-62,232 -50,200 -76,178 -104,192 -92,210 -80,202',
  '56,228 48,198 74,182 98,196 86,212 76,204',
  '-196,166 -164,178 -142,160 -154,142 -168,152',
];

function paintCloud(sheet: Sheet): void {
  const mask = paintWash(sheet, CLOUD_LOBES.join(' '), {
    pigment: INDIGO,
    density: 0.06,
    opacity: 1,
  });
  paintStroke(sheet, '-230,196 -110,236 60,236 200,204 270,140', {
    width: 76,
    pigment: mixPigments(INDIGO, MALACHITE, 0.25),
    density: 0.36,
    pressure: 1,
    bleed: 14,
    softness: 0.8,
    mottle: 0.7,
    mask,
  });
  for (const path of [...CLOUD_LOBES, ...CLOUD_CURLS]) {
    paintStroke(sheet, path, {
      width: 8,
      pigment: INDIGO,
      pressure: [0.5, 1, 0.8, 0.3],
      dryness: [0.1, 0.4],
      bleed: 2,
    });
  }
}

function paintBackground(sheet: Sheet): void {
  paintBackgroundDisc(transformSheet(sheet, { x: 20, y: -10, scale: 0.82 }), {
    pigment: GAMBOGE,
    density: 0.66,
    accentPigment: ORANGE,
  });
  paintCloud(sheet);
}

export const artwork = defineSticker({
  transform: { x: 362, y: 386, scale: 1.19 },
  paintBackground,
  paintSubject: paintRabbit,
});
