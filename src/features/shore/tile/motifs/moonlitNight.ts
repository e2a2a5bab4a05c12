import { traceEllipse } from '../../drawing/brushMarks';
import { createFill, createLine, createOutlinedFill, createWash } from '../../drawing/pathLayer';
import { pigments } from '../../drawing/pigments';
import type { Motif } from './motif';
import { SKY_SWEEP } from './sweeps';

const HILLS =
  'M8 62Q16 56 20 51L28 57L38 52Q44 60 50 60L57 55Q63 60 69 59Q76 56 80 50Q86 57 94 60Q50 67 8 62Z';
const STARS =
  'M31 16l1 3l3 1l-3 1l-1 3l-1 -3l-3 -1l3 -1ZM89 36l.8 2.2l2.2 .8l-2.2 .8l-.8 2.2l-.8 -2.2l-2.2 -.8l2.2 -.8Z';
const REFLECTION = 'M57 66H74M62 70H78M59 73.5H69';
const CLOUD = 'M58 45Q66 44 68 41C69 36 76 36 78 40C82 38 86 41 86 44L93 46Q76 49 58 45Z';
const ROBE = 'M21 77C24 66 22 55 29 50H35L46 43C49 50 46 57 39 59L41 77Q31 79 21 77Z';
const HEAD = traceEllipse(32, 43, 7.5) + traceEllipse(47.5, 42, 2);
const HAT =
  'M24 45C22 38 25 35 27 35C24 28 33 26 33 34Q37 35 38 38Q29 38 27 45ZM25 38Q19 37 15 44Q21 43 25 38Z';
const EYES = traceEllipse(32.5, 42.5, 0.9) + traceEllipse(37, 41.8, 0.9);

export const moonlitNightMotif: Motif = {
  washColor: pigments.blue,
  layers: [
    createWash(pigments.indigo, SKY_SWEEP, 0.85),
    createFill(pigments.white, traceEllipse(63, 27, 22), 0.18),
    createFill(pigments.moon, traceEllipse(63, 27, 17.5) + STARS),
    createFill(pigments.gold, traceEllipse(57, 22, 4.5) + traceEllipse(69, 30, 3), 0.4),
    createFill(pigments.white, CLOUD, 0.85),
    createFill(pigments.ink, HILLS, 0.42),
    createLine(pigments.moon, 1.2, REFLECTION),
    createOutlinedFill(pigments.white, ROBE),
    createOutlinedFill(pigments.skin, HEAD),
    createLine(
      pigments.red,
      1,
      'M25 61Q32 63 38 61M33 62L32 71M33.6 46Q35 47 36.2 45.6M30 51L34 56L36 52',
    ),
    createFill(pigments.ink, HAT + EYES),
  ],
};
