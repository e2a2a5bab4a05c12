import { paintDot, paintStroke, paintWash } from '../../engine/brush';
import { smoothstep } from '../../engine/math';
import { INDIGO, INK, mixPigments, type Pigment } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import { parsePoints, type Point } from '../../engine/spline';
import type { Mask } from '../../engine/style';
import { WHITE_FILL } from '../../techniques/markStyles';

const OUTLINE = '-66,8 -52,-16 -34,-24 -20,-46 12,-44 34,-26 52,-20 68,8 0,18';
const TOP_FACE = '-70,-26 -10,-42 70,-34';
const SNOW_COVER = '-90,-10 -60,-74 60,-74 90,-10 48,-6 30,-14 12,-9 -6,-20 -24,-8 -44,-11';
const ROCK_BLUE = mixPigments(INDIGO, INK, 0.3);

function paintRock(sheet: Sheet, pigment: Pigment, density: number): Mask {
  const { random } = sheet;
  const lean = random(-0.6, 0.6);
  const outline = parsePoints(OUTLINE).map(([x, y]): Point => [
    x + lean * y + random(-5, 5),
    y * random(0.8, 1.25),
  ]);
  const [, baseY] = sheet.transformPoint([0, 0]);
  const baseMask: Mask = (_, y) => smoothstep(12, -4, (y - baseY) / sheet.scale);
  const shapeMask = paintWash(sheet, outline, {
    pigment,
    density,
    opacity: 1,
    mottle: 0.8,
    roughness: 4,
    bleed: 5,
    mask: baseMask,
  });
  const mask: Mask = (x, y) => shapeMask(x, y) * baseMask(x, y);
  for (const [x, y] of outline.slice(1, 7)) {
    paintStroke(sheet, `${x},${y} ${x * 1.1 + random(-8, 8)},${y / 2} ${x * 1.2},14`, {
      width: 24,
      density: random(0.2, 0.7),
      side: 0.9,
      dryness: [0.3, 0.55],
      mask,
    });
    paintDot(sheet, x, random(-2, 6), random(3, 8), {
      aspect: 0.45,
      jitter: 0.3,
      density: 0.8,
      bleed: 2,
      softness: 0.5,
    });
  }
  paintStroke(sheet, outline.slice(0, 8), {
    width: 5,
    density: 1.1,
    pressure: [0.2, 1, 0.3, 1, 0.2],
    dryness: [0.3, 0.5],
    mask: baseMask,
  });
  return mask;
}

/** Paints a rock with a pale top, 135 units wide, that stands on the origin. */
export function paintMoonlitRock(sheet: Sheet): void {
  const mask = paintRock(sheet, ROCK_BLUE, 1.6);
  paintStroke(sheet, TOP_FACE, {
    width: 34,
    pigment: INDIGO,
    density: 0.25,
    opacity: 0.5,
    pressure: 1,
    dryness: 0.35,
    bleed: 8,
    softness: 0.8,
    mask,
  });
}

/** Paints a snow-capped rock, 135 units wide, that stands on the origin. */
export function paintSnowyRock(sheet: Sheet): void {
  const mask = paintRock(sheet, ROCK_BLUE, 1.6);
  paintWash(sheet, SNOW_COVER, { ...WHITE_FILL, roughness: 6, mask });
  paintDot(sheet, 30, -18, 26, { pigment: INDIGO, density: 0.14, bleed: 6, softness: 0.7, mask });
}
