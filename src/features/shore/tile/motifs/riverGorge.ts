import {
  createDryLine,
  createFill,
  createLine,
  createOutlinedFill,
  createWash,
} from '../../drawing/pathLayer';
import { pigments } from '../../drawing/pigments';
import type { Motif } from './motif';
import { GROUND_SWEEP, SKY_SWEEP } from './sweeps';

const CLIFFS =
  'M2 68L3 26L7 20L8 8L15 4L21 10L22 26L27 33L27 48L33 68ZM98 68L97 22L92 14L85 18L83 32L78 38L78 52L72 68Z';
const CLIFF_SHADOWS =
  'M15 4L21 10L22 26L27 33L27 48L33 68H18L20 48L15 36L17 20ZM92 14L85 18L83 32L78 38L78 52L72 68H85L85 46L90 36Z';
const CREASES = 'M11 14L10 30L7 42M14 42L11 60M22 36L23 56M93 28L93 44L90 60';
const SAIL = 'M42 15L60 9C68 22 70 40 68 55L38 54C42 42 43 28 42 15Z';
const RIGGING = 'M52 4V62M42.5 25L64.5 21M42 35L67.5 33M40.5 45L68.5 44';
const HULL = 'M26 57Q52 66 80 56C75 67 68 70 60 70H44C36 70 30 65 26 57Z';

export const riverGorgeMotif: Motif = {
  washColor: pigments.jade,
  layers: [
    createWash(pigments.blush, SKY_SWEEP, 0.3),
    createWash(pigments.jade, CLIFFS, 0.8),
    createFill(pigments.pine, CLIFF_SHADOWS, 0.55),
    createDryLine(pigments.pine, 0.9, CREASES),
    createWash(pigments.jade, GROUND_SWEEP, 0.8),
    createOutlinedFill(pigments.red, SAIL + 'M52 3L43 5L52 8Z'),
    createFill(pigments.orange, 'M43 15.5L52 12.5V54L39 53.5C43 42 44 28 43 15.5Z', 0.6),
    createLine(pigments.ink, 0.9, RIGGING),
    createOutlinedFill(pigments.ochre, HULL),
    createLine(pigments.white, 1.2, 'M24 69Q50 74 80 69M40 75H62'),
  ],
};
