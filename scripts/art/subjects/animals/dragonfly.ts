import { LEAF_PRESSURE, paintDot, paintStroke, paintWash } from '../../engine/brush';
import {
  GAMBOGE,
  INDIGO,
  INK,
  MALACHITE,
  ORANGE,
  ROUGE,
  VERMILION,
  mixPigments,
} from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { paintEye } from '../../techniques/facialFeatures';
import { CONTOUR, WHITE_FILL } from '../../techniques/markStyles';

const WING_FRONT_EDGE = '14,-6 90,-26 180,-36 238,-26 254,-2';
const WING_REAR_EDGE = '254,-2 228,26 160,34 80,22 14,6';
const WING_VEINS = ['20,-2 130,-12 244,-8', '60,-8 140,-24 200,-25'];
const WING_BLUE = mixPigments(INDIGO, MALACHITE, 0.45);

const HEAD_TOP = '-58,0 -46,-36 0,-54 46,-36 58,0';
const JAW = '58,0 46,32 0,48 -46,32 -58,0';
const FACE = '0,-12 0,-12 20,-31 46,-26 64,8 44,50 -44,50 -64,8 -46,-26 -20,-31';
const ABDOMEN_LEFT = '-19,44 -12,110 14,180 60,244 122,284';
const ABDOMEN_RIGHT = '128,272 80,226 44,166 24,104 21,44';
const ABDOMEN_BANDS = [
  '-18,84 3,90 24,80',
  '-10,122 11,125 30,113',
  '4,160 24,160 40,146',
  '22,196 42,194 54,178',
  '46,230 64,225 74,210',
  '76,258 90,252 98,238',
];

const SHELL = { pigment: VERMILION, density: 0.85, opacity: 1, mottle: 0.55, rim: 0.7, bleed: 2 };
const OUTLINE = { ...CONTOUR, width: 8, dryness: [0.05, 0.3, 0.4], roughness: 1 };

function paintWing(sheet: Sheet): void {
  const outline = `${WING_FRONT_EDGE} ${WING_REAR_EDGE}`;
  const mask = paintWash(sheet, outline, { ...WHITE_FILL, opacity: 0.95 });
  paintStroke(sheet, '260,0 140,6 20,0', {
    width: 72,
    pigment: WING_BLUE,
    density: 0.3,
    pressure: [1, 1, 0.4],
    load: [1.3, 0.4, 0.05],
    dryness: [0.1, 0.4, 0.6],
    side: 0.4,
    streak: 0.5,
    bleed: 3,
    mask,
  });
  const vein = { width: 2.6, pigment: INDIGO, density: 0.7, roughness: 0.6, halo: 0, mask };
  for (const path of WING_VEINS) {
    paintStroke(sheet, path, vein);
  }
  for (const x of [70, 112, 154, 192]) {
    paintStroke(transformSheet(sheet, { x }), '0,-10 20,6 28,32', { ...vein, density: 0.35 });
  }
  paintStroke(sheet, '190,-27 214,-24 236,-17', {
    width: 11,
    pigment: VERMILION,
    density: 0.8,
    pressure: LEAF_PRESSURE,
    opacity: 1,
  });
  const edge = { ...OUTLINE, pigment: mixPigments(INK, INDIGO, 0.4) };
  paintStroke(sheet, WING_FRONT_EDGE, { ...edge, width: 7, pressure: [0.5, 1, 0.7, 0.5] });
  paintStroke(sheet, WING_REAR_EDGE, { ...edge, width: 5, density: 1 });
}

function paintAbdomen(sheet: Sheet): void {
  const mask = paintWash(sheet, `${ABDOMEN_LEFT} ${ABDOMEN_RIGHT}`, SHELL);
  for (const band of ABDOMEN_BANDS) {
    paintStroke(sheet, band, { width: 8, pigment: GAMBOGE, density: 0.7, opacity: 0.9, mask });
  }
  paintStroke(sheet, ABDOMEN_LEFT, OUTLINE);
  paintStroke(sheet, ABDOMEN_RIGHT, { ...OUTLINE, width: 6 });
}

function paintThorax(sheet: Sheet): void {
  const outline = '-24,-40 -38,0 -28,44 0,60 28,44 38,0 24,-40';
  const mask = paintWash(sheet, outline, SHELL);
  const highlight = { pigment: GAMBOGE, density: 0.7, opacity: 0.8, bleed: 6, softness: 1, mask };
  paintDot(sheet, -4, 14, 17, { ...highlight, aspect: 1.5 });
  paintStroke(sheet, outline, OUTLINE);
}

function paintHead(sheet: Sheet): void {
  const mask = paintWash(sheet, `${HEAD_TOP} ${JAW}`, SHELL);
  paintWash(sheet, FACE, { ...SHELL, pigment: ORANGE, density: 0.1, softness: 1, mask });
  paintStroke(sheet, HEAD_TOP, { ...OUTLINE, width: 6.5 });
  paintStroke(sheet, JAW, { ...OUTLINE, width: 6.5 });
  const line = { width: 4.2, density: 2, roughness: 0.3 };
  for (const sign of [-1, 1]) {
    const half = transformSheet(sheet, { isMirrored: sign < 0 });
    paintStroke(half, '12,-53 17,-67 28,-74', { ...line, pressure: [0.9, 0.6, 1.2] });
    paintDot(half, 37, 20, 10, { pigment: ROUGE, density: 0.45, bleed: 5, softness: 1, mask });
    paintEye(sheet, sign * 27, -4, 11.5);
  }
  paintStroke(sheet, '-12,17 -5,24 5,24 13,16', { ...line, pressure: LEAF_PRESSURE });
}

/**
 * Paints a red dragonfly with its head up and its thorax at the origin. The wings span 500 and the
 * tail ends at (125, 280). `headScale` enlarges only the head.
 */
export function paintDragonfly(sheet: Sheet, headScale = 0.8): void {
  for (const isMirrored of [false, true]) {
    const half = transformSheet(sheet, { isMirrored });
    paintWing(transformSheet(half, { y: 20, rotation: 0.22, scale: 0.88 }));
    paintWing(transformSheet(half, { y: -4, rotation: -0.24 }));
  }
  paintAbdomen(sheet);
  paintThorax(sheet);
  paintHead(transformSheet(sheet, { y: -26 - 42 * headScale, scale: headScale }));
}
