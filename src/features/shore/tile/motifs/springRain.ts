import { traceEllipse, traceRosette } from '../../drawing/brushMarks';
import { createFill, createLine, createOutlinedFill, createWash } from '../../drawing/pathLayer';
import { pigments } from '../../drawing/pigments';
import type { Motif } from './motif';
import { SKY_SWEEP } from './sweeps';

const RAIN =
  'M16 8l-2 7M30 3l-2 7M8 26l-2 7M25 20l-2 7M80 4l-2 7M93 10l-2 7M41 10l-1.5 5M60 70l-2 7M40 72l-1.5 5';
const BRANCH =
  'M2 72C20 60 38 60 56 60C70 59 80 52 86 38L87.5 39C86 46 84 50 81 54L97 60L78 57C70 63 62 64 54 64C36 65 20 66 4 77Z';
const BIRD =
  'M47 25C47 11 68 10 69 24C74 42 64 54 51 54C44 54 39 52 35 49L18 54L21 49L16 47C30 43 42 36 47 25Z';
const BREAST = 'M68.5 26C72 42 63 53.5 51 53.5C56 47 57 40 57 33C59 28 64 29 68.5 26Z';
const WING = 'M52 34C55 44 44 50 31 46C39 42 43 33 52 34Z';
const BEAK_AND_EYE = 'M68 19.5L75 18L71 22L75 24L69 24.5Z' + traceEllipse(62, 21.5, 1.7);
const FLOWERS = [
  [15, 60, 8],
  [86, 35, 8],
  [76, 63, 7],
  [30, 69, 6],
  [93, 56, 5],
];

export const springRainMotif: Motif = {
  washColor: pigments.pink,
  layers: [
    createWash(pigments.sky, SKY_SWEEP, 0.18),
    createLine(pigments.sky, 1.2, RAIN),
    createFill(pigments.wood, BRANCH),
    createLine(pigments.ink, 1.1, 'M49 54L50 61M56 53L56 60'),
    createOutlinedFill(pigments.blue, BIRD),
    createFill(pigments.gold, BREAST),
    createFill(pigments.orange, 'M68.5 28C70 36 68 42 64 46C60 42 58 36 59 31Z', 0.7),
    createFill(pigments.indigo, WING),
    createFill(pigments.white, 'M57 22C58 17 66 17 68 22L68.5 28Q60 30 57 22Z'),
    createFill(pigments.ink, BEAK_AND_EYE),
    createFill(pigments.pink, FLOWERS.map(([x, y, radius]) => traceRosette(x, y, radius)).join('')),
    createFill(
      pigments.moon,
      FLOWERS.map(([x, y, radius]) => traceEllipse(x, y, radius / 4)).join(''),
    ),
  ],
};
