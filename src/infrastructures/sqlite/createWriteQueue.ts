import type { SqlClient } from '../../clients/sqlClient';
import { createSerialQueue } from '../../entities/serialQueue';
import type { WriteBatch, WriteQueue } from '../../repositories/writeQueue';

export const createWriteQueue = (sqlClient: SqlClient): WriteQueue => {
  const enqueueTask = createSerialQueue();
  return {
    enqueueRead: enqueueTask,
    enqueueWrite: (task) =>
      enqueueTask(async () => {
        const batch: WriteBatch = [];
        const result = await task(batch);
        if (batch.length > 0) await sqlClient.executeBatch(batch);
        return result;
      }),
  };
};
