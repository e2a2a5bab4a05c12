import { traceEllipse } from '../../drawing/brushMarks';
import { createFill, createLine, createOutlinedFill } from '../../drawing/pathLayer';
import { pigments } from '../../drawing/pigments';
import { sceneColors } from '../scenePalette';

export const GEESE_SIZE = { width: 68, height: 46 };

const REFLECTION = 'M10 39Q24 37 38 39Q24 42 10 39ZM15 43Q23 42 32 43Q23 45 15 43Z';
const BEAKS = 'M9 5.5L2 8L9 10.5ZM46 25.5L42 27L46 28.5Z';
const GOOSE =
  'M8.5 7C9 1 18 1 18.5 8C19 13 15 18 17 22C23 20 30 24 39 18C40 29 34 36 24 36H16C7 35 6 27 9 21C11 17 13 14 12 12C10 12 8 10 8.5 7Z';
const WING = 'M17 27C20 33 30 32 34 24M22 28Q27 28 30 25';
const GOSLING =
  'M47.5 30C43 27 46 22 50 22.5C54 23 54 27 53 29.5Q57 30 60 28C61 34 57 37 51 37C46 37 45 33 47.5 30Z';
const WAKE = 'M1 34Q20 37 44 34.5Q22 40 1 34ZM42 37Q54 37.5 67 35Q55 40 42 37Z';

/** The white goose and her gosling, heading left. The origin is the top left of `GEESE_SIZE`. */
export const geeseDrawing = [
  createFill(sceneColors.moonlight, REFLECTION, 0.3),
  createFill(pigments.orange, BEAKS),
  createOutlinedFill(pigments.white, GOOSE),
  createLine(pigments.slate, 0.8, WING),
  createOutlinedFill(pigments.gold, GOSLING),
  createFill(pigments.blush, traceEllipse(15, 9.5, 1.6)),
  createFill(pigments.ink, traceEllipse(12.5, 6.6, 1) + traceEllipse(48.6, 25.8, 0.8)),
  createFill(sceneColors.mist, WAKE, 0.9),
];
