import { paintDot, paintStroke } from '../../engine/brush';
import { INDIGO, INK, SAP_GREEN, mixPigments } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { parsePoints, sampleSpline } from '../../engine/spline';

const RACHIS = '0,0 6,50 2,104';

function paintLeaflet(sheet: Sheet, density: number): void {
  paintStroke(sheet, '0,3 2,22 0,44', {
    width: 22,
    pigment: mixPigments(SAP_GREEN, INDIGO, sheet.random(0.1, 0.4)),
    density: density * sheet.random(0.7, 1.15),
    pressure: [0.2, 0.85, 1, 0.8, 0.25],
    side: 0.4,
    opacity: 0.6,
    bleed: 3,
    softness: 0.3,
  });
}

/** Paints a compound leaf of the scholar tree (槐), 150 units long, that hangs from the origin. */
export function paintLeafSpray(sheet: Sheet, density: number): void {
  paintDot(sheet, 0, 70, 62, {
    pigment: SAP_GREEN,
    density: 0.13 * density,
    bleed: 16,
    softness: 1,
  });
  paintStroke(sheet, RACHIS, {
    width: 3,
    pigment: mixPigments(SAP_GREEN, INK, 0.4),
    density: density * 0.7,
    pressure: [1, 0.5],
    roughness: 0.6,
  });
  for (const [x, y] of sampleSpline(parsePoints(RACHIS), 28).slice(1, -1)) {
    for (const angle of [-1.05, 1.05]) {
      paintLeaflet(
        transformSheet(sheet, { x, y, rotation: angle + sheet.random(-0.2, 0.2) }),
        density,
      );
    }
  }
  paintLeaflet(transformSheet(sheet, { x: 2, y: 96 }), density);
}
