import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { type AbsenceRules, ruleValueSchema } from '../../entities/standing';
import { FormTextField } from './FormTextField';
import { FormSheet } from './sheets/FormSheet';

type Props = {
  subtitle: string;
  rules: AbsenceRules;
  onSubmit: (rules: AbsenceRules) => Promise<void>;
  onClose: () => void;
  children?: ReactNode;
};

const typedValueSchema = z.string().transform(Number).pipe(ruleValueSchema);
const resolver = zodResolver(z.object({ latesPerAbsence: typedValueSchema, warningThreshold: typedValueSchema }));

export const AbsenceRulesSheet = ({ rules, children, ...sheetProps }: Props): ReactNode => {
  const form = useForm({
    resolver,
    defaultValues: { latesPerAbsence: String(rules.latesPerAbsence), warningThreshold: String(rules.warningThreshold) },
  });
  const fieldProps = { control: form.control, inputMode: 'numeric', selectTextOnFocus: true } as const;

  return (
    <FormSheet {...sheetProps} title="Absence rules" form={form}>
      <FormTextField
        {...fieldProps}
        name="latesPerAbsence"
        label="Lates per absence"
        hint="This many lates count as one effective absence."
      />
      <FormTextField
        {...fieldProps}
        name="warningThreshold"
        label="Warning threshold"
        hint="A student is over at this many effective absences, and at risk at one fewer."
      />
      {children}
    </FormSheet>
  );
};
