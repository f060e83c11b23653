import type { SqlClient } from '../../../clients/sqlClient';
import { createUserError } from '../../../entities/userError';
import { querySingleRow } from '../statements';
import { TABLE_STATEMENTS } from './001-tables';
import { TRIGGER_STATEMENTS } from './001-triggers';

type Migration = { version: number; statements: string[] };

/** A released migration is never edited: append one with the next version. */
const MIGRATIONS: Migration[] = [{ version: 1, statements: [...TABLE_STATEMENTS, ...TRIGGER_STATEMENTS] }];

// The pragma is per connection, off by default, and ignored inside a transaction.
const enableForeignKeys = async (sqlClient: SqlClient): Promise<void> => {
  await sqlClient.queryRows('PRAGMA foreign_keys = ON');
  const row = await querySingleRow<{ foreign_keys: number }>(sqlClient, 'PRAGMA foreign_keys');
  if (row.foreign_keys !== 1) throw new Error(`PRAGMA foreign_keys is ${row.foreign_keys}, expected 1`);
};

/** Configures the connection and applies pending migrations, each in one transaction. Refuses a newer schema. */
export const prepareDatabase = async (sqlClient: SqlClient): Promise<void> => {
  await enableForeignKeys(sqlClient);
  // Up to 16 MB. With the default 2 MB, bulk writes keep evicting the pages of the UUID indexes.
  await sqlClient.queryRows('PRAGMA cache_size = -16384');
  const { user_version: storedVersion } = await querySingleRow<{ user_version: number }>(
    sqlClient,
    'PRAGMA user_version',
  );
  if (storedVersion > MIGRATIONS.length) {
    throw createUserError('Your records were saved by a newer version of Rowcall. Update the app to open them.');
  }
  for (const { version, statements } of MIGRATIONS.slice(storedVersion)) {
    await sqlClient.executeBatch([...statements, `PRAGMA user_version = ${version}`].map((sql) => ({ sql })));
  }
};
