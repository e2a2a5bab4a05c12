import { LEAF_PRESSURE, paintDot, paintStroke } from '../../engine/brush';
import { INK, OCHRE, ORANGE, ROUGE, mixPigments } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { parsePoints } from '../../engine/spline';
import { paintEye } from '../../techniques/facialFeatures';
import { WHITE_FILL } from '../../techniques/markStyles';
import { paintShadedShape, type ShapeStyle } from '../../techniques/outlinedShape';

const COAT: ShapeStyle = {
  pigment: mixPigments(OCHRE, ORANGE, 0.15),
  density: 0.7,
  contourWidth: 4.5,
};
const SHADED_COAT: ShapeStyle = { ...COAT, density: 1.1, contourWidth: 3.5 };
const DARK_BROWN = mixPigments(OCHRE, INK, 0.5);
const PALE_FUR = { ...WHITE_FILL, pressure: LEAF_PRESSURE, opacity: 0.85, bleed: 4, softness: 1 };

const RAISED_FORELEG = ['-60,-104 -92,-68 -78,-32', '-70,-35 -78,-64 -44,-84'];
const FAR_HIND_LEG = ['28,-90 46,-46 36,-4', '45,-4 59,-46 62,-90'];
const BACK = '-58,-196 -44,-158 -10,-140 40,-143 76,-134';
const RUMP = '76,-134 92,-104 82,-70 91,-46 86,-4';
const THIGH = '77,-4 75,-42 48,-78';
const BELLY = '48,-78 10,-70 -30,-76';
const FORELEG = '-30,-76 -40,-42 -41,-4';
const CHEST = '-50,-4 -54,-44 -58,-82 -80,-120 -92,-186';
const SPOT_CENTERS = '-26,-126 -2,-125 22,-128 46,-128 66,-118 -14,-108 11,-109 35,-111 56,-101';

function paintBody(sheet: Sheet): void {
  paintShadedShape(sheet, RAISED_FORELEG, SHADED_COAT);
  paintShadedShape(sheet, FAR_HIND_LEG, SHADED_COAT);
  paintShadedShape(sheet, ['72,-132 90,-146 108,-152', '108,-152 104,-130 84,-118'], {
    ...COAT,
    density: 0.15,
  });
  const mask = paintShadedShape(sheet, [BACK, RUMP, THIGH, BELLY, FORELEG, CHEST], COAT);
  paintStroke(sheet, BACK, {
    width: 36,
    pigment: DARK_BROWN,
    density: 0.35,
    bleed: 6,
    softness: 0.8,
    mask,
  });
  for (const patch of ['-82,-178 -73,-136 -54,-98', '-24,-85 10,-81 42,-87']) {
    paintStroke(sheet, patch, { ...PALE_FUR, width: 14, mask });
  }
  for (const [x, y] of parsePoints(SPOT_CENTERS)) {
    paintDot(sheet, x, y, sheet.random(3.2, 4.8), { ...WHITE_FILL, aspect: 0.85, roughness: 0.5 });
  }
  for (const [x, y] of parsePoints('-73,-31 -46,-3 40,-3 81,-3'))
    paintDot(sheet, x, y, 6, { density: 1.8 });
}

function paintHead(sheet: Sheet): void {
  for (const tine of [
    '-4,-24 -12,-50 -4,-78',
    '-11,-46 -28,-60',
    '10,-24 22,-50 20,-80',
    '21,-48 40,-64',
  ]) {
    paintStroke(sheet, tine, {
      width: 7,
      pigment: DARK_BROWN,
      density: 1.5,
      pressure: [1, 0.9, 0.5],
      opacity: 1,
      roughness: 0.5,
    });
  }
  const mask = paintShadedShape(
    sheet,
    ['31,2 20,-23 -8,-28 -30,-12 -54,-2', '-54,-2 -46,14 -16,25 6,26'],
    { ...COAT, density: 0.55 },
  );
  paintShadedShape(sheet, ['20,-14 38,-32 64,-30', '64,-30 50,-8 26,-4'], COAT);
  paintStroke(sheet, '28,-10 42,-19 56,-26', {
    width: 10,
    pigment: ROUGE,
    density: 0.3,
    pressure: LEAF_PRESSURE,
    opacity: 0.9,
  });
  paintStroke(sheet, '-46,6 -24,15 2,19', { ...PALE_FUR, width: 11, mask });
  paintDot(sheet, 4, 10, 7, { pigment: ROUGE, density: 0.4, bleed: 3, softness: 1 });
  paintDot(sheet, -53, -1, 5, { density: 2.2, roughness: 0.3 });
  paintEye(sheet, -11, -5, 5.5);
}

/** Paints a sika deer, 285 units tall, that looks up to the left. The origin is on the ground. */
export function paintDeer(sheet: Sheet): void {
  paintBody(sheet);
  paintHead(transformSheet(sheet, { x: -84, y: -200, rotation: 0.22, scale: 1.08 }));
}
