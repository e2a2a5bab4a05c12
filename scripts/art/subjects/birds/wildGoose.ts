import { paintStroke } from '../../engine/brush';
import type { Sheet } from '../../engine/sheet';

const FEATHER = {
  density: 1.6,
  opacity: 0.5,
  roughness: 0.5,
  pressure: [0.9, 1, 0.65, 0.05],
  dryness: [0, 0.35],
  side: 0.3,
};
const RAISED_WINGS = ['6,-2 12,-18 2,-38', '0,0 -6,-20 -30,-38'];
const LOWERED_WINGS = ['4,-2 2,-12 -14,-22', '0,2 -2,18 -22,32'];

/** Paints a long-necked wild goose, 80 units long, that flies to the right. */
export function paintWildGoose(sheet: Sheet, hasRaisedWings: boolean): void {
  const [farWing, nearWing] = hasRaisedWings ? RAISED_WINGS : LOWERED_WINGS;
  paintStroke(sheet, farWing, { ...FEATHER, width: 12, density: 1 });
  paintStroke(sheet, '-30,4 -4,3 16,0', {
    ...FEATHER,
    width: 14,
    pressure: [0.1, 0.8, 1, 0.4],
    dryness: 0,
  });
  paintStroke(sheet, '12,0 32,-4 52,-4', {
    ...FEATHER,
    width: 8,
    pressure: [0.8, 0.5, 0.5, 1, 0.1],
    dryness: 0,
  });
  paintStroke(sheet, nearWing, { ...FEATHER, width: 16 });
}
