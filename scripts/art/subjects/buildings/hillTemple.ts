import { paintDot, paintStroke, paintWash } from '../../engine/brush';
import { BLUE_INK, GAMBOGE, MALACHITE, OCHRE, mixPigments } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { paintPagoda } from './pagoda';

const HALL_WALL = '-32,2 -32,-26 32,-26 32,2';
const HALL_ROOF =
  '-50,-32 -50,-32 -32,-35 -24,-50 -24,-50 0,-47 24,-50 24,-50 32,-35 50,-32 50,-32 32,-23 -32,-23';

function paintHall(sheet: Sheet): void {
  paintWash(sheet, HALL_WALL, {
    isPolygon: true,
    pigment: mixPigments(OCHRE, GAMBOGE, 0.4),
    density: 0.6,
    opacity: 0.8,
  });
  for (const x of [-18, 0, 18]) {
    paintStroke(sheet, `${x},-16 ${x},0`, { width: 8, pressure: 1, isFlat: true, roughness: 0.5 });
  }
  paintWash(sheet, HALL_ROOF, { pigment: BLUE_INK, density: 1.7, opacity: 1, roughness: 0.7 });
}

function paintGrove(sheet: Sheet): void {
  const { random } = sheet;
  for (let x = -120; x < 160; x += 4) {
    paintDot(sheet, x, random(12, 38), random(6, 15), {
      aspect: 0.65,
      jitter: 0.3,
      pigment: mixPigments(MALACHITE, BLUE_INK, 0.6),
      density: random(0.5, 1),
      opacity: 0.4,
      roughness: 4,
      bleed: 4,
      softness: 0.45,
    });
  }
}

/** Paints a distant pagoda and two halls, 190 units wide and 135 tall, that stand on the origin. */
export function paintHillTemple(sheet: Sheet): void {
  paintPagoda(transformSheet(sheet, { scale: 1.45 }));
  paintHall(transformSheet(sheet, { x: 66, y: 6 }));
  paintHall(transformSheet(sheet, { x: -50, y: 6, scale: 0.75 }));
  paintGrove(sheet);
}
