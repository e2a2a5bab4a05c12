import { traceEllipse, traceRosette } from '../../drawing/brushMarks';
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

const TREE = traceRosette(17, 54, 11) + traceEllipse(17, 56, 7) + traceEllipse(15, 62, 11, 5);
const ROOF = 'M33 17Q56 19 80 16Q86 31 96 39Q56 44 17 39Q28 31 33 17Z';
const THATCH = 'M37 22L29 37M45 22L40 38M53 23L51 38M61 22L62 39M69 22L73 38M76 21L85 37';
const DOOR_AND_CHARMS = 'M48 47H66V70H48ZM41 48H45V63H41ZM69 48H73V63H69Z';
const DOORWAY = 'M53 48H61V69.5H53Z';
const WINDOW = 'M29 49H37V58H29ZM33 49V58M29 53.5H37';
const STONES = traceEllipse(56, 73, 6, 1.6) + traceEllipse(47, 76.5, 5, 1.4);

export const villageHomeMotif: Motif = {
  washColor: pigments.red,
  layers: [
    createWash(pigments.gold, SKY_SWEEP, 0.18),
    createWash(pigments.orange, traceEllipse(22, 20, 11), 0.85),
    createFill(pigments.green, TREE, 0.75),
    createWash(pigments.lime, GROUND_SWEEP, 0.85),
    createOutlinedFill(pigments.white, 'M25 39H86V70H25Z'),
    createOutlinedFill(pigments.straw, ROOF),
    createDryLine(pigments.wood, 0.8, THATCH),
    createLine(pigments.ink, 0.8, 'M91 40V59'),
    createFill(pigments.red, DOOR_AND_CHARMS + traceEllipse(91, 49.5, 5.5, 5)),
    createOutlinedFill(pigments.moon, WINDOW),
    createFill(pigments.gold, DOORWAY + traceEllipse(91, 49.5, 1.6, 4.4)),
    createFill(pigments.white, STONES, 0.85),
  ],
};
