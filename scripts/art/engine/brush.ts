import { createCanvas } from '@napi-rs/canvas';

import { createMark, depositMark, type Mark } from './deposit';
import { readAlpha } from './field';
import type { Sheet } from './sheet';
import { parsePoints, sampleSpline, type Path, type Point } from './spline';
import { rasterizeStroke } from './stroke';
import {
  DEFAULT_STROKE_STYLE,
  DEFAULT_WASH_STYLE,
  type DotOptions,
  type Mask,
  type StrokeOptions,
  type WashOptions,
  type WashStyle,
} from './style';

/** Pointed at both ends and widest in the middle. */
export const LEAF_PRESSURE = [0.12, 0.82, 1, 0.66, 0.03];

/** Marks that share this buffer repel later marks and leave pale water lines (水痕) between them. */
export function createResist(sheet: Sheet): Float32Array {
  return new Float32Array(sheet.width * sheet.height);
}

/** Paints one brush stroke along `path` and returns its mask. */
export function paintStroke(sheet: Sheet, path: Path, options: StrokeOptions = {}): Mask {
  const style = { ...DEFAULT_STROKE_STYLE, ...options };
  const controlPoints = parsePoints(path).map(sheet.transformPoint);
  return depositMark(sheet, rasterizeStroke(sheet, controlPoints, style), style);
}

function rasterizePolygon(vertices: readonly Point[], style: WashStyle): Mark {
  const { load } = style;
  const mark = createMark(vertices, 0, style);
  const context = createCanvas(mark.width, mark.height).getContext('2d');
  for (const [x, y] of vertices) context.lineTo(x - mark.left, y - mark.top);
  context.fill();
  mark.coverage.set(readAlpha(context, mark.width, mark.height));
  mark.coverage.forEach((coverage, index) => {
    if (coverage === 0) return;
    const x = mark.left + (index % mark.width);
    const y = mark.top + Math.floor(index / mark.width);
    mark.pigmentLoad[index] = coverage * (typeof load === 'number' ? load : load(x, y));
  });
  return mark;
}

/** Fills the closed spline `path` and returns its mask. */
export function paintWash(sheet: Sheet, path: Path, options: WashOptions = {}): Mask {
  const style = { ...DEFAULT_WASH_STYLE, ...options };
  const controlPoints = parsePoints(path).map(sheet.transformPoint);
  const vertices = style.isPolygon ? controlPoints : sampleSpline(controlPoints, 3, true);
  return depositMark(sheet, rasterizePolygon(vertices, style), style);
}

/** Paints an irregular ellipse and returns its mask. */
export function paintDot(
  sheet: Sheet,
  x: number,
  y: number,
  radius: number,
  options: DotOptions = {},
): Mask {
  const { aspect = 1, jitter = 0.15, ...washOptions } = options;
  const vertexCount = radius > 60 ? 16 : 9;
  const points = Array.from({ length: vertexCount }, (_, index): Point => {
    const angle = (index / vertexCount) * Math.PI * 2;
    const distance = radius * (1 + sheet.random(-jitter, jitter));
    return [x + Math.cos(angle) * distance, y + Math.sin(angle) * distance * aspect];
  });
  return paintWash(sheet, points, washOptions);
}
