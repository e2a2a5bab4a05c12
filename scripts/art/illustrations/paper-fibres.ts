import { createCanvas, type Canvas } from '@napi-rs/canvas';

import { themeColors } from '../../../src/theme/colors';
import type { RgbColor } from '../../colorContrast';
import { checkTotalSize, type Artwork } from '../engine/artwork';
import { readAlpha } from '../engine/field';
import { checkTextContrast, PAGE_COLOR } from '../engine/illustration';
import { encodeWebp } from '../engine/image';
import { createRandom } from '../engine/math';

const WIDTH = 780;
const HEIGHT = 1688;
const MAX_KILOBYTES = 35;
const SECONDARY_TEXT_COLOR = themeColors.mutedText;
/** Selects lossless WebP; lossy encoding erases faint lines and leaves blocks. */
const LOSSLESS_QUALITY = 100;
/** Fewer tones make a smaller lossless file. */
const TONE_COUNT = 3;

interface FibreLayer {
  fibreCount: number;
  maxLength: number;
  maxWidth: number;
  /** Added to the page colour where a fibre is opaque. */
  colorOffset: RgbColor;
  seed: number;
}

/** The dark and the light layer cancel, so the mean colour stays `PAGE_COLOR`. */
const FIBRE_LAYERS: readonly FibreLayer[] = [
  { fibreCount: 470, maxLength: 44, maxWidth: 1.7, colorOffset: [-14, -17, -23], seed: 3 },
  { fibreCount: 220, maxLength: 64, maxWidth: 2.8, colorOffset: [6, 8, 12], seed: 4 },
];

function createFibreCoverage({ fibreCount, maxLength, maxWidth, seed }: FibreLayer): Float32Array {
  const random = createRandom(seed);
  const context = createCanvas(WIDTH, HEIGHT).getContext('2d');
  for (let index = 0; index < fibreCount; index++) {
    const length = maxLength * random(0.45, 1) ** 2;
    const halfWidth = maxWidth * random(0.4, 0.7);
    const startBend = length * random(-0.3, 0.3);
    const endBend = length * random(-0.3, 0.3);
    context.resetTransform();
    context.translate(random(0, WIDTH), random(0, HEIGHT));
    context.rotate(random(0, 2 * Math.PI));
    context.globalAlpha = random(0.45, 1);
    context.beginPath();
    context.moveTo(0, 0);
    const [startX, endX] = [length / 3, (2 * length) / 3];
    context.bezierCurveTo(startX, startBend - halfWidth, endX, endBend - halfWidth, length, 0);
    context.bezierCurveTo(endX, endBend + halfWidth, startX, startBend + halfWidth, 0, 0);
    context.fill();
  }
  return readAlpha(context, WIDTH, HEIGHT);
}

function renderPaper(): Canvas {
  const canvas = createCanvas(WIDTH, HEIGHT);
  const context = canvas.getContext('2d');
  context.fillStyle = PAGE_COLOR;
  context.fillRect(0, 0, WIDTH, HEIGHT);
  const image = context.getImageData(0, 0, WIDTH, HEIGHT);
  const { data } = image;
  for (const layer of FIBRE_LAYERS) {
    createFibreCoverage(layer).forEach((coverage, index) => {
      const tone = Math.round(coverage * TONE_COUNT) / TONE_COUNT;
      layer.colorOffset.forEach((offset, channel) => {
        data[index * 4 + channel] += offset * tone;
      });
    });
  }
  context.putImageData(image, 0, 0);
  return canvas;
}

export const artwork: Artwork = {
  render: async (id) => {
    const bytes = encodeWebp(renderPaper(), LOSSLESS_QUALITY);
    const files = [{ path: `assets/illustrations/${id}.webp`, bytes }];
    const checks = [
      checkTotalSize(files, MAX_KILOBYTES),
      await checkTextContrast(bytes, SECONDARY_TEXT_COLOR),
    ];
    return { files, checks };
  },
};
