import { paintDot, paintStroke, paintWash } from '../../engine/brush';
import { GAMBOGE, INK, OCHRE, ROUGE, VERMILION, mixPigments } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { parsePoints } from '../../engine/spline';
import { WHITE_FILL } from '../../techniques/markStyles';
import { paintShadedShape, type ShapeStyle } from '../../techniques/outlinedShape';
import {
  BLACK_HAIR,
  BLUE_CLOTH,
  UNDYED_CLOTH,
  paintFace,
  paintHand,
  paintShoe,
} from './villagerParts';

const JACKET: ShapeStyle = {
  pigment: mixPigments(ROUGE, OCHRE, 0.25),
  density: 0.45,
  contourWidth: 5,
};

function paintStool(sheet: Sheet): void {
  for (const path of ['-16,-46 62,-46', '0,-46 -6,0', '46,-46 54,0', '-2,-20 50,-20']) {
    paintStroke(sheet, path, {
      width: 9,
      pigment: mixPigments(OCHRE, INK, 0.4),
      density: 1.4,
      pressure: 1,
      dryness: 0.2,
      opacity: 1,
    });
  }
}

function paintBody(sheet: Sheet): void {
  for (const shoe of ['-68,-8 -96,-6', '-34,-4 -62,-2']) paintShoe(sheet, shoe);
  paintShadedShape(
    sheet,
    [
      '-10,-100 -62,-100 -84,-78 -86,-14',
      '-86,-14 -50,-10 -16,-12',
      '-16,-12 -14,-46 30,-50 52,-62 48,-100',
    ],
    { ...UNDYED_CLOTH, density: 0.16 },
  );
  paintHand(sheet, -94, -186);
  paintShadedShape(
    sheet,
    ['-14,-180 -52,-166 -80,-186', '-80,-186 -94,-170', '-94,-170 -60,-140 -20,-146'],
    JACKET,
  );
  paintShadedShape(
    sheet,
    ['-16,-186 -34,-150 -36,-96', '-36,-96 10,-78 57,-80', '57,-80 50,-142 22,-186'],
    JACKET,
  );
  paintStroke(sheet, '14,-184 -4,-164 -26,-152', { ...WHITE_FILL, width: 7, pressure: 1 });
}

function paintNeedlework(sheet: Sheet): void {
  paintShadedShape(
    sheet,
    [
      '-30,-124 -70,-124 -104,-102 -122,-58',
      '-122,-58 -98,-47',
      '-98,-47 -86,-76',
      '-86,-76 -80,-38',
      '-80,-38 -32,-44',
      '-32,-44 -24,-90',
    ],
    BLUE_CLOTH,
  );
  for (const [x, y] of parsePoints('-66,-112 -63,-98 -60,-84 -58,-70 -57,-56')) {
    paintStroke(sheet, `${x},${y} ${x + 1},${y + 6}`, {
      ...WHITE_FILL,
      width: 2.6,
      pressure: 1,
      roughness: 0,
    });
  }
  paintStroke(sheet, '-102,-190 -112,-162 -96,-134 -67,-116', {
    width: 1.9,
    pigment: VERMILION,
    density: 1.4,
    pressure: 1,
    roughness: 0,
  });
  paintStroke(sheet, '-99,-190 -108,-206', {
    width: 2.4,
    density: 1.8,
    pressure: [1, 0.3],
    roughness: 0,
  });
  paintHand(sheet, -42, -118);
  paintShadedShape(
    sheet,
    ['38,-160 26,-108 -30,-104', '-30,-104 -32,-128', '-32,-128 0,-132 8,-158'],
    JACKET,
  );
}

function paintHead(sheet: Sheet): void {
  paintStroke(sheet, '24,-62 74,-26', {
    width: 5,
    pigment: GAMBOGE,
    density: 1.5,
    pressure: [1, 0.5],
    opacity: 1,
  });
  paintDot(sheet, 42, -36, 21, { ...BLACK_HAIR, jitter: 0.04 });
  paintFace(sheet, 'gentle');
  paintWash(
    sheet,
    '-42,-4 -37,-32 -4,-48 30,-39 46,-12 39,4 39,4 22,-12 -4,-19 -20,-30 -20,-30 -32,-17',
    BLACK_HAIR,
  );
  paintDot(sheet, 30, -44, 6, { pigment: VERMILION, opacity: 1, roughness: 0.4 });
}

/** Paints a seated mother, 270 units tall, who faces left and sews. The origin is on the ground. */
export function paintSewingMother(sheet: Sheet): void {
  paintStool(sheet);
  paintBody(sheet);
  paintNeedlework(sheet);
  paintHead(transformSheet(sheet, { x: -6, y: -214, rotation: -0.2, scale: 0.9 }));
}
