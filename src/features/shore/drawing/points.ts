import type { RandomSource } from '../../../domain/random';

export type Point = { x: number; y: number };

export function getRandomNumber(minimum: number, maximum: number, random: RandomSource): number {
  return minimum + random() * (maximum - minimum);
}

/** Returns a value between `-amplitude` and `amplitude`. */
export function getJitter(amplitude: number, random: RandomSource): number {
  return (random() * 2 - 1) * amplitude;
}

export function offsetPoint({ x, y }: Point, offsetX: number, offsetY: number): Point {
  return { x: x + offsetX, y: y + offsetY };
}

export function jitterPoint(point: Point, amplitude: number, random: RandomSource): Point {
  return offsetPoint(point, getJitter(amplitude, random), getJitter(amplitude, random));
}

export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** Splits each segment of `points` at its midpoint, displaced by up to `amplitude`. */
export function roughenPolyline(points: Point[], amplitude: number, random: RandomSource): Point[] {
  const roughPoints = [points[0]];
  for (let index = 1; index < points.length; index++) {
    const midpoint = interpolatePoint(points[index - 1], points[index], 0.5);
    roughPoints.push(jitterPoint(midpoint, amplitude, random), points[index]);
  }
  return roughPoints;
}
