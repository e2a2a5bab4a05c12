import { LEAF_PRESSURE } from '../../engine/brush';
import { GAMBOGE, INK, OCHRE, ORANGE, mixPigments } from '../../engine/pigments';
import type { StrokeOptions } from '../../engine/style';
import type { ShapeStyle } from '../../techniques/outlinedShape';

const TAWNY = mixPigments(GAMBOGE, OCHRE, 0.38);
export const RUSSET = mixPigments(OCHRE, ORANGE, 0.25);
export const DARK_BROWN = mixPigments(OCHRE, INK, 0.45);
export const HIDE: ShapeStyle = {
  pigment: TAWNY,
  shadePigment: RUSSET,
  density: 0.72,
  contourWidth: 10,
};
export const HAIR: StrokeOptions = {
  pigment: DARK_BROWN,
  density: 1.3,
  pressure: LEAF_PRESSURE,
  dryness: [0, 0.2, 0.45],
  streak: 0.7,
  opacity: 0.8,
};
export const PALE_PATCH: StrokeOptions = {
  pigment: GAMBOGE,
  density: 0.12,
  pressure: LEAF_PRESSURE,
  opacity: 0.8,
  bleed: 9,
  softness: 1,
};
