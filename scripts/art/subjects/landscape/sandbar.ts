import { LEAF_PRESSURE, paintDot, paintStroke } from '../../engine/brush';
import { BLUE_INK, MALACHITE, OCHRE, mixPigments } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';

const LENGTH_PER_TREE = 22;

function paintDistantTree(sheet: Sheet, x: number, y: number): void {
  const { random } = sheet;
  const height = random(16, 44);
  const density = random(0.35, 0.9);
  paintStroke(sheet, `${x},${y - 3} ${x + random(-2, 2)},${y - height}`, { width: 2.5, density });
  for (let row = 0; row < 4; row++) {
    paintDot(sheet, x + random(-3, 3), y - height + row * height * 0.17, 3.5 + row * 2, {
      aspect: 0.45,
      pigment: mixPigments(BLUE_INK, MALACHITE, 0.45),
      density: density * 0.75,
      bleed: 2,
      softness: 0.5,
      jitter: 0.3,
    });
  }
}

/** Paints a low sandbar with a row of distant trees, from (`x`, `y`) to the right. */
export function paintSandbar(sheet: Sheet, x: number, y: number, length: number): void {
  for (let index = 0; index < length / LENGTH_PER_TREE; index++) {
    paintDistantTree(sheet, x + length * sheet.random(0.2, 0.75), y);
  }
  paintStroke(sheet, `${x},${y + 2} ${x + length / 2},${y - 3} ${x + length},${y + 2}`, {
    width: 18,
    pigment: mixPigments(OCHRE, MALACHITE, 0.4),
    tipPigment: BLUE_INK,
    density: 0.45,
    side: 0.8,
    pressure: LEAF_PRESSURE,
    dryness: 0.3,
    roughness: 4,
    bleed: 3,
  });
}
