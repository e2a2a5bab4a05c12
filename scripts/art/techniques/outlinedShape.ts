import { LEAF_PRESSURE, paintStroke, paintWash } from '../engine/brush';
import type { Pigment } from '../engine/pigments';
import type { Sheet } from '../engine/sheet';
import { parsePoints, type Path } from '../engine/spline';
import type { Mask, StrokeOptions, WashOptions } from '../engine/style';
import { CONTOUR } from './markStyles';

interface OutlinedShape {
  /** Consecutive parts of the outline. Each is one contour stroke; gaps between them get none. */
  edges: readonly Path[];
  fill: WashOptions;
  contour?: StrokeOptions;
  /** Runs after the fill and before the contour. `mask` is the coverage of the fill. */
  paintInterior?: (mask: Mask) => void;
}

const DEFAULT_CONTOUR = {
  ...CONTOUR,
  width: 11,
  pressure: [0.25, 1, 0.55, 0.95, 0.65, 0.12],
  dryness: [0.05, 0.3, 0.4],
} satisfies StrokeOptions;

/** Paints an opaque wash with a broken ink contour and returns its mask. */
export function paintOutlinedShape(sheet: Sheet, shape: OutlinedShape): Mask {
  const mask = paintWash(sheet, shape.edges.flatMap(parsePoints), { opacity: 1, ...shape.fill });
  shape.paintInterior?.(mask);
  for (const edge of shape.edges) {
    paintStroke(sheet, edge, { ...DEFAULT_CONTOUR, ...shape.contour });
  }
  return mask;
}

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
