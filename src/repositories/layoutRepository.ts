import type { LayoutId } from '../entities/ids';
import type { Layout } from '../entities/layout';
import type { WriteBatch } from './writeQueue';

/** Stored layouts are immutable, so a session's snapshot can reference one instead of copying it. */
export type LayoutRepository = {
  /** Resolves to null if `id` is null. */
  findLayout: (id: LayoutId | null) => Promise<Layout | null>;
  insertLayout: (batch: WriteBatch, id: LayoutId, layout: Layout) => void;
  deleteUnreferencedLayouts: (batch: WriteBatch) => void;
};
