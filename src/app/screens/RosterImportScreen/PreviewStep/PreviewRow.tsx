import { memo, type ReactNode } from 'react';

import { type CheckedRow, isRejectedRow, isWarnedRow } from '../../../../entities/rosterImport/checkRows';
import { getImportOutcome, type ImportEntry, listChangedFields } from '../../../../entities/rosterImport/planImport';
import { truncateText } from '../../../../entities/text';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import type { TextTone } from '../../../styles/palette';
import type { PreviewItem } from './previewItems';

type Line = { text: string; tone: TextTone };

const FIELD_LABELS = { fullName: 'Name', studentNumber: 'ID', email: 'E-mail' };
const OUTCOME_LABELS = {
  new: 'New',
  returning: 'Returning, with earlier marks',
  updated: 'Updated',
  unchanged: 'No change',
};

const describeEntry = (entry: ImportEntry): Line[] => {
  const { details, existing, rows } = entry;
  const summary = [OUTCOME_LABELS[getImportOutcome(entry)], details.studentNumber, details.email]
    .filter(Boolean)
    .join(' · ');
  const changes = listChangedFields(entry).map(
    (field) => `${FIELD_LABELS[field]}: ${existing?.[field] ?? 'none'} → ${details[field]}`,
  );
  if (rows.length > 1) changes.push(`Merged from rows ${truncateText(rows.map((row) => row.rowNumber).join(', '))}`);
  return [{ text: summary, tone: 'secondary' }, ...changes.map((text): Line => ({ text, tone: 'text' }))];
};

const describeRow = ({ isOmitted, error, warnings }: CheckedRow): Line[] => {
  if (isOmitted) return [{ text: 'Left out', tone: 'secondary' }];
  return error ? [{ text: error, tone: 'error' }] : warnings.map((text) => ({ text, tone: 'warning' }));
};

export const PreviewRow = memo(
  ({ item: { row, entry }, onEdit }: { item: PreviewItem; onEdit: (row: CheckedRow) => void }): ReactNode => {
    // Among merged rows, the last one supplies the values.
    const editableRow = entry?.rows.at(-1) ?? row;
    const { fullName, studentNumber } = editableRow.values;
    const lines = [...(entry ? describeEntry(entry) : []), ...describeRow(editableRow)];
    const actionLabel = isRejectedRow(editableRow) || isWarnedRow(editableRow) ? 'Fix' : 'Edit';

    return (
      <ListRow
        title={[`Row ${row.rowNumber}`, truncateText(fullName || studentNumber)].filter(Boolean).join(' · ')}
        button={
          <ActionButton
            variant="compact"
            label={actionLabel}
            accessibilityLabel={`${actionLabel} row ${row.rowNumber}`}
            onPress={() => onEdit(editableRow)}
          />
        }
      >
        {lines.map(({ text, tone }) => (
          <AppText key={text} variant="caption" tone={tone}>
            {text}
          </AppText>
        ))}
      </ListRow>
    );
  },
);
