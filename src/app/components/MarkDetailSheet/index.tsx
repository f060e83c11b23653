import { type ReactNode, useState } from 'react';

import { formatStudentName } from '../../../entities/student';
import type { MarkKey } from '../../../usecases/attendanceService';
import { useMarkDetail } from '../../queries/useSessions';
import { QueryContent } from '../QueryContent';
import { formatSeatLabel } from '../RoomGrid/SeatTile';
import { Sheet } from '../sheets/Sheet';
import { ArrivalEditor } from './ArrivalEditor';
import { MarkHistory } from './MarkHistory';
import { NoteEditor } from './NoteEditor';
import { StatusEditor } from './StatusEditor';
import type { EditableField } from './types';

const EDITORS = { status: StatusEditor, arrival: ArrivalEditor, note: NoteEditor };

export const MarkDetailSheet = ({ markKey, onClose }: { markKey: MarkKey; onClose: () => void }): ReactNode => {
  const query = useMarkDetail(markKey);
  const [editedField, setEditedField] = useState<EditableField | null>(null);

  if (query.isPending) return null;
  if (editedField && query.data) {
    const Editor = EDITORS[editedField];
    return <Editor markKey={markKey} detail={query.data} onClose={() => setEditedField(null)} />;
  }

  const student = query.data?.student;
  return (
    <Sheet
      title={student ? formatStudentName(student) : 'Student'}
      subtitle={student && `ID ${student.studentNumber} · ${formatSeatLabel(student.seatNo)}`}
      closeLabel="Done"
      onClose={onClose}
    >
      <QueryContent query={query}>{(detail) => <MarkHistory detail={detail} onEdit={setEditedField} />}</QueryContent>
    </Sheet>
  );
};
