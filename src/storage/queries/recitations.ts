import { applyPractice, type Practice, type Recitation } from '../../domain/recitation';
import type { SqlDatabase } from '../SqlDatabase';

type RecitationRow = {
  poem_id: string;
  practised_at: string;
  is_last_check_passed: number | null;
  /** A JSON array of line indexes. */
  missed_line_indexes: string | null;
  interval_index: number | null;
  interval_started_at: string | null;
};

function parseLastCheck(row: RecitationRow): Recitation['lastCheck'] {
  if (row.missed_line_indexes === null) return null;
  return {
    isPassed: row.is_last_check_passed === 1,
    missedLineIndexes: JSON.parse(row.missed_line_indexes),
  };
}

function parseSchedule(row: RecitationRow): Recitation['schedule'] {
  if (row.interval_index === null || row.interval_started_at === null) return null;
  return { intervalIndex: row.interval_index, intervalStartedAt: row.interval_started_at };
}

function parseRecitation(row: RecitationRow): Recitation {
  return {
    poemId: row.poem_id,
    practisedAt: row.practised_at,
    lastCheck: parseLastCheck(row),
    schedule: parseSchedule(row),
  };
}

export async function loadRecitations(database: SqlDatabase): Promise<Map<string, Recitation>> {
  const rows = await database.getAllAsync<RecitationRow>('SELECT * FROM recitation', []);
  return new Map(rows.map((row) => [row.poem_id, parseRecitation(row)]));
}

/** Applies `practice` to the stored row, so that a failed start-up read cannot reset a schedule. */
export async function savePractice(database: SqlDatabase, practice: Practice): Promise<void> {
  const recitations = await loadRecitations(database);
  const { poemId, practisedAt, lastCheck, schedule } = applyPractice(
    recitations.get(practice.poemId),
    practice,
  );
  await database.runAsync(
    `REPLACE INTO recitation (
       poem_id, practised_at, is_last_check_passed, missed_line_indexes,
       interval_index, interval_started_at
     ) VALUES (?, ?, ?, ?, ?, ?)`,
    [
      poemId,
      practisedAt,
      lastCheck && Number(lastCheck.isPassed),
      lastCheck && JSON.stringify(lastCheck.missedLineIndexes),
      schedule && schedule.intervalIndex,
      schedule && schedule.intervalStartedAt,
    ],
  );
}
