import { defineBackdrop } from '../engine/backdrop';
import { lerp } from '../engine/math';
import {
  GAMBOGE,
  INDIGO,
  MALACHITE,
  OCHRE,
  ORANGE,
  ROUGE,
  VERMILION,
  mixPigments,
} from '../engine/pigments';
import { transformSheet, type Sheet, type SheetTransform } from '../engine/sheet';
import { paintDistantBird } from '../subjects/birds/distantBird';
import { paintJunkWake, paintRiverJunk } from '../subjects/boats/riverJunk';
import { paintStoneTerrace } from '../subjects/buildings/stoneTerrace';
import { paintTower } from '../subjects/buildings/tower';
import { paintCliffs, type Cliff } from '../subjects/landscape/cliff';
import { paintFarRidge } from '../subjects/landscape/farRidge';
import { paintSandbar } from '../subjects/landscape/sandbar';
import { paintBoatman } from '../subjects/people/boatman';
import { paintStandingPoet } from '../subjects/people/poet';
import { paintCloudStreak } from '../subjects/sky/cloudStreak';
import { paintMistBank } from '../subjects/sky/mist';
import { paintLowSun, paintSkyGlow } from '../subjects/sky/sun';
import type { Branch } from '../subjects/trees/bark';
import { paintPeachTree } from '../subjects/trees/peachTree';
import { paintBreakingWave } from '../subjects/water/breakingWave';
import { paintReflection } from '../subjects/water/reflection';
import { paintSwell } from '../subjects/water/swell';
import { paintGradedWash } from '../techniques/gradedWash';

const HORIZON_Y = 1880;
const RIVER_BLUE = mixPigments(INDIGO, MALACHITE, 0.18);
const DUSK_VIOLET = mixPigments(INDIGO, ROUGE, 0.25);
const SUNSET_RED = mixPigments(ORANGE, VERMILION, 0.3);
const SKYLINES = {
  leftFar: '-90,1420 20,1330 100,1380 170,1370 270,1500 360,1530 480,1680',
  leftMiddle: '-90,1640 30,1570 130,1630 230,1610 380,1740 480,1770 640,1880',
  leftBank: '-90,1800 20,1740 90,1790 170,1830 300,1810 440,1870 520,1880 640,1935',
  rightFar: '930,1800 1030,1660 1090,1650 1150,1570 1260,1600',
  rightMiddle: '730,1890 830,1846 900,1826 960,1780 1020,1790 1110,1722 1180,1750 1260,1790',
  rightBank: '930,1935 1030,1886 1090,1876 1140,1840 1260,1860',
};
const HEADLAND = {
  mistHeight: 20,
  facing: 1,
  palette: { base: OCHRE, slope: mixPigments(MALACHITE, INDIGO, 0.4), summit: INDIGO },
} satisfies Partial<Cliff>;
const HEADLAND_CLIFFS: Cliff[] = [
  {
    ...HEADLAND,
    skyline: '180,2220 300,2196 400,2192 480,2164 566,2172 586,2260 625,2310 650,2420',
    baseY: 2450,
    strength: 0.8,
  },
  {
    ...HEADLAND,
    skyline: '-40,2104 40,2094 120,2130 190,2160 226,2260 300,2300 350,2460',
    baseY: 2500,
    strength: 1.05,
  },
];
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

const PEACH_BRANCHES: Branch[] = [
  ['-10,30 12,-40 -10,-100 4,-150', 28],
  ['10,-50 56,-70 84,-120', 13],
  ['-8,-96 -56,-130 -80,-190', 13],
  ['0,-140 -26,-200 -14,-270', 11],
  ['0,-136 40,-180 52,-240', 11],
];

function paintSunset(sheet: Sheet): void {
  paintGradedWash(sheet, -20, 900, mixPigments(ORANGE, GAMBOGE, 0.3), 0.15);
  paintSkyGlow(sheet, { x: 760, y: 1730, radius: 620, pigment: GAMBOGE, density: 0.18 });
  paintSkyGlow(sheet, { x: 900, y: 1780, radius: 330, pigment: SUNSET_RED, density: 0.14 });
  for (const streak of CLOUD_STREAKS) paintCloudStreak(sheet, streak, SUNSET_RED);
  paintLowSun(sheet, { x: 890, y: 1785, radius: 80, pigment: VERMILION, density: 0.9 });
  for (const bird of BIRDS) paintDistantBird(transformSheet(sheet, { ...bird, rotation: -0.2 }));
}

function paintFarHills(sheet: Sheet): void {
  paintFarRidge(sheet, SKYLINES.leftFar, 1700, 0.1, DUSK_VIOLET);
  paintFarRidge(sheet, SKYLINES.leftMiddle, 1900, 0.14, DUSK_VIOLET);
  paintFarRidge(sheet, SKYLINES.rightFar, 1830, 0.15, DUSK_VIOLET);
  paintFarRidge(sheet, SKYLINES.rightMiddle, 1915, 0.55, DUSK_VIOLET);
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

function paintBreaker(sheet: Sheet, transform: SheetTransform): void {
  paintBreakingWave(transformSheet(sheet, { ...transform, isMirrored: true }), RIVER_BLUE, 0.55);
}

function paintRiverbanks(sheet: Sheet): void {
  paintFarRidge(sheet, SKYLINES.rightBank, 1975, 0.45, RIVER_BLUE);
  paintSandbar(sheet, 960, 1944, 300);
  paintMistBank(sheet, { x: 130, y: 2040, radiusX: 520, radiusY: 190 });
  paintFarRidge(sheet, SKYLINES.leftBank, 2060, 0.38, RIVER_BLUE);
}

function paintFishingBoat(sheet: Sheet): void {
  paintRiverJunk(sheet, OCHRE, (deck) =>
    paintBoatman(transformSheet(deck, { x: -98, y: -12, scale: 0.68, isMirrored: true })),
  );
  paintJunkWake(sheet, RIVER_BLUE);
}

function paintHeadland(sheet: Sheet): void {
  paintPeachTree(transformSheet(sheet, { x: 60, y: 2110, scale: 0.7, seed: 3 }), PEACH_BRANCHES);
  paintStoneTerrace(transformSheet(sheet, { x: 345, y: 2112, seed: 4 }), 215, 100);
  paintTower(transformSheet(sheet, { x: 285, y: 2116, seed: 5 }));
  paintStandingPoet(
    transformSheet(sheet, { x: 512, y: 2112, scale: 0.4, isMirrored: true, seed: 6 }),
  );
  paintCliffs(sheet, HEADLAND_CLIFFS);
}

function paintGreatRiver(sheet: Sheet): void {
  paintSunset(transformSheet(sheet, { seed: 1 }));
  paintFarHills(transformSheet(sheet, { seed: 2 }));
  paintWaves(sheet, [1892, 1908, 1928, 1952, 1982, 2018, 2060, 2108]);
  paintReflection(sheet, 900, 1900, 130, 120, SUNSET_RED, 0.35);
  paintRiverbanks(transformSheet(sheet, { seed: 3 }));
  paintFishingBoat(
    transformSheet(sheet, { x: 766, y: 2056, scale: 0.64, rotation: -0.08, seed: 7 }),
  );
  paintWaves(sheet, [2164]);
  paintBreaker(sheet, { x: 1070, y: 2140, scale: 0.7, seed: 8 });
  paintWaves(sheet, [2228]);
  paintBreaker(sheet, { x: 830, y: 2232, scale: 1.05, seed: 9 });
  paintWaves(sheet, [2304]);
  paintHeadland(sheet);
  paintWaves(sheet, [2410, 2496, 2580]);
}

export const artwork = defineBackdrop({ paint: paintGreatRiver });
