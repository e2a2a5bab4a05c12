import { LEAF_PRESSURE, paintDot, paintStroke } from '../../engine/brush';
import {
  GAMBOGE,
  INK,
  OCHRE,
  ORANGE,
  ROUGE,
  createPigment,
  mixPigments,
} from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import type { StrokeOptions, WashOptions } from '../../engine/style';
import { paintBlush, paintEye } from '../../techniques/facialFeatures';
import { SHADE, WHITE_FILL } from '../../techniques/markStyles';
import { paintOutlinedShape } from '../../techniques/outlinedShape';

const GOLDEN_YELLOW = createPigment(254, 216, 64);
const PLUMAGE = {
  pigment: GOLDEN_YELLOW,
  density: 0.95,
  mottle: 0.45,
  rim: 0,
} satisfies WashOptions;
const PLUMAGE_SHADE = { ...SHADE, pigment: ORANGE, density: 0.26 } satisfies StrokeOptions;
const BLACK_FEATHER = {
  density: 1.7,
  opacity: 1,
  pressure: [0.6, 0.95, 1, 0.8, 0.25],
  side: 0.3,
  streak: 0.7,
  bleed: 2,
  roughness: 1,
} satisfies StrokeOptions;
const BEAK = {
  pigment: mixPigments(ROUGE, ORANGE, 0.35),
  density: 0.85,
  roughness: 0.5,
} satisfies WashOptions;
const TAIL_FEATHERS = [
  '-122,-80 -152,-24 -182,20',
  '-90,-56 -112,-8 -130,36',
  '-108,-70 -132,-16 -156,32',
];
const LEG_AND_TOES = ['-8,-50 0,-10', '0,-12 -14,-2 -16,12', '0,-12 3,0 1,15', '0,-12 16,-4 19,10'];
const EYE_STRIPE = '128,-236 62,-246 -10,-244 -80,-212';
const BREAST_FEATHERS = [
  '34,-124 44,-114 56,-124',
  '62,-106 71,-97 81,-108',
  '28,-88 38,-78 50,-87',
];
const PRIMARIES = [
  '-30,-112 -90,-90 -150,-94',
  '-40,-136 -114,-116 -186,-126',
  '-50,-166 -130,-148 -206,-166',
];
const LOWER_BEAK = ['110,-226 142,-222 172,-214', '172,-214 146,-202 120,-204'];
const UPPER_BEAK = ['120,-258 152,-264 186,-256', '186,-256 150,-236 110,-226'];

function paintTail(sheet: Sheet): void {
  paintOutlinedShape(sheet, {
    edges: [
      '-128,-90 -160,-24 -204,36',
      '-204,36 -198,56 -178,56',
      '-178,56 -166,72 -148,64',
      '-148,64 -132,70 -120,54 -104,0 -78,-46',
    ],
    fill: PLUMAGE,
    contour: { width: 7 },
    paintInterior: (mask) => {
      for (const path of TAIL_FEATHERS) {
        paintStroke(sheet, path, { ...BLACK_FEATHER, width: 32, pressure: [0.9, 1, 1, 0.7], mask });
      }
    },
  });
}

function paintFeet(sheet: Sheet): void {
  const style = {
    width: 10,
    pigment: mixPigments(OCHRE, INK, 0.75),
    density: 1.8,
    opacity: 1,
    pressure: [1, 0.8],
    roughness: 0.5,
  };
  for (const x of [-22, 34]) {
    const foot = transformSheet(sheet, { x });
    for (const path of LEG_AND_TOES) paintStroke(foot, path, style);
  }
}

function paintBody(sheet: Sheet): void {
  paintOutlinedShape(sheet, {
    edges: [
      '126,-250 102,-302 36,-330 -34,-308 -70,-250 -74,-206',
      '-82,-186 -112,-136 -134,-76 -140,-22',
      '-140,-22 -84,-34 -16,-28',
      '4,-29 62,-50 104,-98 116,-152 120,-186 127,-222',
    ],
    fill: PLUMAGE,
    contour: { width: 10 },
    paintInterior: (mask) => {
      paintDot(sheet, 50, -120, 54, {
        pigment: GAMBOGE,
        density: 0.4,
        opacity: 0.9,
        bleed: 14,
        softness: 1,
        mask,
      });
      paintStroke(sheet, '-140,-60 -30,-36 60,-50 110,-120', { ...PLUMAGE_SHADE, width: 56, mask });
      paintStroke(sheet, EYE_STRIPE, {
        ...BLACK_FEATHER,
        width: 46,
        pressure: [0.25, 0.9, 0.75, 0.6, 0.8],
        density: 2,
        bleed: 3,
        mask,
      });
    },
  });
  for (const path of BREAST_FEATHERS) {
    paintStroke(sheet, path, { width: 6, pigment: ORANGE, density: 0.6, pressure: LEAF_PRESSURE });
  }
}

function paintWing(sheet: Sheet): void {
  for (const path of PRIMARIES) {
    paintStroke(sheet, path, { ...BLACK_FEATHER, width: 44 });
    paintStroke(sheet, path, {
      width: 7,
      pigment: GAMBOGE,
      opacity: 0.95,
      pressure: [1, 1, 0.6, 0],
    });
  }
  paintOutlinedShape(sheet, {
    edges: [
      '2,-168 0,-126 -34,-96 -70,-100',
      '-70,-100 -62,-114 -62,-114 -100,-124',
      '-100,-124 -86,-142 -86,-142 -122,-164',
      '-122,-164 -84,-190 -40,-200',
    ],
    fill: { ...PLUMAGE, pigment: GAMBOGE, density: 1.1 },
    contour: { width: 7 },
  });
}

function paintFace(sheet: Sheet): void {
  const contour = { width: 4.5, roughness: 0.5 };
  paintOutlinedShape(sheet, {
    edges: LOWER_BEAK,
    fill: BEAK,
    contour,
  });
  paintOutlinedShape(sheet, {
    edges: UPPER_BEAK,
    fill: BEAK,
    contour,
  });
  paintBlush(sheet, 46, -190, 21);
  paintDot(sheet, 63, -243, 24, { ...WHITE_FILL, aspect: 1.08, jitter: 0.02, roughness: 0 });
  paintEye(sheet, 65, -245, 20);
}

/** Paints a singing black-naped oriole, 330 units tall, that faces right and grips the origin. */
export function paintOriole(sheet: Sheet): void {
  paintTail(sheet);
  paintFeet(sheet);
  paintBody(sheet);
  paintWing(transformSheet(sheet, { x: 26, y: 10, scale: 0.94, rotation: -0.1 }));
  paintFace(sheet);
}
