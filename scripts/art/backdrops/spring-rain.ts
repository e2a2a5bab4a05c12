import { defineBackdrop } from '../engine/backdrop';
import { paintDot, paintStroke } from '../engine/brush';
import { INDIGO, MALACHITE, ORANGE, ROUGE, mixPigments } from '../engine/pigments';
import { transformSheet, type Sheet } from '../engine/sheet';
import { parsePoints } from '../engine/spline';
import { BLUETAIL_PLUMAGE, paintSongbird } from '../subjects/birds/songbird';
import { paintInn } from '../subjects/buildings/inn';
import { paintFarRidges, type FarRidge } from '../subjects/landscape/farRidge';
import { paintMountain } from '../subjects/landscape/mountain';
import { paintGardenPond } from '../subjects/landscape/gardenPond';
import { paintMistBank } from '../subjects/sky/mist';
import { paintRain, paintRaindrop } from '../subjects/sky/rain';
import { paintSkyGlow } from '../subjects/sky/sun';
import { PEACH_PINK } from '../subjects/trees/peachBlossom';
import { paintPeachBranch, type PeachBranch } from '../subjects/trees/peachBranch';
import { paintWeepingWillow } from '../subjects/trees/weepingWillow';
import { paintGradedWash } from '../techniques/gradedWash';
import { paintInHaze } from '../techniques/haze';

const RAIN_VIOLET = mixPigments(INDIGO, ROUGE, 0.22);
const DAWN_PINK = mixPigments(ROUGE, ORANGE, 0.7);
const PERCH: PeachBranch = {
  branches: [
    ['-40,2110 80,2040 100,2036 220,1972 250,1974 380,1998 520,1996 640,2040', 44],
    ['10,2070 44,1950 26,1860 60,1780 130,1716', 20],
    ['110,2036 190,2100 210,2102 350,2130', 16],
    ['30,1870 4,1720 24,1580 6,1470 30,1340', 12],
  ],
  blossomCenters:
    '34,2000 110,2066 18,1890 70,1772 118,1752 10,1690 12,1560 10,1450 170,2100 236,2124 300,2100 596,2034 36,2120 76,1836 196,2044 410,2020',
  budCenters: '30,1338 32,1400 352,2132 644,2042 138,1708 30,1624',
};
const OVERHANG: PeachBranch = {
  branches: [
    ['-30,300 110,292 130,292 270,272 430,256', 24],
    ['220,280 280,226 350,196', 10],
  ],
  blossomCenters: '50,282 220,280 284,222 350,276',
  budCenters: '432,256 354,194 402,248',
};
const NEAR_ROCK = '-120,2260 20,2230 110,2270 170,2360 280,2390 350,2480 480,2590';
const FAR_RIDGES: readonly FarRidge[] = [
  ['-90,1480 80,1380 200,1430 330,1410 480,1540 700,1640', 1660, 0.11],
  ['60,1800 240,1660 360,1670 500,1590 620,1640 820,1780', 1830, 0.12],
  ['720,1760 860,1560 950,1520 1040,1360 1120,1330 1260,1420', 1860, 0.11],
];

function paintSky(sheet: Sheet): void {
  paintGradedWash(sheet, -20, 900, RAIN_VIOLET, 0.12);
  for (const [x, y] of parsePoints('640,50 1040,190')) {
    paintDot(sheet, x, y, 340, {
      aspect: 0.34,
      pigment: RAIN_VIOLET,
      density: 0.06,
      bleed: 26,
      softness: 0.6,
      roughness: 16,
      mottle: 0.7,
    });
  }
  paintSkyGlow(sheet, { x: 380, y: 1760, radius: 520, pigment: DAWN_PINK, density: 0.1 }, 0.5);
  paintFarRidges(sheet, FAR_RIDGES, RAIN_VIOLET);
}

function paintPetal(sheet: Sheet, x: number, y: number, density: number): void {
  const petal = transformSheet(sheet, {
    x,
    y,
    rotation: sheet.random(-0.6, 0.6),
    scale: sheet.random(0.8, 1.2),
  });
  paintStroke(petal, '-13,0 0,-2 12,1', {
    width: 16,
    pigment: PEACH_PINK,
    density,
    pressure: [0.15, 0.85, 1, 0.6],
    load: [1.2, 0.7],
    opacity: 1,
    bleed: 2,
  });
}

function paintFallenPetals(sheet: Sheet): void {
  const { random } = sheet;
  for (const [x, y] of parsePoints('260,2230 430,2340')) {
    for (let count = 0; count < 4; count++) {
      paintPetal(sheet, x + random(-70, 70), y + random(-24, 24), random(0.2, 0.55));
    }
  }
  for (const [x, y] of parsePoints('26,800 36,960 24,1160 470,310')) {
    paintPetal(sheet, x, y, 0.3);
  }
}

function paintShower(sheet: Sheet): void {
  paintRain(sheet, { top: -50, bottom: 230, spacing: 110, density: 0.32 });
  paintRain(sheet, { top: 230, bottom: 1670, spacing: 150, density: 0.12 });
  paintRain(sheet, { top: 1672, bottom: 2150, spacing: 120, density: 0.3 });
  for (const [x, y] of parsePoints('788,1880 786,1920 644,2060 352,2150')) {
    paintRaindrop(transformSheet(sheet, { x, y }));
  }
}

function paintSpringRain(sheet: Sheet): void {
  paintSky(sheet);
  paintGardenPond(transformSheet(sheet, { seed: 1 }));
  paintInHaze(sheet, MALACHITE, 0.55, (layer) =>
    paintWeepingWillow(
      transformSheet(layer, { x: 740, y: 2046, scale: 0.72, isMirrored: true, seed: 2 }),
      10,
    ),
  );
  paintMistBank(sheet, { x: 330, y: 2010, radiusX: 400, radiusY: 100 });
  paintInn(transformSheet(sheet, { x: 1060, y: 2105, scale: 0.8, seed: 3 }));
  paintShower(transformSheet(sheet, { seed: 4 }));
  paintFallenPetals(transformSheet(sheet, { seed: 5 }));
  paintMountain(transformSheet(sheet, { seed: 11 }), NEAR_ROCK, 2740, 1.2);
  paintPeachBranch(transformSheet(sheet, { seed: 10 }), OVERHANG);
  paintPeachBranch(transformSheet(sheet, { seed: 6 }), PERCH);
  paintSongbird(
    transformSheet(sheet, { x: 280, y: 1966, scale: 0.8, rotation: -0.14, seed: 7 }),
    BLUETAIL_PLUMAGE,
    'singing',
  );
  paintSongbird(
    transformSheet(sheet, {
      x: 450,
      y: 1986,
      scale: 0.68,
      rotation: 0.14,
      isMirrored: true,
      seed: 8,
    }),
    BLUETAIL_PLUMAGE,
    'listening',
  );
}

export const artwork = defineBackdrop({ paint: paintSpringRain });
