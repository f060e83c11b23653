import SQLite, { type ResultSet } from 'react-native-sqlite-storage';

import type { SqlClient, SqlValue } from '../../clients/sqlClient';
import { applyTimeout } from './applyTimeout';

type ErrorCallback = (error: { message: string }) => void;

/** The callback API as implemented in lib/sqlite.core.js. The published types lack `sqlBatch`. */
type NativeDatabase = {
  executeSql: (sql: string, params: SqlValue[], onSuccess: (result: ResultSet) => void, onError: ErrorCallback) => void;
  sqlBatch: (statements: [string, SqlValue[]][], onSuccess: () => void, onError: ErrorCallback) => void;
};

const OPEN_TIMEOUT_MS = 15_000;

/** The library reports errors as plain objects. */
const createErrorCallback =
  (reject: (error: Error) => void): ErrorCallback =>
  ({ message }) =>
    reject(new Error(message));

// The callback API is used because the library's promise API resolves even when opening fails.
const openNativeDatabase = (): Promise<NativeDatabase> =>
  new Promise((resolve, reject) => {
    // On iOS, only the default location is excluded from iCloud backups.
    SQLite.openDatabase(
      { name: 'rowcall.db', location: 'default' },
      (database) => resolve(database as unknown as NativeDatabase),
      createErrorCallback(reject),
    );
  });

export const openDeviceDatabase = async (): Promise<SqlClient> => {
  // iOS calls neither callback if the file cannot be opened.
  const database = await applyTimeout(openNativeDatabase(), OPEN_TIMEOUT_MS, 'openDatabase');
  return {
    queryRows: (sql, params = []) =>
      new Promise((resolve, reject) => {
        database.executeSql(sql, params, (result) => resolve(result.rows.raw()), createErrorCallback(reject));
      }),

    // Not `transaction`, which commits at the callback's first await and still reports success.
    executeBatch: (statements) =>
      new Promise((resolve, reject) => {
        database.sqlBatch(
          statements.map(({ sql, params = [] }) => [sql, params]),
          resolve,
          createErrorCallback(reject),
        );
      }),
  };
};
