import { LEAF_PRESSURE, paintStroke, paintWash } from '../../engine/brush';
import { BLUE_INK, type Pigment } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { parsePoints, sampleSpline, type Path } from '../../engine/spline';
import type { Mask } from '../../engine/style';

/** Paints a bank that shades the water below the closed `outline`, and returns its mask. */
export function paintLowBank(sheet: Sheet, outline: Path, pigment: Pigment, density: number): Mask {
  const { random } = sheet;
  paintWash(transformSheet(sheet, { y: 22 }), outline, {
    pigment: BLUE_INK,
    density: 0.4,
    mottle: 0.9,
    roughness: 5,
    bleed: 12,
    softness: 0.8,
  });
  const mask = paintWash(sheet, outline, {
    pigment,
    density,
    opacity: 1,
    mottle: 0.35,
    roughness: 6,
    rim: 0.6,
    bleed: 3,
    softness: 0.4,
    granulation: 0.08,
  });
  for (const [x, y] of sampleSpline(parsePoints(outline), 70, true)) {
    const length = random(90, 260);
    paintStroke(sheet, `${x - length},${y + 4} ${x},${y - random(6, 18)} ${x + length},${y}`, {
      width: random(16, 54),
      pigment,
      density: random(0.07, 0.16) + density * 0.25,
      side: -0.7,
      pressure: LEAF_PRESSURE,
      dryness: [0.2, 0.55],
      bleed: 4,
      softness: 0.4,
      roughness: 3,
      mask,
    });
  }
  return mask;
}
