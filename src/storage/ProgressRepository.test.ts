import { createMemoryRepository } from '../../test/fakes/createMemoryRepository';
import { createPlayedRound } from '../../test/fakes/createPlayedRound';
import { openTestDatabase } from '../../test/support/openTestDatabase';
import { createSqliteRepository } from './createSqliteRepository';

const TIMESTAMP = '2027-01-04T20:00:00.000Z';
const PASSED_PRACTICE = {
  poemId: 'yong-e',
  practisedAt: TIMESTAMP,
  checkResult: { isPassed: true, missedLineIndexes: [2] },
};

describe.each([
  ['in-memory', createMemoryRepository],
  ['SQLite', () => createSqliteRepository(openTestDatabase)],
])('%s repository', (_, createRepository) => {
  let repository;

  beforeEach(() => {
    repository = createRepository();
  });

  async function loadMistakeIds(limit = 10, beforeSequence = undefined) {
    const mistakes = await repository.loadMistakes(limit, beforeSequence);
    return mistakes.map((mistake) => mistake.id);
  }

  it('starts empty at level "all"', async () => {
    expect(await repository.loadProgress()).toEqual({
      level: 'all',
      readPoemIds: new Set(),
      rewards: { correctTotal: 0, stickerAwards: [] },
      recitations: new Map(),
    });
  });

  it('keeps the latest level', async () => {
    await repository.saveLevel('basic', TIMESTAMP);
    await repository.saveLevel('advanced', TIMESTAMP);
    expect(await repository.loadProgress()).toMatchObject({ level: 'advanced' });
  });

  it('keeps one read mark per poem', async () => {
    await repository.saveReadMark('yong-e', TIMESTAMP);
    await repository.saveReadMark('yong-e', TIMESTAMP);
    expect((await repository.loadProgress()).readPoemIds).toEqual(new Set(['yong-e']));
  });

  it('returns the rewards of a saved round', async () => {
    const round = createPlayedRound({ correctCount: 5, playedAt: TIMESTAMP });
    expect(await repository.saveRound(round)).toEqual({
      correctTotal: 5,
      stickerAwards: [{ stickerId: 'white-goose', earnedAt: TIMESTAMP, roundId: round.id }],
    });
  });

  it('counts the answers of a round that is saved twice once', async () => {
    await repository.saveRound(createPlayedRound({ correctCount: 3 }));
    expect(await repository.saveRound(createPlayedRound({ correctCount: 3 }))).toMatchObject({
      correctTotal: 3,
    });
  });

  it('stores only the missing mistakes of a round', async () => {
    await repository.saveRound(createPlayedRound({ incorrectCount: 1 }));
    await repository.saveRound(createPlayedRound({ incorrectCount: 4 }));
    expect(await loadMistakeIds()).toHaveLength(4);
  });

  it('accepts overlapping calls', async () => {
    await Promise.all(
      [1, 2, 3].map((seed) => repository.saveRound(createPlayedRound({ seed, correctCount: 8 }))),
    );
    expect(await repository.loadFinishedRoundTotals()).toEqual({ roundCount: 3, correctCount: 24 });
  });

  it('totals finished rounds only', async () => {
    await repository.saveRound(createPlayedRound({ seed: 1, correctCount: 6, incorrectCount: 2 }));
    await repository.saveRound(createPlayedRound({ seed: 2, correctCount: 3 }));
    expect(await repository.loadFinishedRoundTotals()).toEqual({ roundCount: 1, correctCount: 6 });
  });

  it('returns a mistake with its texts and their pinyin', async () => {
    const round = createPlayedRound({ incorrectCount: 1 });
    const [{ question, chosen }] = round.answers;
    await repository.saveRound(round);
    expect(await repository.loadMistakes(1)).toMatchObject([
      {
        poemId: question.poemId,
        type: question.type,
        prompt: { text: question.prompt.text, pinyin: question.prompt.pinyin },
        chosen: { text: chosen.text, pinyin: chosen.pinyin },
        correct: { text: question.correct.text, pinyin: question.correct.pinyin },
      },
    ]);
  });

  it('orders mistakes by insertion when the clock moves backwards', async () => {
    await repository.saveRound(
      createPlayedRound({ seed: 1, incorrectCount: 1, playedAt: TIMESTAMP }),
    );
    await repository.saveRound(
      createPlayedRound({ seed: 2, incorrectCount: 1, playedAt: '2020-01-01T00:00:00.000Z' }),
    );
    expect(await loadMistakeIds()).toEqual(['round-2-answer-0', 'round-1-answer-0']);
  });

  it('continues a page of mistakes before a sequence', async () => {
    await repository.saveRound(createPlayedRound({ incorrectCount: 5 }));
    const firstPage = await repository.loadMistakes(2);
    expect(await loadMistakeIds(2, firstPage[1].sequence)).toEqual([
      'round-1-answer-2',
      'round-1-answer-1',
    ]);
  });

  it('does not restore a cleared mistake when its round is saved again', async () => {
    await repository.saveRound(createPlayedRound({ incorrectCount: 2 }));
    await repository.clearMistake('round-1-answer-0');
    await repository.saveRound(createPlayedRound({ incorrectCount: 2 }));
    expect(await loadMistakeIds()).toEqual(['round-1-answer-1']);
  });

  it('keeps a mistake whose question is later answered correctly', async () => {
    const [correctAnswer] = createPlayedRound({ correctCount: 1 }).answers;
    await repository.saveRound(createPlayedRound({ incorrectCount: 1 }));
    await repository.saveRound({
      ...createPlayedRound({ seed: 2 }),
      answers: [{ ...correctAnswer, id: 'later-answer' }],
    });
    expect(await loadMistakeIds()).toHaveLength(1);
  });

  it('keeps the check and schedule of a recitation through a later visit', async () => {
    const visit = { poemId: 'yong-e', practisedAt: '2027-01-05T20:00:00.000Z' };
    await repository.savePractice(PASSED_PRACTICE);
    await repository.savePractice(visit);
    expect((await repository.loadProgress()).recitations.get('yong-e')).toEqual({
      ...visit,
      lastCheck: PASSED_PRACTICE.checkResult,
      schedule: { intervalIndex: 0, intervalStartedAt: TIMESTAMP },
    });
  });

  describe('after a reset', () => {
    let progressWithOnlyLevel;

    beforeEach(async () => {
      await repository.saveLevel('basic', TIMESTAMP);
      progressWithOnlyLevel = await repository.loadProgress();
      await repository.saveReadMark('yong-e', TIMESTAMP);
      await repository.savePractice(PASSED_PRACTICE);
      await repository.saveRound(createPlayedRound({ correctCount: 5, incorrectCount: 3 }));
      await repository.resetProgress();
    });

    it('has only the level', async () => {
      expect(await repository.loadProgress()).toEqual(progressWithOnlyLevel);
    });

    it('has no mistakes', async () => {
      expect(await loadMistakeIds()).toEqual([]);
    });

    it('has no rounds', async () => {
      expect(await repository.loadFinishedRoundTotals()).toEqual({
        roundCount: 0,
        correctCount: 0,
      });
    });
  });
});
