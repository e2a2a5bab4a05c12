import type { SKRSContext2D } from '@napi-rs/canvas';

/** Creates a row-major buffer with one value per pixel. */
export function createField(
  width: number,
  height: number,
  getValue: (x: number, y: number) => number,
): Float32Array {
  const field = new Float32Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) field[y * width + x] = getValue(x, y);
  }
  return field;
}

/** Returns the alpha channel of `context` as a field of values in [0, 1]. */
export function readAlpha(context: SKRSContext2D, width: number, height: number): Float32Array {
  const { data } = context.getImageData(0, 0, width, height);
  return createField(width, height, (x, y) => data[(y * width + x) * 4 + 3] / 255);
}

function blurRowsAndTranspose(
  field: Float32Array,
  width: number,
  height: number,
  radius: number,
): Float32Array {
  const output = new Float32Array(field.length);
  for (let y = 0; y < height; y++) {
    let sum = 0;
    for (let x = -radius; x < width; x++) {
      if (x + radius < width) sum += field[y * width + x + radius];
      if (x > radius) sum -= field[y * width + x - radius - 1];
      if (x >= 0) output[x * height + y] = sum / (2 * radius + 1);
    }
  }
  return output;
}

/** Approximates a Gaussian blur with two box filters per axis. */
export function blurField(
  field: Float32Array,
  width: number,
  height: number,
  radius: number,
): Float32Array {
  const boxRadius = Math.max(1, Math.round(radius));
  let output = field;
  for (let pass = 0; pass < 2; pass++) {
    const transposed = blurRowsAndTranspose(output, width, height, boxRadius);
    output = blurRowsAndTranspose(transposed, height, width, boxRadius);
  }
  return output;
}
