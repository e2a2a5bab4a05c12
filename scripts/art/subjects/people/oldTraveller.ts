import { paintStroke } from '../../engine/brush';
import { BLUE_INK, INK, OCHRE, mixPigments } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { paintShadedShape, type ShapeStyle } from '../../techniques/outlinedShape';
import { STRAW, paintFace, paintHand, paintShoe } from './villagerParts';

const ROBE: ShapeStyle = { pigment: BLUE_INK, density: 0.34, contourWidth: 5.5 };
const WHITE_HAIR: ShapeStyle = { pigment: INK, density: 0.04, contourWidth: 3.2 };

function paintRobe(sheet: Sheet): void {
  for (const shoe of ['-22,-5 -50,-4', '40,-8 16,-3']) paintShoe(sheet, shoe);
  paintShadedShape(
    sheet,
    ['-24,-190 -36,-120 -46,-16', '-46,-16 4,-10 56,-20', '56,-20 44,-110 38,-164 10,-198'],
    ROBE,
  );
  paintStroke(sheet, '-35,-104 4,-98 43,-106', {
    width: 9,
    density: 1.3,
    pressure: 1,
    dryness: 0.2,
  });
  paintStroke(sheet, '-6,-98 -8,-60 -2,-22', { width: 4, density: 0.8, dryness: [0.1, 0.5] });
}

function paintArmAndStaff(sheet: Sheet): void {
  paintStroke(sheet, '-88,0 -78,-110 -76,-190 -88,-210', {
    width: 8,
    pigment: mixPigments(OCHRE, INK, 0.5),
    density: 1.6,
    pressure: [0.7, 0.9, 1.1],
    dryness: 0.2,
    opacity: 1,
  });
  paintHand(sheet, -74, -142);
  paintShadedShape(
    sheet,
    ['24,-168 10,-118 -26,-96 -58,-106', '-58,-106 -64,-150', '-64,-150 -26,-148 -10,-170'],
    ROBE,
  );
}

function paintHead(sheet: Sheet): void {
  paintShadedShape(sheet, ['6,-40 8,-60 26,-62 30,-36'], WHITE_HAIR);
  paintFace(sheet, 'laughing');
  paintShadedShape(sheet, ['-26,-34 0,-46 30,-37 44,-12 37,2', '37,2 22,-22 -2,-32'], WHITE_HAIR);
  paintStroke(sheet, '6,-46 30,-41', { width: 6, density: 1.5, pressure: 1, roughness: 0.4 });
  paintShadedShape(
    sheet,
    ['-29,28 -30,54 -20,88', '-20,88 4,58 14,28', '6,28 -8,33 -22,28'],
    WHITE_HAIR,
  );
  for (const strand of [
    '-18,42 -19,68',
    '-6,42 -11,62',
    '-10,17 -22,21 -30,30',
    '-8,17 6,20 15,29',
  ]) {
    paintStroke(sheet, strand, { width: 2.4, density: 0.6, roughness: 0.3 });
  }
}

/** Paints a white-haired traveller, 280 units tall, who walks left. The origin is on the ground. */
export function paintOldTraveller(sheet: Sheet): void {
  const bundle = ['20,-188 56,-192 80,-164', '80,-156 68,-126 36,-124'];
  paintShadedShape(sheet, bundle, STRAW);
  for (const fold of ['36,-178 58,-176 70,-162', '40,-168 54,-156 58,-140']) {
    paintStroke(sheet, fold, { width: 3, pigment: OCHRE, density: 1.4 });
  }
  paintRobe(sheet);
  paintArmAndStaff(sheet);
  paintShadedShape(sheet, ['30,-188 4,-178 -24,-160', '-22,-150 10,-164 38,-170'], {
    ...STRAW,
    contourWidth: 3,
  });
  paintHead(transformSheet(sheet, { x: -18, y: -220, rotation: -0.12, scale: 0.88 }));
}
