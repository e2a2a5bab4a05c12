import { openTestDatabase } from '../../test/support/openTestDatabase';
import { migrateDatabase, MIGRATIONS } from './migrations';

const VERSION_1_ROWS = `
  INSERT INTO settings VALUES (1, 'basic', '2027-01-01T00:00:00.000Z');
  INSERT INTO read_mark VALUES ('yong-e', '2027-01-01T00:00:00.000Z', 3);
  INSERT INTO quiz_round VALUES ('round-1', 'author', 'basic', '2027-01-01T00:00:00.000Z', NULL, 5, 'abandoned');
  INSERT INTO quiz_answer VALUES
    ('answer-1', 'round-1', 6, 'author', 'yong-e', '鹅鹅鹅', '["李白","杜甫","王维","骆宾王"]', '骆宾王', '李白', 0);
  INSERT INTO mistake VALUES
    (1, 'answer-1', 'answer-1', 'yong-e', 'author', '鹅鹅鹅', 'é é é', '李白', 'lǐ bái',
     '骆宾王', 'luò bīn wáng', '2027-01-01T00:00:00.000Z', 0);
  INSERT INTO sticker_award VALUES ('white-goose', '2027-01-01T00:00:00.000Z', 'round-1');
  INSERT INTO counter VALUES ('correctTotal', 5);
  INSERT INTO report VALUES ('report-1', 'other', 'Hello', '2027-01-01T00:00:00.000Z');
`;

async function openVersion1Database() {
  const database = await openTestDatabase();
  await database.execAsync(`${MIGRATIONS[0]} ${VERSION_1_ROWS} PRAGMA user_version = 1`);
  return database;
}

async function openNewerDatabase() {
  const database = await openVersion1Database();
  await database.execAsync(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  return database;
}

it('keeps every row of a version 1 database', async () => {
  const database = await openVersion1Database();
  const tablesBefore = database.dumpTables();
  await migrateDatabase(database);
  expect(database.dumpTables()).toEqual({ ...tablesBefore, recitation: [] });
});

it('changes nothing in a current database', async () => {
  const database = await openVersion1Database();
  await migrateDatabase(database);
  const tablesBefore = database.dumpTables();
  await migrateDatabase(database);
  expect(database.dumpTables()).toEqual(tablesBefore);
});

it.each([
  ['newer', openNewerDatabase, 'is newer than the supported version'],
  ['corrupt', () => openTestDatabase(new Uint8Array(4096).fill(7)), 'file is not a database'],
])(
  'rejects a %s database after one read and no write',
  async (_, openDatabase, expectedMessage) => {
    const database = await openDatabase();
    database.onStatement = jest.fn();
    await expect(migrateDatabase(database)).rejects.toThrow(expectedMessage);
    expect(database.onStatement.mock.calls).toEqual([['PRAGMA user_version']]);
  },
);
