import { traceEllipse } from '../../drawing/brushMarks';
import { createDryLine, createFill, createLine, createWash } from '../../drawing/pathLayer';
import { pigments } from '../../drawing/pigments';
import type { Motif } from './motif';
import { GROUND_SWEEP, SKY_SWEEP } from './sweeps';

const FAR_PEAKS = 'M12 65L22 30L27 27L32 15L38 20L44 38L76 36L84 20L89 24L92 38L96 65Z';
const PEAK = 'M33 64L37 44L42 39L44 20L50 15L54 4L60 10L66 6L72 16L74 32L81 39L87 64Z';
const SHADOW = 'M66 6L72 16L74 32L81 39L87 64H72L69 38Z';
const CREASES = 'M50 20L48 38L43 50L42 62M71 30L76 46L77 60';
const WATERFALL = 'M57.5 8.5Q60 11 62.5 8.5C64 30 65 50 69 68H51C55 50 57 30 57.5 8.5Z';
const SPRAY =
  'M44 71C41 66 47 63 50 65C52 60 58 62 60 64C63 60 69 62 70 65C75 63 79 68 75 71Q60 75 44 71Z';
const CLOUD = 'M70 46Q76 45 77 42C79 37 85 38 86 41C91 39 94 42 94 44L99 46Q86 50 70 46Z';
const TRUNK = 'M14 74C20 64 12 58 18 44M16 60L26 55';
const NEEDLES =
  'M5 46Q7 41 12 41Q15 35 21 38Q27 38 28 42L32 45Q18 49 5 46ZM19 56Q21 51 26 51Q31 48 34 52L39 55Q28 58 19 56ZM1 59Q2 54 6 54Q11 51 13 55L17 58Q8 61 1 59ZM3 76L7 71L13 69L22 71L28 76Q15 78 3 76Z';

export const mistyPeaksMotif: Motif = {
  washColor: pigments.sky,
  layers: [
    createWash(pigments.violet, SKY_SWEEP, 0.12),
    createWash(pigments.orange, traceEllipse(20, 17, 6.5), 0.8),
    createWash(pigments.sky, FAR_PEAKS, 0.45),
    createWash(pigments.slate, PEAK, 0.92),
    createFill(pigments.ink, SHADOW, 0.25),
    createDryLine(pigments.ink, 0.8, CREASES, 0.7),
    createWash(pigments.sky, GROUND_SWEEP, 0.95),
    createFill(pigments.white, WATERFALL + SPRAY + CLOUD),
    createDryLine(pigments.sky, 0.8, 'M59.5 20L57 60M61.5 30L63.5 60'),
    createLine(pigments.wood, 2.6, TRUNK),
    createFill(pigments.pine, NEEDLES),
  ],
};
