import type { EmailLog, NamedEmailLog } from '../entities/emailLog';
import type { SectionId } from '../entities/ids';
import type { WriteBatch } from './writeQueue';

export type EmailLogRepository = {
  /** Oldest first. */
  listLogs: (sectionId: SectionId) => Promise<NamedEmailLog[]>;
  appendLog: (batch: WriteBatch, log: EmailLog) => void;
};
