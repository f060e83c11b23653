import type { Database, Statement } from 'sql.js';

import type { SqlClient, SqlValue } from '../../src/clients/sqlClient';

/** `exportBytes` reopens the connection, which resets its pragmas. */
type SqlJsClient = SqlClient & { exportBytes: () => Uint8Array };

/** Real SQLite in WebAssembly, for the preview, the tests and the scripts. Like Android, it reuses statements. */
export const createSqlJsClient = (database: Database): SqlJsClient => {
  const statementsBySql = new Map<string, Statement>();

  const runStatement = <Row>(sql: string, params: SqlValue[] = []): Row[] => {
    const statement = statementsBySql.get(sql) ?? database.prepare(sql);
    statementsBySql.set(sql, statement);
    statement.bind(params);
    const rows: Row[] = [];
    let columns: string[] | undefined;
    while (statement.step()) {
      columns ??= statement.getColumnNames();
      const values = statement.get();
      const row: Record<string, unknown> = {};
      columns.forEach((column, index) => (row[column] = values[index]));
      rows.push(row as Row);
    }
    return rows;
  };

  return {
    queryRows: async (sql, params) => runStatement(sql, params),

    executeBatch: async (statements) => {
      runStatement('BEGIN');
      try {
        for (const { sql, params } of statements) runStatement(sql, params);
        runStatement('COMMIT');
      } catch (error) {
        runStatement('ROLLBACK');
        throw error;
      }
    },

    exportBytes: () => {
      statementsBySql.clear();
      return database.export();
    },
  };
};
