import { lerp, smoothstep } from '../engine/math';
import { sampleFractal } from '../engine/noise';
import type { Mask } from '../engine/style';

/**
 * Returns a mask that thins a tall subject to `visibility` behind the verse, which ends at y 1671,
 * and rises to 1 through an uneven band of mist below it.
 */
export function createVerseMask(visibility: number): Mask {
  return (x, y) => {
    const clearY = 1810 + 70 * sampleFractal(x / 130, y / 90, 2);
    return lerp(visibility, 1, smoothstep(1660, clearY, y));
  };
}
