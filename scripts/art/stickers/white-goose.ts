import { ORANGE, ROUGE, mixPigments } from '../engine/pigments';
import { transformSheet, type Sheet } from '../engine/sheet';
import { defineSticker } from '../engine/sticker';
import { paintDuckling } from '../subjects/birds/duckling';
import { paintGoose } from '../subjects/birds/goose';
import { paintLeafHat } from '../subjects/objects/leafHat';
import { paintPond } from '../subjects/water/pond';
import { paintBackgroundDisc } from '../techniques/backgroundDisc';

function paintBackground(sheet: Sheet): void {
  const pink = mixPigments(ROUGE, ORANGE, 0.45);
  paintBackgroundDisc(transformSheet(sheet, { x: 8, y: -170, scale: 0.85 }), {
    pigment: pink,
    density: 0.3,
    accentPigment: ROUGE,
  });
  paintPond(sheet);
}

function paintSubject(sheet: Sheet): void {
  const duckling = transformSheet(sheet, { x: 88, y: -142, scale: 1.15, seed: 2 });
  paintDuckling(duckling);
  paintLeafHat(transformSheet(duckling, { x: -14, y: -120, scale: 0.54, rotation: 0.24 }));
  paintGoose(transformSheet(sheet, { seed: 3 }), { headRotation: 0.24, contour: { width: 13 } });
}

export const artwork = defineSticker({
  transform: { x: 376, y: 592, scale: 1.24 },
  paintBackground,
  paintSubject,
});
