import { paintStroke } from '../../engine/brush';
import { INK, OCHRE, mixPigments } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import type { Path } from '../../engine/spline';
import type { StrokeOptions } from '../../engine/style';

/** A trunk or branch whose path starts at its thick end. */
export type Branch = readonly [path: Path, width: number];

export const BARK: StrokeOptions = {
  pigment: mixPigments(OCHRE, INK, 0.7),
  tipPigment: INK,
  density: 1.4,
  side: 0.35,
  streak: 0.7,
  mottle: 0.7,
  dryness: [0.25, 0.42, 0.3],
  roughness: 2,
  bleed: 2,
  pressure: [1, 0.7, 0.75, 0.45, 0.15],
};

export function paintBranches(
  sheet: Sheet,
  branches: readonly Branch[],
  options: StrokeOptions = {},
): void {
  for (const [path, width] of branches) paintStroke(sheet, path, { ...BARK, width, ...options });
}
