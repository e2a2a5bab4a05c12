import type { Artwork } from '../engine/artwork';
import { paintDot, paintStroke } from '../engine/brush';
import { defineIllustration } from '../engine/illustration';
import type { Pigment } from '../engine/pigments';
import { transformSheet, type Sheet } from '../engine/sheet';
import type { Mask } from '../engine/style';

const CARD_SIZE = 300;
const MAX_KILOBYTES = 22;
const DISC_SWEEPS = [
  '-96,62 -112,-14 -78,-84 -6,-113 66,-92 104,-44',
  '112,-10 96,62 36,108 -36,108 -84,78',
];

interface ModeCardDefinition {
  discPigment: Pigment;
  /** The origin of `sheet` is the centre of the disc, whose radius is 136. */
  paintSubject: (sheet: Sheet, discMask: Mask) => void;
}

/** Paints a pale wet disc inside two side-brush sweeps that end dry, and returns its mask. */
function paintBrushedDisc(sheet: Sheet, pigment: Pigment): Mask {
  const mask = paintDot(sheet, 0, 0, 136, {
    pigment,
    density: 0.17,
    jitter: 0.01,
    mottle: 0.9,
    roughness: 3,
  });
  for (const sweep of DISC_SWEEPS) {
    paintStroke(sheet, sweep, {
      width: 56,
      pigment,
      density: 0.3,
      side: -0.8,
      pressure: [0.1, 1, 1, 0.9, 0.6],
      load: [0.5, 1.3, 1, 0.8],
      dryness: [0, 0.25, 0.62],
      streak: 0.6,
      bleed: 3,
    });
  }
  return mask;
}

/** Defines the round illustration on the card of a quiz mode. */
export function defineModeCard({ discPigment, paintSubject }: ModeCardDefinition): Artwork {
  return defineIllustration({
    width: CARD_SIZE,
    height: CARD_SIZE,
    maxKilobytes: MAX_KILOBYTES,
    paint: (sheet) => {
      const card = transformSheet(sheet, { x: CARD_SIZE / 2, y: CARD_SIZE / 2 });
      paintSubject(card, paintBrushedDisc(card, discPigment));
    },
  });
}
