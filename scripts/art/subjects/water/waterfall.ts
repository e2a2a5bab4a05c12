import { LEAF_PRESSURE, paintStroke, paintWash } from '../../engine/brush';
import { lerp } from '../../engine/math';
import { INDIGO, MALACHITE, WHITE, mixPigments } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import { parsePoints, sampleSpline, type Path, type Point } from '../../engine/spline';
import type { Mask } from '../../engine/style';
import { WHITE_FILL } from '../../techniques/markStyles';

/** Both edges run downstream and have the same number of points. */
interface Waterfall {
  leftEdge: Path;
  rightEdge: Path;
  strandCount: number;
  /** Density of the darkest strands. */
  density: number;
  /** Scales the density of the strands. */
  strandMask: Mask;
}

export const WATERFALL_BLUE = mixPigments(INDIGO, MALACHITE, 0.2);

/** Traces the streamline at `fraction` of the way from the left edge to the right edge. */
function traceStreamline({ leftEdge, rightEdge }: Waterfall, fraction: number): Point[] {
  const rightPoints = parsePoints(rightEdge);
  const controlPoints = parsePoints(leftEdge).map(([x, y], index): Point => [
    lerp(x, rightPoints[index][0], fraction),
    lerp(y, rightPoints[index][1], fraction),
  ]);
  return sampleSpline(controlPoints, 14);
}

/** Paints falling water as an opaque white sheet with blue strands and dry-brush edges. */
export function paintWaterfall(sheet: Sheet, waterfall: Waterfall): void {
  const { random } = sheet;
  const { strandCount, density, strandMask } = waterfall;
  const leftEdge = traceStreamline(waterfall, 0);
  const rightEdge = traceStreamline(waterfall, 1);
  paintWash(sheet, [...leftEdge, ...[...rightEdge].reverse()], { ...WHITE_FILL, isPolygon: true });
  for (const edge of [leftEdge, rightEdge]) {
    paintStroke(sheet, edge, {
      width: strandCount * 2.4,
      pigment: WHITE,
      opacity: 0.9,
      pressure: [0.1, 0.6, 1],
      dryness: [0.3, 0.55],
      roughness: 0.6,
    });
  }
  for (let index = 0; index < strandCount; index++) {
    const streamline = traceStreamline(waterfall, (index + random(0.2, 0.8)) / strandCount);
    const sliceStreamline = (start: number, end: number): Point[] =>
      streamline.slice(Math.floor(start * streamline.length), Math.ceil(end * streamline.length));
    const lineStart = random(0, 0.7);
    const strand = {
      pigment: WATERFALL_BLUE,
      pressure: LEAF_PRESSURE,
      dryness: [0.15, 0.5],
      roughness: 0.8,
      mask: strandMask,
    };
    paintStroke(sheet, sliceStreamline(random(0, 0.6), random(0.9, 1)), {
      ...strand,
      width: random(10, 22),
      density: density * random(0.15, 0.45),
      streak: 0.8,
    });
    paintStroke(sheet, sliceStreamline(lineStart, lineStart + 0.3), {
      ...strand,
      width: random(2, 4),
      density: density * random(0.4, 1),
    });
  }
}
