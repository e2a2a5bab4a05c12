import { paintDot, paintStroke, paintWash } from '../../engine/brush';
import { INDIGO, INK, VERMILION, WHITE, mixPigments } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import type { StrokeOptions } from '../../engine/style';

const FEATHER: StrokeOptions = {
  pigment: mixPigments(INK, INDIGO, 0.2),
  density: 1.6,
  pressure: [0.7, 1, 0.6, 0.03],
  dryness: [0, 0.25, 0.5],
  side: 0.4,
  streak: 0.6,
  bleed: 3,
  halo: 0.15,
};

function paintBody(sheet: Sheet): void {
  paintWash(sheet, '-44,0 -20,19 16,17 48,2 0,-8', { pigment: WHITE, opacity: 1 });
  paintStroke(sheet, '-36,11 -12,21 18,16 48,3', { width: 2.5, density: 0.7 });
  paintStroke(sheet, '-26,-5 10,-5 56,2', {
    ...FEATHER,
    width: 23,
    pressure: [0.8, 1, 0.7, 0.3],
    dryness: 0.1,
  });
  for (const tailFeather of ['44,0 80,-6 124,-22', '44,2 78,12 118,20']) {
    paintStroke(sheet, tailFeather, { ...FEATHER, width: 9 });
  }
}

function paintHead(sheet: Sheet): void {
  paintDot(sheet, -40, 6, 11, {
    aspect: 0.7,
    pigment: VERMILION,
    density: 0.8,
    bleed: 2,
    softness: 1,
  });
  paintStroke(sheet, '-44,-6 -32,-7', { ...FEATHER, width: 22, pressure: [0.8, 1], dryness: 0 });
  paintStroke(sheet, '-52,-4 -67,-2', { ...FEATHER, width: 6 });
  paintDot(sheet, -44, -6, 3.6, { pigment: WHITE, opacity: 1, roughness: 0 });
  paintDot(sheet, -44.5, -6, 2, { density: 2.5, roughness: 0 });
}

function paintFarWing(sheet: Sheet): void {
  paintStroke(sheet, '-8,6 0,42 48,84', { ...FEATHER, width: 24, density: 0.85 });
}

function paintNearWing(sheet: Sheet): void {
  paintStroke(sheet, '-14,-8 -6,-48 62,-98', { ...FEATHER, width: 22 });
  for (const feather of ['-6,-14 22,-20', '-6,-24 30,-37', '-6,-34 38,-54', '-6,-44 46,-71']) {
    paintStroke(sheet, feather, { ...FEATHER, width: 14, density: 0.7 });
  }
}

/** Paints a swallow, 190 px long, that flies left. The origin is the centre of its body. */
export function paintSwallow(sheet: Sheet): void {
  paintFarWing(sheet);
  paintBody(sheet);
  paintHead(sheet);
  paintNearWing(sheet);
}
