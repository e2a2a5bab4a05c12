import { traceEllipse } from '../../drawing/brushMarks';
import { createFill, createLine, createOutlinedFill, createWash } from '../../drawing/pathLayer';
import { pigments } from '../../drawing/pigments';
import type { Motif } from './motif';
import { GROUND_SWEEP, SKY_SWEEP } from './sweeps';

const LARGE_LEAF =
  'M76 2Q82 12 80 20Q86 12 95 12Q93 22 85 26Q92 27 96 33Q85 36 76 31Q67 36 56 33Q60 27 67 26Q59 22 57 12Q66 12 72 20Q70 12 76 2Z';
const SMALL_LEAVES =
  'M86 58q-6 0 -8 -5q4 -1 7 1q-1 -6 4 -9q2 5 0 9q4 -1 7 2q-4 4 -10 2zM11 54q-5 2 -9 -2q3 -2 6 -1q-2 -4 0 -9q4 3 4 8q2 -3 6 -3q-1 6 -7 7z';
const VEINS = 'M78 41Q76 37 76 30V11M76 30L89 17M76 30L63 17M65 31L76 30L87 31';
const ANTLERS = 'M27 20Q22 13 24 5M24 13L18 10M34 20Q39 13 37 5M37 13L43 9';
const BODY =
  'M27 36C25 46 27 53 31 57L32 74H35.5L38 60Q47 62 55 59L59 74H62.5L64 56C67 52 66 48 65 46Q71 43 69 38Q65 40 62 43C54 40 44 44 39 41L36 34Z';
const FAR_LEGS = 'M38 58L41 72H44L44 58ZM51 58L51 72H54L57 58Z';
const HEAD =
  'M23 23Q30 16 38 23Q43 17 49 19Q47 27 40 27C41 34 35 40 30 40C25 40 20 34 21 27Q14 27 12 19Q19 17 23 23Z';
const SPOTS = [
  [45, 48],
  [52, 47],
  [59, 48],
  [49, 53],
  [56, 53],
]
  .map(([x, y]) => traceEllipse(x, y, 1.5))
  .join('');
const FACE =
  traceEllipse(26, 29.5, 1.5) + traceEllipse(35, 29.5, 1.5) + traceEllipse(30.3, 35, 1.7, 1.2);

export const autumnWoodsMotif: Motif = {
  washColor: pigments.orange,
  layers: [
    createWash(pigments.orange, SKY_SWEEP, 0.13),
    createWash(pigments.lime, GROUND_SWEEP, 0.7),
    createWash(pigments.red, LARGE_LEAF, 0.85),
    createFill(pigments.orange, SMALL_LEAVES),
    createLine(pigments.wood, 0.9, VEINS),
    createLine(pigments.wood, 1.9, ANTLERS),
    createOutlinedFill(pigments.wood, FAR_LEGS),
    createOutlinedFill(pigments.ochre, BODY),
    createOutlinedFill(pigments.ochre, HEAD),
    createFill(
      pigments.white,
      SPOTS + traceEllipse(30.3, 36, 4.4, 3.3) + traceEllipse(31, 47, 3, 5.5),
      0.9,
    ),
    createFill(pigments.ink, FACE),
  ],
};
