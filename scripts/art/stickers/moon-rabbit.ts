import { GAMBOGE, INDIGO, MALACHITE, ORANGE, mixPigments } from '../engine/pigments';
import { transformSheet, type Sheet } from '../engine/sheet';
import { defineSticker } from '../engine/sticker';
import { paintRabbit } from '../subjects/animals/rabbit';
import { paintOutlinedCloud, type OutlinedCloud } from '../subjects/sky/outlinedCloud';
import { paintBackgroundDisc } from '../techniques/backgroundDisc';

const CLOUD: OutlinedCloud = {
  lobes: [
    '-196,166 -192,128 -156,112 -124,130',
    '-124,130 0,130 130,146',
    '130,146 164,130 194,158',
    '194,158 232,160 262,138',
    '262,138 234,196 150,212',
    '150,212 110,238 56,228',
    '56,228 0,252 -62,232',
    '-62,232 -116,244 -160,220',
    '-160,220 -206,222 -224,190 -196,166',
  ],
  curls: [
    '-62,232 -50,200 -76,178 -104,192 -92,210 -80,202',
    '56,228 48,198 74,182 98,196 86,212 76,204',
    '-196,166 -164,178 -142,160 -154,142 -168,152',
  ],
  linePigment: INDIGO,
  underside: '-230,196 -110,236 60,236 200,204 270,140',
  shadePigment: mixPigments(INDIGO, MALACHITE, 0.25),
};

function paintBackground(sheet: Sheet): void {
  paintBackgroundDisc(transformSheet(sheet, { x: 20, y: -10, scale: 0.82 }), {
    pigment: GAMBOGE,
    density: 0.66,
    accentPigment: ORANGE,
  });
  paintOutlinedCloud(sheet, CLOUD);
}

export const artwork = defineSticker({
  transform: { x: 362, y: 386, scale: 1.19 },
  paintBackground,
  paintSubject: paintRabbit,
});
