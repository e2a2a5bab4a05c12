import { paintDot, paintStroke, paintWash } from '../engine/brush';
import { defineIllustration } from '../engine/illustration';
import { BLUE_INK, INDIGO, MALACHITE, OCHRE, VERMILION, mixPigments } from '../engine/pigments';
import { transformSheet, type Sheet } from '../engine/sheet';
import { paintGoose } from '../subjects/birds/goose';
import { paintQuestionMark } from '../subjects/objects/glyphs';
import { paintInkPot } from '../subjects/objects/inkPot';
import { paintWritingBrush } from '../subjects/objects/writingBrush';
import { POND_HIGHLIGHT } from '../subjects/water/pond';
import { SHADE } from '../techniques/markStyles';
import { paintVignette } from '../techniques/vignette';

const PUDDLE =
  '160,448 206,440 256,448 312,446 346,464 312,480 290,498 226,496 176,500 128,484 146,466';
const WET_INK = { pigment: BLUE_INK, density: 1.6, mottle: 0.8, bleed: 7, halo: 0.2, opacity: 1 };
const DROPS = [
  { x: 368, y: 474, radius: 11, aspect: 0.5 },
  { x: 100, y: 496, radius: 9, aspect: 0.5 },
  { x: 326, y: 508, radius: 6, aspect: 0.6 },
];
const BREAST_SPOTS = [
  { x: -122, y: -44, radius: 15 },
  { x: -90, y: -18, radius: 8 },
  { x: -96, y: -72, radius: 6 },
];

function paintSpill(sheet: Sheet): void {
  paintWash(sheet, PUDDLE, { ...WET_INK, density: 0.9, bleed: 12, softness: 1, roughness: 12 });
  paintWash(sheet, PUDDLE, { ...WET_INK, roughness: 4 });
  for (const { x, y, radius, aspect } of DROPS) {
    paintDot(sheet, x, y, radius, { ...WET_INK, aspect, bleed: 2 });
  }
  paintInkPot(transformSheet(sheet, { x: 124, y: 388, scale: 1.05, rotation: 1.75 }));
  paintStroke(sheet, '182,404 198,426 208,476', {
    ...WET_INK,
    width: 30,
    pressure: [0.5, 0.7, 1.2],
    load: [1.3, 1.1, 0],
    opacity: 0,
    rim: 0,
    bleed: 1,
  });
  paintStroke(sheet, '230,462 266,464 300,460', { ...POND_HIGHLIGHT, width: 6 });
  paintWritingBrush(transformSheet(sheet, { x: 520, y: 504, scale: 0.82, rotation: 1.34 }));
}

function paintScene(sheet: Sheet): void {
  paintVignette(
    transformSheet(sheet, { x: 390, y: 260 }),
    320,
    250,
    mixPigments(INDIGO, MALACHITE, 0.25),
    0.16,
  );
  paintVignette(transformSheet(sheet, { x: 360, y: 468 }), 354, 66, OCHRE, 0.3);
  for (const shadow of ['400,484 500,488 620,478', '50,452 110,458 170,452']) {
    paintStroke(sheet, shadow, { ...SHADE, width: 20, density: 0.3 });
  }
  paintSpill(sheet);
  const goose = transformSheet(sheet, { x: 494, y: 390, scale: 0.8, rotation: -0.04, seed: 3 });
  paintGoose(goose, {
    expression: 'puzzled',
    headRotation: -0.28,
    wings: 'scratching',
    legs: 'standing',
  });
  for (const { x, y, radius } of BREAST_SPOTS) {
    paintDot(goose, x, y, radius, {
      ...WET_INK,
      density: 1.2,
      jitter: 0.1,
      bleed: 4,
      roughness: 4,
    });
  }
  const questionMark = transformSheet(sheet, { x: 246, y: 104, scale: 1.05, rotation: -0.24 });
  paintQuestionMark(questionMark, { pigment: VERMILION, density: 1.1, opacity: 1, mottle: 0.7 });
}

export const artwork = defineIllustration({
  width: 720,
  height: 540,
  maxKilobytes: 50,
  paint: paintScene,
});
