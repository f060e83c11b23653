import type { WriteBatch } from './writeQueue';

export type BackupCounts = { courses: number; sections: number; students: number; sessions: number; events: number };

/** The tables of a backup that has passed every check. */
export type VerifiedTables = {
  courseNames: string[];
  counts: BackupCounts;
  /** Replaces the contents of every backed-up table. */
  replaceAllTables: (batch: WriteBatch) => void;
};

export type BackupRepository = {
  tableNames: readonly string[];
  /** Returns the table's JSON text. */
  serializeTable: (tableName: string) => Promise<string>;
  /** Throws unless every table has the right shape, all references resolve and each mark equals its history. */
  verifyTables: (readTableJson: (tableName: string) => unknown) => VerifiedTables;
};
