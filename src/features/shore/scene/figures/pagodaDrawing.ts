import { createFill, type PathLayer } from '../../drawing/pathLayer';
import { sceneColors } from '../scenePalette';

// Both paths are relative to the middle of the base.
const SILHOUETTE =
  'h5.5v-8q3.5 0 5 -3q-4 .5 -6.2 -2v-4q3 0 4.4 -3q-3.5 .5 -5.5 -2v-3.5q2.6 0 4 -3q-5 0 -6.7 -4l-.5 -5l-.5 5q-1.7 4 -6.7 4q1.4 3 4 3v3.5q-2 2.5 -5.5 2q1.4 3 4.4 3v4q-2.2 2.5 -6.2 2q1.5 3 5 3v8z';
const WINDOWS = 'm-1.4 -3.5h2.8v-4h-2.8zm.3 -9.8h2.2v-3h-2.2zm.2 -8.7h1.8v-2.6h-1.8z';
const FOUNDATION_DEPTH = 3;

export function drawPagoda(x: number, groundY: number): PathLayer[] {
  const origin = `M${x} ${groundY + FOUNDATION_DEPTH}`;
  return [
    createFill(sceneColors.ink, origin + SILHOUETTE, 0.92),
    createFill(sceneColors.lanternGlow, origin + WINDOWS),
  ];
}
