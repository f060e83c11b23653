import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import type { CourseId } from '../../../entities/ids';
import { type Section, sectionInputSchema } from '../../../entities/section';
import { useServices } from '../../contexts/ServicesContext';
import { FormSheet } from '../sheets/FormSheet';
import { SectionFields } from './SectionFields';

/** Edits `section`, or adds one to the course if it is omitted. */
type Props = { courseId: CourseId; section?: Section; onClose: () => void };

export const SectionFormSheet = ({ courseId, section, onClose }: Props): ReactNode => {
  const { courseService } = useServices();
  const form = useForm({
    resolver: zodResolver(sectionInputSchema),
    defaultValues: { label: section?.label ?? '', meetingWeekdays: section?.meetingWeekdays ?? [] },
  });

  return (
    <FormSheet
      title={section ? 'Edit section' : 'Add section'}
      form={form}
      onSubmit={(input) =>
        section ? courseService.editSection(section.id, input) : courseService.addSection(courseId, input)
      }
      onClose={onClose}
    >
      <FormProvider {...form}>
        <SectionFields />
      </FormProvider>
    </FormSheet>
  );
};
