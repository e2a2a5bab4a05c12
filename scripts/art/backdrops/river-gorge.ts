import { defineBackdrop } from '../engine/backdrop';
import { paintStroke } from '../engine/brush';
import {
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
import { paintDistantGibbon } from '../subjects/animals/distantGibbon';
import { paintJunkWake, paintRiverJunk } from '../subjects/boats/riverJunk';
import { paintCliffs, type Cliff } from '../subjects/landscape/cliff';
import { paintFarRidge } from '../subjects/landscape/farRidge';
import type { MountainPalette } from '../subjects/landscape/mountain';
import { paintBoatman } from '../subjects/people/boatman';
import { paintStandingPoet } from '../subjects/people/poet';
import { paintScrollCloud } from '../subjects/sky/scrollCloud';
import { paintLowSun, paintSkyGlow } from '../subjects/sky/sun';
import { BARK } from '../subjects/trees/bark';
import { paintPineFoliage } from '../subjects/trees/pine';
import { paintReflection } from '../subjects/water/reflection';
import { paintRiverCurrent } from '../subjects/water/riverCurrent';
import { paintGradedWash } from '../techniques/gradedWash';
import { paintInHaze } from '../techniques/haze';

const JADE = mixPigments(MALACHITE, INDIGO, 0.15);
const DARK_JADE = mixPigments(JADE, INK, 0.3);
const DAWN_PINK = mixPigments(ROUGE, ORANGE, 0.3);
const DAWN_GOLD = mixPigments(ORANGE, GAMBOGE, 0.3);
const GREEN_ROCK: MountainPalette = {
  base: OCHRE,
  slope: mixPigments(SAP_GREEN, MALACHITE, 0.55),
  summit: mixPigments(MALACHITE, INDIGO, 0.25),
};
const LEFT_BANK = { facing: 1, palette: GREEN_ROCK } satisfies Partial<Cliff>;
const RIGHT_BANK = { facing: -1, palette: GREEN_ROCK } satisfies Partial<Cliff>;

const FAR_CLIFFS: Cliff[] = [
  {
    ...LEFT_BANK,
    skyline: '-40,1400 120,1300 200,1180 290,1170 330,1290 345,1420 400,1460 425,1620 460,1800',
    baseY: 1850,
    mistHeight: 380,
    strength: 0.5,
  },
  {
    ...RIGHT_BANK,
    skyline: '735,1960 765,1800 790,1600 810,1480 870,1440 895,1310 970,1270 1060,1380 1210,1440',
    baseY: 1990,
    mistHeight: 160,
    strength: 0.5,
  },
  {
    ...LEFT_BANK,
    skyline: '-40,690 40,660 100,720 118,900 175,950 198,1150 215,1330 265,1390 290,1700',
    baseY: 1720,
    mistHeight: 420,
    strength: 0.85,
  },
  {
    ...RIGHT_BANK,
    skyline: '930,1700 955,1420 985,1180 1040,1130 1060,930 1120,850 1210,880',
    baseY: 1720,
    mistHeight: 420,
    strength: 0.85,
  },
];
const NEAR_CLIFFS: Cliff[] = [
  {
    ...LEFT_BANK,
    skyline: '150,1830 250,1770 320,1780 348,1850 390,1880 420,1960',
    baseY: 1975,
    mistHeight: 90,
    strength: 0.45,
  },
  {
    ...LEFT_BANK,
    skyline: '-40,1330 0,1330 22,1410 28,1560 40,1700 130,1724 205,1740 232,1870 270,1920 300,2090',
    baseY: 2100,
    mistHeight: 26,
    strength: 0.95,
  },
  {
    ...RIGHT_BANK,
    skyline:
      '930,2130 960,2000 1005,1950 1022,1780 1060,1730 1128,1700 1142,1540 1164,1440 1210,1420',
    baseY: 2140,
    mistHeight: 26,
    strength: 0.95,
  },
  {
    ...LEFT_BANK,
    skyline: '-40,1960 50,1950 110,1990 132,2130 190,2180 215,2330 290,2390 340,2560',
    baseY: 2640,
    mistHeight: 60,
    strength: 1.2,
  },
  {
    ...RIGHT_BANK,
    skyline: '900,2560 945,2440 1020,2400 1055,2260 1120,2200 1210,2210',
    baseY: 2620,
    mistHeight: 60,
    strength: 1.2,
  },
];
const CLOUDS = [
  { x: 250, y: 1660, scale: 1.05, pigment: DAWN_PINK, density: 0.24 },
  { x: 980, y: 1560, scale: 0.95, isMirrored: true, pigment: DAWN_GOLD, density: 0.32 },
  { x: 70, y: 1080, scale: 0.85, pigment: DAWN_GOLD, density: 0.26 },
  { x: 1080, y: 560, scale: 1, isMirrored: true, pigment: DAWN_PINK, density: 0.22 },
];
const FAR_SKYLINE = '280,1800 400,1740 470,1790 540,1830 620,1815 690,1800 740,1840 810,1900';

function paintDawn(sheet: Sheet): void {
  paintGradedWash(sheet, -20, 860, DAWN_PINK, 0.1);
  paintSkyGlow(sheet, { x: 600, y: 1620, radius: 560, pigment: DAWN_PINK, density: 0.07 });
  paintSkyGlow(sheet, { x: 660, y: 1760, radius: 240, pigment: GAMBOGE, density: 0.16 });
  paintLowSun(sheet, { x: 664, y: 1752, radius: 58, pigment: ORANGE, density: 0.8 });
}

/** Paints a pine bough that grows to the left from the origin, with a gibbon hanging from it. */
function paintGibbonOnPine(sheet: Sheet): void {
  paintStroke(sheet, '10,4 -46,-36 -106,-42 -156,-56 -210,-52', { ...BARK, width: 19, opacity: 1 });
  paintStroke(sheet, '-46,-36 -70,-74 -106,-88', { ...BARK, width: 9 });
  for (const [x, y] of parsePoints('-86,-94 -130,-92 -206,-58')) paintPineFoliage(sheet, x, y);
  paintDistantGibbon(transformSheet(sheet, { x: -134, y: -52, scale: 0.95 }));
}

function paintBoat(sheet: Sheet): void {
  paintReflection(sheet, -10, 52, 110, 70, VERMILION, 0.2);
  paintRiverJunk(sheet, mixPigments(VERMILION, ORANGE, 0.15), (deck) => {
    paintBoatman(transformSheet(deck, { x: -98, y: -13, scale: 0.76, isMirrored: true }));
    paintStandingPoet(transformSheet(deck, { x: 90, y: -7, scale: 0.38, isMirrored: true }));
  });
  paintJunkWake(sheet, DARK_JADE);
}

function paintRiverGorge(sheet: Sheet): void {
  paintDawn(sheet);
  paintInHaze(sheet, JADE, 0.21, (layer) => paintCliffs(layer, FAR_CLIFFS));
  paintFarRidge(sheet, FAR_SKYLINE, 1950, 0.22);
  paintGradedWash(sheet, 2560, 1640, JADE, 0.38);
  paintRiverCurrent(transformSheet(sheet, { seed: 1 }), 1960, JADE);
  for (const { pigment, density, ...transform } of CLOUDS) {
    paintScrollCloud(transformSheet(sheet, transform), pigment, density);
  }
  paintGibbonOnPine(transformSheet(sheet, { x: 1030, y: 1830, seed: 3 }));
  paintReflection(sheet, 180, 2084, 310, 110, DARK_JADE, 0.34);
  paintReflection(sheet, 1050, 2124, 310, 110, DARK_JADE, 0.34);
  paintCliffs(sheet, NEAR_CLIFFS);
  paintBoat(transformSheet(sheet, { x: 536, y: 2156, scale: 1.6, rotation: 0.02, seed: 2 }));
}

export const artwork = defineBackdrop({ paint: paintRiverGorge });
