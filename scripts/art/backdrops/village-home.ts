import { defineBackdrop } from '../engine/backdrop';
import { LEAF_PRESSURE, paintStroke, paintWash } from '../engine/brush';
import { INK, OCHRE, SAP_GREEN, mixPigments } from '../engine/pigments';
import { transformSheet, type Sheet } from '../engine/sheet';
import type { MarkOptions } from '../engine/style';
import { paintHamlet } from '../subjects/buildings/hamlet';
import { paintThatchedHouse } from '../subjects/buildings/thatchedHouse';
import { paintWattleFence } from '../subjects/buildings/wattleFence';
import { paintFlagstone } from '../subjects/landscape/flagstone';
import { paintFirecrackers } from '../subjects/objects/firecrackers';
import { paintLantern } from '../subjects/objects/lantern';
import { paintOldTraveller } from '../subjects/people/oldTraveller';
import { paintSewingMother } from '../subjects/people/sewingMother';
import { paintBoyCoveringEars, paintWavingGirl } from '../subjects/people/villageChildren';
import { paintTallGrass } from '../subjects/plants/grass';
import { paintVillageSunrise } from '../subjects/sky/villageSunrise';
import type { Branch } from '../subjects/trees/bark';
import { paintPeachTree } from '../subjects/trees/peachTree';
import { paintGradedWash } from '../techniques/gradedWash';
import { paintGroundShadow } from '../techniques/groundShadow';

const EARTH = mixPigments(OCHRE, INK, 0.3);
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
/** x, y and radius. */
const FLAGSTONES = [
  [292, 1900, 12],
  [276, 1926, 16],
  [270, 1958, 20],
  [256, 1996, 22],
  [924, 2096, 42],
  [890, 2146, 52],
  [856, 2212, 62],
  [800, 2310, 78],
  [660, 2430, 104],
];
const LANE_TRACKS = [
  '180,2270 400,2256 640,2226',
  '1200,2246 1020,2254 830,2280',
  '330,2380 440,2352 560,2346',
];
const SHADOWS = [
  '80,2032 130,2034 200,2036',
  '210,2064 260,2066 320,2068',
  '1000,2152 1060,2154 1130,2158',
  '330,2226 500,2230 700,2236',
  '360,2242 560,2252 760,2260',
  '740,2060 980,2070 1240,2070',
];

function paintLane(sheet: Sheet): void {
  paintGradedWash(sheet, 2560, 1500, OCHRE, 0.26);
  for (const verge of VERGES)
    paintWash(sheet, verge, { ...WET_MASS, pigment: SAP_GREEN, density: 0.28 });
  paintTallGrass(sheet, '-30,2110 60,2050', 56, 0.6);
  for (const [x, y, radius] of FLAGSTONES) {
    paintFlagstone(transformSheet(sheet, { x, y, scale: radius / 100 }));
  }
  for (const track of LANE_TRACKS) {
    paintStroke(sheet, track, {
      width: 46,
      pigment: OCHRE,
      density: 0.11,
      pressure: LEAF_PRESSURE,
      dryness: [0.15, 0.55],
      side: 0.5,
      bleed: 4,
      softness: 0.35,
    });
  }
  for (const shadow of SHADOWS) paintGroundShadow(sheet, shadow, { pigment: EARTH });
}

function paintGardens(sheet: Sheet): void {
  paintWattleFence(sheet, '-20,2420 130,2440 300,2500', 170);
  paintTallGrass(sheet, '-30,2460 140,2490 330,2550', 130, 0.9);
  paintTallGrass(sheet, '960,2400 1080,2350 1200,2330', 110, 0.6);
  paintTallGrass(sheet, '780,2560 1000,2510 1200,2470', 171, 1.1);
}

function paintHouse(sheet: Sheet): void {
  paintThatchedHouse(sheet);
  paintLantern(transformSheet(sheet, { x: -240, y: -204, scale: 0.74, seed: 14 }));
  paintFirecrackers(transformSheet(sheet, { x: 226, y: -250, scale: 0.85, seed: 5 }));
}

function paintFamily(sheet: Sheet): void {
  paintOldTraveller(
    transformSheet(sheet, { x: 130, y: 2030, scale: 0.58, isMirrored: true, seed: 6 }),
  );
  paintWavingGirl(transformSheet(sheet, { x: 256, y: 2062, scale: 0.62, seed: 7 }));
  paintBoyCoveringEars(
    transformSheet(sheet, { x: 1050, y: 2150, scale: 0.76, rotation: -0.1, seed: 8 }),
  );
  paintSewingMother(
    transformSheet(sheet, { x: 450, y: 2228, scale: 1.5, isMirrored: true, seed: 9 }),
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
