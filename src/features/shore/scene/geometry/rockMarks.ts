import type { RandomSource } from '../../../../domain/random';
import {
  repeatMark,
  traceBrushStroke,
  traceEllipse,
  tracePolygon,
  tracePolyline,
  traceTaperedStroke,
} from '../../drawing/brushMarks';
import {
  getJitter,
  getRandomNumber,
  interpolatePoint,
  jitterPoint,
  offsetPoint,
  type Point,
} from '../../drawing/points';
import type { Flank } from './flank';

const PINE_TIER_COUNT = 4;

function selectUpperPoint(ridge: Point[], random: RandomSource): Point {
  return ridge[Math.floor(random() * ridge.length * 0.75)];
}

/** The face between the ridge and the crease that descends from the summit. */
export function traceFace({ ridge, creases }: Flank): string {
  return tracePolygon([...ridge].reverse().concat(creases[0]));
}

export function traceCreases({ creases }: Flank, width: number, random: RandomSource): string {
  return creases.map((crease) => traceBrushStroke(crease, width, random)).join('');
}

/** Texture strokes (皴): copies of short parts of the ridge, moved into the mountain. */
export function traceTextureStrokes({ ridge }: Flank, count: number, random: RandomSource): string {
  const baseCentre = { x: ridge[0].x, y: ridge[ridge.length - 1].y };
  return repeatMark(count, () => {
    const startIndex = Math.floor(random() * (ridge.length - 6));
    const depth = getRandomNumber(0.04, 0.5, random);
    const points = [ridge[startIndex], ridge[startIndex + 2], ridge[startIndex + 4]];
    return tracePolyline(
      points.map((point, index) => interpolatePoint(point, baseCentre, depth + index * 0.05)),
    );
  });
}

export function traceMossDots(
  { ridge }: Flank,
  clusterCount: number,
  random: RandomSource,
): string {
  return repeatMark(clusterCount, () => {
    const centre = selectUpperPoint(ridge, random);
    return repeatMark(3, () => {
      const { x, y } = jitterPoint(centre, 2.6, random);
      const radius = getRandomNumber(0.6, 1.6, random);
      return traceEllipse(x, y + 1, radius, radius * 0.65);
    });
  });
}

export function tracePine({ ridge }: Flank, random: RandomSource): string {
  const root = offsetPoint(selectUpperPoint(ridge, random), 0, 2);
  const tip = offsetPoint(root, getJitter(1.5, random), -getRandomNumber(10, 15, random));
  const tiers = repeatMark(PINE_TIER_COUNT, (index) => {
    const centre = interpolatePoint(tip, root, 0.2 + index * 0.17);
    const radius = 1.8 + index * 0.9 + random();
    return traceTaperedStroke(
      offsetPoint(centre, -radius, random()),
      offsetPoint(centre, radius, random()),
      1.5,
      1.6,
    );
  });
  return traceTaperedStroke(offsetPoint(root, 0, 4), tip, 1.1) + tiers;
}
