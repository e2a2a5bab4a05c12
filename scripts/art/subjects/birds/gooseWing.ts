import { LEAF_PRESSURE, paintStroke, paintWash } from '../../engine/brush';
import { INDIGO, OCHRE, mixPigments } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import { CONTOUR, SHADE, WHITE_FILL } from '../../techniques/markStyles';

export const FEATHER_CONTOUR = {
  ...CONTOUR,
  width: 11,
  density: 1.25,
  dryness: [0.05, 0.33, 0.45],
};
export const FEATHER_SHADE = { ...SHADE, pigment: mixPigments(INDIGO, OCHRE, 0.36), density: 0.18 };

interface WingShape {
  leadingEdge: string;
  /** Consecutive paths, each around the tip of one flight feather. */
  featherTips: readonly string[];
  /** Paths from the notch between two feathers towards the shoulder. */
  featherGaps: readonly string[];
  coverts: readonly string[];
}

const FOLDED_WING: WingShape = {
  leadingEdge: '-52,-108 10,-122 90,-112 166,-122',
  featherTips: [
    '166,-122 158,-98 130,-84',
    '130,-84 150,-80 132,-58 102,-52',
    '102,-52 114,-44 76,-22 10,-16 -52,-36 -80,-80',
  ],
  featherGaps: ['130,-84 90,-78 40,-84', '102,-52 64,-48 16,-56'],
  coverts: ['-8,-100 8,-90 -2,-76', '-24,-76 -8,-64 -20,-52'],
};

const RAISED_WING: WingShape = {
  leadingEdge: '-34,-14 -42,-84 -14,-164 44,-226 112,-262',
  featherTips: [
    '112,-262 118,-238 88,-198',
    '88,-198 136,-208 138,-184 98,-154',
    '98,-154 140,-150 136,-128 96,-108',
    '96,-108 128,-94 118,-74 84,-64',
    '84,-64 102,-44 82,-22 40,4',
  ],
  featherGaps: [
    '88,-198 62,-176 34,-146',
    '98,-154 70,-138 40,-118',
    '96,-108 70,-98 42,-86',
    '84,-64 62,-60 38,-54',
  ],
  coverts: ['-6,-132 16,-134 16,-110', '4,-100 26,-96 18,-74', '4,-64 22,-56 12,-36'],
};

const SCRATCHING_WING: WingShape = {
  leadingEdge: '92,-84 120,-170 100,-280 40,-364 -34,-396',
  featherTips: [
    '-34,-396 -38,-374 0,-346',
    '0,-346 -42,-354 -40,-330 6,-304',
    '6,-304 -22,-302 -12,-280 24,-260',
    '24,-260 24,-204 0,-144 -30,-96',
  ],
  featherGaps: ['0,-346 36,-318 64,-276', '6,-304 34,-282 56,-248'],
  coverts: ['52,-206 70,-218 80,-198', '34,-160 52,-172 62,-152'],
};

function paintWing(sheet: Sheet, shape: WingShape): void {
  const mask = paintWash(sheet, [shape.leadingEdge, ...shape.featherTips].join(' '), WHITE_FILL);
  for (const gap of shape.featherGaps) {
    paintStroke(sheet, gap, {
      width: 44,
      pigment: INDIGO,
      density: 0.13,
      pressure: [1, 0.9, 0.4],
      load: [1.5, 1, 0.3],
      dryness: [0.05, 0.3, 0.6],
      side: -0.7,
      bleed: 4,
      softness: 0.45,
      mask,
    });
    paintStroke(sheet, gap, { ...FEATHER_CONTOUR, width: 6, pressure: [1, 0.7, 0.05] });
  }
  paintStroke(sheet, shape.leadingEdge, { ...FEATHER_CONTOUR, width: 8, pressure: [0.1, 1, 0.5] });
  for (const tip of shape.featherTips) {
    paintStroke(sheet, tip, {
      ...FEATHER_CONTOUR,
      width: 7,
      dryness: 0.2,
      pressure: [0.4, 1, 0.4],
    });
  }
  for (const covert of shape.coverts) {
    paintStroke(sheet, covert, { width: 4, density: 0.4, pressure: LEAF_PRESSURE });
  }
}

/** Paints the wing in the coordinates of the goose's body. */
export function paintFoldedWing(sheet: Sheet): void {
  paintWing(sheet, FOLDED_WING);
}

/** Paints a spread wing from the shoulder at the origin to its tip at (112, -262). */
export function paintRaisedWing(sheet: Sheet): void {
  paintWing(sheet, RAISED_WING);
}

/** Paints a wing that reaches the back of the head, in the coordinates of the goose's body. */
export function paintScratchingWing(sheet: Sheet): void {
  paintWing(sheet, SCRATCHING_WING);
}
