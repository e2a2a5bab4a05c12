import { paintDot, paintStroke } from '../../engine/brush';
import { OCHRE } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import type { Profile } from '../../engine/spline';
import type { DotOptions, StrokeOptions, WashOptions } from '../../engine/style';
import { traceLimbEdges } from '../../techniques/limb';
import { paintOutlinedShape } from '../../techniques/outlinedShape';
import { paintGibbonHead } from './gibbonHead';
import { FUR, FUR_STREAK } from './gibbonStyles';

const PALE_FUR = { pigment: OCHRE, density: 0.26, roughness: 0.5 } satisfies WashOptions;
const DIGIT_CONTOUR = {
  width: 6,
  pressure: [0.8, 1, 0.7, 0.9],
  dryness: 0.1,
  roughness: 0.5,
} satisfies StrokeOptions;
const FINGER_LINE = {
  width: 4,
  density: 1.4,
  pressure: [1, 0.8, 0.3],
  roughness: 0,
} satisfies StrokeOptions;
const WRIST = { ...FUR, opacity: 1, softness: 1, jitter: 0 } satisfies DotOptions;
const HANGING_ARM = '40,96 126,42 198,-36 200,-86 170,-172 138,-240';
const RAISED_ARM = '-10,70 -100,104 -176,120 -214,96 -254,16';
const LEADING_LEG = '-10,176 -70,172 -106,190 -122,228';
const TRAILING_LEG = '20,168 38,212 72,226 108,214';

function paintLimb(sheet: Sheet, centerline: string, width: Profile): void {
  paintOutlinedShape(sheet, {
    edges: traceLimbEdges(centerline, width),
    fill: FUR,
    contour: { width: 9, dryness: [0.2, 0.45, 0.3] },
    paintInterior: (mask) => paintStroke(sheet, centerline, { ...FUR_STREAK, mask }),
  });
}

/** Paints fingers curled over a branch at the origin. */
function paintGrippingHand(sheet: Sheet, paintBranch: () => void): void {
  const style = { fill: PALE_FUR, contour: DIGIT_CONTOUR };
  paintOutlinedShape(sheet, { ...style, edges: ['-17,46 -28,22 -28,-10', '28,-10 28,22 17,46'] });
  paintDot(sheet, 0, 50, 15, WRIST);
  paintBranch();
  paintOutlinedShape(sheet, {
    ...style,
    edges: ['-10,0 -20,5 -30,-6 -24,-26 0,-32 24,-26 30,-6 20,5 10,0', '10,0 0,8 -10,0'],
  });
  for (const path of ['-10,0 -9,-16', '10,0 9,-16']) paintStroke(sheet, path, FINGER_LINE);
}

/** Paints a hand or foot that points down from the origin, with its thumb on the right. */
function paintOpenHand(sheet: Sheet): void {
  paintOutlinedShape(sheet, {
    edges: ['-17,-2 -24,28 -19,56 0,64 14,52 14,30', '14,30 30,38 37,24 17,-2'],
    fill: PALE_FUR,
    contour: DIGIT_CONTOUR,
  });
  for (const path of ['-9,62 -11,42', '3,62 1,42']) paintStroke(sheet, path, FINGER_LINE);
  paintDot(sheet, 0, -4, 15, WRIST);
}

function paintTorso(sheet: Sheet): void {
  paintOutlinedShape(sheet, {
    edges: [
      '78,102 70,144 48,180',
      '8,208 -8,210 -26,204',
      '-62,150 -56,126 -48,110',
      '-30,30 60,20',
    ],
    fill: { ...FUR, softness: 1, bleed: 2, density: 1.15 },
    contour: { width: 9 },
    paintInterior: (mask) =>
      paintDot(sheet, 6, 138, 38, {
        pigment: OCHRE,
        density: 0.4,
        aspect: 1.25,
        jitter: 0.04,
        opacity: 1,
        roughness: 5,
        bleed: 4,
        softness: 1,
        mask,
      }),
  });
}

/**
 * Paints a calling gibbon that hangs by one hand from (127, -260) and raises the other.
 * `paintBranch` runs after the gripping palm and before its fingers.
 */
export function paintGibbon(sheet: Sheet, paintBranch: (sheet: Sheet) => void): void {
  paintLimb(sheet, HANGING_ARM, [56, 44, 46, 42, 34]);
  paintLimb(sheet, RAISED_ARM, [54, 44, 46, 42, 34]);
  paintLimb(sheet, LEADING_LEG, [64, 54, 44, 34]);
  paintLimb(sheet, TRAILING_LEG, [64, 54, 44, 34]);
  paintTorso(sheet);
  const grippingHand = transformSheet(sheet, { x: 127, y: -260, rotation: -0.3 });
  paintGrippingHand(grippingHand, () => paintBranch(sheet));
  paintOpenHand(transformSheet(sheet, { x: -252, y: 20, rotation: 2.5, isMirrored: true }));
  paintOpenHand(transformSheet(sheet, { x: -121, y: 224, rotation: 0.5, scale: 0.92 }));
  paintOpenHand(
    transformSheet(sheet, { x: 106, y: 214, rotation: -1.1, scale: 0.92, isMirrored: true }),
  );
  paintGibbonHead(transformSheet(sheet, { x: -20, y: -44, rotation: -0.16, scale: 1.1 }));
}
