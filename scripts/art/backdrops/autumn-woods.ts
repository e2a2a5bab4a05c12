import { defineBackdrop } from '../engine/backdrop';
import { paintDot, paintStroke } from '../engine/brush';
import {
  BLUE_INK,
  GAMBOGE,
  INDIGO,
  INK,
  MALACHITE,
  OCHRE,
  ORANGE,
  ROUGE,
  SAP_GREEN,
  VERMILION,
  mixPigments,
} from '../engine/pigments';
import { transformSheet, type Sheet } from '../engine/sheet';
import { parsePoints } from '../engine/spline';
import { paintDeer } from '../subjects/animals/deer';
import { paintCottage } from '../subjects/buildings/cottage';
import { paintFarRidges, type FarRidge } from '../subjects/landscape/farRidge';
import { paintMountain, type MountainPalette } from '../subjects/landscape/mountain';
import { paintStoneSteps } from '../subjects/landscape/stoneSteps';
import { paintBambooStand } from '../subjects/plants/bambooStand';
import { paintTallGrass } from '../subjects/plants/grass';
import { paintMistBank } from '../subjects/sky/mist';
import { paintSkyGlow } from '../subjects/sky/sun';
import { paintAutumnGrove } from '../subjects/trees/autumnGrove';
import { paintMaple, paintMapleBough } from '../subjects/trees/maple';
import { paintMapleLeaf } from '../subjects/trees/mapleLeaf';
import { paintGradedWash } from '../techniques/gradedWash';

const AMBER = mixPigments(GAMBOGE, OCHRE, 0.55);
const DUSK_VIOLET = mixPigments(mixPigments(INDIGO, INK, 0.1), ROUGE, 0.2);
const SLOPE: MountainPalette = {
  base: AMBER,
  slope: mixPigments(AMBER, MALACHITE, 0.3),
  summit: BLUE_INK,
};
const MOSSY_ROCK: MountainPalette = {
  base: OCHRE,
  slope: mixPigments(SAP_GREEN, INK, 0.12),
  summit: mixPigments(SAP_GREEN, GAMBOGE, 0.25),
};
const DARK_MOSS = mixPigments(mixPigments(SAP_GREEN, AMBER, 0.45), INK, 0.2);

const STONE_PATH = '420,1758 440,1810 350,1890 340,1980 430,2110 490,2280 560,2560';
/** x, y, scale and density. */
const FALLING_LEAVES = [
  [1144, 830, 0.5, 0.7],
  [1142, 1120, 0.45, 0.7],
  [560, 1982, 0.5, 0.9],
  [420, 2150, 0.5, 0.9],
  [560, 2330, 0.6, 0.9],
  [900, 2216, 0.4, 0.8],
  [130, 2420, 0.66, 0.8],
  [210, 2456, 0.56, 0.6],
  [330, 2490, 0.74, 0.9],
  [770, 2470, 0.72, 0.9],
  [850, 2430, 0.54, 0.6],
  [1040, 2400, 0.6, 0.8],
];
const FAR_RIDGES: readonly FarRidge[] = [
  ['-90,1080 10,1010 70,1060 120,1200 190,1250 260,1400 400,1520', 1540, 0.085],
  ['560,1560 720,1350 800,1330 900,1170 970,1150 1060,1290 1260,1400', 1580, 0.085],
  [
    '-90,1800 80,1640 230,1560 320,1520 410,1410 460,1384 530,1440 590,1446 670,1560 860,1800',
    1900,
    0.13,
  ],
  ['700,1900 860,1700 980,1640 1060,1560 1130,1570 1260,1480', 2000, 0.13],
  ['520,2140 660,2050 780,1990 880,2010 1000,1950 1120,1990 1260,1960', 2260, 0.24],
];

function paintDistance(sheet: Sheet): void {
  paintSkyGlow(sheet, { x: 820, y: 1640, radius: 300, pigment: AMBER, density: 0.14 }, 0.7);
  paintFarRidges(sheet, FAR_RIDGES, DUSK_VIOLET);
  paintAutumnGrove(sheet, '1150,2150 1090,2170 916,2186', 0.95, 0.6);
  paintMountain(
    sheet,
    '40,2120 170,1950 270,1800 400,1750 500,1800 570,1910 700,2060',
    2160,
    0.55,
    SLOPE,
  );
  paintAutumnGrove(sheet, '322,1770 480,1776', 0.5, 0.9);
  paintCottage(transformSheet(sheet, { x: 400, y: 1756, scale: 0.34 }), 170, 105);
  paintMistBank(sheet, { x: 540, y: 1780, radiusX: 120, radiusY: 30 });
  paintMistBank(sheet, { x: 270, y: 1800, radiusX: 130, radiusY: 44 });
}

function paintPath(sheet: Sheet): void {
  paintStroke(sheet, STONE_PATH, {
    width: 620,
    pigment: mixPigments(MOSSY_ROCK.slope, OCHRE, 0.3),
    density: 0.32,
    pressure: [0.1, 0.3, 0.65, 1],
    bleed: 24,
    softness: 0.9,
    roughness: 14,
    mottle: 0.7,
    streak: 0,
    granulation: 0.03,
  });
  paintAutumnGrove(sheet, '296,1880 270,1985', 0.7, 0.95);
  paintStoneSteps(sheet, STONE_PATH, 0.2, 1.75);
  paintAutumnGrove(sheet, '470,1960 510,2030 290,2190', 0.9, 0.95);
}

function paintRocks(sheet: Sheet): void {
  paintMountain(
    sheet,
    '-90,2180 30,2120 130,2136 200,2196 270,2226 360,2380',
    2420,
    0.9,
    MOSSY_ROCK,
  );
  paintMountain(
    sheet,
    '540,2400 610,2280 670,2200 760,2180 900,2184 1020,2160 1130,2130 1260,2180',
    2440,
    0.9,
    MOSSY_ROCK,
  );
  for (const [x, y] of parsePoints('20,2440 150,2510 930,2500 1130,2440')) {
    paintDot(sheet, x, y, 220, {
      aspect: 0.55,
      pigment: DARK_MOSS,
      density: 0.66,
      opacity: 0.95,
      bleed: 30,
      softness: 1,
      mottle: 0.6,
      granulation: 0.03,
    });
  }
  paintTallGrass(sheet, '-20,2520 200,2550', 124, 0.7);
  paintTallGrass(sheet, '1000,2550 1190,2510', 131, 0.7);
}

function paintLateLight(sheet: Sheet): void {
  for (const ray of ['540,1880 700,2200', '680,1880 860,2200']) {
    paintStroke(sheet, ray, {
      width: 84,
      pigment: GAMBOGE,
      density: 0.16,
      pressure: [0.4, 1],
      load: [0, 1],
      opacity: 0.35,
      bleed: 10,
      softness: 1,
      granulation: 0.03,
    });
  }
  paintDot(sheet, 790, 2208, 140, {
    aspect: 0.2,
    pigment: mixPigments(GAMBOGE, SAP_GREEN, 0.45),
    density: 0.5,
    opacity: 0.7,
    bleed: 12,
    softness: 1,
    granulation: 0.04,
  });
}

function paintFallingLeaves(sheet: Sheet): void {
  for (const [x, y, scale, density] of FALLING_LEAVES) {
    const leaf = transformSheet(sheet, { x, y, scale, rotation: sheet.random(0, 2 * Math.PI) });
    paintMapleLeaf(leaf, mixPigments(VERMILION, ORANGE, sheet.random(0, 0.8)), density);
  }
}

function paintAutumnWoods(sheet: Sheet): void {
  paintGradedWash(sheet, -20, 800, OCHRE, 0.13);
  paintGradedWash(sheet, 2560, 1600, AMBER, 0.16);
  paintDistance(transformSheet(sheet, { seed: 1 }));
  paintPath(transformSheet(sheet, { seed: 3 }));
  paintMaple(transformSheet(sheet, { seed: 4 }));
  paintBambooStand(transformSheet(sheet, { seed: 5 }));
  paintRocks(transformSheet(sheet, { seed: 6 }));
  paintLateLight(transformSheet(sheet, { seed: 2 }));
  paintDeer(transformSheet(sheet, { x: 776, y: 2216, scale: 1, seed: 7 }));
  paintFallingLeaves(transformSheet(sheet, { seed: 8 }));
  paintMapleBough(transformSheet(sheet, { seed: 9 }));
}

export const artwork = defineBackdrop({ paint: paintAutumnWoods });
