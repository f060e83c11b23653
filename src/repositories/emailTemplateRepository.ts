import type { EmailTemplate } from '../entities/emailTemplate';
import type { EmailTemplateId } from '../entities/ids';
import type { WriteBatch } from './writeQueue';

export type EmailTemplateRepository = {
  /** Ordered by name. */
  listTemplates: () => Promise<EmailTemplate[]>;
  upsertTemplate: (batch: WriteBatch, template: EmailTemplate) => void;
  /** The template's log entries stay. */
  deleteTemplate: (batch: WriteBatch, id: EmailTemplateId) => void;
};
