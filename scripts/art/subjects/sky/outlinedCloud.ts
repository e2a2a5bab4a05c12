import { paintStroke } from '../../engine/brush';
import type { Pigment } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import type { Path } from '../../engine/spline';
import { paintOutlinedShape } from '../../techniques/outlinedShape';

export interface OutlinedCloud {
  /** Consecutive arcs of the outline. */
  lobes: readonly Path[];
  curls: readonly Path[];
  linePigment: Pigment;
  /** The path of the wet shadow. */
  underside: Path;
  shadePigment: Pigment;
}

/** Paints the opaque, curled cloud on which the subject of a sticker stands. */
export function paintOutlinedCloud(sheet: Sheet, cloud: OutlinedCloud): void {
  const line = {
    width: 8,
    pigment: cloud.linePigment,
    density: 1.2,
    load: 1,
    pressure: [0.5, 1, 0.8, 0.3],
  };
  paintOutlinedShape(sheet, {
    edges: cloud.lobes,
    fill: { pigment: cloud.shadePigment, density: 0.05 },
    contour: line,
    paintInterior: (mask) =>
      paintStroke(sheet, cloud.underside, {
        width: 72,
        pigment: cloud.shadePigment,
        density: 0.38,
        pressure: 1,
        bleed: 14,
        softness: 1,
        mottle: 0.6,
        mask,
      }),
  });
  for (const curl of cloud.curls) paintStroke(sheet, curl, line);
}
