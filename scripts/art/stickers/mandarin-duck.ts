import { ROUGE } from '../engine/pigments';
import { transformSheet, type Sheet } from '../engine/sheet';
import { defineSticker } from '../engine/sticker';
import { paintMandarinDuck } from '../subjects/birds/mandarinDuck';
import { paintSandPatch } from '../subjects/landscape/sandPatch';
import { paintPeachBlossom } from '../subjects/trees/peachBlossom';
import { paintBackgroundDisc } from '../techniques/backgroundDisc';

function paintWarmSand(sheet: Sheet): void {
  paintBackgroundDisc(transformSheet(sheet, { x: 22, y: -36 }), {
    pigment: ROUGE,
    density: 0.2,
    accentPigment: ROUGE,
  });
  paintSandPatch(transformSheet(sheet, { x: 4, y: 206, scale: 1.06 }));
}

function paintSleepingDuck(sheet: Sheet): void {
  paintMandarinDuck(sheet);
  paintPeachBlossom(transformSheet(sheet, { x: -168, y: -242, scale: 1.4, seed: 4 }));
}

export const artwork = defineSticker({
  transform: { x: 380, y: 410, scale: 1.02 },
  paintBackground: paintWarmSand,
  paintSubject: paintSleepingDuck,
});
