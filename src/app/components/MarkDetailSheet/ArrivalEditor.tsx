import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getMinuteOfDay } from '../../../entities/time';
import { timeInputSchema, toTimeInput } from '../../../entities/timeInput';
import { useServices } from '../../contexts/ServicesContext';
import { useSettings } from '../../queries/useSettings';
import { FormTimeField } from '../FormTimeField';
import { FormSheet } from '../sheets/FormSheet';
import type { EditorProps } from './types';

const resolver = zodResolver(z.object({ time: timeInputSchema }));

export const ArrivalEditor = ({ markKey, detail: { mark, session, student }, onClose }: EditorProps): ReactNode => {
  const { attendanceService } = useServices();
  const { clock } = useSettings();
  const initialTime = toTimeInput(getMinuteOfDay(mark.arrivalTime ?? session.startedAt), clock);
  const form = useForm({ resolver, defaultValues: { time: initialTime } });

  return (
    <FormSheet
      title="Arrival time"
      subtitle={student.fullName}
      form={form}
      onSubmit={({ time }) => attendanceService.editArrival(markKey, time)}
      onClose={onClose}
    >
      <FormTimeField control={form.control} name="time" />
    </FormSheet>
  );
};
