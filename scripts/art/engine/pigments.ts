import { lerp } from './math';

/** Absorbance per channel at density 1. */
export type Pigment = readonly [red: number, green: number, blue: number];

/** Converts the sRGB colour seen on white paper at density 1 to a pigment. */
export function createPigment(red: number, green: number, blue: number): Pigment {
  return [-Math.log(red / 255), -Math.log(green / 255), -Math.log(blue / 255)];
}

/** Returns `first` at `fraction` 0 and `second` at `fraction` 1. */
export function mixPigments(first: Pigment, second: Pigment, fraction: number): Pigment {
  return [
    lerp(first[0], second[0], fraction),
    lerp(first[1], second[1], fraction),
    lerp(first[2], second[2], fraction),
  ];
}

export const INK = createPigment(72, 75, 79);
export const INDIGO = createPigment(66, 112, 148);
export const MALACHITE = createPigment(88, 168, 146);
export const OCHRE = createPigment(200, 142, 92);
export const ROUGE = createPigment(224, 74, 104);
export const VERMILION = createPigment(230, 76, 44);
export const GAMBOGE = createPigment(252, 202, 66);
/** Negative absorbance renders lighter than the paper. */
export const WHITE: Pigment = [-0.028, -0.04, -0.066];
export const SAP_GREEN = mixPigments(GAMBOGE, MALACHITE, 0.55);
export const ORANGE = mixPigments(GAMBOGE, VERMILION, 0.5);
export const SKIN_TONE = mixPigments(OCHRE, ORANGE, 0.5);
export const BLUE_INK = mixPigments(INK, INDIGO, 0.35);
