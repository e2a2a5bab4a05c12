import { LEAF_PRESSURE, paintStroke, paintWash } from '../../engine/brush';
import { BLUE_INK, GAMBOGE, INDIGO, OCHRE, ORANGE, mixPigments } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { CONTOUR, WHITE_FILL } from '../../techniques/markStyles';
import { paintOutlinedShape } from '../../techniques/outlinedShape';
import { paintMandarinDuckHead } from './mandarinDuckHead';
import { COPPER, EMERALD, FEATHER, PURPLE } from './mandarinDuckStyles';

const BELLY = '300,10 240,130 120,206 -60,216';
const BREAST = '-230,-10 -60,-10 -76,100 -84,220 -240,200';
const BLACK_BAR = '-46,20 -72,110 -56,214';
const WHITE_BARS = ['-60,20 -86,110 -70,214', '-32,20 -58,110 -42,214'];
const FLANK_LINES = ['0,136 60,154 130,142', '10,164 60,176 110,170'];
const SAIL_BARBS = ['116,66 160,0 166,-86', '120,66 182,4 202,-68', '124,68 192,28 226,-28'];
const SAIL_RIM = '128,-108 188,-98 232,-58 242,-4';

function paintBody(sheet: Sheet): void {
  paintOutlinedShape(sheet, {
    edges: [
      '-40,4 80,30 200,52 302,16',
      '302,16 270,98 200,170 90,204',
      '70,206 -90,204 -184,168 -218,92 -196,26 -160,-14',
    ],
    fill: { pigment: mixPigments(OCHRE, GAMBOGE, 0.45), density: 0.55, mottle: 0.5 },
    contour: { width: 12 },
    paintInterior: (mask) => {
      paintStroke(sheet, BELLY, {
        ...WHITE_FILL,
        width: 70,
        pressure: [1, 1, 0.6, 0.5],
        bleed: 5,
        softness: 1,
        mask,
      });
      paintWash(sheet, BREAST, {
        pigment: PURPLE,
        opacity: 1,
        mottle: 0.6,
        mask,
      });
      paintStroke(sheet, BLACK_BAR, {
        width: 58,
        density: 1.7,
        opacity: 1,
        pressure: 1,
        mask,
      });
      for (const path of WHITE_BARS) {
        paintStroke(sheet, path, { ...WHITE_FILL, width: 13, pressure: [0.8, 1, 0.6], mask });
      }
      for (const path of FLANK_LINES) {
        paintStroke(sheet, path, {
          width: 7,
          pigment: OCHRE,
          density: 0.6,
          pressure: LEAF_PRESSURE,
        });
      }
    },
  });
}

function paintTail(sheet: Sheet): void {
  paintStroke(sheet, '60,50 200,62 312,10', {
    ...FEATHER,
    width: 54,
    pigment: BLUE_INK,
    density: 1.3,
  });
}

function paintWing(sheet: Sheet): void {
  paintStroke(sheet, '-8,62 100,96 246,70', {
    ...FEATHER,
    width: 56,
    pigment: INDIGO,
    density: 1.2,
  });
  paintStroke(sheet, '-14,22 70,54 200,60', {
    ...FEATHER,
    width: 62,
    pigment: EMERALD,
    density: 1.2,
    pressure: [0.3, 1, 0.95, 0.6, 0.05],
  });
  paintStroke(sheet, '40,100 120,104 216,72', { ...WHITE_FILL, width: 7, pressure: LEAF_PRESSURE });
  paintStroke(sheet, '-22,50 10,102 110,124 220,92', CONTOUR);
}

function paintSailFeather(sheet: Sheet): void {
  paintOutlinedShape(sheet, {
    edges: [
      '104,72 138,16 146,-50 128,-112',
      '128,-112 190,-104 238,-62 248,-10',
      '247,0 222,44 150,72',
    ],
    fill: { pigment: ORANGE, density: 0.7 },
    contour: { width: 9 },
    paintInterior: (mask) => {
      for (const path of SAIL_BARBS) {
        paintStroke(sheet, path, {
          width: 13,
          pigment: COPPER,
          density: 0.5,
          pressure: LEAF_PRESSURE,
          mask,
        });
      }
      paintStroke(sheet, SAIL_RIM, {
        width: 26,
        pigment: GAMBOGE,
        density: 0.4,
        opacity: 1,
        pressure: 1,
        bleed: 4,
        softness: 1,
        mask,
      });
    },
  });
}

/** Paints a sleeping mandarin drake that faces left. It spans x -300 to 312 and y -245 to 208. */
export function paintMandarinDuck(sheet: Sheet): void {
  paintBody(sheet);
  paintTail(sheet);
  paintSailFeather(transformSheet(sheet, { x: -22, y: -14, scale: 1.1 }));
  paintWing(sheet);
  paintMandarinDuckHead(sheet);
}
