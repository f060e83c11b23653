import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import type { StudentInput } from '../../entities/student';
import { FormTextField } from './FormTextField';
import { VERBATIM_INPUT } from './TextField';

export const StudentFields = ({ control }: { control: Control<StudentInput> }): ReactNode => (
  <>
    <FormTextField control={control} name="fullName" label="Full name" autoCapitalize="words" autoCorrect={false} />
    <FormTextField {...VERBATIM_INPUT} control={control} name="studentNumber" label="Student ID" />
    <FormTextField {...VERBATIM_INPUT} control={control} name="email" label="E-mail (optional)" inputMode="email" />
  </>
);
