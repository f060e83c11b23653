import initSqlJs, { type Database } from 'sql.js';

import type { Clients } from '../../src/clients';
import { createRandomSource } from '../../src/infrastructures/system/createRandomSource';
import { createSystemClock } from '../../src/infrastructures/system/createSystemClock';
import { createMemoryClients, type MemoryDevice } from '../standIns/createMemoryClients';
import { createSqlJsClient } from '../standIns/createSqlJsClient';
import type { Sample } from './samples';
import { writeSample } from './writeSample';

type NodeEnvironment = { clients: Clients; device: MemoryDevice; database: Database };

/** Clients for running the app's services in Node, on an empty database or a copy of `databaseBytes`. */
export const createNodeEnvironment = async (databaseBytes?: Uint8Array): Promise<NodeEnvironment> => {
  const database = new (await initSqlJs()).Database(databaseBytes?.slice());
  const { clients, device } = createMemoryClients();
  const systemClients = {
    sqlClient: createSqlJsClient(database),
    clock: createSystemClock(),
    randomSource: createRandomSource(),
  };
  return { clients: { ...clients, ...systemClients }, device, database };
};

/** Returns the bytes of a SQLite file that holds `sample`. */
export const buildSampleDatabase = async (sample: Sample): Promise<Uint8Array> => {
  const { clients, database } = await createNodeEnvironment();
  await writeSample(clients, sample);
  const bytes = database.export();
  database.close();
  return bytes;
};
