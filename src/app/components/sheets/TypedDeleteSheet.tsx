import { type ReactNode, useState } from 'react';

import { TextField } from '../TextField';
import { ConfirmSheet } from './ConfirmSheet';

/** `message` must say what else the deletion removes. */
type Props = {
  title: string;
  message: string;
  deleteLabel: string;
  onDelete: () => Promise<void>;
  onClose: () => void;
};

const CONFIRMATION_WORD = 'DELETE';

export const TypedDeleteSheet = ({ title, message, deleteLabel, onDelete, onClose }: Props): ReactNode => {
  const [typedText, setTypedText] = useState('');
  const isConfirmed = typedText.trim().toUpperCase() === CONFIRMATION_WORD;
  return (
    <ConfirmSheet
      title={title}
      message={`${message} This cannot be undone.`}
      answers={[{ label: deleteLabel, tone: 'error', isDisabled: !isConfirmed, onPress: onDelete }]}
      onClose={onClose}
    >
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
        value={typedText}
        onChangeText={setTypedText}
      />
    </ConfirmSheet>
  );
};
