import { LEAF_PRESSURE, paintDot, paintStroke, paintWash } from '../../engine/brush';
import { INK, ORANGE, ROUGE, VERMILION, mixPigments } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { parsePoints, type Point } from '../../engine/spline';
import { paintEye } from '../../techniques/facialFeatures';

export type GooseExpression = 'singing' | 'laughing' | 'sleeping' | 'puzzled';

const HEAD_OUTLINE = '-26,56 -56,38 -70,2 -56,-38 -12,-62 40,-50 66,-2';
const BILL = { pigment: ORANGE, tipPigment: VERMILION, opacity: 1, rim: 1, roughness: 0.8 };
const BILL_LINE = { width: 3, pigment: mixPigments(VERMILION, INK, 0.5), roughness: 0.5 };
const EYELID = { width: 7.5, density: 2.4, pressure: [0.4, 1, 1, 0.4], roughness: 0.4 };

/** Returns the outline of the head from throat to nape, rotated about its centre. */
export function traceGooseHead(centerX: number, centerY: number, rotation: number): Point[] {
  return parsePoints(HEAD_OUTLINE).map(([x, y]) => [
    centerX + x * Math.cos(rotation) - y * Math.sin(rotation),
    centerY + x * Math.sin(rotation) + y * Math.cos(rotation),
  ]);
}

/** Paints a bill with the basal knob of a Chinese goose. It points left from the origin. */
function paintBill(sheet: Sheet, expression: GooseExpression): void {
  const isOpen = expression === 'singing' || expression === 'laughing';
  if (isOpen) {
    paintWash(sheet, '10,2 -30,2 -22,12 -26,22 6,14', { pigment: ROUGE, density: 1.3, opacity: 1 });
  }
  const jaw = transformSheet(sheet, { x: 10, y: 5, rotation: isOpen ? -0.4 : 0 });
  paintWash(jaw, '2,0 -26,0 -54,-1 -50,7 -24,12 -2,12', { ...BILL, load: 0.95 });
  paintStroke(jaw, '-55,1 -48,8 -24,12 -4,12', { ...BILL_LINE, density: 0.8 });

  const ridge = '6,-22 -2,-32 -15,-30 -20,-17 -36,-10 -54,-5 -54,4';
  const mask = paintWash(sheet, `13,4 11,-10 ${ridge} -24,6`, { ...BILL, load: 0.75 });
  paintDot(sheet, -7, -24, 14, { pigment: VERMILION, density: 0.5, bleed: 5, softness: 1, mask });
  paintStroke(sheet, ridge, { ...BILL_LINE, density: 0.9 });
  const mouth = expression === 'puzzled' ? '-52,5 -16,6 4,5 14,7' : '-52,5 -14,7 8,6 20,0';
  paintStroke(sheet, mouth, { ...BILL_LINE, density: 1.5, pressure: [0.3, 1] });
  paintStroke(sheet, '-29,-5 -23,-7', { ...BILL_LINE, pressure: 1 });
}

function paintExpression(sheet: Sheet, expression: GooseExpression): void {
  switch (expression) {
    case 'singing':
      paintEye(sheet, -14, -6, 12);
      break;
    case 'laughing':
      paintStroke(sheet, '-29,0 -22,-13 -7,-14 3,0', EYELID);
      break;
    case 'sleeping':
      paintStroke(sheet, '-30,-8 -22,2 -6,3 5,-7', EYELID);
      break;
    case 'puzzled':
      paintEye(sheet, -16, -2, 13);
      paintStroke(sheet, '-28,-36 -14,-41 0,-35 8,-24', {
        ...EYELID,
        width: 6,
        pressure: LEAF_PRESSURE,
      });
      break;
  }
}

/** Paints the bill, cheek and eye around the centre of the head. */
export function paintGooseFace(sheet: Sheet, expression: GooseExpression): void {
  paintBill(transformSheet(sheet, { x: -64, y: 12, scale: 1.3 }), expression);
  paintDot(sheet, 8, 26, 17, { pigment: ROUGE, density: 0.38, bleed: 7, softness: 1 });
  paintExpression(sheet, expression);
}
