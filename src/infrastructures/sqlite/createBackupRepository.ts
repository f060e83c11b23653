import type { SqlClient, SqlValue } from '../../clients/sqlClient';
import type { BackupRepository } from '../../repositories/backupRepository';
import type { WriteBatch } from '../../repositories/writeQueue';
import { parseTable, serializeTable } from './backup/tableJson';
import { listColumns, TABLE_NAMES, type TableName, type Tables } from './backup/tableSchemas';
import { verifyHistory } from './backup/verifyHistory';
import { verifyReferences } from './backup/verifyReferences';
import { buildInsertStatements } from './statements';

/** The other tables are emptied by the cascade from courses, the only deletion that the history triggers allow. */
const ROOT_TABLE_NAMES: TableName[] = ['courses', 'layouts', 'email_templates', 'import_mappings'];

const replaceAllTables = (batch: WriteBatch, tables: Tables): void => {
  for (const tableName of ROOT_TABLE_NAMES) batch.push({ sql: `DELETE FROM ${tableName}` });
  for (const tableName of TABLE_NAMES) {
    const columns = listColumns(tableName);
    const rows = tables[tableName].map((row: Record<string, SqlValue>) => columns.map((column) => row[column] ?? null));
    batch.push(...buildInsertStatements(`INSERT INTO ${tableName}`, columns, rows));
  }
};

export const createBackupRepository = (sqlClient: SqlClient): BackupRepository => ({
  tableNames: TABLE_NAMES,

  serializeTable: (tableName) => serializeTable(sqlClient, tableName as TableName),

  verifyTables: (readTableJson) => {
    const tables = Object.fromEntries(
      TABLE_NAMES.map((name) => [name, parseTable(name, readTableJson(name))]),
    ) as Tables;
    verifyReferences(tables);
    verifyHistory(tables);
    return {
      courseNames: tables.courses.map((course) => course.name),
      counts: {
        courses: tables.courses.length,
        sections: tables.sections.length,
        students: tables.students.length,
        sessions: tables.sessions.length,
        events: tables.mark_events.length,
      },
      replaceAllTables: (batch) => replaceAllTables(batch, tables),
    };
  },
});
