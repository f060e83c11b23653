import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import type { SqlClient } from '../../src/clients/sqlClient';
import { addPanelSwitch } from '../panel';
import { createSqlJsClient } from './createSqlJsClient';

const STORAGE_KEY = 'database';
const SAVE_DELAY_MS = 150;

const databaseSwitch = addPanelSwitch('Database', ['works', 'writes fail', 'reads fail']);

/** Opens the database kept in IndexedDB. It is saved shortly after a write, off the tap's path. */
export const openBrowserDatabase = async (): Promise<SqlClient> => {
  const [sqlJs, savedBytes] = await Promise.all([
    initSqlJs({ locateFile: () => wasmUrl }),
    get<Uint8Array>(STORAGE_KEY),
  ]);
  const database = new sqlJs.Database(savedBytes);
  const client = createSqlJsClient(database);
  let saveTimeoutId: number | undefined;

  const saveDatabase = async (): Promise<void> => {
    saveTimeoutId = undefined;
    const bytes = database.export();
    // export() reopens the connection, which resets its pragmas.
    database.run('PRAGMA foreign_keys = ON');
    await set(STORAGE_KEY, bytes);
    document.body.toggleAttribute('data-unsaved', saveTimeoutId !== undefined);
  };

  return {
    queryRows: async (sql, params) => {
      if (databaseSwitch.getValue() === 'reads fail') throw new Error('SQLITE_IOERR (developer panel)');
      return client.queryRows(sql, params);
    },
    executeBatch: async (statements) => {
      if (databaseSwitch.getValue() !== 'works') throw new Error('SQLITE_FULL (developer panel)');
      await client.executeBatch(statements);
      // Browser tests wait for this attribute to clear before they reload.
      document.body.toggleAttribute('data-unsaved', true);
      window.clearTimeout(saveTimeoutId);
      saveTimeoutId = window.setTimeout(saveDatabase, SAVE_DELAY_MS);
    },
  };
};
