import { paintStroke, paintWash } from '../../engine/brush';
import { INK, OCHRE, mixPigments } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';

const COURSE_HEIGHT = 18;
const WALL_SLOPE = 0.18;

/** Paints a masonry platform. The origin is the centre of its top edge. */
export function paintStoneTerrace(sheet: Sheet, halfWidth: number, height: number): void {
  const { random } = sheet;
  const baseHalfWidth = halfWidth + height * WALL_SLOPE;
  const leftEdge = `${-baseHalfWidth},${height} ${-halfWidth},0`;
  const rightEdge = `${halfWidth},0 ${baseHalfWidth},${height}`;
  const mask = paintWash(sheet, `${leftEdge} ${rightEdge}`, {
    isPolygon: true,
    pigment: OCHRE,
    density: 0.14,
    opacity: 1,
  });

  for (let y = COURSE_HEIGHT; y < height; y += COURSE_HEIGHT) {
    let x = -baseHalfWidth - random(0, 30);
    while (x < baseHalfWidth) {
      const length = random(30, 54);
      paintStroke(sheet, `${x},${y} ${x + length},${y}`, {
        width: COURSE_HEIGHT - 3,
        pigment: mixPigments(OCHRE, INK, random(0.4, 0.9)),
        density: random(0.12, 0.45),
        pressure: 1,
        isFlat: true,
        side: 0.4,
        dryness: [0.1, 0.45],
        mask,
      });
      x += length + 4;
    }
  }
  for (const edge of [leftEdge, rightEdge])
    paintStroke(sheet, edge, { width: 5, pressure: [1, 0.6, 0.9], dryness: 0.3 });
  paintStroke(sheet, `${-halfWidth - 6},3 0,4 ${halfWidth + 6},3`, {
    width: 8,
    density: 1.1,
    pressure: [1, 0.7, 1],
    isFlat: true,
    dryness: 0.3,
    streak: 0.6,
  });
}
