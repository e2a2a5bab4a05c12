import type { Poem } from '../../content/types';
import { selectRandomItems, type RandomSource } from '../../domain/random';

/** For each line, the indexes of its hidden characters. */
export type Mask = number[][];

/** Hides every character except the first of each line. */
export function createInitialsMask(poem: Poem): Mask {
  return poem.lines.map((line) => [...line].map((_, characterIndex) => characterIndex).slice(1));
}

/** Hides half of the characters, never the first of a line. Lines alternately round down and up. */
export function createHalfMask(poem: Poem, random: RandomSource): Mask {
  return createInitialsMask(poem).map((candidateIndexes, lineIndex) => {
    const hiddenCount = Math.floor((poem.lines[lineIndex].length + (lineIndex % 2)) / 2);
    return selectRandomItems(candidateIndexes, hiddenCount, random);
  });
}

export function revealCharacter(mask: Mask, lineIndex: number, characterIndex: number): Mask {
  return mask.map((hiddenIndexes, index) =>
    index === lineIndex
      ? hiddenIndexes.filter((hiddenIndex) => hiddenIndex !== characterIndex)
      : hiddenIndexes,
  );
}
