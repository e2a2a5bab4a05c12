import { paintStroke } from '../../engine/brush';
import type { Sheet } from '../../engine/sheet';

const BODY = '-24,7 0,3 20,0 38,-1';

/** Paints an ink bird, about 80 units long, that flies to the right with a random wing position. */
export function paintDistantBird(sheet: Sheet): void {
  const lift = sheet.random(-16, 22);
  const nearWing = `2,0 -8,-18 -40,${lift - 34}`;
  const farWing = `4,0 14,-16 6,${-42 - lift}`;
  paintStroke(sheet, nearWing, {
    width: 15,
    load: [0.6, 1.7],
    side: 0.5,
    pressure: [0.8, 1, 0.6, 0.1],
    dryness: [0, 0.5],
  });
  paintStroke(sheet, farWing, { width: 9, density: 0.6, pressure: [0.8, 1, 0.5, 0.05] });
  paintStroke(sheet, BODY, {
    width: 11,
    load: [0.5, 0.7, 1.8],
    pressure: [0.1, 0.9, 1, 0.35, 0.3, 0.55, 0.05],
  });
}
