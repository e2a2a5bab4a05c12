import { defineIllustration } from '../engine/illustration';
import { GAMBOGE, OCHRE, mixPigments } from '../engine/pigments';
import { transformSheet, type Sheet } from '../engine/sheet';
import { paintPoetPortrait } from '../subjects/poetPortrait';
import { paintRoundWash } from '../subjects/roundWash';

function paintScene(sheet: Sheet): void {
  const discMask = paintRoundWash(sheet, 142, mixPigments(OCHRE, GAMBOGE, 0.5), 0.72, OCHRE);
  paintPoetPortrait(
    transformSheet(sheet, { x: -8, y: -2, scale: 1.06, rotation: -0.04 }),
    discMask,
  );
}

export const artwork = defineIllustration({
  width: 300,
  height: 300,
  maxKilobytes: 18,
  paint: (sheet) => paintScene(transformSheet(sheet, { x: 150, y: 150 })),
});
