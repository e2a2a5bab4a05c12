import { LEAF_PRESSURE, paintStroke } from '../engine/brush';
import type { Pigment } from '../engine/pigments';
import type { Sheet } from '../engine/sheet';
import type { Mask, StrokeOptions } from '../engine/style';
import { paintOutlinedShape } from './outlinedShape';

export interface ShapeStyle {
  pigment: Pigment;
  density: number;
  contourWidth: number;
  /** Defaults to `pigment`. */
  shadePigment?: Pigment;
}

/** Paints an outlined shape that darkens towards its `edges`, and returns its mask. */
export function paintShadedShape(sheet: Sheet, edges: readonly string[], style: ShapeStyle): Mask {
  const { pigment, density, contourWidth, shadePigment = pigment } = style;
  const shade: StrokeOptions = {
    width: contourWidth * 6,
    pigment: shadePigment,
    density: density * 0.45,
    pressure: LEAF_PRESSURE,
    dryness: [0.1, 0.45],
    bleed: 4,
    softness: 0.45,
  };
  return paintOutlinedShape(sheet, {
    edges,
    fill: { pigment, density, mottle: 0.7, bleed: 2, halo: 0.2, roughness: 1, granulation: 0.09 },
    contour: {
      width: contourWidth,
      density: 1.25,
      pressure: [0.2, 1, 0.4, 0.95, 0.55, 0.1],
      dryness: [0.05, 0.38, 0.5],
      roughness: 1,
      bleed: 1,
    },
    paintInterior: (mask) => {
      for (const edge of edges) paintStroke(sheet, edge, { ...shade, mask });
    },
  });
}
