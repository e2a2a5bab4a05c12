import { createSeededRandom, getRandomInteger } from '../../../../domain/random';
import { repeatMark, traceBrushStroke, tracePolygon } from '../../drawing/brushMarks';
import { createDryLine, createFill, type PathLayer } from '../../drawing/pathLayer';
import { offsetPoint } from '../../drawing/points';
import { drawPagoda } from '../figures/pagodaDrawing';
import { MOON } from '../sceneCoordinates';
import { sceneColors } from '../scenePalette';
import { createFlank, type Flank } from './flank';
import { getVisiblePeaks, type MountainRange } from './mountainRanges';
import {
  traceCreases,
  traceDabs,
  traceFace,
  traceMossDots,
  tracePine,
  traceTextureStrokes,
} from './rockMarks';

/** SVG paint references to gradients that fade out towards the base of the range. */
type RangePaints = { body: string; ink: string };

function isMoonlit({ ridge, direction }: Flank): boolean {
  return Math.sign(MOON.x - ridge[0].x) === direction;
}

export function drawMountains(
  range: MountainRange,
  halfWidth: number,
  paints: RangePaints,
): PathLayer[] {
  const { baseY, inkOpacity, markCount, maxPineCount } = range;
  const random = createSeededRandom(range.seed);
  const peaks = getVisiblePeaks(range, halfWidth);
  const flankPairs = peaks.map((peak) => {
    // A seed for each peak keeps its outline the same at every window width.
    const peakRandom = createSeededRandom(range.seed + peak.x);
    return [createFlank(peak, baseY, -1, peakRandom), createFlank(peak, baseY, 1, peakRandom)];
  });
  const flanks = flankPairs.flat();
  const litFlanks = flanks.filter(isMoonlit);
  const shadedFlanks = flanks.filter((flank) => !isMoonlit(flank));

  const bodies = flankPairs.map(([left, right]) =>
    tracePolygon([...left.outline].reverse().concat(right.outline)),
  );
  const highlights = litFlanks.map(({ ridge, direction }) =>
    traceBrushStroke(
      ridge.slice(0, -3).map((point) => offsetPoint(point, -direction * 2.5, 2.5)),
      4.5,
      random,
    ),
  );
  const washes = flanks.map((flank) => traceCreases(flank, 8, random));
  const dabs = flanks.map((flank) => traceDabs(flank, markCount, random));
  const darkTexture = flanks.map((flank) => traceTextureStrokes(flank, markCount, random));
  const lightTexture = litFlanks.map((flank) => traceTextureStrokes(flank, markCount, random));
  const contours = flanks.map(
    (flank) =>
      traceBrushStroke(flank.outline, 1.7 * inkOpacity, random) + traceCreases(flank, 1, random),
  );
  const vegetation = flanks.map(
    (flank) =>
      traceMossDots(flank, 2, random) +
      repeatMark(getRandomInteger(0, maxPineCount, random), (index) =>
        tracePine(flank, index, random),
      ),
  );

  return [
    // The faint, wide outline is ink that has bled into the paper.
    {
      ...createFill(paints.body, bodies.join('')),
      stroke: paints.body,
      strokeWidth: 4 - 2.5 * inkOpacity,
      strokeOpacity: 0.25,
    },
    createFill(paints.ink, shadedFlanks.map(traceFace).join(''), inkOpacity * 0.32),
    createFill(range.highlightColor, highlights.join(''), 0.3),
    createFill(paints.ink, washes.join(''), inkOpacity * 0.24),
    createFill(paints.ink, dabs.join(''), inkOpacity * 0.26),
    createDryLine(sceneColors.mist, 0.65, lightTexture.join(''), 0.42),
    createDryLine(paints.ink, 0.6, darkTexture.join(''), inkOpacity * 0.9),
    createFill(paints.ink, contours.join(''), inkOpacity),
    createFill(sceneColors.ink, vegetation.join(''), inkOpacity * 0.9),
    ...peaks
      .filter(({ hasPagoda }) => hasPagoda)
      .flatMap(({ x, height }) => drawPagoda(x, baseY - height)),
  ];
}
