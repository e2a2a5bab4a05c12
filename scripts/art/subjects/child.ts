import { paintDot, paintStroke, paintWash } from '../engine/brush';
import { GAMBOGE, INDIGO, OCHRE, VERMILION, mixPigments } from '../engine/pigments';
import type { Sheet } from '../engine/sheet';
import { parsePoints } from '../engine/spline';
import type { DotOptions, MarkOptions, StrokeOptions } from '../engine/style';

const CLOTH: MarkOptions = { opacity: 1, density: 0.85, mottle: 0.8, roughness: 1, bleed: 2 };
const LIMB: StrokeOptions = { ...CLOTH, pressure: [1, 0.85], side: 0.4 };
const SKIN: DotOptions = {
  pigment: mixPigments(OCHRE, VERMILION, 0.25),
  density: 0.2,
  opacity: 1,
  jitter: 0.01,
  rim: 1.6,
  roughness: 0,
};
const DARK_INK: StrokeOptions = { density: 1.9, roughness: 0.3, pressure: [0.3, 1, 0.9, 0.15] };

function paintLegs(sheet: Sheet): void {
  for (const leg of ['-5,-30 -16,-19 -14,-7', '6,-30 12,-17 23,-17']) {
    paintStroke(sheet, leg, { ...LIMB, width: 14, pigment: INDIGO });
  }
  for (const shoe of ['-9,0 -24,1', '30,-21 30,-8']) {
    paintStroke(sheet, shoe, { ...DARK_INK, width: 7 });
  }
}

function paintTorso(sheet: Sheet): void {
  for (const sleeve of ['6,-52 22,-60 31,-71', '-8,-53 -20,-45 -28,-48']) {
    paintStroke(sheet, sleeve, { ...LIMB, width: 12, pigment: VERMILION });
  }
  paintWash(sheet, '-11,-58 8,-58 17,-30 17,-30 0,-26 -18,-29 -18,-29', {
    ...CLOTH,
    pigment: VERMILION,
  });
  for (const y of [-50, -43, -36]) {
    paintDot(sheet, 2, y, 1.7, { pigment: GAMBOGE, opacity: 1, roughness: 0 });
  }
  for (const [x, y] of parsePoints('36,-78 -35,-51')) paintDot(sheet, x, y, 4.5, SKIN);
}

function paintHead(sheet: Sheet): void {
  const redDot: DotOptions = { pigment: VERMILION, opacity: 0.9, roughness: 0, rim: 0 };
  paintDot(sheet, -3, -75, 17.5, SKIN);
  for (const hair of [
    '-20,-70 -15,-87 3,-91',
    '-6,-92 6,-89 14,-80',
    '-19,-85 -29,-86 -35,-75',
    '7,-94 13,-102 23,-101',
  ]) {
    paintStroke(sheet, hair, { ...DARK_INK, width: 10 });
  }
  for (const [x, y] of parsePoints('-20,-86 7,-95')) paintDot(sheet, x, y, 3.4, redDot);
  for (const [x, y] of parsePoints('-3,-76 8,-78')) {
    paintDot(sheet, x, y, 1.5, { density: 1.9, roughness: 0.3 });
  }
  paintDot(sheet, -8, -69, 3.4, { ...redDot, density: 0.35 });
  paintStroke(sheet, '0,-69 4,-67 7,-70', {
    width: 1.8,
    pigment: VERMILION,
    density: 1.5,
    roughness: 0,
  });
}

/**
 * Paints a distant child, 105 px tall, who runs left and looks back, with one hand raised to
 * (36, -78). The origin is on the ground.
 */
export function paintChild(sheet: Sheet): void {
  paintLegs(sheet);
  paintTorso(sheet);
  paintHead(sheet);
}
