import { paintDot, paintStroke } from '../../engine/brush';
import { BLUE_INK, MALACHITE, OCHRE, mixPigments } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import { parsePoints, type Point } from '../../engine/spline';
import { paintOutlinedShape } from '../../techniques/outlinedShape';

const OUTLINE = '-62,0 -54,-24 -54,-24 -34,-30 -22,-48 -22,-48 18,-52 18,-52 46,-34 46,-34 64,-2';

/** Paints a stone, about 125 px wide and 50 px tall, that rests on the origin. */
export function paintMossyStone(sheet: Sheet): void {
  const skew = sheet.random(-0.4, 0.4);
  const outline = parsePoints(OUTLINE).map(([x, y]): Point => [x + skew * y, y]);
  paintOutlinedShape(sheet, {
    edges: [outline, '46,5 0,7 -44,5'],
    fill: {
      pigment: mixPigments(BLUE_INK, OCHRE, 0.4),
      density: 0.22,
      mottle: 0.9,
      roughness: 2.5,
    },
    contour: { width: 7, density: 0.9, dryness: [0.25, 0.4, 0.55], roughness: 2 },
    paintInterior: (mask) => {
      paintDot(sheet, -10, -44, 40, {
        aspect: 0.5,
        pigment: MALACHITE,
        density: 0.4,
        bleed: 7,
        softness: 0.7,
        mask,
      });
      for (const facet of ['16,-50 26,-22 30,6', '-30,-34 -22,-14 -24,6', '-60,-2 0,-2 60,-6']) {
        paintStroke(sheet, facet, {
          width: 28,
          pigment: BLUE_INK,
          density: 0.35,
          side: 0.7,
          dryness: [0.25, 0.55],
          bleed: 3,
          mask,
        });
      }
    },
  });
}
