import { LEAF_PRESSURE, paintDot, paintStroke, paintWash } from '../../engine/brush';
import { GAMBOGE, INDIGO, ORANGE, VERMILION, WHITE } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { parsePoints, type Point } from '../../engine/spline';
import type { StrokeOptions } from '../../engine/style';
import { paintShadedShape } from '../../techniques/outlinedShape';
import { paintChildFist, paintLaughingChildHead } from './laughingChildHead';

/** The centre of the raised hand, which holds the kite string. */
export const KITE_FLYER_HAND: Point = [98, -208];

const JACKET = { pigment: VERMILION, density: 0.85, contourWidth: 3.6 };
const TROUSERS = { pigment: INDIGO, density: 0.6, contourWidth: 3.6 };
const TRIM: StrokeOptions = { width: 7, pigment: WHITE, opacity: 1, pressure: 1, roughness: 0.4 };

function paintLegs(sheet: Sheet): void {
  for (const shoe of [
    '-38,-20 -36,-2 -58,1 -78,-3 -74,-14 -58,-18',
    '78,-72 94,-74 101,-54 98,-34 87,-38 80,-54',
  ]) {
    paintWash(sheet, shoe, { density: 1.8, opacity: 1, roughness: 0.5 });
  }
  paintShadedShape(
    sheet,
    ['0,-92 10,-56 32,-34 58,-40 82,-51', '82,-51 80,-73', '80,-73 52,-72 52,-72 42,-100'],
    TROUSERS,
  );
  paintShadedShape(
    sheet,
    [
      '-28,-102 -56,-82 -69,-54 -60,-17',
      '-60,-17 -36,-18',
      '-36,-18 -30,-50 -30,-50 -4,-66 16,-92',
    ],
    TROUSERS,
  );
}

function paintArms(sheet: Sheet): void {
  const [handX, handY] = KITE_FLYER_HAND;
  paintChildFist(transformSheet(sheet, { x: handX, y: handY, rotation: 0.6 }));
  paintChildFist(transformSheet(sheet, { x: -103, y: -152, rotation: -1 }));
  paintShadedShape(
    sheet,
    ['4,-174 48,-182 81,-208', '81,-208 99,-190', '99,-190 66,-154 22,-136'],
    JACKET,
  );
  paintShadedShape(
    sheet,
    ['-28,-176 -50,-164 -66,-150 -88,-160', '-88,-160 -100,-136', '-100,-136 -66,-120 -28,-136'],
    JACKET,
  );
  for (const cuff of ['82,-204 94,-191', '-89,-155 -96,-139']) paintStroke(sheet, cuff, TRIM);
}

function paintJacket(sheet: Sheet): void {
  paintShadedShape(
    sheet,
    [
      '-37,-144 -39,-116 -45,-90',
      '-45,-90 4,-80 54,-98',
      '54,-98 36,-120 26,-144',
      '10,-176 -30,-178',
    ],
    JACKET,
  );
  for (const highlight of ['-22,-160 -25,-128 -30,-94', '30,-166 54,-172 78,-194']) {
    paintStroke(sheet, highlight, {
      width: 16,
      pigment: ORANGE,
      density: 0.4,
      opacity: 0.7,
      pressure: LEAF_PRESSURE,
      dryness: [0.3, 0.5],
    });
  }
  for (const [x, y] of parsePoints('-22,-142 14,-146 48,-166 72,-180 -58,-140 -22,-96 26,-98')) {
    paintDot(sheet, x, y, 3, { pigment: GAMBOGE, density: 0.5, opacity: 1, roughness: 0 });
  }
  for (const lapel of ['-26,-174 -7,-156', '8,-174 -6,-156 -14,-148'])
    paintStroke(sheet, lapel, TRIM);
  for (const fold of [
    '24,-146 34,-156 38,-170',
    '-36,-142 -42,-150 -42,-162',
    '18,-108 24,-98 26,-88',
    '56,-160 58,-170 56,-178',
  ]) {
    paintStroke(sheet, fold, { width: 3, density: 0.6, dryness: 0.25, roughness: 0.5 });
  }
  const sash: StrokeOptions = { ...TRIM, width: 12, pigment: GAMBOGE, rim: 1.2, side: 0.3 };
  paintStroke(sheet, '-36,-116 0,-112 33,-120', sash);
  for (const sashEnd of ['33,-120 60,-130 82,-122 106,-132', '33,-118 58,-112 76,-102 96,-106']) {
    paintStroke(sheet, sashEnd, { ...sash, pressure: [0.5, 1, 0.9, 0.1] });
  }
}

/** Paints a girl, 305 px tall, who runs left and looks back. The origin is on the ground. */
export function paintKiteFlyer(sheet: Sheet): void {
  paintLegs(sheet);
  paintArms(sheet);
  paintJacket(sheet);
  paintLaughingChildHead(transformSheet(sheet, { x: -16, y: -222, rotation: -0.22 }), 'buns');
}
