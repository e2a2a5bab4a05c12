import { defineBackdrop } from '../engine/backdrop';
import { INDIGO, MALACHITE, OCHRE, ORANGE, createPigment, mixPigments } from '../engine/pigments';
import { transformSheet, type Sheet } from '../engine/sheet';
import { paintDistantBird } from '../subjects/birds/distantBird';
import { paintCliffs, type Cliff } from '../subjects/landscape/cliff';
import { paintFarRidge } from '../subjects/landscape/farRidge';
import { paintMountain, type MountainPalette } from '../subjects/landscape/mountain';
import { paintHermitPupil } from '../subjects/people/hermitPupil';
import { paintMistBank } from '../subjects/sky/mist';
import { paintScrollCloud } from '../subjects/sky/scrollCloud';
import { paintLowSun, paintSkyGlow } from '../subjects/sky/sun';
import { paintPine } from '../subjects/trees/pine';
import { paintPlungePool } from '../subjects/water/plungePool';
import { paintWaterfall } from '../subjects/water/waterfall';
import { paintGradedWash } from '../techniques/gradedWash';
import { paintInHaze } from '../techniques/haze';
import { createVerseMask } from '../techniques/verseMask';

const AZURITE = createPigment(76, 124, 180);
const SKY_BLUE = createPigment(96, 146, 236);
const LILAC = createPigment(156, 120, 226);
const BLUE_ROCK: MountainPalette = {
  base: mixPigments(LILAC, INDIGO, 0.4),
  slope: mixPigments(AZURITE, MALACHITE, 0.35),
  summit: AZURITE,
};
const MOSSY_ROCK: MountainPalette = {
  base: mixPigments(OCHRE, INDIGO, 0.4),
  slope: mixPigments(MALACHITE, AZURITE, 0.35),
  summit: mixPigments(MALACHITE, INDIGO, 0.45),
};
const WATERFALL_WALL = { baseY: 2200, mistHeight: 120, strength: 0.9, palette: BLUE_ROCK };
const WATERFALL_CLIFFS: Cliff[] = [
  {
    ...WATERFALL_WALL,
    skyline: '470,2160 505,2040 550,2000 570,1900 620,1866 690,1880 720,1990 700,2180',
    facing: -1,
  },
  {
    ...WATERFALL_WALL,
    skyline: '830,2180 820,2020 850,1960 920,1950 960,2010 1020,2040 1080,2170',
    facing: 1,
    strength: 1.05,
  },
];
const SKYLINES = {
  leftFar: '-90,1200 10,1040 70,1070 130,980 200,1100 290,1170 400,1380',
  leftMiddle: '-90,1480 30,1330 110,1380 190,1300 260,1420 340,1500 470,1700',
  leftValley: '-90,2040 60,1960 170,2010 300,1985 420,1930 500,1990 620,2080',
  lookout: '-90,2130 40,2146 160,2172 300,2180 410,2192 455,2280 520,2390 640,2560',
  mainPeak:
    '330,1760 480,1420 570,1330 630,1130 700,1040 770,1105 840,1060 900,1200 980,1270 1050,1450 1260,1660',
  buttress:
    '400,2080 500,1900 560,1790 620,1760 670,1712 720,1750 780,1800 830,1770 880,1745 930,1800 990,1860 1120,2060',
  rightFar: '880,1250 1000,1010 1060,980 1120,830 1180,860 1260,980',
  rightMiddle: '900,1960 1020,1790 1100,1740 1146,1640 1180,1570 1260,1600',
  rightNear: '860,2560 960,2370 1020,2310 1075,2150 1140,2100 1260,2160',
};
const BIRDS = [
  { x: 920, y: 386, scale: 0.7 },
  { x: 1024, y: 380, scale: 0.58 },
  { x: 1096, y: 360, scale: 0.46 },
];

function paintSky(sheet: Sheet): void {
  paintGradedWash(sheet, -20, 900, mixPigments(SKY_BLUE, LILAC, 0.25), 0.18);
  paintSkyGlow(sheet, { x: 740, y: 1100, radius: 440, pigment: LILAC, density: 0.1 });
  paintSkyGlow(sheet, { x: 160, y: 510, radius: 240, pigment: ORANGE, density: 0.07 });
  paintLowSun(sheet, { x: 160, y: 510, radius: 70, pigment: ORANGE, density: 0.32 });
  paintScrollCloud(transformSheet(sheet, { x: 130, y: 590, scale: 0.72 }), LILAC, 0.24);
  // Hazy birds keep a long title legible.
  paintInHaze(sheet, AZURITE, 0.22, (layer) => {
    for (const bird of BIRDS) paintDistantBird(transformSheet(layer, { ...bird, rotation: -0.35 }));
  });
}

function paintFarPeaks(sheet: Sheet): void {
  paintFarRidge(sheet, SKYLINES.leftFar, 1400, 0.1, AZURITE);
  paintFarRidge(sheet, SKYLINES.rightFar, 1280, 0.1, AZURITE);
  paintInHaze(sheet, SKY_BLUE, 0.2, (layer) => {
    paintMountain(layer, SKYLINES.mainPeak, 2150, 0.85, BLUE_ROCK);
    paintMountain(layer, SKYLINES.leftMiddle, 1760, 0.7, BLUE_ROCK);
  });
  paintMistBank(sheet, { x: 480, y: 1590, radiusX: 280, radiusY: 64 });
  paintFarRidge(sheet, SKYLINES.leftValley, 2180, 0.2, AZURITE);
}

function paintRockWalls(sheet: Sheet): void {
  paintFarRidge(transformSheet(sheet, { seed: 1 }), SKYLINES.rightMiddle, 2100, 0.5, AZURITE);
  paintMountain(transformSheet(sheet, { seed: 2 }), SKYLINES.buttress, 2200, 0.68, BLUE_ROCK);
  paintCliffs(sheet, WATERFALL_CLIFFS);
}

function paintFalls(sheet: Sheet): void {
  const strands = { density: 0.65, strandMask: createVerseMask(0.17) };
  paintWaterfall(sheet, {
    ...strands,
    leftEdge: '762,1096 770,1130 776,1240 772,1430',
    rightEdge: '780,1092 802,1124 820,1240 834,1430',
    strandCount: 5,
  });
  paintWaterfall(sheet, {
    ...strands,
    leftEdge: '778,1410 748,1460 732,1600 718,1790 700,1980 676,2170',
    rightEdge: '826,1410 816,1470 816,1600 826,1790 842,1980 864,2170',
    strandCount: 13,
  });
  paintMistBank(sheet, { x: 950, y: 1404, radiusX: 290, radiusY: 50 });
  paintPlungePool(sheet, 770, 2160);
}

function paintForeground(sheet: Sheet): void {
  paintMountain(transformSheet(sheet, { seed: 8 }), SKYLINES.rightNear, 2680, 1, BLUE_ROCK);
  paintPine(transformSheet(sheet, { x: 92, y: 2160, scale: 1.18, seed: 5 }));
  paintMountain(transformSheet(sheet, { seed: 6 }), SKYLINES.lookout, 2620, 0.95, MOSSY_ROCK);
  paintHermitPupil(transformSheet(sheet, { x: 280, y: 2181, scale: 1.28, seed: 7 }));
  paintMistBank(sheet, { x: 240, y: 2510, radiusX: 560, radiusY: 130 });
  paintMistBank(sheet, { x: 1020, y: 2540, radiusX: 420, radiusY: 100 });
}

function paintMistyPeaks(sheet: Sheet): void {
  paintSky(transformSheet(sheet, { seed: 1 }));
  paintFarPeaks(transformSheet(sheet, { seed: 2 }));
  paintRockWalls(sheet);
  paintFalls(transformSheet(sheet, { seed: 3 }));
  paintForeground(sheet);
}

export const artwork = defineBackdrop({ paint: paintMistyPeaks });
