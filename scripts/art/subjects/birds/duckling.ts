import { LEAF_PRESSURE, paintDot, paintStroke, paintWash } from '../../engine/brush';
import { GAMBOGE, INK, OCHRE, ORANGE, VERMILION, mixPigments } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import { paintEye } from '../../techniques/facialFeatures';

type DucklingPose = 'swimming' | 'sleeping' | 'cheering';

const CROWN = '-58,-66 -50,-90 -26,-100 -2,-90 6,-68 2,-52';
const BACK = '2,-52 24,-50 44,-52 62,-64';
const BELLY = '62,-64 60,-26 34,2 -14,6 -44,-12 -44,-42';
const TUFT = '-36,-96 -26,-106 -8,-110 -8,-110 -14,-101 -14,-101 -1,-99 -1,-99 -6,-90';
const FOLDED_WING = '-8,-30 2,-16 24,-16 40,-36';
const RAISED_WING = '0,-36 14,-66 38,-86 40,-56 24,-24';

const DOWN = { pigment: GAMBOGE, density: 0.72, opacity: 1, bleed: 3, halo: 0.5, mottle: 0.5 };
const DOWN_SHADE = {
  pigment: ORANGE,
  density: 0.3,
  bleed: 5,
  softness: 1,
  pressure: LEAF_PRESSURE,
};
const DOWN_CONTOUR = {
  width: 4.6,
  pigment: mixPigments(OCHRE, INK, 0.4),
  density: 1.15,
  bleed: 2,
  pressure: [0.3, 1, 0.5, 0.9, 0.2],
  dryness: [0.1, 0.5],
  roughness: 1,
};
const BILL = { pigment: ORANGE, tipPigment: VERMILION, density: 1.2, opacity: 1, roughness: 0.5 };

function paintFeathers(sheet: Sheet, outline: string): void {
  paintWash(sheet, outline, { ...DOWN, density: 0.85, rim: 0, halo: 0 });
  paintStroke(sheet, outline, DOWN_CONTOUR);
}

function paintLegs(sheet: Sheet): void {
  for (const leg of ['-12,0 -20,20', '18,0 24,22']) {
    paintStroke(sheet, leg, { ...BILL, width: 6, pressure: 1 });
  }
  for (const foot of ['-16,20 -38,10 -36,20 -34,30', '26,19 6,28 16,32 22,39']) {
    paintWash(sheet, foot, BILL);
  }
}

/** Paints a duckling that faces left, 140 wide and 115 tall, above its waterline at the origin. */
export function paintDuckling(sheet: Sheet, pose: DucklingPose = 'swimming'): void {
  const isCheering = pose === 'cheering';
  if (isCheering) {
    paintLegs(sheet);
    paintFeathers(sheet, '-38,-36 -62,-42 -80,-44 -68,-24 -40,-14');
  }
  const mask = paintWash(sheet, `${CROWN} ${BACK} ${BELLY} -44,-42`, DOWN);
  paintStroke(sheet, '-44,-16 6,2 60,-34', { ...DOWN_SHADE, width: 28, mask });
  paintStroke(sheet, '-44,-96 -12,-92 2,-56', { ...DOWN_SHADE, width: 18, mask });
  for (const path of [CROWN, BACK, BELLY]) paintStroke(sheet, path, DOWN_CONTOUR);
  paintFeathers(sheet, TUFT);
  paintFeathers(sheet, isCheering ? RAISED_WING : FOLDED_WING);

  paintStroke(sheet, '-54,-67 -64,-67 -75,-69', { ...BILL, width: 13, pressure: [1, 0.75, 0.5] });
  const jaw = isCheering ? '-53,-61 -69,-54' : '-53,-61 -70,-63';
  paintStroke(sheet, jaw, { ...BILL, width: 8, pressure: [1, 0.6] });
  paintDot(sheet, -24, -60, 8, { pigment: VERMILION, density: 0.36, bleed: 4, softness: 1 });
  if (pose === 'sleeping') {
    paintStroke(sheet, '-44,-76 -37,-71 -28,-76', { width: 4, density: 2.4, roughness: 0.2 });
  } else {
    paintEye(sheet, -36, -75, 5.4);
  }
}
