import { LEAF_PRESSURE, paintStroke } from '../../engine/brush';
import { GAMBOGE, ORANGE, ROUGE, VERMILION, mixPigments } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import { paintBlush } from '../../techniques/facialFeatures';
import { CONTOUR, WHITE_FILL } from '../../techniques/markStyles';
import { paintOutlinedShape } from '../../techniques/outlinedShape';
import { COPPER, EMERALD, FEATHER, PURPLE } from './mandarinDuckStyles';

const CHEEK = '-230,-76 -150,-44 -20,-50';
const CROWN = '-220,-130 -202,-186 -150,-224 -80,-234 -14,-216';
const RUFF_FEATHERS = [
  '-180,-40 -162,-2 -128,32',
  '-160,-52 -132,-2 -86,42',
  '-132,-58 -92,-10 -40,34',
  '-104,-66 -56,-26 0,12',
  '-76,-78 -30,-50 24,-20',
];
const BILL = ['-222,-122 -248,-104 -290,-102 -302,-88', '-296,-76 -250,-64 -204,-80'];
const MOUTH = '-290,-86 -240,-78 -208,-86 -194,-100';
const CLOSED_EYE = '-174,-146 -161,-131 -139,-130 -122,-146';

function paintSkull(sheet: Sheet): void {
  paintOutlinedShape(sheet, {
    edges: [
      '-228,-112 -222,-176 -174,-232 -100,-246',
      '-80,-244 -20,-212 16,-150 24,-80',
      '-20,-24 -110,0',
      '-150,-10 -194,-32 -220,-68',
    ],
    fill: WHITE_FILL,
    paintInterior: (mask) =>
      paintStroke(sheet, CHEEK, {
        width: 90,
        pigment: mixPigments(GAMBOGE, ORANGE, 0.3),
        density: 0.5,
        pressure: 1,
        bleed: 10,
        softness: 1,
        mask,
      }),
  });
}

function paintCrest(sheet: Sheet): void {
  paintStroke(sheet, '-30,-170 -4,-104 24,-58 72,-40', { ...FEATHER, width: 52, pigment: PURPLE });
  paintStroke(sheet, '-40,-200 12,-140 44,-96 90,-78', {
    ...FEATHER,
    width: 54,
    pigment: EMERALD,
    density: 1.3,
  });
  paintStroke(sheet, '-130,-228 -50,-212 16,-166 82,-124', {
    ...FEATHER,
    width: 54,
    pigment: COPPER,
    density: 1.1,
  });
  paintStroke(sheet, CROWN, {
    ...FEATHER,
    width: 50,
    pigment: EMERALD,
    density: 1.25,
    pressure: [0.2, 0.9, 1, 0.6, 0.05],
  });
  paintStroke(sheet, '-228,-120 -222,-186 -172,-238 -100,-252 -40,-238', CONTOUR);
  paintStroke(sheet, '-44,-236 0,-210 44,-166 84,-124', { ...CONTOUR, width: 7 });
}

function paintRuff(sheet: Sheet): void {
  for (const path of RUFF_FEATHERS) {
    paintStroke(sheet, path, {
      ...FEATHER,
      width: 46,
      pigment: ORANGE,
      tipPigment: COPPER,
      load: [0.35, 0.95, 1.5],
      pressure: [0.35, 0.9, 1, 0.7, 0.08],
    });
    paintStroke(sheet, path, {
      width: 5,
      pigment: GAMBOGE,
      density: 0.4,
      opacity: 0.9,
      pressure: LEAF_PRESSURE,
    });
  }
}

function paintFace(sheet: Sheet): void {
  paintOutlinedShape(sheet, {
    edges: BILL,
    fill: { pigment: mixPigments(VERMILION, ROUGE, 0.4), roughness: 0.5 },
    contour: { width: 6 },
  });
  paintStroke(sheet, MOUTH, {
    width: 5,
    density: 1.4,
    roughness: 0,
  });
  paintBlush(sheet, -110, -104, 22);
  paintStroke(sheet, CLOSED_EYE, {
    width: 10,
    density: 2.4,
    pressure: [0.5, 1, 1, 0.4],
    roughness: 0,
  });
}

/** Paints the crested head in the coordinates of `paintMandarinDuck`. */
export function paintMandarinDuckHead(sheet: Sheet): void {
  paintSkull(sheet);
  paintCrest(sheet);
  paintRuff(sheet);
  paintFace(sheet);
}
