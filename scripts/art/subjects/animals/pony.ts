import { paintDot, paintStroke, paintWash } from '../../engine/brush';
import { MALACHITE, VERMILION } from '../../engine/pigments';
import { transformSheet, type Sheet, type SheetTransform } from '../../engine/sheet';
import { parsePoints } from '../../engine/spline';
import { paintOutlinedShape } from '../../techniques/outlinedShape';
import { paintPonyHead } from './ponyHead';
import { COAT, COAT_SHADE, CREAM, GOLD, HAIR } from './ponyStyles';

interface Leg {
  edges: readonly string[];
  hoof: SheetTransform;
}

const FAR_LEGS: readonly Leg[] = [
  {
    edges: ['-72,110 -62,170 -64,196 -62,240', '-16,240 -18,204 -10,174 12,124'],
    hoof: { x: -39, y: 238 },
  },
  {
    edges: ['76,126 100,172 100,194 80,232', '124,248 140,214 158,188 164,130'],
    hoof: { x: 102, y: 238, rotation: 0.3 },
  },
];
const NEAR_LEGS: readonly Leg[] = [
  {
    edges: [
      '-92,54 -130,62 -180,70 -206,94 -204,130 -192,170',
      '-150,154 -160,120 -160,120 -110,130 -54,136 -18,110',
    ],
    hoof: { x: -172, y: 160, rotation: -0.4 },
  },
  {
    edges: [
      '118,100 132,136 162,166 196,190 218,234',
      '260,214 244,182 240,150 226,120 222,90 222,90',
    ],
    hoof: { x: 238, y: 222, rotation: -0.42 },
  },
];
const TAIL_LOCKS = [
  '204,14 244,-6 268,40 272,96 300,136',
  '204,10 248,-26 290,10 300,60 330,84',
  '204,6 236,-44 286,-46 312,-12 336,0',
];
const MANE_LOCKS = [
  '6,-112 40,-72 80,-50 120,-58',
  '-20,-146 40,-124 90,-94 138,-106',
  '-34,-166 30,-166 78,-142 126,-158',
  '-52,-196 0,-214 50,-196 96,-212',
];
const COLLAR = '-114,6 -44,22 40,-10';
const BELL_CENTERS = '-104,28 -58,40 -12,32';
const SADDLECLOTH = ['36,-32 22,20 32,70', '80,88 128,72 144,30 140,-16', '140,-16 86,-12 36,-32'];
const SADDLECLOTH_TRIM = '40,-34 28,20 38,66 80,82 124,68 138,30 134,-20';

function paintLeg(sheet: Sheet, { edges, hoof }: Leg, density: number): void {
  const hoofSheet = transformSheet(sheet, hoof);
  paintOutlinedShape(sheet, {
    edges,
    fill: { ...COAT, density },
    contour: { width: 9 },
    paintInterior: (mask) => paintDot(hoofSheet, 0, 0, 38, { ...CREAM, aspect: 0.8, mask }),
  });
  paintWash(hoofSheet, '-25,0 -25,0 -32,28 -32,28 -2,33 27,28 27,28 24,0 24,0', {
    pigment: HAIR.tipPigment,
    density: 1.4,
    opacity: 1,
    mottle: 0.6,
    rim: 1,
  });
}

function paintTail(sheet: Sheet): void {
  for (const path of TAIL_LOCKS) {
    paintStroke(sheet, path, { ...HAIR, width: 44, pressure: [0.35, 0.9, 1, 0.7, 0.04] });
  }
}

function paintBody(sheet: Sheet): void {
  paintOutlinedShape(sheet, {
    edges: [
      '-50,-190 0,-130 26,-56 62,-14',
      '120,-8 176,-12 216,16 228,60 224,100',
      '160,140 110,152 40,158 -40,146',
      '-92,108 -118,44 -110,-16 -120,-70',
    ],
    fill: COAT,
    paintInterior: (mask) => {
      paintStroke(sheet, '-130,-30 -60,-40 -10,-130', { ...COAT_SHADE, width: 64, mask });
      paintStroke(sheet, '120,-6 190,6 226,70', { ...COAT_SHADE, width: 60, softness: 1, mask });
      paintDot(sheet, 50, 166, 84, { ...CREAM, aspect: 0.42, density: 0.2, bleed: 10, mask });
    },
  });
}

function paintMane(sheet: Sheet): void {
  paintStroke(sheet, '-40,-200 0,-150 20,-100 44,-50', {
    ...HAIR,
    width: 62,
    pressure: [0.8, 1, 0.9, 0.4],
    dryness: 0,
  });
  for (const path of MANE_LOCKS) {
    paintStroke(sheet, path, { ...HAIR, width: 56, pressure: [0.2, 1, 0.9, 0.55, 0.04] });
  }
}

function paintBell(sheet: Sheet): void {
  paintDot(sheet, 0, 0, 16, { ...GOLD, density: 0.85, jitter: 0.03 });
  for (const path of ['-14,-9 -14,9 0,16 14,9 14,-9', '0,3 0,15']) {
    paintStroke(sheet, path, { width: 4.5, density: 1.4, roughness: 0 });
  }
}

function paintHarness(sheet: Sheet): void {
  paintStroke(sheet, COLLAR, {
    ...GOLD,
    width: 15,
    pigment: VERMILION,
    density: 1.2,
  });
  paintOutlinedShape(sheet, {
    edges: SADDLECLOTH,
    fill: { pigment: MALACHITE, density: 0.95, mottle: 0.6 },
    contour: { width: 7 },
    paintInterior: (mask) =>
      paintStroke(sheet, SADDLECLOTH_TRIM, {
        ...GOLD,
        width: 18,
        mask,
      }),
  });
  paintDot(sheet, 84, 30, 13, GOLD);
  for (const [x, y] of parsePoints(BELL_CENTERS)) {
    paintBell(transformSheet(sheet, { x, y }));
  }
}

/** Paints a prancing pony that faces left. It spans x -280 to 335 and y -310 to 270. */
export function paintPony(sheet: Sheet): void {
  paintTail(sheet);
  for (const leg of FAR_LEGS) paintLeg(sheet, leg, 1.3);
  paintBody(sheet);
  for (const leg of NEAR_LEGS) paintLeg(sheet, leg, COAT.density);
  paintHarness(sheet);
  paintMane(sheet);
  paintPonyHead(sheet);
}
