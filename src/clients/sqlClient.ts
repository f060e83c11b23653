export type SqlValue = string | number | null;
export type SqlStatement = { sql: string; params?: SqlValue[] };

/**
 * One SQLite connection. SQL must be valid in SQLite 3.9 (Android 7): one statement per string, starting with its
 * keyword, with at most 999 variables.
 */
export type SqlClient = {
  /** Runs outside a transaction. Android binds all `params` of a query as text and cannot bind null. */
  queryRows: <Row>(sql: string, params?: (string | number)[]) => Promise<Row[]>;
  /** Runs `statements` in one transaction. If any fails, all are rolled back and the promise rejects. */
  executeBatch: (statements: SqlStatement[]) => Promise<void>;
};
