import { traceEllipse } from '../../drawing/brushMarks';
import { createDryLine, createFill, createLine, createOutlinedFill } from '../../drawing/pathLayer';
import { pigments } from '../../drawing/pigments';
import type { Motif } from './motif';

const SKY = 'M5 46C3 20 26 3 52 3C80 2 98 20 97 46C97 66 86 77 66 77H34C14 76 6 64 5 46Z';
const HILLS = 'M5 46L14 32L19 35L28 19L35 28L39 27L50 43L70 42L82 26L88 34L92 33L97 46Z';
const RIVER = 'M5 46H97C97 66 86 77 66 77H34C14 76 6 64 5 46Z';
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
    createDryLine(pigments.sky, 3, SKY, 0.35),
    createFill(pigments.sky, SKY, 0.85),
    createFill(pigments.slate, RIVER, 0.9),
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
