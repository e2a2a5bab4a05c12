import { paintStroke, paintWash } from '../../engine/brush';
import { INDIGO, INK, OCHRE, mixPigments } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { paintShadedShape } from '../../techniques/outlinedShape';
import { BLUE_CLOTH, SKIN, STRAW, UNDYED_CLOTH, paintFace, paintHand } from './villagerParts';

const TANNED_SKIN = { ...SKIN, density: 0.3, contourWidth: 4 };

function paintLegs(sheet: Sheet): void {
  paintShadedShape(sheet, ['-24,-50 -18,-14 -36,-2', '-30,2 -2,0 -2,-50'], TANNED_SKIN);
  paintShadedShape(sheet, ['38,-50 54,-14 40,-2', '44,2 72,-2 60,-54'], TANNED_SKIN);
  paintShadedShape(
    sheet,
    [
      '4,-124 -26,-84 -30,-44',
      '-30,-44 4,-42',
      '4,-42 18,-80 34,-42',
      '34,-42 68,-50',
      '68,-50 62,-96 56,-134',
    ],
    BLUE_CLOTH,
  );
}

function paintHoe(sheet: Sheet): void {
  paintStroke(sheet, '6,-138 -70,-84 -150,-28', {
    width: 7,
    pigment: mixPigments(OCHRE, INK, 0.4),
    density: 1.5,
    pressure: 1,
    opacity: 1,
    roughness: 0.6,
  });
  paintWash(sheet, '-158,-36 -144,-36 -120,-2 -146,6', {
    isPolygon: true,
    density: 1.6,
    opacity: 1,
  });
}

function paintHead(sheet: Sheet): void {
  paintFace(sheet, 'weary');
  paintShadedShape(
    sheet,
    ['-82,-12 -40,-38 0,-72', '0,-72 40,-38 82,-12', '82,-12 0,-10 -82,-12'],
    { ...STRAW, density: 0.8, contourWidth: 7 },
  );
  for (const rib of ['0,-68 -36,-14', '0,-68 0,-12', '0,-68 36,-14']) {
    paintStroke(sheet, rib, { width: 3.5, pigment: OCHRE, density: 1.2, roughness: 0.4 });
  }
}

/** Paints a farmer, 240 units tall, who bends left over a hoe. The origin is on the ground. */
export function paintFarmer(sheet: Sheet): void {
  paintLegs(sheet);
  paintShadedShape(
    sheet,
    ['-44,-166 -66,-134 -80,-100', '-80,-100 -56,-94', '-56,-94 -24,-140'],
    UNDYED_CLOTH,
  );
  paintShadedShape(
    sheet,
    ['-30,-188 20,-174 56,-142 66,-114', '66,-114 34,-102 0,-102', '0,-102 -22,-132 -48,-156'],
    UNDYED_CLOTH,
  );
  paintHoe(sheet);
  paintHand(sheet, -70, -86);
  paintHand(sheet, -26, -114);
  paintShadedShape(
    sheet,
    ['2,-172 22,-136 -12,-108', '-12,-108 -22,-128', '-22,-128 -8,-140 -20,-160'],
    UNDYED_CLOTH,
  );
  paintHead(transformSheet(sheet, { x: -54, y: -186, rotation: -0.3, scale: 0.76 }));
  for (const sweatDrop of ['8,-200 19,-205', '14,-186 27,-186', '-96,-118 -97,-107']) {
    paintStroke(sheet, sweatDrop, {
      width: 8,
      pigment: INDIGO,
      density: 0.45,
      pressure: [0.1, 1],
      opacity: 1,
      rim: 1,
      roughness: 0,
    });
  }
}
