import { createPlayedRound } from '../../test/fakes/createPlayedRound';
import { openTestDatabase } from '../../test/support/openTestDatabase';
import { createSqliteRepository } from './createSqliteRepository';

const TIMESTAMP = '2027-01-04T20:00:00.000Z';
const PRACTICE = {
  poemId: 'yong-e',
  practisedAt: TIMESTAMP,
  checkResult: { isPassed: true, missedLineIndexes: [] },
};

async function openRepository() {
  const database = await openTestDatabase();
  return { database, repository: createSqliteRepository(async () => database) };
}

async function openSeededRepository() {
  const { database, repository } = await openRepository();
  await repository.saveReadMark('yong-e', TIMESTAMP);
  await repository.savePractice({ poemId: 'yong-e', practisedAt: TIMESTAMP });
  await repository.saveRound(createPlayedRound({ seed: 1, correctCount: 7, incorrectCount: 1 }));
  return { database, repository };
}

describe.each([
  [
    'answer',
    openSeededRepository,
    (repository) =>
      repository.saveRound(createPlayedRound({ seed: 2, correctCount: 3, incorrectCount: 1 })),
  ],
  ['reset', openSeededRepository, (repository) => repository.resetProgress()],
  ['recitation', openSeededRepository, (repository) => repository.savePractice(PRACTICE)],
  ['migration', openRepository, (repository) => repository.abandonRoundsInProgress()],
])('failing each statement of the %s write in turn', (_, openSubject, runWrite) => {
  const statements = [];
  let tablesBefore;
  let tablesAfter;

  beforeAll(async () => {
    const { database, repository } = await openSubject();
    tablesBefore = database.dumpTables();
    database.onStatement = (source) => statements.push(source);
    await runWrite(repository);
    tablesAfter = database.dumpTables();
  });

  async function failStatement(failingIndex) {
    const { database, repository } = await openSubject();
    let statementIndex = 0;
    database.onStatement = () => {
      if (statementIndex++ === failingIndex) throw new Error('Simulated disk failure');
    };
    await expect(runWrite(repository)).rejects.toThrow();
    return { database, repository };
  }

  it('leaves no partial state', async () => {
    for (const failingIndex of statements.keys()) {
      const { database } = await failStatement(failingIndex);
      const isCommitted = statements.slice(0, failingIndex).includes('COMMIT');
      expect(database.dumpTables()).toEqual(isCommitted ? tablesAfter : tablesBefore);
    }
  });

  it('recovers on the next attempt', async () => {
    for (const failingIndex of statements.keys()) {
      const { database, repository } = await failStatement(failingIndex);
      await runWrite(repository);
      expect(database.dumpTables()).toEqual(tablesAfter);
    }
  });
});

it('opens the database once', async () => {
  const openDatabase = jest.fn(() => openTestDatabase());
  const repository = createSqliteRepository(openDatabase);
  await Promise.all([repository.loadProgress(), repository.loadMistakes(1)]);
  expect(openDatabase).toHaveBeenCalledTimes(1);
});

it('enforces foreign keys', async () => {
  const { database } = await openSeededRepository();
  await expect(database.execAsync('DELETE FROM quiz_round')).rejects.toThrow('FOREIGN KEY');
});

it('enforces foreign keys again after a reset', async () => {
  const { database, repository } = await openSeededRepository();
  await repository.resetProgress();
  expect(database.selectRows('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
});

it('keeps the first time of a repeated read mark', async () => {
  const { database, repository } = await openSeededRepository();
  await repository.saveReadMark('yong-e', '2027-02-01T00:00:00.000Z');
  expect(database.selectRows('SELECT first_read_at, read_count FROM read_mark')).toEqual([
    { first_read_at: TIMESTAMP, read_count: 2 },
  ]);
});

it('keeps reports through a reset', async () => {
  const { database, repository } = await openRepository();
  await repository.saveReport({
    id: 'report-1',
    category: 'other',
    text: 'Hello',
    createdAt: TIMESTAMP,
  });
  await repository.resetProgress();
  expect(database.selectRows('SELECT id FROM report')).toEqual([{ id: 'report-1' }]);
});
