import { traceEllipse } from '../../drawing/brushMarks';
import { createFill, createLine, createOutlinedFill } from '../../drawing/pathLayer';
import { pigments } from '../../drawing/pigments';
import type { Motif } from './motif';

const GROUND = 'M4 74C18 66 44 67 62 68C78 68 92 70 97 75C70 80 24 80 4 74Z';
const LARGE_LEAF =
  'M76 2L80 13L84 10L83 18L96 14L92 22L97 24L85 30L88 36L76 33L65 37L67 30L55 25L60 22L56 14L69 18L68 10L72 13Z';
const SMALL_LEAVES =
  'M90 46l1 5l6 -1l-4 5l3 4l-6 -1l-3 5l-1 -6l-6 -2l6 -2ZM8 46l2 4l4 -1l-2 4l2 3l-5 0l-2 4l-1 -5l-4 -2l5 -2Z';
const VEINS = 'M76 41V12M76 30L89 20M76 30L63 20';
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
    createFill(pigments.lime, GROUND, 0.8),
    createFill(pigments.red, LARGE_LEAF),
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
