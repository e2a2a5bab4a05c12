import { paintDot, paintStroke, paintWash } from '../../engine/brush';
import { INK, OCHRE, ORANGE, mixPigments } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import type { MarkOptions } from '../../engine/style';

const ARMS = ['4,72 12,36 3,2 -4,-4', '-10,76 -38,84 -62,68 -68,58'];
const LEGS = ['-8,108 -30,108 -30,130 -38,135', '0,110 -6,128 6,146 -1,152'];
const FACE = '-19,47 -11,43 -5,51 -9,63 -19,68 -29,63 -33,51 -27,43';
const FUR: MarkOptions = {
  pigment: mixPigments(OCHRE, INK, 0.4),
  density: 1.45,
  opacity: 1,
  bleed: 2,
  halo: 0.12,
  mottle: 0.7,
  rim: 0,
  roughness: 2,
};

/** Paints a small waving gibbon without outlines (没骨), 155 units tall, hanging from the origin. */
export function paintDistantGibbon(sheet: Sheet): void {
  for (const arm of ARMS)
    paintStroke(sheet, arm, { ...FUR, width: 13, pressure: [1, 0.75, 0.55, 0.7] });
  for (const leg of LEGS) paintStroke(sheet, leg, { ...FUR, width: 16, pressure: [1, 0.7, 0.45] });
  paintStroke(sheet, '-5,80 -1,92 -4,104', {
    ...FUR,
    width: 30,
    pressure: [0.9, 1, 0.9],
    side: -0.3,
  });
  paintDot(sheet, -16, 53, 20, { ...FUR, jitter: 0.05 });
  paintWash(sheet, FACE, { pigment: ORANGE, density: 0.16, opacity: 1, roughness: 0.5 });
  const feature = { density: 2.2, jitter: 0, roughness: 0, halo: 0 };
  for (const x of [-26, -14]) paintDot(sheet, x, 52, 2.2, feature);
  paintStroke(sheet, '-24,60 -20,63 -15,60', { ...feature, width: 1.8, pressure: 1 });
}
