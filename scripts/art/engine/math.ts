import { createSeededRandom } from '../../../src/domain/random';

/** Returns a uniform value in [`low`, `high`), by default [0, 1). */
export type RangeRandom = (low?: number, high?: number) => number;

export function clamp(value: number, low = 0, high = 1): number {
  if (value < low) return low;
  return value > high ? high : value;
}

export function lerp(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Eases from 0 at `start` to 1 at `end`. `start` may exceed `end`. */
export function smoothstep(start: number, end: number, value: number): number {
  const fraction = clamp((value - start) / (end - start));
  return fraction * fraction * (3 - 2 * fraction);
}

export function createRandom(seed: number): RangeRandom {
  const random = createSeededRandom(seed);
  return (low = 0, high = 1) => lerp(low, high, random());
}
