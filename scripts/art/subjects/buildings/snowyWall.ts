import { paintStroke, paintWash } from '../../engine/brush';
import { BLUE_INK, INK, ROUGE, VERMILION, mixPigments } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import type { Mask } from '../../engine/style';
import { WHITE_FILL } from '../../techniques/markStyles';

const WALL_RED = mixPigments(mixPigments(VERMILION, ROUGE, 0.25), INK, 0.1);
const MOON_GATE = '54,2 28,-34 20,-80 38,-126 92,-154 146,-126 164,-80 156,-34 130,2';
const STONE = {
  pigment: BLUE_INK,
  density: 0.4,
  opacity: 1,
  pressure: 1,
  mottle: 0.9,
  isFlat: true,
};

interface WallSection {
  left: number;
  right: number;
  height: number;
}

/** The sections step down from the gate towards the river. */
const SECTIONS: readonly WallSection[] = [
  { left: 300, right: 384, height: 84 },
  { left: 196, right: 304, height: 136 },
  { left: -20, right: 200, height: 200 },
];

function paintPlaster(sheet: Sheet, { left, right, height }: WallSection, mask: Mask): void {
  const faceMask = paintWash(sheet, `${left},0 ${left},${-height} ${right},${-height} ${right},0`, {
    isPolygon: true,
    pigment: WALL_RED,
    density: 0.72,
    opacity: 1,
    mottle: 0.6,
    roughness: 2.5,
    bleed: 3,
    mask,
  });
  const plasterMask: Mask = (x, y) => faceMask(x, y) * mask(x, y);
  paintStroke(sheet, `${left},${-height} ${right},${-height}`, {
    width: 60,
    pigment: mixPigments(WALL_RED, INK, 0.5),
    density: 0.35,
    pressure: 1,
    bleed: 8,
    softness: 0.7,
    roughness: 10,
    mask: plasterMask,
  });
  paintStroke(sheet, `${left},-12 ${right},-12`, { ...STONE, width: 30, mask: plasterMask });
}

function paintCoping(sheet: Sheet, { left, right, height }: WallSection): void {
  const path = `${left},${-height} ${right + 6},${-height}`;
  paintStroke(sheet, path, { ...STONE, width: 13, density: 1.6, mottle: 0.3 });
  paintStroke(transformSheet(sheet, { y: -10 }), path, {
    ...WHITE_FILL,
    width: 19,
    pressure: [0.7, 1, 0.75, 1, 0.6],
    roughness: 4,
  });
}

/**
 * Paints a stepped red garden wall with an open moon gate (月洞门), 400 units long and 220 tall.
 * The origin is on the ground at its left end.
 */
export function paintSnowyWall(sheet: Sheet): void {
  const gateMask = paintWash(sheet, MOON_GATE, { density: 0 });
  for (const section of SECTIONS) {
    paintPlaster(sheet, section, (x, y) => 1 - gateMask(x, y));
    paintCoping(sheet, section);
  }
  paintStroke(sheet, MOON_GATE, { ...STONE, width: 14, density: 0.3, rim: 3 });
}
