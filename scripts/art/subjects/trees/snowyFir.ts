import { paintStroke } from '../../engine/brush';
import { BLUE_INK } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import { WHITE_FILL } from '../../techniques/markStyles';

/** Paints a snow-laden fir, 80 units tall, that stands on the origin. */
export function paintSnowyFir(sheet: Sheet): void {
  paintStroke(sheet, '0,2 0,-70', { width: 5, density: 1.3, pressure: [1, 0.4] });
  for (let tier = 0; tier < 4; tier++) {
    const y = -16 - tier * 16;
    const reach = 26 - tier * 6 + sheet.random(-2, 2);
    const bough = { pressure: [0.15, 1, 0.15], roughness: 1.5 };
    paintStroke(sheet, `${-reach},${y + 4} 0,${y - 5} ${reach},${y + 4}`, {
      ...bough,
      width: 15,
      pigment: BLUE_INK,
      density: 0.9,
      bleed: 3,
      softness: 0.4,
    });
    paintStroke(sheet, `${3 - reach},${y - 2} 0,${y - 11} ${reach - 3},${y - 2}`, {
      ...bough,
      ...WHITE_FILL,
      width: 6,
      dryness: 0.3,
    });
  }
}
