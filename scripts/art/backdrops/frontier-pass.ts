import { defineBackdrop } from '../engine/backdrop';
import { paintDot, paintStroke } from '../engine/brush';
import { INK, OCHRE, ORANGE, createPigment, mixPigments } from '../engine/pigments';
import { transformSheet, type Sheet } from '../engine/sheet';
import { parsePoints, sampleSpline } from '../engine/spline';
import { paintHorse } from '../subjects/animals/horse';
import { paintWildGoose } from '../subjects/birds/wildGoose';
import { paintFrontierGate } from '../subjects/buildings/frontierGate';
import { paintBeaconTower, paintFrontierWall } from '../subjects/buildings/frontierWall';
import { paintBoulders, type Boulder } from '../subjects/landscape/boulder';
import { paintMountain, type MountainPalette } from '../subjects/landscape/mountain';
import { paintNightHill } from '../subjects/landscape/nightHill';
import { paintSandDune, type SandDune } from '../subjects/landscape/sandDune';
import { paintShoreReeds } from '../subjects/plants/shoreReeds';
import { paintCrescentMoon } from '../subjects/sky/moon';
import { paintNightCloud, paintNightSky } from '../subjects/sky/nightSky';
import { paintGradedWash } from '../techniques/gradedWash';
import { paintGroundShadow } from '../techniques/groundShadow';
import { paintWithNightGlaze } from '../techniques/nightGlaze';
import { paintGroundFold } from '../techniques/terrainMarks';

const SKY_VIOLET = createPigment(76, 100, 208);
const NIGHT_VIOLET = createPigment(72, 82, 138);
const DRY_GRASS = mixPigments(OCHRE, INK, 0.45);

const MOON = { x: 670, y: 1664 };
const HIGH_CLOUDS = ['-140,280 140,262 400,226 660,206', '520,286 820,262 1060,224 1300,210'];
const MOON_CLOUDS = ['470,1752 620,1764 740,1750 900,1756', '840,1800 700,1808 520,1798'];
/** x, y and scale of each goose of one wedge. */
const GEESE = [
  [1080, 1724, 0.66],
  [1010, 1712, 0.56],
  [946, 1706, 0.46],
  [1030, 1766, 0.58],
  [972, 1796, 0.5],
];
const DUNES: readonly SandDune[] = [
  {
    crest: '380,2080 520,2040 680,2016 840,2010 960,1996 1060,1980 1210,2010',
    spine: '1060,1980 1052,2010 1090,2040 1040,2100',
    shadowDensity: 0.7,
  },
  {
    crest: '-40,2010 120,2022 300,2020 480,2026 700,2066 950,2090 1210,2060',
    spine: '1180,2060 1170,2100 1190,2160',
    shadowDensity: 0.3,
  },
  {
    crest: '-40,2200 160,2170 380,2200 600,2196 860,2194 1020,2210 1210,2180',
    spine: '160,2170 200,2220 330,2270 420,2380',
    shadowDensity: 0.5,
  },
];
const NIGHT_ROCK: MountainPalette = { base: OCHRE, slope: NIGHT_VIOLET, summit: NIGHT_VIOLET };
const FOREGROUND_RIDGES = [
  '560,2540 720,2430 830,2400 920,2320 1020,2330 1110,2250 1290,2270',
  '-120,2250 20,2210 120,2250 190,2330 320,2350 420,2440 560,2480 720,2600',
];
const SAND_FOLDS = [
  '-20,2096 100,2078 250,2110',
  '960,2140 1080,2124 1200,2140',
  '260,2270 400,2256 560,2290',
  '480,2370 620,2340 780,2350',
  '540,2200 740,2194 980,2204',
];
const BOULDERS: readonly Boulder[] = [
  [60, 2070, 130, 64],
  [1120, 2220, 130, 60],
  [330, 2210, 90, 40],
];
const FAR_RIDGE =
  '300,1960 460,1880 530,1896 610,1850 680,1890 760,1880 860,1920 1000,1900 1260,1940';
const NEAR_RIDGES = [
  '-100,1900 20,1870 120,1910 330,1930 430,1910 500,1960 600,2000 720,2040',
  '640,2050 800,2000 940,1980 1030,1930 1080,1926 1150,1860 1280,1880',
];
const GATE_LIGHT = '260,2026 290,2046 400,2076';
const GRASS_TUFTS = [
  { x: 1060, y: 2130, scale: 0.4 },
  { x: 250, y: 2190, scale: 0.44 },
];
const HORSE_SHADOW = '570,2198 740,2198 940,2200';
const HOOFPRINT_TRAIL = '270,2036 350,2070 470,2110 580,2170';

function paintSky(sheet: Sheet): void {
  paintNightSky(sheet, {
    pigment: SKY_VIOLET,
    density: 0.235,
    halo: { x: MOON.x + 50, y: MOON.y + 30, radius: 150, intensity: 0.42 },
  });
  paintCrescentMoon(transformSheet(sheet, { ...MOON, scale: 1.16 }));
  for (const path of HIGH_CLOUDS) paintNightCloud(sheet, path, 'diffuse', NIGHT_VIOLET);
  for (const path of MOON_CLOUDS) paintNightCloud(sheet, path, 'dense', NIGHT_VIOLET);
}

function paintPass(sheet: Sheet): void {
  paintNightHill(sheet, FAR_RIDGE, 2140, 0.95, NIGHT_VIOLET);
  for (const ridge of NEAR_RIDGES) paintNightHill(sheet, ridge, 2180, 1.7, NIGHT_VIOLET);
  paintWithNightGlaze(sheet, NIGHT_VIOLET, 0.7, (layer) => {
    paintBeaconTower(transformSheet(layer, { x: 40, y: 1890, scale: 0.9 }));
    paintFrontierWall(layer, '-20,1860 60,1884 160,1936', 170);
    paintFrontierWall(layer, '370,1940 440,1962 520,2000 640,2040', 100);
    paintFrontierGate(transformSheet(layer, { x: 260, y: 2026, scale: 1.16 }));
  });
  GEESE.forEach(([x, y, scale], index) =>
    paintWildGoose(transformSheet(sheet, { x, y, scale, rotation: -0.2 }), index % 2 === 0),
  );
}

function paintDesert(sheet: Sheet): void {
  paintWithNightGlaze(sheet, SKY_VIOLET, 0.24, (layer) => {
    for (const dune of DUNES) paintSandDune(layer, dune, NIGHT_VIOLET);
    for (const fold of SAND_FOLDS) paintGroundFold(layer, fold, NIGHT_VIOLET);
    paintBoulders(layer, BOULDERS, NIGHT_VIOLET);
    for (const ridge of FOREGROUND_RIDGES) paintMountain(layer, ridge, 2740, 1.1, NIGHT_ROCK);
  });
  paintStroke(sheet, GATE_LIGHT, {
    width: 90,
    pigment: ORANGE,
    density: 0.26,
    opacity: 0.6,
    pressure: [0.7, 0.8, 0.6],
    load: [1.4, 0.2],
    bleed: 12,
    softness: 1,
  });
  sampleSpline(parsePoints(HOOFPRINT_TRAIL), 32).forEach(([x, y], index) => {
    paintDot(sheet, x, y + (index % 2) * 9, 5 + index * 0.4, {
      aspect: 0.42,
      pigment: NIGHT_VIOLET,
      density: 0.4,
    });
  });
  paintGroundShadow(sheet, HORSE_SHADOW, { pigment: NIGHT_VIOLET, density: 0.7 });
  paintGradedWash(sheet, 2560, 2080, NIGHT_VIOLET, 0.3);
  for (const tuft of GRASS_TUFTS) paintShoreReeds(transformSheet(sheet, tuft), DRY_GRASS, 1.2);
}

export const artwork = defineBackdrop({
  paint: (sheet) => {
    paintSky(transformSheet(sheet, { seed: 21 }));
    paintPass(transformSheet(sheet, { seed: 2 }));
    paintDesert(transformSheet(sheet, { seed: 3 }));
    paintHorse(transformSheet(sheet, { x: 780, y: 2196, scale: 0.98, isMirrored: true, seed: 4 }));
  },
});
