import { themeColors } from '../../../src/theme/colors';
import { LEAF_PRESSURE, paintStroke, paintWash } from '../engine/brush';
import { defineIllustration } from '../engine/illustration';
import { clamp, lerp, smoothstep } from '../engine/math';
import { sampleFractal } from '../engine/noise';
import { createPigment } from '../engine/pigments';
import type { Sheet } from '../engine/sheet';
import { parsePoints, sampleSpline, type Point } from '../engine/spline';
import type { StrokeOptions } from '../engine/style';
import { createRidge } from '../subjects/landscape/ridge';

const WIDTH = 1170;
const HEIGHT = 330;
/** Bluer than `INDIGO`, which turns grey on yellow paper at these densities. */
const HILL_BLUE = createPigment(58, 116, 196);
/** Caps overlapping marks of `HILL_BLUE`, so that muted text keeps a contrast of 4.5:1. */
const MAX_DENSITY = 0.077;

interface HillRange {
  skyline: string;
  density: number;
  /** Distance below the crest at which the wash has faded into mist. */
  depth: number;
}

const RANGES: readonly HillRange[] = [
  {
    skyline:
      '-40,150 30,84 80,80 120,100 160,44 210,30 250,84 290,100 340,176 430,196 500,160 550,168 610,206 720,212 790,142 850,140 900,110 940,44 1000,30 1050,96 1120,84 1210,150',
    density: 0.052,
    depth: 130,
  },
  {
    skyline:
      '-40,170 30,150 110,204 180,186 240,146 290,160 350,226 450,262 580,262 680,232 770,256 870,200 930,196 980,210 1050,146 1100,136 1150,176 1210,196',
    density: 0.066,
    depth: 100,
  },
  {
    skyline:
      '-40,250 60,230 130,246 200,282 310,266 440,302 620,312 780,296 890,296 980,256 1040,252 1110,272 1210,244',
    density: 0.072,
    depth: 260,
  },
];

function paintSlopeTexture(sheet: Sheet, crest: readonly Point[], options: StrokeOptions): void {
  const { random } = sheet;
  for (let index = 4; index < crest.length - 4; index += Math.round(random(2, 7))) {
    const [x, y] = crest[index];
    const descent = crest[index + 4][1] - crest[index - 4][1];
    const drift = clamp(descent * 2, -34, 34) + random(-12, 12);
    const length = random(20, 50) + Math.abs(descent) * 1.6;
    const path: Point[] = [
      [x, y],
      [x + drift * 0.3, y + length / 2],
      [x + drift, y + length],
    ];
    paintStroke(sheet, path, {
      ...options,
      width: random(8, 30),
      pressure: LEAF_PRESSURE,
      load: [1, 0.9, 0.3],
      dryness: [0.3, 0.62],
      streak: 0.6,
    });
  }
}

function paintRange(sheet: Sheet, { skyline, density, depth }: HillRange): void {
  const { crest, outline } = createRidge(skyline, HEIGHT);
  const smoothCrest = sampleSpline(parsePoints(skyline).map(sheet.transformPoint), 1);
  const crestYByColumn = Array.from(
    { length: sheet.width },
    (_, column) => smoothCrest.find(([x]) => x >= column)?.[1] ?? 0,
  );
  const getLoad = (x: number, y: number): number => {
    const distance = (y - crestYByColumn[clamp(x, 0, sheet.width - 1)]) / sheet.scale;
    return lerp(1, 0.3, smoothstep(0, 1, distance / depth + 0.3 * sampleFractal(x / 160, y / 60)));
  };
  const mask = paintWash(sheet, outline, {
    isPolygon: true,
    pigment: HILL_BLUE,
    density,
    load: getLoad,
    opacity: 1,
    mottle: 0.2,
    granulation: 0.2,
    roughness: 3,
  });
  paintSlopeTexture(sheet, crest, { pigment: HILL_BLUE, density: 0.03, mask });
}

function limitDensity({ density }: Sheet): void {
  density.forEach((value, index) => {
    density[index] = Math.min(value, MAX_DENSITY * HILL_BLUE[index % 3]);
  });
}

function paintHills(sheet: Sheet): void {
  for (const range of RANGES) paintRange(sheet, range);
  limitDensity(sheet);
}

export const artwork = defineIllustration({
  width: WIDTH,
  height: HEIGHT,
  maxKilobytes: 30,
  paint: paintHills,
  overlayTextColor: themeColors.mutedText,
});
