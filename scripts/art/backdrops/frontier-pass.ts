import { defineBackdrop } from '../engine/backdrop';
import { LEAF_PRESSURE, paintDot, paintStroke } from '../engine/brush';
import { INK, OCHRE, createPigment, mixPigments } from '../engine/pigments';
import { transformSheet, type Sheet } from '../engine/sheet';
import { parsePoints, sampleSpline } from '../engine/spline';
import { paintHorse } from '../subjects/animals/horse';
import { paintWildGoose } from '../subjects/birds/wildGoose';
import { paintFrontierGate } from '../subjects/buildings/frontierGate';
import { paintBeaconTower, paintFrontierWall } from '../subjects/buildings/frontierWall';
import { paintMountain, type MountainPalette } from '../subjects/landscape/mountain';
import { paintNightHill } from '../subjects/landscape/nightHill';
import { paintSandDune, type SandDune } from '../subjects/landscape/sandDune';
import { paintShoreReeds } from '../subjects/plants/shoreReeds';
import { paintCloudBank, type CloudBank } from '../subjects/sky/cloudBank';
import { paintCrescentMoon } from '../subjects/sky/moon';
import { paintDeepWash, paintPaleSky } from '../subjects/sky/nightSky';
import { paintGradedWash } from '../techniques/gradedWash';
import { paintGroundShadow } from '../techniques/groundShadow';
import { paintInHaze } from '../techniques/haze';

const SKY_VIOLET = createPigment(100, 110, 192);
const NIGHT_VIOLET = createPigment(78, 82, 130);
const DRY_GRASS = mixPigments(OCHRE, INK, 0.45);

const WIND_CLOUDS = [
  '-200,720 240,600 760,540',
  '1400,800 980,880 520,1030',
  '-200,1360 260,1230 820,1170',
  '1400,1380 900,1450 300,1620',
];
/** Hides the upper edge of the deep wash between the peaks. */
const PASS_CLOUD: CloudBank = {
  centerline: '200,1730 420,1690 620,1636 820,1640 1060,1600',
  radius: [10, 76, 66, 66, 8],
};
const MOON_CLOUDS = ['560,1806 660,1790 830,1780', '470,1828 620,1816 760,1810'];
/** x, y and scale of each goose of one wedge. */
const GEESE = [
  [900, 1736, 0.74],
  [832, 1712, 0.62],
  [770, 1702, 0.52],
  [850, 1778, 0.66],
  [796, 1812, 0.56],
];
const DUNES: readonly SandDune[] = [
  {
    crest: '380,2060 520,1996 660,1920 820,1862 960,1836 1060,1816 1210,1860',
    spine: '1060,1816 1052,1860 1100,1930 1070,2010 1010,2090',
    shadowDensity: 0.7,
  },
  {
    crest: '-40,2010 120,2022 300,2020 480,2026 700,2066 950,2090 1210,2060',
    spine: '1180,2060 1170,2100 1190,2160',
    shadowDensity: 0.3,
  },
  {
    crest: '-40,2130 60,2100 150,2074 260,2110 420,2176 640,2250 1210,2400',
    spine: '150,2074 140,2116 200,2160 170,2220 80,2280',
    shadowDensity: 0.55,
  },
  {
    crest: '-40,2400 300,2360 600,2300 820,2246 980,2280 1210,2330',
    spine: '820,2246 790,2300 860,2370 800,2450 700,2540',
    shadowDensity: 0.65,
  },
  {
    crest: '-40,2450 100,2420 220,2390 400,2450 700,2520 1210,2570',
    spine: '220,2390 210,2440 280,2500 240,2640',
    shadowDensity: 0.7,
  },
];
const FAR_PEAKS = [
  '-100,1500 10,1420 90,1460 200,1340 270,1410 330,1520 380,1580 410,1740 430,1900',
  '660,1990 730,1850 770,1750 850,1680 920,1610 990,1490 1040,1510 1110,1420 1180,1470 1280,1500',
];
const FAR_ROCK: MountainPalette = { base: NIGHT_VIOLET, slope: SKY_VIOLET, summit: NIGHT_VIOLET };
const NEAR_RIDGES = [
  '-100,1760 20,1700 100,1760 200,1790 330,1770 400,1736 470,1830 550,1890 640,1890 800,1940',
  '720,1950 860,1850 940,1810 1020,1730 1070,1750 1140,1700 1280,1760',
];
const GRASS_TUFTS = [
  { x: 1070, y: 2540, scale: 0.9 },
  { x: 1090, y: 2190, scale: 0.36 },
  { x: 60, y: 2230, scale: 0.44 },
];
const HORSE_SHADOW = '590,2196 780,2196 980,2202';
const HOOFPRINT_TRAIL = '270,2036 350,2070 470,2110 580,2170';

function paintWindCloud(sheet: Sheet, path: string): void {
  const { random } = sheet;
  for (let count = 0; count < 6; count++) {
    const wisp = transformSheet(sheet, { x: random(-160, 160), y: random(-70, 50) });
    paintStroke(wisp, path, {
      width: random(20, 90),
      density: 0,
      opacity: 0.26,
      pressure: LEAF_PRESSURE,
      dryness: [0.2, 0.4, 0.6],
      bleed: 8,
      softness: 0.7,
      roughness: 6,
    });
  }
}

function paintSky(sheet: Sheet): void {
  paintPaleSky(sheet, SKY_VIOLET, 0.23);
  paintDeepWash(sheet, {
    pigment: NIGHT_VIOLET,
    density: 0.85,
    startY: [1800, 1760, 1676, 1664, 1680, 1760, 1800],
    transitionHeight: 120,
  });
  paintGradedWash(sheet, -20, 520, NIGHT_VIOLET, 0.055);
  for (const path of WIND_CLOUDS) paintWindCloud(sheet, path);
  paintInHaze(sheet, SKY_VIOLET, 0.2, (layer) => {
    for (const peak of FAR_PEAKS) paintMountain(layer, peak, 2200, 1.6, FAR_ROCK);
  });
  paintCloudBank(sheet, PASS_CLOUD, SKY_VIOLET);
  paintCrescentMoon(transformSheet(sheet, { x: 610, y: 1790, scale: 0.74 }));
  for (const path of MOON_CLOUDS) {
    paintStroke(sheet, path, {
      width: 26,
      pigment: NIGHT_VIOLET,
      density: 0.5,
      opacity: 0.95,
      side: 0.6,
      pressure: LEAF_PRESSURE,
      dryness: [0, 0.1, 0.45],
      bleed: 4,
      softness: 0.55,
      roughness: 4,
      halo: 0,
    });
  }
}

function paintPass(sheet: Sheet): void {
  for (const ridge of NEAR_RIDGES) paintNightHill(sheet, ridge, 2060, 1.2, NIGHT_VIOLET);
  paintBeaconTower(transformSheet(sheet, { x: 40, y: 1890, scale: 0.9 }));
  paintFrontierWall(sheet, '-20,1860 60,1884 160,1936', 170);
  paintFrontierWall(sheet, '370,1940 450,1952 540,1934 640,1940', 100);
  paintFrontierGate(transformSheet(sheet, { x: 260, y: 2026, scale: 1.16 }));
  GEESE.forEach(([x, y, scale], index) =>
    paintWildGoose(transformSheet(sheet, { x, y, scale, rotation: -0.2 }), index % 2 === 0),
  );
}

function paintDesert(sheet: Sheet): void {
  for (const dune of DUNES) paintSandDune(sheet, dune, NIGHT_VIOLET);
  sampleSpline(parsePoints(HOOFPRINT_TRAIL), 32).forEach(([x, y], index) => {
    paintDot(sheet, x, y + (index % 2) * 9, 5 + index * 0.4, {
      aspect: 0.42,
      pigment: NIGHT_VIOLET,
      density: 0.4,
    });
  });
  paintGroundShadow(sheet, HORSE_SHADOW, { pigment: NIGHT_VIOLET, density: 0.35 });
  paintGradedWash(sheet, 2560, 2120, NIGHT_VIOLET, 0.26);
  for (const tuft of GRASS_TUFTS) paintShoreReeds(transformSheet(sheet, tuft), DRY_GRASS, 1.2);
}

export const artwork = defineBackdrop({
  paint: (sheet) => {
    paintSky(transformSheet(sheet, { seed: 1 }));
    paintPass(transformSheet(sheet, { seed: 2 }));
    paintDesert(transformSheet(sheet, { seed: 3 }));
    paintHorse(transformSheet(sheet, { x: 780, y: 2194, scale: 1.06, isMirrored: true, seed: 4 }));
  },
});
