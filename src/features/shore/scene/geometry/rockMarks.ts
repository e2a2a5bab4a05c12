import type { RandomSource } from '../../../../domain/random';
import {
  repeatMark,
  traceBrushStroke,
  traceDot,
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
/** Points of a ridge that lie on its ledges. */
const PINE_RIDGE_INDICES = [6, 9];

function selectUpperPoint(ridge: Point[], random: RandomSource): Point {
  return ridge[Math.floor(random() * ridge.length * 0.58)];
}

export function traceSilhouette([firstFlank, secondFlank]: Flank[]): string {
  return tracePolygon([...firstFlank.outline].reverse().concat(secondFlank.outline));
}

/** An ink line along the upper part of the outline, where mist does not hide it. */
export function traceContour({ outline }: Flank, width: number, random: RandomSource): string {
  return traceBrushStroke(outline.slice(0, Math.ceil(outline.length * 0.75)), width, random);
}

/** A broad stroke just inside the upper part of the ridge. */
export function traceHighlight({ ridge, direction }: Flank, random: RandomSource): string {
  const points = ridge.slice(0, -5).map((point) => offsetPoint(point, -direction * 2.5, 2.5));
  return traceBrushStroke(points, 4.5, random);
}

/** The face between the ridge and the crease that descends from the summit. */
export function traceFace({ ridge, creases }: Flank): string {
  return tracePolygon([...ridge].reverse().concat(creases[0]));
}

export function traceCreases({ creases }: Flank, width: number, random: RandomSource): string {
  return creases.map((crease) => traceBrushStroke(crease, width, random)).join('');
}

export function traceCreaseShadows({ creases, direction }: Flank): string {
  return creases
    .map((crease) => traceTaperedStroke(crease[0], crease[crease.length - 1], 8, -direction * 3))
    .join('');
}

/** Texture strokes (皴): copies of short parts of the ridge, moved into the mountain. */
export function traceTextureStrokes({ ridge }: Flank, count: number, random: RandomSource): string {
  const baseCenter = { x: ridge[0].x, y: ridge[ridge.length - 1].y };
  return repeatMark(count, () => {
    const startIndex = Math.floor(random() * (ridge.length - 6));
    const depth = getRandomNumber(0.04, 0.5, random);
    const points = [ridge[startIndex], ridge[startIndex + 2], ridge[startIndex + 4]];
    return tracePolyline(
      points.map((point, index) => interpolatePoint(point, baseCenter, depth + index * 0.05)),
    );
  });
}

/** Short, broad dabs of the side of the brush, which mottle a face. */
export function traceDabs(
  { ridge, direction }: Flank,
  count: number,
  random: RandomSource,
): string {
  const height = ridge[ridge.length - 1].y - ridge[0].y;
  return repeatMark(count, () => {
    const start = offsetPoint(
      selectUpperPoint(ridge, random),
      -direction * getRandomNumber(1.5, 7, random),
      getRandomNumber(2, height * 0.3, random),
    );
    const length = height * getRandomNumber(0.12, 0.34, random);
    const end = offsetPoint(start, direction * length * 0.2, length);
    return traceTaperedStroke(start, end, getRandomNumber(1.5, 4, random), direction * 2);
  });
}

export function traceMossDots({ ridge }: Flank, random: RandomSource): string {
  const center = offsetPoint(selectUpperPoint(ridge, random), 0, 1);
  return repeatMark(4, () => traceDot(jitterPoint(center, 3.2, random)));
}

export function tracePine({ ridge }: Flank, pineIndex: number, random: RandomSource): string {
  const root = offsetPoint(ridge[PINE_RIDGE_INDICES[pineIndex]], 0, 2);
  const tip = offsetPoint(root, getJitter(1.5, random), -getRandomNumber(9, 17, random));
  const tiers = repeatMark(PINE_TIER_COUNT, (index) => {
    const center = interpolatePoint(tip, root, 0.2 + index * 0.17);
    const radius = 1.8 + index * 0.9 + random();
    return traceTaperedStroke(
      offsetPoint(center, -radius, random()),
      offsetPoint(center, radius, random()),
      1.5,
      1.6,
    );
  });
  return traceTaperedStroke(offsetPoint(root, 0, 4), tip, 1.1) + tiers;
}
