import { paintDot, paintStroke, paintWash } from '../../engine/brush';
import {
  BLUE_INK,
  INDIGO,
  INK,
  OCHRE,
  ROUGE,
  SKIN_TONE,
  VERMILION,
  mixPigments,
} from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import type { Mask } from '../../engine/style';
import { CONTOUR, WHITE_FILL } from '../../techniques/markStyles';
import { paintOutlinedShape } from '../../techniques/outlinedShape';
import { paintWritingBrush } from '../objects/writingBrush';

const CONTOUR_LINE = {
  width: 4.4,
  density: 1.1,
  dryness: [0.1, 0.38, 0.5],
  roughness: 0.5,
  bleed: 1,
};
const SKIN = { pigment: SKIN_TONE, density: 0.17, roughness: 0.3 };
const HAIR = {
  pigment: BLUE_INK,
  density: 1.5,
  mottle: 0.8,
  bleed: 2,
  opacity: 1,
  roughness: 0.5,
  streak: 0.5,
};
const FEATURE = { width: 4, density: 2.2, pressure: [0.4, 1, 0.4], roughness: 0 };

function paintRobe(sheet: Sheet, mask: Mask): void {
  paintOutlinedShape(sheet, {
    edges: ['-104,150 -88,80 -62,50 -26,36', '26,36 62,50 88,80 104,150'],
    fill: { pigment: INDIGO, density: 0.26, mottle: 0.9, mask },
    contour: { ...CONTOUR_LINE, width: 6, mask },
  });
  const collar = { ...WHITE_FILL, width: 13, pressure: 1, roughness: 0.5, mask };
  for (const path of ['-32,40 -18,72 2,94', '32,40 14,82 -30,132'])
    paintStroke(sheet, path, collar);
  for (const fold of ['-56,54 -76,92 -84,140', '-36,76 -42,106 -44,140', '48,52 36,96 24,142']) {
    paintStroke(sheet, fold, {
      width: 22,
      pigment: INDIGO,
      density: 0.45,
      side: 0.7,
      streak: 0.6,
      dryness: [0.2, 0.55],
      mask,
    });
  }
  paintStroke(sheet, '-58,84 -56,110 -60,140', { ...CONTOUR, ...CONTOUR_LINE, mask });
}

function paintFace(sheet: Sheet): void {
  const halves = [false, true].map((isMirrored) => transformSheet(sheet, { isMirrored }));
  for (const half of halves) {
    paintOutlinedShape(half, {
      edges: ['46,-22 58,-22 59,-6 47,4'],
      fill: SKIN,
      contour: { ...CONTOUR_LINE, width: 4 },
    });
  }
  const jaw = '-44,-54 -51,-14 -42,22 0,44 42,22 51,-14 44,-54';
  paintOutlinedShape(sheet, { edges: [jaw], fill: SKIN, contour: CONTOUR_LINE });
  paintStroke(sheet, '-11,21 -5,26 5,26 11,21', {
    ...FEATURE,
    width: 3.4,
    pigment: mixPigments(VERMILION, INK, 0.2),
    density: 1.2,
  });
  for (const half of halves) {
    paintDot(half, 33, 3, 9, { pigment: ROUGE, density: 0.42, bleed: 4, softness: 1 });
    paintStroke(half, '12,-12 17,-19 26,-19 32,-11', { ...FEATURE, width: 4.6 });
    paintStroke(half, '11,-32 23,-35 37,-28', FEATURE);
    paintStroke(half, '3,12 13,13 21,19 24,32', {
      ...FEATURE,
      width: 4.2,
      density: 1.6,
      pressure: [0.6, 1, 0.1],
    });
  }
  paintStroke(sheet, '-5,1 0,4 5,1', { ...FEATURE, width: 3, pigment: OCHRE });
}

function paintBeard(sheet: Sheet): void {
  for (const path of ['-7,42 -7,58 -1,78', '7,42 7,58 4,78', '0,40 0,62 5,88']) {
    paintStroke(sheet, path, {
      ...HAIR,
      width: 10,
      opacity: 0.5,
      pressure: [0.7, 1, 0.1],
      dryness: [0.1, 0.55],
    });
  }
}

/** Paints a Tang futou (幞头): a soft cap with a raised crown and two hanging ribbons. */
function paintHat(sheet: Sheet): void {
  for (const path of ['-44,-60 -70,-54 -92,-30', '44,-60 68,-60 92,-72']) {
    paintStroke(sheet, path, {
      ...HAIR,
      width: 20,
      pressure: [0.3, 0.6, 1, 0.5],
      load: [1.2, 0.6],
      dryness: [0, 0.45],
      side: 0.5,
    });
  }
  paintWash(sheet, '-27,-78 -29,-106 -14,-120 0,-117 14,-120 29,-106 27,-78', {
    ...HAIR,
    density: 1,
    rim: 1.2,
  });
  paintWash(
    sheet,
    '-52,-34 -52,-34 -48,-68 -24,-87 24,-87 48,-68 52,-34 52,-34 36,-47 0,-52 -36,-47',
    HAIR,
  );
  const band = { width: 6, pigment: VERMILION, opacity: 1, pressure: 1, roughness: 0.3 };
  paintStroke(sheet, '-27,-86 0,-90 27,-86', band);
}

function paintWritingArm(sheet: Sheet, mask: Mask): void {
  paintOutlinedShape(sheet, {
    edges: ['44,140 52,96 72,62', '72,62 90,64 106,76', '106,76 108,110 96,150'],
    fill: { pigment: INDIGO, density: 0.3, mottle: 0.9, mask },
    contour: { ...CONTOUR_LINE, mask },
  });
  paintWritingBrush(transformSheet(sheet, { x: 122, y: -54, scale: 0.78, rotation: 3.45 }));
  paintOutlinedShape(sheet, {
    edges: ['78,66 72,48 82,34 102,38 106,56 96,70'],
    fill: SKIN,
    contour: { ...CONTOUR_LINE, width: 4 },
  });
  for (const finger of ['90,46 103,48', '89,55 103,58']) {
    paintStroke(sheet, finger, { ...FEATURE, width: 2.2, density: 1.2 });
  }
}

/** Paints the bust of a Tang poet within x -105..125 and y -120..150. `robeMask` crops the robe. */
export function paintPoetPortrait(sheet: Sheet, robeMask: Mask): void {
  paintRobe(sheet, robeMask);
  paintFace(sheet);
  paintBeard(sheet);
  paintHat(sheet);
  paintWritingArm(sheet, robeMask);
}
