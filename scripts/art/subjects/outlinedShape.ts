import { paintStroke, paintWash } from '../engine/brush';
import type { Sheet } from '../engine/sheet';
import { parsePoints, type Path } from '../engine/spline';
import type { Mask, StrokeOptions, WashOptions } from '../engine/style';
import { CONTOUR } from './animal';

interface OutlinedShape {
  /** Consecutive parts of the outline. Each is one contour stroke; gaps between them get none. */
  edges: readonly Path[];
  fill: WashOptions;
  contour?: StrokeOptions;
  /** Runs after the fill and before the contour. `mask` is the coverage of the fill. */
  paintInterior?: (mask: Mask) => void;
}

const DEFAULT_CONTOUR = {
  ...CONTOUR,
  width: 11,
  pressure: [0.25, 1, 0.55, 0.95, 0.65, 0.12],
  dryness: [0.05, 0.3, 0.4],
} satisfies StrokeOptions;

/** Paints an opaque wash with a broken ink contour and returns its mask. */
export function paintOutlinedShape(sheet: Sheet, shape: OutlinedShape): Mask {
  const mask = paintWash(sheet, shape.edges.flatMap(parsePoints), { opacity: 1, ...shape.fill });
  shape.paintInterior?.(mask);
  for (const edge of shape.edges) {
    paintStroke(sheet, edge, { ...DEFAULT_CONTOUR, ...shape.contour });
  }
  return mask;
}
