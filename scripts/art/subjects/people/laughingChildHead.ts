import { LEAF_PRESSURE, paintDot, paintStroke, paintWash } from '../../engine/brush';
import { INK, OCHRE, ROUGE, SKIN_TONE, VERMILION, mixPigments } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { parsePoints } from '../../engine/spline';
import type { DotOptions, MarkOptions, StrokeOptions } from '../../engine/style';
import { paintEye } from '../../techniques/facialFeatures';

type Hairstyle = 'buns' | 'topknot';

const FACE = '-48,-10 -38,-42 0,-54 38,-42 50,-10 54,16 39,42 4,50 -30,40 -46,18';
const JAW = '50,-16 54,16 39,42 4,50 -28,41 -40,28';
const CROWN = '-48,20 -57,-14 -43,-48 0,-62 39,-50 54,-18 54,-18';
const FRINGE = '38,-23 30,-34 30,-34 22,-22 0,-22 -8,-33 -8,-33 -19,-16 -33,-8 -38,8';

const SKIN: DotOptions = {
  pigment: SKIN_TONE,
  density: 0.17,
  opacity: 1,
  jitter: 0.03,
  roughness: 0,
  mottle: 0.15,
  granulation: 0.05,
};
const SKIN_LINE: StrokeOptions = {
  width: 3.2,
  pigment: mixPigments(OCHRE, INK, 0.5),
  density: 1.1,
  roughness: 0,
  halo: 0,
};
const HAIR: MarkOptions = {
  density: 1.9,
  opacity: 1,
  roughness: 0.5,
  mottle: 0.6,
  bleed: 2,
  halo: 0.15,
};

/** Paints a closed hand of radius 11 around the origin. */
export function paintChildFist(sheet: Sheet): void {
  paintDot(sheet, 0, 0, 11, SKIN);
  paintStroke(sheet, '-8,8 -11,-2 -4,-11 7,-9 11,1 5,10', { ...SKIN_LINE, width: 2.6 });
  paintStroke(sheet, '-3,-2 3,-2 7,2', { ...SKIN_LINE, width: 2 });
}

function paintBun(sheet: Sheet): void {
  const ribbon: StrokeOptions = { width: 9, pigment: VERMILION, opacity: 1, roughness: 0.4 };
  paintDot(sheet, 0, -16, 19, { ...HAIR, jitter: 0.05 });
  paintStroke(sheet, '-17,0 0,-3 17,0', { ...ribbon, pressure: 0.8 });
  paintStroke(sheet, '15,-1 28,-11 42,-8', { ...ribbon, pressure: LEAF_PRESSURE });
}

function paintFeatures(sheet: Sheet): void {
  for (const [x, y] of parsePoints('-2,4 34,2')) paintEye(sheet, x, y, 5.4);
  for (const line of ['-10,-9 -3,-13 5,-11', '28,-12 35,-15 42,-11', '18,10 21,14 17,16']) {
    paintStroke(sheet, line, { ...SKIN_LINE, width: 2.4 });
  }
  paintWash(sheet, '6,24 6,24 17,25 28,22 28,22 24,33 16,37 9,33', {
    pigment: mixPigments(VERMILION, ROUGE, 0.5),
    density: 1.3,
    roughness: 0,
    rim: 1,
  });
}

/** Paints a head of radius 55 around the origin, in three-quarter view facing right. */
export function paintLaughingChildHead(sheet: Sheet, hairstyle: Hairstyle): void {
  const mask = paintWash(sheet, FACE, SKIN);
  for (const [x, y] of parsePoints('-15,22 45,19')) {
    paintDot(sheet, x, y, 10, { pigment: ROUGE, density: 0.38, bleed: 4, softness: 1, mask });
  }
  paintStroke(sheet, JAW, SKIN_LINE);
  paintWash(sheet, `${CROWN} ${FRINGE}`, HAIR);
  paintStroke(sheet, '-42,-22 -28,-44 4,-51 28,-45', {
    width: 11,
    density: 0.7,
    opacity: 0.6,
    pressure: LEAF_PRESSURE,
    dryness: 0.45,
    roughness: 0.5,
  });
  paintDot(sheet, -44, 16, 9, SKIN);
  paintStroke(sheet, '-43,7 -52,11 -51,22 -42,26', SKIN_LINE);
  paintFeatures(sheet);
  if (hairstyle === 'buns') {
    paintBun(transformSheet(sheet, { x: -40, y: -48, rotation: -0.7, isMirrored: true }));
    paintBun(transformSheet(sheet, { x: 33, y: -52, rotation: 0.55 }));
  } else {
    paintBun(transformSheet(sheet, { x: -10, y: -60, rotation: -0.2, isMirrored: true }));
  }
}
