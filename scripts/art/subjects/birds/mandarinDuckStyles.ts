import {
  INDIGO,
  MALACHITE,
  OCHRE,
  VERMILION,
  createPigment,
  mixPigments,
} from '../../engine/pigments';
import type { StrokeOptions } from '../../engine/style';

export const PURPLE = createPigment(132, 72, 140);
export const EMERALD = mixPigments(MALACHITE, INDIGO, 0.25);
export const COPPER = mixPigments(OCHRE, VERMILION, 0.5);
export const FEATHER = {
  opacity: 1,
  pressure: [0.5, 1, 0.95, 0.6, 0.05],
  side: 0.35,
  streak: 0.6,
  bleed: 2,
  roughness: 1,
} satisfies StrokeOptions;
