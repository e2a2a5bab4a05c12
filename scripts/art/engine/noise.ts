import { createRandom } from './math';

const LATTICE_SIZE = 256;
const LATTICE_MASK = LATTICE_SIZE - 1;

const latticeRandom = createRandom(1);
const LATTICE = Float32Array.from({ length: LATTICE_SIZE ** 2 }, () => latticeRandom(-1, 1));

function interpolateSmoothly(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction * fraction * (3 - 2 * fraction);
}

/** Returns value noise in [-1, 1] with one feature per unit. */
export function sampleNoise(x: number, y: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const left = column & LATTICE_MASK;
  const right = (column + 1) & LATTICE_MASK;
  const top = (row & LATTICE_MASK) * LATTICE_SIZE;
  const bottom = ((row + 1) & LATTICE_MASK) * LATTICE_SIZE;
  return interpolateSmoothly(
    interpolateSmoothly(LATTICE[top + left], LATTICE[top + right], x - column),
    interpolateSmoothly(LATTICE[bottom + left], LATTICE[bottom + right], x - column),
    y - row,
  );
}

/** Returns fractal noise in about [-1, 1]. Each octave is rotated to hide the lattice axes. */
export function sampleFractal(x: number, y: number, octaveCount = 4): number {
  let sum = 0;
  let amplitude = 0.62;
  let octaveX = x;
  let octaveY = y;
  for (let octave = 0; octave < octaveCount; octave++) {
    sum += amplitude * sampleNoise(octaveX, octaveY);
    const nextX = 1.7 * octaveX + 1.2 * octaveY + 17;
    octaveY = 1.7 * octaveY - 1.2 * octaveX + 5;
    octaveX = nextX;
    amplitude *= 0.56;
  }
  return sum;
}
