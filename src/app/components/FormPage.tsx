import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';

import { useAction } from '../queries/useAction';
import { ActionButton } from './ActionButton';
import { Banner } from './Banner';
import { ButtonRow } from './ButtonRow';
import { ScrollContent } from './ScrollContent';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

type Props<Values extends FieldValues, Output> = {
  form: UseFormReturn<Values, unknown, Output>;
  onSubmit: (values: Output) => Promise<void>;
  children: ReactNode;
};

/** The full-screen counterpart of `FormSheet`. After a successful submit it goes back, unless `onSubmit` navigated. */
export const FormPage = <Values extends FieldValues, Output>({
  form,
  onSubmit,
  children,
}: Props<Values, Output>): ReactNode => {
  const navigation = useNavigation();
  const { runTask, errorMessage } = useAction();
  const { isDirty } = useFormState({ control: form.control });
  const [isSaved, setIsSaved] = useState(false);

  // An effect, because the guard must have rendered as disabled before going back.
  useEffect(() => {
    if (isSaved && navigation.isFocused()) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <>
      <ScrollContent>{children}</ScrollContent>
      <Banner tone="error" message={errorMessage} />
      <ButtonRow>
        <ActionButton
          label="Save"
          onPress={form.handleSubmit(async (values) => setIsSaved(await runTask(() => onSubmit(values))))}
        />
      </ButtonRow>
      <UnsavedChangesGuard hasChanges={isDirty && !isSaved} />
    </>
  );
};
