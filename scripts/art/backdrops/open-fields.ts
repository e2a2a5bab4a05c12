import { defineBackdrop } from '../engine/backdrop';
import { paintWash } from '../engine/brush';
import {
  GAMBOGE,
  INDIGO,
  INK,
  MALACHITE,
  OCHRE,
  ORANGE,
  SAP_GREEN,
  mixPigments,
} from '../engine/pigments';
import { transformSheet, type Sheet } from '../engine/sheet';
import { paintOx } from '../subjects/animals/ox';
import { paintFarRidges, type FarRidge } from '../subjects/landscape/farRidge';
import { paintFarmer } from '../subjects/people/farmer';
import { paintHerdBoy } from '../subjects/people/herdBoy';
import { paintCropField, type CropField } from '../subjects/plants/cropField';
import { paintTallGrass } from '../subjects/plants/grass';
import { paintMillet } from '../subjects/plants/millet';
import { paintShrub } from '../subjects/plants/shrub';
import { paintHighSun } from '../subjects/sky/sun';
import { paintShadeTree } from '../subjects/trees/shadeTree';
import { paintGradedWash } from '../techniques/gradedWash';
import { paintGroundShadow } from '../techniques/groundShadow';

const RIPE_GOLD = mixPigments(GAMBOGE, OCHRE, 0.15);
const SUN_GOLD = mixPigments(GAMBOGE, ORANGE, 0.2);
const HILL_GREEN = mixPigments(MALACHITE, INDIGO, 0.4);

const FIELDS: readonly CropField[] = [
  {
    farEdge: '-40,1752 240,1730 560,1756 860,1790',
    nearEdge: '-40,1830 240,1800 560,1820 860,1830',
    pigment: RIPE_GOLD,
    rowCount: 3,
    plantHeight: 0,
  },
  {
    farEdge: '440,1810 720,1764 980,1742 1210,1752',
    nearEdge: '440,1880 720,1860 980,1832 1210,1836',
    pigment: RIPE_GOLD,
    rowCount: 4,
    plantHeight: 0,
  },
  {
    farEdge: '-40,1812 200,1796 460,1816 760,1890',
    nearEdge: '-40,1960 200,1950 460,1966 760,1990',
    pigment: SAP_GREEN,
    rowCount: 4,
    plantHeight: 0,
  },
  {
    farEdge: '700,1890 850,1848 1020,1836 1210,1846',
    nearEdge: '700,2040 850,2030 1020,2030 1210,2050',
    pigment: SAP_GREEN,
    rowCount: 4,
    plantHeight: 30,
  },
];
/** x, y and scale. */
const HEDGES = [
  [1110, 1730, 0.38],
  [1072, 1736, 0.24],
];
const FAR_RIDGES: readonly FarRidge[] = [
  ['-90,1330 40,1260 150,1310 260,1420 380,1450 560,1580', 1560, 0.07],
  ['420,1640 640,1530 800,1490 950,1400 1080,1420 1260,1500', 1680, 0.08],
  ['-80,1600 120,1540 300,1570 460,1650 700,1740', 1780, 0.12],
  ['600,1790 780,1706 900,1712 1060,1684 1260,1700', 1810, 0.32],
];

function paintSky(sheet: Sheet): void {
  paintGradedWash(sheet, -20, 1000, GAMBOGE, 0.15);
  paintHighSun(sheet, { x: 985, y: 470, radius: 86, pigment: SUN_GOLD, density: 0.42 });
  paintFarRidges(sheet, FAR_RIDGES, HILL_GREEN);
}

function paintFields(sheet: Sheet): void {
  for (const [x, y, scale] of HEDGES) {
    paintShrub(transformSheet(sheet, { x, y, scale }));
  }
  for (const field of FIELDS) paintCropField(sheet, field);
}

function paintRoad(sheet: Sheet): void {
  const farVerge = '-60,2150 240,2110 560,2084 900,2090 1230,2060';
  const nearVerge = '1230,2120 940,2200 600,2262 240,2290 -60,2350';
  paintWash(sheet, `${farVerge} ${nearVerge}`, {
    pigment: mixPigments(OCHRE, GAMBOGE, 0.3),
    density: 0.14,
    opacity: 1,
    bleed: 8,
    softness: 0.5,
    roughness: 10,
    mottle: 0.8,
  });
  paintTallGrass(sheet, farVerge, 56, 0.42);
  paintTallGrass(sheet, '900,2226 600,2276 240,2300', 70, 0.6);
  paintGroundShadow(sheet, '320,2196 560,2192 830,2176', {
    width: 44,
    pigment: mixPigments(OCHRE, INK, 0.4),
  });
}

function paintForeground(sheet: Sheet): void {
  paintTallGrass(sheet, '-40,2390 100,2400 260,2470', 230, 0.8);
  paintTallGrass(sheet, '-40,2540 300,2560 700,2590 1200,2540', 220, 1.2);
  for (const [x, y, scale, rotation] of [
    [1206, 2470, 1.05, 0.04],
    [1090, 2520, 1, -0.08],
  ]) {
    paintMillet(transformSheet(sheet, { x, y, scale, rotation }));
  }
}

function paintOpenFields(sheet: Sheet): void {
  paintSky(sheet);
  paintGradedWash(sheet, 2560, 1500, mixPigments(SAP_GREEN, GAMBOGE, 0.25), 0.26);
  paintFields(transformSheet(sheet, { seed: 1 }));
  paintRoad(transformSheet(sheet, { seed: 2 }));
  paintShadeTree(transformSheet(sheet, { seed: 3 }));
  paintFarmer(transformSheet(sheet, { x: 1030, y: 1976, scale: 0.82, seed: 4 }));
  const ox = transformSheet(sheet, { x: 540, y: 2192, scale: 1.13, seed: 5 });
  paintOx(ox, { x: -192, y: -222, rotation: 0.1, scale: 0.98, seed: 2 });
  paintHerdBoy(transformSheet(ox, { x: 44, y: -250, seed: 6 }));
  paintForeground(transformSheet(sheet, { seed: 7 }));
}

export const artwork = defineBackdrop({ paint: paintOpenFields });
