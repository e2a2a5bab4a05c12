import { paintWash } from '../../engine/brush';
import { smoothstep } from '../../engine/math';
import { sampleFractal } from '../../engine/noise';
import type { Pigment } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';

interface DeepWash {
  pigment: Pigment;
  /** Reached about `transitionHeight` px below `startY`. */
  density: number;
  startY: number;
  transitionHeight: number;
}

const FULL_SHEET = '-20,-20 1190,-20 1190,2552 -20,2552';
const BELOW_VERSE = '-20,1500 1190,1500 1190,2552 -20,2552';
const EDGELESS_WASH = { isPolygon: true, rim: 0, halo: 0 };

function getPaleLoad(x: number, y: number): number {
  const cloudiness = sampleFractal(x / 480, (y + x * 0.08) / 120, 5);
  const edgeLoad = Math.max(smoothstep(700, 60, y), smoothstep(1000, 1640, y));
  return 0.7 + 0.24 * edgeLoad + 0.08 * cloudiness - 0.1 * smoothstep(0.1, 0.2, cloudiness);
}

/** Covers a backdrop with a cloudy wash. A `density` of up to about 0.28 keeps verse legible. */
export function paintPaleSky(sheet: Sheet, pigment: Pigment, density: number): void {
  paintWash(sheet, FULL_SHEET, {
    ...EDGELESS_WASH,
    pigment,
    density,
    load: getPaleLoad,
    mottle: 0.08,
    granulation: 0.04,
  });
}

/** Darkens the sky and water below the verse of a backdrop. */
export function paintDeepWash(
  sheet: Sheet,
  { startY, transitionHeight, ...color }: DeepWash,
): void {
  paintWash(sheet, BELOW_VERSE, {
    ...EDGELESS_WASH,
    ...color,
    load: (x, y) => {
      const depth = y - startY;
      const variation = 1 + 0.6 * sampleFractal(x / 380 + 7, y / 52, 5);
      return smoothstep(0, transitionHeight, depth * variation);
    },
    mottle: 0.2,
    granulation: 0.05,
  });
}
