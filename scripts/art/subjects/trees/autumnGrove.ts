import { paintDot, paintStroke } from '../../engine/brush';
import { GAMBOGE, VERMILION, mixPigments } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { parsePoints, type Path } from '../../engine/spline';

const CROWN_CENTERS = parsePoints('6,-104 -38,-72 44,-76 -4,-52');

function paintTree(sheet: Sheet, density: number): void {
  const { random } = sheet;
  const pigment = mixPigments(GAMBOGE, VERMILION, random(0.15, 1));
  for (const [x, y] of CROWN_CENTERS) {
    paintDot(sheet, x + random(-8, 8), y, random(34, 48), {
      aspect: 0.6,
      pigment,
      density: 0.36 * density,
      opacity: 0.6,
      bleed: 8,
      softness: 0.65,
      roughness: 12,
      mottle: 0.6,
      granulation: 0.06,
    });
  }
  for (const branch of ['0,0 4,-40 -6,-84', '4,-38 22,-72']) {
    paintStroke(sheet, branch, {
      width: 6,
      density: density ** 2,
      pressure: [1, 0.3],
      load: [0.1, 1, 0.4],
      dryness: 0.25,
    });
  }
  for (const [x, y] of CROWN_CENTERS) {
    for (let count = 0; count < 5; count++) {
      paintDot(sheet, x + random(-28, 28), y + random(-18, 18), random(4, 8), {
        aspect: 0.7,
        jitter: 0.3,
        pigment,
        density: 0.3 * density ** 2,
        bleed: 2,
        softness: 0.7,
      });
    }
  }
}

/** Paints distant gold and red trees, about 140 × `scale` units tall, rooted at `roots`. */
export function paintAutumnGrove(sheet: Sheet, roots: Path, scale: number, density: number): void {
  const { random } = sheet;
  for (const [x, y] of parsePoints(roots)) {
    paintTree(
      transformSheet(sheet, { x, y, scale: scale * random(0.8, 1.1), isMirrored: random() < 0.5 }),
      density,
    );
  }
}
