import { type ReactNode, useState } from 'react';

import { noteSchema } from '../../../entities/markInput';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../queries/useAction';
import { Banner } from '../Banner';
import { ScrollContent } from '../ScrollContent';
import { Sheet } from '../sheets/Sheet';
import { TextField } from '../TextField';
import type { EditorProps } from './types';

/** Every way of closing the sheet saves the note. The history keeps the previous text. */
export const NoteEditor = ({ markKey, detail, onClose }: EditorProps): ReactNode => {
  const { attendanceService } = useServices();
  const { runTask, errorMessage } = useAction();
  const [note, setNote] = useState(detail.mark.note);
  const validationMessage = noteSchema.safeParse(note).error?.issues[0]?.message;

  const saveAndClose = async (): Promise<void> => {
    if (validationMessage) return;
    if (await runTask(() => attendanceService.editNote(markKey, note))) onClose();
  };

  return (
    <Sheet title="Note" subtitle={detail.student.fullName} closeLabel="Save" onClose={saveAndClose}>
      <Banner tone="error" message={errorMessage} action={{ label: 'Discard', tone: 'error', onPress: onClose }} />
      <ScrollContent>
        <TextField
          label="Note for this session"
          autoFocus
          multiline
          value={note}
          onChangeText={setNote}
          errorMessage={validationMessage}
        />
      </ScrollContent>
    </Sheet>
  );
};
