import type { SqlClient, SqlStatement, SqlValue } from '../../clients/sqlClient';
import { splitIntoChunks } from '../../entities/collections';

/** SQLITE_MAX_VARIABLE_NUMBER before SQLite 3.32. */
export const MAX_VARIABLE_COUNT = 999;

export const buildPlaceholders = (count: number): string => `(${new Array(count).fill('?').join(', ')})`;

/** Builds multi-row statements within `MAX_VARIABLE_COUNT`. `insertClause` is, for example, `INSERT INTO marks`. */
export const buildInsertStatements = (
  insertClause: string,
  columns: readonly string[],
  rows: readonly SqlValue[][],
): SqlStatement[] => {
  const rowPlaceholders = buildPlaceholders(columns.length);
  return splitIntoChunks(rows, Math.floor(MAX_VARIABLE_COUNT / columns.length)).map((chunk) => ({
    sql: `${insertClause} (${columns.join(', ')}) VALUES ${chunk.map(() => rowPlaceholders).join(', ')}`,
    params: ([] as SqlValue[]).concat(...chunk),
  }));
};

export const querySingleRow = async <Row>(sqlClient: SqlClient, sql: string, params: string[] = []): Promise<Row> => {
  const [row] = await sqlClient.queryRows<Row>(sql, params);
  if (!row) throw new Error(`Query returned no row: ${sql} with params [${params.join(', ')}]`);
  return row;
};
