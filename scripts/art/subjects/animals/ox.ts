import { paintDot, paintStroke, paintWash } from '../../engine/brush';
import { GAMBOGE, OCHRE, VERMILION } from '../../engine/pigments';
import { transformSheet, type Sheet, type SheetTransform } from '../../engine/sheet';
import { CONTOUR } from '../../techniques/markStyles';
import { paintShadedShape, type ShapeStyle } from '../../techniques/outlinedShape';
import { paintOxHead } from './oxHead';
import { DARK_BROWN, HAIR, HIDE, PALE_PATCH, RUSSET } from './oxStyles';

const SHADED_HIDE: ShapeStyle = { pigment: OCHRE, density: 1, contourWidth: 6 };
const BRASS: ShapeStyle = { pigment: GAMBOGE, density: 1.1, contourWidth: 4 };

const FAR_FORELEG = ['-20,-110 -18,-66 -2,-34', '-36,-22 -60,-58 -82,-110'];
const FAR_HIND_LEG = ['146,-110 124,-58 106,-22', '68,-24 78,-62 66,-110'];
const BACK = '-160,-230 -96,-268 -30,-252 50,-244 124,-254';
const RUMP = '124,-254 186,-228 208,-160 196,-98 204,-62 200,-18';
const THIGH = '160,-18 152,-54 120,-84';
const BELLY = '120,-84 30,-68 -66,-82';
const FORELEG = '-66,-82 -92,-50 -104,-18';
const CHEST = '-146,-18 -142,-56 -136,-92 -170,-140 -178,-190';
const COAT_STREAKS = [
  '-60,-262 -34,-210 -30,-150',
  '50,-250 72,-200 68,-140',
  '130,-256 160,-204 158,-140',
];
const HOOVES = [
  '-37,-24 -1,-36 8,-18 -32,-4',
  '67,-26 107,-24 106,-5 60,-6',
  '-147,-21 -103,-21 -103,0 -155,0',
  '159,-21 201,-21 203,0 152,0',
];

function paintTail(sheet: Sheet): void {
  paintShadedShape(
    sheet,
    ['176,-238 224,-222 246,-180 256,-150', '246,-146 232,-180 214,-206 180,-214'],
    { ...HIDE, contourWidth: 5 },
  );
  for (const path of [
    '248,-160 244,-126 256,-92',
    '250,-160 268,-132 282,-104',
    '249,-160 256,-122 274,-84',
  ]) {
    paintStroke(sheet, path, { ...HAIR, width: 22 });
  }
}

function paintBody(sheet: Sheet): void {
  paintShadedShape(sheet, FAR_FORELEG, SHADED_HIDE);
  paintShadedShape(sheet, FAR_HIND_LEG, SHADED_HIDE);
  const mask = paintShadedShape(sheet, [BACK, RUMP, THIGH, BELLY, FORELEG, CHEST], HIDE);
  paintStroke(sheet, '-56,-112 26,-98 104,-112', { ...PALE_PATCH, width: 40, mask });
  for (const path of [
    '-150,-220 -80,-236 30,-216 130,-220',
    '110,-226 166,-190 172,-120 182,-40',
    '-150,-220 -134,-140 -116,-50',
  ]) {
    paintStroke(sheet, path, {
      width: 74,
      pigment: RUSSET,
      density: 0.3,
      side: -0.7,
      dryness: [0, 0.25, 0.6],
      bleed: 6,
      softness: 0.4,
      roughness: 3,
      mask,
    });
  }
  paintStroke(sheet, `${BACK} 186,-228 208,-160`, {
    width: 84,
    pigment: DARK_BROWN,
    density: 0.3,
    pressure: [0.8, 1, 0.6, 1, 0.3],
    dryness: [0, 0.3, 0.5],
    mottle: 0.9,
    bleed: 9,
    softness: 0.55,
    roughness: 8,
    mask,
  });
  for (const path of COAT_STREAKS) {
    paintStroke(sheet, path, {
      width: 44,
      pigment: RUSSET,
      density: 0.24,
      pressure: [1, 0.8, 0.3],
      dryness: [0.2, 0.55],
      streak: 0.4,
      bleed: 3,
      softness: 0.5,
      mask,
    });
  }
  for (const path of ['122,-82 98,-120 102,-168', '-68,-80 -54,-112 -58,-150']) {
    paintStroke(sheet, path, { ...CONTOUR, width: 7, pressure: [1, 0.7, 0.1] });
  }
  for (const path of HOOVES) {
    paintWash(sheet, path, {
      isPolygon: true,
      pigment: DARK_BROWN,
      density: 1.9,
      opacity: 1,
      mottle: 0.6,
      roughness: 2.5,
    });
  }
  for (const cleft of ['-134,1 -131,-14', '172,1 175,-14']) {
    paintStroke(sheet, cleft, {
      width: 4,
      pigment: OCHRE,
      density: 0.4,
      pressure: [1, 0.2],
      opacity: 1,
    });
  }
}

function paintBell(sheet: Sheet): void {
  paintStroke(sheet, '-44,84 4,100 44,88 62,66', {
    width: 16,
    pigment: VERMILION,
    density: 1.15,
    pressure: [0.7, 1, 1, 0.6],
    side: 0.4,
    opacity: 1,
  });
  paintDot(sheet, 6, 146, 6, { density: 1.8 });
  paintShadedShape(sheet, ['-17,140 -10,114 6,104 22,114 29,140', '29,140 6,144 -17,140'], BRASS);
}

/**
 * Paints a yellow ox that walks left and faces the viewer. The origin is on the ground under its
 * belly and its back is at y -246. `headTransform` positions the centre of the head.
 */
export function paintOx(sheet: Sheet, headTransform: SheetTransform): void {
  const head = transformSheet(sheet, headTransform);
  paintTail(sheet);
  paintBody(sheet);
  paintBell(head);
  paintOxHead(head);
}
