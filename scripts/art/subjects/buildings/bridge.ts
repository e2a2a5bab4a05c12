import { paintStroke, paintWash } from '../../engine/brush';
import { INK, OCHRE, mixPigments } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import { parsePoints, sampleSpline } from '../../engine/spline';

const DECK = '-215,0 -150,-36 -80,-98 0,-120 80,-98 150,-36 215,0';
const ARCH = '76,4 58,-54 0,-84 -58,-54 -76,4';
const RAIL = '-156,-56 -83,-118 0,-140 83,-118 156,-56';

function paintMasonry(sheet: Sheet): void {
  const { random } = sheet;
  const mask = paintWash(sheet, `-215,0 ${DECK} 215,0 76,4 ${ARCH} -76,4`, {
    pigment: mixPigments(INK, OCHRE, 0.45),
    density: 0.2,
    opacity: 1,
    mottle: 1,
  });
  for (let count = 0; count < 70; count++) {
    const x = random(-200, 180);
    const y = -14 * Math.round(random(0, 8));
    paintStroke(sheet, `${x},${y} ${x + random(16, 32)},${y}`, {
      width: 10,
      density: random(0.08, 0.4),
      pressure: 1,
      dryness: 0.35,
      isFlat: true,
      mask,
    });
  }
}

function paintRailing(sheet: Sheet): void {
  paintStroke(sheet, RAIL, { width: 4, density: 0.7, dryness: 0.25 });
  for (const [x, y] of sampleSpline(parsePoints(RAIL), 50)) {
    paintStroke(sheet, `${x},${y - 7} ${x},${y + 22}`, {
      width: 5,
      density: 0.7,
      dryness: [0.2, 0.55],
      pressure: [1, 0.7],
    });
  }
}

/**
 * Paints a stone arch bridge, 430 px wide, without a reflection. The origin is the centre of its
 * waterline and the top of its deck is at y -120.
 */
export function paintBridge(sheet: Sheet): void {
  paintMasonry(sheet);
  paintRailing(sheet);
  paintStroke(sheet, DECK, { width: 9, density: 1.1, dryness: [0.45, 0.2, 0.35] });
  paintStroke(sheet, ARCH, { width: 12, density: 1.4, dryness: [0.1, 0.55], side: 0.5 });
}
