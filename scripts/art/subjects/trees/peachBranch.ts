import { LEAF_PRESSURE, paintDot, paintStroke } from '../../engine/brush';
import { ROUGE, SAP_GREEN } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { parsePoints, type Path } from '../../engine/spline';
import { paintBranches, type Branch } from './bark';
import { paintPeachBlossom } from './peachBlossom';

export interface PeachBranch {
  branches: readonly Branch[];
  blossomCenters: Path;
  budCenters: Path;
}

/** Paints a close-up branch with open blossoms, young leaves and buds. */
export function paintPeachBranch(
  sheet: Sheet,
  { branches, blossomCenters, budCenters }: PeachBranch,
): void {
  const { random } = sheet;
  paintBranches(sheet, branches, { opacity: 0.8 });
  const blossoms = parsePoints(blossomCenters).map(([x, y]) =>
    transformSheet(sheet, { x, y, scale: random(0.85, 1.25), rotation: random(0, 6) }),
  );
  for (const blossom of blossoms) {
    paintStroke(blossom, '14,0 40,-8 68,0', {
      width: 15,
      pigment: SAP_GREEN,
      density: 0.8,
      side: 0.5,
      pressure: LEAF_PRESSURE,
      bleed: 2,
      opacity: 0.6,
    });
  }
  for (const blossom of blossoms) paintPeachBlossom(blossom);
  for (const [x, y] of parsePoints(budCenters)) {
    paintDot(sheet, x, y, 9, {
      aspect: 0.85,
      pigment: ROUGE,
      density: 0.9,
      opacity: 0.9,
      bleed: 3,
    });
  }
}
