import { LEAF_PRESSURE, paintDot, paintStroke, paintWash } from '../../engine/brush';
import { smoothstep } from '../../engine/math';
import { BLUE_INK, WHITE, mixPigments, type Pigment } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import { parsePoints } from '../../engine/spline';
import type { Mask } from '../../engine/style';

const BACK = '-190,14 -110,-8 -46,-62 10,-92 58,-84 76,-56';
const HOLLOW = '76,-56 48,-58 36,-34 66,0 160,16';
const FLOW_LINES = [
  '-150,22 -84,-6 -30,-52 14,-74 48,-68',
  '-104,26 -50,-6 -10,-44 30,-62',
  '-54,28 -16,-6 6,-36 34,-54',
  '110,24 44,6 20,-22 34,-50',
];
const FOAM_CREST = '78,-50 62,-78 14,-86 -40,-58 -96,-12';
const FOAM_CURLS = [
  '-24,-76 -4,-100 18,-106 28,-98',
  '10,-88 40,-102 62,-98 66,-88',
  '40,-86 72,-86 90,-72 88,-62',
  '58,-76 80,-60 82,-42 72,-36',
  '44,-78 60,-62 60,-48 52,-46',
];
const DROPLETS = '100,-92 116,-66 106,-34 76,-118 128,-44';

/** Paints a wave, 350 units wide and 115 tall, that curls to the right above the origin. */
export function paintBreakingWave(sheet: Sheet, pigment: Pigment, density: number): void {
  const [, baseY] = sheet.transformPoint([0, 36]);
  const [, crestY] = sheet.transformPoint([0, -90]);
  const mask: Mask = (_, y) => smoothstep(baseY, baseY - 46 * sheet.scale, y);
  paintWash(sheet, `${BACK} ${HOLLOW} 160,40 -190,40`, {
    pigment,
    density,
    opacity: 1,
    mottle: 0.5,
    bleed: 3,
    mask,
    load: (_, y) => 0.5 + smoothstep(baseY, crestY, y),
  });
  const line = { pressure: LEAF_PRESSURE, dryness: [0.4, 0.15], roughness: 0.8, mask };
  for (const path of FLOW_LINES)
    paintStroke(sheet, path, { ...line, width: 5.5, pigment: WHITE, opacity: 0.8 });
  const linePigment = mixPigments(pigment, BLUE_INK, 0.5);
  for (const path of [BACK, HOLLOW])
    paintStroke(sheet, path, { ...line, width: 5, pigment: linePigment, density: 0.9 });
  const foam = { pigment: WHITE, opacity: 1, roughness: 2 };
  for (const curl of FOAM_CURLS) {
    paintStroke(sheet, curl, {
      width: 21,
      pigment: linePigment,
      density: 0.45,
      pressure: [0.6, 0.9, 0.6, 0.25],
      dryness: 0.3,
    });
    paintStroke(sheet, curl, { ...foam, width: 17, pressure: [1, 0.85, 0.5, 0.1] });
  }
  paintStroke(sheet, FOAM_CREST, {
    ...foam,
    width: 26,
    pressure: [0.2, 1, 0.8, 0.5, 0.1],
    dryness: [0, 0.15, 0.45, 0.6],
  });
  for (const [x, y] of parsePoints(DROPLETS)) {
    paintDot(sheet, x, y, sheet.random(2, 4.5), { pigment: WHITE, opacity: 1, jitter: 0.3 });
  }
}
