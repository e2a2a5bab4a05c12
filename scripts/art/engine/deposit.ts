import { blurField } from './field';
import { clamp, lerp, smoothstep } from './math';
import { sampleFractal, sampleNoise } from './noise';
import type { Sheet } from './sheet';
import type { Point } from './spline';
import type { MarkStyle, Mask } from './style';

/** The footprint of a stroke or wash before the paper absorbs it, in sheet pixels. */
export interface Mark {
  readonly left: number;
  readonly top: number;
  readonly width: number;
  readonly height: number;
  /** Contact between brush and paper, in [0, 1]. */
  readonly coverage: Float32Array;
  /** Pigment load. */
  readonly pigmentLoad: Float32Array;
}

/** Creates an empty mark that extends `radius` px, plus room for diffusion, around `points`. */
export function createMark(points: readonly Point[], radius: number, style: MarkStyle): Mark {
  const margin = radius + 2 * style.bleed + style.roughness + 5;
  const xCoordinates = points.map(([x]) => x);
  const yCoordinates = points.map(([, y]) => y);
  const left = Math.floor(Math.min(...xCoordinates) - margin);
  const top = Math.floor(Math.min(...yCoordinates) - margin);
  const width = Math.ceil(Math.max(...xCoordinates) + margin) - left;
  const height = Math.ceil(Math.max(...yCoordinates) + margin) - top;
  const coverage = new Float32Array(width * height);
  const pigmentLoad = new Float32Array(width * height);
  return { left, top, width, height, coverage, pigmentLoad };
}

/** Calls `visit` for each pixel of `mark` that lies inside `sheet`. */
function visitPixels(
  sheet: Sheet,
  { left, top, width, height }: Mark,
  visit: (markIndex: number, sheetIndex: number, x: number, y: number) => void,
): void {
  for (let y = Math.max(top, 0); y < Math.min(top + height, sheet.height); y++) {
    for (let x = Math.max(left, 0); x < Math.min(left + width, sheet.width); x++) {
      visit((y - top) * width + x - left, y * sheet.width + x, x, y);
    }
  }
}

/** Displaces `field` by up to `distance` px along the warp of the paper. */
function warpField(sheet: Sheet, mark: Mark, field: Float32Array, distance: number): Float32Array {
  const output = field.slice();
  visitPixels(sheet, mark, (index, sheetIndex, x, y) => {
    const sourceX = clamp(x - mark.left + distance * sheet.warpX[sheetIndex], 0, mark.width - 2);
    const sourceY = clamp(y - mark.top + distance * sheet.warpY[sheetIndex], 0, mark.height - 2);
    const upperIndex = Math.floor(sourceY) * mark.width + Math.floor(sourceX);
    const lowerIndex = upperIndex + mark.width;
    const weightX = sourceX - Math.floor(sourceX);
    output[index] = lerp(
      lerp(field[upperIndex], field[upperIndex + 1], weightX),
      lerp(field[lowerIndex], field[lowerIndex + 1], weightX),
      sourceY - Math.floor(sourceY),
    );
  });
  return output;
}

/** Returns 0 where the edge is hard and 1 where it is diffused. */
function sampleSoftness(softness: number, x: number, y: number, phase: number): number {
  if (softness === 0) return 0;
  return smoothstep(-0.3, 0.3, 0.7 * sampleNoise(x / 120 + phase, y / 120) + 2 * softness - 1);
}

function createMask({ left, top, width, height }: Mark, coverage: Float32Array): Mask {
  return (x, y) => {
    const isOutside = x < left || y < top || x >= left + width || y >= top + height;
    return isOutside ? 0 : coverage[(y - top) * width + x - left];
  };
}

/** Models absorption by the paper, adds `mark` to the density buffer and returns its mask. */
export function depositMark(sheet: Sheet, mark: Mark, style: MarkStyle): Mask {
  const { width, height } = mark;
  const { pigment, resist, mask, halo, rim, mottle, granulation, opacity } = style;
  const tipPigment = style.tipPigment ?? pigment;
  const phase = sheet.random(0, 200);
  const coverage = warpField(sheet, mark, mark.coverage, style.roughness);
  const pigmentLoad = warpField(sheet, mark, mark.pigmentLoad, style.roughness);
  const interior = blurField(coverage, width, height, 3);
  const blurredCoverage = blurField(coverage, width, height, style.bleed);
  const diffused = blurField(pigmentLoad, width, height, style.bleed);

  visitPixels(sheet, mark, (index, sheetIndex, x, y) => {
    if (blurredCoverage[index] < 0.002) return;
    const visibility = mask ? mask(x, y) : 1;
    if (visibility === 0) return;

    const grain = sheet.grain[sheetIndex];
    const fibre = sheet.fibres[sheetIndex];
    const absorbency = fibre * 1.1 + grain * 0.4 + sheet.warpX[sheetIndex] * 0.7;
    const variation = sampleFractal(x / 70 + phase, y / 70 + phase, 5);

    const wetFront = smoothstep(0.1, 0.3, blurredCoverage[index] * (1 + absorbency + variation));
    const fringe =
      wetFront * (1 - coverage[index]) * (diffused[index] / blurredCoverage[index]) * halo;
    const edge = Math.max(0, coverage[index] - interior[index]);
    const hardLoad = pigmentLoad[index] * (1 + 2 * rim * edge) + fringe;
    const softLoad =
      diffused[index] * Math.max(0, 1 + 0.55 * absorbency * (1 - blurredCoverage[index]));
    const softness = sampleSoftness(style.softness, x, y, phase);
    const load = lerp(hardLoad, softLoad, softness) * Math.exp(mottle * variation);

    let density = visibility * style.density * load * (1 + granulation * (grain - 1.5 * fibre));
    if (resist) {
      density *= 1 - 0.78 * resist[sheetIndex];
      const saturation = smoothstep(0.25, 0.5, blurredCoverage[index] + 0.1 * absorbency);
      resist[sheetIndex] = Math.max(resist[sheetIndex], saturation);
    }

    const retainedFraction =
      1 - opacity * visibility * lerp(coverage[index], blurredCoverage[index], softness);
    const tipFraction = smoothstep(0.6, 1.6, load);
    for (let channel = 0; channel < 3; channel++) {
      const offset = sheetIndex * 3 + channel;
      const absorbance = lerp(pigment[channel], tipPigment[channel], tipFraction);
      sheet.density[offset] = sheet.density[offset] * retainedFraction + density * absorbance;
    }
    sheet.coverage[sheetIndex] = Math.max(sheet.coverage[sheetIndex], coverage[index] * visibility);
  });
  return createMask(mark, coverage);
}
