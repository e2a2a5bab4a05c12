import { LEAF_PRESSURE, paintDot, paintStroke, paintWash } from '../../engine/brush';
import { GAMBOGE, INDIGO, INK, OCHRE, VERMILION, mixPigments } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { parsePoints } from '../../engine/spline';
import type { StrokeOptions } from '../../engine/style';
import { paintBlush, paintEye } from '../../techniques/facialFeatures';
import { CONTOUR, SHADE, WHITE_FILL } from '../../techniques/markStyles';
import { paintOutlinedShape } from '../../techniques/outlinedShape';

const BLACK_FEATHER = {
  density: 1.6,
  opacity: 1,
  pressure: [0.6, 0.95, 1, 0.75, 0.1],
  side: 0.35,
  streak: 0.8,
  dryness: [0, 0, 0.3],
  bleed: 2,
} satisfies StrokeOptions;
const LEG = {
  width: 15,
  pigment: mixPigments(OCHRE, INK, 0.85),
  density: 1.7,
  opacity: 1,
  pressure: [1, 0.8, 0.85],
  roughness: 0.6,
} satisfies StrokeOptions;
const ANKLES = '2,180 76,156';
const PRIMARIES = [
  { x: 72, y: -70, rotation: -0.14 },
  { x: 80, y: -90, rotation: -0.34 },
  { x: 76, y: -110, rotation: -0.55 },
  { x: 60, y: -126, rotation: -0.76 },
];
const NECK_PATCH =
  '-146,-214 -110,-196 -74,-180 -52,-160 -30,-150 -66,-62 -66,-62 -82,-80 -82,-80 -96,-48 -96,-48 -106,-76 -106,-76 -128,-52 -128,-52';
const LEG_SEGMENTS = ['-14,66 2,174', '2,174 -10,282', '30,66 76,156', '76,156 -46,166'];
const TOES = [
  '-10,282 -56,284',
  '-10,282 -36,298',
  '-10,282 18,292',
  '-46,166 -68,180 -72,204',
  '-46,166 -52,186 -48,206',
];
const SECONDARIES = ['30,0 90,20 136,22', '50,-24 116,-10 168,-12', '70,-52 140,-42 196,-52'];
const COVERT_SHADOWS = ['104,-132 60,-100 24,-50', '112,-88 70,-64 26,-28', '96,-42 60,-24 20,-6'];
const COVERT_TIPS = ['66,-92 92,-106 108,-130', '70,-52 98,-64 114,-86'];
const TAIL_PLUMES = ['70,40 128,64 146,124', '80,22 150,40 186,98', '80,6 160,10 210,56'];
const MOUTH = '-240,-226 -160,-223 -126,-216 -110,-222';

function paintLegs(sheet: Sheet): void {
  for (const path of LEG_SEGMENTS) paintStroke(sheet, path, LEG);
  for (const [x, y] of parsePoints(ANKLES)) paintDot(sheet, x, y, 10, LEG);
  for (const path of TOES) {
    paintStroke(sheet, path, { ...LEG, width: 10, pressure: [1, 0.8, 0.4] });
  }
}

function paintPrimaryFeather(sheet: Sheet): void {
  paintOutlinedShape(sheet, {
    edges: ['0,-16 70,-20 124,-16 160,-8', '160,-8 130,16 70,24 0,16'],
    fill: WHITE_FILL,
    contour: { width: 7 },
    paintInterior: (mask) => paintStroke(sheet, '0,14 70,20 150,6', { ...SHADE, width: 22, mask }),
  });
}

/** Paints a raised wing whose shoulder is the origin: white primaries, black secondaries. */
function paintWing(sheet: Sheet): void {
  for (const path of SECONDARIES) paintStroke(sheet, path, { ...BLACK_FEATHER, width: 44 });
  for (const feather of PRIMARIES) paintPrimaryFeather(transformSheet(sheet, feather));
  const leadingEdge = '-26,10 -14,-60 26,-124 90,-176';
  const mask = paintWash(sheet, `${leadingEdge} 112,-124 112,-70 92,-24 54,12`, WHITE_FILL);
  for (const path of COVERT_SHADOWS) {
    paintStroke(sheet, path, {
      width: 30,
      pigment: INDIGO,
      density: 0.15,
      pressure: LEAF_PRESSURE,
      side: -0.8,
      load: [1.6, 1, 0.3],
      dryness: [0.1, 0.35, 0.65],
      mask,
    });
  }
  paintStroke(sheet, leadingEdge, { ...CONTOUR, width: 11, dryness: [0.05, 0.3] });
  for (const path of COVERT_TIPS) {
    paintStroke(sheet, path, { ...CONTOUR, width: 6, pressure: LEAF_PRESSURE });
  }
}

function paintBody(sheet: Sheet): void {
  for (const path of TAIL_PLUMES) paintStroke(sheet, path, { ...BLACK_FEATHER, width: 44 });
  paintOutlinedShape(sheet, {
    edges: [
      '-138,-240 -118,-286 -64,-302 -14,-276 -4,-220 -24,-172',
      '-29,-164 -60,-116 -70,-70 -46,-44 -10,-40',
      '50,-30 100,-4 112,34',
      '92,62 30,84 -50,76 -112,28 -124,-54',
      '-121,-76 -102,-132 -100,-168 -122,-190 -139,-214',
    ],
    fill: WHITE_FILL,
    paintInterior: (mask) => {
      paintStroke(sheet, '-124,-30 -70,62 30,78 110,40', { ...SHADE, width: 56, mask });
      paintWash(sheet, NECK_PATCH, { density: 1.8, mottle: 0.5, mask });
      paintDot(sheet, -74, -302, 60, {
        aspect: 0.68,
        pigment: VERMILION,
        density: 1.2,
        jitter: 0.03,
        mask,
      });
    },
  });
}

function paintFace(sheet: Sheet): void {
  paintOutlinedShape(sheet, {
    edges: ['-130,-244 -196,-238 -268,-226', '-268,-226 -196,-214 -128,-210'],
    fill: { pigment: mixPigments(GAMBOGE, OCHRE, 0.35), roughness: 0.5 },
    contour: { width: 5, roughness: 0.5 },
  });
  paintStroke(sheet, MOUTH, {
    width: 4.5,
    density: 1.4,
    roughness: 0,
  });
  paintBlush(sheet, -50, -210, 17);
  paintEye(sheet, -86, -236, 15.5);
}

/** Paints a red-crowned crane that dances on one leg and faces left. It spans y -305 to 300. */
export function paintCrane(sheet: Sheet): void {
  paintLegs(sheet);
  paintBody(sheet);
  paintWing(transformSheet(sheet, { x: 2, y: -12, scale: 0.98, rotation: -0.12 }));
  paintFace(sheet);
}
