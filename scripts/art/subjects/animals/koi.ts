import { LEAF_PRESSURE, paintDot, paintStroke, paintWash } from '../../engine/brush';
import { GAMBOGE, ORANGE, ROUGE, VERMILION } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { parsePoints } from '../../engine/spline';
import type { Mask } from '../../engine/style';
import { paintEye } from '../../techniques/facialFeatures';
import { CONTOUR, WHITE_FILL } from '../../techniques/markStyles';

const BACK = '-212,-104 -168,-162 -70,-188 40,-166 122,-92 150,0 140,84';
const BELLY = '108,80 76,24 10,-2 -80,2 -164,-20 -208,-66';

type FinRay = readonly [path: string, width: number];
const REAR_FINS: readonly FinRay[] = [
  ['128,70 170,120 240,140', 58],
  ['120,70 90,140 10,180', 62],
  ['126,70 150,140 196,190', 44],
  ['122,70 118,140 80,200', 44],
  ['-30,-170 40,-214 120,-196', 50],
  ['30,-160 100,-170 160,-120', 46],
  ['-110,-20 -122,26 -104,66', 42],
];
const PECTORAL_FIN: readonly FinRay[] = [
  ['-66,-36 -24,-14 22,30', 38],
  ['-66,-36 -42,6 -22,56', 38],
];
const PATCHES = [
  { x: -150, y: -176, radius: 52 },
  { x: -10, y: -146, radius: 74 },
  { x: 122, y: -44, radius: 58 },
  { x: 132, y: 74, radius: 38 },
];
const SCALE_ROWS = [
  { x: -52, y: -96, rotation: 0.05, count: 4 },
  { x: -16, y: -92, rotation: 0.25, count: 5 },
  { x: 20, y: -82, rotation: 0.45, count: 4 },
  { x: 54, y: -64, rotation: 0.7, count: 3 },
  { x: 84, y: -38, rotation: 0.95, count: 4 },
  { x: 106, y: -6, rotation: 1.15, count: 3 },
  { x: 120, y: 28, rotation: 1.35, count: 2 },
];

function paintFins(sheet: Sheet, rays: readonly FinRay[]): void {
  for (const [path, width] of rays) {
    const mask = paintStroke(sheet, path, {
      width,
      pigment: ORANGE,
      tipPigment: VERMILION,
      load: [1.5, 0.9, 0.45],
      pressure: [0.45, 0.9, 1, 0.7, 0.08],
      dryness: [0, 0.05, 0.35],
      streak: 0.8,
      opacity: 1,
      bleed: 3,
    });
    paintStroke(sheet, path, { width: 4, pigment: VERMILION, dryness: 0.3, mask });
  }
}

function paintScales(sheet: Sheet, mask: Mask): void {
  for (const { count, ...transform } of SCALE_ROWS) {
    const row = transformSheet(sheet, transform);
    for (let index = 0; index < count; index++) {
      const y = (index - (count - 1) / 2) * 35;
      paintStroke(transformSheet(row, { y }), '-8,-16 7,-9 7,9 -8,16', {
        width: 6,
        pigment: y > 10 ? ORANGE : GAMBOGE,
        density: 0.5,
        opacity: 0.8,
        pressure: LEAF_PRESSURE,
        dryness: 0.2,
        mask,
      });
    }
  }
}

function paintBody(sheet: Sheet): void {
  const mask = paintWash(sheet, `${BACK} ${BELLY}`, { pigment: ORANGE, density: 0.07, opacity: 1 });
  const patch = { pigment: VERMILION, bleed: 8, softness: 0.4, roughness: 8, mottle: 0.6, mask };
  const halo = { pigment: ORANGE, density: 0.3, bleed: 14, softness: 1, mask };
  for (const { x, y, radius } of PATCHES) {
    paintDot(sheet, x, y, radius * 1.15, halo);
    paintDot(sheet, x, y, radius, patch);
  }
  paintScales(sheet, mask);
  paintStroke(sheet, BACK, { ...CONTOUR, width: 11 });
  paintStroke(sheet, parsePoints(BELLY).reverse(), { ...CONTOUR, width: 11 });
}

function paintFace(sheet: Sheet): void {
  const gill = '-96,-128 -84,-100 -86,-62 -104,-30';
  paintStroke(sheet, gill, { ...CONTOUR, width: 6, pressure: LEAF_PRESSURE });
  const lips = '-216,-104 -204,-88 -214,-68';
  paintStroke(sheet, lips, { width: 14, pigment: ORANGE, pressure: [1, 0.7, 1], opacity: 1 });
  paintStroke(sheet, '-208,-84 -190,-68 -170,-70', { width: 5, density: 1.7, roughness: 0.5 });
  paintDot(sheet, -132, -62, 17, { pigment: ROUGE, density: 0.45, bleed: 7, softness: 1 });
  paintDot(sheet, -147, -108, 22, { ...WHITE_FILL, jitter: 0.03 });
  paintEye(sheet, -149, -107, 15);
}

/** Paints a koi that leaps to the left, within x -225..240 and y -235..200. */
export function paintKoi(sheet: Sheet): void {
  paintFins(sheet, REAR_FINS);
  paintBody(sheet);
  paintFins(sheet, PECTORAL_FIN);
  paintFace(sheet);
}
