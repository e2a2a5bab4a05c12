import { collection, getPoem, getSchoolGrade } from '../../content/collection';
import type { Poem } from '../../content/types';
import {
  getPoemStatus,
  sortByLatestPractice,
  type PoemStatus,
  type Recitation,
} from '../../domain/recitation';
import type { StoredProgress } from '../../storage/ProgressRepository';

export type PoemProgress = { poem: Poem; status: PoemStatus; recitation?: Recitation };

/** Lists every poem: practised poems first, latest at the top, then the others by school grade. */
export function listPoemProgress({
  readPoemIds,
  recitations,
}: Pick<StoredProgress, 'readPoemIds' | 'recitations'>): PoemProgress[] {
  const practisedPoems = sortByLatestPractice(recitations.values()).map(({ poemId }) =>
    getPoem(poemId),
  );
  const otherPoems = collection.poems
    .filter((poem) => !recitations.has(poem.id))
    .sort((first, second) => getSchoolGrade(first) - getSchoolGrade(second));

  return [...practisedPoems, ...otherPoems].map((poem) => {
    const recitation = recitations.get(poem.id);
    return { poem, recitation, status: getPoemStatus(readPoemIds.has(poem.id), recitation) };
  });
}
