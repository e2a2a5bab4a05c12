import { GAMBOGE, OCHRE, mixPigments } from '../engine/pigments';
import { transformSheet } from '../engine/sheet';
import { paintPoetPortrait } from '../subjects/people/poetPortrait';
import { defineModeCard } from '../techniques/modeCard';

export const artwork = defineModeCard({
  discPigment: mixPigments(OCHRE, GAMBOGE, 0.6),
  paintSubject: (sheet, discMask) =>
    paintPoetPortrait(
      transformSheet(sheet, { x: -8, y: -2, scale: 1.06, rotation: -0.04 }),
      discMask,
    ),
});
