import { paintWash } from '../../engine/brush';
import { INDIGO, MALACHITE, SAP_GREEN, mixPigments } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { parsePoints } from '../../engine/spline';
import { paintGradedWash } from '../../techniques/gradedWash';
import { paintGroundFold } from '../../techniques/terrainMarks';
import { paintRaindropRings } from '../sky/rain';
import { paintBoulders, type Boulder } from './boulder';
import { paintEarthBank } from './earthBank';
import { paintFlagstone } from './flagstone';

const POND_GREEN = mixPigments(MALACHITE, INDIGO, 0.6);
const SHORELINE = '520,2090 660,2124 820,2140 1000,2170 1260,2170';
/** x, y and scale. */
const FLAGSTONES = [
  [900, 2236, 0.54],
  [806, 2282, 0.62],
  [760, 2346, 0.72],
  [660, 2414, 0.84],
  [590, 2494, 0.98],
];
const RAINDROP_IMPACTS = '520,2270 950,2350 860,2460';
const BOULDERS: readonly Boulder[] = [
  [570, 2140, 130, 62],
  [1120, 2560, 280, 140],
];

/** Paints a bank and a pond with stepping stones across the bottom of a backdrop, in sheet pixels. */
export function paintGardenPond(sheet: Sheet): void {
  paintGradedWash(sheet, 2560, 1900, POND_GREEN, 0.26);
  paintWash(sheet, `${SHORELINE} 1260,2010 760,2020`, {
    pigment: mixPigments(SAP_GREEN, INDIGO, 0.12),
    density: 0.3,
    opacity: 1,
    bleed: 8,
    softness: 0.6,
    granulation: 0.03,
  });
  paintGroundFold(sheet, '600,2070 720,2056 860,2076', SAP_GREEN);
  paintEarthBank(sheet, SHORELINE, 46);
  for (const [x, y] of parsePoints(RAINDROP_IMPACTS))
    paintRaindropRings(transformSheet(sheet, { x, y }));
  for (const [x, y, scale] of FLAGSTONES) paintFlagstone(transformSheet(sheet, { x, y, scale }));
  paintBoulders(sheet, BOULDERS);
}
