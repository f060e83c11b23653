import { z } from 'zod';

import type { SqlClient, SqlValue } from '../../../clients/sqlClient';
import { listColumns, TABLE_SCHEMAS, type TableName } from './tableSchemas';

const PAGE_ROW_COUNT = 4000;

/**
 * Returns `{"columns": [...], "rows": [[...], ...]}`. Rows are read in pages by key range, because Android runs a
 * query again for every 2 MB of its result.
 */
export const serializeTable = async (sqlClient: SqlClient, tableName: TableName): Promise<string> => {
  const columns = listColumns(tableName);
  const [key = '', secondColumn] = columns;
  const pages: string[] = [];
  let lastKey: SqlValue = null;
  do {
    const afterLastKey = lastKey === null ? '1' : `${key} > ?`;
    const rows: Record<string, SqlValue>[] = await sqlClient.queryRows(
      `SELECT * FROM ${tableName} WHERE ${afterLastKey} AND ${key} <= (SELECT MAX(${key}) FROM (
         SELECT ${key} FROM ${tableName} WHERE ${afterLastKey} ORDER BY ${key} LIMIT ${PAGE_ROW_COUNT}))
       ORDER BY ${key}, ${secondColumn}`,
      lastKey === null ? [] : [lastKey, lastKey],
    );
    if (rows.length > 0)
      pages.push(rows.map((row) => JSON.stringify(columns.map((column) => row[column]))).join(',\n'));
    lastKey = rows.at(-1)?.[key] ?? null;
  } while (lastKey !== null);
  return `{"columns":${JSON.stringify(columns)},"rows":[\n${pages.join(',\n')}\n]}\n`;
};

/** Validates the output of `serializeTable` and returns its rows as objects. */
export const parseTable = (tableName: TableName, json: unknown): unknown[] => {
  const columns = listColumns(tableName);
  const isValueList = (values: unknown): boolean => Array.isArray(values) && values.length === columns.length;
  const tableSchema = z.object({
    columns: z.array(z.string()).refine((names) => names.join() === columns.join()),
    rows: z.custom<unknown[][]>((rows) => Array.isArray(rows) && rows.every(isValueList)),
  });
  const rowSchema = z.object(TABLE_SCHEMAS[tableName]);

  return tableSchema.parse(json).rows.map((values) => {
    const row: Record<string, unknown> = {};
    columns.forEach((column, index) => (row[column] = values[index]));
    return rowSchema.parse(row);
  });
};
