import { defineBackdrop } from '../engine/backdrop';
import { LEAF_PRESSURE, paintDot, paintStroke } from '../engine/brush';
import { lerp, smoothstep } from '../engine/math';
import {
  GAMBOGE,
  INDIGO,
  MALACHITE,
  OCHRE,
  ORANGE,
  ROUGE,
  SAP_GREEN,
  VERMILION,
  WHITE,
  mixPigments,
} from '../engine/pigments';
import { transformSheet, type Sheet } from '../engine/sheet';
import { paintBoatman } from '../subjects/boatman';
import { paintBreakingWave } from '../subjects/breakingWave';
import { paintDistantBird } from '../subjects/distantBird';
import { paintFarRidge } from '../subjects/farRidge';
import { paintGradedWash } from '../subjects/gradedWash';
import { paintMountain, type MountainPalette } from '../subjects/mountain';
import { paintPeachTree } from '../subjects/peachTree';
import { paintPoet } from '../subjects/poet';
import { paintReflection } from '../subjects/reflection';
import { paintRiverJunk } from '../subjects/riverJunk';
import { paintSandbar } from '../subjects/sandbar';
import { paintStoneTerrace } from '../subjects/stoneTerrace';
import { paintSwell } from '../subjects/swell';
import { paintTower } from '../subjects/tower';

const HORIZON_Y = 1880;
const RIVER_BLUE = mixPigments(INDIGO, MALACHITE, 0.18);
const DUSK_VIOLET = mixPigments(INDIGO, ROUGE, 0.25);
const SUNSET_RED = mixPigments(ORANGE, VERMILION, 0.3);
const SUNLIT_ROCK: MountainPalette = {
  base: OCHRE,
  slope: mixPigments(OCHRE, INDIGO, 0.3),
  summit: mixPigments(SAP_GREEN, INDIGO, 0.3),
};
const CLOUD_STREAKS = [
  '-80,420 200,390 520,410',
  '60,470 300,455 620,470',
  '640,760 900,730 1260,750',
  '820,810 1020,795 1260,810',
  '-80,1130 140,1105 400,1120',
  '560,1530 860,1500 1240,1515',
  '440,1610 700,1592 1020,1606',
];
const BIRDS = [
  { x: 610, y: 1765, scale: 0.62 },
  { x: 684, y: 1725, scale: 0.52 },
  { x: 716, y: 1786, scale: 0.42 },
];

function paintSunset(sheet: Sheet): void {
  paintGradedWash(sheet, -20, 900, mixPigments(ORANGE, GAMBOGE, 0.3), 0.15);
  paintDot(sheet, 760, 1720, 620, {
    aspect: 0.36,
    pigment: GAMBOGE,
    density: 0.2,
    bleed: 90,
    softness: 1,
  });
  paintDot(sheet, 900, 1780, 330, {
    aspect: 0.36,
    pigment: SUNSET_RED,
    density: 0.14,
    bleed: 60,
    softness: 1,
  });
  for (const streak of CLOUD_STREAKS) {
    paintStroke(sheet, streak, {
      width: sheet.random(40, 64),
      pigment: SUNSET_RED,
      density: 0.065,
      pressure: LEAF_PRESSURE,
      side: 0.6,
      dryness: [0.1, 0.4],
      bleed: 9,
      softness: 0.5,
      roughness: 6,
    });
  }
  paintDot(sheet, 890, 1785, 80, {
    jitter: 0.008,
    pigment: VERMILION,
    density: 0.9,
    bleed: 6,
    halo: 0.14,
    mottle: 0.4,
    mask: (x, y) => smoothstep(1850, 1730, y + 0.3 * (x - 890)),
  });
}

function paintFarShores(sheet: Sheet): void {
  paintFarRidge(
    sheet,
    '-90,1420 20,1330 100,1380 170,1370 270,1500 360,1530 480,1680',
    1700,
    0.1,
    DUSK_VIOLET,
  );
  paintFarRidge(
    sheet,
    '-90,1640 30,1570 130,1630 230,1610 380,1740 480,1770 640,1880',
    1900,
    0.14,
    DUSK_VIOLET,
  );
  paintFarRidge(sheet, '930,1800 1030,1660 1090,1650 1150,1570 1260,1600', 1830, 0.15, DUSK_VIOLET);
  paintFarRidge(
    sheet,
    '730,1890 830,1846 900,1826 960,1780 1020,1790 1110,1722 1180,1750 1260,1790',
    1915,
    0.55,
    DUSK_VIOLET,
  );
}

/** Paints one row of waves per entry of `troughYs`, larger and darker with nearness. */
function paintWaves(sheet: Sheet, troughYs: readonly number[]): void {
  for (const troughY of troughYs) {
    const nearness = (troughY - HORIZON_Y) / (sheet.height - HORIZON_Y);
    paintSwell(transformSheet(sheet, { seed: troughY }), {
      troughY,
      height: lerp(2, 72, nearness),
      wavelength: lerp(90, 430, nearness),
      pigment: RIVER_BLUE,
      density: lerp(0.07, 0.5, nearness),
    });
  }
}

function paintRiverbanks(sheet: Sheet): void {
  paintMountain(
    transformSheet(sheet, { seed: 1 }),
    '960,1935 1040,1890 1090,1884 1140,1840 1260,1860',
    1965,
    0.4,
    SUNLIT_ROCK,
  );
  paintSandbar(transformSheet(sheet, { seed: 2 }), 950, 1944, 300);
  paintDot(sheet, 150, 2040, 400, {
    aspect: 0.42,
    pigment: GAMBOGE,
    density: 0.03,
    opacity: 1,
    bleed: 40,
    softness: 1,
    jitter: 0.04,
  });
  paintFarRidge(
    transformSheet(sheet, { seed: 3 }),
    '-90,1800 20,1740 90,1790 170,1830 300,1810 440,1870 520,1880 640,1935',
    1990,
    0.4,
    RIVER_BLUE,
  );
}

function paintFisherman(sheet: Sheet): void {
  paintBoatman(transformSheet(sheet, { x: -96, y: -8, scale: 0.62 }));
}

function paintTowerBank(sheet: Sheet): void {
  paintPeachTree(transformSheet(sheet, { x: 60, y: 2110, scale: 0.7, seed: 3 }), [
    ['-10,30 12,-40 -10,-100 4,-150', 28],
    ['10,-50 56,-70 84,-120', 13],
    ['-8,-96 -56,-130 -80,-190', 13],
    ['0,-140 -26,-200 -14,-270', 11],
    ['0,-136 40,-180 52,-240', 11],
  ]);
  paintStoneTerrace(transformSheet(sheet, { x: 345, y: 2112, seed: 4 }), 215, 100);
  paintTower(transformSheet(sheet, { x: 285, y: 2114, seed: 5 }));
  paintPoet(transformSheet(sheet, { x: 514, y: 2113, scale: 0.76, seed: 6 }));
  paintMountain(
    transformSheet(sheet, { seed: 6 }),
    '-90,2110 30,2090 120,2130 190,2150 280,2195 400,2190 480,2160 570,2172 590,2250 625,2300 640,2420 720,2560',
    2900,
    0.8,
    SUNLIT_ROCK,
  );
  paintMountain(
    transformSheet(sheet, { seed: 11 }),
    '-90,2330 40,2290 140,2330 220,2400 320,2410 400,2480 520,2580',
    2680,
    1.1,
    SUNLIT_ROCK,
  );
}

function paintGreatRiver(sheet: Sheet): void {
  paintSunset(transformSheet(sheet, { seed: 1 }));
  paintFarShores(transformSheet(sheet, { seed: 2 }));
  for (const bird of BIRDS) paintDistantBird(transformSheet(sheet, { ...bird, rotation: -0.2 }));
  paintWaves(sheet, [1892, 1908, 1928, 1952, 1982, 2018, 2060, 2108]);
  paintReflection(sheet, 900, 1900, 130, 120, SUNSET_RED, 0.35);
  paintRiverbanks(sheet);
  paintReflection(sheet, 800, 2106, 190, 30, RIVER_BLUE, 0.3);
  paintRiverJunk(
    transformSheet(sheet, { x: 800, y: 2086, scale: 0.74, rotation: -0.1, seed: 7 }),
    OCHRE,
    paintFisherman,
  );
  paintStroke(sheet, '905,2082 870,2086 810,2102 750,2103 680,2108', {
    width: 9,
    pigment: WHITE,
    opacity: 1,
    pressure: LEAF_PRESSURE,
    dryness: [0.1, 0.45],
    roughness: 3,
  });
  paintWaves(sheet, [2164, 2228]);
  paintBreakingWave(
    transformSheet(sheet, { x: 1030, y: 2200, scale: 0.95, isMirrored: true, seed: 8 }),
    RIVER_BLUE,
    0.5,
  );
  paintWaves(sheet, [2304]);
  paintBreakingWave(
    transformSheet(sheet, { x: 800, y: 2310, scale: 1.15, isMirrored: true, seed: 9 }),
    RIVER_BLUE,
    0.6,
  );
  paintWaves(sheet, [2390, 2490, 2580]);
  paintTowerBank(sheet);
}

export const artwork = defineBackdrop({ paint: paintGreatRiver });
