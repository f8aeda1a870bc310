export type SqlValue = string | number | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export interface DatabaseService {
  /** Creates the database if it is missing. */
  open(name: string): Promise<SqlConnection>;
  /** Rejects while a connection to `name` is open. Deleting a missing database succeeds. */
  delete(name: string): Promise<void>;
}
