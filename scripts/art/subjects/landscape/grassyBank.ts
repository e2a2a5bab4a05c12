import { paintDot, paintWash } from '../../engine/brush';
import {
  GAMBOGE,
  MALACHITE,
  ORANGE,
  ROUGE,
  SAP_GREEN,
  WHITE,
  mixPigments,
  type Pigment,
} from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { parsePoints } from '../../engine/spline';
import { paintGroundFold } from '../../techniques/terrainMarks';
import { paintGrassTuft } from '../plants/grass';
import { paintBoulders, type Boulder } from './boulder';
import { paintEarthBank } from './earthBank';
import { paintMountain } from './mountain';

const FAR_EDGE = '-60,2050 150,2066 340,2110 540,2150 680,2196';
const NEAR_EDGE = '680,2200 560,2240 400,2250 240,2286 80,2280 -80,2300';
const FOLDS = [FAR_EDGE, '-40,2170 120,2160 300,2186', '120,2236 250,2216 400,2214'];
const TUFT_ROOTS = '20,2240 150,2160 196,2206 300,2250 570,2216';
const BOULDERS: readonly Boulder[] = [
  [660, 2282, 170, 70],
  [560, 2320, 110, 50],
  [1090, 2500, 230, 120],
  [950, 2516, 130, 56],
];

function paintWildflower(sheet: Sheet, pigment: Pigment): void {
  for (const [x, y] of parsePoints('0,-6 6,-2 4,5 -4,5 -6,-2')) {
    paintDot(sheet, x, y, 4.4, { pigment, density: 0.6, opacity: 1, roughness: 0.5 });
  }
  paintDot(sheet, 0, 0, 2.6, { pigment: ORANGE, roughness: 0 });
}

/** Paints a spring riverbank across the lower left of a backdrop, in sheet pixels. */
export function paintGrassyBank(sheet: Sheet): void {
  const { random } = sheet;
  paintWash(sheet, `${FAR_EDGE} ${NEAR_EDGE}`, {
    pigment: mixPigments(SAP_GREEN, GAMBOGE, 0.3),
    density: 0.3,
    opacity: 1,
    mottle: 0.4,
    roughness: 6,
    bleed: 6,
    softness: 0.4,
  });
  for (const fold of FOLDS) paintGroundFold(sheet, fold, mixPigments(SAP_GREEN, MALACHITE, 0.5));
  paintEarthBank(sheet, NEAR_EDGE, 80);
  paintBoulders(sheet, BOULDERS);
  paintMountain(sheet, '-120,2440 20,2400 110,2420 190,2466 300,2462 400,2520 520,2590', 2760, 1.2);
  for (const [index, [x, y]] of parsePoints(TUFT_ROOTS).entries()) {
    paintGrassTuft(transformSheet(sheet, { x, y }), random(40, 76), 6, 0.6);
    const flower = transformSheet(sheet, {
      x: x + random(-30, 30),
      y: y - random(4, 30),
      scale: random(0.7, 1.1),
    });
    paintWildflower(flower, index % 3 === 0 ? ROUGE : WHITE);
  }
}
