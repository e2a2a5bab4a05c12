import { defineBackdrop } from '../engine/backdrop';
import { paintWash } from '../engine/brush';
import { INDIGO, INK, MALACHITE, OCHRE, SAP_GREEN, mixPigments } from '../engine/pigments';
import { transformSheet, type Sheet } from '../engine/sheet';
import type { MarkOptions } from '../engine/style';
import { paintHamlet } from '../subjects/buildings/hamlet';
import { paintThatchedHouse } from '../subjects/buildings/thatchedHouse';
import { paintWattleFence } from '../subjects/buildings/wattleFence';
import { paintBoulders, type Boulder } from '../subjects/landscape/boulder';
import { paintEarthBank } from '../subjects/landscape/earthBank';
import { paintFlagstone } from '../subjects/landscape/flagstone';
import { paintMountain } from '../subjects/landscape/mountain';
import { paintFirecrackers } from '../subjects/objects/firecrackers';
import { paintLantern } from '../subjects/objects/lantern';
import { paintOldTraveller } from '../subjects/people/oldTraveller';
import { paintSewingMother } from '../subjects/people/sewingMother';
import { paintBoyCoveringEars, paintWavingGirl } from '../subjects/people/villageChildren';
import { paintVillageSunrise } from '../subjects/sky/villageSunrise';
import type { Branch } from '../subjects/trees/bark';
import { paintPeachTree } from '../subjects/trees/peachTree';
import { paintGradedWash } from '../techniques/gradedWash';
import { paintGroundShadow } from '../techniques/groundShadow';
import { paintGroundFold } from '../techniques/terrainMarks';

const EARTH = mixPigments(OCHRE, INK, 0.3);
const STREAM_BLUE = mixPigments(MALACHITE, INDIGO, 0.6);
const WET_MASS: MarkOptions = {
  bleed: 14,
  softness: 0.6,
  roughness: 14,
  mottle: 0.7,
  granulation: 0.05,
};

const PEACH_TREE: readonly Branch[] = [
  ['0,0 -10,-80 0,-160', 36],
  ['-4,-120 -40,-260 0,-340 -20,-400', 22],
  ['-10,-120 -110,-210 -160,-220 -230,-280', 19],
  ['0,-140 60,-240 110,-340', 18],
  ['-36,-240 -100,-310 -130,-360', 11],
];
const VERGES = [
  '-60,1860 120,1850 270,1852 220,1920 110,2010 -60,2130',
  '330,1860 520,1850 790,1850 790,2040 560,2050 400,2000 320,1930',
];
const STREAM = '-80,2280 320,2310 620,2280 780,2290 1250,2270 1250,2600 -80,2600';
/** x, y and radius. */
const FLAGSTONES = [
  [924, 2090, 42],
  [880, 2134, 50],
  [826, 2188, 58],
  [770, 2254, 70],
  [716, 2326, 80],
  [660, 2404, 90],
  [640, 2494, 102],
];
const LANE_FOLDS = ['-20,2104 90,2096 220,2106', '930,2200 1060,2186 1200,2196'];
const VERGE_FOLDS = ['170,1930 320,1900 480,1916', '500,1960 640,1924 780,1936'];
const SHADOWS = [
  '50,2082 120,2084 200,2086',
  '220,2122 280,2124 350,2126',
  '1000,2152 1060,2154 1130,2158',
  '390,2204 540,2210 720,2210',
  '740,2060 980,2070 1240,2070',
];
const BOULDERS: readonly Boulder[] = [
  [1110, 2550, 320, 220],
  [920, 2560, 230, 120],
];

function paintLane(sheet: Sheet): void {
  paintGradedWash(sheet, 2560, 1500, OCHRE, 0.26);
  for (const verge of VERGES)
    paintWash(sheet, verge, { ...WET_MASS, pigment: SAP_GREEN, density: 0.28 });
  for (const fold of VERGE_FOLDS) paintGroundFold(sheet, fold, SAP_GREEN);
  for (const fold of LANE_FOLDS) paintGroundFold(sheet, fold, OCHRE);
  paintWash(sheet, STREAM, { ...WET_MASS, pigment: STREAM_BLUE, density: 0.22, opacity: 1 });
  paintEarthBank(sheet, '-60,2230 180,2250 320,2284 480,2280 660,2250', 76);
  paintEarthBank(sheet, '850,2280 1000,2262 1230,2240', 80);
  for (const [x, y, radius] of FLAGSTONES) {
    paintFlagstone(transformSheet(sheet, { x, y, scale: radius / 100 }));
  }
  for (const shadow of SHADOWS) paintGroundShadow(sheet, shadow, { pigment: EARTH });
}

function paintGardens(sheet: Sheet): void {
  paintWattleFence(sheet, '-20,2222 130,2236 300,2250', 96);
  paintMountain(sheet, '-120,2340 30,2300 130,2330 200,2400 320,2410 420,2490 560,2580', 2760, 1.2);
  paintBoulders(sheet, BOULDERS);
}

function paintHouse(sheet: Sheet): void {
  paintThatchedHouse(sheet);
  paintLantern(transformSheet(sheet, { x: -240, y: -204, scale: 0.74, seed: 14 }));
  paintFirecrackers(transformSheet(sheet, { x: 226, y: -250, scale: 0.85, seed: 5 }));
}

function paintFamily(sheet: Sheet): void {
  paintOldTraveller(
    transformSheet(sheet, { x: 116, y: 2080, scale: 0.78, isMirrored: true, seed: 6 }),
  );
  paintWavingGirl(transformSheet(sheet, { x: 280, y: 2120, scale: 0.76, seed: 7 }));
  paintBoyCoveringEars(
    transformSheet(sheet, { x: 1050, y: 2150, scale: 0.8, rotation: -0.1, seed: 8 }),
  );
  paintSewingMother(
    transformSheet(sheet, { x: 490, y: 2200, scale: 1.14, isMirrored: true, seed: 9 }),
  );
}

function paintVillageHome(sheet: Sheet): void {
  paintVillageSunrise(transformSheet(sheet, { seed: 1 }));
  paintLane(transformSheet(sheet, { seed: 2 }));
  paintHamlet(transformSheet(sheet, { seed: 3 }));
  paintPeachTree(transformSheet(sheet, { x: 584, y: 1856, scale: 0.4, seed: 12 }), PEACH_TREE);
  paintHouse(transformSheet(sheet, { x: 930, y: 2050, scale: 0.8, seed: 4 }));
  paintFamily(sheet);
  paintGardens(transformSheet(sheet, { seed: 10 }));
}

export const artwork = defineBackdrop({ paint: paintVillageHome });
