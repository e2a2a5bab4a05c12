import { LEAF_PRESSURE, paintDot, paintStroke, paintWash } from '../../engine/brush';
import { INK, OCHRE, VERMILION, mixPigments } from '../../engine/pigments';
import { transformSheet, type Sheet, type SheetTransform } from '../../engine/sheet';
import type { Mask } from '../../engine/style';
import { paintEye } from '../../techniques/facialFeatures';
import { SHADE, WHITE_FILL } from '../../techniques/markStyles';
import { paintOutlinedShape } from '../../techniques/outlinedShape';
import { paintHarness } from './horseHarness';

interface Leg {
  edges: readonly string[];
  hoof: SheetTransform;
}

const CHESTNUT = mixPigments(OCHRE, VERMILION, 0.3);
const COAT = {
  pigment: CHESTNUT,
  density: 0.85,
  mottle: 0.3,
  granulation: 0.2,
  rim: 0,
  halo: 0,
  roughness: 0.6,
};
const COAT_SHADE = {
  ...SHADE,
  pigment: mixPigments(CHESTNUT, INK, 0.25),
  density: 0.5,
  bleed: 5,
  softness: 0.75,
  dryness: [0.1, 0.35],
};
const COAT_LINE = {
  width: 6.5,
  density: 1.2,
  pressure: [0.15, 1, 0.3, 0.9, 0.5, 0.1],
  roughness: 0.8,
};
const HAIR = {
  density: 1.9,
  opacity: 0.6,
  pressure: [0.6, 1, 0.8, 0.45, 0.04],
  dryness: [0, 0.2, 0.58],
  streak: 0.8,
  side: 0.3,
  bleed: 2,
};

const BODY_EDGES = [
  '-136,-286 -98,-280 -60,-246 -30,-206 14,-194',
  '56,-202 100,-204 128,-184 135,-156 132,-130',
  '84,-124 46,-114 0,-104 -50,-106',
  '-92,-116 -110,-146 -106,-184 -114,-216 -134,-244',
];
const HEAD_EDGES = [
  '-128,-292 -156,-286 -180,-262 -204,-234 -216,-217',
  '-211,-201 -194,-197 -174,-213 -148,-220 -127,-236 -120,-258',
];
const EARS = [
  '-152,-284 -158,-302 -156,-320 -156,-320 -144,-306 -138,-288',
  '-138,-284 -136,-304 -126,-320 -126,-320 -120,-300 -122,-280',
];
const FAR_LEGS: readonly Leg[] = [
  {
    edges: ['-88,-124 -76,-84 -70,-62 -56,-36 -52,-14', '-35,-18 -39,-32 -52,-62 -50,-82 -42,-120'],
    hoof: { x: -43, y: -16 },
  },
  {
    edges: [
      '44,-130 54,-98 72,-72 72,-72 62,-42 52,-16',
      '70,-14 76,-34 86,-54 96,-68 96,-86 110,-130',
    ],
    hoof: { x: 61, y: -16 },
  },
];
const NEAR_LEGS: readonly Leg[] = [
  {
    edges: [
      '-102,-156 -134,-140 -168,-132 -181,-120 -174,-94 -160,-64',
      '-144,-72 -156,-92 -160,-112 -160,-112 -124,-108 -80,-108 -56,-132',
    ],
    hoof: { x: -152, y: -68, rotation: -0.55 },
  },
  {
    edges: [
      '62,-156 72,-120 102,-96 128,-72 140,-42 144,-15',
      '163,-17 159,-42 153,-74 151,-90 138,-106 133,-128 131,-160',
    ],
    hoof: { x: 153, y: -16 },
  },
];
const HOOF = '-10,0 -10,0 -15,16 -15,16 11,17 11,17 10,0 10,0';
const MANE = [
  '-40,-218 -18,-222 8,-212',
  '-52,-236 -24,-244 12,-234',
  '-66,-252 -36,-262 -12,-256 14,-262',
  '-82,-266 -54,-280 -28,-276 -2,-286',
  '-100,-278 -72,-294 -46,-294 -24,-304',
  '-122,-286 -96,-300 -72,-304 -54,-316',
  '-124,-286 -88,-272 -56,-240 -26,-204',
];
const TAIL = [
  '122,-192 156,-206 190,-180 224,-150 258,-146',
  '122,-194 160,-220 204,-204 238,-182 280,-186',
  '120,-196 156,-228 200,-228 232,-214 266,-224',
  '150,-204 176,-172 196,-138 226,-122',
];

function paintLeg(sheet: Sheet, { edges, hoof }: Leg, density: number): void {
  const hoofSheet = transformSheet(sheet, hoof);
  paintOutlinedShape(sheet, {
    edges,
    fill: { ...COAT, density },
    contour: COAT_LINE,
    paintInterior: (mask) => {
      paintStroke(sheet, edges[1], { ...COAT_SHADE, width: 26, mask });
      paintDot(hoofSheet, 0, -4, 22, { ...WHITE_FILL, bleed: 3, softness: 0.7, mask });
    },
  });
  paintWash(hoofSheet, HOOF, { density: 2, opacity: 1, roughness: 0.6 });
}

function paintMuscles(sheet: Sheet, mask: Mask): void {
  for (const path of [
    '-70,-112 0,-108 76,-132',
    '-130,-240 -108,-206 -104,-160',
    '-96,-270 -60,-226 -40,-170',
  ]) {
    paintStroke(sheet, path, { ...COAT_SHADE, width: 36, mask });
  }
  for (const path of ['62,-182 96,-188 120,-166', '-70,-210 -80,-180 -84,-150']) {
    paintStroke(sheet, path, {
      width: 26,
      density: 0,
      opacity: 0.5,
      pressure: LEAF_PRESSURE,
      bleed: 6,
      softness: 0.8,
      mask,
    });
  }
}

function paintHead(sheet: Sheet): void {
  for (const ear of EARS) {
    paintOutlinedShape(sheet, { edges: [ear], fill: COAT, contour: { ...COAT_LINE, width: 4 } });
  }
  paintOutlinedShape(sheet, {
    edges: HEAD_EDGES,
    fill: COAT,
    contour: { ...COAT_LINE, width: 4.5 },
    paintInterior: (mask) => {
      paintDot(sheet, -206, -208, 22, {
        pigment: OCHRE,
        density: 0.25,
        opacity: 1,
        bleed: 5,
        softness: 1,
        mask,
      });
      paintStroke(sheet, '-162,-280 -184,-254 -208,-224', {
        ...WHITE_FILL,
        width: 14,
        pressure: [0.5, 1, 0.6],
        mask,
      });
    },
  });
  paintEye(sheet, -158, -260, 6.4);
  paintDot(sheet, -204, -219, 2.8, { density: 1.8, roughness: 0 });
  paintStroke(sheet, '-207,-204 -196,-207 -189,-215', { width: 2.6, density: 1.6, roughness: 0 });
}

/** Paints a horse that steps to the left, 500 units long and 320 tall. The origin is on the ground. */
export function paintHorse(sheet: Sheet): void {
  for (const lock of TAIL) {
    paintStroke(sheet, lock, { ...HAIR, width: 25, pressure: [0.4, 0.8, 1, 0.6, 0.04] });
  }
  for (const leg of FAR_LEGS) paintLeg(sheet, leg, 1.3);
  paintOutlinedShape(sheet, {
    edges: BODY_EDGES,
    fill: COAT,
    contour: COAT_LINE,
    paintInterior: (mask) => paintMuscles(sheet, mask),
  });
  for (const leg of NEAR_LEGS) paintLeg(sheet, leg, COAT.density);
  for (const lock of MANE) paintStroke(sheet, lock, { ...HAIR, width: 21 });
  paintHead(sheet);
  paintHarness(sheet);
  paintStroke(sheet, '-134,-292 -156,-290 -176,-276', { ...HAIR, width: 14 });
}
