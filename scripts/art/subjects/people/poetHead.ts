import { paintDot, paintStroke, paintWash } from '../../engine/brush';
import { ROUGE, SKIN_TONE, VERMILION } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import { paintOutlinedShape } from '../../techniques/outlinedShape';

type PoetExpression = 'attentive' | 'pensive';

export const SKIN = {
  pigment: SKIN_TONE,
  density: 0.2,
  opacity: 1,
  roughness: 0,
  rim: 1.4,
};
export const FINE_LINE = { width: 2.6, density: 1.8, roughness: 0, halo: 0, bleed: 1, dryness: 0 };
export const BLACK_SILK = { density: 2.4, opacity: 1, roughness: 0.5 };

const FACE = '-24,-20 -30,-4 -29,14 -18,29 2,31 20,20 28,0';
const CAP =
  '-28,-14 -28,-14 -22,-32 -4,-39 0,-54 16,-58 28,-46 28,-28 33,-8 27,12 27,12 18,-2 10,-15 -8,-19';
const CAP_RIBBONS = ['28,-18 46,-20 62,-12 82,-20', '28,-14 42,-2 52,12 70,12'];
const MOUSTACHES = {
  attentive: ['-16,14 -21,15.5 -25,15', '-12,14 -7,16 -2,15.5'],
  pensive: ['-16,14 -21,16 -26,18', '-12,14 -6,16.5 0,19'],
};
const MOUTHS = { attentive: '-18,21 -14,23 -8,21', pensive: '-17,21.5 -14,22 -9,21.5' };
const BEARD = '-12,30 -13,37 -11,46';

function paintFeatures(sheet: Sheet, expression: PoetExpression): void {
  paintDot(sheet, 5, 12, 7, { pigment: ROUGE, density: 0.32, bleed: 3, softness: 1 });
  for (const x of [-21, -4]) {
    if (expression === 'attentive') {
      paintDot(sheet, x, 0, 2.5, { density: 2.8, aspect: 1.3, jitter: 0, roughness: 0 });
    } else {
      paintStroke(sheet, `${x - 4},0 ${x},2.5 ${x + 6},0`, { ...FINE_LINE, density: 2.4 });
    }
    paintStroke(sheet, `${x - 4},-8 ${x},-10 ${x + 4},-9`, {
      ...FINE_LINE,
      width: 1.8,
      density: 1.1,
    });
  }
  paintStroke(sheet, '-14,3 -17,9 -13,10', { ...FINE_LINE, width: 1.8, density: 0.8 });
  for (const whisker of MOUSTACHES[expression]) paintStroke(sheet, whisker, FINE_LINE);
  paintStroke(sheet, MOUTHS[expression], {
    ...FINE_LINE,
    width: 2,
    pigment: VERMILION,
    density: 1.1,
  });
  paintStroke(sheet, BEARD, { ...BLACK_SILK, width: 8, pressure: [1, 0.8, 0.05] });
}

/** Paints a head of radius 30 in a Tang cap, turned to the left, around the origin. */
export function paintPoetHead(sheet: Sheet, expression: PoetExpression): void {
  for (const ribbon of CAP_RIBBONS) {
    paintStroke(sheet, ribbon, { ...BLACK_SILK, width: 8, pressure: [0.4, 0.7, 1, 0.2] });
  }
  paintOutlinedShape(sheet, {
    edges: [FACE, '26,-20 0,-30'],
    fill: SKIN,
    contour: { ...FINE_LINE, density: 0.9 },
  });
  paintWash(sheet, CAP, BLACK_SILK);
  paintDot(sheet, 20, 6, 5, { ...SKIN, density: 0.3, aspect: 1.3, jitter: 0 });
  paintFeatures(sheet, expression);
}
