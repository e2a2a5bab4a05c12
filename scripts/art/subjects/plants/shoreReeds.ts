import { LEAF_PRESSURE, paintStroke } from '../../engine/brush';
import type { Pigment } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { parsePoints } from '../../engine/spline';

const STEM_COUNT = 9;
const STEM = '0,0 3,-80 14,-150 34,-200';
const LEAF_NODES = '2,-60 6,-104 15,-152';
const LEAF = '0,0 22,-24 48,-32 72,-24';

/** Paints a clump of leafy reeds, up to 200 units tall, that leans right from the origin. */
export function paintShoreReeds(sheet: Sheet, pigment: Pigment, density: number): void {
  const { random } = sheet;
  for (let index = 0; index < STEM_COUNT; index++) {
    const spread = index / STEM_COUNT - 0.5;
    const reed = transformSheet(sheet, {
      x: spread * 110 + random(-8, 8),
      y: random(-8, 8),
      rotation: spread * 0.4 + random(-0.1, 0.1),
      scale: random(0.5, 1),
    });
    const style = {
      pigment,
      density: density * random(0.45, 1.1),
      dryness: [0.1, 0.35],
      roughness: 0.8,
    };
    paintStroke(reed, STEM, {
      ...style,
      width: 4,
      pressure: [0.8, 1, 0.6, 0.1],
      load: [0.3, 1, 1],
    });
    for (const [x, y] of parsePoints(LEAF_NODES)) {
      const leaf = transformSheet(reed, {
        x,
        y,
        rotation: random(-0.5, 0.5),
        scale: random(0.6, 1),
        isMirrored: random() < 0.3,
      });
      paintStroke(leaf, LEAF, { ...style, width: 9, pressure: LEAF_PRESSURE, side: 0.4 });
    }
  }
}
