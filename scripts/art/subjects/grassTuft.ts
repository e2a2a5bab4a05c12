import { paintStroke } from '../engine/brush';
import { GAMBOGE, INDIGO, INK, MALACHITE, SAP_GREEN, mixPigments } from '../engine/pigments';
import type { Sheet } from '../engine/sheet';
import type { Point } from '../engine/spline';

/** Paints blades up to `height` tall that fan out from the origin and lean right. */
export function paintGrassTuft(
  sheet: Sheet,
  height: number,
  bladeCount: number,
  density: number,
): void {
  const { random } = sheet;
  for (let index = 0; index < bladeCount; index++) {
    const spread = (index + random(0, 1)) / bladeCount - 0.38;
    const length = height * random(0.55, 1);
    const rootX = spread * height * 0.22;
    const blade: Point[] = [
      [rootX, random(-3, 3)],
      [rootX + spread * length * 0.32, -length * 0.55],
      [rootX + spread * length * 1.1, -length * (1 - 0.3 * Math.abs(spread))],
    ];
    paintStroke(sheet, blade, {
      width: 4 + length * 0.04,
      pigment: mixPigments(SAP_GREEN, index % 2 === 0 ? INDIGO : GAMBOGE, random(0, 0.35)),
      tipPigment: mixPigments(MALACHITE, INK, 0.4),
      density: density * random(0.6, 1.2),
      pressure: [0.4, 1, 0.7, 0.03],
      load: [0.5, 1, 1.1],
      dryness: [0.25, 0, 0.3],
      side: 0.4,
      roughness: 0.8,
    });
  }
}
