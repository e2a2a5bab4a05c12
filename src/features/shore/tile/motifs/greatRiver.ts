import { traceEllipse } from '../../drawing/brushMarks';
import { createFill, createLine, createOutlinedFill, createWash } from '../../drawing/pathLayer';
import { pigments } from '../../drawing/pigments';
import type { Motif } from './motif';
import { SKY_SWEEP } from './sweeps';

const WALLS = 'M25 20H41V31H25ZM22 35H44V46H22ZM19 50H47V63H19Z';
const COLUMNS =
  'M27 22V29M33 22V29M39 22V29M24 38V44M30 38V44M36 38V44M42 38V44M21 53V62M29 53V62M37 53V62M45 53V62';
const ROOFS =
  'M33 3V8Q28 18 17 16Q20 22 25 22H41Q46 22 49 16Q38 18 33 8Z' +
  'M25 29Q21 33 13 31Q16 38 22 37H44Q50 38 53 31Q45 33 41 29Z' +
  'M22 44Q18 48 9 46Q12 53 19 52H47Q54 53 57 46Q48 48 44 44Z';
const FAR_WATER = 'M46 52Q72 48 96 51L88 54L99 56L92 59L97 62L92 68H46Z';
const WAVES =
  'M2 70C10 70 12 65 20 66C28 67 30 71 40 68C48 66 50 57 60 58C56 62 59 67 66 66C74 65 76 55 87 57C82 61 87 68 99 67L90 71L95 73L76 75L81 77Q50 80 22 77L28 75L7 74L12 72Z';
const FOAM = 'M42 71C50 70 51 62 56 61M68 70C76 68 77 61 82 60M12 72Q20 68 30 73M66 53H82';
const BIRDS = 'M58 16q3 -2 5 1q2 -3 5 -2M72 9q2.5 -2 4 1q2 -3 4 -2';

export const greatRiverMotif: Motif = {
  washColor: pigments.orange,
  layers: [
    createWash(pigments.gold, SKY_SWEEP, 0.25),
    createWash(pigments.red, traceEllipse(76, 36, 11), 0.8),
    createFill(pigments.sky, FAR_WATER, 0.8),
    createOutlinedFill(pigments.white, WALLS),
    createLine(pigments.red, 2.2, COLUMNS),
    createOutlinedFill(pigments.gold, ROOFS),
    createOutlinedFill(pigments.stone, 'M14 62H50L52 72H11Z'),
    createFill(pigments.blue, WAVES),
    createLine(pigments.white, 1.1, FOAM),
    createLine(pigments.ink, 0.9, BIRDS),
  ],
};
