import { paintDot, paintStroke, paintWash } from '../../engine/brush';
import { GAMBOGE, OCHRE, mixPigments } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import { parsePoints } from '../../engine/spline';

const OUTLINE = '-274,0 -208,-40 -68,-48 82,-40 222,-48 274,-8 182,38 -8,52 -198,38';
const GRAINS = '-236,-6 -216,-18 -212,2 -60,32 -38,26 200,6 222,-6 240,-18';

/** Paints an oval of sand, 550 units wide and 100 tall, around the origin. */
export function paintSandPatch(sheet: Sheet): void {
  const mask = paintWash(sheet, OUTLINE, {
    pigment: mixPigments(GAMBOGE, OCHRE, 0.35),
    density: 0.45,
    opacity: 1,
    mottle: 0.7,
    rim: 0.8,
    roughness: 3,
    bleed: 4,
  });
  paintStroke(sheet, '-280,0 -170,36 0,44 230,20', {
    width: 40,
    pigment: OCHRE,
    density: 0.35,
    side: 0.5,
    dryness: [0, 0.25, 0.55],
    mask,
  });
  for (const [x, y] of parsePoints(GRAINS)) {
    paintDot(sheet, x, y, 5, { pigment: OCHRE, density: 0.8, aspect: 0.7 });
  }
}
