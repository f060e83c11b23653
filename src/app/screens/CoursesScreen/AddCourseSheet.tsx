import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { type CourseInput, courseInputSchema } from '../../../entities/course';
import { type SectionInput, sectionInputSchema } from '../../../entities/section';
import { SectionFields } from '../../components/SectionFormSheet/SectionFields';
import { FormSheet } from '../../components/sheets/FormSheet';
import { useServices } from '../../contexts/ServicesContext';
import { useStackNavigation } from '../../navigation/routes';
import { CourseFields } from './CourseFields';

const resolver = zodResolver(courseInputSchema.extend(sectionInputSchema.shape));

export const AddCourseSheet = ({ onClose }: { onClose: () => void }): ReactNode => {
  const { courseService } = useServices();
  const navigation = useStackNavigation();
  const form = useForm({
    resolver,
    defaultValues: { name: '', code: '', term: '', label: 'Section 1', meetingWeekdays: [] },
  });

  const addCourse = async ({ label, meetingWeekdays, ...course }: CourseInput & SectionInput): Promise<void> => {
    const { section } = await courseService.addCourse(course, { label, meetingWeekdays });
    navigation.navigate('Section', { sectionId: section.id });
  };

  return (
    <FormSheet title="Add course" form={form} onSubmit={addCourse} onClose={onClose}>
      <FormProvider {...form}>
        <CourseFields />
        <SectionFields />
      </FormProvider>
    </FormSheet>
  );
};
