import { LEAF_PRESSURE, createResist, paintStroke, paintWash } from '../../engine/brush';
import { lerp } from '../../engine/math';
import {
  GAMBOGE,
  INK,
  OCHRE,
  VERMILION,
  WHITE,
  mixPigments,
  type Pigment,
} from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { parsePoints, type Point } from '../../engine/spline';
import type { StrokeOptions } from '../../engine/style';
import { paintReflection } from '../water/reflection';

const SAIL =
  '40,-174 40,-174 0,-194 -40,-206 -40,-206 -56,-162 -65,-120 -68,-79 -66,-42 -66,-42 -12,-42 42,-38 42,-38 44,-72 45,-106 44,-142';
/** From top to bottom, each from the leech to the luff. */
const BATTENS = [
  '-42,-207 0,-194 43,-173',
  '-58,-162 -8,-157 46,-141',
  '-67,-120 -12,-119 47,-105',
  '-70,-79 -12,-81 46,-71',
  '-69,-42 -12,-42 45,-38',
];
const RIGGING = ['12,-218 -14,-211 -40,-206', '-68,-44 -74,-26 -78,-8'];
const GUNWALE = '-132,-27 -60,-6 50,-5 140,-25';
const HULL = `-132,-27 ${GUNWALE} 140,-25 104,6 50,20 -60,20 -112,5`;
const CANOPY = '-66,-4 -66,-4 -60,-27 -44,-34 -12,-33 -2,-24 2,-3 2,-3';
const WAKE = [
  '140,12 122,5 90,16 30,22 -40,21 -130,19',
  '156,22 128,19 90,30 20,37',
  '-84,28 -130,31 -170,28 -216,31',
];
const SPAR: StrokeOptions = {
  width: 3,
  density: 1.4,
  dryness: [0.25, 0.48],
  streak: 0.6,
  roughness: 1.2,
};

function paintSail(sheet: Sheet, pigment: Pigment): void {
  const resist = createResist(sheet);
  const mask = paintWash(sheet, SAIL, {
    pigment: mixPigments(pigment, GAMBOGE, 0.5),
    density: 0.25,
    opacity: 1,
  });
  const battens = BATTENS.map(parsePoints);
  for (let index = 1; index < battens.length; index++) {
    const panel = battens[index].map(([x, y], pointIndex): Point => [
      x,
      lerp(y, battens[index - 1][pointIndex][1], 0.5),
    ]);
    paintStroke(sheet, panel, {
      width: 42,
      pigment,
      density: sheet.random(0.6, 0.8),
      load: [1.2, 0.7],
      pressure: [1, 0.85],
      side: -0.45,
      dryness: [0, 0.2, 0.5],
      streak: 0.5,
      isFlat: true,
      bleed: 3,
      resist,
      mask,
    });
  }
  for (const batten of battens)
    paintStroke(sheet, batten, { ...SPAR, density: 1, pressure: [0.7, 1, 0.6] });
}

function paintCanopy(sheet: Sheet): void {
  const mask = paintWash(sheet, CANOPY, {
    pigment: mixPigments(GAMBOGE, OCHRE, 0.6),
    density: 0.55,
    opacity: 1,
    roughness: 0.8,
  });
  for (let x = -56; x < 0; x += 11)
    paintStroke(sheet, `${x + 6},-35 ${x},-22 ${x - 2},-2`, {
      ...SPAR,
      width: 2,
      density: 0.7,
      mask,
    });
  paintStroke(sheet, '-66,-6 -60,-27 -44,-34 -12,-33 -2,-24 2,-4', SPAR);
}

function paintHull(sheet: Sheet): void {
  const mask = paintWash(sheet, HULL, { pigment: OCHRE, density: 0.7, opacity: 1, mottle: 0.6 });
  paintStroke(sheet, '-128,-10 -60,15 50,15 134,-10', {
    width: 24,
    pigment: mixPigments(OCHRE, INK, 0.6),
    density: 0.7,
    pressure: 1,
    side: 0.6,
    dryness: [0.2, 0.45],
    streak: 0.8,
    mask,
  });
  paintStroke(sheet, '-120,-11 -60,6 50,7 126,-11', { ...SPAR, width: 1.8, density: 0.8 });
  paintStroke(sheet, GUNWALE, { ...SPAR, width: 6, density: 1.8, pressure: [0.7, 1, 0.8, 1, 0.5] });
}

/**
 * Paints a one-masted junk, 270 units long and 235 tall, that sails to the right. The origin is
 * amidships on the deck. `paintCrew` runs before the hull, which hides the feet.
 */
export function paintRiverJunk(
  sheet: Sheet,
  sailPigment: Pigment,
  paintCrew?: (sheet: Sheet) => void,
): void {
  for (const rope of RIGGING)
    paintStroke(sheet, rope, { ...SPAR, width: 1.4, density: 0.6, pressure: 1 });
  paintSail(sheet, sailPigment);
  paintStroke(sheet, '14,0 15,-120 12,-228', {
    ...SPAR,
    width: 4.5,
    pressure: [1, 0.6],
    dryness: 0.2,
  });
  paintStroke(sheet, '14,-222 28,-226 40,-220 54,-223', {
    width: 10,
    pigment: VERMILION,
    pressure: [1, 0.1],
    isFlat: true,
    opacity: 1,
    roughness: 0.6,
  });
  paintCanopy(sheet);
  paintCrew?.(sheet);
  paintHull(sheet);
}

/** Paints the shadow and white wake of the junk, in its coordinates, over the foot of its hull. */
export function paintJunkWake(sheet: Sheet, waterPigment: Pigment): void {
  paintReflection(sheet, 0, 28, 210, 24, waterPigment, 0.3);
  for (const path of WAKE) {
    paintStroke(transformSheet(sheet, { y: 4 }), path, {
      width: 8,
      pigment: waterPigment,
      density: 0.22,
      pressure: LEAF_PRESSURE,
      bleed: 3,
    });
    paintStroke(sheet, path, {
      width: 8,
      pigment: WHITE,
      opacity: 0.95,
      pressure: [0.3, 1, 0.7, 0.5, 0.05],
      dryness: [0.1, 0.3, 0.55],
      roughness: 2,
    });
  }
}
