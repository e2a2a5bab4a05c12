import { paintStroke, paintWash } from '../../engine/brush';
import { GAMBOGE, INK, OCHRE, mixPigments } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import type { StrokeOptions } from '../../engine/style';

const FAR_GUNWALE = '196,-58 110,-48 0,-46 -110,-52 -200,-68';
const NEAR_GUNWALE = '-200,-68 -120,-32 0,-22 120,-28 196,-58';
const KEEL = '196,-58 170,-18 120,4 0,10 -110,2 -166,-24 -200,-68';

const WOOD = mixPigments(OCHRE, INK, 0.18);
const PLANK_LINE: StrokeOptions = { width: 3, density: 0.9, dryness: [0.2, 0.45], roughness: 0.8 };

function paintInterior(sheet: Sheet): void {
  const mask = paintWash(sheet, `${NEAR_GUNWALE} ${FAR_GUNWALE}`, {
    pigment: WOOD,
    density: 0.38,
    opacity: 1,
  });
  for (const x of [-130, -80, -20, 50, 120]) {
    paintStroke(sheet, `${x},-60 ${x + 12},-16`, { width: 9, pigment: WOOD, pressure: 1, mask });
  }
  paintStroke(sheet, FAR_GUNWALE, { ...PLANK_LINE, width: 5 });
}

function paintHull(sheet: Sheet): void {
  const mask = paintWash(sheet, `${NEAR_GUNWALE} ${KEEL}`, {
    pigment: WOOD,
    density: 0.6,
    opacity: 1,
    mottle: 0.6,
  });
  paintStroke(sheet, KEEL, { width: 34, density: 0.45, dryness: [0.2, 0.45], streak: 0.8, mask });
  paintStroke(sheet, '-180,-44 -116,-16 0,-7 120,-13 182,-38', PLANK_LINE);
  paintStroke(sheet, KEEL, { ...PLANK_LINE, width: 5 });
  paintStroke(sheet, NEAR_GUNWALE, {
    ...PLANK_LINE,
    width: 8,
    density: 1.6,
    pressure: [0.7, 1, 0.8, 0.6],
    dryness: [0.1, 0.35],
  });
}

/** Paints a woven bamboo awning in the coordinates of the skiff. */
export function paintSkiffAwning(sheet: Sheet): void {
  const opening = '-74,-24 -68,-78 -38,-108 -10,-78 -2,-18';
  const cover = '-38,-108 20,-110 78,-106 108,-78 116,-22';
  const mask = paintWash(sheet, `-38,-108 ${cover} 116,-22 -30,-16 -30,-16`, {
    pigment: mixPigments(OCHRE, GAMBOGE, 0.4),
    density: 0.55,
    opacity: 1,
    mottle: 0.6,
  });
  for (let y = -100; y < -20; y += 12) {
    paintStroke(sheet, `-30,${y} 120,${y + 2}`, {
      width: 7,
      pigment: WOOD,
      density: 0.4,
      pressure: 1,
      dryness: 0.42,
      mask,
    });
  }
  for (const x of [38, 76]) {
    paintStroke(transformSheet(sheet, { x }), '-36,-109 -9,-78 0,-18', PLANK_LINE);
  }
  paintWash(sheet, opening, { pigment: mixPigments(INK, OCHRE, 0.3), density: 1.2, opacity: 1 });
  for (const edge of [opening, cover])
    paintStroke(sheet, edge, { ...PLANK_LINE, width: 6, density: 1.4 });
}

/**
 * Paints a wooden boat, 400 px long, with its bow at (-200, -68). The origin is the centre of its
 * waterline. `paintCargo` runs before the near side of the hull, which hides the foot of the cargo.
 */
export function paintSkiff(sheet: Sheet, paintCargo: (skiff: Sheet) => void): void {
  paintInterior(sheet);
  paintCargo(sheet);
  paintHull(sheet);
}
