import { paintDot, paintStroke, paintWash } from '../../engine/brush';
import { ROUGE, SKIN_TONE, type Pigment } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import type { MarkOptions, StrokeOptions } from '../../engine/style';

export interface Fabric {
  pigment: Pigment;
  density: number;
  shadePigment: Pigment;
}

export const FIGURE_LINE: StrokeOptions = {
  width: 2.8,
  density: 1.15,
  pressure: [0.4, 1, 0.5, 0.9, 0.2],
  dryness: [0.1, 0.42],
  roughness: 0.6,
  halo: 0.1,
};

const SKIN: MarkOptions = {
  pigment: SKIN_TONE,
  density: 0.26,
  opacity: 1,
  roughness: 0,
  rim: 1.2,
};

/** Fills the closed spline through `edges`, then shades and outlines each edge. */
export function paintGarment(sheet: Sheet, edges: readonly string[], fabric: Fabric): void {
  const { pigment, density, shadePigment } = fabric;
  const mask = paintWash(sheet, edges.join(' '), {
    pigment,
    density,
    opacity: 1,
    roughness: 1,
    mottle: 0.7,
    bleed: 3,
    halo: 0.2,
  });
  for (const edge of edges) {
    paintStroke(sheet, edge, {
      width: 16,
      pigment: shadePigment,
      density: 0.18,
      bleed: 3,
      softness: 0.6,
      mask,
    });
    paintStroke(sheet, edge, FIGURE_LINE);
  }
}

/** Paints a smiling face of radius 18 around the origin, turned to the right. */
export function paintFigureFace(sheet: Sheet): void {
  paintDot(sheet, 0, 0, 18, { ...SKIN, jitter: 0.02 });
  paintStroke(sheet, '15,-12 18,2 11,15 -5,17', { ...FIGURE_LINE, width: 1.8, density: 0.7 });
  paintDot(sheet, -4, 6, 4.5, {
    pigment: ROUGE,
    density: 0.35,
    bleed: 2,
    softness: 1,
    roughness: 0,
  });
  for (const x of [0, 11])
    paintDot(sheet, x, -1, 1.8, { aspect: 1.25, density: 2.4, jitter: 0, roughness: 0, halo: 0 });
  paintStroke(sheet, '3,7 6.5,9 10,7', {
    ...FIGURE_LINE,
    width: 1.5,
    pressure: 1,
    dryness: 0,
    roughness: 0,
  });
}

/** Paints an open hand that extends up and to the right from the wrist at the origin. */
export function paintFigureHand(sheet: Sheet): void {
  paintStroke(sheet, '2,-2 0,-10', { ...SKIN, density: 0.36, width: 4, pressure: 1 });
  paintStroke(sheet, '0,0 5,-5 11,-13', {
    ...SKIN,
    density: 0.36,
    width: 10,
    pressure: [0.8, 1, 0.45],
  });
}
