import { getPoemsByLevel } from '../../content/collection';
import type { Level } from '../../content/types';

type AdjacentPoemIds = { previousPoemId?: string; nextPoemId?: string };

/** A poem outside `level`, opened from a mistake or a sticker, has no adjacent poems. */
export function getAdjacentPoemIds(poemId: string, level: Level): AdjacentPoemIds {
  const poemIds = getPoemsByLevel(level).map((poem) => poem.id);
  const index = poemIds.indexOf(poemId);
  if (index === -1) return {};
  return { previousPoemId: poemIds[index - 1], nextPoemId: poemIds[index + 1] };
}
