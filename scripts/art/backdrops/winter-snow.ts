import { defineBackdrop } from '../engine/backdrop';
import { LEAF_PRESSURE, paintDot, paintStroke } from '../engine/brush';
import { INK, OCHRE, createPigment, mixPigments } from '../engine/pigments';
import { transformSheet, type Sheet } from '../engine/sheet';
import { paintSnowyFishingBoat } from '../subjects/boats/snowyFishingBoat';
import { paintSnowyWall } from '../subjects/buildings/snowyWall';
import { paintLowBank } from '../subjects/landscape/lowBank';
import { paintSnowyRock } from '../subjects/landscape/rock';
import { SNOW_SHADOW, paintSnowMountain } from '../subjects/landscape/snowMountain';
import { paintShoreReeds } from '../subjects/plants/shoreReeds';
import { paintDeepWash, paintPaleSky } from '../subjects/sky/overcastSky';
import type { Branch } from '../subjects/trees/bark';
import { paintPlumTree } from '../subjects/trees/plumTree';
import { paintSnowyFir } from '../subjects/trees/snowyFir';
import { paintNightRipples } from '../subjects/water/nightWater';
import { WHITE_FILL } from '../techniques/markStyles';

const SKY_GREY = createPigment(88, 126, 186);
const RIVER_SLATE = createPigment(78, 108, 132);
const DRY_REED = mixPigments(OCHRE, INK, 0.4);
const SNOWFLAKE_COUNT = 300;

const SHORELINES = [
  '1300,1846 1000,1838 800,1822 620,1820',
  '-140,1822 200,1812 400,1812 570,1802',
];
const SNOWDRIFTS = [
  '-30,2240 60,2226 170,2244',
  '140,2214 216,2202 310,2214',
  '60,2320 180,2296 310,2316',
  '-60,2420 90,2390 260,2430',
  '120,2520 260,2484 400,2520',
];
const NEAR_BANK =
  '-80,2070 140,2072 310,2096 408,2146 370,2210 390,2270 330,2350 400,2450 520,2580 -80,2580';
const PLUM_TRUNK: Branch = ['214,2204 236,2130 236,2130 218,2066 218,2066 246,1990 250,1950', 32];
const PLUM_BRANCHES: readonly Branch[] = [
  ['244,1994 300,1962 300,1962 350,1916 420,1896', 14],
  ['232,2122 290,2090 290,2090 340,2036 410,2010', 12],
  ['248,1966 206,1912 206,1912 150,1884 96,1880', 11],
  ['250,1956 270,1904 262,1846', 9],
  ['300,1962 356,1974 416,1956', 7],
  ['220,2070 190,2020 178,1976', 8],
];
/** x, y and scale. */
const FIRS = [
  [986, 1826, 0.5],
  [1020, 1832, 0.74],
  [1050, 1828, 0.5],
  [1120, 1838, 0.86],
  [1156, 1836, 0.62],
  [720, 1816, 0.4],
  [748, 1818, 0.54],
  [420, 1806, 0.42],
  [446, 1806, 0.3],
];
/** x, y and scale. */
const ROCKS = [
  [520, 2500, 1.2],
  [1090, 2510, 1.5],
];

function paintMountains(sheet: Sheet): void {
  paintSnowMountain(
    sheet,
    '560,1420 720,1220 800,1200 900,1010 980,900 1040,950 1100,1060 1170,1040 1280,1160',
    1460,
    0.02,
  );
  paintSnowMountain(
    sheet,
    '-100,1220 0,1100 70,1060 140,1160 220,1190 300,1330 400,1380 520,1520',
    1560,
    0.02,
  );
  paintSnowMountain(
    sheet,
    '180,1680 340,1520 420,1500 520,1380 590,1350 660,1450 740,1480 820,1580 980,1690',
    1740,
    0.03,
  );
  paintSnowMountain(
    sheet,
    '720,1720 880,1590 950,1570 1040,1440 1110,1410 1180,1490 1280,1520',
    1780,
    0.03,
  );
  paintSnowMountain(sheet, '-100,1560 20,1490 110,1550 190,1580 280,1680 420,1750', 1790, 0.03);
  paintSnowMountain(
    sheet,
    '-100,1730 40,1698 150,1728 260,1702 350,1740 440,1756 580,1810',
    1830,
    0.6,
  );
  paintSnowMountain(
    sheet,
    '600,1816 740,1750 820,1744 910,1700 990,1722 1080,1712 1150,1640 1280,1660',
    1850,
    0.9,
  );
  for (const shoreline of SHORELINES) {
    paintStroke(sheet, shoreline, {
      ...WHITE_FILL,
      width: 30,
      density: 0.6,
      pressure: LEAF_PRESSURE,
      roughness: 4,
    });
    paintStroke(transformSheet(sheet, { y: 13 }), shoreline, {
      width: 8,
      pigment: RIVER_SLATE,
      density: 0.9,
      dryness: [0.5, 0.3, 0.5],
      roughness: 4,
      bleed: 4,
    });
  }
  for (const [x, y, scale] of FIRS) paintSnowyFir(transformSheet(sheet, { x, y, scale }));
}

function paintSnowdrifts(sheet: Sheet): void {
  for (const drift of SNOWDRIFTS) {
    paintStroke(transformSheet(sheet, { y: -20 }), drift, {
      width: 44,
      pigment: SNOW_SHADOW,
      density: 0.2,
      pressure: LEAF_PRESSURE,
      bleed: 10,
      softness: 1,
    });
    paintStroke(sheet, drift, {
      ...WHITE_FILL,
      width: 40,
      density: 0.5,
      pressure: LEAF_PRESSURE,
      roughness: 5,
    });
  }
}

function paintGarden(sheet: Sheet): void {
  paintLowBank(sheet, NEAR_BANK, SNOW_SHADOW, 0.02);
  paintSnowyWall(transformSheet(sheet, { y: 2150 }));
  paintStroke(sheet, '-30,2156 90,2150 240,2158 392,2152', {
    ...WHITE_FILL,
    density: 0.3,
    width: 30,
    pressure: [1, 0.7, 1, 0.6],
    roughness: 6,
  });
  paintPlumTree(transformSheet(sheet, { seed: 9 }), PLUM_TRUNK, PLUM_BRANCHES);
  paintSnowdrifts(sheet);
  paintShoreReeds(transformSheet(sheet, { x: 40, y: 2540, scale: 1.2 }), DRY_REED, 1.2);
  for (const [x, y, scale] of ROCKS) paintSnowyRock(transformSheet(sheet, { x, y, scale }));
}

function paintSnowfall(sheet: Sheet): void {
  const { random } = sheet;
  for (let count = 0; count < SNOWFLAKE_COUNT; count++) {
    paintDot(sheet, random(0, sheet.width), random(0, sheet.height), 3 + 7 * random() ** 2, {
      ...WHITE_FILL,
      bleed: 2,
      softness: 0.55,
    });
  }
}

export const artwork = defineBackdrop({
  paint: (sheet) => {
    paintPaleSky(sheet, SKY_GREY, 0.27);
    paintDeepWash(sheet, {
      pigment: RIVER_SLATE,
      density: 0.66,
      startY: 1690,
      transitionHeight: 290,
    });
    paintNightRipples(sheet, 1900, RIVER_SLATE);
    paintMountains(transformSheet(sheet, { seed: 1 }));
    paintGarden(transformSheet(sheet, { seed: 2 }));
    paintSnowfall(transformSheet(sheet, { seed: 3 }));
    paintSnowyFishingBoat(transformSheet(sheet, { x: 880, y: 2176, scale: 1.2, seed: 4 }));
  },
});
