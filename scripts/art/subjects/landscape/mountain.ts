import { paintDot, paintStroke, paintWash } from '../../engine/brush';
import { clamp, lerp, smoothstep } from '../../engine/math';
import { sampleNoise } from '../../engine/noise';
import {
  BLUE_INK,
  INDIGO,
  MALACHITE,
  OCHRE,
  mixPigments,
  type Pigment,
} from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import type { Path, Point } from '../../engine/spline';
import type { Mask } from '../../engine/style';
import { createRidge, type Ridge } from './ridge';

export interface MountainPalette {
  base: Pigment;
  slope: Pigment;
  summit: Pigment;
}

interface Mountain extends Ridge {
  strength: number;
  mistMask: Mask;
  /** The part of the outline that is above the mist. */
  bodyMask: Mask;
}

const BLUE_GREEN_PALETTE: MountainPalette = {
  base: OCHRE,
  slope: MALACHITE,
  summit: mixPigments(INDIGO, MALACHITE, 0.3),
};

function paintColorWashes(
  sheet: Sheet,
  ridge: Ridge,
  strength: number,
  palette: MountainPalette,
): Mountain {
  const { outline, getHeight } = ridge;
  const mistMask: Mask = (x, y) => smoothstep(0, 0.5, getHeight(x, y));
  const shapeMask = paintWash(sheet, outline, {
    isPolygon: true,
    pigment: palette.base,
    density: 0.28,
    opacity: 1,
    mask: mistMask,
    load: (x, y) => smoothstep(1.1, 0.25, getHeight(x, y)),
  });
  paintWash(sheet, outline, {
    isPolygon: true,
    pigment: palette.slope,
    tipPigment: palette.summit,
    density: 0.5 * strength,
    mottle: 0.7,
    bleed: 8,
    softness: 0.4,
    granulation: 0.22,
    load: (x, y) => 1.25 * smoothstep(0.1, 0.9, getHeight(x, y)),
  });
  const bodyMask: Mask = (x, y) => (shapeMask(x, y) === 0 ? 0 : shapeMask(x, y) * mistMask(x, y));
  return { ...ridge, strength, mistMask, bodyMask };
}

function paintFold(sheet: Sheet, mountain: Mountain, startX: number, startY: number): void {
  const { random } = sheet;
  const { summitX, strength, bodyMask } = mountain;
  const drift = clamp((startX - summitX) / 400, -0.3, 0.3) + random(-0.6, 0.3);
  const length = random(90, 220);
  const width = random(30, 75);
  const side = drift < 0 ? -1 : 1;
  const traceFold = (offsetX: number, startFraction: number, endFraction: number): Point[] =>
    [0, 0.2, 0.4, 0.6, 0.8, 1].map((fraction) => {
      const depth = lerp(startFraction, endFraction, fraction) * length;
      const bend = drift * depth * (0.6 + depth / 300) + 13 * sampleNoise(depth / 35, startX);
      return [startX + offsetX + bend, startY + depth];
    });

  paintStroke(sheet, traceFold(side * width * 0.4, -0.1, 1), {
    width,
    pigment: BLUE_INK,
    density: random(0.07, 0.27) * strength,
    side,
    pressure: [0.6, 1, 0.9, 0.5],
    load: [1.2, 1, 0.1],
    dryness: [0.2, 0.45, 0.65],
    roughness: 4,
    bleed: 4,
    softness: 0.3,
    mask: bodyMask,
  });
  for (let index = 0; index < 3; index++) {
    const start = random(0, 0.2 * index);
    paintStroke(sheet, traceFold(index * random(-18, 18), start, start + random(0.3, 0.6)), {
      width: random(4, 11),
      density: (0.65 - index * 0.15) * strength,
      dryness: [0.4, 0.62],
      roughness: 2,
      mask: bodyMask,
    });
  }
}

function paintMoss(sheet: Sheet, mountain: Mountain, x: number, y: number): void {
  const { random } = sheet;
  const { strength, mistMask, bodyMask } = mountain;
  paintDot(sheet, x, y + 10, random(18, 34), {
    pigment: BLUE_INK,
    density: 0.25 * strength,
    bleed: 9,
    softness: 0.7,
    roughness: 14,
    mottle: 0.8,
    mask: bodyMask,
  });
  for (let count = random(4, 13); count > 0; count--) {
    paintDot(sheet, x + random(-15, 15), y + random(-3, 22), random(2.5, 7), {
      aspect: 0.55,
      jitter: 0.3,
      pigment: BLUE_INK,
      density: random(0.3, 1.4) * strength,
      bleed: 2,
      softness: random(0, 0.8),
      mask: mistMask,
    });
  }
}

function paintRockTexture(sheet: Sheet, mountain: Mountain): void {
  const { random } = sheet;
  const { crest, baseY, getHeight } = mountain;
  for (let index = 3; index < crest.length - 3; index += Math.round(random(3, 7))) {
    const [x, crestY] = crest[index];
    const isOnCrest = random() < 0.5;
    const y = isOnCrest ? crestY : lerp(crestY, baseY, random(0.15, 0.5));
    paintFold(sheet, mountain, x, y);
    const isGentleSlope = Math.abs(crest[index + 3][1] - crest[index - 3][1]) < 22;
    if (isGentleSlope && getHeight(x, y) > 0.4) paintMoss(sheet, mountain, x, y);
  }
}

function paintBrokenContour(sheet: Sheet, { crest, strength, mistMask }: Mountain): void {
  const { random } = sheet;
  const contour = crest.map(([x, y]): Point => [x, y + 3]);
  for (let index = 0; index < contour.length - 6; index += 17) {
    paintStroke(sheet, contour.slice(index, index + Math.round(random(9, 20))), {
      width: random(5, 14) * strength,
      density: random(0.4, 1) * strength,
      pressure: [0.1, 1, 0.35, 0.8, 0.1],
      side: -0.6,
      dryness: [0.3, 0.4, 0.6],
      roughness: 3,
      mask: mistMask,
    });
  }
}

/**
 * Paints colour (染), texture strokes (皴), moss dots (点) and a contour (勾), fading into mist at
 * `baseY`. Coordinates are sheet pixels; `strength` is about 0.7 at mid-distance and 1.3 close up.
 */
export function paintMountain(
  sheet: Sheet,
  path: Path,
  baseY: number,
  strength: number,
  palette = BLUE_GREEN_PALETTE,
): void {
  const mountain = paintColorWashes(sheet, createRidge(path, baseY), strength, palette);
  paintRockTexture(sheet, mountain);
  paintBrokenContour(sheet, mountain);
}
