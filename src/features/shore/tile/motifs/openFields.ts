import { traceEllipse } from '../../drawing/brushMarks';
import { createFill, createLine, createOutlinedFill, createWash } from '../../drawing/pathLayer';
import { pigments } from '../../drawing/pigments';
import type { Motif } from './motif';
import { GROUND_SWEEP } from './sweeps';

const BODY =
  'M34 33C46 27 62 30 72 31C84 33 85 46 81 56L80 72H73L71 60Q60 63 50 60L48 72H41L38 57C31 52 30 42 34 33Z';
const FAR_LEGS = 'M51 58L53 70H58L59 58ZM64 58L64 70H69L72 58Z';
const HORNS =
  'M19 26C11 24 9 17 12 11C14 18 18 19 23 21ZM37 26C45 24 47 17 44 11C42 18 38 19 33 21Z';
const HEAD =
  'M16 29C19 17 37 17 40 29Q47 25 51 30Q47 36 41 35C42 46 36 51 28 51C20 51 14 46 15 35Q9 36 5 30Q9 25 16 29Z';
const FACE =
  traceEllipse(22, 34, 1.8) +
  traceEllipse(34, 34, 1.8) +
  traceEllipse(24.5, 43.5, 0.9) +
  traceEllipse(31.5, 43.5, 0.9);
const HOOVES_AND_TUFT =
  'M40.5 69H48.5L48 73H41ZM72.5 69H80.5L80 73H73ZM90 48Q96 53 92 60Q86 55 90 48Z';
const GRASS = 'M12 73Q12 66 8 62M14 73Q15 64 19 60M28 76L26 70M30 76L33 69M88 75L87 68M90 75L95 67';

export const openFieldsMotif: Motif = {
  washColor: pigments.gold,
  layers: [
    createWash(pigments.gold, traceEllipse(80, 15, 10), 0.8),
    createWash(pigments.lime, GROUND_SWEEP, 0.8),
    createOutlinedFill(pigments.ochre, FAR_LEGS),
    createOutlinedFill(pigments.straw, BODY),
    createFill(
      pigments.ochre,
      'M44 31C56 28 64 31 72 31.5C80 33 83 40 82 47C72 36 60 46 44 37Z',
      0.6,
    ),
    createOutlinedFill(pigments.red, 'M24 59Q24 50 28 50Q32 50 33 59Z'),
    createOutlinedFill(pigments.white, HORNS),
    createOutlinedFill(pigments.straw, HEAD),
    createOutlinedFill(pigments.skin, traceEllipse(28, 45, 10, 6.5)),
    createFill(pigments.pink, traceEllipse(18.5, 38, 2.2) + traceEllipse(37.5, 38, 2.2), 0.5),
    createFill(pigments.ink, FACE + HOOVES_AND_TUFT),
    createLine(pigments.ink, 1, 'M25 47.5Q28 49.5 31 47.5M81 38Q90 39 90 50'),
    createLine(pigments.green, 1.2, GRASS),
  ],
};
