import { defineBackdrop } from '../engine/backdrop';
import { paintStroke } from '../engine/brush';
import { BLUE_INK, INK, ORANGE, createPigment } from '../engine/pigments';
import { transformSheet, type Sheet } from '../engine/sheet';
import { paintMooringPost } from '../subjects/boats/mooringPost';
import { paintSampan, paintSampanCabin } from '../subjects/boats/sampan';
import { paintBridge } from '../subjects/buildings/bridge';
import { paintHillTemple } from '../subjects/buildings/hillTemple';
import { paintLowBank } from '../subjects/landscape/lowBank';
import { paintNightHill } from '../subjects/landscape/nightHill';
import { paintLantern, paintLanternGlow } from '../subjects/objects/lantern';
import { paintSeatedPoet } from '../subjects/people/poet';
import { paintShoreReeds } from '../subjects/plants/shoreReeds';
import { paintFullMoon } from '../subjects/sky/moon';
import { paintNightCloud, paintNightSky } from '../subjects/sky/nightSky';
import { paintNightTree } from '../subjects/trees/nightTree';
import {
  paintLightReflection,
  paintMoonReflection,
  paintNightWater,
} from '../subjects/water/nightWater';
import { paintReflection } from '../subjects/water/reflection';
import { paintWithNightGlaze } from '../techniques/nightGlaze';

const SKY_INDIGO = createPigment(66, 104, 198);
const RIVER_TEAL = createPigment(48, 90, 134);
const BANK_GREEN = createPigment(52, 92, 104);

const MOON = { x: 860, y: 1660 };
const HIGH_CLOUDS = ['1280,226 1040,240 860,222 620,236', '1220,282 1040,286 820,276'];
const MOON_CLOUDS = ['900,1738 760,1730 640,1746 480,1730', '740,1786 900,1782 1080,1760'];
const FAR_RIDGE =
  '220,1960 360,1910 430,1916 520,1872 580,1880 660,1930 760,1950 880,1930 1020,1950 1120,1910 1260,1930';
const TEMPLE_HILL = '-100,1830 10,1840 90,1866 230,1872 310,1930 380,1990 520,2040';
const LANTERN_POLE = '-180,-46 -180,-170 -200,-236 -244,-254';
const ARCH_REFLECTION = '-96,10 -70,64 0,94 70,64 96,10';
const ISLET = '520,2030 580,2010 660,2000 730,2016 744,2044 660,2054 560,2048';
const RIGHT_BANK = '1260,1980 1130,1992 1060,2016 1030,2044 1110,2070 1260,2090';

function paintDistance(sheet: Sheet): void {
  paintNightSky(sheet, {
    pigment: SKY_INDIGO,
    density: 0.232,
    halo: { ...MOON, radius: 160, intensity: 0.78 },
  });
  paintFullMoon(transformSheet(sheet, { ...MOON, scale: 0.86 }));
  for (const path of HIGH_CLOUDS) paintNightCloud(sheet, path, 'diffuse', RIVER_TEAL);
  for (const path of MOON_CLOUDS) paintNightCloud(sheet, path, 'dense', RIVER_TEAL);
  paintNightHill(sheet, FAR_RIDGE, 2180, 0.9, RIVER_TEAL);
  paintNightHill(sheet, TEMPLE_HILL, 2140, 1.7, RIVER_TEAL);
  paintWithNightGlaze(sheet, RIVER_TEAL, 0.5, (layer) =>
    paintHillTemple(transformSheet(layer, { x: 150, y: 1880 })),
  );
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
  paintWithNightGlaze(sheet, RIVER_TEAL, 1.35, paintBridge);
}

function paintRiver(sheet: Sheet): void {
  paintNightWater(sheet, 2010, RIVER_TEAL);
  paintMoonlitBridge(transformSheet(sheet, { x: 890, y: 2040, scale: 1.15 }));
  paintMoonReflection(transformSheet(sheet, { x: MOON.x, y: 2160 }));
  paintLowBank(sheet, ISLET, BANK_GREEN, 1.3);
  paintLowBank(sheet, RIGHT_BANK, BANK_GREEN, 1.4);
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
    paintWithNightGlaze(sheet, RIVER_TEAL, 0.3, (layer) =>
      paintSampanCabin(transformSheet(layer, { x: 74, y: -4, scale: 0.9 }), 'lamplit'),
    );
    paintSeatedPoet(transformSheet(sheet, { x: -82, y: -38, scale: 0.86 }));
  });
  paintReflection(sheet, -300, 16, 40, 60, INK, 0.5);
  paintMooringPost(transformSheet(sheet, { x: -300, y: 12 }), [74, -74]);
}

export const artwork = defineBackdrop({
  paint: (sheet) => {
    paintDistance(transformSheet(sheet, { seed: 11 }));
    paintRiver(transformSheet(sheet, { seed: 2 }));
    paintMooredBoat(
      transformSheet(sheet, { x: 340, y: 2186, scale: 1.18, isMirrored: true, seed: 3 }),
    );
  },
});
