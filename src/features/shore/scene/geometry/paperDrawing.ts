import { createSeededRandom, type RandomSource } from '../../../../domain/random';
import { repeatMark, traceDot, traceFibres } from '../../drawing/brushMarks';
import { createLine, type PathLayer } from '../../drawing/pathLayer';
import { sceneColors } from '../scenePalette';

/** A square of `size` points that repeats across the window. */
type PaperPattern = { id: string; size: number; layers: PathLayer[] };

const SEED = 29;
// The sizes are coprime, so the two patterns never repeat together.
const GRAIN_SIZE = 47;
const FIBRE_SIZE = 230;

function traceGrain(random: RandomSource): string {
  return repeatMark(130, () => traceDot({ x: random() * GRAIN_SIZE, y: random() * GRAIN_SIZE }));
}

export function drawPaperPatterns(): PaperPattern[] {
  const random = createSeededRandom(SEED);
  const grainLayers = [
    createLine(sceneColors.paperFibre, 0.7, traceGrain(random), 0.06),
    createLine(sceneColors.ink, 0.7, traceGrain(random), 0.05),
  ];
  const fibreLayers = [
    createLine(sceneColors.paperFibre, 0.45, traceFibres(80, FIBRE_SIZE, FIBRE_SIZE, random), 0.15),
    createLine(sceneColors.ink, 0.45, traceFibres(30, FIBRE_SIZE, FIBRE_SIZE, random), 0.13),
  ];
  return [
    { id: 'paper-grain', size: GRAIN_SIZE, layers: grainLayers },
    { id: 'paper-fibres', size: FIBRE_SIZE, layers: fibreLayers },
  ];
}
