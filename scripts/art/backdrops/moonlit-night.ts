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
import { paintCloudBank, type CloudBank } from '../subjects/sky/cloudBank';
import { paintMistBand } from '../subjects/sky/mist';
import { paintFullMoon } from '../subjects/sky/moon';
import {
  paintDeepWash,
  paintPaleSky,
  paintScatteredStars,
  paintStars,
} from '../subjects/sky/nightSky';
import { paintOsmanthusFlorets, paintOsmanthusTree } from '../subjects/trees/osmanthusTree';
import { paintLightReflection, paintNightRipples } from '../subjects/water/nightWater';
import { paintGradedWash } from '../techniques/gradedWash';
import { paintGroundShadow } from '../techniques/groundShadow';

const SKY_BLUE = createPigment(84, 120, 216);
const MIDNIGHT_BLUE = createPigment(62, 90, 150);
const HILL_BLUE = createPigment(66, 96, 146);
const NIGHT_GREEN = createPigment(62, 106, 134);

const CENTER_HILL = '140,2010 290,1940 370,1956 460,1974 560,1958 630,1964 800,2020';
const RIGHT_HILL =
  '560,2060 680,1990 780,1950 850,1880 920,1800 990,1730 1050,1740 1130,1690 1260,1720';
const LEFT_HILL = '-90,1880 40,1870 140,1930 230,1950 320,2020 440,2070';
const STAR_POSITIONS = '690,1846 770,1830 634,1890 960,370 1110,520 1120,700 1130,900 640,360';
const POET_SHADOW = '680,2190 790,2200 920,2226';
const NEAR_BANK =
  '1260,2080 900,2090 720,2116 600,2150 548,2196 620,2250 700,2300 690,2370 800,2460 900,2580 1260,2580';
const FAR_BANK = '-80,2080 110,2096 250,2126 320,2170 260,2226 150,2270 110,2330 -80,2400';
/** The last three hide the upper edge of the deep wash. */
const CLOUD_BANKS: readonly CloudBank[] = [
  { centerline: '1240,1250 1040,1280 820,1300', radius: [80, 54, 8] },
  { centerline: '-40,290 240,266 560,290', radius: [10, 44, 84, 40, 8] },
  { centerline: '240,1660 440,1626 640,1646 820,1670', radius: [50, 74, 70, 50] },
  { centerline: '1240,1570 1040,1640 890,1710 770,1756 660,1772', radius: [150, 130, 80, 34, 8] },
  { centerline: '-70,1590 90,1660 190,1730 300,1766', radius: [160, 130, 56, 8] },
];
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
  paintPaleSky(sheet, SKY_BLUE, 0.28);
  paintDeepWash(sheet, {
    pigment: MIDNIGHT_BLUE,
    density: 0.74,
    startY: [1740, 1700, 1668, 1680, 1700, 1680],
    transitionHeight: 70,
  });
  paintScatteredStars(sheet, 48);
  paintGradedWash(sheet, -20, 520, MIDNIGHT_BLUE, 0.04);
  paintStars(sheet, STAR_POSITIONS);
  for (const bank of CLOUD_BANKS) paintCloudBank(sheet, bank, SKY_BLUE);
  paintFullMoon(transformSheet(sheet, { x: 462, y: 1862, scale: 1.22 }));
  paintDistantBird(
    transformSheet(sheet, { x: 412, y: 1892, scale: 0.8, rotation: -0.35, seed: 3 }),
  );
  paintDistantBird(
    transformSheet(sheet, { x: 508, y: 1820, scale: 0.6, rotation: -0.45, seed: 8 }),
  );
}

function paintValley(sheet: Sheet): void {
  paintNightHill(sheet, CENTER_HILL, 2080, 1.4, HILL_BLUE);
  paintNightHill(sheet, RIGHT_HILL, 2130, 1.35, HILL_BLUE);
  paintNightHill(sheet, LEFT_HILL, 2110, 1.4, HILL_BLUE);
  paintMistBand(sheet, '-100,2070 300,2056 620,2062 1000,2050', 70, SKY_BLUE);
  paintNightRipples(sheet, 2100, MIDNIGHT_BLUE);
  paintLightReflection(transformSheet(sheet, { x: 440, y: 2096 }), 160, 400, GAMBOGE, 0.24);
}

function paintMoonlight(sheet: Sheet, mask: Mask): void {
  paintDot(sheet, 840, 2184, 270, {
    aspect: 0.26,
    pigment: SKY_BLUE,
    density: 0.04,
    opacity: 0.93,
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
  paintLowBank(sheet, FAR_BANK, NIGHT_GREEN, 0.85);
  paintMoonlight(sheet, paintLowBank(sheet, NEAR_BANK, NIGHT_GREEN, 0.85));
  for (const [x, y, scale] of ROCKS) paintMoonlitRock(transformSheet(sheet, { x, y, scale }));
  paintLamplitHouse(transformSheet(sheet, { x: 918, y: 2128, seed: 4 }));
  paintOsmanthusTree(transformSheet(sheet, { x: 76, y: 2176, scale: 1.04, seed: 5 }));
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
