import { type CheckedRow, isRejectedRow, isWarnedRow } from '../../../../entities/rosterImport/checkRows';
import { filterEntries, type ImportEntry, type ImportPlan } from '../../../../entities/rosterImport/planImport';

export const PREVIEW_FILTERS = ['Problems', 'New', 'Updated', 'All'] as const;

export type PreviewFilter = (typeof PREVIEW_FILTERS)[number];

/** A student to import, shown at their first row, or a single row without `entry`. */
export type PreviewItem = { row: CheckedRow; entry?: ImportEntry };

const toEntryItem = (entry: ImportEntry): PreviewItem => ({ row: entry.rows[0], entry });

export const buildPreviewItems = (plan: ImportPlan): Record<PreviewFilter, PreviewItem[]> => {
  const skippedItems = plan.rows.filter((row) => row.isOmitted || row.error).map((row) => ({ row }));
  return {
    Problems: plan.rows.filter((row) => isRejectedRow(row) || isWarnedRow(row)).map((row) => ({ row })),
    New: filterEntries(plan, 'new', 'returning').map(toEntryItem),
    Updated: filterEntries(plan, 'updated').map(toEntryItem),
    All: [...plan.entries.map(toEntryItem), ...skippedItems].sort(
      (left, right) => left.row.rowNumber - right.row.rowNumber,
    ),
  };
};
