import { paintStroke, paintWash } from '../../engine/brush';
import { GAMBOGE, INDIGO, INK, OCHRE, mixPigments } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import type { StrokeOptions } from '../../engine/style';
import { paintFigureFace, paintFigureHand } from './robedFigure';

const HAT = '-20,-82 -20,-82 -4,-91 10,-105 10,-105 22,-90 38,-80 38,-80 9,-79';
const JACKET: StrokeOptions = {
  pigment: INDIGO,
  density: 0.9,
  opacity: 1,
  side: 0.4,
  rim: 1,
  roughness: 0.5,
};

/** Paints a boatman, 105 units tall, who stands on the origin, faces right and sculls astern. */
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
  paintStroke(sheet, '40,-57 -30,2 -100,64', {
    width: 11,
    pigment: mixPigments(OCHRE, INK, 0.6),
    density: 1.1,
    dryness: [0, 0.25],
    streak: 0.7,
    isFlat: true,
    opacity: 0.8,
    pressure: [0.4, 0.4, 0.4, 0.9, 1],
    roughness: 0.5,
  });
  paintStroke(sheet, '2,-54 8,-42 22,-44', {
    ...JACKET,
    width: 13,
    density: 1.15,
    pressure: [1, 0.8],
  });
  paintFigureHand(transformSheet(sheet, { x: 24, y: -44, scale: 0.8, rotation: 0.4 }));
}
