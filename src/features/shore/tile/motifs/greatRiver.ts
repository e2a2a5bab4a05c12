import { traceEllipse } from '../../drawing/brushMarks';
import { createFill, createLine, createOutlinedFill } from '../../drawing/pathLayer';
import { pigments } from '../../drawing/pigments';
import type { Motif } from './motif';

const WALLS = 'M25 20H41V31H25ZM22 35H44V46H22ZM19 50H47V63H19Z';
const COLUMNS =
  'M27 22V29M33 22V29M39 22V29M24 38V44M30 38V44M36 38V44M42 38V44M21 53V62M29 53V62M37 53V62M45 53V62';
const ROOFS =
  'M33 3V8Q28 18 17 16Q20 22 25 22H41Q46 22 49 16Q38 18 33 8Z' +
  'M25 29Q21 33 13 31Q16 38 22 37H44Q50 38 53 31Q45 33 41 29Z' +
  'M22 44Q18 48 9 46Q12 53 19 52H47Q54 53 57 46Q48 48 44 44Z';
const FAR_WATER = 'M46 53Q72 49 97 53L96 68H46Z';
const WAVES =
  'M2 70C10 70 12 65 20 66C28 67 30 71 40 68C48 66 50 57 60 58C56 62 59 67 66 66C74 65 76 55 87 57C82 61 87 68 98 66C97 76 80 78 52 78C28 78 6 78 2 70Z';
const FOAM = 'M42 71C50 70 51 62 56 61M68 70C76 68 77 61 82 60M12 72Q20 68 30 73M62 47H88M68 51H82';
const BIRDS = 'M58 16q3 -2 5 1q2 -3 5 -2M72 9q2.5 -2 4 1q2 -3 4 -2';

export const greatRiverMotif: Motif = {
  washColor: pigments.orange,
  layers: [
    createFill(pigments.gold, traceEllipse(75, 36, 20), 0.3),
    createFill(pigments.red, traceEllipse(75, 36, 11.5), 0.9),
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
