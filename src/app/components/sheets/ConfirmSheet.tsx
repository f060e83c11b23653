import type { ReactNode } from 'react';

import { useAction } from '../../queries/useAction';
import { Banner } from '../Banner';
import { QuestionSheet, type QuestionSheetProps } from './QuestionSheet';

/** A question whose answers write. It closes when the chosen answer succeeds, and shows the error otherwise. */
export const ConfirmSheet = ({ answers, children, ...props }: QuestionSheetProps): ReactNode => {
  const { runTask, isPending, errorMessage } = useAction();
  const writingAnswers = answers.map((answer) => ({
    ...answer,
    isDisabled: answer.isDisabled || isPending,
    onPress: async () => {
      if (await runTask(answer.onPress)) props.onClose();
    },
  }));
  return (
    <QuestionSheet {...props} answers={writingAnswers}>
      {children}
      <Banner tone="error" message={errorMessage} />
    </QuestionSheet>
  );
};
