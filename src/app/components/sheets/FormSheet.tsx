import { type ReactNode, useState } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';

import { useAction } from '../../queries/useAction';
import { Banner } from '../Banner';
import { ScrollContent } from '../ScrollContent';
import { DiscardSheet } from './DiscardSheet';
import { Sheet } from './Sheet';

type Props<Values extends FieldValues, Output> = {
  title: string;
  subtitle?: string;
  form: UseFormReturn<Values, unknown, Output>;
  onSubmit: (values: Output) => unknown;
  onClose: () => void;
  children: ReactNode;
};

/** Closes after a successful submit, keeps the input after a failed one, and asks before discarding changes. */
export const FormSheet = <Values extends FieldValues, Output>({
  title,
  subtitle,
  form,
  onSubmit,
  onClose,
  children,
}: Props<Values, Output>): ReactNode => {
  const { runTask, errorMessage } = useAction();
  const { isDirty } = useFormState({ control: form.control });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const submitForm = form.handleSubmit(async (values) => {
    if (await runTask(() => onSubmit(values))) onClose();
  });

  if (isConfirmingDiscard)
    return <DiscardSheet onDiscard={onClose} onKeepEditing={() => setIsConfirmingDiscard(false)} />;
  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      primaryAction={{ label: 'Save', onPress: submitForm }}
      onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
    >
      <Banner tone="error" message={errorMessage} />
      <ScrollContent>{children}</ScrollContent>
    </Sheet>
  );
};
