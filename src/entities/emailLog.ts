import type { EmailLogId, EmailTemplateId, StudentId } from './ids';
import type { Instant } from './time';

export type EmailLog = {
  id: EmailLogId;
  studentId: StudentId;
  /** Null after the template has been deleted. */
  templateId: EmailTemplateId | null;
  sentAt: Instant;
  result: 'Sent' | 'Failed';
  error: string | null;
};

export type NamedEmailLog = EmailLog & { studentName: string };
