import type { SqlDatabase } from './SqlDatabase';

const CREATE_READING_AND_QUIZ_TABLES = `
  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    level TEXT NOT NULL,
    created_at TEXT NOT NULL
  );
  CREATE TABLE read_mark (
    poem_id TEXT PRIMARY KEY,
    first_read_at TEXT NOT NULL,
    read_count INTEGER NOT NULL
  );
  CREATE TABLE quiz_round (
    id TEXT PRIMARY KEY,
    mode TEXT NOT NULL,
    level TEXT NOT NULL,
    started_at TEXT NOT NULL,
    finished_at TEXT,
    correct_count INTEGER NOT NULL,
    state TEXT NOT NULL
  );
  CREATE INDEX quiz_round_by_state ON quiz_round (state, correct_count);
  CREATE TABLE quiz_answer (
    id TEXT PRIMARY KEY,
    round_id TEXT NOT NULL REFERENCES quiz_round (id),
    question_index INTEGER NOT NULL,
    type TEXT NOT NULL,
    poem_id TEXT NOT NULL,
    prompt TEXT NOT NULL,
    options TEXT NOT NULL,
    correct TEXT NOT NULL,
    chosen TEXT NOT NULL,
    is_correct INTEGER NOT NULL,
    UNIQUE (round_id, question_index)
  );
  CREATE TABLE mistake (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    answer_id TEXT NOT NULL UNIQUE REFERENCES quiz_answer (id),
    poem_id TEXT NOT NULL,
    type TEXT NOT NULL,
    prompt TEXT NOT NULL,
    prompt_pinyin TEXT NOT NULL,
    chosen TEXT NOT NULL,
    chosen_pinyin TEXT NOT NULL,
    correct TEXT NOT NULL,
    correct_pinyin TEXT NOT NULL,
    created_at TEXT NOT NULL,
    cleared INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX mistake_by_cleared ON mistake (cleared, sequence);
  CREATE TABLE sticker_award (
    sticker_id TEXT PRIMARY KEY,
    earned_at TEXT NOT NULL,
    round_id TEXT NOT NULL REFERENCES quiz_round (id)
  );
  CREATE TABLE counter (
    key TEXT PRIMARY KEY,
    value INTEGER NOT NULL
  );
  CREATE TABLE report (
    id TEXT PRIMARY KEY,
    category TEXT NOT NULL,
    text TEXT NOT NULL,
    created_at TEXT NOT NULL,
    UNIQUE (category, text)
  );
`;

const CREATE_RECITATION_TABLE = `
  CREATE TABLE recitation (
    poem_id TEXT PRIMARY KEY,
    practised_at TEXT NOT NULL,
    is_last_check_passed INTEGER,
    missed_line_indexes TEXT,
    interval_index INTEGER,
    interval_started_at TEXT
  );
`;

/** Entry `n` upgrades schema version `n` to `n + 1`. Append only: never edit a released entry. */
export const MIGRATIONS = [CREATE_READING_AND_QUIZ_TABLES, CREATE_RECITATION_TABLE];

/** Rejects before any write when the file is corrupt or its schema is newer than `MIGRATIONS`. */
export async function migrateDatabase(database: SqlDatabase): Promise<void> {
  const [{ user_version: storedVersion }] = await database.getAllAsync<{ user_version: number }>(
    'PRAGMA user_version',
    [],
  );
  if (storedVersion > MIGRATIONS.length) {
    throw new Error(
      `user_version ${storedVersion} is newer than the supported version ${MIGRATIONS.length}`,
    );
  }

  await database.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
  if (storedVersion === MIGRATIONS.length) return;

  await database.withTransactionAsync(async () => {
    for (const migration of MIGRATIONS.slice(storedVersion)) await database.execAsync(migration);
    await database.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
