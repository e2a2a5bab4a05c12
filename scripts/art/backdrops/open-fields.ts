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
import { parsePoints, sampleSpline } from '../engine/spline';
import { paintOx } from '../subjects/animals/ox';
import { paintBoulders, type Boulder } from '../subjects/landscape/boulder';
import { paintEarthBank } from '../subjects/landscape/earthBank';
import { paintFarRidges, type FarRidge } from '../subjects/landscape/farRidge';
import { paintMountain } from '../subjects/landscape/mountain';
import { paintFarmer } from '../subjects/people/farmer';
import { paintHerdBoy } from '../subjects/people/herdBoy';
import { paintCropField, type CropField } from '../subjects/plants/cropField';
import { paintGrassTuft, paintTallGrass } from '../subjects/plants/grass';
import { paintMillet } from '../subjects/plants/millet';
import { paintHighSun } from '../subjects/sky/sun';
import { paintShadeTree } from '../subjects/trees/shadeTree';
import { paintGradedWash } from '../techniques/gradedWash';
import { paintGroundShadow } from '../techniques/groundShadow';
import { paintGroundFold } from '../techniques/terrainMarks';

const RIPE_GOLD = mixPigments(GAMBOGE, OCHRE, 0.15);
const SUN_GOLD = mixPigments(GAMBOGE, ORANGE, 0.2);
const HILL_GREEN = mixPigments(MALACHITE, INDIGO, 0.4);

const FIELDS: readonly CropField[] = [
  {
    farEdge: '-40,1752 240,1730 560,1756 860,1790',
    nearEdge: '-40,1830 240,1800 560,1820 860,1830',
    pigment: RIPE_GOLD,
    rowCount: 3,
  },
  {
    farEdge: '440,1810 720,1764 980,1742 1210,1752',
    nearEdge: '440,1880 720,1860 980,1832 1210,1836',
    pigment: RIPE_GOLD,
    rowCount: 4,
  },
  {
    farEdge: '-40,1812 200,1796 460,1816 760,1890',
    nearEdge: '-40,1960 200,1950 460,1966 760,1990',
    pigment: SAP_GREEN,
    rowCount: 4,
  },
  {
    farEdge: '700,1890 850,1848 1020,1836 1210,1846',
    nearEdge: '700,2040 850,2030 1020,2030 1210,2050',
    pigment: SAP_GREEN,
    rowCount: 4,
  },
];
const PADDY_OUTLINE = '-20,2310 380,2300 560,2270 1190,2240 1190,2560 -20,2560';
const SEEDLING_ROWS = [
  '640,2376 820,2350 1000,2346',
  '520,2450 740,2432 940,2424',
  '560,2526 720,2514 880,2504',
];
const FURROWS = [
  '800,2186 900,2176 1040,2204',
  '900,2130 1040,2112 1200,2124',
  '-20,2200 100,2180 240,2196',
  '250,2204 460,2192 700,2196',
];
const CROP_ROOTS = '756,2200 900,2206 1146,2196 800,2110 1140,2112';
const SHADOWS = ['270,2196 480,2196 730,2186', '940,2182 1040,2184 1150,2182'];
const BOULDERS: readonly Boulder[] = [
  [70, 2550, 360, 220],
  [290, 2560, 260, 120],
];
const FAR_RIDGES: readonly FarRidge[] = [
  ['-90,1330 40,1260 150,1310 260,1420 380,1450 560,1580', 1560, 0.07],
  ['420,1640 640,1530 800,1490 950,1400 1080,1420 1260,1500', 1680, 0.08],
  ['-80,1600 120,1540 300,1570 460,1650 700,1740', 1780, 0.12],
];

function paintSky(sheet: Sheet): void {
  paintGradedWash(sheet, -20, 1000, GAMBOGE, 0.15);
  paintHighSun(sheet, { x: 985, y: 470, radius: 86, pigment: SUN_GOLD, density: 0.42 });
  paintFarRidges(sheet, FAR_RIDGES, HILL_GREEN);
  paintMountain(
    sheet,
    '560,1800 700,1736 790,1700 890,1724 1020,1696 1140,1710 1280,1700',
    1860,
    0.6,
  );
}

function paintFields(sheet: Sheet): void {
  for (const field of FIELDS) paintCropField(sheet, field);
}

function paintPaddy(sheet: Sheet): void {
  paintWash(sheet, PADDY_OUTLINE, {
    isPolygon: true,
    pigment: HILL_GREEN,
    density: 0.19,
    opacity: 1,
    mottle: 0.6,
    granulation: 0.04,
  });
  for (const [rowIndex, row] of SEEDLING_ROWS.entries()) {
    for (const [x, y] of sampleSpline(parsePoints(row), 90)) {
      const seedling = transformSheet(sheet, { x, y, scale: 0.8 + rowIndex * 0.15 });
      paintGroundShadow(seedling, '-34,2 0,4 44,2', { width: 12, pigment: HILL_GREEN });
      paintGrassTuft(seedling, 60, 4, 1.1);
    }
  }
  paintEarthBank(sheet, '660,2250 820,2226 1000,2240 1280,2206', 56);
  paintEarthBank(sheet, '-100,2270 160,2290 380,2280 540,2246 760,2250', 88);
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
  paintGroundFold(sheet, '120,2070 400,2050 700,2060 900,2040 1230,2030', SAP_GREEN);
  for (const furrow of FURROWS) paintGroundFold(sheet, furrow, OCHRE);
  for (const shadow of SHADOWS) {
    paintGroundShadow(sheet, shadow, { density: 0.45, pigment: mixPigments(OCHRE, INK, 0.4) });
  }
}

function paintForeground(sheet: Sheet): void {
  for (const [x, y] of parsePoints(CROP_ROOTS)) {
    paintGrassTuft(transformSheet(sheet, { x, y }), 62, 5, 1.2);
  }
  paintBoulders(sheet, BOULDERS);
  paintTallGrass(sheet, '940,2570 1200,2540', 170, 1.2);
  for (const [x, y, scale, rotation] of [
    [1196, 2570, 0.8, 0.04],
    [1090, 2600, 0.76, -0.08],
  ]) {
    paintMillet(transformSheet(sheet, { x, y, scale, rotation }));
  }
}

function paintOpenFields(sheet: Sheet): void {
  paintSky(sheet);
  paintGradedWash(sheet, 2560, 1500, mixPigments(SAP_GREEN, GAMBOGE, 0.25), 0.26);
  paintFields(transformSheet(sheet, { seed: 1 }));
  paintRoad(transformSheet(sheet, { seed: 2 }));
  paintPaddy(transformSheet(sheet, { seed: 8 }));
  paintShadeTree(transformSheet(sheet, { seed: 3 }));
  paintFarmer(transformSheet(sheet, { x: 1010, y: 2178, scale: 1.36, seed: 4 }));
  const ox = transformSheet(sheet, { x: 480, y: 2192, scale: 0.98, seed: 5 });
  paintOx(ox, { x: -192, y: -222, rotation: 0.1, scale: 0.98, seed: 2 });
  paintHerdBoy(transformSheet(ox, { x: 44, y: -250, seed: 6 }));
  paintForeground(transformSheet(sheet, { seed: 7 }));
}

export const artwork = defineBackdrop({ paint: paintOpenFields });
