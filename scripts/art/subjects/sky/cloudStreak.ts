import { LEAF_PRESSURE, paintStroke } from '../../engine/brush';
import type { Pigment } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import type { Path } from '../../engine/spline';

/** Paints a long thin cloud in one wet stroke, pale enough to lie behind verse. */
export function paintCloudStreak(sheet: Sheet, path: Path, pigment: Pigment): void {
  paintStroke(sheet, path, {
    width: sheet.random(50, 78),
    pigment,
    density: 0.06,
    pressure: LEAF_PRESSURE,
    side: 0.6,
    dryness: [0.1, 0.4],
    bleed: 9,
    softness: 0.5,
    roughness: 6,
  });
}
