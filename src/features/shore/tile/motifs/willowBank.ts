import { traceEllipse, traceRosette } from '../../drawing/brushMarks';
import { createFill, createLine, createOutlinedFill, createWash } from '../../drawing/pathLayer';
import { pigments } from '../../drawing/pigments';
import type { Motif } from './motif';
import { GROUND_SWEEP, SKY_SWEEP } from './sweeps';

const TRUNK = 'M14 73C21 58 14 44 20 28L15 17L22 24L30 13L24 30C21 44 28 58 25 73Z';
const BRANCHES =
  'M20 12Q5 14 5 52M21 16Q11 24 11 58M22 10Q42 4 44 54M25 14Q38 18 37 60M24 20Q31 28 30 52';
const LEAF_PAIR = 'q-3.4 2 -3 6q2.6 -2 3 -6q.4 5 3 7q.6 -4 -3 -7z';
const LEAVES = [
  '12 16',
  '8 25',
  '6 35',
  '5 46',
  '14 28',
  '12 39',
  '11 51',
  '30 11',
  '37 17',
  '41 27',
  '43 38',
  '44 49',
  '34 29',
  '36 41',
  '37 54',
  '29 35',
  '30 46',
]
  .map((origin) => `M${origin}${LEAF_PAIR}`)
  .join('');
const KITE =
  'M73 12C80 10 91 13 98 22C92 31 84 32 79 31L83 52L72 39L60 50L66 30C60 30 53 27 49 18C57 10 66 10 73 12Z';
const WING_PANELS = 'M54 19Q60 14 66 16L65 26Q58 26 54 19ZM93 22Q88 16 81 17L80 27Q88 28 93 22Z';
const HEAD = traceEllipse(73.5, 11, 7);
const FACE_AND_BREAST = traceEllipse(73.5, 12, 5, 4.2) + traceEllipse(72.5, 26.5, 4.6, 8);
const EYES = traceEllipse(71.4, 11, 1) + traceEllipse(75.8, 11.3, 1);
const ORNAMENTS =
  traceEllipse(61, 20.5, 2.2) + traceEllipse(85.5, 22, 2.2) + 'M71.8 13.2H75.2L73.4 16.5Z';

export const willowBankMotif: Motif = {
  washColor: pigments.lime,
  layers: [
    createWash(pigments.jade, SKY_SWEEP, 0.13),
    createWash(pigments.lime, GROUND_SWEEP, 0.75),
    createLine(pigments.lime, 6, BRANCHES, 0.45),
    createFill(pigments.wood, TRUNK),
    createLine(pigments.green, 0.5, BRANCHES),
    createFill(pigments.green, LEAVES, 0.9),
    createLine(pigments.ink, 0.6, 'M72 36C72 58 50 66 25 62'),
    createOutlinedFill(pigments.indigo, KITE + HEAD),
    createFill(pigments.white, FACE_AND_BREAST),
    createFill(pigments.red, WING_PANELS + traceRosette(72.5, 27, 3.4)),
    createFill(pigments.gold, ORNAMENTS),
    createFill(pigments.ink, EYES),
  ],
};
