import { paintDot, paintStroke, paintWash } from '../../engine/brush';
import { GAMBOGE, INK, OCHRE, ROUGE, VERMILION, mixPigments } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { WHITE_FILL } from '../../techniques/markStyles';
import { paintShadedShape, type ShapeStyle } from '../../techniques/outlinedShape';
import { BLACK_HAIR, BLUE_CLOTH, paintFace, paintHand, paintShoe } from './villagerParts';

const JACKET: ShapeStyle = {
  pigment: mixPigments(ROUGE, OCHRE, 0.25),
  density: 0.7,
  contourWidth: 5,
};
const SKIRT: ShapeStyle = { pigment: mixPigments(OCHRE, INK, 0.3), density: 0.6, contourWidth: 5 };
const THREAD = {
  width: 2.2,
  pigment: VERMILION,
  density: 1.4,
  opacity: 1,
  pressure: 1,
  roughness: 0,
};
const COAT_EDGES = [
  '-12,0 -34,8 -64,40',
  '-64,40 -47,55',
  '-47,55 -28,36',
  '-28,36 -33,92',
  '-33,92 0,96 33,92',
  '33,92 28,36',
  '28,36 47,55',
  '47,55 64,40',
  '64,40 34,8 12,0',
];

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
    SKIRT,
  );
  paintShadedShape(
    sheet,
    ['-14,-182 -62,-176 -112,-198', '-112,-198 -122,-180', '-122,-180 -68,-152 -20,-150'],
    JACKET,
  );
  paintShadedShape(
    sheet,
    ['-16,-186 -34,-150 -36,-96', '-36,-96 10,-78 57,-80', '57,-80 50,-142 22,-186'],
    JACKET,
  );
  paintStroke(sheet, '14,-184 -4,-164 -26,-152', { ...WHITE_FILL, width: 7, pressure: 1 });
}

/** Paints a patched coat that hangs from its collar at the origin. */
function paintCoat(sheet: Sheet): void {
  const trim = { ...WHITE_FILL, width: 5, pressure: 1, roughness: 0.3 };
  paintShadedShape(sheet, COAT_EDGES, { ...BLUE_CLOTH, density: 0.55, contourWidth: 3.5 });
  for (const path of ['12,3 -2,24 -22,40', '-12,3 0,20', '-58,38 -46,49', '58,38 46,49']) {
    paintStroke(sheet, path, trim);
  }
  paintWash(sheet, '4,58 25,56 26,78 5,80', {
    isPolygon: true,
    pigment: GAMBOGE,
    density: 0.7,
    opacity: 1,
  });
  for (const stitch of ['1,64 8,64', '1,74 8,74', '14,54 14,61', '15,76 15,83'])
    paintStroke(sheet, stitch, THREAD);
}

function paintNeedlework(sheet: Sheet): void {
  paintCoat(transformSheet(sheet, { x: -138, y: -190, rotation: 0.08 }));
  paintHand(sheet, -126, -193);
  paintStroke(sheet, '-118,-122 -96,-112 -74,-118 -58,-134', THREAD);
  paintStroke(sheet, '-52,-130 -76,-144', {
    width: 3,
    density: 2,
    pressure: [1, 0.3],
    roughness: 0,
  });
  paintHand(sheet, -46, -126);
  paintShadedShape(
    sheet,
    ['38,-160 22,-112 -34,-112', '-34,-112 -38,-135', '-38,-135 0,-136 8,-160'],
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
