import { paintDot, paintStroke } from '../../engine/brush';
import { sampleNoise } from '../../engine/noise';
import { GAMBOGE, INDIGO, INK, MALACHITE, SAP_GREEN, mixPigments } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import { parsePoints, sampleSpline, type Point } from '../../engine/spline';

function paintBlade(sheet: Sheet, [x, y]: Point, length: number, density: number): void {
  const { random } = sheet;
  const lean = random(-0.25, 0.75) * length;
  const path: Point[] = [
    [x, y],
    [x + lean * 0.28, y - length * 0.58],
    [x + lean, y - length],
  ];
  paintStroke(sheet, path, {
    width: 3 + length * 0.035,
    pigment: mixPigments(SAP_GREEN, INK, random(0.1, 0.65)),
    density: density * random(0.45, 1.3),
    pressure: [0.4, 1, 0.7, 0.03],
    load: [0.05, 1, 1.2],
    dryness: [0.1, 0, 0.35],
    roughness: 0.8,
  });
}

/** Paints wind-blown grass up to `height` tall, rooted in wet masses along `path`. */
export function paintTallGrass(sheet: Sheet, path: string, height: number, density: number): void {
  const { random } = sheet;
  const controlPoints = parsePoints(path);
  for (const [x, y] of sampleSpline(controlPoints, height * 0.55)) {
    paintDot(sheet, x, y - height * 0.08, height * random(0.5, 0.95), {
      aspect: 0.4,
      pigment: mixPigments(SAP_GREEN, INDIGO, random(0.05, 0.4)),
      density: density * random(0.15, 0.34),
      bleed: 14,
      softness: 0.65,
      roughness: 12,
      mottle: 0.7,
      granulation: 0.06,
    });
  }
  for (const [x, y] of sampleSpline(controlPoints, 4 + height * 0.03)) {
    const vigor = 0.55 + 0.6 * sampleNoise(x / 45, height);
    if (random() > vigor) continue;
    const root: Point = [x, y + random(-0.1, 0.12) * height];
    paintBlade(sheet, root, height * random(0.4, 0.5 + vigor * 0.5), density);
  }
}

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
