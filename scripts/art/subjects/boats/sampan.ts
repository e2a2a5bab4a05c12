import { paintStroke, paintWash } from '../../engine/brush';
import { BLUE_INK, GAMBOGE, INK, OCHRE, ORANGE, mixPigments } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';

const WOOD = mixPigments(OCHRE, INK, 0.2);
const GUNWALE = '-236,-66 -140,-40 0,-32 140,-40 240,-76';
const HULL = `-236,-66 ${GUNWALE} 240,-76 214,-30 160,2 0,10 -150,2 -208,-28`;
const DECK = '-236,-66 -236,-66 -130,-60 0,-56 130,-62 240,-76 240,-76 140,-30 0,-24 -140,-30';
const WATERLINE = '-210,2 -110,10 0,13 120,10 220,2';
const PLANK_SEAMS = [
  '-218,-44 -130,-22 0,-16 130,-23 222,-50',
  '196,-22 120,-8 0,-2 -120,-8 -186,-18',
];
const AWNING =
  '-52,-32 -52,-32 -58,-110 -96,-158 -96,-158 0,-158 96,-160 136,-120 146,-42 146,-42 50,-32';
const CABIN_OPENING = '-136,-42 -134,-110 -96,-156 -58,-110 -52,-32';

function paintDeck(sheet: Sheet): void {
  paintWash(sheet, DECK, { pigment: WOOD, density: 0.6, opacity: 1, rim: 1.6, mottle: 0.6 });
}

function paintHull(sheet: Sheet): void {
  const mask = paintWash(sheet, HULL, { pigment: WOOD, density: 0.7, opacity: 1, mottle: 0.6 });
  paintStroke(sheet, '-230,-44 -140,-4 0,4 150,-4 236,-52', {
    width: 44,
    density: 0.55,
    pressure: 1,
    side: 0.7,
    streak: 0.8,
    dryness: [0.2, 0.45],
    mask,
  });
  for (const seam of PLANK_SEAMS) paintStroke(sheet, seam, { width: 3.5, dryness: [0.2, 0.5] });
  paintStroke(sheet, GUNWALE, {
    width: 10,
    density: 1.6,
    pressure: [0.6, 1, 0.6, 1, 0.4],
    dryness: [0.2, 0.45],
  });
  paintStroke(sheet, WATERLINE, {
    width: 7,
    density: 0,
    opacity: 0.6,
    pressure: [0.1, 1, 0.3, 0.9, 0.1],
    dryness: [0.2, 0.45],
  });
}

function paintLamplitOpening(sheet: Sheet): void {
  const openingMask = paintWash(sheet, CABIN_OPENING, {
    pigment: GAMBOGE,
    density: 0.6,
    opacity: 1,
  });
  paintStroke(sheet, '-96,-156 -62,-110 -56,-32', {
    width: 50,
    pigment: ORANGE,
    density: 0.7,
    pressure: 1,
    bleed: 9,
    softness: 1,
    mask: openingMask,
  });
}

/** Paints an arched bamboo-mat cabin whose opening faces left, in the coordinates of the sampan. */
export function paintSampanCabin(sheet: Sheet, interior: 'lamplit' | 'dark'): void {
  if (interior === 'lamplit') paintLamplitOpening(sheet);
  else
    paintWash(sheet, CABIN_OPENING, {
      pigment: mixPigments(WOOD, INK, 0.6),
      density: 1.3,
      opacity: 1,
    });
  const mask = paintWash(sheet, AWNING, {
    pigment: mixPigments(OCHRE, GAMBOGE, 0.25),
    density: 0.7,
    opacity: 1,
    mottle: 0.5,
  });
  for (let x = -30; x < 150; x += 40) {
    const rib = `${x - 46},-164 ${x - 8},-116 ${x},-30`;
    paintStroke(sheet, rib, {
      width: 42,
      pigment: BLUE_INK,
      density: 0.3 + x / 300,
      pressure: 1,
      side: -0.8,
      streak: 0.7,
      dryness: [0.45, 0.15],
      mask,
    });
  }
  for (let y = -148; y < -36; y += 13) {
    paintStroke(sheet, `-90,${y} 30,${y + 3} 150,${y - 3}`, {
      width: 2.4,
      density: 0.5,
      pressure: 1,
      dryness: 0.42,
      mask,
    });
  }
  for (const edge of [CABIN_OPENING, '-96,-158 0,-158 96,-160 136,-120 146,-42']) {
    paintStroke(sheet, edge, {
      width: 8,
      density: 1.3,
      pressure: [0.5, 1, 0.4, 1, 0.3],
      dryness: [0.2, 0.5],
    });
  }
}

/**
 * Paints a wooden boat, 476 units long, with its bow at (-236, -66). The origin is the centre of its
 * waterline. `paintCargo` runs before the near side of the hull, which hides the foot of the cargo.
 */
export function paintSampan(sheet: Sheet, paintCargo: () => void): void {
  paintDeck(sheet);
  paintCargo();
  paintHull(sheet);
}
