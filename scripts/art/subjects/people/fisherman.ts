import { LEAF_PRESSURE, paintDot, paintStroke, paintWash } from '../../engine/brush';
import { GAMBOGE, INDIGO, INK, OCHRE, ROUGE, VERMILION, mixPigments } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { SHADE, WHITE_FILL } from '../../techniques/markStyles';
import { paintOutlinedShape } from '../../techniques/outlinedShape';
import { FINE_LINE, SKIN } from './poetHead';

const STRAW = mixPigments(OCHRE, GAMBOGE, 0.35);
const DARK_STRAW = mixPigments(OCHRE, INK, 0.4);
const OUTLINE = { width: 4.5, roughness: 0.6, bleed: 1 };

const CAPE = '-24,-122 -52,-86 -62,-40 -60,0 20,6 92,0 76,-56 56,-102 28,-126';
const HAT_EDGES = ['-78,0 -36,-22 0,-52', '0,-52 38,-22 80,0', '80,0 40,9 0,10 -40,8 -78,0'];
const HAT_SNOW =
  '-62,-10 -36,-32 -10,-56 6,-59 38,-33 64,-11 46,-11 32,-18 16,-12 -2,-20 -20,-13 -36,-17';
const BEARD_EDGES = ['-28,12 -30,34 -24,62', '-24,62 2,44 19,14'];
const CREEL_EDGES = ['-17,-58 -16,-48 -31,-28 -24,4', '24,4 31,-28 16,-48 17,-58'];
const ROD = '-36,-40 -150,-118 -250,-158 -330,-160';

/** Paints a tier of straws that fan out from `topY`, where the tier is `halfWidth` wide. */
function paintCapeTier(sheet: Sheet, topY: number, halfWidth: number): void {
  const { random } = sheet;
  for (let spread = -1; spread <= 1; spread += 0.06) {
    const x = 6 + spread * halfWidth;
    const y = topY + random(-5, 5) - 8 * spread ** 2;
    const flare = spread * 36 + random(-5, 5);
    const straw = `${x},${y} ${x + flare * 0.65},${y + 25} ${x + flare},${y + random(48, 64)}`;
    paintStroke(sheet, straw, {
      width: 9,
      pigment: STRAW,
      density: random(0.45, 1),
      opacity: 0.9,
      pressure: [0.8, 1, 0.1],
      roughness: 0.7,
    });
    if (random() < 0.55) {
      paintStroke(sheet, straw, {
        width: 3,
        pigment: DARK_STRAW,
        density: 1.4,
        pressure: [0, 0.4, 1, 0.3],
        dryness: 0.25,
        roughness: 0.5,
      });
    }
  }
}

function paintCape(sheet: Sheet): void {
  paintWash(sheet, CAPE, { pigment: DARK_STRAW, density: 1, opacity: 1 });
  paintCapeTier(sheet, -56, 56);
  paintStroke(sheet, '-56,-62 6,-52 74,-62', {
    width: 26,
    pigment: DARK_STRAW,
    density: 0.6,
    bleed: 5,
    softness: 1,
  });
  paintCapeTier(sheet, -104, 42);
  paintCapeTier(sheet, -124, 26);
  paintStroke(sheet, '28,-122 50,-108 64,-86', {
    ...WHITE_FILL,
    width: 17,
    pressure: LEAF_PRESSURE,
    roughness: 4,
  });
}

function paintFace(sheet: Sheet): void {
  paintDot(sheet, 14, 2, 19, { ...WHITE_FILL, jitter: 0 });
  paintDot(sheet, -4, 0, 28, { ...SKIN, density: 0.26, jitter: 0, rim: 1.4 });
  paintDot(sheet, 8, 7, 8, { pigment: ROUGE, density: 0.3, bleed: 3, softness: 1 });
  paintOutlinedShape(sheet, {
    edges: BEARD_EDGES,
    fill: { ...WHITE_FILL, roughness: 0.5 },
    contour: { ...FINE_LINE, density: 0.6 },
  });
  for (const strand of ['-20,32 -21,50', '-6,30 -12,46']) {
    paintStroke(sheet, strand, { ...FINE_LINE, width: 1.8, density: 0.4 });
  }
  paintStroke(sheet, '-19,23 -15,25 -10,23', { ...FINE_LINE, pigment: VERMILION, density: 0.9 });
  for (const moustache of ['-15,15 -22,22 -34,26', '-15,15 -6,22 8,26']) {
    paintStroke(sheet, moustache, { ...FINE_LINE, width: 2, density: 0.6 });
  }
  paintDot(sheet, -15, 8, 5, { ...SKIN, density: 0.4, jitter: 0 });
  for (const x of [-23, -3]) {
    paintStroke(sheet, `${x - 5},-3 ${x},0 ${x + 6},-3`, { ...FINE_LINE, width: 3, density: 2.4 });
  }
}

function paintHat(sheet: Sheet): void {
  paintOutlinedShape(sheet, {
    edges: HAT_EDGES,
    fill: { pigment: STRAW, density: 0.8 },
    contour: OUTLINE,
    paintInterior: (mask) => {
      for (let x = -70; x <= 70; x += 14) {
        paintStroke(sheet, `0,-50 ${x},12`, {
          ...FINE_LINE,
          pigment: DARK_STRAW,
          density: 0.7,
          pressure: 0.8,
          mask,
        });
      }
    },
  });
  const mask = paintWash(sheet, HAT_SNOW, WHITE_FILL);
  paintStroke(sheet, '6,-54 30,-26 60,-10', {
    ...SHADE,
    pigment: INDIGO,
    density: 0.14,
    width: 22,
    bleed: 3,
    mask,
  });
}

function paintArmAndRod(sheet: Sheet): void {
  paintStroke(sheet, ROD, {
    width: 7,
    pigment: STRAW,
    density: 0.8,
    opacity: 1,
    rim: 1.2,
    pressure: [1, 0.8, 0.4],
    roughness: 0.4,
  });
  paintStroke(transformSheet(sheet, { y: 2.5 }), ROD, { ...FINE_LINE, pressure: [1, 0.7] });
  paintStroke(sheet, '-34,-78 -52,-58 -72,-62', {
    width: 30,
    pigment: VERMILION,
    density: 0.95,
    opacity: 1,
    side: -0.4,
    pressure: [1, 1, 0.8],
    roughness: 0.6,
  });
  paintDot(sheet, -84, -72, 11, { ...SKIN, density: 0.28, jitter: 0.05, rim: 1.6, aspect: 0.85 });
  for (const finger of ['-87,-79 -91,-72', '-82,-77 -86,-69']) {
    paintStroke(sheet, finger, { ...FINE_LINE, width: 1.6, density: 0.6 });
  }
}

/** Paints a wicker fish basket with snow on its lid, 70 units tall, that stands on the origin. */
export function paintCreel(sheet: Sheet): void {
  paintOutlinedShape(sheet, {
    edges: CREEL_EDGES,
    fill: { pigment: STRAW, density: 0.8 },
    contour: OUTLINE,
    paintInterior: (mask) => {
      const wicker = { ...FINE_LINE, pigment: DARK_STRAW, density: 0.8, pressure: 0.8, mask };
      for (let x = -84; x <= 36; x += 13) {
        paintStroke(sheet, `${x},-60 ${x + 56},4`, wicker);
        paintStroke(sheet, `${x + 56},-60 ${x},4`, wicker);
      }
    },
  });
  paintDot(sheet, 0, -61, 22, { ...WHITE_FILL, aspect: 0.42 });
}

/** Paints an old angler who sits on the origin and faces left. His rod ends at (-330, -160). */
export function paintFisherman(sheet: Sheet): void {
  paintStroke(sheet, '-30,-12 -82,-26 -100,8', {
    width: 38,
    pigment: INDIGO,
    density: 1.7,
    opacity: 1,
    side: 0.4,
    pressure: [1, 1, 0.7],
  });
  paintArmAndRod(sheet);
  paintCape(sheet);
  paintFace(transformSheet(sheet, { x: -8, y: -134, scale: 1.1 }));
  paintHat(transformSheet(sheet, { x: -4, y: -160, rotation: 0.12 }));
}
