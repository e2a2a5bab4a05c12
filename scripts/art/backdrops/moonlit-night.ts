import { defineBackdrop } from '../engine/backdrop';
import { LEAF_PRESSURE, paintDot, paintStroke } from '../engine/brush';
import { GAMBOGE, createPigment } from '../engine/pigments';
import { transformSheet, type Sheet } from '../engine/sheet';
import type { Mask } from '../engine/style';
import { paintDistantBird } from '../subjects/birds/distantBird';
import { paintLamplitHouse } from '../subjects/buildings/lamplitHouse';
import { paintLowBank } from '../subjects/landscape/lowBank';
import { paintNightHill } from '../subjects/landscape/nightHill';
import { paintMoonlitRock } from '../subjects/landscape/rock';
import { paintStandingPoet } from '../subjects/people/poet';
import { paintShoreReeds } from '../subjects/plants/shoreReeds';
import { paintFullMoon } from '../subjects/sky/moon';
import { paintNightCloud, paintNightSky } from '../subjects/sky/nightSky';
import { paintOsmanthusFlorets, paintOsmanthusTree } from '../subjects/trees/osmanthusTree';
import { paintLightReflection, paintNightWater } from '../subjects/water/nightWater';
import { paintGroundShadow } from '../techniques/groundShadow';
import { paintWithNightGlaze } from '../techniques/nightGlaze';

const SKY_BLUE = createPigment(68, 103, 210);
const MIDNIGHT_BLUE = createPigment(62, 90, 150);
const HILL_BLUE = createPigment(62, 88, 140);
const NIGHT_GREEN = createPigment(66, 98, 126);

const CENTER_HILL = '140,2020 290,1950 370,1966 460,1990 560,1962 630,1972 760,2010 900,2040';
const RIGHT_HILL = '500,2090 640,2030 780,2020 860,1980 930,1920 1050,1920 1260,1900';
const LEFT_HILL = '-90,1970 40,1950 140,1990 230,2000 320,2040 440,2080';
const MOON = { x: 450, y: 1672 };
const HIGH_CLOUDS = [
  '-120,250 120,226 300,240 520,214',
  '-60,290 140,280 340,286',
  '1260,200 1060,216 860,204',
];
const MOON_CLOUDS = ['440,1790 600,1768 760,1772 900,1746', '520,1826 360,1832 180,1808'];
const POET_SHADOW = '680,2190 790,2200 920,2226';
const NEAR_BANK =
  '1260,2080 900,2090 720,2116 600,2150 548,2196 620,2250 700,2300 690,2370 800,2460 900,2580 1260,2580';
const FAR_BANK = '-80,2080 110,2096 250,2126 320,2170 260,2226 150,2270 110,2330 -80,2400';
/** x, y and scale. */
const ROCKS = [
  [296, 2180, 0.6],
  [226, 2232, 1],
  [580, 2222, 0.7],
  [100, 2350, 1.4],
  [730, 2400, 1.1],
  [850, 2536, 2],
  [700, 2530, 0.9],
];
/** x, y and scale. */
const REEDS = [
  [1090, 2550, 1.3],
  [0, 2400, 0.9],
];

function paintSky(sheet: Sheet): void {
  paintNightSky(sheet, {
    pigment: SKY_BLUE,
    density: 0.23,
    halo: { ...MOON, radius: 220, intensity: 0.8 },
  });
  paintFullMoon(transformSheet(sheet, { ...MOON, scale: 1.3 }));
  for (const path of HIGH_CLOUDS) paintNightCloud(sheet, path, 'diffuse', MIDNIGHT_BLUE);
  for (const path of MOON_CLOUDS) paintNightCloud(sheet, path, 'dense', MIDNIGHT_BLUE);
  paintDistantBird(
    transformSheet(sheet, { x: 396, y: 1742, scale: 0.7, rotation: -0.35, seed: 3 }),
  );
  paintDistantBird(
    transformSheet(sheet, { x: 496, y: 1712, scale: 0.55, rotation: -0.45, seed: 8 }),
  );
}

function paintValley(sheet: Sheet): void {
  paintNightHill(sheet, CENTER_HILL, 2170, 1.2, HILL_BLUE);
  paintNightHill(sheet, RIGHT_HILL, 2220, 1.6, HILL_BLUE);
  paintNightHill(sheet, LEFT_HILL, 2200, 1.4, HILL_BLUE);
  paintNightWater(sheet, 2072, MIDNIGHT_BLUE);
  paintLightReflection(transformSheet(sheet, { x: 440, y: 2084 }), 160, 400, GAMBOGE, 0.24);
}

function paintMoonlight(sheet: Sheet, mask: Mask): void {
  paintDot(sheet, 840, 2184, 270, {
    aspect: 0.26,
    pigment: SKY_BLUE,
    density: 0.04,
    opacity: 0.84,
    bleed: 22,
    softness: 1,
    jitter: 0.05,
    mask,
  });
  for (const path of ['600,2166 860,2170 1200,2166', '1200,2222 940,2228 680,2222']) {
    paintStroke(sheet, path, {
      width: 50,
      density: 0,
      opacity: 0.5,
      pressure: LEAF_PRESSURE,
      dryness: 0.45,
      bleed: 4,
      softness: 0.6,
      mask,
    });
  }
  paintGroundShadow(sheet, POET_SHADOW, { width: 32, pigment: MIDNIGHT_BLUE, density: 0.35 });
}

function paintGarden(sheet: Sheet): void {
  paintLowBank(sheet, FAR_BANK, NIGHT_GREEN, 1.3);
  paintMoonlight(sheet, paintLowBank(sheet, NEAR_BANK, NIGHT_GREEN, 1.3));
  for (const [x, y, scale] of ROCKS) paintMoonlitRock(transformSheet(sheet, { x, y, scale }));
  paintWithNightGlaze(sheet, MIDNIGHT_BLUE, 0.4, (layer) => {
    paintLamplitHouse(transformSheet(layer, { x: 918, y: 2128, seed: 4 }));
    paintOsmanthusTree(transformSheet(layer, { x: 76, y: 2176, scale: 1.04, seed: 5 }));
  });
  paintMoonlitRock(transformSheet(sheet, { x: 60, y: 2190, scale: 0.8 }));
  for (const [x, y, scale] of REEDS) {
    paintShoreReeds(transformSheet(sheet, { x, y, scale }), NIGHT_GREEN, 1.6);
  }
  paintOsmanthusFlorets(sheet, '250,2010 196,2052 290,2084 226,2138 150,2160 176,2182 130,2070');
  paintStandingPoet(transformSheet(sheet, { x: 748, y: 2190, scale: 1.04, seed: 6 }));
}

export const artwork = defineBackdrop({
  paint: (sheet) => {
    paintSky(transformSheet(sheet, { seed: 1 }));
    paintValley(transformSheet(sheet, { seed: 2 }));
    paintGarden(transformSheet(sheet, { seed: 3 }));
  },
});
