import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { reasonSchema } from '../../../entities/markInput';
import { STATUS_NAMES, STATUSES } from '../../../entities/status';
import { useServices } from '../../contexts/ServicesContext';
import { FormTextField } from '../FormTextField';
import { RadioRow } from '../RadioRow';
import { FormSheet } from '../sheets/FormSheet';
import { StatusBadge } from '../StatusBadge';
import type { EditorProps } from './types';

const resolver = zodResolver(z.object({ status: z.enum(STATUSES), reason: reasonSchema }));

export const StatusEditor = ({ markKey, detail, onClose }: EditorProps): ReactNode => {
  const { attendanceService } = useServices();
  const form = useForm({ resolver, defaultValues: { status: detail.mark.status, reason: '' } });
  const { field } = useController({ control: form.control, name: 'status' });

  return (
    <FormSheet
      title="Edit status"
      subtitle={detail.student.fullName}
      form={form}
      onSubmit={({ status, reason }) => attendanceService.editStatus(markKey, status, reason)}
      onClose={onClose}
    >
      {STATUSES.map((status) => (
        <RadioRow
          key={status}
          title={STATUS_NAMES[status]}
          leading={<StatusBadge status={status} />}
          isSelected={status === field.value}
          onPress={() => field.onChange(status)}
        />
      ))}
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason (optional)"
        hint="Kept in the history when the status changes."
      />
    </FormSheet>
  );
};
