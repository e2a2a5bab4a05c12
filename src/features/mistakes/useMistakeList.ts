import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useProgressStore } from '../../state/stores';
import type { Mistake } from '../../storage/ProgressRepository';

export const MISTAKE_PAGE_SIZE = 20;

type MistakeList = {
  mistakes: Mistake[];
  /** False while a page may still arrive, so that the empty state does not flash. */
  isEmpty: boolean;
  /** The mistake whose latest `clearMistake` failed. */
  unsavedMistakeId: string | null;
  loadNextPage(): Promise<void>;
  clearMistake(mistakeId: string): Promise<void>;
};

/** Skips the rows of `page` that an overlapping request has already appended. */
function appendPage(mistakes: Mistake[], page: Mistake[]): Mistake[] {
  const oldestSequence = mistakes.at(-1)?.sequence ?? Infinity;
  return [...mistakes, ...page.filter((mistake) => mistake.sequence < oldestSequence)];
}

/** Loads uncleared mistakes one page at a time. A failed read ends the list. */
export function useMistakeList(): MistakeList {
  const { repository } = useServices();
  const retryFailedCalls = useProgressStore((state) => state.retryFailedCalls);
  const [mistakes, setMistakes] = useState<Mistake[]>([]);
  const [hasNextPage, setHasNextPage] = useState(true);
  const [unsavedMistakeId, setUnsavedMistakeId] = useState<string | null>(null);
  const oldestSequence = mistakes.at(-1)?.sequence;
  const hasRows = mistakes.length > 0;

  const loadNextPage = useCallback(() => {
    if (!hasNextPage) return Promise.resolve();
    return repository.loadMistakes(MISTAKE_PAGE_SIZE, oldestSequence).then(
      (page) => {
        setMistakes((loadedMistakes) => appendPage(loadedMistakes, page));
        setHasNextPage(page.length === MISTAKE_PAGE_SIZE);
      },
      () => setHasNextPage(false),
    );
  }, [repository, hasNextPage, oldestSequence]);

  useEffect(() => {
    if (!hasRows) void retryFailedCalls().then(loadNextPage);
  }, [hasRows, retryFailedCalls, loadNextPage]);

  const clearMistake = useCallback(
    async (mistakeId: string) => {
      try {
        await repository.clearMistake(mistakeId);
        setMistakes((loadedMistakes) => loadedMistakes.filter(({ id }) => id !== mistakeId));
      } catch {
        setUnsavedMistakeId(mistakeId);
      }
    },
    [repository],
  );

  return {
    mistakes,
    isEmpty: !hasRows && !hasNextPage,
    unsavedMistakeId,
    loadNextPage,
    clearMistake,
  };
}
