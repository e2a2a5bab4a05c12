import { paintStroke, paintWash } from '../../engine/brush';
import { INDIGO, INK, OCHRE, VERMILION, WHITE, mixPigments } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import type { StrokeOptions } from '../../engine/style';

const GABLE_WIDTH = 130;
const ROOF_HEIGHT = 62;
const FLAT_INK: StrokeOptions = {
  density: 1.9,
  pressure: [0.9, 1, 0.95, 1],
  dryness: [0.05, 0.2, 0.45],
  bleed: 4,
  halo: 0.15,
  roughness: 2,
  mottle: 0.8,
  isFlat: true,
};

function paintWalls(sheet: Sheet, length: number, height: number): void {
  const left = -GABLE_WIDTH;
  const eaveY = -height;
  const ridgeY = eaveY - ROOF_HEIGHT;
  const gableOutline = `${left},0 ${left},${eaveY} ${left / 2},${ridgeY}`;
  const sideOutline = `${length - 50},${ridgeY} ${length},${eaveY} ${length},0`;
  const mask = paintWash(sheet, `${gableOutline} ${sideOutline}`, {
    isPolygon: true,
    pigment: WHITE,
    density: 0.85,
    opacity: 1,
    rim: 0,
    halo: 0,
  });
  paintStroke(sheet, `0,${eaveY + 30} ${length},${eaveY + 30}`, {
    width: 80,
    pigment: mixPigments(INK, INDIGO, 0.3),
    density: 0.1,
    side: -1,
    pressure: 1,
    dryness: 0.25,
    isFlat: true,
    bleed: 5,
    softness: 0.5,
    mask,
  });
  paintStroke(sheet, `${left},-4 ${length},-8`, {
    width: 36,
    pigment: mixPigments(INK, OCHRE, 0.5),
    density: 0.16,
    dryness: 0.45,
    bleed: 7,
    softness: 0.7,
    mask,
  });
  for (const x of [left, 0, length]) {
    paintStroke(sheet, `${x},${eaveY} ${x + 1},${eaveY / 2} ${x - 1},0`, {
      width: 3,
      density: 0.7,
      dryness: [0.2, 0.55],
    });
  }
}

/** The origin is the apex of the gable. */
function paintRoof(sheet: Sheet, length: number): void {
  for (const fraction of [0.16, 0.5, 0.84]) {
    const y = ROOF_HEIGHT * fraction;
    const left = (GABLE_WIDTH / 2) * fraction;
    const right = length + 23 + 60 * fraction;
    paintStroke(sheet, `${left},${y - 2} ${(left + right) / 2},${y + 3} ${right},${y - 3}`, {
      ...FLAT_INK,
      width: 25,
      density: sheet.random(0.8, 1.5),
      side: 0.3,
      softness: 0.3,
    });
  }
  paintStroke(sheet, `-11,-13 20,-1 ${length - 5},-1 ${length + 33},-14`, {
    width: 9,
    density: 2.2,
  });
  for (const path of ['0,0 -38,41 -82,63', '0,0 38,41 82,63']) {
    paintStroke(sheet, path, {
      width: 13,
      density: 2.2,
      pressure: [0.8, 1, 0.8, 0.3],
      dryness: [0, 0.35],
    });
  }
}

function paintWindow(sheet: Sheet): void {
  paintStroke(sheet, '0,0 0,24', { ...FLAT_INK, width: 16, dryness: 0.15, bleed: 1, roughness: 1 });
}

function paintDoor(sheet: Sheet): void {
  paintStroke(sheet, '0,-62 0,-2', { ...FLAT_INK, width: 30, density: 1.5 });
  for (const couplet of ['-24,-60 -24,-20', '24,-60 24,-20']) {
    paintStroke(sheet, couplet, { width: 8, pigment: VERMILION, pressure: 1, isFlat: true });
  }
}

/**
 * Paints a Jiangnan cottage with a 130 px gable wall on the left and a wall of `length` px on the
 * right, both `height` px to the eaves. The origin is on the ground at their corner.
 */
export function paintCottage(sheet: Sheet, length: number, height: number): void {
  paintWalls(sheet, length, height);
  paintRoof(transformSheet(sheet, { x: -GABLE_WIDTH / 2, y: -height - ROOF_HEIGHT }), length);
  paintWindow(transformSheet(sheet, { x: -GABLE_WIDTH / 2, y: 6 - height }));
  paintWindow(transformSheet(sheet, { x: length * 0.76, y: 32 - height }));
  paintDoor(transformSheet(sheet, { x: length * 0.36 }));
}
