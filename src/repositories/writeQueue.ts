import type { SqlStatement } from '../clients/sqlClient';

/** The statements of one transaction. Repository methods that take a batch append to it and execute nothing. */
export type WriteBatch = SqlStatement[];

/** Runs tasks one at a time, in call order. A task must not await another enqueued task: that would deadlock. */
export type WriteQueue = {
  /**
   * Runs `task`, commits its batch atomically, then resolves with the task's result. Reads inside `task` see all
   * earlier commits and none of the task's own batch.
   */
  enqueueWrite: <Result>(task: (batch: WriteBatch) => Result | Promise<Result>) => Promise<Result>;
  /** Runs `task` with no write between its queries. */
  enqueueRead: <Result>(task: () => Promise<Result>) => Promise<Result>;
};
