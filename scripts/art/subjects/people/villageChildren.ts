import { paintDot, paintStroke, paintWash } from '../../engine/brush';
import { GAMBOGE, MALACHITE, ORANGE, VERMILION } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { parsePoints } from '../../engine/spline';
import { paintShadedShape, type ShapeStyle } from '../../techniques/outlinedShape';
import {
  BLACK_HAIR,
  BLUE_CLOTH,
  RED_CLOTH,
  SKIN,
  paintBoyHead,
  paintFace,
  paintHand,
  paintShoe,
} from './villagerParts';

const GREEN_CLOTH: ShapeStyle = { pigment: MALACHITE, density: 0.75, contourWidth: 5 };
const YELLOW_CLOTH: ShapeStyle = {
  pigment: GAMBOGE,
  shadePigment: ORANGE,
  density: 0.8,
  contourWidth: 5,
};

function paintPaddedSuit(sheet: Sheet, jacket: ShapeStyle, trousers: ShapeStyle): void {
  for (const shoe of ['-14,-5 -34,-4', '26,-5 8,-3']) paintShoe(sheet, shoe);
  paintShadedShape(
    sheet,
    [
      '-28,-56 -32,-30 -28,-11',
      '-28,-11 -8,-11',
      '-8,-11 0,-34 10,-11',
      '10,-11 30,-11',
      '30,-11 33,-32 28,-56',
    ],
    trousers,
  );
  paintShadedShape(
    sheet,
    ['-18,-120 -32,-88 -39,-52', '-39,-52 0,-45 39,-52', '39,-52 32,-88 18,-120'],
    jacket,
  );
  for (const y of [-98, -82, -66]) {
    paintStroke(sheet, `-16,${y} -3,${y}`, {
      width: 3.2,
      density: 1.4,
      pressure: 1,
      roughness: 0.3,
    });
  }
}

function paintGirlHead(sheet: Sheet): void {
  for (const [x, y] of parsePoints('-31,-41 33,-39')) {
    paintDot(sheet, x, y, 14, { ...BLACK_HAIR, jitter: 0.06 });
  }
  paintFace(sheet, 'curious');
  paintWash(
    sheet,
    '-41,-8 -33,-33 -2,-45 28,-35 43,-12 37,2 37,2 28,-16 28,-16 -6,-18 -32,-16',
    BLACK_HAIR,
  );
  for (const ribbon of ['-39,-29 -22,-41', '23,-39 40,-26']) {
    paintStroke(sheet, ribbon, {
      width: 6,
      pigment: VERMILION,
      pressure: 1,
      opacity: 1,
      roughness: 0.3,
    });
  }
}

/** Paints a girl, 205 units tall, who waves to the left. The origin is on the ground. */
export function paintWavingGirl(sheet: Sheet): void {
  paintShadedShape(
    sheet,
    ['-70,-119 -81,-132 -83,-144 -74,-145 -68,-137', '-68,-137 -62,-143 -58,-138 -60,-127'],
    SKIN,
  );
  paintShadedShape(
    sheet,
    ['-12,-114 -38,-114 -57,-130', '-57,-130 -72,-115', '-72,-115 -50,-92 -20,-86'],
    RED_CLOTH,
  );
  paintPaddedSuit(sheet, RED_CLOTH, GREEN_CLOTH);
  paintHand(sheet, 48, -62);
  paintShadedShape(
    sheet,
    ['18,-118 42,-102 56,-74', '56,-74 35,-66', '35,-66 24,-84 14,-94'],
    RED_CLOTH,
  );
  paintGirlHead(transformSheet(sheet, { x: 2, y: -151, rotation: 0.18, scale: 0.96 }));
}

/** Paints a laughing boy, 205 units tall, who covers his ears. The origin is on the ground. */
export function paintBoyCoveringEars(sheet: Sheet): void {
  paintPaddedSuit(sheet, YELLOW_CLOTH, BLUE_CLOTH);
  paintBoyHead(transformSheet(sheet, { y: -148, scale: 0.96 }));
  for (const isMirrored of [false, true]) {
    const arm = transformSheet(sheet, { isMirrored });
    paintHand(arm, 40, -141);
    paintShadedShape(
      arm,
      ['20,-112 38,-113 37,-131', '37,-131 56,-138', '56,-138 62,-104 28,-88'],
      YELLOW_CLOTH,
    );
  }
}
