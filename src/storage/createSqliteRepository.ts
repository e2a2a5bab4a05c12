import { Mutex } from 'async-mutex';
import { migrateDatabase } from './migrations';
import type { ProgressRepository } from './ProgressRepository';
import { clearMistake, loadMistakes } from './queries/mistakes';
import { loadProgress, resetProgress, saveLevel, saveReadMark } from './queries/progress';
import { savePractice } from './queries/recitations';
import { saveReport } from './queries/reports';
import { abandonRoundsInProgress, loadFinishedRoundTotals, saveRound } from './queries/rounds';
import type { SqlDatabase } from './SqlDatabase';

/** The first call opens and migrates the database. If that fails, the next call tries again. */
export function createSqliteRepository(
  openDatabase: () => Promise<SqlDatabase>,
): ProgressRepository {
  // expo-sqlite runs an unrelated statement inside any open transaction, so calls must not overlap.
  const mutex = new Mutex();
  let database: SqlDatabase | undefined;
  let isMigrated = false;

  async function getDatabase(): Promise<SqlDatabase> {
    database ??= await openDatabase();
    if (!isMigrated) await migrateDatabase(database);
    isMigrated = true;
    return database;
  }

  function bindQuery<Arguments extends unknown[], Result>(
    query: (database: SqlDatabase, ...queryArguments: Arguments) => Promise<Result>,
  ): (...queryArguments: Arguments) => Promise<Result> {
    return (...queryArguments) =>
      mutex.runExclusive(async () => query(await getDatabase(), ...queryArguments));
  }

  return {
    loadProgress: bindQuery(loadProgress),
    loadFinishedRoundTotals: bindQuery(loadFinishedRoundTotals),
    loadMistakes: bindQuery(loadMistakes),
    saveLevel: bindQuery(saveLevel),
    saveReadMark: bindQuery(saveReadMark),
    saveRound: bindQuery(saveRound),
    savePractice: bindQuery(savePractice),
    saveReport: bindQuery(saveReport),
    abandonRoundsInProgress: bindQuery(abandonRoundsInProgress),
    clearMistake: bindQuery(clearMistake),
    resetProgress: bindQuery(resetProgress),
  };
}
