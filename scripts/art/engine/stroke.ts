import { createMark, type Mark } from './deposit';
import { clamp, lerp, smoothstep } from './math';
import { sampleNoise } from './noise';
import type { Sheet } from './sheet';
import { sampleProfile, sampleSpline, type Point } from './spline';
import type { StrokeStyle } from './style';

/** The position of each pixel of a mark relative to the nearest point of a path, in px. */
interface PathProjection {
  distances: Float32Array;
  alongOffsets: Float32Array;
  acrossOffsets: Float32Array;
  pathLength: number;
}

function projectOntoPath(
  mark: Mark,
  points: readonly Point[],
  maxDistance: number,
): PathProjection {
  const distances = new Float32Array(mark.coverage.length).fill(Infinity);
  const alongOffsets = new Float32Array(mark.coverage.length);
  const acrossOffsets = new Float32Array(mark.coverage.length);
  let pathLength = 0;
  for (let segment = 0; segment < points.length - 1; segment++) {
    const [startX, startY] = points[segment];
    const [endX, endY] = points[segment + 1];
    const length = Math.hypot(endX - startX, endY - startY);
    const tangentX = (endX - startX) / length;
    const tangentY = (endY - startY) / length;
    const extent = maxDistance + length + 1;
    const left = Math.max(mark.left, Math.floor(startX - extent));
    const right = Math.min(mark.left + mark.width, startX + extent);
    const top = Math.max(mark.top, Math.floor(startY - extent));
    const bottom = Math.min(mark.top + mark.height, startY + extent);
    for (let y = top; y < bottom; y++) {
      for (let x = left; x < right; x++) {
        const along = (x - startX) * tangentX + (y - startY) * tangentY;
        const across = (y - startY) * tangentX - (x - startX) * tangentY;
        const overshoot = Math.max(0, -along, along - length);
        const distance = Math.sqrt(across * across + overshoot * overshoot);
        const index = (y - mark.top) * mark.width + x - mark.left;
        if (distance < distances[index]) {
          distances[index] = distance;
          alongOffsets[index] = pathLength + along;
          acrossOffsets[index] = across;
        }
      }
    }
    pathLength += length;
  }
  return { distances, alongOffsets, acrossOffsets, pathLength };
}

/** Models bristle bundles as noise stretched along the path. */
function sampleBristleContact(along: number, across: number, phase: number): number {
  return (
    0.55 * sampleNoise(along / 150 + phase, across / 9 + phase) +
    0.45 * sampleNoise(along / 55, across / 2.1 + phase)
  );
}

/** Returns the footprint of a brush drawn through `controlPoints`, given in sheet pixels. */
export function rasterizeStroke(
  sheet: Sheet,
  controlPoints: readonly Point[],
  style: StrokeStyle,
): Mark {
  const { pressure, dryness, load, side, streak, isFlat } = style;
  const maxRadius = (style.width * sheet.scale) / 2;
  const maxDistance = maxRadius * 1.3;
  const phase = sheet.random(0, 200);
  const points = sampleSpline(controlPoints, clamp(maxRadius / 4, 3, 10));
  const mark = createMark(points, maxDistance, style);
  const projection = projectOntoPath(mark, points, maxDistance);

  projection.distances.forEach((distance, index) => {
    if (distance > maxDistance + 1) return;
    const x = clamp(mark.left + (index % mark.width), 0, sheet.width - 1);
    const y = clamp(mark.top + Math.floor(index / mark.width), 0, sheet.height - 1);
    const along = projection.alongOffsets[index];
    const fraction = along / projection.pathLength;
    const radiusVariation = 1 + 0.16 * sampleNoise(along / (14 + maxRadius * 1.5), phase);
    const radius = maxRadius * sampleProfile(pressure, fraction) * radiusVariation + 0.01;
    const lateral = clamp(projection.acrossOffsets[index] / radius, -1, 1);

    // Thresholding bristle contact plus paper grain against dryness gives dry-brush streaks.
    const contact = sampleBristleContact(along, lateral * (maxRadius + 3), phase);
    const edgeDryness = 1 + 0.35 * lateral * lateral - 0.4 * lateral * side;
    const threshold = 2 * sampleProfile(dryness, fraction) * edgeDryness - 1.15;
    const supply = contact + 0.5 * sheet.grain[y * sheet.width + x] - threshold;

    const overshoot = Math.max(-along, along - projection.pathLength);
    const bristleLength = radius * 0.14 * (contact + 1 - lateral * lateral);
    const endCoverage = isFlat ? clamp(bristleLength - overshoot) : 1;
    const coverage = endCoverage * clamp(radius - distance + 0.5) * smoothstep(-0.22, 0.22, supply);
    const sideLoad = Math.exp(1.2 * side * lateral - 0.3 * Math.abs(side));
    const bristleLoad = (1 + streak * contact) * lerp(0.55, 1, smoothstep(0, 0.7, supply));
    mark.coverage[index] = coverage;
    mark.pigmentLoad[index] = coverage * sampleProfile(load, fraction) * sideLoad * bristleLoad;
  });
  return mark;
}
