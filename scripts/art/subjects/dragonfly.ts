import { LEAF_PRESSURE, paintDot, paintStroke, paintWash } from '../engine/brush';
import {
  GAMBOGE,
  INDIGO,
  INK,
  MALACHITE,
  ORANGE,
  ROUGE,
  VERMILION,
  mixPigments,
} from '../engine/pigments';
import { transformSheet, type Sheet } from '../engine/sheet';
import { CONTOUR, WHITE_FILL, paintEye } from './animal';

const WING_FRONT_EDGE = '14,-6 90,-26 180,-36 238,-26 254,-2';
const WING_REAR_EDGE = '254,-2 228,26 160,34 80,22 14,6';
const WING_VEINS = ['20,-2 130,-12 244,-10', '20,2 120,8 226,18'];
const WING_BLUE = mixPigments(INDIGO, MALACHITE, 0.45);

const HEAD_TOP = '-44,-32 0,-46 44,-32';
const JAW = '60,0 50,32 0,48 -50,32 -60,0';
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
  const mask = paintWash(sheet, outline, { ...WHITE_FILL, opacity: 0.85 });
  paintStroke(sheet, '260,0 140,6 20,0', {
    width: 72,
    pigment: WING_BLUE,
    density: 0.3,
    pressure: [1, 1, 0.4],
    load: [1.4, 0.6, 0.2],
    dryness: [0, 0.3, 0.55],
    streak: 0.5,
    bleed: 3,
    mask,
  });
  const vein = { width: 2.6, pigment: INDIGO, density: 0.7, roughness: 0.6, halo: 0, mask };
  for (const path of WING_VEINS) {
    paintStroke(sheet, path, vein);
  }
  for (const x of [84, 122, 160, 196]) {
    paintStroke(transformSheet(sheet, { x }), '4,-34 0,-4 14,34', { ...vein, density: 0.4 });
  }
  paintStroke(sheet, '204,-25 226,-21', { width: 11, pigment: VERMILION, pressure: 1, opacity: 1 });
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
  const mask = paintWash(sheet, `${HEAD_TOP} ${JAW}`, { ...SHELL, pigment: ORANGE, density: 0.16 });
  const tint = { bleed: 5, softness: 1, mask };
  paintDot(sheet, 0, -40, 30, { ...tint, pigment: VERMILION, density: 1 });
  paintStroke(sheet, HEAD_TOP, { ...OUTLINE, width: 6 });
  paintStroke(sheet, JAW, { ...OUTLINE, width: 6.5 });
  for (const sign of [-1, 1]) {
    paintDot(sheet, sign * 38, 24, 11, { ...tint, pigment: ROUGE, density: 0.5 });
    const bulge = transformSheet(sheet, { x: sign * 38, y: -18, isMirrored: sign < 0 });
    paintDot(bulge, 0, 0, 28, { ...SHELL, pigment: MALACHITE, density: 0.4, jitter: 0.02 });
    paintStroke(bulge, '-25,-14 -8,-28 14,-25 28,-6 23,17', { ...OUTLINE, width: 6 });
    paintEye(sheet, sign * 33, -12, 13);
  }
  const smile = { width: 4.5, density: 2, pressure: LEAF_PRESSURE, roughness: 0.3 };
  paintStroke(sheet, '-14,18 -6,26 6,26 15,17', smile);
}

/**
 * Paints a red dragonfly with its head up and its thorax at the origin. The wings span 500 and the
 * tail ends at (125, 280). `headScale` enlarges only the head.
 */
export function paintDragonfly(sheet: Sheet, headScale = 0.8): void {
  for (const isMirrored of [false, true]) {
    const half = transformSheet(sheet, { isMirrored });
    paintWing(transformSheet(half, { y: 18, rotation: 0.2, scale: 0.9 }));
    paintWing(transformSheet(half, { y: -4, rotation: -0.2 }));
  }
  paintAbdomen(sheet);
  paintThorax(sheet);
  paintHead(transformSheet(sheet, { y: -26 - 42 * headScale, scale: headScale }));
}
