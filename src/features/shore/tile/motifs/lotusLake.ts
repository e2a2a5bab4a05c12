import { traceEllipse } from '../../drawing/brushMarks';
import { createFill, createLine, createOutlinedFill, createWash } from '../../drawing/pathLayer';
import { pigments } from '../../drawing/pigments';
import type { Motif } from './motif';
import { GROUND_SWEEP } from './sweeps';

const LEAF = 'M3 63C2 56 12 53 20 55C30 54 37 59 34 64L22 62L29 68C20 72 5 70 3 63Z';
const STEM_AND_VEINS = 'M20 42Q17 52 19 61M19 61L8 60M19 61L12 67M19 61L28 57';
const OUTER_PETALS =
  'M20 44C10 46 4 40 2 33C10 32 17 36 20 44C22 36 30 32 38 33C36 41 29 46 20 44ZM20 44C9 40 7 30 9 22C17 25 21 34 20 44C19 34 23 25 31 22C33 31 30 41 20 44Z';
const INNER_PETAL = 'M20 44C12 37 14 25 20 18C26 25 28 37 20 44Z';
const BEAK = 'M51 10.5Q45 10 41 9Q41 13 47 14L42 15.5Q45 19 52 18Z';
const GOOSE =
  'M49 13C49 3 64 2 65 14C66 24 58 32 61 41C70 37 82 44 95 34C97 54 88 68 71 68H61C45 66 43 53 48 41C51 33 56 27 54 21C51 20 49 17 49 13Z';
const BELLY = 'M47 52C54 66 84 68 94 46C91 61 83 67.5 71 67.5H61C51 66 47 60 47 52Z';
const WING = 'M60 50C64 62 82 61 88 45M68 51Q77 52 83 46M70 56Q77 56 81 53';
const RIPPLES = 'M40 67Q66 72 94 65M52 73Q68 75 82 72';

export const lotusLakeMotif: Motif = {
  washColor: pigments.jade,
  layers: [
    createWash(pigments.jade, GROUND_SWEEP, 0.65),
    createWash(pigments.green, LEAF, 0.85),
    createLine(pigments.pine, 1, STEM_AND_VEINS),
    createWash(pigments.pink, OUTER_PETALS, 0.78),
    createFill(pigments.blush, INNER_PETAL),
    createOutlinedFill(pigments.orange, BEAK),
    createOutlinedFill(pigments.white, GOOSE),
    createFill(pigments.sky, BELLY, 0.3),
    createLine(pigments.slate, 1, WING),
    createFill(pigments.blush, traceEllipse(59.5, 16.5, 2.6)),
    createFill(pigments.ink, traceEllipse(55.5, 11.5, 1.5)),
    createLine(pigments.white, 1.2, RIPPLES),
  ],
};
