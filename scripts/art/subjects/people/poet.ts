import { LEAF_PRESSURE, paintStroke } from '../../engine/brush';
import { INDIGO, ROUGE, VERMILION, mixPigments } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import type { WashOptions } from '../../engine/style';
import { SHADE, WHITE_FILL } from '../../techniques/markStyles';
import { paintOutlinedShape } from '../../techniques/outlinedShape';
import { BLACK_SILK, FINE_LINE, SKIN, paintPoetHead } from './poetHead';

interface Cloth {
  edges: readonly string[];
  folds: readonly string[];
}

const CLOTH_LINE = { width: 4.4, density: 1.3, roughness: 0.6, bleed: 1 };
const CLOTH_SHADE = {
  ...SHADE,
  pigment: mixPigments(INDIGO, ROUGE, 0.14),
  density: 0.24,
  bleed: 4,
};
const RED_SILK = { pigment: VERMILION, density: 1, opacity: 1, roughness: 0.6 };

const STANDING_ROBE: Cloth = {
  edges: [
    '-14,-208 -30,-180 -33,-130 -40,-60 -52,-8',
    '-52,-8 -10,-2 36,-5 76,-18',
    '76,-18 50,-66 34,-128 36,-178 18,-210',
  ],
  folds: ['20,-110 28,-56 46,-12', '-4,-90 -4,-46 0,-6'],
};
const RAISED_SLEEVE: Cloth = {
  edges: ['-14,-200 -50,-194 -90,-216', '-90,-216 -98,-180 -88,-130 -62,-126 -26,-156'],
  folds: ['-52,-188 -58,-160 -68,-132'],
};
const LOWERED_SLEEVE: Cloth = {
  edges: ['20,-202 42,-176 58,-136 62,-96', '62,-96 42,-78 16,-94 6,-134 4,-170'],
  folds: ['26,-172 36,-130 38,-88'],
};
const SEATED_ROBE: Cloth = {
  edges: ['-14,-104 -28,-80 -34,-54 -62,-52 -80,-26 -88,4', '50,4 48,-36 38,-80 18,-106'],
  folds: ['-56,-40 -56,-20 -62,0'],
};
const RESTING_SLEEVE: Cloth = {
  edges: ['2,-76 -16,-58 -52,-62', '-52,-62 -48,-30 -30,-12 6,-24 28,-60'],
  folds: ['0,-52 -14,-40 -32,-34'],
};
const SHOES = ['-18,-1 -40,0 -50,-5', '26,0 6,2 -4,0'];
const LAPELS = ['-14,2 -8,22', '16,0 -2,22 -26,38'];

function paintCloth(sheet: Sheet, { edges, folds }: Cloth, fill: WashOptions): void {
  paintOutlinedShape(sheet, {
    edges,
    fill,
    contour: CLOTH_LINE,
    paintInterior: (mask) => {
      for (const fold of folds) {
        paintStroke(transformSheet(sheet, { x: 8 }), fold, { ...CLOTH_SHADE, width: 22, mask });
        paintStroke(sheet, fold, { ...FINE_LINE, density: 0.7, pressure: LEAF_PRESSURE });
      }
    },
  });
}

/** The robe must close on the wearer's right (右衽), also on a mirrored `sheet`. */
function paintCollar(sheet: Sheet, density: number): void {
  const isMirrored = sheet.transformPoint([1, 0])[0] < sheet.transformPoint([0, 0])[0];
  const collar = transformSheet(sheet, { isMirrored });
  for (const lapel of LAPELS) {
    paintStroke(collar, lapel, { width: 8, pigment: INDIGO, density, opacity: 1, roughness: 0.5 });
  }
}

function paintRaisedArm(sheet: Sheet): void {
  paintStroke(sheet, '-86,-202 -100,-218', { ...SKIN, width: 16, pressure: [0.8, 1] });
  paintStroke(sheet, '-100,-223 -113,-239', { ...SKIN, width: 6, pressure: [1, 0.8] });
  paintCloth(sheet, RAISED_SLEEVE, WHITE_FILL);
  paintStroke(sheet, '-88,-213 -93,-180 -85,-134', { width: 8, pigment: INDIGO, density: 0.6 });
}

function paintSash(sheet: Sheet): void {
  paintStroke(sheet, '-28,-134 0,-130 30,-136', { ...RED_SILK, width: 13, pressure: 1 });
  for (const tail of ['-20,-130 -24,-92 -16,-48', '-18,-130 -8,-98 4,-66']) {
    paintStroke(sheet, tail, { ...RED_SILK, width: 9, pressure: [0.6, 0.8, 1, 0.3] });
  }
}

/** Paints a poet in white, 295 units tall, who points up to the left. He stands on the origin. */
export function paintStandingPoet(sheet: Sheet): void {
  for (const shoe of SHOES) {
    paintStroke(sheet, shoe, { ...BLACK_SILK, width: 12, pressure: [0.9, 1, 0.5] });
  }
  paintRaisedArm(sheet);
  paintCloth(sheet, STANDING_ROBE, WHITE_FILL);
  paintCollar(transformSheet(sheet, { y: -208 }), 0.7);
  paintSash(sheet);
  paintCloth(sheet, LOWERED_SLEEVE, WHITE_FILL);
  paintPoetHead(transformSheet(sheet, { x: 2, y: -234, rotation: 0.4, scale: 1.08 }), 'attentive');
}

/** Paints a poet in red, 190 units tall, who looks down to the left. He sits on the origin. */
export function paintSeatedPoet(sheet: Sheet): void {
  const fill = { ...RED_SILK, density: 0.75, mottle: 0.6 };
  paintCloth(sheet, SEATED_ROBE, fill);
  paintCollar(transformSheet(sheet, { x: -5, y: -104 }), 0.05);
  paintStroke(sheet, '-50,-54 -62,-55 -68,-49', { ...SKIN, width: 14, pressure: [1, 1, 0.6] });
  paintCloth(sheet, RESTING_SLEEVE, fill);
  paintPoetHead(transformSheet(sheet, { x: 2, y: -130, rotation: 0.04, scale: 1.08 }), 'pensive');
}
