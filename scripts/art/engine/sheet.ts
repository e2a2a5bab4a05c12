import { createCanvas, type Canvas } from '@napi-rs/canvas';

import type { RgbColor } from '../../colorContrast';
import { createField, readAlpha } from './field';
import { createRandom, lerp, type RangeRandom } from './math';
import { sampleFractal } from './noise';
import type { Point } from './spline';

/** A sheet of xuan paper. Views made by `transformSheet` share its buffers. */
export interface Sheet {
  readonly width: number;
  readonly height: number;
  /** Optical density, three channels per pixel. */
  readonly density: Float32Array;
  /** Union of all marks, in [0, 1]. */
  readonly coverage: Float32Array;
  readonly grain: Float32Array;
  readonly fibres: Float32Array;
  readonly warpX: Float32Array;
  readonly warpY: Float32Array;
  readonly random: RangeRandom;
  /** Sheet pixels per local unit. */
  readonly scale: number;
  /** Converts local coordinates to sheet pixels. */
  readonly transformPoint: (point: Point) => Point;
}

export interface SheetTransform {
  x?: number;
  y?: number;
  scale?: number;
  /** Clockwise, in radians. */
  rotation?: number;
  isMirrored?: boolean;
  /** Gives the view its own generator, so that edits elsewhere leave its texture unchanged. */
  seed?: number;
}

const PAPER_COLOR: RgbColor = [247, 242, 230];

const DEFAULT_SEED = 7;
const PIXELS_PER_FIBRE = 70;
/** The darkest channel value; keeps dense pigment matte. */
const SURFACE_REFLECTANCE = 24;

function createFibreField(width: number, height: number, random: RangeRandom): Float32Array {
  const context = createCanvas(width, height).getContext('2d');
  for (let index = 0; index < (width * height) / PIXELS_PER_FIBRE; index++) {
    const x = random(0, width);
    const y = random(0, height);
    const angle = random(0, 2 * Math.PI);
    const length = random(6, 26);
    const deltaX = Math.cos(angle) * length;
    const deltaY = Math.sin(angle) * length;
    context.globalAlpha = random(0.15, 0.6);
    context.lineWidth = random(0.8, 1.8);
    const controlX = x + deltaX / 2 + random(-4, 4);
    const controlY = y + deltaY / 2 + random(-4, 4);
    context.beginPath();
    context.moveTo(x, y);
    context.quadraticCurveTo(controlX, controlY, x + deltaX, y + deltaY);
    context.stroke();
  }
  return readAlpha(context, width, height);
}

export function createSheet(width: number, height: number, seed = DEFAULT_SEED): Sheet {
  return {
    width,
    height,
    density: new Float32Array(width * height * 3),
    coverage: new Float32Array(width * height),
    grain: createField(width, height, (x, y) =>
      sampleFractal((x + y * 0.5) / 3.6, (y - x * 0.5) / 3.6, 2),
    ),
    fibres: createFibreField(width, height, createRandom(seed + 1)),
    warpX: createField(width, height, (x, y) => sampleFractal(x / 17, y / 17)),
    warpY: createField(width, height, (x, y) => sampleFractal(x / 17 + 90, y / 17 + 40)),
    random: createRandom(seed),
    scale: 1,
    transformPoint: (point) => point,
  };
}

/** Returns a view of `sheet` with local coordinates. Paper texture keeps its pixel size. */
export function transformSheet(sheet: Sheet, transform: SheetTransform): Sheet {
  const { x = 0, y = 0, scale = 1, rotation = 0, isMirrored = false, seed } = transform;
  const cosine = Math.cos(rotation) * scale;
  const sine = Math.sin(rotation) * scale;
  const sign = isMirrored ? -1 : 1;
  return {
    ...sheet,
    random: seed === undefined ? sheet.random : createRandom(seed),
    scale: sheet.scale * scale,
    transformPoint: ([localX, localY]) =>
      sheet.transformPoint([
        x + sign * localX * cosine - localY * sine,
        y + sign * localX * sine + localY * cosine,
      ]),
  };
}

/** Applies the Beer-Lambert law: pixel = paperColor * exp(-density). */
export function renderSheet(sheet: Sheet, paperColor = PAPER_COLOR): Canvas {
  const { width, height, density, grain, fibres } = sheet;
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  const image = context.createImageData(width, height);
  const { data } = image;
  for (let index = 0; index < width * height; index++) {
    const thickness = sampleFractal((index % width) / 45, index / width / 45, 3);
    const texture = 0.008 * thickness + 0.011 * grain[index] - 0.03 * (fibres[index] - 0.1);
    for (let channel = 0; channel < 3; channel++) {
      const transmittance = Math.exp(-density[index * 3 + channel] - texture * (1 + channel / 4));
      data[index * 4 + channel] = lerp(SURFACE_REFLECTANCE, paperColor[channel], transmittance);
    }
    data[index * 4 + 3] = 255;
  }
  context.putImageData(image, 0, 0);
  return canvas;
}
