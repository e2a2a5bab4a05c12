import { createSeededRandom, type RandomSource } from '../../../../domain/random';
import { repeatMark, traceTaperedStroke } from '../../drawing/brushMarks';
import { createDryLine, createFill, type PathLayer } from '../../drawing/pathLayer';
import { getJitter, getRandomNumber, offsetPoint, type Point } from '../../drawing/points';
import { HORIZON_Y, MOON, SCENE_HEIGHT } from '../sceneCoordinates';
import { sceneColors } from '../scenePalette';
import { getVisiblePeaks, mountainRanges, type Peak } from './mountainRanges';
import { traceBlot, traceDrySweep } from './washMarks';

export const WATER_BOTTOM_Y = SCENE_HEIGHT + 60;

const SEED = 17;
const MOON_RIPPLE_COUNT = 22;
const PEAK_RIPPLE_COUNT = 8;

function traceRipple(center: Point, length: number, width: number, random: RandomSource): string {
  const start = offsetPoint(center, -length / 2, 0);
  const end = offsetPoint(center, length / 2, getJitter(0.5, random));
  return traceTaperedStroke(start, end, width, getJitter(width, random));
}

function traceMoonReflection(spread: number, random: RandomSource): string {
  return repeatMark(MOON_RIPPLE_COUNT, (index) => {
    const proximity = ((index + random()) / MOON_RIPPLE_COUNT) ** 1.4;
    const center = {
      x: MOON.x + getJitter(spread * (0.3 + proximity), random),
      y: HORIZON_Y + 4 + proximity * 84,
    };
    const length = getRandomNumber(10, 30, random) * (0.8 + proximity * 0.6);
    return traceRipple(center, length, 0.8 + proximity * 1.3, random);
  });
}

function tracePeakReflection(peak: Peak, random: RandomSource): string {
  return repeatMark(PEAK_RIPPLE_COUNT, (index) => {
    const fraction = index / PEAK_RIPPLE_COUNT;
    const center = {
      x: peak.x + getJitter(8, random),
      y: mountainRanges.near.baseY + fraction * peak.height * 0.5,
    };
    return traceRipple(center, peak.halfWidth * 2.2 * (1 - fraction), 2.6, random);
  });
}

export function drawWater(halfWidth: number): PathLayer[] {
  const random = createSeededRandom(SEED);

  function createPoint(): Point {
    return {
      x: getJitter(halfWidth, random),
      y: getRandomNumber(HORIZON_Y + 10, WATER_BOTTOM_Y - 14, random),
    };
  }

  function traceRipples(): string {
    return repeatMark(Math.round(halfWidth / 6), () => {
      const center = createPoint();
      const size = 0.5 + (center.y - HORIZON_Y) / 110;
      return traceRipple(center, getRandomNumber(16, 48, random) * size, size, random);
    });
  }

  function traceWashes(): string {
    return repeatMark(3, () => traceBlot(createPoint(), halfWidth * 0.6, 7, random));
  }

  const reflections = getVisiblePeaks(mountainRanges.near, halfWidth).map((peak) =>
    tracePeakReflection(peak, random),
  );
  const sweeps = repeatMark(8, () => traceDrySweep(createPoint(), 100, random));

  return [
    createFill(sceneColors.ink, traceWashes(), 0.09),
    createFill(sceneColors.mist, traceWashes(), 0.08),
    createFill(sceneColors.nearRange, reflections.join(''), 0.36),
    createDryLine(sceneColors.mist, 0.5, sweeps, 0.17),
    createFill(sceneColors.ink, traceRipples(), 0.24),
    createFill(sceneColors.moonlight, traceRipples(), 0.26),
    createFill(sceneColors.moonShade, traceMoonReflection(22, random), 0.5),
    createFill(sceneColors.moon, traceMoonReflection(10, random), 0.92),
  ];
}
