import { LEAF_PRESSURE, paintStroke, paintWash } from '../../engine/brush';
import { ORANGE, VERMILION } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { parsePoints } from '../../engine/spline';
import type { StrokeOptions } from '../../engine/style';
import { WHITE_FILL } from '../../techniques/markStyles';
import { paintGooseFace, traceGooseHead, type GooseExpression } from './gooseHead';
import {
  FEATHER_CONTOUR,
  FEATHER_SHADE,
  paintFoldedWing,
  paintRaisedWing,
  paintScratchingWing,
} from './gooseWing';

interface GoosePose {
  expression?: GooseExpression;
  /** Radians, from -0.3 to 0.5; positive values raise the bill. */
  headRotation?: number;
  wings?: 'folded' | 'raised' | 'scratching';
  legs?: 'hidden' | 'paddling' | 'standing';
  /** Overrides the outline style of the head, neck and body. */
  contour?: StrokeOptions;
}

const HEAD_CENTER = { x: -98, y: -346 };
const NAPE = '-40,-276 -60,-214 -60,-166 -34,-142';
const BACK = '30,-148 104,-138 156,-146 198,-184';
const TAIL = '198,-184 206,-156 200,-134 200,-134 224,-142 224,-142 214,-96';
const BELLY = '176,-28 104,20 0,34 -100,22';
const BREAST = '-160,-12 -186,-74 -170,-142 -128,-206 -110,-258';

const WEB = { pigment: ORANGE, tipPigment: VERMILION, opacity: 1, rim: 0.9, bleed: 2 };

function paintPaddlingFoot(sheet: Sheet): void {
  const outline =
    '-20,-24 -11,14 -11,34 -38,78 -38,78 -16,77 0,92 0,92 16,77 38,78 38,78 11,34 12,14 22,-24';
  paintWash(sheet, outline, {
    ...WEB,
    pigment: VERMILION,
    density: 1.15,
    bleed: 3,
    softness: 0.6,
    roughness: 4,
  });
  for (const toe of ['0,28 -14,54 -34,77', '0,28 0,56 0,88', '0,28 14,54 34,77']) {
    paintStroke(sheet, toe, { width: 5, pigment: VERMILION, density: 0.6, bleed: 2 });
  }
}

function paintStandingLeg(sheet: Sheet): void {
  paintStroke(sheet, '0,0 5,36 2,72', { ...WEB, width: 20, pressure: [1, 0.75, 0.8], side: 0.3 });
  paintWash(sheet, '12,68 -6,62 -66,68 -66,68 -50,78 -54,94 -54,94 -28,90 -10,102 -10,102', WEB);
  for (const toe of ['0,66 -30,65 -64,68', '0,68 -26,79 -52,93', '6,68 0,86 -10,100']) {
    paintStroke(sheet, toe, { width: 5, pigment: VERMILION, density: 0.8 });
  }
}

function paintBody(sheet: Sheet, headRotation: number, contour: StrokeOptions): void {
  const head = traceGooseHead(HEAD_CENTER.x, HEAD_CENTER.y, headRotation);
  const trunk = parsePoints(`${NAPE} ${BACK} ${TAIL} ${BELLY} ${BREAST}`);
  const mask = paintWash(sheet, [...head, ...trunk], WHITE_FILL);
  const shade = { ...FEATHER_SHADE, mask };
  paintStroke(sheet, '-186,-100 -116,6 40,20 166,-26 214,-130', { ...shade, width: 74 });
  paintStroke(sheet, '-70,-404 -34,-340 -54,-240 -66,-130', { ...shade, width: 36 });
  paintStroke(sheet, '-144,-296 -106,-274 -62,-284', { ...shade, width: 20, softness: 1 });

  const fineContour = { ...contour, pressure: [0.3, 0.7, 0.45, 0.7, 0.3] };
  paintStroke(sheet, [...head.slice(2), ...parsePoints(NAPE)], contour);
  paintStroke(sheet, [...parsePoints(BREAST), ...head.slice(0, 2)].reverse(), contour);
  paintStroke(sheet, `-34,-142 ${BACK}`, fineContour);
  paintStroke(sheet, TAIL, fineContour);
  paintStroke(sheet, `214,-96 ${BELLY} -160,-12`, contour);
  for (const tuft of ['-150,-104 -144,-88 -130,-82', '-140,-68 -132,-54 -118,-50']) {
    paintStroke(sheet, tuft, { width: 4, density: 0.35, pressure: LEAF_PRESSURE });
  }
}

/**
 * Paints the mascot facing left, within x -240..225 and y -410..35. The origin is the centre of
 * its waterline; standing feet reach y 120 and raised wings x -360.
 */
export function paintGoose(sheet: Sheet, pose: GoosePose = {}): void {
  const { expression = 'singing', headRotation = 0, wings = 'folded', legs = 'hidden' } = pose;
  if (legs === 'paddling') {
    paintPaddlingFoot(transformSheet(sheet, { x: -14, y: 20, rotation: -0.25 }));
    paintPaddlingFoot(transformSheet(sheet, { x: 76, y: 14, rotation: -0.85 }));
  }
  if (legs === 'standing') {
    paintStandingLeg(transformSheet(sheet, { x: -44, y: 14, rotation: 0.08 }));
    paintStandingLeg(transformSheet(sheet, { x: 48, y: 18, rotation: -0.08 }));
  }
  if (wings === 'raised') {
    const farWing = { x: -132, y: -104, scale: 0.92, rotation: -0.62, isMirrored: true };
    paintRaisedWing(transformSheet(sheet, farWing));
  }

  paintBody(sheet, headRotation, { ...FEATHER_CONTOUR, ...pose.contour });
  const head = transformSheet(sheet, { ...HEAD_CENTER, rotation: headRotation });
  paintGooseFace(head, expression);

  switch (wings) {
    case 'folded':
      paintFoldedWing(sheet);
      break;
    case 'raised':
      paintRaisedWing(transformSheet(sheet, { x: -6, y: -86, scale: 1.1, rotation: 0.26 }));
      break;
    case 'scratching':
      paintScratchingWing(sheet);
      break;
  }
}
