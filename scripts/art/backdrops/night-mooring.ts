import { defineBackdrop } from '../engine/backdrop';
import { paintStroke } from '../engine/brush';
import { BLUE_INK, INK, OCHRE, ORANGE, createPigment } from '../engine/pigments';
import { transformSheet, type Sheet } from '../engine/sheet';
import { paintSampanCabin, paintSampanDeck, paintSampanHull } from '../subjects/boats/sampan';
import { paintBridge } from '../subjects/buildings/bridge';
import { paintHillTemple } from '../subjects/buildings/hillTemple';
import { paintFarRidge } from '../subjects/landscape/farRidge';
import { paintLowBank } from '../subjects/landscape/lowBank';
import { paintNightHill } from '../subjects/landscape/nightHill';
import { paintBoatLantern } from '../subjects/objects/boatLantern';
import { paintSeatedMoonGazer } from '../subjects/people/moonGazer';
import { paintShoreReeds } from '../subjects/plants/shoreReeds';
import { paintFullMoon } from '../subjects/sky/moon';
import {
  paintNightMist,
  paintNightSky,
  paintScatteredStars,
  paintStars,
} from '../subjects/sky/nightSky';
import { BARK } from '../subjects/trees/bark';
import { paintNightTree } from '../subjects/trees/nightTree';
import { paintNightWillow } from '../subjects/trees/nightWillow';
import {
  paintLightReflection,
  paintMoonReflection,
  paintNightRipples,
} from '../subjects/water/nightWater';
import { paintReflection } from '../subjects/water/reflection';
import { paintGradedWash } from '../techniques/gradedWash';

const SKY_TEAL = createPigment(70, 128, 186);
const RIVER_TEAL = createPigment(40, 100, 124);
const BANK_GREEN = createPigment(56, 116, 106);

const MIST_BANDS = [
  '-300,760 100,740 560,760',
  '560,1120 960,1100 1400,1120',
  '-300,1340 200,1320 760,1346',
  '380,1520 900,1496 1400,1510',
  '-300,1630 160,1616 620,1636',
];
const FAR_RIDGE =
  '220,1860 360,1800 430,1816 510,1776 570,1780 630,1820 720,1840 860,1880 1020,1840 1120,1810 1260,1840';
const TEMPLE_HILL = '-100,1760 10,1770 90,1816 230,1822 330,1868 430,1896 600,1970';
const STAR_POSITIONS =
  '700,1780 1010,1770 420,1776 60,520 250,230 420,110 1116,450 900,360 1130,660 46,980 700,80 1120,1150';
const LANTERN_POLE = '-180,-46 -180,-170 -200,-236 -244,-254';
const ARCH_REFLECTION = '-96,10 -70,64 0,94 70,64 96,10';
const ISLET = '470,2030 560,2010 660,2000 730,2016 744,2044 660,2054 560,2048';
const RIGHT_BANK = '1260,1980 1130,1992 1060,2016 1030,2044 1110,2070 1260,2090';

function paintDistance(sheet: Sheet): void {
  paintNightSky(sheet, {
    pigment: SKY_TEAL,
    paleDensity: 0.25,
    deepPigment: RIVER_TEAL,
    deepDensity: 0.85,
    deepStartY: 1640,
    deepEndY: 1860,
  });
  for (const band of MIST_BANDS) paintNightMist(sheet, band, 64, SKY_TEAL);
  paintGradedWash(sheet, -20, 520, RIVER_TEAL, 0.05);
  paintScatteredStars(sheet, 18);
  paintStars(sheet, STAR_POSITIONS);
  paintFullMoon(transformSheet(sheet, { x: 880, y: 1786, scale: 0.6 }));
  paintFarRidge(sheet, FAR_RIDGE, 1980, 1.4, RIVER_TEAL);
  paintNightHill(sheet, TEMPLE_HILL, 2060, 1.6, RIVER_TEAL);
  paintHillTemple(transformSheet(sheet, { x: 150, y: 1834 }));
  paintNightMist(sheet, '-300,1930 150,1926 600,1966 1300,1970', 80, SKY_TEAL);
}

function paintMoonlitBridge(sheet: Sheet): void {
  paintStroke(sheet, ARCH_REFLECTION, {
    width: 34,
    density: 0,
    opacity: 0.25,
    pressure: [1, 0.6, 1],
    bleed: 5,
    softness: 0.7,
    roughness: 7,
  });
  const bridgeCoverage = new Float32Array(sheet.coverage.length);
  paintBridge({ ...sheet, coverage: bridgeCoverage });
  paintStroke(sheet, '-230,-40 230,-40', {
    width: 190,
    pigment: RIVER_TEAL,
    density: 0.26,
    pressure: 1,
    side: 0.8,
    mask: (x, y) => bridgeCoverage[y * sheet.width + x],
  });
}

function paintRiver(sheet: Sheet): void {
  paintNightRipples(sheet, 2040, RIVER_TEAL);
  paintMoonlitBridge(transformSheet(sheet, { x: 890, y: 2040, scale: 1.15 }));
  paintMoonReflection(transformSheet(sheet, { x: 884, y: 2150 }));
  paintLowBank(sheet, ISLET, BANK_GREEN, 0.85);
  paintLowBank(sheet, RIGHT_BANK, BANK_GREEN, 0.95);
  paintNightTree(
    transformSheet(sheet, { x: 1136, y: 2034, scale: 1.2, isMirrored: true }),
    BANK_GREEN,
  );
  paintShoreReeds(
    transformSheet(sheet, { x: 1130, y: 2550, scale: 2, isMirrored: true }),
    BLUE_INK,
    1.3,
  );
  paintShoreReeds(transformSheet(sheet, { x: 50, y: 2560, scale: 1.1 }), BLUE_INK, 1.1);
}

function paintMooringPost(sheet: Sheet): void {
  paintReflection(sheet, -300, 16, 40, 60, INK, 0.5);
  paintStroke(sheet, '-300,12 -304,-76', {
    ...BARK,
    width: 17,
    density: 1.9,
    opacity: 1,
    pressure: 1,
    isFlat: true,
  });
  for (const rope of [
    '-302,-52 -272,-36 -246,-44 -226,-62',
    '-312,-56 -293,-58',
    '-312,-49 -293,-51',
  ]) {
    paintStroke(sheet, rope, {
      width: 4,
      pigment: OCHRE,
      density: 0.45,
      opacity: 1,
      pressure: 1,
      roughness: 0.5,
    });
  }
}

function paintMooredBoat(sheet: Sheet): void {
  paintReflection(sheet, 0, 10, 420, 110, INK, 0.55);
  paintLightReflection(transformSheet(sheet, { x: -220, y: 14 }), 90, 250, ORANGE, 0.65);
  paintBoatLantern(transformSheet(sheet, { x: -240, y: -196 }));
  paintSampanDeck(sheet);
  paintStroke(sheet, LANTERN_POLE, {
    width: 7,
    density: 2,
    pressure: [1, 0.8, 0.5],
    roughness: 0.6,
  });
  paintSampanCabin(transformSheet(sheet, { x: 74, y: -4, scale: 0.9 }));
  paintSeatedMoonGazer(transformSheet(sheet, { x: -82, y: -38, scale: 0.86 }));
  paintSampanHull(sheet);
  paintMooringPost(sheet);
}

export const artwork = defineBackdrop({
  paint: (sheet) => {
    paintDistance(transformSheet(sheet, { seed: 1 }));
    paintRiver(transformSheet(sheet, { seed: 2 }));
    paintNightWillow(
      transformSheet(sheet, { x: 1170, y: 180, isMirrored: true, seed: 4 }),
      RIVER_TEAL,
    );
    paintMooredBoat(
      transformSheet(sheet, { x: 340, y: 2186, scale: 1.18, isMirrored: true, seed: 3 }),
    );
  },
});
