import { LEAF_PRESSURE } from '../engine/brush';
import { INDIGO, OCHRE, WHITE, mixPigments } from '../engine/pigments';
import type { MarkOptions, StrokeOptions } from '../engine/style';

export const WHITE_FILL = {
  pigment: WHITE,
  opacity: 1,
  mottle: 0.2,
  rim: 0,
  halo: 0,
} satisfies MarkOptions;

/** An outline segment that swells twice and ends dry. */
export const CONTOUR = {
  width: 9,
  density: 1.4,
  load: [1.6, 0.9, 1.2, 0.8],
  dryness: [0.05, 0.42, 0.55],
  side: 0.5,
  streak: 0.5,
  pressure: [0.25, 1, 0.4, 0.95, 0.55, 0.08],
  bleed: 2,
  halo: 0.2,
} satisfies StrokeOptions;

/** A wet grey shadow for white fur and feathers. */
export const SHADE = {
  pigment: mixPigments(INDIGO, OCHRE, 0.55),
  density: 0.2,
  bleed: 7,
  softness: 0.55,
  mottle: 0.7,
  roughness: 4,
  pressure: LEAF_PRESSURE,
} satisfies StrokeOptions;
