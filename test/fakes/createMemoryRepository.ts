import { applyPractice, type Recitation } from '../../src/domain/recitation';
import type { Report } from '../../src/domain/report';
import { applyAnswerToRewards, type Rewards } from '../../src/domain/rewards';
import { countCorrectAnswers, type QuizAnswer, type QuizRound } from '../../src/domain/round';
import {
  DEFAULT_LEVEL,
  type Mistake,
  type ProgressRepository,
} from '../../src/storage/ProgressRepository';

type ProgressTables = {
  readPoemIds: Set<string>;
  rounds: Map<string, QuizRound>;
  /** Uncleared mistakes, oldest first. */
  mistakes: Mistake[];
  rewards: Rewards;
  recitations: Map<string, Recitation>;
};

function createEmptyTables(): ProgressTables {
  return {
    readPoemIds: new Set(),
    rounds: new Map(),
    mistakes: [],
    rewards: { correctTotal: 0, stickerAwards: [] },
    recitations: new Map(),
  };
}

export function createMemoryRepository(): ProgressRepository {
  const reports: Report[] = [];
  let storedLevel = DEFAULT_LEVEL;
  let tables = createEmptyTables();
  let lastSequence = 0;

  function insertMistake({ id, question, chosen }: QuizAnswer): void {
    const { poemId, type, prompt, correct } = question;
    lastSequence += 1;
    tables.mistakes.push({ id, sequence: lastSequence, poemId, type, prompt, chosen, correct });
  }

  return {
    loadProgress: async () => ({
      level: storedLevel,
      readPoemIds: new Set(tables.readPoemIds),
      rewards: tables.rewards,
      recitations: new Map(tables.recitations),
    }),

    async loadFinishedRoundTotals() {
      const rounds = [...tables.rounds.values()].filter((round) => round.state === 'finished');
      const answers = rounds.flatMap((round) => round.answers);
      return { roundCount: rounds.length, correctCount: countCorrectAnswers(answers) };
    },

    loadMistakes: async (limit, beforeSequence = Infinity) =>
      tables.mistakes
        .filter((mistake) => mistake.sequence < beforeSequence)
        .slice(-limit)
        .reverse(),

    async saveLevel(level) {
      storedLevel = level;
    },

    async saveReadMark(poemId) {
      tables.readPoemIds.add(poemId);
    },

    async saveRound(round) {
      const storedAnswerCount = tables.rounds.get(round.id)?.answers.length ?? 0;
      for (const answer of round.answers.slice(storedAnswerCount)) {
        tables.rewards = applyAnswerToRewards(tables.rewards, answer, round.id);
        if (!answer.isCorrect) insertMistake(answer);
      }
      tables.rounds.set(round.id, round);
      return tables.rewards;
    },

    async savePractice(practice) {
      const { recitations } = tables;
      recitations.set(practice.poemId, applyPractice(recitations.get(practice.poemId), practice));
    },

    async saveReport(report) {
      const isStored = reports.some(
        ({ category, text }) => category === report.category && text === report.text,
      );
      if (!isStored) reports.push(report);
    },

    async abandonRoundsInProgress() {
      for (const round of tables.rounds.values()) {
        if (round.state === 'in_progress')
          tables.rounds.set(round.id, { ...round, state: 'abandoned' });
      }
    },

    async clearMistake(mistakeId) {
      tables.mistakes = tables.mistakes.filter((mistake) => mistake.id !== mistakeId);
    },

    async resetProgress() {
      tables = createEmptyTables();
    },
  };
}
