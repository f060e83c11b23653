import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { type Course, courseInputSchema } from '../../../entities/course';
import { FormSheet } from '../../components/sheets/FormSheet';
import { useServices } from '../../contexts/ServicesContext';
import { CourseFields } from './CourseFields';

export const EditCourseSheet = ({ course, onClose }: { course: Course; onClose: () => void }): ReactNode => {
  const { courseService } = useServices();
  const { id, name, code, term } = course;
  const form = useForm({ resolver: zodResolver(courseInputSchema), defaultValues: { name, code, term } });

  return (
    <FormSheet
      title="Edit course"
      form={form}
      onSubmit={(input) => courseService.editCourse(id, input)}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <CourseFields />
      </FormProvider>
    </FormSheet>
  );
};
