import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import type { CourseInput } from '../../../entities/course';
import { FormTextField } from '../../components/FormTextField';

/** Must be inside a `FormProvider` whose values include a `CourseInput`. */
export const CourseFields = (): ReactNode => {
  const { control } = useFormContext<CourseInput>();
  return (
    <>
      <FormTextField control={control} name="name" label="Course name" autoFocus autoCapitalize="words" />
      <FormTextField
        control={control}
        name="code"
        label="Code (optional)"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField control={control} name="term" label="Term (optional)" autoCapitalize="words" />
    </>
  );
};
