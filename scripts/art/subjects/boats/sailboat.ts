import { paintDot, paintStroke } from '../../engine/brush';
import { GAMBOGE, INK, MALACHITE, OCHRE, ORANGE, mixPigments } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import type { StrokeOptions } from '../../engine/style';
import { paintBlush, paintEye } from '../../techniques/facialFeatures';
import { WHITE_FILL } from '../../techniques/markStyles';
import { paintOutlinedShape } from '../../techniques/outlinedShape';

const TIMBER = mixPigments(OCHRE, ORANGE, 0.3);
const SPAR = {
  pigment: mixPigments(OCHRE, INK, 0.5),
  density: 1.5,
  opacity: 1,
  pressure: [1, 0.9, 0.7],
  dryness: 0.1,
  roughness: 1,
} satisfies StrokeOptions;
const BATTENS = [
  '60,-228 -50,-256 -156,-254',
  '72,-172 -60,-188 -188,-176',
  '68,-114 -64,-118 -196,-100',
];
const PLANKS = ['-240,104 -130,144 20,150', '-214,156 -110,190 30,194'];
const MOUTH = '156,165 177,175 199,166 208,148';

/** Paints a mast, 380 units tall, that stands on the origin and carries a battened junk sail. */
function paintSail(sheet: Sheet): void {
  paintStroke(sheet, '0,40 0,-180 0,-380', { ...SPAR, width: 17 });
  paintOutlinedShape(sheet, {
    edges: [
      '40,-280 72,-170 56,-50',
      '56,-50 -60,-52 -176,-46',
      '-176,-46 -180,-74 -196,-100',
      '-196,-100 -183,-136 -188,-176',
      '-188,-176 -163,-212 -156,-254',
      '-156,-254 -118,-292 -96,-344',
      '-96,-344 -26,-318 44,-280',
    ],
    fill: { pigment: GAMBOGE, density: 0.1 },
    contour: { width: 8, pressure: [0.6, 1, 0.7, 0.4] },
    paintInterior: (mask) => {
      for (const path of [...BATTENS, '56,-50 -60,-52 -176,-46']) {
        paintStroke(transformSheet(sheet, { y: -16 }), path, {
          width: 36,
          pigment: mixPigments(GAMBOGE, OCHRE, 0.5),
          density: 0.4,
          side: -0.8,
          pressure: 1,
          dryness: [0.1, 0.45],
          mask,
        });
      }
    },
  });
  for (const path of BATTENS) paintStroke(sheet, path, { ...SPAR, width: 8 });
}

function paintPennant(sheet: Sheet): void {
  paintOutlinedShape(sheet, {
    edges: ['6,-378 40,-384 72,-370 112,-376', '112,-376 78,-346 42,-346 6,-334'],
    fill: { pigment: MALACHITE },
    contour: { width: 6 },
  });
}

function paintHull(sheet: Sheet): void {
  const gunwale = '-250,10 -160,62 -20,80 130,64 252,0';
  paintOutlinedShape(sheet, {
    edges: [gunwale, '252,0 254,90 214,180 130,226', '-128,214 -194,180 -242,100 -250,10'],
    fill: { pigment: TIMBER, density: 0.85, mottle: 0.5 },
    contour: { width: 13 },
    paintInterior: (mask) => {
      for (const path of PLANKS) {
        paintStroke(sheet, path, {
          width: 34,
          pigment: TIMBER,
          density: 0.4,
          dryness: [0.2, 0.55],
          mask,
        });
        paintStroke(sheet, path, { width: 6, pigment: SPAR.pigment, dryness: [0.1, 0.4], mask });
      }
      paintDot(sheet, 166, 140, 84, {
        pigment: TIMBER,
        density: 0.3,
        opacity: 1,
        jitter: 0,
        bleed: 16,
        softness: 1,
        mask,
      });
      paintStroke(sheet, gunwale, { width: 76, pigment: GAMBOGE, opacity: 1, pressure: 1, mask });
      paintStroke(sheet, gunwale, {
        width: 56,
        pigment: MALACHITE,
        opacity: 1,
        pressure: 1,
        streak: 0.6,
        mask,
      });
    },
  });
}

/** Paints the eye that a junk carries on its bow (龙目), with a smile. */
function paintFace(sheet: Sheet): void {
  paintBlush(sheet, 102, 152, 22);
  paintDot(sheet, 154, 123, 28, { ...WHITE_FILL, jitter: 0.02 });
  paintEye(sheet, 157, 123, 21);
  paintStroke(sheet, MOUTH, { width: 8, density: 1.9, roughness: 0 });
}

/** Paints a smiling junk that sails right. It spans x -250 to 255 and y -305 to 240. */
export function paintSailboat(sheet: Sheet): void {
  const mainmast = transformSheet(sheet, { x: -10, y: 70 });
  paintSail(transformSheet(sheet, { x: 172, y: 44, scale: 0.54, rotation: 0.14 }));
  paintPennant(mainmast);
  paintSail(mainmast);
  paintHull(sheet);
  paintFace(sheet);
}
