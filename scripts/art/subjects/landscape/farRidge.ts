import { paintStroke, paintWash } from '../../engine/brush';
import { clamp, smoothstep } from '../../engine/math';
import { INDIGO, INK, mixPigments, type Pigment } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import type { Path } from '../../engine/spline';
import type { Mask } from '../../engine/style';
import { createRidge } from './ridge';

export type FarRidge = readonly [skyline: Path, baseY: number, density: number];

const HAZE_BLUE = mixPigments(INDIGO, INK, 0.25);

/** Paints a pale ridge that fades into mist at `baseY`. Coordinates are sheet pixels. */
export function paintFarRidge(
  sheet: Sheet,
  path: Path,
  baseY: number,
  density: number,
  pigment = HAZE_BLUE,
): void {
  const { random } = sheet;
  const { crest, summitX, outline, getHeight } = createRidge(path, baseY);
  const mistMask: Mask = (x, y) => smoothstep(0, 0.9, getHeight(x, y));
  const shapeMask = paintWash(sheet, outline, {
    isPolygon: true,
    pigment,
    density: density * 0.8,
    opacity: 1,
    bleed: 7,
    halo: 0.12,
    softness: 0.35,
    rim: 0.5,
    mottle: 0.5,
    roughness: 3,
    mask: mistMask,
  });
  for (const [x, y] of crest.filter((_, index) => index % 16 === 8)) {
    const drift = clamp((x - summitX) / 4, -40, 40) + random(-40, 20);
    const fold = `${x},${y - 20} ${x + drift * 0.3},${y + 70} ${x + drift},${y + random(130, 220)}`;
    paintStroke(sheet, fold, {
      width: random(30, 70),
      pigment,
      density: density * 0.35,
      side: -0.8,
      load: [1, 0.2],
      dryness: [0, 0.5],
      roughness: 9,
      bleed: 6,
      softness: 0.4,
      mask: (maskX, maskY) => shapeMask(maskX, maskY) * mistMask(maskX, maskY),
    });
  }
}

/** Paints `ridges` from far to near. */
export function paintFarRidges(sheet: Sheet, ridges: readonly FarRidge[], pigment: Pigment): void {
  for (const [skyline, baseY, density] of ridges) {
    paintFarRidge(sheet, skyline, baseY, density, pigment);
  }
}
