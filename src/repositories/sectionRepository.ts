import type { SectionId } from '../entities/ids';
import type { Section } from '../entities/section';
import type { WriteBatch } from './writeQueue';

export type SectionRepository = {
  listSections: () => Promise<Section[]>;
  getSection: (id: SectionId) => Promise<Section>;
  insertSection: (batch: WriteBatch, section: Section) => void;
  updateSection: (batch: WriteBatch, section: Section) => void;
  /** Cascades to the section's students, sessions and history. */
  deleteSection: (batch: WriteBatch, id: SectionId) => void;
};
