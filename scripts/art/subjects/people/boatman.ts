import { paintStroke, paintWash } from '../../engine/brush';
import { GAMBOGE, INDIGO, INK, OCHRE, mixPigments } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { parsePoints } from '../../engine/spline';
import type { StrokeOptions } from '../../engine/style';
import { paintFigureFace } from './robedFigure';
import { paintHand } from './villagerParts';

const HAT = '-20,-82 -20,-82 -4,-91 10,-105 10,-105 22,-90 38,-80 38,-80 9,-79';
const OAR_GRIPS = '34,-58 47,-35';
const JACKET: StrokeOptions = {
  pigment: INDIGO,
  density: 0.9,
  opacity: 1,
  side: 0.4,
  rim: 1,
  roughness: 0.5,
};

function paintOarAndArms(sheet: Sheet): void {
  for (const arm of ['8,-56 20,-54 31,-58', '0,-53 16,-38 42,-35']) {
    paintStroke(sheet, arm, { ...JACKET, width: 13, density: 1.15, pressure: [1, 0.75] });
  }
  paintStroke(sheet, '27,-72 64,-3 102,68', {
    width: 14,
    pigment: mixPigments(OCHRE, INK, 0.5),
    density: 1.3,
    streak: 0.7,
    isFlat: true,
    opacity: 1,
    pressure: [0.4, 0.4, 0.4, 0.9, 1],
    roughness: 0.5,
  });
  for (const [x, y] of parsePoints(OAR_GRIPS))
    paintHand(transformSheet(sheet, { x, y, scale: 0.7 }), 0, 0);
}

/** Paints a boatman, 105 units tall, who stands on the origin and faces his oar on the right. */
export function paintBoatman(sheet: Sheet): void {
  for (const leg of ['-6,-32 -12,-16 -16,4', '2,-32 12,-16 12,8']) {
    paintStroke(sheet, leg, { ...JACKET, pigment: INK, width: 16, pressure: [1, 0.7] });
  }
  paintStroke(sheet, '5,-56 -1,-46 -3,-34', { ...JACKET, width: 32, pressure: [0.7, 1, 0.95] });
  paintFigureFace(transformSheet(sheet, { x: 9, y: -72, scale: 0.84 }));
  paintWash(sheet, HAT, {
    pigment: mixPigments(GAMBOGE, OCHRE, 0.55),
    density: 0.8,
    opacity: 1,
    rim: 1.2,
    roughness: 0.4,
  });
  for (const edge of ['-21,-82 9,-79 39,-80', '-20,-82 -4,-91 10,-105', '10,-105 22,-90 38,-80']) {
    paintStroke(sheet, edge, { width: 2.6, roughness: 0.3 });
  }
  paintOarAndArms(sheet);
}
