import { paintDot, paintStroke, paintWash } from '../../engine/brush';
import {
  GAMBOGE,
  INDIGO,
  INK,
  OCHRE,
  ROUGE,
  SKIN_TONE,
  VERMILION,
  mixPigments,
} from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import type { Path } from '../../engine/spline';
import type { MarkOptions, StrokeOptions } from '../../engine/style';
import { paintShadedShape, type ShapeStyle } from '../../techniques/outlinedShape';

type Expression = 'curious' | 'laughing' | 'gentle' | 'weary';

export const SKIN: ShapeStyle = {
  pigment: SKIN_TONE,
  density: 0.14,
  contourWidth: 3,
};
export const RED_CLOTH: ShapeStyle = { pigment: VERMILION, density: 0.85, contourWidth: 5 };
export const BLUE_CLOTH: ShapeStyle = { pigment: INDIGO, density: 0.7, contourWidth: 5 };
export const UNDYED_CLOTH: ShapeStyle = {
  pigment: OCHRE,
  shadePigment: INK,
  density: 0.07,
  contourWidth: 5,
};
export const STRAW: ShapeStyle = {
  pigment: mixPigments(GAMBOGE, OCHRE, 0.35),
  density: 0.55,
  contourWidth: 4.5,
};
export const BLACK_HAIR: MarkOptions = {
  density: 2,
  opacity: 1,
  mottle: 0.6,
  roughness: 0.6,
  bleed: 2,
  halo: 0.12,
};

const FEATURE: StrokeOptions = {
  width: 3,
  density: 2,
  pressure: [0.5, 1, 0.5],
  roughness: 0,
  halo: 0,
};
const LIP_RED = mixPigments(VERMILION, INK, 0.15);
const HAIR_STRANDS = [
  '-24,-28 -30,-11',
  '-10,-28 -14,-11',
  '2,-28 -1,-13',
  '14,-28 14,-12',
  '4,-42 4,-52 -3,-60',
  '6,-42 12,-52 21,-55',
];

function paintEyes(sheet: Sheet, expression: Expression): void {
  for (const x of [-24, 7]) {
    if (expression === 'curious') {
      paintDot(sheet, x, 3, 3.3, {
        aspect: 1.2,
        density: 2.6,
        jitter: 0.02,
        roughness: 0,
        halo: 0,
      });
    } else {
      const lidY = expression === 'laughing' ? -1 : 7;
      paintStroke(sheet, `${x - 6},3 ${x},${lidY} ${x + 6},3`, FEATURE);
    }
    paintStroke(sheet, `${x - 5},-8 ${x},-10 ${x + 6},-8`, { ...FEATURE, width: 2, density: 0.7 });
  }
}

/** Paints a hairless round head of radius 40, turned slightly to the left, around the origin. */
export function paintFace(sheet: Sheet, expression: Expression): void {
  const mask = paintShadedShape(
    sheet,
    ['-36,-20 -41,10 -29,32 -2,40 24,32 38,12', '39,-12 22,-35 -2,-41 -24,-34'],
    SKIN,
  );
  paintShadedShape(sheet, ['35,2 44,0 47,10 41,18 34,18'], SKIN);
  for (const x of [-31, 16]) {
    paintDot(sheet, x, 17, 7.5, { pigment: ROUGE, density: 0.38, bleed: 3, softness: 1, mask });
  }
  paintEyes(sheet, expression);
  paintStroke(sheet, '-10,9 -13,13 -9,14', { ...FEATURE, width: 2, pigment: OCHRE, density: 1.3 });
  if (expression === 'gentle') {
    paintStroke(sheet, '-16,23 -9,26 -1,22', { ...FEATURE, pigment: LIP_RED, density: 1.3 });
  } else if (expression === 'weary') {
    paintStroke(sheet, '-15,25 -3,25', FEATURE);
  } else {
    paintWash(sheet, '-16,20 -8,21 0,19 -3,28 -12,29', {
      pigment: LIP_RED,
      density: 1.2,
      roughness: 0,
    });
  }
}

/** Paints a laughing head with a fringe and a tuft, in the coordinates of `paintFace`. */
export function paintBoyHead(sheet: Sheet): void {
  paintFace(sheet, 'laughing');
  paintWash(
    sheet,
    '-41,-12 -33,-34 -2,-46 28,-37 43,-13 37,2 37,2 30,-14 22,-20 22,-20 -8,-20 -28,-20',
    BLACK_HAIR,
  );
  for (const strand of HAIR_STRANDS) {
    paintStroke(sheet, strand, { ...BLACK_HAIR, width: 8, pressure: [1, 0.7, 0.05] });
  }
}

export function paintHand(sheet: Sheet, x: number, y: number): void {
  const outline = `${x - 7},${y + 6} ${x - 8},${y - 5} ${x + 2},${y - 9} ${x + 9},${y - 1} ${x + 4},${y + 8}`;
  paintShadedShape(sheet, [outline], { ...SKIN, density: 0.2, contourWidth: 2.5 });
}

/** Paints a cloth shoe along `path`, from heel to toe. */
export function paintShoe(sheet: Sheet, path: Path): void {
  paintStroke(sheet, path, {
    width: 13,
    density: 1.9,
    pressure: [0.9, 1, 0.75],
    opacity: 1,
    roughness: 0.6,
  });
}
