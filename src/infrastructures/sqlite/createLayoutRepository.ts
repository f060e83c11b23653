import type { SqlClient } from '../../clients/sqlClient';
import type { LayoutRepository } from '../../repositories/layoutRepository';
import { querySingleRow } from './statements';

type LayoutRow = { row_count: number; column_count: number; cells: string };

export const createLayoutRepository = (sqlClient: SqlClient): LayoutRepository => ({
  findLayout: async (id) => {
    if (id === null) return null;
    const row = await querySingleRow<LayoutRow>(sqlClient, 'SELECT * FROM layouts WHERE id = ?', [id]);
    return { rows: row.row_count, cols: row.column_count, cells: JSON.parse(row.cells) };
  },

  insertLayout: (batch, id, layout) => {
    batch.push({
      sql: 'INSERT INTO layouts (id, row_count, column_count, cells) VALUES (?, ?, ?, ?)',
      params: [id, layout.rows, layout.cols, JSON.stringify(layout.cells)],
    });
  },

  deleteUnreferencedLayouts: (batch) => {
    batch.push({
      sql: `DELETE FROM layouts WHERE id IN (
              SELECT id FROM layouts EXCEPT SELECT layout_id FROM sections EXCEPT SELECT layout_id FROM sessions)`,
    });
  },
});
