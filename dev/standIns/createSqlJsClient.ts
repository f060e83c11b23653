import type { Database } from 'sql.js';

import type { SqlClient } from '../../src/clients/sqlClient';

/** Real SQLite in WebAssembly. The preview, the tests and the scripts all use it. */
export const createSqlJsClient = (database: Database): SqlClient => ({
  queryRows: async <Row>(sql: string, params: (string | number)[] = []) => {
    const [result] = database.exec(sql, params);
    if (!result) return [];
    return result.values.map((values) => {
      const row: Record<string, unknown> = {};
      result.columns.forEach((column, index) => (row[column] = values[index]));
      return row as Row;
    });
  },

  executeBatch: async (statements) => {
    database.run('BEGIN');
    try {
      for (const { sql, params } of statements) database.run(sql, params);
      database.run('COMMIT');
    } catch (error) {
      database.run('ROLLBACK');
      throw error;
    }
  },
});
