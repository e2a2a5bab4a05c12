export type SqlValue = string | number | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that the app calls. */
export type SqlDatabase = {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, parameters: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
};
