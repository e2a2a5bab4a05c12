import { createStore, type StoreApi } from 'zustand';
import type { Level } from '../content/types';
import { applyPractice, type CheckResult } from '../domain/recitation';
import type { QuizRound } from '../domain/round';
import type { Services } from '../services/Services';
import {
  DEFAULT_LEVEL,
  type FinishedRoundTotals,
  type StoredProgress,
} from '../storage/ProgressRepository';
import { createWriteQueue, type Write } from './createWriteQueue';

export type ProgressState = StoredProgress & {
  isLoaded: boolean;
  /** True from a failed write of the child's progress until a later write succeeds. */
  hasUnsavedChanges: boolean;
  /** Null until `loadRoundTotals`, whose cost grows with the history, so start-up omits it. */
  roundTotals: FinishedRoundTotals | null;

  // Reads never reject. A failed read gives empty values.
  loadProgress(): Promise<void>;
  loadRoundTotals(): Promise<void>;

  // The child's actions never reject. A failed write is retried before the next one.
  markPoemRead(poemId: string): Promise<void>;
  recordPractice(poemId: string, checkResult?: CheckResult): Promise<void>;
  recordRound(round: QuizRound): Promise<void>;
  /** Repeats the failed writes, and then the start-up read if it failed. */
  retryFailedCalls(): Promise<void>;

  // The parent's actions reject when the write fails, and then change nothing.
  changeLevel(level: Level): Promise<void>;
  resetProgress(): Promise<void>;
};

const EMPTY_PROGRESS: Omit<StoredProgress, 'level'> = {
  readPoemIds: new Set(),
  rewards: { correctTotal: 0, stickerAwards: [] },
  recitations: new Map(),
};

const EMPTY_ROUND_TOTALS = { roundCount: 0, correctCount: 0 };

export function createProgressStore({ repository, clock }: Services): StoreApi<ProgressState> {
  const writeQueue = createWriteQueue();
  let hasReadFailed = false;

  return createStore<ProgressState>((set, get) => {
    function saveWithRetry(...writes: Write[]): Promise<void> {
      return writeQueue.runWrites(writes).then(
        () => set({ hasUnsavedChanges: false }),
        () => set({ hasUnsavedChanges: true }),
      );
    }

    async function readProgress(): Promise<void> {
      const progress = await repository.loadProgress().catch(() => null);
      hasReadFailed = progress === null;
      set({ ...progress, isLoaded: true });
    }

    return {
      ...EMPTY_PROGRESS,
      level: DEFAULT_LEVEL,
      isLoaded: false,
      hasUnsavedChanges: false,
      roundTotals: null,

      async loadProgress() {
        await readProgress();
        await saveWithRetry(() => repository.abandonRoundsInProgress());
      },

      async loadRoundTotals() {
        await get().retryFailedCalls();
        const roundTotals = await repository
          .loadFinishedRoundTotals()
          .catch(() => EMPTY_ROUND_TOTALS);
        set({ roundTotals });
      },

      markPoemRead(poemId) {
        const readAt = clock.now().toISOString();
        set({ readPoemIds: new Set(get().readPoemIds).add(poemId) });
        return saveWithRetry(() => repository.saveReadMark(poemId, readAt));
      },

      recordPractice(poemId, checkResult) {
        const practice = { poemId, checkResult, practisedAt: clock.now().toISOString() };
        const recitation = applyPractice(get().recitations.get(poemId), practice);
        set({ recitations: new Map(get().recitations).set(poemId, recitation) });
        return saveWithRetry(() => repository.savePractice(practice));
      },

      // Rewards come from the repository, so a sticker is shown only after it is stored.
      recordRound(round) {
        return saveWithRetry(async () => set({ rewards: await repository.saveRound(round) }));
      },

      async retryFailedCalls() {
        await saveWithRetry();
        if (hasReadFailed && !get().hasUnsavedChanges) await readProgress();
      },

      async changeLevel(level) {
        await repository.saveLevel(level, clock.now().toISOString());
        set({ level });
      },

      async resetProgress() {
        await writeQueue.supersedePendingWrites(() => repository.resetProgress());
        set({ ...EMPTY_PROGRESS, roundTotals: EMPTY_ROUND_TOTALS, hasUnsavedChanges: false });
      },
    };
  });
}
