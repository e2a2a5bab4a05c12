import { LEAF_PRESSURE, paintDot, paintStroke, paintWash } from '../engine/brush';
import { defineIcon } from '../engine/icon';
import { smoothstep } from '../engine/math';
import { sampleNoise } from '../engine/noise';
import { GAMBOGE, INDIGO, OCHRE, ORANGE, createPigment, mixPigments } from '../engine/pigments';
import { transformSheet, type Sheet } from '../engine/sheet';
import type { Mask } from '../engine/style';
import { WHITE_FILL } from '../subjects/animal';
import { paintGoose } from '../subjects/goose';

/** Renders as #2A4E7A at density 1 and close to #12233F at density 2. */
const NIGHT_BLUE = createPigment(20, 61, 116);
const MOON_GOLD = mixPigments(GAMBOGE, OCHRE, 0.16);
const MOON = { x: 20, y: -62, radius: 366 };
const HORIZON_Y = 150;
const GOOSE_TRANSFORM = { x: 14, y: 262, scale: 1.5, seed: 3 };
const RIPPLES = [
  '-400,262 -300,318 -130,346 30,350',
  '90,346 250,322 392,262',
  '-220,388 -20,408 200,390',
];
const RIPPLE = { width: 26, pressure: LEAF_PRESSURE, opacity: 1, halo: 0 };

function createSkyMask(sheet: Sheet): Mask {
  const [, horizonY] = sheet.transformPoint([0, HORIZON_Y]);
  return (x, y) => smoothstep(1.5, -1.5, y - horizonY + 5 * sampleNoise(x / 70, 3));
}

function paintNight(sheet: Sheet): void {
  const [moonX, moonY] = sheet.transformPoint([MOON.x, MOON.y]);
  paintWash(sheet, '-540,-540 540,-540 540,540 -540,540', {
    isPolygon: true,
    pigment: NIGHT_BLUE,
    load: (x, y) =>
      1 +
      0.6 * smoothstep(300, 700, Math.hypot(x - moonX, y - moonY)) +
      0.4 * smoothstep(560, 900, y),
    mottle: 0.16,
    granulation: 0.05,
  });
}

function paintMoon(sheet: Sheet): void {
  const skyMask = createSkyMask(sheet);
  const gold = { pigment: MOON_GOLD, density: 0.85, opacity: 1, halo: 0 };
  const discMask = paintDot(sheet, MOON.x, MOON.y, MOON.radius, {
    ...gold,
    jitter: 0.002,
    mottle: 0.35,
    mask: skyMask,
  });
  paintStroke(sheet, '-60,-400 190,-340 340,-140 320,150', {
    width: 170,
    pigment: ORANGE,
    density: 0.2,
    side: -0.7,
    dryness: [0.6, 0.35, 0.2],
    mask: (x, y) => discMask(x, y) * skyMask(x, y),
  });
  for (const path of ['-370,182 0,180 410,180', '-330,222 0,220 370,218']) {
    paintStroke(sheet, path, { ...gold, width: 22, pressure: [0.1, 1, 1, 1, 1, 1, 0.1] });
  }
}

function paintForeground(sheet: Sheet): void {
  paintMoon(sheet);
  paintGoose(transformSheet(sheet, GOOSE_TRANSFORM), { headRotation: 0.3 });
  for (const path of RIPPLES) {
    paintStroke(sheet, path, { ...RIPPLE, pigment: INDIGO, density: 0.5, dryness: [0, 0.2, 0.45] });
  }
}

function paintMonochrome(sheet: Sheet): void {
  const ring = { jitter: 0, roughness: 0, mask: createSkyMask(sheet) };
  paintDot(sheet, MOON.x, MOON.y, MOON.radius + 50, { ...WHITE_FILL, ...ring });
  paintDot(sheet, MOON.x, MOON.y, MOON.radius + 20, { ...ring, density: 3 });
  paintGoose(transformSheet(sheet, GOOSE_TRANSFORM), { headRotation: 0.3 });
  for (const path of RIPPLES) paintStroke(sheet, path, { ...RIPPLE, ...WHITE_FILL, width: 34 });
}

export const artwork = defineIcon({
  paintBackground: paintNight,
  paintForeground,
  paintMonochrome,
});
