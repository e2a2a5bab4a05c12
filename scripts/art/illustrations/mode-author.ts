import { defineIllustration } from '../engine/illustration';
import { GAMBOGE, OCHRE, mixPigments } from '../engine/pigments';
import { transformSheet, type Sheet } from '../engine/sheet';
import { paintPoetPortrait } from '../subjects/people/poetPortrait';
import { paintBackgroundDisc } from '../techniques/backgroundDisc';

function paintScene(sheet: Sheet): void {
  const discMask = paintBackgroundDisc(transformSheet(sheet, { scale: 0.52 }), {
    pigment: mixPigments(OCHRE, GAMBOGE, 0.5),
    density: 0.64,
    accentPigment: OCHRE,
  });
  paintPoetPortrait(
    transformSheet(sheet, { x: -8, y: -2, scale: 1.06, rotation: -0.04 }),
    discMask,
  );
}

export const artwork = defineIllustration({
  width: 300,
  height: 300,
  maxKilobytes: 20,
  paint: (sheet) => paintScene(transformSheet(sheet, { x: 150, y: 150 })),
});
