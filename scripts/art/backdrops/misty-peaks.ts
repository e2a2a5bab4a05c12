import { defineBackdrop } from '../engine/backdrop';
import { LEAF_PRESSURE, paintDot, paintStroke } from '../engine/brush';
import { lerp, smoothstep } from '../engine/math';
import {
  INDIGO,
  MALACHITE,
  OCHRE,
  ORANGE,
  WHITE,
  createPigment,
  mixPigments,
} from '../engine/pigments';
import { transformSheet, type Sheet } from '../engine/sheet';
import type { Mask } from '../engine/style';
import { WHITE_FILL } from '../subjects/animal';
import { paintCliff, type Cliff } from '../subjects/cliff';
import { paintDistantBird } from '../subjects/distantBird';
import { paintFarRidge } from '../subjects/farRidge';
import { paintGradedWash } from '../subjects/gradedWash';
import { paintInHaze } from '../subjects/haze';
import { paintHermitPupil } from '../subjects/hermitPupil';
import { paintMistBank } from '../subjects/mistBank';
import { paintMountain, type MountainPalette } from '../subjects/mountain';
import { paintOldPine } from '../subjects/oldPine';
import { paintScrollCloud } from '../subjects/scrollCloud';
import { WATERFALL_BLUE, paintWaterfall } from '../subjects/waterfall';

const AZURITE = createPigment(76, 124, 180);
const SKY_BLUE = createPigment(96, 146, 236);
const LILAC = createPigment(156, 120, 226);
const BLUE_ROCK: MountainPalette = {
  base: mixPigments(LILAC, INDIGO, 0.4),
  slope: mixPigments(AZURITE, MALACHITE, 0.35),
  summit: AZURITE,
};
const MOSSY_ROCK: MountainPalette = {
  base: mixPigments(OCHRE, INDIGO, 0.4),
  slope: mixPigments(MALACHITE, AZURITE, 0.35),
  summit: mixPigments(MALACHITE, INDIGO, 0.45),
};
const WATERFALL_WALL = { baseY: 2200, mistHeight: 120, strength: 0.9, palette: BLUE_ROCK };
const WATERFALL_CLIFFS: Cliff[] = [
  {
    ...WATERFALL_WALL,
    skyline: '470,2160 505,2040 550,2000 570,1900 620,1866 690,1880 720,1990 700,2180',
    facing: -1,
  },
  {
    ...WATERFALL_WALL,
    skyline: '830,2180 820,2020 850,1960 920,1950 960,2010 1020,2040 1080,2170',
    facing: 1,
    strength: 1.05,
  },
];
const SPLASHES = [
  '720,2150 680,2100 640,2088 618,2104',
  '700,2160 650,2132 606,2134 590,2150',
  '820,2150 862,2094 902,2084 922,2102',
  '840,2160 890,2130 934,2130 950,2148',
];
const BIRDS = [
  { x: 930, y: 388, scale: 0.56 },
  { x: 1024, y: 380, scale: 0.46 },
  { x: 1096, y: 360, scale: 0.36 },
];

function paintSky(sheet: Sheet): void {
  paintGradedWash(sheet, -20, 900, mixPigments(SKY_BLUE, LILAC, 0.25), 0.2);
  paintDot(sheet, 700, 1100, 430, {
    aspect: 0.45,
    pigment: LILAC,
    density: 0.09,
    bleed: 80,
    softness: 1,
    mottle: 0.5,
  });
  paintDot(sheet, 160, 500, 130, {
    pigment: ORANGE,
    density: 0.08,
    opacity: 0.8,
    bleed: 40,
    softness: 1,
    jitter: 0,
  });
  paintDot(sheet, 160, 500, 66, {
    pigment: ORANGE,
    density: 0.3,
    opacity: 1,
    jitter: 0.008,
    bleed: 6,
    halo: 0.1,
    rim: 0.1,
  });
  paintScrollCloud(transformSheet(sheet, { x: 96, y: 572, scale: 0.72 }), LILAC, 0.22);
  for (const bird of BIRDS) paintDistantBird(transformSheet(sheet, { ...bird, rotation: -0.35 }));
}

function paintFarPeaks(sheet: Sheet): void {
  paintFarRidge(
    sheet,
    '-90,1200 10,1040 70,1070 130,980 200,1100 290,1170 400,1380',
    1400,
    0.1,
    AZURITE,
  );
  paintFarRidge(
    sheet,
    '880,1250 1000,1010 1060,980 1120,830 1180,860 1260,980',
    1280,
    0.1,
    AZURITE,
  );
  paintInHaze(sheet, SKY_BLUE, 0.2, (layer) => {
    paintMountain(
      layer,
      '330,1760 480,1420 570,1330 630,1130 700,1040 770,1105 840,1060 900,1200 980,1270 1050,1450 1260,1660',
      2150,
      0.85,
      BLUE_ROCK,
    );
    paintMountain(
      layer,
      '-90,1480 30,1330 110,1380 190,1300 260,1420 340,1500 470,1700',
      1760,
      0.7,
      BLUE_ROCK,
    );
  });
  paintMistBank(sheet, { x: 480, y: 1590, radiusX: 280, radiusY: 64 });
  paintMistBank(sheet, { x: 1020, y: 1390, radiusX: 220, radiusY: 54 });
}

function paintPlungePool(sheet: Sheet): void {
  const { random } = sheet;
  paintDot(sheet, 770, 2215, 380, {
    aspect: 0.2,
    pigment: WATERFALL_BLUE,
    density: 0.42,
    opacity: 0.9,
    bleed: 22,
    softness: 1,
    jitter: 0.04,
  });
  const foam = {
    pigment: WHITE,
    opacity: 0.95,
    pressure: LEAF_PRESSURE,
    dryness: [0.15, 0.5],
    roughness: 2.5,
  };
  for (const scale of [0.8, 1.1, 1.4]) {
    paintStroke(
      transformSheet(sheet, { x: 770, y: 2160, scale }),
      '-220,14 -160,42 0,58 160,42 220,14',
      { ...foam, width: 6 / scale },
    );
  }
  for (const splash of SPLASHES) paintStroke(sheet, splash, { ...foam, width: 24 });
  paintMistBank(sheet, { x: 770, y: 2148, radiusX: 170, radiusY: 48 });
  for (let index = 0; index < 44; index++) {
    const offsetX = (index % 2 === 0 ? 1 : -1) * random(80, 180);
    paintDot(sheet, 770 + offsetX, 2110 - 110 * random() * random(), random(1.5, 4), WHITE_FILL);
  }
}

function paintFalls(sheet: Sheet): void {
  paintMountain(
    transformSheet(sheet, { seed: 1 }),
    '900,1960 1020,1790 1090,1740 1122,1610 1165,1550 1260,1600',
    2100,
    0.55,
    BLUE_ROCK,
  );
  paintMountain(
    transformSheet(sheet, { seed: 2 }),
    '400,2080 500,1900 560,1790 620,1760 670,1712 720,1750 780,1800 830,1770 880,1745 930,1800 990,1860 1120,2060',
    2200,
    0.68,
    BLUE_ROCK,
  );
  WATERFALL_CLIFFS.forEach((cliff, seed) => paintCliff(transformSheet(sheet, { seed }), cliff));
  const strandMask: Mask = (_, y) => lerp(0.17, 1, smoothstep(1640, 1900, y));
  paintWaterfall(sheet, {
    leftEdge: '762,1096 770,1130 776,1240 772,1430',
    rightEdge: '780,1092 802,1124 820,1240 834,1430',
    strandCount: 5,
    density: 0.65,
    strandMask,
  });
  paintWaterfall(sheet, {
    leftEdge: '778,1410 748,1460 732,1600 718,1790 700,1980 676,2170',
    rightEdge: '826,1410 816,1470 816,1600 826,1790 842,1980 864,2170',
    strandCount: 13,
    density: 0.65,
    strandMask,
  });
  paintMistBank(sheet, { x: 900, y: 1412, radiusX: 220, radiusY: 36 });
  paintPlungePool(sheet);
}

function paintForeground(sheet: Sheet): void {
  paintFarRidge(
    transformSheet(sheet, { seed: 4 }),
    '420,2540 560,2400 620,2420 700,2360 780,2440 850,2430 980,2550',
    2590,
    0.45,
    AZURITE,
  );
  paintMountain(
    transformSheet(sheet, { seed: 8 }),
    '820,2540 940,2350 1010,2300 1075,2130 1140,2080 1260,2160',
    2620,
    1.05,
    BLUE_ROCK,
  );
  paintOldPine(transformSheet(sheet, { x: 92, y: 2160, scale: 1.18, seed: 5 }));
  paintMountain(
    transformSheet(sheet, { seed: 6 }),
    '-90,2130 40,2146 160,2172 300,2180 410,2192 455,2280 520,2390 640,2560',
    2620,
    0.95,
    MOSSY_ROCK,
  );
  paintMountain(
    transformSheet(sheet, { seed: 9 }),
    '-90,2330 30,2300 120,2350 210,2360 290,2440 420,2560',
    2680,
    1.2,
    MOSSY_ROCK,
  );
  paintHermitPupil(transformSheet(sheet, { x: 286, y: 2174, scale: 1.28, seed: 7 }));
  paintMistBank(sheet, { x: 300, y: 2530, radiusX: 520, radiusY: 110 });
}

function paintMistyPeaks(sheet: Sheet): void {
  paintSky(transformSheet(sheet, { seed: 1 }));
  paintFarPeaks(transformSheet(sheet, { seed: 2 }));
  paintGradedWash(sheet, 2560, 1800, mixPigments(SKY_BLUE, LILAC, 0.5), 0.14);
  paintFarRidge(
    sheet,
    '-90,2040 60,1960 170,2010 300,1985 420,1930 500,1990 620,2080',
    2180,
    0.18,
    AZURITE,
  );
  paintFalls(transformSheet(sheet, { seed: 3 }));
  paintForeground(sheet);
}

export const artwork = defineBackdrop({ paint: paintMistyPeaks });
