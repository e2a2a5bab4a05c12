import type { Level } from '../../content/types';
import { DEFAULT_LEVEL, type StoredProgress } from '../ProgressRepository';
import type { SqlDatabase } from '../SqlDatabase';
import { loadRecitations } from './recitations';
import { loadRewards } from './rewards';

export async function loadProgress(database: SqlDatabase): Promise<StoredProgress> {
  const settings = await database.getAllAsync<{ level: Level }>('SELECT level FROM settings', []);
  const readMarks = await database.getAllAsync<{ poem_id: string }>(
    'SELECT poem_id FROM read_mark',
    [],
  );
  return {
    level: settings.at(0)?.level ?? DEFAULT_LEVEL,
    readPoemIds: new Set(readMarks.map((readMark) => readMark.poem_id)),
    rewards: await loadRewards(database),
    recitations: await loadRecitations(database),
  };
}

export async function saveLevel(
  database: SqlDatabase,
  level: Level,
  savedAt: string,
): Promise<void> {
  await database.runAsync(
    `INSERT INTO settings (id, level, created_at) VALUES (1, ?, ?)
     ON CONFLICT (id) DO UPDATE SET level = excluded.level`,
    [level, savedAt],
  );
}

export async function saveReadMark(
  database: SqlDatabase,
  poemId: string,
  readAt: string,
): Promise<void> {
  await database.runAsync(
    `INSERT INTO read_mark (poem_id, first_read_at, read_count) VALUES (?, ?, 1)
     ON CONFLICT (poem_id) DO UPDATE SET read_count = read_count + 1`,
    [poemId, readAt],
  );
}

const DELETE_PROGRESS = `
  DELETE FROM mistake;
  DELETE FROM quiz_answer;
  DELETE FROM sticker_award;
  DELETE FROM quiz_round;
  DELETE FROM counter;
  DELETE FROM read_mark;
  DELETE FROM recitation;
`;

export async function resetProgress(database: SqlDatabase): Promise<void> {
  // Without foreign key checks, SQLite truncates each table instead of deleting row by row.
  await database.execAsync('PRAGMA foreign_keys = OFF');
  try {
    await database.withTransactionAsync(() => database.execAsync(DELETE_PROGRESS));
  } finally {
    await database.execAsync('PRAGMA foreign_keys = ON');
  }
}
