import { LEAF_PRESSURE, paintDot, paintStroke, paintWash } from '../engine/brush';
import {
  GAMBOGE,
  INDIGO,
  INK,
  MALACHITE,
  OCHRE,
  ORANGE,
  ROUGE,
  VERMILION,
  mixPigments,
} from '../engine/pigments';
import { transformSheet, type Sheet } from '../engine/sheet';
import { parsePoints, type Path } from '../engine/spline';
import { CONTOUR, WHITE_FILL, paintEye } from './animal';

const WING = '40,-74 140,-88 226,-98 266,-84 266,-84 250,-28 196,16 120,32 40,26';
const TAIL = '0,70 46,66 46,66 92,140 120,226 120,226 54,178 0,112 0,112';
const BODY =
  '0,-196 -50,-180 -76,-130 -66,-70 -62,0 -48,70 0,108 48,70 62,0 66,-70 76,-130 50,-180';
const HOOD =
  '0,-122 0,-122 -20,-152 -50,-150 -68,-112 -90,-110 -70,-200 0,-214 70,-200 90,-110 68,-112 50,-150 20,-152';
const RIBBONS = [
  '-118,220 -122,262 -82,296 -78,338 -30,372 10,368',
  '118,220 124,260 168,280 184,322 232,340 266,326',
];

const SWALLOW_BLUE = {
  pigment: mixPigments(INDIGO, INK, 0.3),
  density: 1.5,
  opacity: 1,
  mottle: 0.55,
  streak: 0.5,
  bleed: 2,
};
const OUTLINE = { ...CONTOUR, width: 8, dryness: [0.05, 0.25, 0.35], pressure: [0.6, 1, 0.6, 0.9] };
const DECORATION = { opacity: 1, roughness: 0.8, rim: 0.8, jitter: 0.05 };

function paintRosette(sheet: Sheet): void {
  for (const leaf of ['-20,6 -42,12 -62,6', '20,-4 44,-8 62,-22']) {
    paintStroke(sheet, leaf, { width: 20, pigment: MALACHITE, pressure: LEAF_PRESSURE, side: 0.4 });
  }
  for (let index = 0; index < 5; index++) {
    const petal = transformSheet(sheet, { rotation: (index * Math.PI * 2) / 5 });
    paintDot(petal, 0, -17, 13, { ...DECORATION, pigment: VERMILION, density: 0.9 });
  }
  paintDot(sheet, 0, 0, 9, { ...DECORATION, pigment: GAMBOGE });
}

function paintWing(sheet: Sheet): void {
  const mask = paintWash(sheet, WING, { pigment: GAMBOGE, density: 0.14, opacity: 1 });
  for (const [x, y] of parsePoints('84,34 122,34 160,28 196,16 226,-4 248,-32')) {
    paintDot(sheet, x, y, 20, { ...DECORATION, pigment: VERMILION, density: 0.8, mask });
  }
  const leadingEdge = { ...SWALLOW_BLUE, width: 56, pressure: [1, 0.7, 0.9, 1], mask };
  paintStroke(sheet, '40,-62 140,-78 220,-82 272,-70', { ...leadingEdge, dryness: [0, 0.1, 0.3] });
  paintRosette(transformSheet(sheet, { x: 150, y: -24, scale: 0.9 }));
  paintStroke(sheet, WING, OUTLINE);
  const spar = { width: 8, pigment: mixPigments(OCHRE, GAMBOGE, 0.4), opacity: 1, pressure: 1 };
  paintStroke(sheet, '40,-64 140,-76 226,-84 284,-84', { ...spar, rim: 1.2, roughness: 0.6 });
}

function paintTail(sheet: Sheet): void {
  const mask = paintWash(sheet, TAIL, SWALLOW_BLUE);
  const stripe = { ...WHITE_FILL, width: 26, pressure: LEAF_PRESSURE, mask };
  paintStroke(sheet, '22,90 66,146 108,208', stripe);
  for (const [x, y] of parsePoints('48,123 65,145 81,167')) {
    paintDot(sheet, x, y, 7, { ...DECORATION, pigment: VERMILION });
  }
}

function paintBody(sheet: Sheet): void {
  const mask = paintWash(sheet, BODY, WHITE_FILL);
  paintWash(sheet, HOOD, { ...SWALLOW_BLUE, mask });
  [GAMBOGE, MALACHITE, VERMILION].forEach((pigment, index) => {
    const band = transformSheet(sheet, { y: 36 + index * 23 });
    paintStroke(band, '-64,-8 0,12 64,-8', { width: 23, pigment, pressure: 1, opacity: 1, mask });
  });
  const collar = { width: 17, pigment: VERMILION, pressure: 1, mask };
  paintStroke(sheet, '-70,-66 -36,-44 0,-38 36,-44 70,-66', collar);
  paintDot(sheet, 0, 0, 17, { ...DECORATION, pigment: GAMBOGE });
  paintDot(sheet, 0, 0, 7, { ...DECORATION, pigment: VERMILION });
  paintStroke(sheet, `${BODY} 0,-196`, OUTLINE);
}

function paintFace(sheet: Sheet): void {
  for (const sign of [-1, 1]) {
    paintDot(sheet, sign * 46, -88, 13, { pigment: ROUGE, density: 0.45, bleed: 5, softness: 1 });
    paintEye(sheet, sign * 33, -118, 12);
  }
  const beak = '0,-110 14,-98 0,-78 -14,-98';
  paintWash(sheet, beak, { ...DECORATION, pigment: ORANGE, density: 1.3, isPolygon: true });
}

/**
 * Paints a swallow kite (沙燕) within x -285..285 and y -200..230; its ribbons trail to y 375.
 * The string attaches at the origin.
 */
export function paintKite(sheet: Sheet): void {
  for (const ribbon of RIBBONS) {
    paintStroke(sheet, ribbon, {
      width: 22,
      pigment: VERMILION,
      pressure: [0.4, 1, 0.4, 1, 0.5, 0.9, 0.1],
      dryness: [0, 0.1, 0.35],
      side: 0.4,
      streak: 0.5,
      opacity: 1,
    });
  }
  for (const isMirrored of [false, true]) {
    const half = transformSheet(sheet, { isMirrored });
    paintTail(half);
    paintWing(half);
  }
  paintBody(sheet);
  paintFace(sheet);
}

/** Paints the string along `path`, which starts or ends at the kite's origin. */
export function paintKiteString(sheet: Sheet, path: Path, width = 2): void {
  paintStroke(sheet, path, { width, density: 1.1, pressure: 1, roughness: 0.5, halo: 0 });
}
