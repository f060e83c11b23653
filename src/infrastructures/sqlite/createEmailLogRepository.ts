import type { SqlClient } from '../../clients/sqlClient';
import type { NamedEmailLog } from '../../entities/emailLog';
import type { Instant } from '../../entities/time';
import type { EmailLogRepository } from '../../repositories/emailLogRepository';
import { toInstantColumns } from './instantColumns';

export const createEmailLogRepository = (sqlClient: SqlClient): EmailLogRepository => ({
  listLogs: async (sectionId) => {
    const rows = await sqlClient.queryRows<Omit<NamedEmailLog, 'sentAt'> & Instant>(
      `SELECT email_logs.id AS id, student_id AS studentId, full_name AS studentName, template_id AS templateId,
         result, error, sent_at AS epochSeconds, sent_offset AS utcOffsetMinutes
       FROM students JOIN email_logs ON email_logs.student_id = students.id WHERE section_id = ? ORDER BY seq`,
      [sectionId],
    );
    return rows.map(({ epochSeconds, utcOffsetMinutes, ...log }) => ({
      ...log,
      sentAt: { epochSeconds, utcOffsetMinutes },
    }));
  },

  appendLog: (batch, { id, studentId, templateId, sentAt, result, error }) => {
    batch.push({
      sql: `INSERT INTO email_logs (id, student_id, template_id, sent_at, sent_offset, result, error)
            VALUES (?, ?, ?, ?, ?, ?, ?)`,
      params: [id, studentId, templateId, ...toInstantColumns(sentAt), result, error],
    });
  },
});
