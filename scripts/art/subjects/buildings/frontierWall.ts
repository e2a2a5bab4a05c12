import { paintStroke, paintWash } from '../../engine/brush';
import { BLUE_INK, OCHRE, mixPigments } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import { parsePoints, sampleSpline, type Path, type Point } from '../../engine/spline';

const RAMMED_EARTH = mixPigments(OCHRE, BLUE_INK, 0.36);
const COURSE_HEIGHT = 13;
const BEACON_TOWER = '-34,0 -27,-84 27,-84 34,0';

/** Fills the polygon `outline` with courses of bricks. */
export function paintBrickwork(sheet: Sheet, outline: Path, density: number): void {
  const { random } = sheet;
  const xValues = parsePoints(outline).map(([x]) => x);
  const yValues = parsePoints(outline).map(([, y]) => y);
  const mask = paintWash(sheet, outline, {
    isPolygon: true,
    pigment: RAMMED_EARTH,
    density,
    opacity: 1,
    mottle: 0.8,
    rim: 1,
  });
  for (let x = Math.min(...xValues); x < Math.max(...xValues); x += random(40, 80)) {
    paintStroke(sheet, `${x},${Math.min(...yValues)} ${x - 6},${Math.max(...yValues)}`, {
      width: random(24, 50),
      pigment: RAMMED_EARTH,
      density: 0.26,
      load: [1.4, 0.3],
      dryness: [0.25, 0.6],
      bleed: 4,
      softness: 0.4,
      mask,
    });
  }
  for (let y = Math.min(...yValues) + 8; y < Math.max(...yValues); y += COURSE_HEIGHT) {
    for (
      let x = Math.min(...xValues) - random(0, 30);
      x < Math.max(...xValues);
      x += random(28, 80)
    ) {
      paintStroke(sheet, `${x},${y} ${x + random(14, 24)},${y}`, {
        width: 9,
        pigment: RAMMED_EARTH,
        density: random(0.12, 0.45),
        pressure: 1,
        dryness: 0.3,
        isFlat: true,
        mask,
      });
    }
  }
}

/** Paints a row of merlons, each `size` units wide, that stand on `path`. */
export function paintBattlements(sheet: Sheet, path: Path, size: number): void {
  for (const [x, y] of sampleSpline(parsePoints(path), size * 1.8)) {
    paintStroke(sheet, `${x},${y + 6} ${x},${y - size * 0.75}`, {
      width: size,
      pigment: RAMMED_EARTH,
      density: 0.45,
      opacity: 1,
      pressure: 1,
      isFlat: true,
      rim: 1.4,
      roughness: 0.8,
    });
  }
}

/** Paints a crenellated wall that hangs `height` units below its top edge `path`. */
export function paintFrontierWall(sheet: Sheet, path: Path, height: number): void {
  const topEdge = sampleSpline(parsePoints(path), 12);
  const bottomEdge = topEdge.map(([x, y]): Point => [x, y + height]).reverse();
  paintBattlements(sheet, path, 13);
  paintBrickwork(sheet, [...topEdge, ...bottomEdge], 0.66);
  paintStroke(sheet, path, { width: 4, density: 0.7, pressure: 1, dryness: 0.4 });
}

/** Paints a beacon tower, 95 units tall, that stands on the origin. */
export function paintBeaconTower(sheet: Sheet): void {
  paintBattlements(sheet, '-21,-84 21,-84', 12);
  paintBrickwork(sheet, BEACON_TOWER, 0.45);
  paintStroke(sheet, '0,-62 0,-48', { width: 12, density: 1.7, pressure: 1 });
  for (const corner of ['-27,-84 -34,0', '27,-84 34,0']) {
    paintStroke(sheet, corner, { width: 4.5, dryness: [0.2, 0.5] });
  }
}
