import { paintDot, paintStroke, paintWash } from '../../engine/brush';
import { INK, OCHRE, ORANGE, ROUGE, mixPigments } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import type { StrokeOptions } from '../../engine/style';
import { paintBlush, paintEye } from '../../techniques/facialFeatures';
import { WHITE_FILL } from '../../techniques/markStyles';
import { paintOutlinedShape } from '../../techniques/outlinedShape';
import { FUR, FUR_STREAK } from './gibbonStyles';

const TUFT = {
  ...FUR,
  width: 24,
  opacity: 1,
  pressure: [1, 0.8, 0.05],
  load: [1, 1.1, 1.7],
  streak: 0.3,
  halo: 0,
} satisfies StrokeOptions;
const CROWN_TUFTS = ['-4,-88 -18,-112 -42,-122', '6,-88 0,-118 -20,-140', '16,-88 18,-112 10,-132'];
const CHEEK_TUFTS = ['98,-10 114,8 132,14', '96,16 110,32 128,40', '88,40 100,56 114,66'];
const FACE_RING =
  '0,-52 0,-52 36,-70 78,-50 96,4 84,58 44,88 0,95 -44,88 -84,58 -96,4 -78,-50 -36,-70';
const FACE_SKIN =
  '0,-26 0,-26 32,-42 62,-26 70,12 58,48 30,70 0,76 -30,70 -58,48 -70,12 -62,-26 -32,-42';
const MOUTH = '-21,36 -21,36 0,39 21,36 21,36 14,57 0,64 -14,57';

function paintFur(sheet: Sheet): void {
  paintOutlinedShape(sheet, {
    edges: [
      '-24,-106 -80,-84 -112,-36 -118,0',
      '-100,64 -56,98 0,106 56,98 100,64',
      '118,0 112,-36 80,-84 24,-106',
    ],
    fill: FUR,
    paintInterior: (mask) =>
      paintStroke(sheet, '-104,-20 -60,-86 30,-98 100,-40 100,60', { ...FUR_STREAK, mask }),
  });
  for (const path of CROWN_TUFTS) paintStroke(sheet, path, TUFT);
  for (const isMirrored of [false, true]) {
    const half = transformSheet(sheet, { isMirrored });
    for (const path of CHEEK_TUFTS) paintStroke(half, path, TUFT);
  }
}

function paintFace(sheet: Sheet): void {
  paintWash(sheet, FACE_RING, { ...WHITE_FILL, roughness: 4, bleed: 2, softness: 1 });
  paintWash(sheet, FACE_SKIN, {
    pigment: mixPigments(OCHRE, ORANGE, 0.3),
    density: 0.42,
    roughness: 0.5,
    rim: 0.8,
  });
  for (const sign of [-1, 1]) {
    paintBlush(sheet, sign * 52, 30, 15);
    paintEye(sheet, sign * 33, -4, 15);
    paintDot(sheet, sign * 6, 20, 3.4, { density: 1.6, roughness: 0 });
  }
  const mask = paintWash(sheet, MOUTH, {
    pigment: mixPigments(ROUGE, INK, 0.5),
    density: 1.7,
    roughness: 0,
  });
  paintDot(sheet, 0, 61, 12, { pigment: ROUGE, density: 0.7, opacity: 1, roughness: 0, mask });
}

/** Paints a front-facing head of radius 115, with a white face ring, around the origin. */
export function paintGibbonHead(sheet: Sheet): void {
  paintFur(sheet);
  paintFace(sheet);
}
