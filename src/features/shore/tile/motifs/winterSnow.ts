import { traceEllipse } from '../../drawing/brushMarks';
import { createFill, createLine, createOutlinedFill, createWash } from '../../drawing/pathLayer';
import { pigments } from '../../drawing/pigments';
import type { Motif } from './motif';
import { SKY_SWEEP } from './sweeps';

const HILLS =
  'M7 46Q12 40 15 32L20 35Q24 28 28 21Q32 24 35 29L39 28Q44 40 52 45Q30 48 7 46ZM68 45Q77 38 82 27L87 35L91 34L96 45Q82 47 68 45Z';
const RIVER = 'M3 46Q50 44 99 45Q96 67 76 73Q52 79 30 74.5Q4 70 3 46Z';
const CAPE = 'M54 39H68C74 46 77 54 78 63H45C46 54 49 45 54 39Z';
const ROD_AND_STRAW = 'M52 53Q36 36 19 38V64M56 49L53 59M62 51V60M68 48L71 59';
const HAT_AND_BEARD =
  'M45 33Q55 27 61 18Q67 27 77 33Q61 37 45 33ZM55 41Q60 43 65 41Q64 48 59 51Q56 47 55 41Z';
const HULL = 'M29 56Q60 66 93 55C88 67 79 70 70 70H50C41 70 33 65 29 56Z';
const SNOWFLAKES = [
  [22, 17],
  [38, 11],
  [47, 21],
  [56, 9],
  [72, 13],
  [82, 20],
  [12, 54],
  [27, 50],
  [87, 50],
  [30, 70],
]
  .map(([x, y]) => traceEllipse(x, y, 1.4))
  .join('');

export const winterSnowMotif: Motif = {
  washColor: pigments.slate,
  layers: [
    createWash(pigments.sky, SKY_SWEEP, 0.85),
    createFill(pigments.slate, RIVER, 0.7),
    createFill(pigments.white, HILLS + SNOWFLAKES),
    createOutlinedFill(pigments.straw, CAPE),
    createLine(pigments.ink, 0.8, ROD_AND_STRAW),
    createOutlinedFill(pigments.skin, traceEllipse(60.5, 37.5, 7, 6.5)),
    createOutlinedFill(pigments.white, HAT_AND_BEARD),
    createFill(pigments.ink, traceEllipse(57, 38, 0.9) + traceEllipse(62.5, 38, 0.9)),
    createOutlinedFill(pigments.wood, HULL),
    createFill(pigments.red, traceEllipse(19, 63, 1.9)),
  ],
};
