import { createCanvas, type Canvas } from '@napi-rs/canvas';

import type { RgbColor } from '../../colorContrast';
import { checkTotalSize, type Artwork } from './artwork';
import { createBorderMask, renderCutout, smoothMask } from './cutout';
import { encodeWebp, resizeCanvas } from './image';
import { createSheet, renderSheet, transformSheet, type Sheet, type SheetTransform } from './sheet';

const SHEET_SIZE = 768;
const STICKER_SIZE = 600;
const SILHOUETTE_SIZE = 300;
const MAX_PAIR_KILOBYTES = 60;
const STICKER_PAPER_COLOR: RgbColor = [255, 255, 253];
const SHADOW_COLOR = 'rgba(50, 40, 30, 0.38)';
const SILHOUETTE_BORDER_COLOR = '#DEDCD7';
const SILHOUETTE_SUBJECT_COLOR = '#A9A8A5';

interface StickerDefinition {
  /** Positions the local origin on the 768×768 sheet. */
  transform: SheetTransform;
  paintBackground: (sheet: Sheet) => void;
  /** Only these marks form the dark shape of the silhouette. */
  paintSubject: (sheet: Sheet) => void;
}

function renderSticker(sheet: Sheet, borderMask: Float32Array): Canvas {
  const canvas = createCanvas(sheet.width, sheet.height);
  const context = canvas.getContext('2d');
  context.shadowColor = SHADOW_COLOR;
  context.shadowBlur = 18;
  context.shadowOffsetY = 7;
  context.drawImage(renderCutout(sheet, borderMask, renderSheet(sheet, STICKER_PAPER_COLOR)), 0, 0);
  return resizeCanvas(canvas, STICKER_SIZE, STICKER_SIZE);
}

function renderSilhouette(subjectSheet: Sheet, borderMask: Float32Array): Canvas {
  const subjectMask = smoothMask(subjectSheet, subjectSheet.coverage, 2, 0.35);
  const canvas = createCanvas(subjectSheet.width, subjectSheet.height);
  const context = canvas.getContext('2d');
  context.drawImage(renderCutout(subjectSheet, borderMask, SILHOUETTE_BORDER_COLOR), 0, 0);
  context.drawImage(renderCutout(subjectSheet, subjectMask, SILHOUETTE_SUBJECT_COLOR), 0, 0);
  return resizeCanvas(canvas, SILHOUETTE_SIZE, SILHOUETTE_SIZE);
}

/** Defines a die-cut sticker and its grey silhouette. The border and shadow need a 50 px margin. */
export function defineSticker(definition: StickerDefinition): Artwork {
  return {
    render: async (id) => {
      const sheet = transformSheet(createSheet(SHEET_SIZE, SHEET_SIZE), definition.transform);
      const subjectCoverage = new Float32Array(sheet.coverage.length);
      const subjectSheet = { ...sheet, coverage: subjectCoverage };
      definition.paintBackground(sheet);
      definition.paintSubject(subjectSheet);

      const coverage = sheet.coverage.map((value, index) =>
        Math.max(value, subjectCoverage[index]),
      );
      const borderMask = createBorderMask(sheet, coverage);
      const sticker = renderSticker(sheet, borderMask);
      const silhouette = renderSilhouette(subjectSheet, borderMask);
      const files = [
        { path: `assets/stickers/${id}.webp`, bytes: encodeWebp(sticker) },
        { path: `assets/stickers/${id}-silhouette.webp`, bytes: encodeWebp(silhouette) },
      ];
      return { files, checks: [checkTotalSize(files, MAX_PAIR_KILOBYTES)] };
    },
  };
}
