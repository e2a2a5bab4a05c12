import { transformSheet, type Sheet } from '../../engine/sheet';
import { paintBambooCulm, paintBambooSprig } from './bamboo';

/** Path, root width and density. */
const CULMS: readonly (readonly [string, number, number])[] = [
  ['-6,2260 0,1990 36,1830 96,1750', 19, 1.2],
  ['44,2260 62,2040 110,1920 170,1868', 17, 1.1],
  ['96,2260 116,2100 170,2010', 13, 1.1],
];
/** x, y, rotation, scale and density. */
const SPRIGS = [
  [166, 2012, 0.05, 0.6, 0.8],
  [166, 1870, 0.05, 0.72, 1],
  [100, 1936, 0.35, 0.7, 0.8],
  [92, 1752, -0.15, 0.72, 1.1],
  [44, 1816, 0.15, 0.8, 1.3],
  [20, 1870, -1.5, 0.6, 0.7],
  [6, 1940, 0.4, 0.8, 1.3],
  [-4, 2030, 0.2, 0.76, 1.1],
];

/** Paints bamboo that bends in from the left edge of a backdrop, in sheet pixels. */
export function paintBambooStand(sheet: Sheet): void {
  for (const [path, rootWidth, density] of CULMS) paintBambooCulm(sheet, path, rootWidth, density);
  for (const [x, y, rotation, scale, density] of SPRIGS) {
    paintBambooSprig(transformSheet(sheet, { x, y, rotation, scale }), density);
  }
}
