// Each function returns SVG path data. Concatenated results render as a single `Path`.
import type { RandomSource } from '../../../domain/random';
import { getRandomNumber, interpolatePoint, jitterPoint, offsetPoint, type Point } from './points';

const FIBRE_RADIUS = 8;
const PETAL_COUNT = 5;

function formatCoordinates(x: number, y: number): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

function formatPoint({ x, y }: Point): string {
  return formatCoordinates(x, y);
}

export function repeatMark(count: number, traceMark: (index: number) => string): string {
  let path = '';
  for (let index = 0; index < count; index++) path += traceMark(index);
  return path;
}

export function tracePolyline(points: Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

export function tracePolygon(points: Point[]): string {
  return `${tracePolyline(points)}Z`;
}

export function traceCurve(start: Point, control: Point, end: Point): string {
  return `M${formatPoint(start)}Q${formatPoint(control)} ${formatPoint(end)}`;
}

/** A very short line, which a round line cap turns into a dot. */
export function traceDot(point: Point): string {
  return `M${formatPoint(point)}h.6`;
}

export function traceEllipse(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  const left = formatCoordinates(x - radiusX, y);
  const right = formatCoordinates(x + radiusX, y);
  const arc = `A${formatCoordinates(radiusX, radiusY)} 0 0 1 `;
  return `M${left}${arc}${right}${arc}${left}Z`;
}

/** A stroke pointed at both ends. A positive `bend` arches a left-to-right stroke upwards. */
export function traceTaperedStroke(start: Point, end: Point, width: number, bend = 0): string {
  const length = Math.hypot(end.x - start.x, end.y - start.y);
  const normalX = (end.y - start.y) / length;
  const normalY = (start.x - end.x) / length;
  const midpoint = interpolatePoint(start, end, 0.5);
  const outerControl = offsetPoint(midpoint, normalX * (bend + width), normalY * (bend + width));
  const innerControl = offsetPoint(midpoint, normalX * (bend - width), normalY * (bend - width));
  return `${traceCurve(start, outerControl, end)}Q${formatPoint(innerControl)} ${formatPoint(start)}Z`;
}

/** A tapered stroke along `points`, whose width varies at random around `width`. */
export function traceBrushStroke(points: Point[], width: number, random: RandomSource): string {
  const leftEdge = [points[0]];
  const rightEdge: Point[] = [];
  for (let index = 1; index < points.length - 1; index++) {
    const tangentX = points[index + 1].x - points[index - 1].x;
    const tangentY = points[index + 1].y - points[index - 1].y;
    const factor = (width * getRandomNumber(0.15, 0.8, random)) / Math.hypot(tangentX, tangentY);
    leftEdge.push(offsetPoint(points[index], tangentY * factor, -tangentX * factor));
    rightEdge.push(offsetPoint(points[index], -tangentY * factor, tangentX * factor));
  }
  return tracePolygon(leftEdge.concat(points.slice(-1), rightEdge.reverse()));
}

/** Short curved paper fibres, which lie within a rectangle of `width` by `height` at the origin. */
export function traceFibres(
  count: number,
  width: number,
  height: number,
  random: RandomSource,
): string {
  return repeatMark(count, () => {
    const center = {
      x: getRandomNumber(FIBRE_RADIUS, width - FIBRE_RADIUS, random),
      y: getRandomNumber(FIBRE_RADIUS, height - FIBRE_RADIUS, random),
    };
    const start = jitterPoint(center, FIBRE_RADIUS, random);
    return traceCurve(
      start,
      jitterPoint(center, FIBRE_RADIUS / 2, random),
      interpolatePoint(start, center, 2),
    );
  });
}

/** Five round petals that reach `radius` from the center. */
export function traceRosette(x: number, y: number, radius: number): string {
  return repeatMark(PETAL_COUNT, (index) => {
    const angle = (index / PETAL_COUNT) * 2 * Math.PI;
    return traceEllipse(
      x + Math.sin(angle) * radius * 0.56,
      y - Math.cos(angle) * radius * 0.56,
      radius * 0.44,
    );
  });
}
