export type SqlValue = string | number | null;

/** One open SQLite connection. Each call executes one statement. */
export interface SqlDatabase {
  runStatement(sql: string, parameters: SqlValue[]): Promise<void>;
  /** Resolves with each row as an array of its column values. */
  queryRows(sql: string, parameters: SqlValue[]): Promise<unknown[][]>;
}
