import { pigments } from './pigments';

/** The props of one SVG `Path`. A drawing is a list of these, back to front. */
export type PathLayer = {
  d: string;
  fill: string;
  fillOpacity?: number;
  stroke?: string;
  strokeWidth?: number;
  strokeOpacity?: number;
  strokeDasharray?: number[];
};

const OUTLINE_WIDTH = 0.9;
const WASH_EDGE_WIDTH = 1.3;
/** Irregular dash and gap lengths, which break a line as the paper's grain breaks dry ink. */
const DRY_BRUSH_DASHES = [7, 1.6, 2, 1.4, 11, 2.2, 0.6, 1.6, 4, 3, 1, 1.8];

export function createFill(color: string, path: string, opacity = 1): PathLayer {
  return { d: path, fill: color, fillOpacity: opacity };
}

/** A translucent fill whose pigment has pooled along its edge, as in watercolour. */
export function createWash(color: string, path: string, opacity: number): PathLayer {
  return {
    ...createLine(color, WASH_EDGE_WIDTH, path, opacity / 2),
    ...createFill(color, path, opacity),
  };
}

export function createLine(color: string, width: number, path: string, opacity = 1): PathLayer {
  return { d: path, fill: 'none', stroke: color, strokeWidth: width, strokeOpacity: opacity };
}

export function createDryLine(color: string, width: number, path: string, opacity = 1): PathLayer {
  return { ...createLine(color, width, path, opacity), strokeDasharray: DRY_BRUSH_DASHES };
}

export function createOutlinedFill(color: string, path: string): PathLayer {
  return { d: path, fill: color, stroke: pigments.ink, strokeWidth: OUTLINE_WIDTH };
}
