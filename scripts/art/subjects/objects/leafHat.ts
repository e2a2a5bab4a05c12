import { paintStroke } from '../../engine/brush';
import { INDIGO, MALACHITE, SAP_GREEN, mixPigments } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';

const HAT_GREEN = mixPigments(MALACHITE, INDIGO, 0.3);
const HAT_RIBS = [
  '-5,2 -55,14 -92,38',
  '5,2 55,14 92,38',
  '-3,2 -34,18 -57,44',
  '3,2 35,18 59,46',
  '-1,2 -12,19 -20,48',
  '1,2 12,20 20,49',
];

/** Paints an inverted lotus leaf whose stalk rises from the origin. */
export function paintLeafHat(sheet: Sheet): void {
  for (const rib of HAT_RIBS) {
    paintStroke(sheet, rib, {
      width: 42,
      pigment: SAP_GREEN,
      tipPigment: HAT_GREEN,
      load: [0.6, 1.2],
      pressure: [0.3, 0.85, 1],
      side: 0.3,
      streak: 0.5,
      opacity: 1,
      isFlat: true,
      bleed: 3,
      roughness: 3,
    });
    paintStroke(sheet, rib, { width: 4, pigment: HAT_GREEN, density: 1.2, bleed: 2 });
  }
  const stalk = { width: 12, pigment: HAT_GREEN, density: 1.5, pressure: [1, 0.7, 0.8] };
  paintStroke(sheet, '0,4 0,-16 14,-30', stalk);
}
