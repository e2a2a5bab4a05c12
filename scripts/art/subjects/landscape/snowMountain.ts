import { paintStroke, paintWash } from '../../engine/brush';
import { clamp, smoothstep } from '../../engine/math';
import { sampleNoise } from '../../engine/noise';
import { BLUE_INK, createPigment } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import type { Path, Point } from '../../engine/spline';
import type { Mask } from '../../engine/style';
import { WHITE_FILL } from '../../techniques/markStyles';
import { createRidge } from './ridge';

export const SNOW_SHADOW = createPigment(90, 132, 190);

function traceGully([startX, startY]: Point, drift: number, length: number): Point[] {
  return [0, 0.2, 0.4, 0.6, 0.8, 1].map((fraction): Point => {
    const depth = fraction * length;
    return [
      startX + drift * depth * (0.6 + fraction / 2) + 22 * sampleNoise(depth / 30, startX),
      startY + depth,
    ];
  });
}

function paintGully(sheet: Sheet, gully: readonly Point[], inkDensity: number, mask: Mask): void {
  const { random } = sheet;
  const width = random(36, 70);
  const shadow = gully.map(([x, y]): Point => [x + width * 0.4, y]);
  paintStroke(sheet, shadow, {
    width,
    pigment: SNOW_SHADOW,
    density: 0.066 + inkDensity * 0.1,
    side: 0.8,
    load: [1.1, 1, 0.2],
    dryness: [0, 0.2, 0.55],
    roughness: 4,
    bleed: 4,
    softness: 0.35,
    rim: 0.1,
    mask,
  });
  for (let count = 0; count < 4; count++) {
    const startIndex = Math.floor(random(0, 3.5));
    const crag = transformSheet(sheet, { x: random(-8, 12) * count });
    paintStroke(crag, gully.slice(startIndex, startIndex + 3), {
      width: random(4, 8) + count * 4,
      pigment: BLUE_INK,
      density: inkDensity * (0.7 - count * 0.15),
      pressure: [0.1, 1, 0.5, 0.8, 0.1],
      dryness: [0.42 + count * 0.04, 0.66],
      roughness: 3,
      mask,
    });
  }
}

/** Paints a white mountain with dry-brush rock of `inkDensity`. Coordinates are sheet pixels. */
export function paintSnowMountain(
  sheet: Sheet,
  path: Path,
  baseY: number,
  inkDensity: number,
): void {
  const { random } = sheet;
  const { crest, outline, summitX, getHeight } = createRidge(path, baseY);
  const mistMask: Mask = (x, y) => smoothstep(0, 0.35, getHeight(x, y));
  const shapeMask = paintWash(sheet, outline, {
    ...WHITE_FILL,
    density: 0.8,
    isPolygon: true,
    mask: mistMask,
  });
  const mask: Mask = (x, y) => shapeMask(x, y) * mistMask(x, y);
  for (let index = 4; index < crest.length; index += Math.round(random(10, 17))) {
    const [x, y] = crest[index];
    const drift = clamp((x - summitX) / 130, -0.6, 0.6) + random(-0.4, 0.25);
    paintGully(
      sheet,
      traceGully([x, y - 10], drift, (baseY - y) * random(0.5, 0.85) + 40),
      inkDensity,
      mask,
    );
  }
  for (let index = 0; index < crest.length - 6; index += 18) {
    paintStroke(sheet, crest.slice(index, index + Math.round(random(10, 18))), {
      width: random(4, 8),
      pigment: BLUE_INK,
      density: 0.09 + inkDensity * 0.8,
      opacity: 1,
      pressure: [0.1, 1, 0.4, 0.8, 0.1],
      dryness: [0.25, 0.5],
      rim: 0,
      halo: 0,
      mask: mistMask,
    });
  }
}
