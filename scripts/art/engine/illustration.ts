import type { Canvas } from '@napi-rs/canvas';

import { themeColors } from '../../../src/theme/colors';
import type { RgbColor } from '../../colorContrast';
import { checkContrast, checkTotalSize, type Artwork, type LimitCheck } from './artwork';
import { measureMinimumContrast, type Region } from './contrast';
import { renderCutout } from './cutout';
import { blurField, createField } from './field';
import { decodeImage, encodeWebp, resizeCanvas } from './image';
import { clamp } from './math';
import { createSheet, renderSheet, transformSheet, type Sheet } from './sheet';

/** Sheet pixels per output pixel. */
const OVERSAMPLING_FACTOR = 1.5;
/** Between the page colour #F6F0E1 and the card colour #FFFCF3. */
const ILLUSTRATION_PAPER_COLOR: RgbColor = [250, 245, 233];
/** Pixels of at least this optical density are opaque. */
const OPAQUE_DENSITY = 0.06;
/** WebP stores alpha losslessly, so fewer levels make a smaller file. */
const ALPHA_STEP_COUNT = 8;
const WEBP_QUALITY = 88;
export const PAGE_COLOR = themeColors.page;
const FULL_REGION: Region = { left: 0, top: 0, right: 1, bottom: 1 };
const MIN_TEXT_CONTRAST = 4.5;

interface IllustrationDefinition {
  width: number;
  height: number;
  maxKilobytes: number;
  /** The local coordinates of `sheet` are output pixels. */
  paint: (sheet: Sheet) => void;
  /** The colour of any text shown over the picture; enables the contrast check. */
  overlayTextColor?: string;
}

function createPigmentMask({ width, height, density }: Sheet): Float32Array {
  const opacity = createField(width, height, (x, y) => {
    const offset = (y * width + x) * 3;
    const channelDensities = density.subarray(offset, offset + 3).map(Math.abs);
    return clamp(Math.max(...channelDensities) / OPAQUE_DENSITY);
  });
  const blurredOpacity = blurField(opacity, width, height, 3);
  return opacity.map((value, index) => Math.max(value, blurredOpacity[index]));
}

function quantizeAlpha(canvas: Canvas): void {
  const context = canvas.getContext('2d');
  const image = context.getImageData(0, 0, canvas.width, canvas.height);
  const { data } = image;
  const step = 255 / ALPHA_STEP_COUNT;
  for (let index = 3; index < data.length; index += 4) {
    data[index] = Math.round(data[index] / step) * step;
  }
  context.putImageData(image, 0, 0);
}

/** Checks `textColor` against the encoded image `bytes` composited on the page colour. */
export async function checkTextContrast(bytes: Buffer, textColor: string): Promise<LimitCheck> {
  const canvas = await decodeImage(bytes);
  const context = canvas.getContext('2d');
  context.globalCompositeOperation = 'destination-over';
  context.fillStyle = PAGE_COLOR;
  context.fillRect(0, 0, canvas.width, canvas.height);
  const ratio = measureMinimumContrast(canvas, FULL_REGION, textColor);
  return checkContrast('text', ratio, MIN_TEXT_CONTRAST);
}

/** Defines a picture for paper-coloured screens. Unpainted paper is transparent. */
export function defineIllustration(definition: IllustrationDefinition): Artwork {
  const { width, height, maxKilobytes, paint, overlayTextColor } = definition;
  return {
    render: async (id) => {
      const sheet = createSheet(width * OVERSAMPLING_FACTOR, height * OVERSAMPLING_FACTOR);
      paint(transformSheet(sheet, { scale: OVERSAMPLING_FACTOR }));
      const painting = renderSheet(sheet, ILLUSTRATION_PAPER_COLOR);
      const cutout = renderCutout(sheet, createPigmentMask(sheet), painting);
      const canvas = resizeCanvas(cutout, width, height);
      quantizeAlpha(canvas);
      const bytes = encodeWebp(canvas, WEBP_QUALITY);
      const files = [{ path: `assets/illustrations/${id}.webp`, bytes }];
      const checks = [checkTotalSize(files, maxKilobytes)];
      if (overlayTextColor) checks.push(await checkTextContrast(bytes, overlayTextColor));
      return { files, checks };
    },
  };
}
