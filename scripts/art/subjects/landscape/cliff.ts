import { paintDot, paintStroke, paintWash } from '../../engine/brush';
import { smoothstep } from '../../engine/math';
import { sampleFractal, sampleNoise } from '../../engine/noise';
import { BLUE_INK, mixPigments } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { parsePoints, sampleSpline, type Path, type Point } from '../../engine/spline';
import type { Mask } from '../../engine/style';
import type { MountainPalette } from './mountain';

/** A sheer rock face, in sheet pixels. */
export interface Cliff {
  /** Runs up one side, over the top and down the other side. */
  skyline: Path;
  baseY: number;
  /** Height above `baseY` over which the rock fades out. */
  mistHeight: number;
  /** The direction in which the ledges step down: 1 for right, -1 for left. */
  facing: 1 | -1;
  /** About 0.6 at mid-distance and 1.2 close up. */
  strength: number;
  palette: MountainPalette;
}

const PIXELS_PER_LEDGE = 6200;

function traceSkyline(skyline: Path): Point[] {
  return sampleSpline(parsePoints(skyline), 7).map(([x, y]) => [
    x + 13 * sampleFractal(y / 46, x / 70, 3),
    y + 9 * sampleFractal(x / 36, y / 90, 3),
  ]);
}

/** Paints the opaque colour of the rock and returns its mask. */
function paintRockColor(sheet: Sheet, cliff: Cliff, crest: readonly Point[], mistMask: Mask): Mask {
  const { baseY, strength, palette } = cliff;
  const topY = Math.min(...crest.map(([, y]) => y));
  const outline: Point[] = [
    ...crest,
    [crest[crest.length - 1][0], baseY + 40],
    [crest[0][0], baseY + 40],
  ];
  const getAltitude = (x: number, y: number): number =>
    (baseY - y) / Math.min(baseY - topY, 380) + 0.35 * sampleFractal(x / 60, y / 190);
  const shapeMask = paintWash(sheet, outline, {
    isPolygon: true,
    pigment: palette.base,
    density: 0.4 * strength,
    opacity: 1,
    mask: mistMask,
    granulation: 0.06,
    load: (x, y) => smoothstep(1, 0.2, getAltitude(x, y)),
  });
  paintWash(sheet, outline, {
    isPolygon: true,
    pigment: palette.slope,
    tipPigment: palette.summit,
    density: 0.55 * strength,
    mottle: 0.7,
    bleed: 6,
    halo: 0.15,
    mask: mistMask,
    granulation: 0.08,
    load: (x, y) => 1.15 * smoothstep(0, 0.9, getAltitude(x, y)),
  });
  return (x, y) => (shapeMask(x, y) === 0 ? 0 : shapeMask(x, y) * mistMask(x, y));
}

function paintScrub(sheet: Sheet, { strength, palette }: Cliff, [x, y]: Point, mask: Mask): void {
  const { random } = sheet;
  const pigment = mixPigments(palette.summit, BLUE_INK, 0.45);
  paintDot(sheet, x, y, random(18, 30), {
    aspect: 0.5,
    pigment,
    density: 0.4 * strength,
    bleed: 6,
    softness: 0.55,
    roughness: 9,
    mottle: 0.8,
    mask,
  });
  for (let count = random(5, 12); count > 0; count--) {
    paintDot(sheet, x + random(-22, 22), y + random(-12, 10), random(3, 7.5), {
      aspect: 0.6,
      jitter: 0.3,
      pigment,
      density: random(0.5, 1.4) * strength,
      bleed: 2,
      softness: random(0, 0.6),
      mask,
    });
  }
}

/** Paints a ledge that turns down into a crack (折带皴), with a side-brush shadow (斧劈皴). */
function paintLedge(sheet: Sheet, { facing, strength }: Cliff, [x, y]: Point, mask: Mask): void {
  const { random } = sheet;
  const length = random(90, 230);
  const width = random(26, 60);
  const slant = facing * random(0.02, 0.2);
  const crack = [0.1, 0.3, 0.5, 0.75, 1].map((fraction): Point => {
    const depth = fraction * length;
    return [x + facing * 8 + slant * depth + 7 * sampleNoise(depth / 40, x), y + depth];
  });
  const shadow = crack.map(([crackX, crackY]): Point => [crackX + facing * width * 0.42, crackY]);
  paintStroke(sheet, shadow, {
    width,
    pigment: BLUE_INK,
    density: random(0.1, 0.3) * strength,
    side: facing,
    pressure: [0.8, 1, 0.8, 0.4],
    load: [1.3, 0.9, 0.1],
    dryness: [0.15, 0.4, 0.62],
    roughness: 3,
    bleed: 4,
    softness: 0.35,
    mask,
  });
  const [corner] = crack;
  const ledgeStart: Point = [corner[0] - facing * random(20, 54), corner[1] - random(4, 24)];
  const line = {
    density: random(0.35, 0.8) * strength,
    streak: 0.7,
    roughness: 2,
    isFlat: true,
    mask,
  };
  paintStroke(sheet, [ledgeStart, corner], {
    ...line,
    width: random(5, 11),
    pressure: [0.1, 1],
    dryness: [0.55, 0.3],
  });
  paintStroke(sheet, crack, {
    ...line,
    width: random(6, 12),
    pressure: [1, 0.35, 0.8, 0.3, 0.1],
    dryness: [0.32, 0.48, 0.62],
  });
  for (const [cutX, cutY] of crack.slice(1, 3)) {
    paintStroke(
      sheet,
      `${cutX},${cutY} ${cutX + facing * random(14, 30)},${cutY + random(30, 56)}`,
      {
        ...line,
        width: random(14, 26),
        density: 0.24 * strength,
        pressure: [1, 0.5],
        dryness: [0.35, 0.7],
      },
    );
  }
}

function paintCliff(sheet: Sheet, cliff: Cliff): void {
  const { random } = sheet;
  const { baseY, mistHeight, strength } = cliff;
  const crest = traceSkyline(cliff.skyline);
  const mistMask: Mask = (x, y) =>
    smoothstep(0.1, 1, (baseY - y) / mistHeight + 0.3 * sampleFractal(x / 150, y / 60));
  const bodyMask = paintRockColor(sheet, cliff, crest, mistMask);

  const left = Math.min(...crest.map(([x]) => x));
  const right = Math.max(...crest.map(([x]) => x));
  const top = Math.min(...crest.map(([, y]) => y));
  for (let count = ((right - left) * (baseY - top)) / PIXELS_PER_LEDGE; count > 0; count--) {
    const point: Point = [Math.round(random(left, right)), Math.round(random(top, baseY))];
    if (bodyMask(...point) < 0.5) continue;
    paintLedge(sheet, cliff, point, bodyMask);
    if (random() < 0.3) paintScrub(sheet, cliff, point, bodyMask);
  }

  for (let index = 0; index < crest.length - 6; index += 11) {
    paintStroke(sheet, crest.slice(index, index + Math.round(random(9, 17))), {
      width: random(6, 13) * strength,
      density: random(0.5, 1.1) * strength,
      pressure: [0.1, 1, 0.4, 0.8, 0.1],
      side: -0.6,
      dryness: [0.3, 0.42, 0.6],
      roughness: 2.5,
      mask: mistMask,
    });
    const isGentleSlope = Math.abs(crest[index + 5][1] - crest[index][1]) < 18;
    if (isGentleSlope) paintScrub(sheet, cliff, crest[index + 2], mistMask);
  }
}

/** Paints `cliffs` from far to near, each with its index as its seed. */
export function paintCliffs(sheet: Sheet, cliffs: readonly Cliff[]): void {
  cliffs.forEach((cliff, seed) => paintCliff(transformSheet(sheet, { seed }), cliff));
}
