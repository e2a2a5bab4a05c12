import { paintDot, paintStroke } from '../../engine/brush';
import { BLUE_INK, INK, OCHRE, mixPigments } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import { parsePoints, sampleSpline } from '../../engine/spline';
import type { Mask } from '../../engine/style';
import { paintOutlinedShape } from '../../techniques/outlinedShape';

function paintBarkTexture(sheet: Sheet, edge: string, mask: Mask): void {
  const { random } = sheet;
  paintStroke(sheet, edge, {
    width: 52,
    density: 0.42,
    pressure: [1, 0.7, 1, 0.6],
    dryness: [0.3, 0.5, 0.35],
    streak: 0.7,
    mottle: 0.9,
    bleed: 3,
    softness: 0.35,
    mask,
  });
  for (const [x, y] of sampleSpline(parsePoints(edge), 70)) {
    paintDot(sheet, x + random(-16, 16), y + random(-20, 20), random(8, 22), {
      aspect: 1.6,
      pigment: BLUE_INK,
      density: random(0.15, 0.6),
      bleed: 6,
      softness: 0.6,
      roughness: 8,
      mask,
    });
  }
}

/** Paints an old trunk between two `edges`: the first runs upwards and the second downwards. */
export function paintTreeTrunk(sheet: Sheet, edges: readonly [string, string]): void {
  paintOutlinedShape(sheet, {
    edges,
    fill: { pigment: mixPigments(OCHRE, INK, 0.25), density: 0.38, mottle: 0.7, roughness: 3 },
    contour: { width: 12, dryness: [0.2, 0.45, 0.3], roughness: 3 },
    paintInterior: (mask) => {
      for (const edge of edges) paintBarkTexture(sheet, edge, mask);
    },
  });
}
