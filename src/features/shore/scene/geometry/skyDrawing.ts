import { createSeededRandom, type RandomSource } from '../../../../domain/random';
import { repeatMark, traceEllipse, traceTaperedStroke } from '../../drawing/brushMarks';
import { createDryLine, createFill, type PathLayer } from '../../drawing/pathLayer';
import { getJitter, getRandomNumber, offsetPoint, type Point } from '../../drawing/points';
import { sceneColors } from '../scenePalette';
import { traceBlot, traceDrySweep } from './washMarks';

const SEED = 5;
const STAR_COUNT = 60;
const TITLE_EXTENT = { width: 145, height: 100 };
const BUTTON_EXTENT = { width: 75, height: 52 };
/** These lie clear of the title and the settings button at every size. */
const BRIGHT_STARS = [
  { x: -42, y: 14 },
  { x: -12, y: 44 },
  { x: 104, y: 8 },
  { x: 122, y: 52 },
];

function traceBrightStar(center: Point, random: RandomSource): string {
  const radius = getRandomNumber(2.6, 4.4, random);
  return (
    traceTaperedStroke(
      offsetPoint(center, 0, -radius * 1.3),
      offsetPoint(center, 0, radius * 1.3),
      1.1,
    ) + traceTaperedStroke(offsetPoint(center, -radius, 0), offsetPoint(center, radius, 0), 1.1)
  );
}

function isBehindHeader(x: number, y: number, halfWidth: number): boolean {
  const isBehindTitle = x + halfWidth < TITLE_EXTENT.width && y < TITLE_EXTENT.height;
  const isBehindButton = halfWidth - x < BUTTON_EXTENT.width && y < BUTTON_EXTENT.height;
  return y > 0 && (isBehindTitle || isBehindButton);
}

export function drawSky(halfWidth: number): PathLayer[] {
  const random = createSeededRandom(SEED);

  function createPoint(minY: number, maxY: number): Point {
    return { x: getJitter(halfWidth, random), y: getRandomNumber(minY, maxY, random) };
  }

  function traceWashes(minY: number, maxY: number): string {
    return repeatMark(3, () => traceBlot(createPoint(minY, maxY), halfWidth * 0.65, 15, random));
  }

  const stars = repeatMark(STAR_COUNT, () => {
    const { x, y } = createPoint(-14, 96);
    if (isBehindHeader(x, y, halfWidth)) return '';
    return traceEllipse(x, y, getRandomNumber(0.35, 0.95, random));
  });
  const sweeps = repeatMark(7, () => traceDrySweep(createPoint(-10, 115), 130, random));

  return [
    createFill(sceneColors.ink, traceWashes(-30, 30), 0.14),
    createFill(sceneColors.ink, traceWashes(0, 70), 0.08),
    createFill(sceneColors.mist, traceWashes(20, 100), 0.045),
    createFill(sceneColors.mist, traceWashes(80, 125), 0.08),
    createDryLine(sceneColors.mist, 0.6, sweeps, 0.11),
    createFill(sceneColors.moon, stars, 0.55),
    createFill(
      sceneColors.moon,
      BRIGHT_STARS.map((star) => traceBrightStar(star, random)).join(''),
    ),
  ];
}
