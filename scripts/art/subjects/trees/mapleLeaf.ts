import { paintStroke, paintWash } from '../../engine/brush';
import { INK, mixPigments, type Pigment } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import { parsePoints, type Point } from '../../engine/spline';

const LOBE_TIPS = parsePoints('-35,12 -39,-27 0,-52 39,-27 35,12');

/** Returns the outline of the lobe that ends at (`x`, `y`), starting in the notch before it. */
function traceLobe([x, y]: Point): Point[] {
  const getPoint = (along: number, across: number): Point => [
    x * along - y * across,
    y * along + x * across,
  ];
  return [
    getPoint(0.3, -0.17),
    getPoint(0.55, -0.2),
    [x, y],
    [x, y],
    getPoint(0.55, 0.2),
    getPoint(0.3, 0.17),
  ];
}

const OUTLINE: Point[] = [...LOBE_TIPS.flatMap(traceLobe), [0, 7]];

/** Paints a five-lobed blade, 80 units wide, that points up from the origin. */
export function paintMapleBlade(sheet: Sheet, pigment: Pigment, density: number): void {
  paintWash(sheet, OUTLINE, {
    pigment,
    density,
    opacity: 0.7,
    mottle: 0.6,
    bleed: 2,
    halo: 0.15,
    softness: 0.25,
    granulation: 0.06,
  });
}

/** Paints a close-up leaf with its veins and stalk. */
export function paintMapleLeaf(sheet: Sheet, pigment: Pigment, density: number): void {
  const vein = {
    width: 2.2,
    pigment: mixPigments(pigment, INK, 0.4),
    density: density * 0.6,
    pressure: [1, 0.2],
    load: [0.1, 1, 1],
    roughness: 0.5,
  };
  paintMapleBlade(sheet, pigment, density);
  for (const [x, y] of LOBE_TIPS) paintStroke(sheet, `0,0 ${x * 0.8},${y * 0.8}`, vein);
  paintStroke(sheet, '0,4 1,20 8,36', { ...vein, width: 3, density, pressure: [0.7, 1] });
}
