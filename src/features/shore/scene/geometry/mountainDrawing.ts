import { createSeededRandom, getRandomInteger, type RandomSource } from '../../../../domain/random';
import { repeatMark } from '../../drawing/brushMarks';
import { createDryLine, createFill, createLine, type PathLayer } from '../../drawing/pathLayer';
import { drawPagoda } from '../figures/pagodaDrawing';
import { MOON } from '../sceneCoordinates';
import { sceneColors } from '../scenePalette';
import { createFlank, type Flank } from './flank';
import { getVisiblePeaks, type MountainRange } from './mountainRanges';
import {
  traceContour,
  traceCreases,
  traceCreaseShadows,
  traceDabs,
  traceFace,
  traceHighlight,
  traceMossDots,
  tracePine,
  traceSilhouette,
  traceTextureStrokes,
} from './rockMarks';

/** SVG paint references to gradients that fade out towards the base of the range. */
type RangePaints = { body: string; ink: string };

function isMoonlit({ ridge, direction }: Flank): boolean {
  return Math.sign(MOON.x - ridge[0].x) === direction;
}

function drawBrushwork(
  range: MountainRange,
  flanks: Flank[],
  inkPaint: string,
  random: RandomSource,
): PathLayer[] {
  const { inkOpacity, maxPineCount } = range;
  const dabs = flanks.map((flank) => traceDabs(flank, 3, random));
  const lightTexture = flanks
    .filter(isMoonlit)
    .map((flank) => traceTextureStrokes(flank, 6, random));
  const darkTexture = flanks.map((flank) => traceTextureStrokes(flank, 6, random));
  const contours = flanks.map(
    (flank) => traceContour(flank, 1.7 * inkOpacity, random) + traceCreases(flank, 1, random),
  );
  const mossDots = flanks.map((flank) => traceMossDots(flank, random));
  const pines = flanks.map((flank) =>
    repeatMark(getRandomInteger(0, maxPineCount, random), (index) =>
      tracePine(flank, index, random),
    ),
  );

  return [
    createFill(inkPaint, dabs.join(''), inkOpacity * 0.26),
    createDryLine(sceneColors.mist, 0.65, lightTexture.join(''), 0.42),
    createDryLine(inkPaint, 0.6, darkTexture.join(''), inkOpacity * 0.9),
    createFill(inkPaint, contours.join(''), inkOpacity),
    createLine(inkPaint, 1.7, mossDots.join(''), inkOpacity),
    ...(maxPineCount > 0 ? [createFill(sceneColors.ink, pines.join(''), 0.9)] : []),
  ];
}

export function drawMountains(
  range: MountainRange,
  halfWidth: number,
  paints: RangePaints,
): PathLayer[] {
  const { baseY, inkOpacity } = range;
  const random = createSeededRandom(range.seed);
  const peaks = getVisiblePeaks(range, halfWidth);
  const flankPairs = peaks.map((peak) => {
    // A seed for each peak keeps its outline the same at every window width.
    const peakRandom = createSeededRandom(range.seed + peak.x);
    return [createFlank(peak, baseY, -1, peakRandom), createFlank(peak, baseY, 1, peakRandom)];
  });
  const flanks = flankPairs
    .flat()
    .filter(({ ridge, direction }) => ridge[0].x * direction < halfWidth);
  const silhouettes = flankPairs.map(traceSilhouette).join('');
  const shadedFaces = flanks.filter((flank) => !isMoonlit(flank)).map(traceFace);
  const highlights = flanks.filter(isMoonlit).map((flank) => traceHighlight(flank, random));
  // Diluted ink bleeds further into the paper.
  const bleed = { stroke: paints.body, strokeWidth: 4 - 2.5 * inkOpacity, strokeOpacity: 0.25 };

  return [
    { ...createFill(paints.body, silhouettes), ...bleed },
    createFill(paints.ink, shadedFaces.join(''), inkOpacity * 0.32),
    createFill(range.highlightColor, highlights.join(''), 0.3),
    createFill(paints.ink, flanks.map(traceCreaseShadows).join(''), inkOpacity * 0.24),
    ...(range.hasBrushwork ? drawBrushwork(range, flanks, paints.ink, random) : []),
    ...peaks
      .filter(({ hasPagoda }) => hasPagoda)
      .flatMap(({ x, height }) => drawPagoda(x, baseY - height)),
  ];
}
