import { paintStroke } from '../engine/brush';
import { GAMBOGE, INDIGO, INK, MALACHITE, OCHRE, mixPigments } from '../engine/pigments';
import { transformSheet, type Sheet } from '../engine/sheet';
import { defineSticker } from '../engine/sticker';
import { paintCrane } from '../subjects/birds/crane';
import { paintTower } from '../subjects/buildings/tower';
import { paintOutlinedCloud, type OutlinedCloud } from '../subjects/sky/outlinedCloud';
import { paintPeachBlossom } from '../subjects/trees/peachBlossom';
import { paintBackgroundDisc } from '../techniques/backgroundDisc';

const CLOUD: OutlinedCloud = {
  lobes: [
    '-222,282 -260,276 -270,240 -238,220',
    '-238,220 -212,194 -172,208',
    '-172,208 -136,192 -100,206 -90,234',
    '-90,234 -56,222 -28,246',
    '-28,246 20,230 70,244 130,254 190,250 232,226',
    '232,226 204,282 130,300',
    '130,300 92,322 40,308',
    '40,308 -10,326 -64,304',
    '-64,304 -102,320 -142,298',
    '-142,298 -190,310 -222,282',
  ],
  curls: [
    '-222,282 -220,250 -192,238 -178,258 -194,266',
    '-64,304 -62,274 -88,256 -110,272 -94,284',
  ],
  linePigment: mixPigments(OCHRE, GAMBOGE, 0.3),
  underside: '-270,260 -130,310 60,320 240,260',
  shadePigment: GAMBOGE,
};

function paintBlossomSprig(sheet: Sheet): void {
  paintStroke(sheet, '-150,-256 -158,-210 -180,-160 -178,-100', {
    width: 9,
    pigment: mixPigments(OCHRE, INK, 0.5),
    density: 1.4,
    opacity: 1,
    pressure: [1, 0.8, 0.4],
  });
  paintPeachBlossom(transformSheet(sheet, { x: -186, y: -162, seed: 4 }));
  paintPeachBlossom(
    transformSheet(sheet, { x: -164, y: -104, scale: 0.8, rotation: 0.6, seed: 4 }),
  );
}

function paintSpringSky(sheet: Sheet): void {
  paintBackgroundDisc(transformSheet(sheet, { x: 4, y: 14, scale: 1.02 }), {
    pigment: MALACHITE,
    density: 0.55,
    accentPigment: mixPigments(MALACHITE, INDIGO, 0.4),
  });
  paintTower(transformSheet(sheet, { x: -166, y: 204, scale: 0.5, seed: 2 }));
  paintOutlinedCloud(sheet, CLOUD);
  paintBlossomSprig(sheet);
}

export const artwork = defineSticker({
  transform: { x: 382, y: 372 },
  paintBackground: paintSpringSky,
  paintSubject: (sheet) => paintCrane(transformSheet(sheet, { x: 56, seed: 3 })),
});
