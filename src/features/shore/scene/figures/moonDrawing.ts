import { traceEllipse } from '../../drawing/brushMarks';
import { createFill, createLine } from '../../drawing/pathLayer';
import { MOON } from '../sceneCoordinates';
import { sceneColors } from '../scenePalette';

const DISC = traceEllipse(MOON.x, MOON.y, MOON.radius);
const RIM = traceEllipse(MOON.x - 0.4, MOON.y + 0.3, MOON.radius + 0.6);
const SHADED_LIMB = 'M22 34C8 52 16 82 44 86.6C58 88 70 82 76 71C56 88 14 74 22 34Z';
const RABBIT =
  'M41 45C38 39 39 31 42 30C45 32 45 38 45 43C46 37 50 32 53 33C54 37 51 43 48 46C56 44 63 49 63 56C67 55 68 61 63 61C60 64 50 63 40 63C38 61 41 60 42 59L41 55C34 55 34 47 41 45Z';
const CLOUDS =
  'M44 83C52 82 56 81 60 79C58 72 67 68 72 72C73 62 89 61 92 70C98 66 106 70 105 76C114 79 124 78 138 80C124 84 112 82 102 85C90 89 82 85 72 86C62 87 54 85 44 83Z' +
  'M-18 69C-10 68 -4 68 0 66C0 61 7 59 10 62C13 56 23 58 23 64C28 64 30 67 29 69C32 70 36 70 40 71C30 74 20 72 12 73C2 73 -6 71 -18 69Z';
const CLOUD_SHADOWS =
  'M48 83.5C62 84 68 80 78 82C90 84 96 78 106 80C116 81 126 80 138 80C124 84 112 82 102 85C90 89 82 85 72 86C62 87 54 85 48 83.5Z' +
  'M-18 69C-4 70 4 68 12 70C20 69 30 71 40 71C30 74 20 72 12 73C2 73 -6 71 -18 69Z';
const CLOUD_CURLS =
  'M72 72C72 79 83 80 84 73C84 69 78 69 78 73M92 70C90 75 95 79 98 75M60 79C63 81 68 79 66 76M10 62C9 67 17 68 17 64C17 62 14 62 14 64';

/** The full moon with its rabbit, and the clouds that cross it. In scene units. */
export const moonDrawing = [
  createLine(sceneColors.moon, 2.4, RIM, 0.22),
  createFill(sceneColors.moon, DISC),
  createFill(sceneColors.moonShade, SHADED_LIMB, 0.26),
  createFill(sceneColors.moonShade, RABBIT, 0.42),
  createFill(sceneColors.cloud, CLOUDS, 0.97),
  createFill(sceneColors.cloudShade, CLOUD_SHADOWS, 0.5),
  createLine(sceneColors.cloudShade, 0.8, CLOUD_CURLS, 0.85),
];
