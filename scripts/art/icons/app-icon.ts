import { LEAF_PRESSURE, paintDot, paintStroke, paintWash } from '../engine/brush';
import { defineIcon } from '../engine/icon';
import { lerp, smoothstep } from '../engine/math';
import { sampleNoise } from '../engine/noise';
import { GAMBOGE, INDIGO, OCHRE, createPigment, mixPigments } from '../engine/pigments';
import { transformSheet, type Sheet } from '../engine/sheet';
import { parsePoints } from '../engine/spline';
import type { Mask } from '../engine/style';
import { paintGoose } from '../subjects/birds/goose';
import { WHITE_FILL } from '../techniques/markStyles';

/** Renders close to #2A4E7A at density 1 and to #12233F at density 2. */
const NIGHT_BLUE = createPigment(20, 64, 112);
const MOON_YELLOW = mixPigments(GAMBOGE, OCHRE, 0.1);
const MOON = { x: 0, y: -72, radius: 384 };
const HORIZON_Y = 168;
const GOOSE_TRANSFORM = { x: 68, y: 268, scale: 1.52, seed: 3 };
const GOOSE_HEAD_ROTATION = 0.24;
/** A solid outline separates the white head from the moon at 40 px. */
const GOOSE_CONTOUR = {
  width: 14,
  pigment: NIGHT_BLUE,
  density: 1.9,
  opacity: 1,
  side: 0,
  pressure: [0.5, 1, 0.7, 1, 0.8, 0.3],
  dryness: [0, 0.15, 0.3],
};
const HILLS =
  '-880,190 -860,-10 -720,50 -600,-20 -500,30 -440,84 -380,96 -280,168 280,168 380,110 440,60 500,70 600,-10 720,40 860,0 880,190';
const STAR_CENTERS = '-408,-336 -330,-424 -452,-190 372,-396 444,-270';
const WATERLINE = '-290,276 -130,320 70,330 250,314 400,268';
const RIPPLES = ['-390,236 -300,280 -160,306 -10,312', '110,312 290,290 432,230'];
const MOON_REFLECTIONS = [
  '-230,356 10,364 270,354',
  '-140,402 30,406 200,398',
  '-60,442 30,444 120,440',
];

const WATER_STROKE = { pressure: LEAF_PRESSURE, opacity: 1, halo: 0, streak: 0.5 };
const MOONLIGHT = { pigment: MOON_YELLOW, density: 0.74, opacity: 1, halo: 0 };

function createSkyMask(sheet: Sheet): Mask {
  const [, horizonY] = sheet.transformPoint([0, HORIZON_Y]);
  return (x, y) => smoothstep(1.5, -1.5, y - horizonY + 4 * sampleNoise(x / 70, 3));
}

function paintNight(sheet: Sheet): void {
  const [moonX, moonY] = sheet.transformPoint([MOON.x, MOON.y]);
  const night = { pigment: NIGHT_BLUE, mottle: 0.14, granulation: 0.05, rim: 0 };
  paintWash(sheet, '-860,-860 860,-860 860,860 -860,860', {
    ...night,
    isPolygon: true,
    load: (x, y) => {
      const moonDistance = Math.hypot(x - moonX, y - moonY) / sheet.scale;
      return lerp(0.95, 1.85, smoothstep(340, 720, moonDistance));
    },
  });
  paintWash(sheet, HILLS, { ...night, density: 0.8, roughness: 6, mask: createSkyMask(sheet) });
  for (const [x, y] of parsePoints(STAR_CENTERS)) {
    paintDot(sheet, x, y, sheet.random(6, 10), { ...MOONLIGHT, density: 0.3, jitter: 0.05 });
  }
}

function paintMoon(sheet: Sheet): void {
  const skyMask = createSkyMask(sheet);
  const discMask = paintDot(sheet, MOON.x, MOON.y, MOON.radius, {
    ...MOONLIGHT,
    jitter: 0,
    rim: 0,
    mottle: 0.45,
    mask: skyMask,
  });
  const mask: Mask = (x, y) => discMask(x, y) * skyMask(x, y);
  paintStroke(sheet, '-330,120 -330,-190 -170,-380 110,-400', {
    ...MOONLIGHT,
    width: 130,
    density: 0.36,
    opacity: 0.75,
    pressure: LEAF_PRESSURE,
    dryness: [0.25, 0.4, 0.6],
    streak: 0.5,
    mask,
  });
  const crater = {
    pigment: mixPigments(GAMBOGE, OCHRE, 0.5),
    density: 0.2,
    bleed: 9,
    softness: 0.25,
    mottle: 0.8,
    roughness: 7,
    jitter: 0.05,
    mask,
  };
  paintDot(sheet, 196, -256, 62, crater);
  paintDot(sheet, 286, -132, 36, crater);
  paintDot(sheet, 170, -110, 24, crater);
}

function paintForeground(sheet: Sheet): void {
  paintMoon(sheet);
  paintGoose(transformSheet(sheet, GOOSE_TRANSFORM), {
    headRotation: GOOSE_HEAD_ROTATION,
    contour: GOOSE_CONTOUR,
  });
  paintStroke(sheet, WATERLINE, {
    ...WATER_STROKE,
    width: 70,
    pigment: NIGHT_BLUE,
    streak: 0.15,
    rim: 0,
  });
  for (const path of RIPPLES) {
    paintStroke(sheet, path, {
      ...WATER_STROKE,
      width: 22,
      pigment: INDIGO,
      density: 0.5,
      dryness: [0, 0.2, 0.45],
    });
  }
  for (const path of MOON_REFLECTIONS) {
    paintStroke(sheet, path, {
      ...WATER_STROKE,
      ...MOONLIGHT,
      width: 24,
      dryness: [0.1, 0.25, 0.5],
    });
  }
}

function paintMonochrome(sheet: Sheet): void {
  const ring = { jitter: 0, roughness: 0, mask: createSkyMask(sheet) };
  paintDot(sheet, 0, -40, 462, { ...WHITE_FILL, ...ring });
  paintDot(sheet, 0, -40, 422, { ...ring, density: 3 });
  paintGoose(transformSheet(sheet, { ...GOOSE_TRANSFORM, x: 20, scale: 1.48 }), {
    headRotation: GOOSE_HEAD_ROTATION,
    contour: { density: 0 },
  });
  for (const path of ['-290,350 0,376 290,350', '-150,436 0,446 150,436']) {
    paintStroke(sheet, path, { ...WATER_STROKE, ...WHITE_FILL, width: 42 });
  }
}

export const artwork = defineIcon({
  paintBackground: paintNight,
  paintForeground,
  paintMonochrome,
});
