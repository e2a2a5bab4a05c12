import { paintStroke } from '../engine/brush';
import { defineIllustration } from '../engine/illustration';
import { GAMBOGE, MALACHITE, ORANGE, SAP_GREEN, mixPigments } from '../engine/pigments';
import { transformSheet, type Sheet } from '../engine/sheet';
import { parsePoints } from '../engine/spline';
import { SHADE } from '../subjects/animal';
import { paintDuckling } from '../subjects/duckling';
import { paintGoose } from '../subjects/goose';
import { paintGrassTuft } from '../subjects/grassTuft';
import { PEACH_PINK, paintPeachBlossom } from '../subjects/peachBlossom';
import { paintVignette } from '../subjects/vignette';

const BLOSSOMS = [
  { x: 96, y: 110, scale: 0.8, rotation: 0.4, seed: 4 },
  { x: 590, y: 96, scale: 0.9, rotation: 1, seed: 4 },
  { x: 410, y: 46, scale: 0.55, rotation: 2, seed: 4 },
  { x: 70, y: 300, scale: 0.55, rotation: 3, seed: 4 },
];
const PETAL_CENTERS = '150,52 44,196 146,140 372,104 486,62 660,160 584,196 668,246 128,330 536,30';
const PETAL_PIGMENTS = [PEACH_PINK, GAMBOGE, PEACH_PINK, MALACHITE];

function paintMeadow(sheet: Sheet): void {
  paintVignette(
    transformSheet(sheet, { x: 350, y: 230 }),
    330,
    226,
    mixPigments(GAMBOGE, ORANGE, 0.25),
    0.36,
  );
  paintVignette(transformSheet(sheet, { x: 370, y: 424 }), 340, 52, SAP_GREEN, 0.55);
  for (const shadow of ['230,436 340,440 450,432', '556,428 600,430 646,426']) {
    paintStroke(sheet, shadow, { ...SHADE, width: 18, pigment: MALACHITE, density: 0.36 });
  }
  for (const [x, y] of parsePoints('140,432 180,444 496,446 664,424')) {
    paintGrassTuft(transformSheet(sheet, { x, y, scale: 0.7 }), 62, 5, 0.9);
  }
}

function paintPetals(sheet: Sheet): void {
  for (const transform of BLOSSOMS) paintPeachBlossom(transformSheet(sheet, transform));
  parsePoints(PETAL_CENTERS).forEach(([x, y], index) => {
    paintStroke(transformSheet(sheet, { x, y, rotation: sheet.random(0, 6) }), '-10,0 0,-3 10,0', {
      width: 14,
      pigment: PETAL_PIGMENTS[index % PETAL_PIGMENTS.length],
      density: 0.7,
      pressure: [0.15, 0.9, 1, 0.5],
      side: 0.5,
      opacity: 0.9,
    });
  });
}

function paintScene(sheet: Sheet): void {
  paintMeadow(sheet);
  paintPetals(sheet);
  paintGoose(transformSheet(sheet, { x: 352, y: 350, scale: 0.74, rotation: 0.06, seed: 3 }), {
    expression: 'laughing',
    headRotation: 0.3,
    wings: 'raised',
    legs: 'standing',
  });
  paintDuckling(
    transformSheet(sheet, { x: 600, y: 366, scale: 0.98, rotation: 0.16, seed: 2 }),
    'cheering',
  );
}

export const artwork = defineIllustration({
  width: 720,
  height: 480,
  maxKilobytes: 58,
  paint: paintScene,
});
