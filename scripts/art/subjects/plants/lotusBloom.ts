import { createResist, paintDot, paintStroke, paintWash } from '../../engine/brush';
import {
  GAMBOGE,
  INK,
  MALACHITE,
  ROUGE,
  SAP_GREEN,
  WHITE,
  mixPigments,
} from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import type { Point } from '../../engine/spline';

type LotusColor = 'red' | 'white';

/** A petal that points up from the origin at `rotation` 0; `bend` offsets its middle in px. */
type Petal = readonly [rotation: number, length: number, halfWidth: number, bend: number];

const BACK_PETALS: readonly Petal[] = [
  [-0.66, 172, 34, -18],
  [0.72, 160, 34, 16],
  [-0.2, 190, 42, -10],
  [0.28, 168, 40, 12],
  [-1.75, 150, 24, 18],
  [2.1, 158, 30, -22],
];
const FRONT_PETALS: readonly Petal[] = [
  [-1.08, 165, 32, -28],
  [1.25, 178, 32, 26],
  [-0.62, 112, 32, -20],
  [0.55, 96, 36, 18],
];
const BUD_PETALS: readonly Petal[] = [
  [0, 145, 26, 0],
  [-0.12, 118, 17, -16],
  [0.14, 118, 17, 16],
];
/** Pairs of relative height and relative width, from the tip to the base. */
const PETAL_PROFILE = [
  [1, 0],
  [0.82, 0.6],
  [0.55, 1],
  [0.28, 0.8],
  [0.06, 0.2],
];

/** Returns a path from tip to base; `lateral` is -1 on the left edge and 1 on the right edge. */
function traceMeridian([, length, halfWidth, bend]: Petal, lateral: number): Point[] {
  return PETAL_PROFILE.map(([fraction, spread]) => [
    lateral * spread * halfWidth + bend * Math.sin(fraction * Math.PI),
    -fraction * length,
  ]);
}

function traceOutline(petal: Petal): Point[] {
  return [...traceMeridian(petal, -1).reverse(), ...traceMeridian(petal, 1)];
}

function paintRedPetal(sheet: Sheet, petal: Petal): void {
  const [, , halfWidth, bend] = petal;
  const resist = createResist(sheet);
  const density = sheet.random(0.38, 0.8);
  paintWash(sheet, traceOutline(petal), { pigment: ROUGE, density: 0.05, opacity: 0.97 });
  for (const sign of [-1, 1]) {
    paintStroke(sheet, traceMeridian(petal, sign * 0.45), {
      width: halfWidth * 1.25,
      pigment: ROUGE,
      density,
      pressure: [0.12, 0.8, 1, 0.85, 0.3],
      load: [1.9, 0.8, 0.35, 0.1],
      side: -sign * sheet.random(0.1, 0.6),
      dryness: [0, 0.22, 0.6],
      streak: 0.55,
      bleed: 6,
      halo: 0.3,
      softness: 0.35,
      roughness: 3,
      mottle: 0.5,
      resist,
    });
  }
  paintStroke(sheet, traceMeridian(petal, bend < 0 ? -1.03 : 1.03), {
    width: 4.5,
    pigment: ROUGE,
    density: 0.8,
    pressure: [1, 0.4, 0.9, 0.1],
    dryness: [0.1, 0.6],
    bleed: 2,
  });
}

function paintWhitePetal(sheet: Sheet, petal: Petal): void {
  const [, , halfWidth] = petal;
  const mask = paintWash(sheet, traceOutline(petal), {
    pigment: WHITE,
    opacity: 1,
    roughness: 0.7,
  });
  paintStroke(sheet, traceMeridian(petal, 0), {
    width: halfWidth * 2,
    pigment: SAP_GREEN,
    density: 0.25,
    pressure: 1,
    load: [0, 0.05, 0.5, 1.3],
    streak: 0.8,
    mask,
  });
  for (const lateral of [-1, 1]) {
    paintStroke(sheet, traceMeridian(petal, lateral), {
      width: 6.5,
      pigment: mixPigments(INK, SAP_GREEN, 0.3),
      density: 0.55,
      load: [1.8, 0.8, 0.6],
      pressure: [1, 0.35, 0.9, 0.1],
      dryness: [0.1, 0.55],
      bleed: 2,
    });
  }
}

function paintPetals(sheet: Sheet, petals: readonly Petal[], color: LotusColor): void {
  const paintPetal = color === 'red' ? paintRedPetal : paintWhitePetal;
  for (const petal of petals) {
    const [rotation] = petal;
    paintPetal(transformSheet(sheet, { rotation }), petal);
  }
}

function paintSeedHead(sheet: Sheet): void {
  const { random } = sheet;
  paintDot(sheet, 0, 0, 33, {
    aspect: 0.7,
    pigment: GAMBOGE,
    density: 0.9,
    opacity: 1,
    bleed: 6,
    softness: 0.5,
  });
  for (let angle = -3.3; angle < 0.2; angle += random(0.08, 0.22)) {
    const x = Math.cos(angle) * random(34, 50);
    const y = Math.sin(angle) * random(24, 40);
    paintStroke(sheet, `${x * 0.6},${y * 0.5} ${x},${y}`, {
      width: 5,
      pigment: GAMBOGE,
      density: 1.3,
      opacity: 0.9,
      pressure: [0.3, 1],
    });
    if (random() < 0.5) {
      paintDot(sheet, x, y, random(1.6, 3.2), { density: 1.3, jitter: 0.4, bleed: 2 });
    }
  }
  for (const [x, y] of [
    [-12, -4],
    [1, -11],
    [12, -3],
    [0, 2],
  ]) {
    paintDot(sheet, x, y, 3.2, { pigment: MALACHITE, density: 1.3 });
  }
}

/** Paints an open bloom, 330 px wide and 190 px tall. The origin is the top of its stem. */
export function paintLotusBloom(sheet: Sheet, color: LotusColor = 'red'): void {
  paintPetals(sheet, BACK_PETALS, color);
  paintSeedHead(transformSheet(sheet, { y: -88 }));
  paintPetals(sheet, FRONT_PETALS, color);
}

/** Paints a closed bud whose tip is at (0, -145). The origin is the top of its stem. */
export function paintLotusBud(sheet: Sheet): void {
  paintPetals(sheet, BUD_PETALS, 'red');
}
