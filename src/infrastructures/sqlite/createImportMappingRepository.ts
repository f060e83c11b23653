import type { SqlClient } from '../../clients/sqlClient';
import type { ImportMappingRepository } from '../../repositories/importMappingRepository';

type ImportMappingRow = { header_signature: string; mapping: string };

export const createImportMappingRepository = (sqlClient: SqlClient): ImportMappingRepository => ({
  listMappings: async () => {
    const rows = await sqlClient.queryRows<ImportMappingRow>('SELECT * FROM import_mappings');
    return new Map(rows.map((row) => [row.header_signature, JSON.parse(row.mapping)]));
  },

  saveMapping: (batch, headerSignature, columns) => {
    batch.push({
      sql: 'INSERT OR REPLACE INTO import_mappings (header_signature, mapping) VALUES (?, ?)',
      params: [headerSignature, JSON.stringify(columns)],
    });
  },
});
