import { paintDot, paintStroke, paintWash } from '../../engine/brush';
import { clamp, lerp, smoothstep } from '../../engine/math';
import { INK, mixPigments, type Pigment } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import type { Path } from '../../engine/spline';
import type { MarkOptions, Mask } from '../../engine/style';
import { createRidge, type Ridge } from './ridge';

function paintFolds(sheet: Sheet, ridge: Ridge, options: MarkOptions): void {
  const { random } = sheet;
  for (const [x, y] of ridge.crest.filter((_, index) => index % 7 === 4 && random() < 0.65)) {
    const drift = clamp((x - ridge.summitX) / 1.5, -90, 90) + random(-30, 30);
    const fold = `${x},${y - 10} ${x + drift * 0.3},${y + 55} ${x + drift},${y + random(110, 170)}`;
    paintStroke(sheet, fold, {
      ...options,
      width: random(26, 56),
      side: Math.sign(drift) * 0.7,
      load: [1, 0.2],
      dryness: [0.1, 0.6],
      roughness: 5,
      bleed: 4,
      softness: 0.3,
    });
  }
}

function paintCrestTrees(sheet: Sheet, ridge: Ridge, options: MarkOptions): void {
  const { random } = sheet;
  ridge.crest.forEach(([x, y], index) => {
    if (index % 37 > 9 || random() < 0.4) return;
    paintDot(sheet, x, y + random(0, 6), random(2.5, 4.5), {
      ...options,
      aspect: random(1.6, 3),
      jitter: 0.3,
      bleed: 2,
      softness: 0.4,
    });
  });
}

/** Paints a backlit hill that pales into mist at `baseY`. Coordinates are sheet pixels. */
export function paintNightHill(
  sheet: Sheet,
  path: Path,
  baseY: number,
  density: number,
  pigment: Pigment,
): void {
  const ridge = createRidge(path, baseY);
  const mistMask: Mask = (x, y) => smoothstep(0, 0.35, ridge.getHeight(x, y));
  const shapeMask = paintWash(sheet, ridge.outline, {
    isPolygon: true,
    pigment,
    density,
    opacity: 1,
    mottle: 0.35,
    roughness: 3,
    granulation: 0.1,
    mask: mistMask,
    load: (x, y) => lerp(0.25, 1, smoothstep(0.05, 0.8, ridge.getHeight(x, y))),
  });
  const inkedPigment = mixPigments(pigment, INK, 0.4);
  paintFolds(sheet, ridge, {
    pigment: inkedPigment,
    density: density * 0.26,
    mask: (x, y) => shapeMask(x, y) * mistMask(x, y),
  });
  paintCrestTrees(sheet, ridge, { pigment: inkedPigment, density: density * 0.7, mask: mistMask });
}
