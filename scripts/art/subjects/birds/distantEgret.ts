import { paintStroke } from '../../engine/brush';
import type { Sheet } from '../../engine/sheet';
import type { StrokeOptions } from '../../engine/style';
import { WHITE_FILL } from '../../techniques/markStyles';

const WINGS = ['2,0 8,-16 -2,-34', '-2,0 -14,-16 -38,-24'];
const BODY = '-22,4 -4,2 14,0';
const NECK = '10,1 20,1 22,-7 32,-8';
const BILL_AND_LEGS = ['32,-8 44,-7', '-18,5 -46,10'];

/** Pale enough to lie behind the verse. */
const GREY_LINE: StrokeOptions = {
  width: 2.6,
  density: 0.2,
  pressure: 1,
  opacity: 1,
  roughness: 0,
  rim: 0,
  halo: 0,
};

/** Paints a white egret, 90 px long, that flies right. The origin is the centre of its body. */
export function paintDistantEgret(sheet: Sheet): void {
  const plumage: StrokeOptions = { ...WHITE_FILL, roughness: 0.4 };
  for (const path of BILL_AND_LEGS) paintStroke(sheet, path, GREY_LINE);
  for (const wing of WINGS) {
    paintStroke(sheet, wing, { ...plumage, width: 17, pressure: [0.8, 1, 0.1] });
  }
  paintStroke(sheet, BODY, { ...plumage, width: 13, pressure: [0.3, 1, 0.6] });
  paintStroke(sheet, NECK, { ...plumage, width: 6, pressure: [1, 0.7, 1] });
}
