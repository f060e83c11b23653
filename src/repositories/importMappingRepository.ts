import type { ColumnMapping } from '../entities/rosterImport/mapping';
import type { WriteBatch } from './writeQueue';

export type ImportMappingRepository = {
  /** Keyed by header signature. */
  listMappings: () => Promise<Map<string, ColumnMapping>>;
  saveMapping: (batch: WriteBatch, headerSignature: string, columns: ColumnMapping) => void;
};
