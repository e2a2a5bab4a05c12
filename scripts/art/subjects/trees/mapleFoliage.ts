import { paintDot } from '../../engine/brush';
import { GAMBOGE, INK, ROUGE, VERMILION, mixPigments, type Pigment } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { parsePoints, type Path, type Point } from '../../engine/spline';
import { paintMapleBlade } from './mapleLeaf';

const CRIMSON = mixPigments(mixPigments(VERMILION, ROUGE, 0.5), INK, 0.2);
const CLUSTER_RADIUS_X = 74;
const CLUSTER_RADIUS_Y = 38;
const LEAVES_PER_CLUSTER = 10;

function paintWetMass(sheet: Sheet, [x, y]: Point): void {
  paintDot(sheet, x, y, 80, {
    aspect: 0.55,
    pigment: mixPigments(GAMBOGE, VERMILION, sheet.random(0.4, 0.95)),
    density: 0.36,
    opacity: 0.7,
    bleed: 10,
    softness: 0.6,
    roughness: 14,
    mottle: 0.7,
    granulation: 0.06,
  });
}

/** `depth` runs from -1 at the sunlit top of a cluster to 1 at its shaded underside. */
function getLeafPigment(depth: number): Pigment {
  return depth < 0
    ? mixPigments(VERMILION, GAMBOGE, -0.7 * depth)
    : mixPigments(VERMILION, CRIMSON, depth);
}

function paintLeafCluster(sheet: Sheet, [x, y]: Point): void {
  const { random } = sheet;
  for (let index = 0; index < LEAVES_PER_CLUSTER; index++) {
    const angle = index * 2.4 + random(0, 0.8);
    const distance = Math.sqrt((index + 0.5) / LEAVES_PER_CLUSTER);
    const depth = Math.sin(angle) * distance;
    const leaf = transformSheet(sheet, {
      x: x + Math.cos(angle) * distance * CLUSTER_RADIUS_X,
      y: y + depth * CLUSTER_RADIUS_Y,
      scale: random(0.42, 0.66),
      rotation: random(2.4, 4.6),
    });
    paintMapleBlade(leaf, getLeafPigment(depth), random(0.6, 1.1));
  }
}

/** Paints red leaf clusters at `centers`. `paintWood` runs between the wet masses and the leaves. */
export function paintMapleFoliage(sheet: Sheet, centers: Path, paintWood: () => void): void {
  for (const center of parsePoints(centers)) paintWetMass(sheet, center);
  paintWood();
  for (const center of parsePoints(centers)) paintLeafCluster(sheet, center);
}
