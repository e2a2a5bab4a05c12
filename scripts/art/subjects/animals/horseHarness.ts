import { paintDot, paintStroke } from '../../engine/brush';
import { GAMBOGE, MALACHITE } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import { parsePoints } from '../../engine/spline';
import { paintOutlinedShape } from '../../techniques/outlinedShape';

const GOLD = {
  width: 4.5,
  pigment: GAMBOGE,
  density: 0.9,
  opacity: 1,
  pressure: 1,
  roughness: 0.3,
};
const SADDLECLOTH_EDGES = [
  '-28,-208 -32,-172 -24,-144',
  '-24,-144 12,-138 46,-146',
  '46,-146 50,-174 46,-204',
  '46,-204 10,-197 -28,-208',
];

/** Paints a gold bridle, breast strap and saddlecloth in the coordinates of the frontier horse. */
export function paintHarness(sheet: Sheet): void {
  for (const strap of [
    '-193,-245 -182,-230 -174,-215',
    '-181,-228 -152,-238 -136,-260 -132,-286',
  ]) {
    paintStroke(sheet, strap, GOLD);
  }
  paintDot(sheet, -180, -227, 5.5, GOLD);
  paintStroke(sheet, '-107,-172 -70,-174 -30,-194', { ...GOLD, width: 6 });
  for (const [x, y] of parsePoints('-96,-163 -72,-165 -49,-174')) {
    paintDot(sheet, x, y, 5.5, { ...GOLD, jitter: 0 });
  }
  paintOutlinedShape(sheet, {
    edges: SADDLECLOTH_EDGES,
    fill: { pigment: MALACHITE, density: 1.1, mottle: 0.7 },
    contour: { width: 3.5, roughness: 0.8 },
    paintInterior: (mask) => {
      for (const edge of SADDLECLOTH_EDGES.slice(0, 3)) {
        paintStroke(sheet, edge, { ...GOLD, width: 15, mask });
      }
    },
  });
}
