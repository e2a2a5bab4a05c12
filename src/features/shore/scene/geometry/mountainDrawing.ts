import { createSeededRandom } from '../../../../domain/random';
import { repeatMark, traceBrushStroke, tracePolygon } from '../../drawing/brushMarks';
import { createDryLine, createFill, type PathLayer } from '../../drawing/pathLayer';
import { offsetPoint } from '../../drawing/points';
import { MOON } from '../sceneFrame';
import { sceneColors } from '../scenePalette';
import { createFlank, type Flank } from './flank';
import { getVisiblePeaks, type MountainRange } from './mountainRanges';
import {
  traceCreases,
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
  const { baseY, inkOpacity, pineCount } = range;
  const random = createSeededRandom(range.seed);
  const flankPairs = getVisiblePeaks(range, halfWidth).map((peak) => {
    // A seed for each peak keeps its outline the same at every window width.
    const peakRandom = createSeededRandom(range.seed + peak.x);
    return [createFlank(peak, baseY, -1, peakRandom), createFlank(peak, baseY, 1, peakRandom)];
  });
  const flanks = flankPairs.flat();
  const litFlanks = flanks.filter(isMoonlit);
  const shadedFlanks = flanks.filter((flank) => !isMoonlit(flank));

  const bodies = flankPairs.map(([left, right]) =>
    tracePolygon([...left.ridge].reverse().concat(right.ridge)),
  );
  const highlights = litFlanks.map(({ ridge, direction }) =>
    traceBrushStroke(
      ridge.slice(0, -3).map((point) => offsetPoint(point, -direction * 2.5, 2.5)),
      4.5,
      random,
    ),
  );
  const washes = flanks.map((flank) => traceCreases(flank, 8, random));
  const darkTexture = flanks.map((flank) => traceTextureStrokes(flank, 9, random));
  const lightTexture = litFlanks.map((flank) => traceTextureStrokes(flank, 9, random));
  const contours = flanks.map(
    (flank) => traceBrushStroke(flank.ridge, 1.6, random) + traceCreases(flank, 1, random),
  );
  const vegetation = flanks.map(
    (flank) =>
      traceMossDots(flank, 2, random) + repeatMark(pineCount, () => tracePine(flank, random)),
  );

  return [
    createFill(paints.body, bodies.join('')),
    createFill(paints.ink, shadedFlanks.map(traceFace).join(''), inkOpacity * 0.32),
    createFill(sceneColors.mist, highlights.join(''), 0.26),
    createFill(paints.ink, washes.join(''), inkOpacity * 0.24),
    createDryLine(sceneColors.mist, 0.7, lightTexture.join(''), 0.45),
    createDryLine(paints.ink, 0.55, darkTexture.join(''), inkOpacity * 0.75),
    createFill(paints.ink, contours.join(''), inkOpacity),
    createFill(sceneColors.ink, vegetation.join(''), inkOpacity * 0.9),
  ];
}
