import { traceEllipse } from '../../drawing/brushMarks';
import { createDryLine, createFill, createLine, createOutlinedFill } from '../../drawing/pathLayer';
import { pigments } from '../../drawing/pigments';
import { sceneColors } from '../scenePalette';

export const BOAT_SIZE = { width: 140, height: 84 };
export const LANTERN = { x: 109, y: 30 };

const REFLECTION =
  'M12 64Q56 58 102 64Q58 73 12 64ZM26 71Q56 69 88 71Q56 75 26 71ZM40 77Q58 75 76 77Q58 79 40 77Z';
const LANTERN_REFLECTION =
  'M100 67Q109 65 119 67Q109 69 100 67ZM104 72Q113 70 121 72Q113 74 104 72ZM101 76Q107 75 114 76Q107 78 101 76ZM107 81Q111 80 115 81Q111 82 107 81Z';
const RIPPLES = 'M6 61Q28 64 60 63.5Q28 68 6 61ZM54 65Q84 63 106 59Q88 68 54 65Z';
const CANOPY = 'M22 55C21 42 27 36 36 36H54L56 57Z';
const DOORWAY = 'M45 57C44 44 48 36 54 36C61 36 64 45 63 57Z';
const CANOPY_WEAVE = 'M29 54C28 45 31 39 36 36M37 55C36 45 39 39 44 36M24 43H46M22.5 49H45';
const ROBE = 'M67 58C67 48 70 41 76 40.5C81 41 83 44 88 43.5C89 48 87 52 83 52L86 57Z';
const HEAD = traceEllipse(77, 35.5, 6.8, 6.5) + traceEllipse(89, 45.5, 1.8);
const HAIR =
  'M70 37C68 26 83 25 84 34C80 34 77 33 75 31C74 34 72 36 70 37Z' +
  traceEllipse(71, 28, 2.9) +
  traceEllipse(81.5, 27, 2.9);
const EYES = traceEllipse(77, 36, 0.75, 0.95) + traceEllipse(81.4, 35.8, 0.75, 0.95);
const HULL = 'M5 47C26 56 78 58 108 48C102 59 92 64 80 64.5H34C20 63 11 57 5 47Z';
const HULL_SHADOW = 'M11 55C34 63 76 63 101 56C95 62 88 64 80 64.5H34C24 63 16 60 11 55Z';
const GUNWALE = 'M10 51.5C32 59 76 60.5 103 52.5';
const POLE = 'M88 47Q95 22 109 18V23M19 44L1 63';
const LANTERN_TRIM = 'M106.5 23.5H111.5M106.5 36.5H111.5M109 37V42';

/** A child in a covered boat holds out a lantern. The origin is the top left of `BOAT_SIZE`. */
export const boatDrawing = [
  createFill(sceneColors.ink, REFLECTION, 0.45),
  createFill(sceneColors.lanternGlow, LANTERN_REFLECTION, 0.8),
  createOutlinedFill(pigments.straw, CANOPY),
  createLine(pigments.wood, 0.7, CANOPY_WEAVE),
  createOutlinedFill(pigments.gold, DOORWAY),
  createOutlinedFill(pigments.red, ROBE),
  createLine(pigments.gold, 0.8, 'M74 42L78 47L80.5 43M74 48Q78 52 83 51'),
  createLine(pigments.ink, 1.2, POLE),
  createFill(pigments.skin, HEAD),
  createFill(pigments.blush, traceEllipse(74.5, 38.6, 1.7, 1.3)),
  createFill(pigments.ink, HAIR + EYES),
  createLine(pigments.red, 0.7, 'M78 39Q79.3 40.2 80.6 39'),
  createOutlinedFill(pigments.wood, HULL),
  createFill(sceneColors.ink, HULL_SHADOW, 0.35),
  createDryLine(pigments.straw, 0.8, GUNWALE, 0.7),
  createFill(pigments.red, traceEllipse(LANTERN.x, LANTERN.y, 7, 6.4)),
  createFill(pigments.orange, traceEllipse(LANTERN.x, LANTERN.y, 4.6, 6.2)),
  createFill(
    pigments.moon,
    traceEllipse(LANTERN.x, LANTERN.y, 2, 5) + traceEllipse(54, 47.5, 4.5, 6.5),
  ),
  createLine(pigments.gold, 1.4, LANTERN_TRIM),
  createFill(sceneColors.moonlight, RIPPLES, 0.7),
];
