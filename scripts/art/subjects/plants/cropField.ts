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
  /** 0 paints rows without separate plants. */
  plantHeight: number;
}

function paintPlants(sheet: Sheet, row: readonly Point[], height: number, pigment: Pigment): void {
  const { random } = sheet;
  for (const [rowX, y] of sampleSpline(row, height * 1.1)) {
    if (random() < 0.2) continue;
    const x = rowX + random(-0.3, 0.3) * height;
    const density = random(0.25, 0.85);
    for (const lean of [-0.4, 0.05, 0.45]) {
      const length = height * random(0.6, 1.1);
      const blade: Point[] = [
        [x, y],
        [x + lean * length * 0.35, y - length * 0.55],
        [x + lean * length, y - length],
      ];
      paintStroke(sheet, blade, {
        width: height * 0.17,
        pigment,
        density,
        pressure: [0.6, 1, 0.1],
        roughness: 0.6,
        bleed: 2,
        softness: 0.45,
      });
    }
  }
}

/** Paints one plot with rows parallel to its edges. Paint plots from far to near. */
export function paintCropField(sheet: Sheet, field: CropField): void {
  const { pigment, rowCount, plantHeight } = field;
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
      width: 9 + plantHeight * 0.6,
      pigment: mixPigments(pigment, OCHRE, 0.3),
      density: 0.3,
      pressure: [0.5, 1, 0.8, 1, 0.5],
      dryness: [0.2, 0.45, 0.25],
      side: 0.5,
      roughness: 3,
      bleed: 3,
      softness: 0.35,
    });
    if (plantHeight > 0) paintPlants(sheet, row, plantHeight, mixPigments(pigment, INK, 0.2));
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
