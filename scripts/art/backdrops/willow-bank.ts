import { defineBackdrop } from '../engine/backdrop';
import { LEAF_PRESSURE, paintDot, paintStroke } from '../engine/brush';
import { GAMBOGE, INDIGO, INK, MALACHITE, SAP_GREEN, mixPigments } from '../engine/pigments';
import { transformSheet, type Sheet } from '../engine/sheet';
import { paintDistantEgret } from '../subjects/birds/distantEgret';
import { ORIOLE_PLUMAGE, paintSongbird } from '../subjects/birds/songbird';
import { paintSwallow } from '../subjects/birds/swallow';
import { paintMooringPost } from '../subjects/boats/mooringPost';
import { paintSampan, paintSampanCabin } from '../subjects/boats/sampan';
import { paintRiversideVillage } from '../subjects/buildings/riversideVillage';
import { paintFarRidges, type FarRidge } from '../subjects/landscape/farRidge';
import { paintGrassyBank } from '../subjects/landscape/grassyBank';
import { paintKite, paintKiteString } from '../subjects/objects/kite';
import { KITE_FLYER_HAND, paintKiteFlyer } from '../subjects/people/kiteFlyer';
import { paintSkyGlow } from '../subjects/sky/sun';
import type { Branch } from '../subjects/trees/bark';
import { paintWeepingWillow } from '../subjects/trees/weepingWillow';
import { paintWillowFrond } from '../subjects/trees/willowFrond';
import { paintReflection } from '../subjects/water/reflection';
import { paintGradedWash } from '../techniques/gradedWash';
import { paintInHaze } from '../techniques/haze';

const RIVER_BLUE = mixPigments(INDIGO, MALACHITE, 0.35);
/** Each frond as x and length. */
const HANGING_FRONDS = [
  [-30, 330],
  [20, 310],
  [80, 326],
  [140, 270],
  [205, 290],
  [275, 210],
  [360, 170],
  [440, 120],
];
const ORIOLE_BOUGH: Branch = ['-2,-100 44,-170 100,-222 160,-238 244,-262', 40];
const FAR_RIDGES: readonly FarRidge[] = [
  ['-90,1440 30,1350 110,1390 190,1510 280,1550 380,1700 520,1860', 1900, 0.12],
  ['600,1640 760,1470 850,1440 960,1250 1040,1280 1130,1170 1260,1300', 1620, 0.1],
  ['420,1960 560,1880 680,1870 800,1760 900,1620 990,1630 1090,1560 1260,1640', 1990, 0.165],
];

function paintSky(sheet: Sheet): void {
  paintGradedWash(sheet, -20, 820, RIVER_BLUE, 0.11);
  paintSkyGlow(sheet, { x: 660, y: 1680, radius: 420, pigment: GAMBOGE, density: 0.13 }, 0.5);
  paintInHaze(sheet, SAP_GREEN, 0.52, (layer) => {
    for (const [x, length] of HANGING_FRONDS) {
      paintWillowFrond(layer, {
        x,
        y: -50,
        length,
        sway: 16 + x * 0.1,
        density: layer.random(0.6, 1),
      });
    }
  });
  paintSwallow(transformSheet(sheet, { x: 470, y: 262, scale: 0.62, rotation: -0.3, seed: 1 }));
}

function paintHillsAndEgrets(sheet: Sheet): void {
  paintFarRidges(sheet, FAR_RIDGES, RIVER_BLUE);
  for (const [x, y, scale] of [
    [872, 1712, 0.8],
    [948, 1684, 0.72],
    [1020, 1656, 0.64],
    [1086, 1622, 0.56],
  ]) {
    paintDistantEgret(transformSheet(sheet, { x, y, scale, rotation: -0.3 }));
  }
}

function paintWillowWithOrioles(sheet: Sheet): void {
  paintWeepingWillow(transformSheet(sheet, { x: 62, y: 2196, scale: 1.15, seed: 4 }), 20, [
    ORIOLE_BOUGH,
  ]);
  const leftBird = transformSheet(sheet, { x: 190, y: 1924, scale: 0.38, rotation: -0.3 });
  const rightBird = transformSheet(sheet, {
    x: 286,
    y: 1904,
    scale: 0.35,
    rotation: 0.3,
    isMirrored: true,
  });
  for (const bird of [leftBird, rightBird]) paintSongbird(bird, ORIOLE_PLUMAGE, 'singing');
}

function paintMooredBoat(sheet: Sheet): void {
  paintReflection(sheet, 920, 2180, 340, 80, mixPigments(RIVER_BLUE, INK, 0.3), 0.3);
  const boat = transformSheet(sheet, { x: 920, y: 2174, scale: 0.8 });
  paintSampan(boat, () => paintSampanCabin(transformSheet(boat, { x: 20, scale: 0.84 }), 'dark'));
  paintStroke(sheet, '740,2172 830,2181 920,2185 1020,2181 1110,2172', {
    width: 18,
    pigment: RIVER_BLUE,
    density: 0.4,
    opacity: 1,
    side: -0.4,
    pressure: LEAF_PRESSURE,
    roughness: 3,
  });
  paintMooringPost(transformSheet(sheet, { x: 640, y: 2200 }), [92, -78]);
}

function paintRiver(sheet: Sheet): void {
  const { random } = sheet;
  paintGradedWash(sheet, 2560, 1640, RIVER_BLUE, 0.3);
  for (let count = 0; count < 16; count++) {
    const ripple = transformSheet(sheet, { x: random(480, 1080), y: random(2000, 2500) });
    paintStroke(ripple, `0,0 70,-3 ${random(140, 260)},1`, {
      width: random(3, 14),
      pigment: RIVER_BLUE,
      density: 0.18,
      pressure: LEAF_PRESSURE,
      dryness: 0.35,
    });
  }
}

function paintGirlWithKite(sheet: Sheet): void {
  const girl = transformSheet(sheet, { x: 490, y: 2200, scale: 0.74 });
  const kite = transformSheet(sheet, { x: 715, y: 1760, scale: 0.34, rotation: -0.35 });
  paintDot(girl, 0, 2, 80, {
    aspect: 0.13,
    pigment: MALACHITE,
    density: 0.3,
    bleed: 5,
    softness: 1,
  });
  paintKiteString(sheet, [
    girl.transformPoint(KITE_FLYER_HAND),
    [650, 1930],
    kite.transformPoint([0, 0]),
  ]);
  paintKite(kite);
  paintKiteFlyer(girl);
}

function paintWillowBank(sheet: Sheet): void {
  paintSky(sheet);
  paintRiver(transformSheet(sheet, { seed: 1 }));
  paintHillsAndEgrets(transformSheet(sheet, { seed: 2 }));
  paintRiversideVillage(transformSheet(sheet, { seed: 2 }));
  paintGrassyBank(transformSheet(sheet, { seed: 3 }));
  paintWillowWithOrioles(transformSheet(sheet, { seed: 4 }));
  paintMooredBoat(transformSheet(sheet, { seed: 5 }));
  paintGirlWithKite(transformSheet(sheet, { seed: 6 }));
}

export const artwork = defineBackdrop({ paint: paintWillowBank });
