import { LEAF_PRESSURE, paintDot, paintStroke, paintWash } from '../../engine/brush';
import {
  GAMBOGE,
  INK,
  MALACHITE,
  OCHRE,
  ORANGE,
  ROUGE,
  SAP_GREEN,
  WHITE,
  mixPigments,
  type Pigment,
} from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { parsePoints } from '../../engine/spline';
import type { Mask } from '../../engine/style';
import { paintGrassTuft } from '../plants/grass';
import { paintMossyRock } from './rock';

const SHORELINE =
  '-60,2050 150,2066 340,2110 540,2150 640,2204 540,2262 470,2300 620,2350 740,2420 600,2490 520,2580';
/** The parts of the shoreline that face the viewer and show bare earth. */
const EARTH_EDGES = ['646,2202 600,2238 540,2264 470,2296', '746,2418 690,2460 600,2492 530,2560'];
const SLOPES = [
  '-40,2090 160,2110 330,2150',
  '-40,2170 120,2160 260,2190',
  '610,2200 440,2236 200,2246',
  '-40,2300 220,2300 480,2330',
  '700,2410 480,2420 240,2470',
  '-40,2430 140,2440 420,2530',
  '-40,2510 100,2500 260,2540',
];
const TUFT_ROOTS =
  '20,2150 66,2154 112,2146 196,2196 232,2204 552,2216 60,2490 110,2500 300,2480 590,2400';

function paintTurf(sheet: Sheet, mask: Mask): void {
  for (const slope of SLOPES) {
    paintStroke(sheet, slope, {
      width: sheet.random(46, 84),
      pigment: mixPigments(SAP_GREEN, MALACHITE, 0.5),
      tipPigment: mixPigments(MALACHITE, INK, 0.2),
      density: 0.22,
      side: -0.7,
      pressure: LEAF_PRESSURE,
      dryness: [0.1, 0.3, 0.55],
      bleed: 7,
      softness: 0.4,
      roughness: 4,
      mottle: 0.7,
      mask,
    });
  }
}

function paintEarthEdge(sheet: Sheet, edge: string): void {
  paintStroke(sheet, edge, {
    width: 34,
    pigment: OCHRE,
    density: 0.5,
    opacity: 0.6,
    side: -0.5,
    pressure: LEAF_PRESSURE,
    bleed: 5,
    softness: 0.4,
    roughness: 4,
  });
  paintStroke(transformSheet(sheet, { x: 6, y: 10 }), edge, {
    width: 9,
    density: 0.8,
    dryness: [0.25, 0.55],
    roughness: 3,
    bleed: 3,
  });
}

function paintWildflower(sheet: Sheet, pigment: Pigment): void {
  for (const [x, y] of parsePoints('0,-6 6,-2 4,5 -4,5 -6,-2')) {
    paintDot(sheet, x, y, 4.4, { pigment, density: 0.6, opacity: 1, roughness: 0.5 });
  }
  paintDot(sheet, 0, 0, 2.6, { pigment: ORANGE, roughness: 0 });
}

/** Paints a spring riverbank across the lower left of a backdrop, in sheet pixels. */
export function paintGrassyBank(sheet: Sheet): void {
  const { random } = sheet;
  const mask = paintWash(sheet, `${SHORELINE} -60,2580 -60,2580 -60,2050`, {
    pigment: mixPigments(SAP_GREEN, GAMBOGE, 0.3),
    density: 0.3,
    opacity: 1,
    mottle: 0.4,
    roughness: 6,
    bleed: 6,
    softness: 0.4,
  });
  paintTurf(sheet, mask);
  for (const edge of EARTH_EDGES) paintEarthEdge(sheet, edge);
  paintMossyRock(transformSheet(sheet, { x: 650, y: 2222, scale: 0.7 }));
  paintMossyRock(transformSheet(sheet, { x: 700, y: 2462, scale: 1.4 }));
  paintMossyRock(transformSheet(sheet, { x: 800, y: 2480, scale: 0.7 }));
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
