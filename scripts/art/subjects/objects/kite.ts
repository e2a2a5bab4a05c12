import { LEAF_PRESSURE, paintDot, paintStroke, paintWash } from '../../engine/brush';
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
} from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { parsePoints, sampleSpline, type Path } from '../../engine/spline';
import { paintEye } from '../../techniques/facialFeatures';
import { CONTOUR, WHITE_FILL } from '../../techniques/markStyles';

const LEADING_EDGE = '40,-150 160,-112 272,-52';
const TRAILING_EDGE = '272,-52 156,36 30,124';
const WING = `${LEADING_EDGE} ${TRAILING_EDGE}`;
const TAIL = '0,70 44,80 44,80 70,150 78,228 78,228 34,190 0,150 0,150';
const BODY =
  '0,-196 -50,-180 -76,-130 -66,-70 -62,0 -48,70 0,108 48,70 62,0 66,-70 76,-130 50,-180';
const HOOD =
  '0,-122 0,-122 -20,-152 -50,-150 -68,-112 -90,-110 -70,-200 0,-214 70,-200 90,-110 68,-112 50,-150 20,-152';
const RIBBONS = ['-76,222 -74,270 -34,310 -10,350 44,368', '76,222 96,264 150,282 196,320 256,322'];

const BOWS = [
  { x: -68, y: 278, rotation: -0.6, pigment: GAMBOGE },
  { x: -16, y: 342, rotation: -0.7, pigment: VERMILION },
  { x: 116, y: 273, rotation: -1.1, pigment: VERMILION },
  { x: 192, y: 317, rotation: -0.95, pigment: GAMBOGE },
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
  const mask = paintWash(sheet, WING, { pigment: GAMBOGE, density: 0.24, opacity: 1, mottle: 0.8 });
  for (const [x, y] of sampleSpline(parsePoints(TRAILING_EDGE), 38)) {
    paintDot(sheet, x, y, 19, { ...DECORATION, pigment: VERMILION, density: 0.85, mask });
  }
  paintStroke(sheet, LEADING_EDGE, {
    ...SWALLOW_BLUE,
    width: 96,
    pressure: [1, 0.75, 0.5],
    dryness: [0, 0.15, 0.25],
    mask,
  });
  paintRosette(transformSheet(sheet, { x: 122, y: -8, scale: 0.84, rotation: -0.4 }));
  for (const edge of [LEADING_EDGE, TRAILING_EDGE]) paintStroke(sheet, edge, OUTLINE);
  const spar = { width: 9, pigment: OCHRE, density: 1.2, opacity: 1, pressure: 1 };
  paintStroke(sheet, '40,-60 160,-58 284,-51', { ...spar, rim: 1.2, roughness: 0.6 });
}

function paintTail(sheet: Sheet): void {
  const mask = paintWash(sheet, TAIL, SWALLOW_BLUE);
  paintStroke(sheet, '20,112 44,158 68,208', {
    ...WHITE_FILL,
    width: 17,
    pressure: LEAF_PRESSURE,
    mask,
  });
}

function paintRibbons(sheet: Sheet): void {
  for (const ribbon of RIBBONS) {
    paintStroke(sheet, ribbon, {
      width: 11,
      pigment: VERMILION,
      density: 1.2,
      pressure: [0.7, 1, 0.6, 1, 0.3],
      opacity: 1,
    });
  }
  const outline = '0,0 -30,-17 -30,-17 -30,17 -30,17 30,-17 30,-17 30,17 30,17 0,0';
  for (const { pigment, ...transform } of BOWS) {
    const bow = transformSheet(sheet, transform);
    paintWash(bow, outline, { ...DECORATION, pigment, isPolygon: true });
    paintStroke(bow, outline, { ...OUTLINE, width: 4.5, roughness: 0.6 });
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
  paintRibbons(sheet);
  for (const isMirrored of [false, true]) {
    const half = transformSheet(sheet, { isMirrored });
    paintWing(half);
    paintTail(half);
  }
  paintBody(sheet);
  paintFace(sheet);
}

/** Paints the string along `path`, which starts or ends at the kite's origin. */
export function paintKiteString(sheet: Sheet, path: Path, width = 2): void {
  paintStroke(sheet, path, { width, density: 1.1, pressure: 1, roughness: 0.5, halo: 0 });
}
