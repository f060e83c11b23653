import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import type { CheckedRow, RowFix } from '../../../../entities/rosterImport/checkRows';
import { STUDENT_FIELDS, type StudentInput, studentInputSchema } from '../../../../entities/student';
import { ActionButton } from '../../../components/ActionButton';
import { ButtonRow } from '../../../components/ButtonRow';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { StudentFields } from '../../../components/StudentFields';

type Props = { row: CheckedRow; fix: RowFix | undefined; onChange: (fix: RowFix) => void; onClose: () => void };

export const FixRowSheet = ({ row, fix, onChange, onClose }: Props): ReactNode => {
  const form = useForm({ resolver: zodResolver(studentInputSchema), defaultValues: row.values });

  const saveFix = (input: StudentInput): void => {
    const values = { ...fix?.values };
    for (const field of STUDENT_FIELDS) {
      if (input[field] !== row.values[field]) values[field] = input[field];
    }
    onChange({ values });
  };

  const toggleOmitted = (): void => {
    onChange({ ...fix, isOmitted: !row.isOmitted });
    onClose();
  };

  return (
    <FormSheet
      title={`Row ${row.rowNumber}`}
      subtitle={row.error ?? row.warnings[0]}
      form={form}
      onSubmit={saveFix}
      onClose={onClose}
    >
      <StudentFields control={form.control} />
      <ButtonRow>
        <ActionButton
          variant="outlined"
          label={row.isOmitted ? 'Put this row back' : 'Leave this row out'}
          onPress={toggleOmitted}
        />
      </ButtonRow>
    </FormSheet>
  );
};
