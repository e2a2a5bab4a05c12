import { LEAF_PRESSURE, paintStroke } from '../../engine/brush';
import type { Pigment } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { parsePoints, sampleSpline } from '../../engine/spline';
import type { StrokeOptions } from '../../engine/style';

const BOUGH = '-20,56 60,16 170,2 280,20';
const FRONDS = [
  { stem: '-10,300 20,440 26,760 40,1080', density: 0.3 },
  { stem: '20,30 50,140 54,380 62,620', density: 0.4 },
  { stem: '-10,50 18,180 22,480 30,780', density: 0.85 },
  { stem: '60,16 104,60 120,170', density: 0.9 },
  { stem: '110,6 160,50 178,160', density: 0.35 },
  { stem: '170,2 228,56 250,176', density: 0.8 },
  { stem: '220,6 290,46 316,140', density: 0.35 },
  { stem: '270,18 350,54 386,170', density: 0.7 },
];

function paintFrond(sheet: Sheet, stem: string, options: StrokeOptions): void {
  const { random } = sheet;
  paintStroke(sheet, stem, { ...options, width: 3, pressure: [1, 0.6, 0.3], dryness: 0.25 });
  sampleSpline(parsePoints(stem), 19)
    .slice(2)
    .forEach(([x, y], index) => {
      if (random() < 0.15) return;
      const leaf = transformSheet(sheet, {
        x,
        y,
        scale: random(0.6, 1),
        rotation: random(-0.2, 0.2),
        isMirrored: index % 2 === 0,
      });
      paintStroke(leaf, '0,0 12,20 17,48', {
        ...options,
        width: 10,
        pressure: LEAF_PRESSURE,
        load: random(0.6, 1.2),
        side: 0.4,
        bleed: 3,
        softness: 0.3,
      });
    });
}

/** Paints a backlit willow bough that reaches 400 units right of the origin and hangs 1120 below. */
export function paintNightWillow(sheet: Sheet, pigment: Pigment): void {
  paintStroke(sheet, BOUGH, {
    width: 18,
    pigment,
    density: 1.5,
    pressure: [1, 0.6, 0.2],
    streak: 0.7,
    dryness: 0.35,
  });
  for (const { stem, density } of FRONDS) {
    paintFrond(sheet, stem, { pigment, density, roughness: 0.8 });
  }
}
