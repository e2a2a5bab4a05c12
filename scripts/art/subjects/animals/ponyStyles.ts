import { GAMBOGE, INK, OCHRE, ORANGE, mixPigments } from '../../engine/pigments';
import type { StrokeOptions, WashOptions } from '../../engine/style';
import { SHADE } from '../../techniques/markStyles';

const CHESTNUT = mixPigments(OCHRE, ORANGE, 0.5);
export const COAT = {
  pigment: CHESTNUT,
  density: 0.85,
  mottle: 0.45,
  rim: 0,
  halo: 0,
} satisfies WashOptions;
export const COAT_SHADE = { ...SHADE, pigment: CHESTNUT, density: 0.42 } satisfies StrokeOptions;
export const CREAM = {
  pigment: OCHRE,
  density: 0.1,
  opacity: 1,
  bleed: 4,
  softness: 1,
  rim: 0,
} satisfies WashOptions;
export const HAIR = {
  pigment: mixPigments(OCHRE, INK, 0.55),
  tipPigment: mixPigments(OCHRE, INK, 0.8),
  density: 1.6,
  load: [1.3, 1, 0.7],
  opacity: 0.9,
  pressure: [0.55, 1, 0.9, 0.55, 0.04],
  dryness: [0, 0.05, 0.42],
  side: 0.35,
  streak: 0.8,
  bleed: 2,
} satisfies StrokeOptions;
export const GOLD = {
  width: 13,
  pigment: GAMBOGE,
  density: 1,
  opacity: 1,
  pressure: 1,
  rim: 1.2,
  roughness: 0.6,
} satisfies StrokeOptions;
