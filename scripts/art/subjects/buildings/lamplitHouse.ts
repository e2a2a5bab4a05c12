import { paintDot, paintStroke, paintWash } from '../../engine/brush';
import {
  BLUE_INK,
  GAMBOGE,
  INDIGO,
  INK,
  OCHRE,
  ORANGE,
  ROUGE,
  VERMILION,
  mixPigments,
} from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';

const WALL = '0,0 0,-200 290,-200 290,0';
const PLINTH = '-22,-8 300,-8 300,20 -30,20';
const ROOF =
  '-66,-212 -66,-212 -6,-226 48,-286 48,-286 180,-282 310,-286 310,-286 310,-182 310,-182 100,-180 -14,-186';
const TIMBER = {
  pigment: mixPigments(VERMILION, INK, 0.55),
  density: 1.5,
  opacity: 0.9,
  pressure: 1,
  isFlat: true,
  dryness: 0.2,
  roughness: 1,
};

function paintWall(sheet: Sheet): void {
  const mask = paintWash(sheet, WALL, {
    isPolygon: true,
    pigment: mixPigments(INDIGO, ROUGE, 0.18),
    density: 0.3,
    opacity: 1,
    mottle: 0.6,
  });
  paintStroke(sheet, '-10,-168 300,-168', {
    width: 70,
    pigment: BLUE_INK,
    density: 0.35,
    side: -0.8,
    pressure: 1,
    bleed: 7,
    softness: 0.6,
    mask,
  });
  for (const x of [2, 212]) paintStroke(sheet, `${x},-190 ${x},-4`, { ...TIMBER, width: 14 });
  paintWash(sheet, PLINTH, {
    isPolygon: true,
    pigment: BLUE_INK,
    density: 0.55,
    opacity: 1,
    mottle: 0.9,
    roughness: 2,
  });
  for (const joint of ['-24,-8 130,-7 300,-8', '40,-6 39,18', '120,-6 121,18', '196,-6 196,18']) {
    paintStroke(sheet, joint, { width: 4, dryness: 0.3 });
  }
}

function paintRoundWindow(sheet: Sheet): void {
  paintDot(sheet, 0, 0, 84, {
    pigment: GAMBOGE,
    density: 0.25,
    opacity: 0.7,
    bleed: 14,
    softness: 1,
    jitter: 0,
  });
  paintDot(sheet, 0, 0, 68, { pigment: TIMBER.pigment, density: 1.5, opacity: 1, jitter: 0.01 });
  const mask = paintDot(sheet, 0, 0, 61, {
    pigment: GAMBOGE,
    density: 0.65,
    opacity: 1,
    jitter: 0.01,
  });
  paintDot(sheet, 8, 30, 44, { pigment: ORANGE, density: 0.4, bleed: 14, softness: 1, mask });
  const lattice = { ...TIMBER, pigment: mixPigments(OCHRE, INK, 0.4), width: 4, dryness: 0, mask };
  for (const offset of [-34, 0, 34]) {
    paintStroke(sheet, `${offset},-66 ${offset},66`, lattice);
    paintStroke(sheet, `-66,${offset} 66,${offset}`, lattice);
  }
}

function paintRoof(sheet: Sheet): void {
  const mask = paintWash(sheet, ROOF, {
    pigment: BLUE_INK,
    density: 1.7,
    opacity: 1,
    mottle: 0.6,
    bleed: 2,
  });
  for (let x = 56; x < 310; x += 19) {
    const flare = (310 - x) * 0.28;
    paintStroke(sheet, `${x},-278 ${x - flare * 0.4},-230 ${x - flare},-192`, {
      width: 7,
      pigment: INDIGO,
      density: 0.25,
      opacity: 0.7,
      pressure: [0.3, 0.8, 1],
      dryness: [0.45, 0.2],
      mask,
    });
  }
  paintStroke(sheet, '310,-182 100,-180 -14,-187 -72,-218', {
    width: 13,
    density: 2.4,
    pressure: [1, 1, 0.9, 0.3],
  });
  paintStroke(sheet, '310,-288 170,-284 60,-288 30,-308', {
    width: 15,
    density: 2.4,
    pressure: [1, 1, 1, 0.3],
  });
}

/** Paints the left end of a tiled house with a lit round window. The origin is its ground corner. */
export function paintLamplitHouse(sheet: Sheet): void {
  paintWall(sheet);
  paintRoundWindow(transformSheet(sheet, { x: 107, y: -94 }));
  paintRoof(sheet);
}
