import { traceEllipse } from '../../drawing/brushMarks';
import { createFill, createLine, createOutlinedFill, createWash } from '../../drawing/pathLayer';
import { pigments } from '../../drawing/pigments';
import type { Motif } from './motif';
import { GROUND_SWEEP, SKY_SWEEP } from './sweeps';

const WALL = 'M3 67L4 38H8V41H12V38H28V41H32V38H36L38 66Z';
const TOWER = 'M11 38V30Q6 30 4 25Q12 26 15 19H25Q28 26 36 25Q34 30 29 30V38Z';
const MOON_AND_GATE =
  'M49 8C39 10 39 25 50 26Q55 26 58 22C48 24 44 15 49 8ZM13 64V54C13 46 24 46 24 54V64ZM17 30H23V35H17Z';
const FAR_LEGS = 'M50 54L52 63L57 71L60 69L57 62L58 54ZM72 50L84 53L83 62L87 63L89 50L77 44Z';
const HORSE =
  'M47 37C54 35 60 39 66 35C69 28 72 21 78 17L79 10L83 16C89 18 92 25 97 30C98 35 93 37 90 35L83 32C81 38 82 46 76 53L75 72H71L68 56Q59 58 51 55L44 62L42 72H38L38 60L41 53C37 46 40 39 47 37Z';
const MANE_AND_TAIL =
  'M80 15C70 14 68 21 63 23L66 25L60 30L64 31L60 37C70 37 73 26 80 19L86 20ZM44 38C34 32 32 44 25 48L30 48L27 55C37 53 36 43 41 43Z';
const HOOVES_AND_EYE =
  'M37.5 70H42.5V74H37ZM70.5 70H75.5L76.5 74H70.5Z' +
  traceEllipse(85.5, 24, 1.4) +
  traceEllipse(94, 31.5, 0.7);

export const frontierPassMotif: Motif = {
  washColor: pigments.violet,
  layers: [
    createWash(pigments.violet, SKY_SWEEP, 0.42),
    createFill(pigments.violet, WALL),
    createFill(pigments.indigo, TOWER),
    createFill(pigments.moon, MOON_AND_GATE),
    createWash(pigments.white, GROUND_SWEEP, 0.95),
    createOutlinedFill(pigments.wood, FAR_LEGS),
    createOutlinedFill(pigments.ochre, HORSE),
    createOutlinedFill(pigments.green, 'M52 36.5Q58 38 64 36.5L66 47Q59 51 52 48Z'),
    createLine(pigments.red, 1.4, 'M66 40Q72 46 80 44M91 25L88 33'),
    createFill(pigments.ink, MANE_AND_TAIL + HOOVES_AND_EYE),
  ],
};
