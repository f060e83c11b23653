import type { SqlClient } from '../../clients/sqlClient';
import type { EmailTemplateRepository } from '../../repositories/emailTemplateRepository';

export const createEmailTemplateRepository = (sqlClient: SqlClient): EmailTemplateRepository => ({
  listTemplates: () =>
    sqlClient.queryRows('SELECT id, name, subject, body FROM email_templates ORDER BY name COLLATE NOCASE'),

  // Not OR REPLACE, which would delete the row and set the template_id of its log entries to NULL.
  upsertTemplate: (batch, { id, name, subject, body }) => {
    const params = [name, subject, body, id];
    batch.push(
      { sql: 'INSERT OR IGNORE INTO email_templates (name, subject, body, id) VALUES (?, ?, ?, ?)', params },
      { sql: 'UPDATE email_templates SET name = ?, subject = ?, body = ? WHERE id = ?', params },
    );
  },

  deleteTemplate: (batch, id) => {
    batch.push({ sql: 'DELETE FROM email_templates WHERE id = ?', params: [id] });
  },
});
