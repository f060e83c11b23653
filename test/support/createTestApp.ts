import initSqlJs from 'sql.js';

import { createManualClock } from '../../dev/standIns/createManualClock';
import { createMemoryClients } from '../../dev/standIns/createMemoryClients';
import { createSeededRandomSource } from '../../dev/standIns/createSeededRandomSource';
import { createSqlJsClient } from '../../dev/standIns/createSqlJsClient';
import { createServices } from '../../src/createServices';
import { parseInstant } from '../../src/entities/time';
import { addCompatibilityGuard } from './sqlCompatibility';

// The library keeps one connection per database name, so each app loads its own copy of it.
const openThroughAndroidAdapter = (database) => {
  let sqlClientPromise;
  jest.isolateModules(() => {
    require('../nativeModules/sqlite').nativeSqlite.database = database;
    sqlClientPromise = require('../../src/infrastructures/device/openDeviceDatabase').openDeviceDatabase();
  });
  return sqlClientPromise;
};

/** The real services on real SQLite, with recording stand-ins. The clock starts on Tuesday 12 January 2027, 09:00. */
export const createTestApp = async ({ databaseBytes, seed = 'test' } = {}) => {
  const database = new (await initSqlJs()).Database(databaseBytes);
  const sqlClient = global.USE_ANDROID_SQLITE ? await openThroughAndroidAdapter(database) : createSqlJsClient(database);
  const { clients: memoryClients, device } = createMemoryClients();
  const clock = createManualClock(parseInstant('2027-01-12T09:00:00+01:00'));
  const clients = {
    ...memoryClients,
    clock,
    randomSource: createSeededRandomSource(seed),
    sqlClient: addCompatibilityGuard(sqlClient),
  };

  const listTableNames = () =>
    database.exec("SELECT name FROM sqlite_master WHERE type = 'table' ORDER BY name")[0].values.flat();

  return {
    ...(await createServices(clients)),
    clients,
    clock,
    database,
    device,
    listTableNames,
    restartServices: () => createServices(clients),
    setTime: (isoText) => clock.setInstant(parseInstant(isoText)),
    executeSql: (sql) => sqlClient.executeBatch([{ sql }]),
    countRows: (tableName) => database.exec(`SELECT COUNT(*) FROM ${tableName}`)[0].values[0][0],
    dumpTables: () =>
      Object.fromEntries(
        listTableNames().map((name) => [name, database.exec(`SELECT * FROM ${name} ORDER BY 1, 2`)[0]?.values ?? []]),
      ),
    setPickedFile: (content) => {
      const bytes = new Uint8Array(Buffer.from(content));
      clients.filePicker.pickFile = async () => ({
        name: 'picked',
        sizeBytes: bytes.length,
        readBytes: async () => bytes,
      });
    },
  };
};
