import { LEAF_PRESSURE, paintDot, paintStroke } from '../../engine/brush';
import { ROUGE, VERMILION } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import { paintBlush, paintEye } from '../../techniques/facialFeatures';
import { paintOutlinedShape } from '../../techniques/outlinedShape';
import { COAT, CREAM, GOLD, HAIR } from './ponyStyles';

const FAR_EAR = ['-146,-216 -152,-266 -132,-308', '-132,-308 -102,-274 -92,-226'];
const NEAR_EAR = ['-84,-226 -74,-276 -36,-310', '-36,-310 -20,-260 -42,-204'];
const INNER_EAR = '-60,-222 -50,-256 -40,-286';
const BLAZE = '-160,-222 -194,-166 -240,-110';
const EYELASH = '-140,-168 -124,-165 -111,-170';
const NOSTRIL = '-254,-92 -246,-86 -244,-78';
const MOUTH = '-256,-52 -228,-46 -206,-62';
const FORELOCK = [
  '-92,-238 -144,-246 -184,-226 -220,-228',
  '-90,-234 -140,-224 -186,-186',
  '-86,-232 -110,-216 -122,-186',
];

function paintSkullAndEars(sheet: Sheet): void {
  paintOutlinedShape(sheet, {
    edges: FAR_EAR,
    fill: { ...COAT, density: 1 },
    contour: { width: 9 },
  });
  paintOutlinedShape(sheet, {
    edges: [
      '-90,-240 -152,-228 -196,-184 -228,-140 -266,-112',
      '-280,-82 -264,-36 -218,-22 -172,-38',
      '-156,-42 -110,-44 -56,-70 -26,-136 -40,-204',
    ],
    fill: COAT,
    paintInterior: (mask) => {
      paintDot(sheet, -244, -66, 62, { ...CREAM, aspect: 1.2, jitter: 0.02, mask });
      paintStroke(sheet, BLAZE, {
        ...CREAM,
        width: 34,
        bleed: 2,
        pressure: [0.6, 1, 0.7],
        mask,
      });
    },
  });
  paintOutlinedShape(sheet, {
    edges: NEAR_EAR,
    fill: COAT,
    contour: { width: 9 },
  });
  paintStroke(sheet, INNER_EAR, {
    width: 20,
    pigment: ROUGE,
    density: 0.4,
    opacity: 0.8,
    pressure: LEAF_PRESSURE,
    bleed: 3,
  });
}

function paintFace(sheet: Sheet): void {
  paintBlush(sheet, -106, -106, 22);
  paintDot(sheet, -140, -152, 27, { ...CREAM, aspect: 1.1, density: 0.2, jitter: 0.03 });
  paintEye(sheet, -142, -150, 20);
  paintStroke(sheet, EYELASH, {
    width: 7,
    density: 2.2,
    pressure: [1, 0.8, 0.1],
    roughness: 0,
  });
  paintStroke(sheet, NOSTRIL, {
    width: 9,
    density: 1.3,
    pressure: [0.7, 1, 0.5],
    roughness: 0,
  });
  paintStroke(sheet, MOUTH, { width: 6, density: 1.7, roughness: 0 });
}

function paintBridle(sheet: Sheet): void {
  paintStroke(sheet, '-222,-142 -190,-102 -174,-42', GOLD);
  paintStroke(sheet, '-182,-82 -120,-66 -66,-100 -44,-190', GOLD);
  paintDot(sheet, -183, -82, 15, { ...GOLD, jitter: 0.03 });
  paintDot(sheet, -183, -82, 7, { pigment: VERMILION, roughness: 0 });
}

function paintForelock(sheet: Sheet): void {
  for (const path of FORELOCK) {
    paintStroke(sheet, path, { ...HAIR, width: 34 });
  }
}

/** Paints the bridled head in the coordinates of `paintPony`. */
export function paintPonyHead(sheet: Sheet): void {
  paintSkullAndEars(sheet);
  paintFace(sheet);
  paintBridle(sheet);
  paintForelock(sheet);
}
