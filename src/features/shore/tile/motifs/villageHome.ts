import { traceEllipse } from '../../drawing/brushMarks';
import { createDryLine, createFill, createLine, createOutlinedFill } from '../../drawing/pathLayer';
import { pigments } from '../../drawing/pigments';
import type { Motif } from './motif';

const YARD = 'M1 72C12 62 40 65 60 65C80 64 96 66 99 72C86 80 16 80 1 72Z';
const TREE = 'M4 60C-1 52 5 44 11 45C14 37 26 40 26 48V68H8Z';
const ROOF = 'M33 17Q56 19 80 16Q86 31 96 39Q56 44 17 39Q28 31 33 17Z';
const THATCH = 'M37 22L29 37M45 22L40 38M53 23L51 38M61 22L62 39M69 22L73 38M76 21L85 37';
const DOOR_AND_CHARMS = 'M48 47H66V70H48ZM41 48H45V63H41ZM69 48H73V63H69Z';
const DOORWAY = 'M53 48H61V69.5H53Z';
const WINDOW = 'M29 49H37V58H29ZM33 49V58M29 53.5H37';
const STONES = traceEllipse(56, 73, 6, 1.6) + traceEllipse(47, 76.5, 5, 1.4);

export const villageHomeMotif: Motif = {
  washColor: pigments.red,
  layers: [
    createFill(pigments.gold, traceEllipse(20, 20, 18), 0.3),
    createFill(pigments.orange, traceEllipse(20, 20, 11)),
    createFill(pigments.green, TREE, 0.8),
    createFill(pigments.lime, YARD),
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
