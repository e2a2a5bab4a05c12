import { traceEllipse } from '../../drawing/brushMarks';
import { createDryLine, createFill, createLine, createOutlinedFill } from '../../drawing/pathLayer';
import { pigments } from '../../drawing/pigments';
import type { Motif } from './motif';

const SKY = 'M4 46C3 20 24 4 52 4C80 3 98 20 97 46C97 66 86 77 66 77H34C14 76 5 64 4 46Z';
const RIVER = 'M5 54H96C94 68 84 77 66 77H34C16 76 7 67 5 54Z';
const BRIDGE = 'M40 55C52 50 54 35 69 35C83 35 86 49 97 53V55H80C79 41 59 41 58 55Z';
const RAILING_AND_POLE =
  'M48 46C55 36 60 30 69 30C78 30 83 36 90 45M54 38V43M63 31V36M75 31V36M84 38V43M17 60V26Q18 12 33 14V19';
const REFLECTIONS = 'M63 60H77M66 64H80M65 68H73M30 19.5H36M30 37.5H36M33 38V44';
const CANOPY = 'M20 64C19 54 23 50 29 50H38C44 50 46 56 45 65Z';
const HULL = 'M8 58Q32 67 59 59C54 69 48 71 41 71H25C17 70 11 65 8 58Z';

export const nightMooringMotif: Motif = {
  washColor: pigments.teal,
  layers: [
    createDryLine(pigments.teal, 3, SKY, 0.28),
    createFill(pigments.teal, SKY, 0.85),
    createFill(pigments.ink, RIVER, 0.3),
    createFill(pigments.moon, traceEllipse(33, 28.5, 15) + traceEllipse(70, 17, 10), 0.25),
    createOutlinedFill(pigments.stone, BRIDGE),
    createLine(pigments.ink, 1.2, RAILING_AND_POLE),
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
