import { paintStroke } from '../../engine/brush';
import { lerp } from '../../engine/math';
import { INK, MALACHITE, SAP_GREEN, mixPigments } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { parsePoints, sampleSpline } from '../../engine/spline';

const CULM_GREEN = mixPigments(SAP_GREEN, INK, 0.45);
const LEAF_GREEN = mixPigments(MALACHITE, INK, 0.58);
const INTERNODE_LENGTH = 125;
/** The x of each leaf's base along the twig, its angle in radians and its length. */
const SPRIG_LEAVES = [
  [22, 0.85, 78],
  [44, -0.42, 84],
  [56, 0.48, 104],
  [66, 0.06, 118],
];

/** Paints a jointed culm along `path`, from its root to its tip. */
export function paintBambooCulm(
  sheet: Sheet,
  path: string,
  rootWidth: number,
  density: number,
): void {
  const nodes = sampleSpline(parsePoints(path), INTERNODE_LENGTH);
  nodes.slice(1).forEach(([endX, endY], index) => {
    const [x, y] = nodes[index];
    const width = rootWidth * lerp(1, 0.2, index / nodes.length);
    const length = Math.hypot(endX - x, endY - y);
    const internode = transformSheet(sheet, { x, y, rotation: Math.atan2(endY - y, endX - x) });
    paintStroke(internode, `4,0 ${length - 4},0`, {
      width,
      pigment: CULM_GREEN,
      density: density * 0.8,
      pressure: [1.1, 0.85, 0.82, 0.85, 1.1],
      load: [1.2, 0.8, 0.8, 1.2],
      dryness: [0, 0.35],
      side: 0.5,
      isFlat: true,
      opacity: 0.8,
      roughness: 0.8,
    });
    paintStroke(internode, `2,${-width * 0.7} -1,0 2,${width * 0.7}`, {
      width: 4,
      density: density * 1.1,
      roughness: 0.5,
      opacity: 1,
    });
  });
}

/** Paints a twig of four leaves, 185 units long, that streams right from the origin. */
export function paintBambooSprig(sheet: Sheet, density: number): void {
  const { random } = sheet;
  paintStroke(sheet, '0,4 30,-1 68,0', {
    width: 3,
    pigment: LEAF_GREEN,
    density,
    pressure: [1, 0.5],
    roughness: 0.5,
  });
  for (const [x, angle, length] of SPRIG_LEAVES) {
    const leaf = transformSheet(sheet, {
      x,
      rotation: angle + random(-0.14, 0.14),
      scale: random(0.8, 1.05),
    });
    paintStroke(leaf, `0,0 ${length * 0.45},-4 ${length},3`, {
      width: 18,
      pigment: LEAF_GREEN,
      density: density * random(0.6, 1.2),
      pressure: [0.15, 1, 0.9, 0.45, 0.02],
      dryness: [0, 0, 0.35],
      side: 0.3,
      opacity: 0.85,
      roughness: 0.8,
      bleed: 2,
      halo: 0.15,
    });
  }
}
