import { LEAF_PRESSURE, paintStroke, paintWash } from '../../engine/brush';
import { lerp, smoothstep } from '../../engine/math';
import { GAMBOGE, type Pigment } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import type { Point } from '../../engine/spline';

const RIPPLE_COUNT = 44;

function traceRipple(sheet: Sheet, x: number, y: number, length: number): Point[] {
  return [-0.5, -0.17, 0.17, 0.5].map((fraction): Point => [
    x + length * fraction,
    y + sheet.random(-3, 3),
  ]);
}

/** Paints broad dark swells and thin lifted ripples from `topY` to the bottom of the sheet. */
export function paintNightRipples(sheet: Sheet, topY: number, pigment: Pigment): void {
  const { random } = sheet;
  for (let index = 0; index < RIPPLE_COUNT; index++) {
    const proximity = index / RIPPLE_COUNT;
    const y = lerp(topY, sheet.height, proximity);
    paintStroke(sheet, traceRipple(sheet, random(0, sheet.width), y, random(260, 620)), {
      width: random(14, 34) * (1 + 1.4 * proximity),
      pigment,
      density: lerp(0.14, 0.3, proximity),
      pressure: LEAF_PRESSURE,
      dryness: [0.1, 0.5],
      bleed: 5,
      softness: 0.45,
      roughness: 3,
    });
    if (index % 2 === 0) continue;
    paintStroke(sheet, traceRipple(sheet, random(0, sheet.width), y, random(90, 240)), {
      width: random(3, 6),
      density: 0,
      opacity: 0.45,
      pressure: LEAF_PRESSURE,
      dryness: [0.1, 0.45],
    });
  }
}

/** Paints rippled water that deepens from `horizonY` to the bottom of a backdrop. */
export function paintNightWater(sheet: Sheet, horizonY: number, pigment: Pigment): void {
  paintWash(sheet, `-20,${horizonY} 1190,${horizonY} 1190,2560 -20,2560`, {
    isPolygon: true,
    pigment,
    opacity: 1,
    load: (_, y) => lerp(0.62, 1.2, smoothstep(horizonY - 60, horizonY + 380, y)),
    bleed: 5,
    softness: 0.7,
    roughness: 4,
    mottle: 0.2,
    granulation: 0.05,
  });
  paintNightRipples(sheet, horizonY + 14, pigment);
}

/** Paints the broken reflection of a light, which fades over `depth` units below the origin. */
export function paintLightReflection(
  sheet: Sheet,
  width: number,
  depth: number,
  pigment: Pigment,
  density: number,
): void {
  const { random } = sheet;
  paintStroke(sheet, `0,${width / 3} 0,${depth * 0.7}`, {
    width,
    density: 0,
    opacity: 0.35,
    pressure: [1, 0.5],
    bleed: width / 6,
    softness: 1,
  });
  for (let y = 0; y < depth; y += random(5, 15) + y * 0.03) {
    const strength = 1 - (0.7 * y) / depth;
    const ripple = traceRipple(
      sheet,
      width * random(-0.26, 0.26),
      y,
      width * random(0.35, 1.2) * strength,
    );
    paintStroke(sheet, ripple, {
      width: random(4, 12),
      pigment,
      density: density * strength,
      opacity: strength,
      pressure: LEAF_PRESSURE,
      dryness: [0.1, 0.45],
      bleed: 3,
      softness: 0.4,
      halo: 0,
    });
  }
}

/** Paints the full moon on calm water as a rippled disc, 130 units wide, around the origin. */
export function paintMoonReflection(sheet: Sheet): void {
  paintStroke(sheet, '-40,0 40,0', {
    width: 90,
    density: 0,
    opacity: 0.4,
    pressure: 1,
    bleed: 20,
    softness: 1,
  });
  for (let y = -35; y <= 35; y += 10) {
    const ripple = traceRipple(sheet, sheet.random(-8, 8), y, 140 * Math.sqrt(1 - (y / 39) ** 2));
    paintStroke(sheet, ripple, {
      width: 10,
      pigment: GAMBOGE,
      density: 0.24,
      opacity: 0.96,
      pressure: [0.1, 0.9, 1, 0.9, 0.1],
      bleed: 2,
      softness: 0.4,
      halo: 0,
    });
  }
}
