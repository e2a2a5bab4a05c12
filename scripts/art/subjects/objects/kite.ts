import { LEAF_PRESSURE, paintDot, paintStroke, paintWash } from '../../engine/brush';
import { GAMBOGE, MALACHITE, OCHRE, VERMILION, WHITE, createPigment } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { parsePoints, sampleSpline, type Path } from '../../engine/spline';
import { paintEye } from '../../techniques/facialFeatures';
import { CONTOUR, WHITE_FILL } from '../../techniques/markStyles';
import { paintOutlinedShape } from '../../techniques/outlinedShape';

const LEADING_EDGE = '40,-150 160,-112 272,-52';
const TRAILING_EDGE = '272,-52 156,36 30,124';
const WING = `${LEADING_EDGE} ${TRAILING_EDGE}`;
const TAIL = '0,70 44,80 44,80 70,150 78,228 78,228 34,190 0,150 0,150';
const BODY =
  '0,-204 -42,-188 -60,-146 -48,-90 -58,-14 -44,66 0,112 44,66 58,-14 48,-90 60,-146 42,-188';
const HEAD = '0,-230 -80,-190 -70,-84 -30,-72 0,-50 0,-50 30,-72 70,-84 80,-190';
const THROAT = '70,-160 34,-134 -10,-116 -30,-74 0,-50 0,-50 30,-72 70,-84';
const BEAK = ['46,-180 102,-174', '102,-174 56,-146', '56,-146 46,-180'];
const RIBBONS = ['-76,222 -74,270 -34,310 -10,350 44,368', '76,222 96,264 150,282 196,320 256,322'];

const BOWS = [
  { x: -68, y: 278, rotation: -0.6, pigment: GAMBOGE },
  { x: -16, y: 342, rotation: -0.7, pigment: VERMILION },
  { x: 116, y: 273, rotation: -1.1, pigment: VERMILION },
  { x: 192, y: 317, rotation: -0.95, pigment: GAMBOGE },
];

const SWALLOW_BLUE = {
  pigment: createPigment(52, 112, 176),
  density: 1.1,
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
  const mask = paintWash(sheet, BODY, { pigment: GAMBOGE, density: 0.45, opacity: 1, mottle: 0.7 });
  paintWash(sheet, HEAD, { ...SWALLOW_BLUE, density: 0.85, mask });
  paintWash(sheet, THROAT, { pigment: VERMILION, density: 0.9, opacity: 1, mottle: 0.6, mask });
  [WHITE, MALACHITE, VERMILION].forEach((pigment, index) => {
    const band = transformSheet(sheet, { y: 36 + index * 23 });
    paintStroke(band, '-64,-8 0,12 64,-8', { width: 23, pigment, pressure: 1, opacity: 1, mask });
  });
  const collar = { width: 15, pigment: MALACHITE, opacity: 1, pressure: 1, mask };
  paintStroke(sheet, '-66,-76 -32,-64 0,-42 0,-42 32,-64 66,-76', collar);
  paintDot(sheet, 0, 0, 17, { ...DECORATION, pigment: WHITE });
  paintDot(sheet, 0, 0, 7, { ...DECORATION, pigment: VERMILION });
  paintStroke(sheet, `${BODY} 0,-196`, OUTLINE);
}

/** Paints the face in profile, looking to the right. */
function paintFace(sheet: Sheet): void {
  paintDot(sheet, 12, -160, 21, { ...WHITE_FILL, jitter: 0.02, roughness: 0.4 });
  paintEye(sheet, 15, -161, 14);
  paintOutlinedShape(sheet, {
    edges: BEAK,
    fill: { pigment: GAMBOGE, isPolygon: true },
    contour: { ...OUTLINE, width: 5, dryness: 0, roughness: 0.4 },
  });
}

/**
 * Paints a swallow kite (沙燕) within x -285..285 and y -210..230; its ribbons trail to y 375.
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
