import { ORANGE, ROUGE, mixPigments } from '../engine/pigments';
import { transformSheet, type Sheet } from '../engine/sheet';
import { defineSticker } from '../engine/sticker';
import { paintDuckling } from '../subjects/duckling';
import { paintGoose } from '../subjects/goose';
import { paintPond } from '../subjects/pond';
import { paintRoundWash } from '../subjects/roundWash';

function paintBackground(sheet: Sheet): void {
  const pink = mixPigments(ROUGE, ORANGE, 0.45);
  paintRoundWash(transformSheet(sheet, { x: 16, y: -172 }), 232, pink, 0.3, ROUGE);
  paintPond(sheet);
}

function paintSubject(sheet: Sheet): void {
  paintDuckling(transformSheet(sheet, { x: 76, y: -140, scale: 1.2, seed: 2 }));
  paintGoose(transformSheet(sheet, { seed: 3 }), { headRotation: 0.08, hasHat: true });
}

export const artwork = defineSticker({
  transform: { x: 378, y: 596, scale: 1.12 },
  paintBackground,
  paintSubject,
});
