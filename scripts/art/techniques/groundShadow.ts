import { LEAF_PRESSURE, paintStroke } from '../engine/brush';
import type { Sheet } from '../engine/sheet';
import type { Path } from '../engine/spline';
import type { StrokeOptions } from '../engine/style';

/** Paints the wet shadow under a figure along `path`. */
export function paintGroundShadow(sheet: Sheet, path: Path, options: StrokeOptions): void {
  paintStroke(sheet, path, {
    width: 28,
    density: 0.25,
    pressure: LEAF_PRESSURE,
    bleed: 5,
    softness: 0.5,
    ...options,
  });
}
