import { traceEllipse } from '../../drawing/brushMarks';
import { createDryLine, createFill, createLine, createOutlinedFill } from '../../drawing/pathLayer';
import { pigments } from '../../drawing/pigments';
import type { Motif } from './motif';

const SKY = 'M12 44C8 20 30 3 56 3C82 2 98 20 97 44C97 62 92 74 78 76H28C16 72 13 58 12 44Z';
const HILLS =
  'M14 62L22 53L28 57L36 50L48 61L58 57L68 62L82 50L89 56L95 54C93 68 88 75 78 76H28C20 74 16 68 14 62Z';
const STARS =
  'M30 13l1 3l3 1l-3 1l-1 3l-1 -3l-3 -1l3 -1ZM89 36l.8 2.2l2.2 .8l-2.2 .8l-.8 2.2l-.8 -2.2l-2.2 -.8l2.2 -.8Z';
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
    createDryLine(pigments.indigo, 3, SKY, 0.25),
    createFill(pigments.indigo, SKY, 0.82),
    createFill(pigments.white, traceEllipse(63, 27, 22), 0.18),
    createFill(pigments.moon, traceEllipse(63, 27, 17.5) + STARS),
    createFill(pigments.gold, traceEllipse(57, 22, 4.5) + traceEllipse(69, 30, 3), 0.4),
    createFill(pigments.white, CLOUD, 0.85),
    createFill(pigments.ink, HILLS, 0.42),
    createLine(pigments.moon, 1.2, REFLECTION),
    createOutlinedFill(pigments.white, ROBE),
    createOutlinedFill(pigments.skin, HEAD),
    createLine(pigments.red, 1.2, 'M25 61Q32 63 38 61M33 62L32 71M34 46.3L35.6 46'),
    createFill(pigments.ink, HAT + EYES),
  ],
};
