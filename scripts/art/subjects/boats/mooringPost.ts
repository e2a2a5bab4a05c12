import { paintStroke } from '../../engine/brush';
import { OCHRE } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import type { Point } from '../../engine/spline';
import { BARK } from '../trees/bark';

const ROPE_TURNS = ['-12,-68 7,-70', '-12,-61 7,-63'];

/** Paints a post, 88 units tall, that stands on the origin, with a slack rope to `bow`. */
export function paintMooringPost(sheet: Sheet, bow: Point): void {
  paintStroke(sheet, '0,0 -4,-88', {
    ...BARK,
    width: 17,
    density: 1.7,
    opacity: 1,
    pressure: 1,
    dryness: 0.15,
    isFlat: true,
  });
  const [bowX] = bow;
  const mooringLine: Point[] = [[-2, -64], [bowX * 0.4, -50], [bowX * 0.75, -57], bow];
  for (const rope of [mooringLine, ...ROPE_TURNS]) {
    paintStroke(sheet, rope, {
      width: 4,
      pigment: OCHRE,
      density: 0.9,
      opacity: 1,
      pressure: 1,
      roughness: 0.5,
    });
  }
}
