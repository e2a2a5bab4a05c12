import { traceEllipse } from '../../drawing/brushMarks';
import { createFill, createLine, createOutlinedFill, createWash } from '../../drawing/pathLayer';
import { pigments } from '../../drawing/pigments';
import type { Motif } from './motif';
import { SKY_SWEEP } from './sweeps';

const RIVER = 'M4 55H96Q92 67 76 73Q52 79 30 74.5Q10 70 4 55Z';
const BRIDGE = 'M40 55C52 50 54 35 69 35C83 35 86 49 94 55H80C79 41 59 41 58 55Z';
const RAILING_AND_POLE =
  'M48 46C55 36 60 30 69 30C78 30 83 36 90 45M54 38V43M63 31V36M75 31V36M84 38V43M27 62Q26 54 31 50M17 60V26Q18 12 33 14V19';
const REFLECTIONS = 'M63 60H77M66 64H80M65 68H73M30 19.5H36M30 37.5H36M33 38V44';
const CANOPY = 'M20 64C19 54 23 50 29 50H38C44 50 46 56 45 65Z';
const HULL = 'M8 58Q32 67 59 59C54 69 48 71 41 71H25C17 70 11 65 8 58Z';

export const nightMooringMotif: Motif = {
  washColor: pigments.teal,
  layers: [
    createWash(pigments.teal, SKY_SWEEP, 0.8),
    createFill(pigments.ink, RIVER, 0.25),
    createFill(pigments.moon, traceEllipse(33, 28.5, 15) + traceEllipse(70, 17, 10), 0.25),
    createOutlinedFill(pigments.stone, BRIDGE),
    createLine(pigments.ink, 1, RAILING_AND_POLE),
    createOutlinedFill(pigments.red, traceEllipse(33, 28.5, 10, 8.8)),
    createFill(pigments.orange, traceEllipse(33, 28.5, 6, 8.2)),
    createOutlinedFill(pigments.straw, CANOPY),
    createFill(
      pigments.moon,
      traceEllipse(70, 17, 7) + traceEllipse(33, 28.5, 2.4, 7) + traceEllipse(38.5, 59, 4, 6.5),
    ),
    createOutlinedFill(pigments.wood, HULL),
    createLine(pigments.gold, 1.5, REFLECTIONS),
  ],
};
