import { createSeededRandom } from '../../../../domain/random';
import { repeatMark, traceTaperedStroke } from '../../drawing/brushMarks';
import { createDryLine, createFill, createLine, type PathLayer } from '../../drawing/pathLayer';
import { getRandomNumber, offsetPoint } from '../../drawing/points';
import { SCENE_HEIGHT } from '../sceneCoordinates';
import { sceneColors } from '../scenePalette';
import { createFlank } from './flank';
import type { Peak } from './mountainRanges';
import { traceGrassTuft, tracePlume, traceStemAndLeaves, type Reed } from './reedMarks';
import {
  traceContour,
  traceCreases,
  traceFace,
  traceMossDots,
  traceSilhouette,
  traceTextureStrokes,
} from './rockMarks';

export type Bank = {
  seed: number;
  /** The direction from the window's edge to the open water: 1 for the left bank, else -1. */
  direction: number;
  /** The `x` of a rock is its distance from the window's edge. */
  rocks: Peak[];
  reedHeights: number[];
};

export const BANK_EXTENT = { top: 146, width: 140, height: 136 };

const BASE_Y = SCENE_HEIGHT - 3;
const REED_SPACING = 7;

export const banks = {
  left: {
    seed: 3,
    direction: 1,
    rocks: [
      { x: 8, height: 34, halfWidth: 52 },
      { x: 56, height: 20, halfWidth: 32 },
      { x: 96, height: 11, halfWidth: 22 },
    ],
    reedHeights: [78, 100, 62, 86, 50],
  },
  right: {
    seed: 8,
    direction: -1,
    rocks: [
      { x: 4, height: 28, halfWidth: 40 },
      { x: 44, height: 13, halfWidth: 26 },
    ],
    reedHeights: [84, 52, 68],
  },
} satisfies Record<string, Bank>;

function traceReflection({ direction, rocks }: Bank, edgeX: number): string {
  const lastRock = rocks[rocks.length - 1];
  return repeatMark(5, (index) => {
    const halfLength = direction * (lastRock.x + lastRock.halfWidth + (1 - index) * 14);
    const y = BASE_Y + index * 3;
    return traceTaperedStroke({ x: edgeX - halfLength, y }, { x: edgeX + halfLength, y }, 3);
  });
}

export function drawBank(bank: Bank, edgeX: number): PathLayer[] {
  const { seed, direction, rocks, reedHeights } = bank;
  const random = createSeededRandom(seed);
  const flankPairs = rocks.map((rock) => {
    const peak = { ...rock, x: edgeX + direction * rock.x };
    return [
      createFlank(peak, BASE_Y, -direction, random),
      createFlank(peak, BASE_Y, direction, random),
    ];
  });
  const litFlanks = flankPairs.map(([, litFlank]) => litFlank);
  const reeds = reedHeights.map((height, index): Reed => {
    const root = { x: edgeX + direction * (2 + index * REED_SPACING), y: BASE_Y - 6 };
    return {
      root,
      tip: offsetPoint(root, direction * getRandomNumber(6, 20, random), -height),
      direction,
    };
  });

  const texture = litFlanks.map((flank) => traceTextureStrokes(flank, 4, random));
  const contours = flankPairs.flat().map((flank) => traceContour(flank, 1.6, random));
  const creases = litFlanks.map((flank) => traceCreases(flank, 1.2, random));
  const grass = litFlanks.map(({ ridge }) => traceGrassTuft(ridge[5], random));
  const stems = reeds.map((reed) => traceStemAndLeaves(reed, random));

  return [
    createFill(sceneColors.ink, traceReflection(bank, edgeX), 0.55),
    createFill(sceneColors.bank, flankPairs.map(traceSilhouette).join('')),
    createFill(sceneColors.moss, litFlanks.map(traceFace).join(''), 0.28),
    createDryLine(sceneColors.mist, 0.5, texture.join(''), 0.35),
    createFill(sceneColors.ink, [...contours, ...creases].join('')),
    createLine(
      sceneColors.moss,
      1.4,
      litFlanks.map((flank) => traceMossDots(flank, random)).join(''),
    ),
    createFill(sceneColors.ink, [...stems, ...grass].join(''), 0.92),
    createFill(sceneColors.moonShade, reeds.map((reed) => tracePlume(reed, random)).join(''), 0.55),
    createFill(sceneColors.reedPlume, reeds.map((reed) => tracePlume(reed, random)).join(''), 0.9),
  ];
}
