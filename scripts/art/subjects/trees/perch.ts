import { paintStroke } from '../../engine/brush';
import { INK, OCHRE, mixPigments } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { CONTOUR } from '../../techniques/markStyles';

/** Paints an opaque branch, inked along its underside. `path` starts at its thick end. */
export function paintPerch(sheet: Sheet, path: string): void {
  const mask = paintStroke(sheet, path, {
    width: 36,
    pigment: mixPigments(OCHRE, INK, 0.16),
    density: 1.1,
    opacity: 1,
    pressure: [1, 0.8, 0.85, 0.6, 0.2],
    streak: 0.8,
    mottle: 0.6,
    roughness: 2,
  });
  paintStroke(transformSheet(sheet, { y: 10 }), path, { ...CONTOUR, width: 14, mask });
}
