import { paintStroke, paintWash } from '../../engine/brush';
import { lerp } from '../../engine/math';
import { BLUE_INK, GAMBOGE, INK, OCHRE, mixPigments } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import type { Point } from '../../engine/spline';
import { CONTOUR, WHITE_FILL } from '../../techniques/markStyles';
import { paintOpenDoor } from './openDoor';

const THATCH = mixPigments(OCHRE, GAMBOGE, 0.35);
const UMBER = mixPigments(OCHRE, INK, 0.55);
const ROOF_OUTLINE =
  '-150,-408 -150,-408 120,-400 400,-408 400,-408 440,-262 440,-262 80,-256 -272,-268 -272,-268 -206,-334';

function paintWall(sheet: Sheet): void {
  const { random } = sheet;
  const mask = paintWash(sheet, '-216,0 -212,-280 420,-280 420,0', {
    ...WHITE_FILL,
    isPolygon: true,
    density: 0.5,
  });
  paintStroke(sheet, '-230,-232 430,-232', {
    width: 90,
    pigment: BLUE_INK,
    density: 0.16,
    side: -1,
    pressure: 1,
    dryness: 0.2,
    bleed: 8,
    softness: 0.7,
    mask,
  });
  paintStroke(sheet, '-230,-16 430,-16', {
    width: 70,
    pigment: OCHRE,
    density: 0.2,
    pressure: 1,
    mottle: 0.9,
    bleed: 12,
    softness: 1,
    mask,
  });
  for (let x = -212; x < 400; x += random(44, 60)) {
    paintStroke(sheet, `${x},-11 ${x + 28},-11`, {
      width: random(14, 20),
      pigment: UMBER,
      density: random(0.15, 0.45),
      pressure: 1,
      dryness: 0.25,
      roughness: 4,
      mask,
    });
  }
  paintStroke(sheet, '-212,-270 -215,-130 -216,2', { ...CONTOUR, width: 7, density: 0.9 });
}

/** Returns a path down the roof; `position` runs from 0 at the left hip to 1 at the right end. */
function traceStraw(position: number, startDepth: number, endDepth: number): Point[] {
  return [startDepth, (startDepth + endDepth) / 2, endDepth].map((depth) => [
    lerp(lerp(-144, 400, position), lerp(-262, 440, position), depth ** 1.25),
    lerp(-404, -262, depth),
  ]);
}

function paintRoof(sheet: Sheet): void {
  const { random } = sheet;
  paintStroke(sheet, '-250,-262 80,-250 440,-256', {
    width: 20,
    pigment: UMBER,
    density: 1.3,
    pressure: [0.5, 1, 1, 1],
    dryness: [0.1, 0.35],
    roughness: 5,
    bleed: 3,
  });
  const mask = paintWash(sheet, ROOF_OUTLINE, {
    pigment: THATCH,
    density: 0.5,
    opacity: 1,
    mottle: 0.7,
    roughness: 7,
    bleed: 3,
  });
  for (let position = 0; position < 1; position += random(0.06, 0.11)) {
    paintStroke(sheet, traceStraw(position, 1, random(0.1, 0.5)), {
      width: random(44, 70),
      pigment: UMBER,
      density: random(0.12, 0.4),
      pressure: [1, 0.8],
      load: [1.4, 0.3],
      dryness: [0.2, 0.6],
      isFlat: true,
      streak: 0.7,
      bleed: 3,
      mask,
    });
  }
  for (let position = 0; position < 1; position += random(0.01, 0.04)) {
    paintStroke(sheet, traceStraw(position, random(1, 1.1), random(0.6, 0.85)), {
      width: 3.5,
      pigment: UMBER,
      density: random(0.5, 1.3),
      pressure: [0.4, 1, 0.1],
    });
  }
  paintStroke(sheet, '-168,-412 -90,-402 130,-396 410,-408', {
    width: 28,
    pigment: UMBER,
    density: 1,
    pressure: [1, 0.8, 1],
    dryness: [0.1, 0.45],
    side: -0.4,
    roughness: 4,
    bleed: 3,
  });
  paintStroke(sheet, '-160,-404 -206,-334 -278,-264', { ...CONTOUR, width: 11 });
}

/** Paints a house front, x -280 to 440 and 420 units tall. The origin is the door's threshold. */
export function paintThatchedHouse(sheet: Sheet): void {
  paintWall(sheet);
  paintOpenDoor(sheet);
  paintRoof(sheet);
}
