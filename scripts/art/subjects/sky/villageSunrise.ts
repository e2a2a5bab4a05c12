import { LEAF_PRESSURE, paintDot, paintStroke } from '../../engine/brush';
import { smoothstep } from '../../engine/math';
import { GAMBOGE, INDIGO, ORANGE, ROUGE, mixPigments } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import { paintGradedWash } from '../../techniques/gradedWash';
import { paintFarRidge } from '../landscape/farRidge';

export const DAWN_ROSE = mixPigments(ROUGE, ORANGE, 0.25);
const DAWN_VIOLET = mixPigments(INDIGO, ROUGE, 0.3);
const DAWN_CLOUDS = [
  '-80,470 160,440 420,456',
  '20,530 200,516 330,524',
  '800,1010 1020,976 1260,990',
  '940,1070 1080,1056 1240,1062',
  '260,1480 460,1452 680,1462',
];

/** Paints a rose sky and a sun that rises between far hills on a backdrop, in sheet pixels. */
export function paintVillageSunrise(sheet: Sheet): void {
  paintGradedWash(sheet, -20, 900, DAWN_ROSE, 0.11);
  paintDot(sheet, 280, 1640, 460, {
    aspect: 0.6,
    pigment: DAWN_ROSE,
    density: 0.08,
    bleed: 80,
    softness: 1,
    granulation: 0.04,
  });
  paintDot(sheet, 290, 1700, 220, {
    aspect: 0.75,
    pigment: GAMBOGE,
    density: 0.24,
    opacity: 0.6,
    bleed: 50,
    softness: 1,
    granulation: 0.04,
  });
  paintDot(sheet, 290, 1756, 78, {
    pigment: ORANGE,
    density: 0.75,
    load: (_, y) => smoothstep(1815, 1720, y),
    jitter: 0.008,
    bleed: 6,
    halo: 0.14,
    roughness: 2.5,
  });
  for (const cloud of DAWN_CLOUDS) {
    paintStroke(sheet, cloud, {
      width: 56,
      pigment: DAWN_ROSE,
      density: 0.06,
      pressure: LEAF_PRESSURE,
      side: 0.6,
      dryness: [0, 0.4],
      roughness: 10,
      bleed: 10,
      softness: 0.65,
    });
  }
  paintFarRidge(
    sheet,
    '420,1720 600,1540 720,1500 860,1370 980,1390 1100,1310 1260,1380',
    1720,
    0.08,
    DAWN_VIOLET,
  );
  paintFarRidge(
    sheet,
    '-80,1730 50,1700 170,1760 290,1790 420,1756 560,1700 760,1760',
    1960,
    0.24,
    DAWN_VIOLET,
  );
}
