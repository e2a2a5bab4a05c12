import { createCanvas, type Canvas } from '@napi-rs/canvas';

import type { RgbColor } from '../../colorContrast';
import type { Artwork, LimitCheck, OutputFile } from './artwork';
import { renderCutout, smoothMask } from './cutout';
import { createField } from './field';
import { resizeCanvas } from './image';
import { encodeOpaquePng } from './opaquePng';
import { createSheet, renderSheet, transformSheet, type Sheet } from './sheet';

const ICON_SIZE = 1024;
const ICON_CENTER = { x: ICON_SIZE / 2, y: ICON_SIZE / 2 };
const ICON_PAPER_COLOR: RgbColor = [252, 249, 240];
/** Diameters of the circles that Android never crops, as fractions of `ICON_SIZE`. */
const ADAPTIVE_SAFE_DIAMETER = 0.61;
const SPLASH_SAFE_DIAMETER = 0.66;

/** All painters use icon pixels with the origin at the centre. */
interface IconDefinition {
  /** Must extend 840 px from the origin, because the adaptive icon shows it scaled down. */
  paintBackground: (sheet: Sheet) => void;
  /** Must stay within 512 px of the origin. */
  paintForeground: (sheet: Sheet) => void;
  /** Must stay within 512 px of the origin. Light marks are opaque and ink is transparent. */
  paintMonochrome: (sheet: Sheet) => void;
}

function createIconSheet(): Sheet {
  return transformSheet(createSheet(ICON_SIZE, ICON_SIZE), ICON_CENTER);
}

function scaleAboutCenter(source: Canvas, scale: number): Canvas {
  const canvas = createCanvas(ICON_SIZE, ICON_SIZE);
  const size = Math.floor(ICON_SIZE * scale);
  const offset = Math.round((ICON_SIZE - size) / 2);
  canvas.getContext('2d').drawImage(resizeCanvas(source, size, size), offset, offset);
  return canvas;
}

function renderAdaptiveBackground({ paintBackground }: IconDefinition): Canvas {
  const sheet = createIconSheet();
  paintBackground(transformSheet(sheet, { scale: ADAPTIVE_SAFE_DIAMETER }));
  return renderSheet(sheet, ICON_PAPER_COLOR);
}

function renderMonochrome({ paintMonochrome }: IconDefinition): Canvas {
  const sheet = createIconSheet();
  paintMonochrome(sheet);
  const lightness = sheet.coverage.map((coverage, index) => {
    const redDensity = sheet.density[index * 3];
    return coverage * Math.exp(-redDensity);
  });
  return renderCutout(sheet, smoothMask(sheet, lightness, 4, 0.66), '#FFFFFF');
}

function checkForegroundRadius(coverage: Float32Array): LimitCheck {
  const distances = createField(ICON_SIZE, ICON_SIZE, (x, y) =>
    coverage[y * ICON_SIZE + x] > 0 ? Math.hypot(x - ICON_CENTER.x, y - ICON_CENTER.y) : 0,
  );
  const radius = distances.reduce((maximum, distance) => Math.max(maximum, distance));
  return {
    measurement: `foreground radius ${Math.round(radius)} px`,
    limit: `at most ${ICON_SIZE / 2} px`,
    isSatisfied: radius <= ICON_SIZE / 2,
  };
}

function createPngFile(name: string, canvas: Canvas): OutputFile {
  return { path: `assets/icons/${name}.png`, bytes: canvas.encodeSync('png') };
}

/** Defines the app icon, its three Android adaptive layers and the splash image. */
export function defineIcon(definition: IconDefinition): Artwork {
  return {
    render: async () => {
      const sheet = createIconSheet();
      definition.paintBackground(sheet);

      const foregroundCoverage = new Float32Array(sheet.coverage.length);
      definition.paintForeground({ ...sheet, coverage: foregroundCoverage });
      const icon = renderSheet(sheet, ICON_PAPER_COLOR);
      const foreground = renderCutout(sheet, foregroundCoverage, icon);
      const monochrome = renderMonochrome(definition);

      const files = [
        // The App Store rejects an icon that has an alpha channel.
        { path: 'assets/icons/icon.png', bytes: encodeOpaquePng(icon) },
        createPngFile('adaptive-background', renderAdaptiveBackground(definition)),
        createPngFile('adaptive-foreground', scaleAboutCenter(foreground, ADAPTIVE_SAFE_DIAMETER)),
        createPngFile('adaptive-monochrome', scaleAboutCenter(monochrome, ADAPTIVE_SAFE_DIAMETER)),
        createPngFile('splash', scaleAboutCenter(foreground, SPLASH_SAFE_DIAMETER)),
      ];
      return { files, checks: [checkForegroundRadius(foregroundCoverage)] };
    },
  };
}
