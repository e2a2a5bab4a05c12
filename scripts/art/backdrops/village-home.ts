import { defineBackdrop } from '../engine/backdrop';
import { LEAF_PRESSURE, paintDot, paintStroke, paintWash } from '../engine/brush';
import { INK, OCHRE, ROUGE, SAP_GREEN, mixPigments } from '../engine/pigments';
import { transformSheet, type Sheet } from '../engine/sheet';
import { parsePoints } from '../engine/spline';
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
import { paintShrub } from '../subjects/plants/shrub';
import { DAWN_ROSE, paintVillageSunrise } from '../subjects/sky/villageSunrise';
import type { Branch } from '../subjects/trees/bark';
import { paintPeachTree } from '../subjects/trees/peachTree';
import { paintGradedWash } from '../techniques/gradedWash';
import { paintGroundShadow } from '../techniques/groundShadow';
import { paintInHaze } from '../techniques/haze';

const EARTH = mixPigments(OCHRE, INK, 0.3);
const WET_MASS: MarkOptions = {
  bleed: 14,
  softness: 0.6,
  roughness: 14,
  mottle: 0.7,
  granulation: 0.05,
};

const ORCHARD_TREE: readonly Branch[] = [
  ['1060,1860 1050,1780 1060,1700', 30],
  ['1056,1740 1020,1600 1060,1520 1040,1440', 20],
  ['1040,1740 950,1650 900,1640 830,1580', 17],
  ['1060,1720 1120,1620 1170,1520', 16],
  ['1024,1620 960,1550 930,1490', 10],
];
const VERGES = [
  '-60,1860 120,1850 270,1852 220,1920 110,2010 -60,2130',
  '330,1870 460,1880 640,1880 640,2110 480,2090 380,2010 320,1930',
];
/** x, y and radius. */
const FLAGSTONES = [
  [292, 1900, 12],
  [276, 1926, 16],
  [270, 1958, 20],
  [256, 1996, 22],
  [790, 2174, 56],
  [738, 2230, 62],
  [640, 2290, 78],
  [650, 2372, 76],
  [540, 2466, 104],
];
const LANE_TRACKS = [
  '180,2270 400,2256 640,2226',
  '1200,2246 1020,2254 830,2280',
  '330,2380 440,2352 560,2346',
];
const SHADOWS = [
  '60,2176 150,2178 250,2174',
  '260,2196 320,2198 390,2196',
  '400,2202 460,2204 530,2202',
  '930,2188 1030,2190 1140,2186',
];

function paintOrchard(sheet: Sheet): void {
  for (const [x, y] of parsePoints('860,1650 980,1580 1110,1560 1000,1690 1140,1680')) {
    paintDot(sheet, x, y, 100, {
      ...WET_MASS,
      aspect: 0.7,
      pigment: ROUGE,
      density: 0.04,
      softness: 1,
      bleed: 24,
    });
  }
  paintInHaze(sheet, DAWN_ROSE, 0.2, (layer) => paintPeachTree(layer, ORCHARD_TREE));
}

function paintLane(sheet: Sheet): void {
  paintGradedWash(sheet, 2560, 1500, OCHRE, 0.16);
  for (const verge of VERGES)
    paintWash(sheet, verge, { ...WET_MASS, pigment: SAP_GREEN, density: 0.28 });
  paintTallGrass(sheet, '540,2112 590,2120', 50, 0.6);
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

function paintVillageHome(sheet: Sheet): void {
  paintVillageSunrise(transformSheet(sheet, { seed: 1 }));
  paintOrchard(transformSheet(sheet, { seed: 12 }));
  paintLane(transformSheet(sheet, { seed: 2 }));
  paintHamlet(transformSheet(sheet, { seed: 3 }));
  paintThatchedHouse(transformSheet(sheet, { x: 800, y: 2122, seed: 4 }));
  paintShrub(transformSheet(sheet, { x: 622, y: 2090, scale: 0.6, seed: 13 }));
  paintFirecrackers(
    transformSheet(sheet, { x: 538, y: 1858, scale: 0.85, rotation: 0.06, seed: 5 }),
  );
  paintLantern(transformSheet(sheet, { x: 986, y: 1918, scale: 0.74, seed: 14 }));
  paintOldTraveller(
    transformSheet(sheet, {
      x: 122,
      y: 2174,
      scale: 1.02,
      rotation: 0.03,
      isMirrored: true,
      seed: 6,
    }),
  );
  paintWavingGirl(transformSheet(sheet, { x: 326, y: 2196, rotation: -0.04, seed: 7 }));
  paintBoyCoveringEars(
    transformSheet(sheet, { x: 462, y: 2202, scale: 0.84, rotation: -0.1, seed: 8 }),
  );
  paintSewingMother(transformSheet(sheet, { x: 1066, y: 2186, scale: 1, seed: 9 }));
  paintGardens(transformSheet(sheet, { seed: 10 }));
}

export const artwork = defineBackdrop({ paint: paintVillageHome });
