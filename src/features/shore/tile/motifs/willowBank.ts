import { traceEllipse, traceRosette } from '../../drawing/brushMarks';
import { createDryLine, createFill, createLine, createOutlinedFill } from '../../drawing/pathLayer';
import { pigments } from '../../drawing/pigments';
import type { Motif } from './motif';

const BANK = 'M1 75C8 64 30 64 46 69C60 72 76 72 90 76C60 80 20 80 1 75Z';
const CROWN = 'M3 48C0 24 8 6 24 5C40 4 48 24 46 50C40 44 36 54 30 46C22 40 12 56 3 48Z';
const TRUNK = 'M14 73C21 58 14 44 20 28L15 17L22 24L30 13L24 30C21 44 28 58 25 73Z';
const BRANCHES =
  'M20 12Q5 14 5 52M21 16Q11 24 11 58M22 10Q42 4 44 54M25 14Q38 18 37 60M24 20Q31 28 30 52';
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
    createFill(pigments.lime, BANK, 0.85),
    createFill(pigments.lime, CROWN, 0.45),
    createFill(pigments.wood, TRUNK),
    createLine(pigments.green, 0.5, BRANCHES),
    createDryLine(pigments.green, 1.8, BRANCHES, 0.8),
    createLine(pigments.ink, 0.6, 'M72 36C72 58 60 66 46 70'),
    createOutlinedFill(pigments.indigo, KITE + HEAD),
    createFill(pigments.white, FACE_AND_BREAST),
    createFill(pigments.red, WING_PANELS + traceRosette(72.5, 27, 3.4)),
    createFill(pigments.gold, ORNAMENTS),
    createFill(pigments.ink, EYES),
  ],
};
