import { paintStroke } from '../engine/brush';
import { defineIllustration } from '../engine/illustration';
import { GAMBOGE, MALACHITE, ORANGE, SAP_GREEN, mixPigments } from '../engine/pigments';
import { transformSheet, type Sheet } from '../engine/sheet';
import { parsePoints } from '../engine/spline';
import { paintDuckling } from '../subjects/birds/duckling';
import { paintGoose } from '../subjects/birds/goose';
import { paintGrassTuft } from '../subjects/plants/grass';
import { PEACH_PINK, paintPeachBlossom } from '../subjects/trees/peachBlossom';
import { SHADE } from '../techniques/markStyles';
import { paintVignette } from '../techniques/vignette';

const BLOSSOMS = [
  { x: 150, y: 110, scale: 0.85, rotation: 0.4, seed: 4 },
  { x: 660, y: 170, scale: 0.75, rotation: 1, seed: 4 },
  { x: 516, y: 50, scale: 0.6, rotation: 2, seed: 4 },
  { x: 64, y: 220, scale: 0.55, rotation: 3, seed: 4 },
];
const PETAL_CENTERS = '246,50 84,140 250,104 474,106 600,56 668,262 150,200 650,104 624,334';
const PETAL_PIGMENTS = [PEACH_PINK, GAMBOGE, PEACH_PINK, MALACHITE];

function paintMeadow(sheet: Sheet): void {
  paintVignette(
    transformSheet(sheet, { x: 376, y: 230 }),
    330,
    226,
    mixPigments(GAMBOGE, ORANGE, 0.25),
    0.36,
  );
  paintVignette(transformSheet(sheet, { x: 360, y: 424 }), 356, 52, SAP_GREEN, 0.55);
  for (const shadow of ['340,432 446,438 550,430', '104,426 150,430 196,426']) {
    paintStroke(sheet, shadow, { ...SHADE, width: 18, pigment: MALACHITE, density: 0.36 });
  }
  for (const [x, y] of parsePoints('78,424 250,444 590,438 630,424')) {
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
  paintGoose(transformSheet(sheet, { x: 456, y: 350, scale: 0.74, rotation: 0.06, seed: 3 }), {
    expression: 'laughing',
    headRotation: 0.3,
    wings: 'raised',
    legs: 'standing',
  });
  paintDuckling(
    transformSheet(sheet, {
      x: 146,
      y: 366,
      scale: 0.98,
      rotation: -0.2,
      isMirrored: true,
      seed: 2,
    }),
    'cheering',
  );
}

export const artwork = defineIllustration({
  width: 720,
  height: 480,
  maxKilobytes: 55,
  paint: paintScene,
});
