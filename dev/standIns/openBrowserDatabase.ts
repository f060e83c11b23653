import { get, setMany } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import type { SqlClient, SqlStatement } from '../../src/clients/sqlClient';
import { prepareDatabase } from '../../src/infrastructures/sqlite/migrations';
import { addPanelSwitch } from '../panel';
import { createSqlJsClient } from './createSqlJsClient';

type NumberedBatch = { sequence: number; statements: SqlStatement[] };

const SAVE_DELAY_MS = 600;
/** The file lives in memory and has one user, so it needs no journal file or locks. */
const CONNECTION_PRAGMAS = 'PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = MEMORY';

const databaseSwitch = addPanelSwitch('Database', ['works', 'writes fail', 'reads fail']);

/**
 * Opens the database kept in IndexedDB. The whole file is saved after a pause in writing, off the tap's path.
 * Batches that are still unsaved when the page closes go to localStorage and are replayed at the next start.
 */
export const openBrowserDatabase = async (): Promise<SqlClient> => {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  const database = new sqlJs.Database(await get<Uint8Array>('database')).run(CONNECTION_PRAGMAS);
  const client = createSqlJsClient(database);
  let lastSequence = (await get<number>('sequence')) ?? 0;
  let unsavedBatches: NumberedBatch[] = [];
  let saveTimeoutId: number | undefined;

  const setUnsavedBatches = (batches: NumberedBatch[]): void => {
    unsavedBatches = batches;
    // The benchmark waits for this attribute to clear before it starts a measurement.
    document.body.toggleAttribute('data-unsaved', batches.length > 0);
  };

  const saveDatabase = async (): Promise<void> => {
    const savedSequence = lastSequence;
    const bytes = client.exportBytes();
    database.run(CONNECTION_PRAGMAS);
    await prepareDatabase(client);
    await setMany(Object.entries({ database: bytes, sequence: savedSequence }));
    setUnsavedBatches(unsavedBatches.filter(({ sequence }) => sequence > savedSequence));
  };

  const commitBatch = async (statements: SqlStatement[]): Promise<void> => {
    await client.executeBatch(statements);
    lastSequence += 1;
    setUnsavedBatches([...unsavedBatches, { sequence: lastSequence, statements }]);
    window.clearTimeout(saveTimeoutId);
    saveTimeoutId = window.setTimeout(saveDatabase, SAVE_DELAY_MS);
  };

  for (const { sequence, statements } of JSON.parse(
    localStorage.getItem('unsavedBatches') ?? '[]',
  ) as NumberedBatch[]) {
    if (sequence === lastSequence + 1) await commitBatch(statements);
  }
  window.onpagehide = () => localStorage.setItem('unsavedBatches', JSON.stringify(unsavedBatches));

  return {
    queryRows: async (sql, params) => {
      if (databaseSwitch.getValue() === 'reads fail') throw new Error('SQLITE_IOERR (developer panel)');
      return client.queryRows(sql, params);
    },
    executeBatch: async (statements) => {
      if (databaseSwitch.getValue() !== 'works') throw new Error('SQLITE_FULL (developer panel)');
      await commitBatch(statements);
    },
  };
};
