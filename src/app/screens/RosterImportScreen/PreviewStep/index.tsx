import { type ReactNode, useMemo, useState } from 'react';

import {
  type CheckedRow,
  isRejectedRow,
  isWarnedRow,
  type RowFixes,
} from '../../../../entities/rosterImport/checkRows';
import type { ImportPlan } from '../../../../entities/rosterImport/planImport';
import { formatStudentList } from '../../../../entities/student';
import { ActionButton } from '../../../components/ActionButton';
import { Banner } from '../../../components/Banner';
import { ButtonRow } from '../../../components/ButtonRow';
import { FigureRow } from '../../../components/FigureRow';
import { Paragraph } from '../../../components/Paragraph';
import { ScrollList } from '../../../components/ScrollContent';
import { SegmentedTabs } from '../../../components/SegmentedTabs';
import { FixRowSheet } from './FixRowSheet';
import { buildPreviewItems, PREVIEW_FILTERS, type PreviewFilter } from './previewItems';
import { PreviewRow } from './PreviewRow';

type Props = {
  plan: ImportPlan;
  fixes: RowFixes;
  onChangeFixes: (fixes: RowFixes) => void;
  onBack: () => void;
  onContinue: () => void;
};

const MAX_NAMED_MISSING_STUDENTS = 3;
const EMPTY_MESSAGES: Record<PreviewFilter, string> = {
  Problems: 'No problems. The rows are ready to import.',
  New: 'Nobody in this file is new to the roster.',
  Updated: 'This file changes nobody who is already on the roster.',
  All: 'There are no rows under the header.',
};

export const PreviewStep = ({ plan, fixes, onChangeFixes, onBack, onContinue }: Props): ReactNode => {
  const items = useMemo(() => buildPreviewItems(plan), [plan]);
  const [filter, setFilter] = useState<PreviewFilter>(items.Problems.length > 0 ? 'Problems' : 'All');
  const [editedRow, setEditedRow] = useState<CheckedRow | null>(null);
  const acceptedCount = plan.entries.length;
  const warningCount = plan.rows.filter(isWarnedRow).length;

  return (
    <>
      <FigureRow
        figures={[
          { value: acceptedCount, label: 'accepted' },
          { value: plan.rows.filter(isRejectedRow).length, label: 'rejected', tone: 'error' },
          { value: warningCount, label: warningCount === 1 ? 'warning' : 'warnings', tone: 'warning' },
        ]}
      />
      <SegmentedTabs
        tabs={PREVIEW_FILTERS.map((value) => ({ value, label: `${value} ${items[value].length}` }))}
        value={filter}
        onChange={setFilter}
      />
      <ScrollList
        key={filter}
        data={items[filter]}
        keyExtractor={({ row }) => String(row.rowNumber)}
        ListEmptyComponent={<Paragraph>{EMPTY_MESSAGES[filter]}</Paragraph>}
        renderItem={({ item }) => <PreviewRow item={item} onEdit={setEditedRow} />}
      />
      {plan.missingStudents.length > 0 && (
        <Banner
          message={`Not in this file, and kept on the roster: ${formatStudentList(plan.missingStudents, MAX_NAMED_MISSING_STUDENTS)}.`}
        />
      )}
      <ButtonRow>
        <ActionButton variant="outlined" label="Back" accessibilityLabel="Back to columns" onPress={onBack} />
        <ActionButton label={`Continue with ${acceptedCount}`} isDisabled={acceptedCount === 0} onPress={onContinue} />
      </ButtonRow>
      {editedRow && (
        <FixRowSheet
          row={editedRow}
          fix={fixes.get(editedRow.rowNumber)}
          onChange={(fix) => onChangeFixes(new Map(fixes).set(editedRow.rowNumber, fix))}
          onClose={() => setEditedRow(null)}
        />
      )}
    </>
  );
};
