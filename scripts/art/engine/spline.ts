import { clamp, lerp, smoothstep } from './math';

export type Point = readonly [x: number, y: number];

/** Control points, as an array or in the SVG `points` syntax "x,y x,y". */
export type Path = string | readonly Point[];

/** A constant, or at least two evenly spaced stops along a stroke. */
export type Profile = number | readonly number[];

/** Rounder than the 0.5 of a Catmull-Rom spline. */
const TANGENT_SCALE = 0.56;

function interpolateCubic(
  previous: number,
  start: number,
  end: number,
  next: number,
  fraction: number,
): number {
  const startTangent = TANGENT_SCALE * (end - previous);
  const endTangent = TANGENT_SCALE * (next - start);
  const remainder = 1 - fraction;
  return (
    lerp(start, end, smoothstep(0, 1, fraction)) +
    fraction * remainder * (startTangent * remainder - endTangent * fraction)
  );
}

/** Interpolates `profile` at `fraction` in [0, 1]. Interpolated values are never negative. */
export function sampleProfile(profile: Profile, fraction: number): number {
  if (typeof profile === 'number') return profile;
  const lastIndex = profile.length - 1;
  const position = clamp(fraction) * lastIndex;
  const index = Math.min(Math.floor(position), lastIndex - 1);
  const value = interpolateCubic(
    profile[Math.max(index - 1, 0)],
    profile[index],
    profile[index + 1],
    profile[Math.min(index + 2, lastIndex)],
    position - index,
  );
  return Math.max(0, value);
}

/** Samples a cardinal spline about every `spacing` px. A repeated point makes a corner. */
export function sampleSpline(points: readonly Point[], spacing = 4, isClosed = false): Point[] {
  const pointCount = points.length;
  const segmentCount = isClosed ? pointCount : pointCount - 1;
  const getPoint = (index: number): Point =>
    points[isClosed ? (index + pointCount) % pointCount : clamp(index, 0, pointCount - 1)];

  const samples: Point[] = [];
  for (let index = 0; index < segmentCount; index++) {
    const [previous, start, end, next] = [-1, 0, 1, 2].map((offset) => getPoint(index + offset));
    const stepCount = Math.ceil(Math.hypot(end[0] - start[0], end[1] - start[1]) / spacing);
    for (let step = 0; step < stepCount; step++) {
      samples.push([
        interpolateCubic(previous[0], start[0], end[0], next[0], step / stepCount),
        interpolateCubic(previous[1], start[1], end[1], next[1], step / stepCount),
      ]);
    }
  }
  return isClosed ? samples : [...samples, points[pointCount - 1]];
}

function parsePoint(pair: string): Point {
  const coordinates = pair.split(',').map(Number);
  if (coordinates.length !== 2 || !coordinates.every(Number.isFinite)) {
    throw new SyntaxError(`path point "${pair}" is not in the format "x,y"`);
  }
  return [coordinates[0], coordinates[1]];
}

export function parsePoints(path: Path): Point[] {
  return typeof path === 'string' ? path.trim().split(/\s+/).map(parsePoint) : [...path];
}
