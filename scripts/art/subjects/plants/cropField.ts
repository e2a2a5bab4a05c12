import { paintStroke, paintWash } from '../../engine/brush';
import { lerp } from '../../engine/math';
import { INK, OCHRE, mixPigments, type Pigment } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import { parsePoints, sampleSpline, type Point } from '../../engine/spline';

export interface CropField {
  /** `farEdge` and `nearEdge` run from left to right and have the same number of points. */
  farEdge: string;
  nearEdge: string;
  pigment: Pigment;
  rowCount: number;
}

/** Paints one plot with rows parallel to its edges. Paint plots from far to near. */
export function paintCropField(sheet: Sheet, field: CropField): void {
  const { pigment, rowCount } = field;
  const farEdge = parsePoints(field.farEdge);
  const nearEdge = parsePoints(field.nearEdge);
  const outline = [...sampleSpline(farEdge), ...sampleSpline(nearEdge).reverse()];
  paintWash(sheet, outline, {
    isPolygon: true,
    pigment,
    density: 0.3,
    opacity: 0.9,
    mottle: 0.7,
    roughness: 4,
    bleed: 12,
    softness: 0.6,
    granulation: 0.06,
  });
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
    const fraction = (rowIndex + 0.7) / (rowCount + 0.2);
    const row = farEdge.map(([x, y], index): Point => [
      lerp(x, nearEdge[index][0], fraction),
      lerp(y, nearEdge[index][1], fraction),
    ]);
    paintStroke(sheet, row, {
      width: 9,
      pigment: mixPigments(pigment, OCHRE, 0.3),
      density: 0.3,
      pressure: [0.5, 1, 0.8, 1, 0.5],
      dryness: [0.2, 0.45, 0.25],
      side: 0.5,
      roughness: 3,
      bleed: 3,
      softness: 0.35,
    });
  }
  paintStroke(sheet, farEdge, {
    width: 5,
    pigment: mixPigments(pigment, INK, 0.55),
    density: 0.6,
    pressure: [0.2, 1, 0.3, 0.9, 0.2],
    dryness: [0.3, 0.5, 0.3],
    bleed: 2,
  });
}
