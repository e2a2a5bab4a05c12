import type { Phrase } from '../content/phrase';
import type { Level } from '../content/types';
import type { Practice, Recitation } from '../domain/recitation';
import type { Report } from '../domain/report';
import type { Rewards } from '../domain/rewards';
import type { QuestionType, QuizRound } from '../domain/round';

/** The level while no settings row exists. */
export const DEFAULT_LEVEL: Level = 'all';

export type StoredProgress = {
  level: Level;
  readPoemIds: ReadonlySet<string>;
  rewards: Rewards;
  /** Keyed by poem id. */
  recitations: ReadonlyMap<string, Recitation>;
};

export type Mistake = {
  id: string;
  /** Insertion order, which does not depend on the device clock. */
  sequence: number;
  poemId: string;
  type: QuestionType;
  prompt: Phrase;
  chosen: Phrase;
  correct: Phrase;
};

export type FinishedRoundTotals = { roundCount: number; correctCount: number };

/** Every write is atomic, and safe to repeat after it rejects. */
export type ProgressRepository = {
  loadProgress(): Promise<StoredProgress>;
  loadFinishedRoundTotals(): Promise<FinishedRoundTotals>;
  /** Returns up to `limit` uncleared mistakes older than `beforeSequence`, newest first. */
  loadMistakes(limit: number, beforeSequence?: number): Promise<Mistake[]>;

  saveLevel(level: Level, savedAt: string): Promise<void>;
  saveReadMark(poemId: string, readAt: string): Promise<void>;
  /**
   * Stores `round` and each of its answers that is not stored yet, with the answer's mistake,
   * counter increment and sticker award. Idempotent. Returns the stored rewards.
   */
  saveRound(round: QuizRound): Promise<Rewards>;
  savePractice(practice: Practice): Promise<void>;
  /** Adds no row when a report with the same category and text exists. */
  saveReport(report: Report): Promise<void>;
  abandonRoundsInProgress(): Promise<void>;
  clearMistake(mistakeId: string): Promise<void>;
  /** Deletes everything except settings and reports. */
  resetProgress(): Promise<void>;
};
