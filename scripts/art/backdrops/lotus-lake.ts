import { defineBackdrop } from '../engine/backdrop';
import { LEAF_PRESSURE, paintDot, paintStroke, paintWash } from '../engine/brush';
import {
  GAMBOGE,
  INDIGO,
  INK,
  MALACHITE,
  ORANGE,
  SAP_GREEN,
  WHITE,
  mixPigments,
} from '../engine/pigments';
import { transformSheet, type Sheet } from '../engine/sheet';
import { parsePoints } from '../engine/spline';
import { paintDuckling } from '../subjects/birds/duckling';
import { paintGoose } from '../subjects/birds/goose';
import { paintSampan } from '../subjects/boats/sampan';
import { paintFarRidges, type FarRidge } from '../subjects/landscape/farRidge';
import { paintLotusPicker } from '../subjects/people/lotusPicker';
import { paintLotusClump } from '../subjects/plants/lotusClump';
import { paintLotusField } from '../subjects/plants/lotusField';
import { GREEN_LEAF, paintLotusLeaf } from '../subjects/plants/lotusLeaf';
import { paintMistBank } from '../subjects/sky/mist';
import { paintHighSun } from '../subjects/sky/sun';
import { paintReflection } from '../subjects/water/reflection';
import { paintRippleRings } from '../subjects/water/rippleRings';
import { paintGradedWash } from '../techniques/gradedWash';
import { WHITE_FILL } from '../techniques/markStyles';

const HILL_GREEN = mixPigments(INDIGO, MALACHITE, 0.5);
const LAKE_GREEN = mixPigments(MALACHITE, SAP_GREEN, 0.15);
const SUN_GOLD = mixPigments(GAMBOGE, ORANGE, 0.45);
const GOOSE_WATERLINE = '-230,-26 -160,-14 -90,-12 -20,0 60,-6 140,-8 250,-30';
const WATERLINE = {
  pigment: MALACHITE,
  density: 0.42,
  opacity: 1,
  pressure: [0.1, 0.9, 1, 1, 0.9, 0.1],
  side: -0.35,
  bleed: 3,
  halo: 0,
  roughness: 3,
};
const REEDS = ['4,1920 6,1560 38,1240', '50,1920 36,1640 -6,1400', '16,1920 44,1780 96,1690'];
const FAR_RIDGES: readonly FarRidge[] = [
  ['-90,1200 30,1130 130,1190 220,1300 330,1340 470,1470', 1480, 0.08],
  ['420,1660 640,1500 760,1470 900,1340 1010,1370 1120,1270 1270,1330', 1640, 0.11],
  ['-90,1500 50,1420 170,1470 290,1450 440,1580 640,1690', 1700, 0.14],
  ['520,1730 700,1630 820,1640 960,1550 1080,1590 1270,1540', 1745, 0.18],
];

function paintSky(sheet: Sheet): void {
  paintGradedWash(sheet, -20, 860, mixPigments(SAP_GREEN, GAMBOGE, 0.3), 0.15);
  paintHighSun(sheet, { x: 310, y: 250, radius: 66, pigment: SUN_GOLD, density: 0.55 });
  paintMistBank(sheet, { x: 400, y: 318, radiusX: 260, radiusY: 44 });
  paintMistBank(sheet, { x: 960, y: 150, radiusX: 300, radiusY: 60 });
}

function paintDistance(sheet: Sheet): void {
  paintFarRidges(sheet, FAR_RIDGES, HILL_GREEN);
  paintGradedWash(sheet, 2560, 1500, MALACHITE, 0.2);
  paintDot(sheet, 660, 2020, 640, {
    aspect: 0.4,
    jitter: 0.04,
    pigment: LAKE_GREEN,
    density: 0.2,
    bleed: 50,
    softness: 1,
    mottle: 0.5,
  });
  paintLotusField(transformSheet(sheet, { x: -20, y: 1722 }), 420, 100);
  paintLotusField(transformSheet(sheet, { x: 1190, y: 1722, isMirrored: true }), 500, 96);
}

function paintWavelets(sheet: Sheet): void {
  const { random } = sheet;
  for (let index = 0; index < 36; index++) {
    const y = random(1770, 2520);
    const wavelet = transformSheet(sheet, { x: random(200, 1150), y, scale: (y - 1500) / 700 });
    const style =
      index % 3 === 0
        ? { width: 6, pigment: WHITE, opacity: 0.7 }
        : { width: random(10, 28), pigment: MALACHITE, density: 0.14 };
    paintStroke(wavelet, '-120,0 -50,-4 30,3 120,-2', {
      ...style,
      pressure: LEAF_PRESSURE,
      dryness: [0.1, 0.5],
      bleed: 3,
      softness: 0.3,
    });
  }
}

function paintReeds(sheet: Sheet): void {
  for (const reed of REEDS) {
    paintStroke(sheet, reed, {
      ...GREEN_LEAF,
      width: 15,
      opacity: 0.8,
      density: sheet.random(0.45, 0.8),
      pressure: [0.3, 0.7, 1, 0.7, 0.02],
      load: [0.5, 1.2, 1.3],
      side: 0.4,
      dryness: [0.3, 0.1, 0.4],
      bleed: 2,
    });
  }
}

function paintBoat(sheet: Sheet): void {
  paintReflection(sheet, 0, 6, 340, 60, HILL_GREEN, 0.3);
  paintSampan(transformSheet(sheet, { scale: 0.84 }), () => paintLotusPicker(sheet));
  paintStroke(sheet, '-190,0 -90,8 10,12 110,8 230,4', { ...WATERLINE, width: 18 });
}

function paintGooseAndDuckling(sheet: Sheet): void {
  const goose = transformSheet(sheet, { x: 710, y: 2116, scale: 0.92, seed: 6 });
  paintGoose(goose, { legs: 'paddling', headRotation: 0.5 });
  // A translucent layer of water covers the belly and the feet.
  paintWash(goose, `${GOOSE_WATERLINE} 240,90 0,140 -220,90`, {
    pigment: MALACHITE,
    density: 0.19,
    opacity: 0.62,
    rim: 0,
    halo: 0,
    mottle: 0.2,
  });
  paintRippleRings(goose, 18, 0.5);
  for (const ripple of [GOOSE_WATERLINE, '-70,66 20,76 110,68 200,44']) {
    paintStroke(goose, ripple, {
      ...WHITE_FILL,
      width: 8,
      opacity: 0.85,
      pressure: LEAF_PRESSURE,
      dryness: 0.2,
    });
  }

  const duckling = transformSheet(sheet, { x: 1040, y: 2140, scale: 0.95, seed: 7 });
  paintRippleRings(transformSheet(duckling, { scale: 0.36 }), 6, 0.7);
  paintDuckling(duckling);
  paintStroke(duckling, '-70,-2 -30,3 10,7 72,-3', { ...WATERLINE, width: 16 });
}

function paintForegroundLeaves(sheet: Sheet): void {
  const leaf = { ...GREEN_LEAF, aspect: 0.42, droop: 14, density: 0.62 };
  paintLotusLeaf(
    transformSheet(sheet, { x: 1090, y: 2420, scale: 1.2, rotation: -0.15, seed: 3 }),
    leaf,
  );
  paintLotusLeaf(
    transformSheet(sheet, { x: 90, y: 2470, scale: 1.05, rotation: 0.1, seed: 4 }),
    leaf,
  );
}

function paintDuckweed(sheet: Sheet): void {
  const { random } = sheet;
  for (const [x, y] of parsePoints('1150,1846 1130,1936 1020,1944 480,2440 700,2480')) {
    for (let count = 0; count < 12; count++) {
      paintDot(sheet, x + random(-80, 80), y + random(-18, 18), random(5, 11), {
        aspect: 0.5,
        pigment: mixPigments(SAP_GREEN, INK, random(0, 0.25)),
        density: random(0.3, 0.7),
        bleed: 2,
      });
    }
  }
}

function paintLotusLake(sheet: Sheet): void {
  paintSky(sheet);
  paintDistance(sheet);
  paintWavelets(transformSheet(sheet, { seed: 1 }));
  paintReeds(transformSheet(sheet, { seed: 5 }));
  paintBoat(transformSheet(sheet, { x: 965, y: 1880, scale: 0.7, seed: 2 }));
  paintDuckweed(transformSheet(sheet, { seed: 3 }));
  paintGooseAndDuckling(sheet);
  paintLotusClump(transformSheet(sheet, { seed: 4 }));
  paintForegroundLeaves(sheet);
}

export const artwork = defineBackdrop({ paint: paintLotusLake });
