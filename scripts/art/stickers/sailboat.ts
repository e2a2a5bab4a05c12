import { LEAF_PRESSURE, paintDot, paintStroke, paintWash } from '../engine/brush';
import { GAMBOGE, INDIGO, MALACHITE, VERMILION, mixPigments } from '../engine/pigments';
import { transformSheet, type Sheet } from '../engine/sheet';
import { defineSticker } from '../engine/sticker';
import { paintSailboat } from '../subjects/boats/sailboat';
import { paintBackgroundDisc } from '../techniques/backgroundDisc';
import { WHITE_FILL } from '../techniques/markStyles';
import { paintOutlinedShape } from '../techniques/outlinedShape';

const RIVER = {
  pigment: mixPigments(INDIGO, MALACHITE, 0.3),
  density: 0.55,
  opacity: 1,
  mottle: 0.5,
  rim: 0,
};
const WAVE_BACK = '84,34 50,6 16,-40 -28,-54 -60,-34 -56,-8';
const WAVE_FRONT = '-56,-8 -40,-20 -26,-4 -42,22 -76,34';
const WAVES = [
  { x: -200, y: 208 },
  { x: -60, y: 232, scale: 0.9 },
  { x: 80, y: 238, scale: 0.8 },
  { x: 210, y: 224, scale: 0.72 },
];
const GULL = '76,-200 94,-204 110,-190 110,-190 122,-208 142,-212';

function paintWave(sheet: Sheet): void {
  paintOutlinedShape(sheet, {
    edges: [WAVE_BACK, WAVE_FRONT],
    fill: RIVER,
    contour: { width: 8, pigment: INDIGO, density: 1, pressure: [0.2, 1, 0.9, 0.5] },
    paintInterior: (mask) =>
      paintStroke(sheet, WAVE_BACK, {
        ...WHITE_FILL,
        width: 50,
        pressure: [0, 0.5, 1, 1],
        roughness: 5,
        mask,
      }),
  });
  paintStroke(sheet, '-6,-8 12,24 46,44', { ...WHITE_FILL, width: 7, pressure: LEAF_PRESSURE });
}

function paintSunrise(sheet: Sheet): void {
  const mask = paintBackgroundDisc(transformSheet(sheet, { x: 6, y: -14 }), {
    pigment: VERMILION,
    density: 0.55,
    accentPigment: VERMILION,
  });
  paintDot(sheet, 0, 110, 320, {
    pigment: GAMBOGE,
    density: 0.5,
    aspect: 0.5,
    opacity: 0.3,
    jitter: 0,
    bleed: 50,
    softness: 1,
    mask,
  });
  paintStroke(sheet, GULL, {
    ...WHITE_FILL,
    width: 9,
    pressure: [0.1, 1, 0.7, 1, 0.1],
    roughness: 0.5,
  });
  paintWash(sheet, '-296,226 -230,170 0,160 230,166 300,220 210,276 0,296 -200,280', {
    ...RIVER,
    rim: 0.8,
    roughness: 3,
    bleed: 4,
  });
  paintStroke(sheet, '-280,234 -180,272 20,284 240,254', {
    ...RIVER,
    width: 30,
    opacity: 0,
    side: 0.5,
    dryness: [0, 0.25, 0.55],
  });
}

function paintBoatOnWaves(sheet: Sheet): void {
  paintSailboat(transformSheet(sheet, { y: -6, rotation: -0.09 }));
  // A separate coverage buffer excludes the waves from the silhouette.
  const foreground = { ...sheet, coverage: new Float32Array(sheet.coverage.length) };
  for (const wave of WAVES) paintWave(transformSheet(foreground, wave));
}

export const artwork = defineSticker({
  transform: { x: 384, y: 390 },
  paintBackground: paintSunrise,
  paintSubject: paintBoatOnWaves,
});
