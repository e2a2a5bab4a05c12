import { createCanvas, type Canvas } from '@napi-rs/canvas';

import { blurField, readAlpha } from './field';
import { smoothstep } from './math';

interface Size {
  readonly width: number;
  readonly height: number;
}

const DILATION_RADII = [12, 24, 36];
const DILATION_ANGLE_COUNT = 24;

/** Blurs `mask` by `radius` px and cuts it at `threshold` with an anti-aliased edge. */
export function smoothMask(
  { width, height }: Size,
  mask: Float32Array,
  radius: number,
  threshold: number,
): Float32Array {
  const blurredMask = blurField(mask, width, height, radius);
  return blurredMask.map((value) => smoothstep(-0.3, 0.3, (value - threshold) * radius));
}

/** Returns `fill`, a CSS colour or an image, with `mask` as its alpha channel. */
export function renderCutout(
  { width, height }: Size,
  mask: Float32Array,
  fill: string | Canvas,
): Canvas {
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  const image = context.createImageData(width, height);
  const { data } = image;
  mask.forEach((alpha, index) => {
    data[index * 4 + 3] = alpha * 255;
  });
  context.putImageData(image, 0, 0);
  context.globalCompositeOperation = 'source-in';
  if (typeof fill === 'string') {
    context.fillStyle = fill;
    context.fillRect(0, 0, width, height);
  } else {
    context.drawImage(fill, 0, 0);
  }
  return canvas;
}

/** Dilates `coverage` by 36 px and erodes the result, which leaves an even border of about 24 px. */
export function createBorderMask(size: Size, coverage: Float32Array): Float32Array {
  const stamp = renderCutout(size, smoothMask(size, coverage, 2, 0.25), '#000');
  const context = createCanvas(size.width, size.height).getContext('2d');
  // Stamping around circles keeps thin parts, which a blur-based dilation would lose.
  for (const radius of DILATION_RADII) {
    for (let index = 0; index < DILATION_ANGLE_COUNT; index++) {
      const angle = (index / DILATION_ANGLE_COUNT) * 2 * Math.PI;
      const offsetX = Math.round(Math.cos(angle) * radius);
      const offsetY = Math.round(Math.sin(angle) * radius);
      context.drawImage(stamp, offsetX, offsetY);
    }
  }
  return smoothMask(size, readAlpha(context, size.width, size.height), 14, 0.8);
}
