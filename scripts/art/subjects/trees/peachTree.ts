import { paintDot, paintStroke } from '../../engine/brush';
import { WHITE } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import { parsePoints, sampleSpline, type Point } from '../../engine/spline';
import { paintBranches, type Branch } from './bark';
import { PEACH_PINK } from './peachBlossom';

const CLUSTER_SPACING = 34;

function paintTwig(sheet: Sheet, [x, y]: Point): void {
  const offsetX = sheet.random(-46, 46);
  const twig: Point[] = [
    [x, y],
    [x + offsetX * 0.7, y - 18],
    [x + offsetX, y - sheet.random(36, 62)],
  ];
  paintStroke(sheet, twig, { width: 3, density: 0.8, pressure: [1, 0.3], dryness: 0.3 });
}

function paintBlossomCluster(sheet: Sheet, [x, y]: Point): void {
  const { random } = sheet;
  for (let count = random(3, 15); count > 0; count--) {
    const radius = random(2.5, 8);
    const pigment = random() < 0.15 ? WHITE : PEACH_PINK;
    paintDot(sheet, x + random(-30, 30) + random(-22, 22), y + random(-52, 20), radius, {
      pigment,
      density: random(1.4, 3.4) / radius,
      jitter: 0.3,
      opacity: 0.55,
      bleed: 2,
      softness: 0.3,
    });
  }
}

/** Paints a tree from `branches`, trunk first, with blossom scattered along all but the trunk. */
export function paintPeachTree(sheet: Sheet, branches: readonly Branch[]): void {
  const clusterCenters = branches
    .slice(1)
    .flatMap(([path]) => sampleSpline(parsePoints(path), CLUSTER_SPACING).slice(1));
  for (const [x, y] of clusterCenters) {
    paintDot(sheet, x, y - 8, sheet.random(20, 52), {
      pigment: PEACH_PINK,
      density: 0.065,
      opacity: 0.3,
      bleed: 13,
      softness: 0.7,
      roughness: 10,
      mottle: 0.7,
    });
  }
  paintBranches(sheet, branches, { isFlat: true });
  for (const center of clusterCenters) {
    if (sheet.random() < 0.6) paintTwig(sheet, center);
    paintBlossomCluster(sheet, center);
  }
}
