import { GAMBOGE, INDIGO, ORANGE, ROUGE, mixPigments } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import { paintGradedWash } from '../../techniques/gradedWash';
import { paintFarRidges, type FarRidge } from '../landscape/farRidge';
import { paintCloudStreak } from './cloudStreak';
import { paintLowSun, paintSkyGlow } from './sun';

const DAWN_ROSE = mixPigments(ROUGE, ORANGE, 0.25);
const DAWN_VIOLET = mixPigments(INDIGO, ROUGE, 0.3);
const DAWN_CLOUDS = [
  '-80,470 160,440 420,456',
  '20,530 200,516 330,524',
  '800,1010 1020,976 1260,990',
  '940,1070 1080,1056 1240,1062',
  '260,1480 460,1452 680,1462',
];
const FAR_RIDGES: readonly FarRidge[] = [
  ['420,1720 600,1540 720,1500 860,1370 980,1390 1100,1310 1260,1380', 1720, 0.08],
  ['-80,1730 50,1700 170,1760 290,1790 420,1756 560,1700 760,1760', 1960, 0.24],
];

/** Paints a rose sky and a sun that rises between far hills on a backdrop, in sheet pixels. */
export function paintVillageSunrise(sheet: Sheet): void {
  paintGradedWash(sheet, -20, 900, DAWN_ROSE, 0.11);
  paintSkyGlow(sheet, { x: 280, y: 1640, radius: 460, pigment: DAWN_ROSE, density: 0.06 }, 0.6);
  paintSkyGlow(sheet, { x: 290, y: 1700, radius: 220, pigment: GAMBOGE, density: 0.24 }, 0.75);
  paintLowSun(sheet, { x: 290, y: 1760, radius: 78, pigment: ORANGE, density: 0.85 });
  for (const cloud of DAWN_CLOUDS) paintCloudStreak(sheet, cloud, DAWN_ROSE);
  paintFarRidges(sheet, FAR_RIDGES, DAWN_VIOLET);
}
