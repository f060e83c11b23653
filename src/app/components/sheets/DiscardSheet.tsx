import type { ReactNode } from 'react';

import { QuestionSheet } from './QuestionSheet';

type Props = { onDiscard: () => void; onKeepEditing: () => void };

export const DiscardSheet = ({ onDiscard, onKeepEditing }: Props): ReactNode => (
  <QuestionSheet
    title="Discard changes?"
    message="Your changes have not been saved."
    closeLabel="Keep editing"
    answers={[{ label: 'Discard', tone: 'error', onPress: onDiscard }]}
    onClose={onKeepEditing}
  />
);
