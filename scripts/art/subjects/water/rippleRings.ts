import { LEAF_PRESSURE, paintStroke } from '../../engine/brush';
import { INDIGO, MALACHITE, WHITE, mixPigments } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import type { Point } from '../../engine/spline';
import type { StrokeOptions } from '../../engine/style';

const WATER_GREEN = mixPigments(MALACHITE, INDIGO, 0.15);
const HIGHLIGHT: StrokeOptions = { width: 9, pigment: WHITE, opacity: 0.8 };

/** Paints broken green and white arcs around the origin, from radius 190 outwards. */
export function paintRippleRings(sheet: Sheet, arcCount: number, density: number): void {
  const { random } = sheet;
  for (let index = 0; index < arcCount; index++) {
    const radius = 190 + index * 13;
    const startAngle = ((index * 1.45) % 3.6) - 0.8;
    const span = random(0.9, 1.5);
    const arc = [0, 0.2, 0.4, 0.6, 0.8, 1].map((fraction): Point => {
      const angle = startAngle + span * fraction;
      return [
        Math.cos(angle) * radius,
        index * 5 + Math.sin(angle) * radius * 0.27 + random(-4, 4),
      ];
    });
    const trough: StrokeOptions = {
      width: random(10, 34),
      pigment: WATER_GREEN,
      density: density * random(0.3, 0.7),
    };
    paintStroke(sheet, arc, {
      ...(index % 3 === 2 ? HIGHLIGHT : trough),
      pressure: LEAF_PRESSURE,
      dryness: [0.1, 0.55],
      bleed: 4,
      softness: 0.25,
      side: 0.5,
      roughness: 3,
    });
  }
}
