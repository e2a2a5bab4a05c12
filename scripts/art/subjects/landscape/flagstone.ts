import { paintDot, paintStroke } from '../../engine/brush';
import { INK, OCHRE, mixPigments } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';

/** Paints a foreshortened stepping stone of radius 100 around the origin. */
export function paintFlagstone(sheet: Sheet): void {
  paintDot(sheet, 0, 0, 100, {
    aspect: 0.3,
    jitter: 0.09,
    pigment: mixPigments(OCHRE, INK, 0.3),
    density: 0.22,
    opacity: 0.7,
    mottle: 0.9,
    roughness: 4,
    rim: 1,
  });
  paintStroke(sheet, '-100,0 -60,27 20,31 94,10', { width: 9, density: 0.7, dryness: [0.2, 0.5] });
}
