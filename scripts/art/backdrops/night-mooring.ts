import { defineBackdrop } from '../engine/backdrop';
import { paintStroke } from '../engine/brush';
import { BLUE_INK, INK, ORANGE, createPigment } from '../engine/pigments';
import { transformSheet, type Sheet } from '../engine/sheet';
import { paintMooringPost } from '../subjects/boats/mooringPost';
import { paintSampan, paintSampanCabin } from '../subjects/boats/sampan';
import { paintBridge } from '../subjects/buildings/bridge';
import { paintHillTemple } from '../subjects/buildings/hillTemple';
import { paintFarRidge } from '../subjects/landscape/farRidge';
import { paintLowBank } from '../subjects/landscape/lowBank';
import { paintNightHill } from '../subjects/landscape/nightHill';
import { paintLantern, paintLanternGlow } from '../subjects/objects/lantern';
import { paintSeatedPoet } from '../subjects/people/poet';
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
import { paintNightTree } from '../subjects/trees/nightTree';
import {
  paintLightReflection,
  paintMoonReflection,
  paintNightRipples,
} from '../subjects/water/nightWater';
import { paintReflection } from '../subjects/water/reflection';
import { paintGradedWash } from '../techniques/gradedWash';
import { paintInHaze } from '../techniques/haze';

const SKY_TEAL = createPigment(70, 128, 186);
const RIVER_TEAL = createPigment(40, 100, 124);
const BANK_GREEN = createPigment(56, 116, 106);

const MIST_BANDS = [
  '-300,760 100,740 560,760',
  '560,1120 960,1100 1400,1120',
  '560,1400 1000,1380 1400,1400',
];
const HAZY_RIDGES = [
  '-100,1440 40,1330 130,1360 250,1250 340,1300 430,1420 540,1460 760,1660',
  '-100,1640 60,1560 180,1610 330,1560 440,1610 560,1650 740,1760',
];
const MIDDLE_RIDGE = '-100,1740 30,1696 130,1750 250,1770 360,1700 430,1716 520,1790 720,1880';
const FAR_RIDGE =
  '220,1890 360,1830 430,1836 520,1770 580,1776 650,1830 740,1860 860,1900 1020,1850 1120,1810 1260,1840';
/** They hide the upper edge of the deep wash around the moon. */
const CLOUD_BANKS: readonly CloudBank[] = [
  { centerline: '1240,1600 1080,1660 900,1640 740,1640', radius: [140, 100, 60, 50] },
  { centerline: '420,1650 560,1680 660,1716 750,1756', radius: [10, 76, 60, 8] },
  { centerline: '1240,1720 1110,1732 1000,1744', radius: [70, 44, 8] },
];
const TEMPLE_HILL = '-100,1760 10,1770 90,1816 230,1822 330,1868 430,1896 600,1970';
const STAR_POSITIONS = '60,520 250,230 420,110 1116,450 900,360 1130,660 46,980 700,80 1120,1150';
const LANTERN_POLE = '-180,-46 -180,-170 -200,-236 -244,-254';
const ARCH_REFLECTION = '-96,10 -70,64 0,94 70,64 96,10';
const ISLET = '470,2030 560,2010 660,2000 730,2016 744,2044 660,2054 560,2048';
const RIGHT_BANK = '1260,1980 1130,1992 1060,2016 1030,2044 1110,2070 1260,2090';

function paintDistance(sheet: Sheet): void {
  paintPaleSky(sheet, SKY_TEAL, 0.25);
  paintInHaze(sheet, SKY_TEAL, 0.235, (layer) => {
    for (const ridge of HAZY_RIDGES) paintNightHill(layer, ridge, 1860, 1, RIVER_TEAL);
  });
  paintDeepWash(sheet, {
    pigment: RIVER_TEAL,
    density: 0.85,
    startY: [1860, 1860, 1820, 1690, 1668, 1680, 1720],
    transitionHeight: 95,
  });
  for (const band of MIST_BANDS) paintMistBand(sheet, band, 64, SKY_TEAL);
  paintGradedWash(sheet, -20, 520, RIVER_TEAL, 0.05);
  paintScatteredStars(sheet, 18);
  paintStars(sheet, STAR_POSITIONS);
  for (const bank of CLOUD_BANKS) paintCloudBank(sheet, bank, SKY_TEAL);
  paintFullMoon(transformSheet(sheet, { x: 880, y: 1800, scale: 0.6 }));
  paintNightHill(sheet, MIDDLE_RIDGE, 1960, 0.55, RIVER_TEAL);
  paintFarRidge(sheet, FAR_RIDGE, 1980, 1.4, RIVER_TEAL);
  paintNightHill(sheet, TEMPLE_HILL, 2060, 1.6, RIVER_TEAL);
  paintHillTemple(transformSheet(sheet, { x: 150, y: 1834 }));
  paintMistBand(sheet, '-300,1930 150,1926 600,1966 1300,1970', 80, SKY_TEAL);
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

function paintMooredBoat(sheet: Sheet): void {
  paintReflection(sheet, 0, 10, 420, 110, INK, 0.55);
  paintLightReflection(transformSheet(sheet, { x: -220, y: 14 }), 90, 250, ORANGE, 0.65);
  const lantern = transformSheet(sheet, { x: -240, y: -196 });
  paintLanternGlow(lantern, 1);
  paintLantern(lantern);
  paintSampan(sheet, () => {
    paintStroke(sheet, LANTERN_POLE, {
      width: 7,
      density: 2,
      pressure: [1, 0.8, 0.5],
      roughness: 0.6,
    });
    paintSampanCabin(transformSheet(sheet, { x: 74, y: -4, scale: 0.9 }), 'lamplit');
    paintSeatedPoet(transformSheet(sheet, { x: -82, y: -38, scale: 0.86 }));
  });
  paintReflection(sheet, -300, 16, 40, 60, INK, 0.5);
  paintMooringPost(transformSheet(sheet, { x: -300, y: 12 }), [74, -74]);
}

export const artwork = defineBackdrop({
  paint: (sheet) => {
    paintDistance(transformSheet(sheet, { seed: 1 }));
    paintRiver(transformSheet(sheet, { seed: 2 }));
    paintMooredBoat(
      transformSheet(sheet, { x: 340, y: 2186, scale: 1.18, isMirrored: true, seed: 3 }),
    );
  },
});
