import { LEAF_PRESSURE, paintDot, paintStroke, paintWash } from '../engine/brush';
import {
  GAMBOGE,
  INK,
  MALACHITE,
  OCHRE,
  ORANGE,
  ROUGE,
  VERMILION,
  mixPigments,
} from '../engine/pigments';
import { transformSheet, type Sheet, type SheetTransform } from '../engine/sheet';
import type { StrokeOptions, WashOptions } from '../engine/style';
import { SHADE, paintEye } from './animal';
import { paintOutlinedShape } from './outlinedShape';

interface Leg {
  edges: readonly string[];
  hoof: SheetTransform;
}

const CHESTNUT = mixPigments(OCHRE, ORANGE, 0.5);
const COAT = {
  pigment: CHESTNUT,
  density: 0.85,
  mottle: 0.45,
  rim: 0,
  halo: 0,
} satisfies WashOptions;
const COAT_SHADE = { ...SHADE, pigment: CHESTNUT, density: 0.42 } satisfies StrokeOptions;
const CREAM = {
  pigment: OCHRE,
  density: 0.1,
  opacity: 1,
  bleed: 4,
  softness: 1,
  rim: 0,
} satisfies WashOptions;
const HAIR = {
  pigment: mixPigments(OCHRE, INK, 0.55),
  tipPigment: mixPigments(OCHRE, INK, 0.8),
  density: 1.6,
  load: [1.3, 1, 0.7],
  opacity: 0.9,
  pressure: [0.55, 1, 0.9, 0.55, 0.04],
  dryness: [0, 0.05, 0.42],
  side: 0.35,
  streak: 0.8,
  bleed: 2,
} satisfies StrokeOptions;
const GOLD = {
  width: 13,
  pigment: GAMBOGE,
  density: 1,
  opacity: 1,
  pressure: 1,
  rim: 1.2,
  roughness: 0.6,
} satisfies StrokeOptions;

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
    edges: ['122,96 132,134 162,166 196,190 218,234', '260,214 244,182 240,150 222,122 216,84'],
    hoof: { x: 238, y: 222, rotation: -0.42 },
  },
];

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
  for (const path of [
    '204,14 244,-6 268,40 272,96 300,136',
    '204,10 248,-26 290,10 300,60 330,84',
    '204,6 236,-44 286,-46 312,-12 336,0',
  ]) {
    paintStroke(sheet, path, { ...HAIR, width: 44, pressure: [0.35, 0.9, 1, 0.7, 0.04] });
  }
}

function paintBody(sheet: Sheet): void {
  paintOutlinedShape(sheet, {
    edges: [
      '-50,-190 0,-130 26,-56 62,-14',
      '120,-8 176,-12 218,18 230,70 222,116',
      '190,138 120,150 40,158 -40,146',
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
  for (const path of [
    '6,-112 40,-72 80,-50 120,-58',
    '-20,-146 40,-124 90,-94 138,-106',
    '-34,-166 30,-166 78,-142 126,-158',
    '-52,-196 0,-214 50,-196 96,-212',
  ]) {
    paintStroke(sheet, path, { ...HAIR, width: 56, pressure: [0.2, 1, 0.9, 0.55, 0.04] });
  }
}

function paintHead(sheet: Sheet): void {
  paintOutlinedShape(sheet, {
    edges: ['-146,-216 -152,-266 -132,-308', '-132,-308 -102,-274 -92,-226'],
    fill: { ...COAT, density: 1 },
    contour: { width: 9 },
  });
  paintOutlinedShape(sheet, {
    edges: [
      '-90,-240 -152,-228 -196,-184 -228,-140 -266,-112',
      '-280,-82 -264,-36 -218,-22 -172,-38',
      '-156,-42 -110,-44 -56,-70 -26,-136 -40,-204',
    ],
    fill: COAT,
    paintInterior: (mask) => {
      paintDot(sheet, -244, -66, 62, { ...CREAM, aspect: 1.2, jitter: 0.02, mask });
      paintStroke(sheet, '-160,-222 -194,-166 -240,-110', {
        ...CREAM,
        width: 34,
        bleed: 2,
        pressure: [0.6, 1, 0.7],
        mask,
      });
    },
  });
  paintOutlinedShape(sheet, {
    edges: ['-84,-226 -74,-276 -36,-310', '-36,-310 -20,-260 -42,-204'],
    fill: COAT,
    contour: { width: 9 },
  });
  paintStroke(sheet, '-60,-222 -50,-256 -40,-286', {
    width: 20,
    pigment: ROUGE,
    density: 0.4,
    opacity: 0.8,
    pressure: LEAF_PRESSURE,
    bleed: 3,
  });
}

function paintFace(sheet: Sheet): void {
  paintDot(sheet, -106, -106, 22, {
    pigment: ROUGE,
    density: 0.6,
    opacity: 0.85,
    bleed: 7,
    softness: 1,
  });
  paintDot(sheet, -140, -152, 27, { ...CREAM, aspect: 1.1, density: 0.2, jitter: 0.03 });
  paintEye(sheet, -142, -150, 19);
  paintStroke(sheet, '-254,-92 -246,-86 -244,-78', {
    width: 9,
    density: 1.3,
    pressure: [0.7, 1, 0.5],
    roughness: 0,
  });
  paintStroke(sheet, '-256,-52 -228,-46 -206,-62', { width: 6, density: 1.7, roughness: 0 });
}

function paintForelock(sheet: Sheet): void {
  for (const path of [
    '-92,-238 -144,-246 -184,-226 -220,-228',
    '-90,-234 -140,-224 -186,-186',
    '-86,-232 -110,-216 -122,-186',
  ]) {
    paintStroke(sheet, path, { ...HAIR, width: 34 });
  }
}

function paintBridle(sheet: Sheet): void {
  paintStroke(sheet, '-222,-142 -190,-102 -174,-42', GOLD);
  paintStroke(sheet, '-182,-82 -120,-66 -66,-100 -44,-190', GOLD);
  paintDot(sheet, -183, -82, 15, { ...GOLD, jitter: 0.03 });
  paintDot(sheet, -183, -82, 7, { pigment: VERMILION, roughness: 0 });
}

function paintSaddlecloth(sheet: Sheet): void {
  paintStroke(sheet, '-112,6 -44,22 40,-10', {
    ...GOLD,
    width: 15,
    pigment: VERMILION,
    density: 1.2,
  });
  paintOutlinedShape(sheet, {
    edges: ['36,-32 22,20 32,70', '80,88 128,72 144,30 140,-16', '140,-16 86,-12 36,-32'],
    fill: { pigment: MALACHITE, density: 0.95, mottle: 0.6 },
    contour: { width: 7 },
    paintInterior: (mask) =>
      paintStroke(sheet, '40,-34 28,20 38,66 80,82 124,68 138,30 134,-20', {
        ...GOLD,
        width: 18,
        mask,
      }),
  });
  paintDot(sheet, 84, 30, 13, GOLD);
  for (const [x, y] of [
    [-104, 28],
    [-58, 40],
    [-12, 32],
  ]) {
    paintDot(sheet, x, y, 15, {
      ...GOLD,
      tipPigment: ORANGE,
      load: 0.7,
      density: 1.3,
      jitter: 0.03,
    });
    paintStroke(
      sheet,
      [
        [x, y + 2],
        [x, y + 13],
      ],
      { width: 5, density: 1.3, roughness: 0 },
    );
  }
}

/** Paints a prancing pony that faces left. It spans x -280 to 335 and y -310 to 270 (the ground). */
export function paintPony(sheet: Sheet): void {
  paintTail(sheet);
  for (const leg of FAR_LEGS) paintLeg(sheet, leg, 1.3);
  paintBody(sheet);
  for (const leg of NEAR_LEGS) paintLeg(sheet, leg, COAT.density);
  paintSaddlecloth(sheet);
  paintMane(sheet);
  paintHead(sheet);
  paintFace(sheet);
  paintBridle(sheet);
  paintForelock(sheet);
}
