import { createCanvas, loadImage, type Canvas } from '@napi-rs/canvas';

/** Preserves brush texture but drops most fibres of bare paper, which are costly to encode. */
const WEBP_QUALITY = 80;

export function encodeWebp(canvas: Canvas, quality = WEBP_QUALITY): Buffer {
  return canvas.encodeSync('webp', quality);
}

export async function decodeImage(bytes: Buffer): Promise<Canvas> {
  const image = await loadImage(bytes);
  const canvas = createCanvas(image.width, image.height);
  canvas.getContext('2d').drawImage(image, 0, 0);
  return canvas;
}

export function resizeCanvas(source: Canvas, width: number, height: number): Canvas {
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, width, height);
  return canvas;
}
