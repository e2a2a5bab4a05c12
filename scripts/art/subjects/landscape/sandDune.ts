import { LEAF_PRESSURE, paintStroke, paintWash } from '../../engine/brush';
import { smoothstep } from '../../engine/math';
import { OCHRE, mixPigments, type Pigment } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import { parsePoints, sampleSpline, type Point } from '../../engine/spline';
import type { Mask } from '../../engine/style';

/** Coordinates are sheet pixels. */
export interface SandDune {
  /** The skyline, from left to right. */
  crest: string;
  /** The edge that winds down from the summit; the slope on its right is in shadow. */
  spine: string;
  shadowDensity: number;
}

const SHADOW_WIDTH = 520;

function paintWindRipples(
  sheet: Sheet,
  spine: readonly Point[],
  pigment: Pigment,
  mask: Mask,
): void {
  const { random } = sheet;
  for (const [x, y] of spine.filter((_, index) => index % 5 === 4)) {
    const length = random(120, 320);
    const ripple = `${x - 14},${y} ${x - length * 0.35},${y + random(2, 10)} ${x - length * 0.7},${y + length * 0.11} ${x - length},${y + length * 0.13}`;
    paintStroke(sheet, ripple, {
      width: random(3, 9),
      pigment,
      density: random(0.1, 0.26),
      pressure: LEAF_PRESSURE,
      dryness: [0.3, 0.55],
      mask,
    });
  }
}

export function paintSandDune(sheet: Sheet, dune: SandDune, shadowPigment: Pigment): void {
  const crest = sampleSpline(parsePoints(dune.crest), 8);
  const spine = sampleSpline(parsePoints(dune.spine), 8);
  const [summitX, summitY] = spine[0];
  const [, footY] = spine[spine.length - 1];
  const outline: Point[] = [
    ...crest,
    [crest[crest.length - 1][0], sheet.height + 20],
    [crest[0][0], sheet.height + 20],
  ];
  const mask = paintWash(sheet, outline, {
    isPolygon: true,
    pigment: mixPigments(OCHRE, shadowPigment, 0.22),
    density: 0.2,
    mottle: 0.5,
    opacity: 1,
    halo: 0,
    load: (_, y) => 0.15 + smoothstep(summitY, summitY + 300, y),
  });
  const shadowEndX = summitX + SHADOW_WIDTH;
  paintWash(
    sheet,
    [[summitX, summitY - 20], ...spine, [shadowEndX, footY], [shadowEndX, summitY - 20]],
    {
      isPolygon: true,
      pigment: shadowPigment,
      density: dune.shadowDensity,
      mottle: 0.5,
      granulation: 0.2,
      bleed: 5,
      softness: 0.3,
      roughness: 3,
      mask,
      load: (x, y) => smoothstep(footY, summitY, y) * smoothstep(shadowEndX, summitX, x),
    },
  );
  paintWindRipples(sheet, spine, shadowPigment, mask);
  paintStroke(sheet, dune.crest, {
    width: 10,
    pigment: shadowPigment,
    density: 0.3,
    pressure: [0.2, 1, 0, 1, 0],
    dryness: [0.4, 0.6, 0.4],
  });
}
