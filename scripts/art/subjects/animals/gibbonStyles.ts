import { createPigment } from '../../engine/pigments';
import type { StrokeOptions, WashOptions } from '../../engine/style';

const UMBER = createPigment(140, 96, 68);
export const FUR = {
  pigment: UMBER,
  density: 1.05,
  mottle: 0.5,
  rim: 0,
  bleed: 3,
} satisfies WashOptions;
export const FUR_STREAK = {
  width: 50,
  pigment: UMBER,
  density: 0.32,
  load: [0, 1, 1, 1],
  side: 0.6,
  dryness: 0.45,
} satisfies StrokeOptions;
