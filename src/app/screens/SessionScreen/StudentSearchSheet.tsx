import { type ReactNode, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { StudentId } from '../../../entities/ids';
import { compareStudents, formatStudentName, searchStudents } from '../../../entities/student';
import { ListRow } from '../../components/ListRow';
import { Paragraph } from '../../components/Paragraph';
import { formatSeatLabel } from '../../components/RoomGrid/SeatTile';
import { ScrollList } from '../../components/ScrollContent';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/sheets/Sheet';
import { StatusBadge } from '../../components/StatusBadge';
import type { ChartCache } from '../../queries/createChartCache';

type Props = { cache: ChartCache; onSelect: (studentId: StudentId) => void; onClose: () => void };

export const StudentSearchSheet = ({ cache, onSelect, onClose }: Props): ReactNode => {
  const [searchText, setSearchText] = useState('');
  const students = useMemo(() => [...cache.chart.participants].sort(compareStudents), [cache]);
  // The list asks for the full height, so the field does not move as the results shrink.
  const { height } = useWindowDimensions();

  return (
    <Sheet title="Find a student" onClose={onClose}>
      <SearchField autoFocus value={searchText} onChangeText={setSearchText} />
      <ScrollList
        style={{ height }}
        data={searchStudents(students, searchText)}
        ListEmptyComponent={<Paragraph>Nobody in this session matches. Try part of a name or an ID.</Paragraph>}
        renderItem={({ item: student }) => (
          <ListRow
            title={formatStudentName(student)}
            subtitle={`ID ${student.studentNumber} · ${formatSeatLabel(student.seatNo)}`}
            trailing={<StatusBadge status={cache.getParticipant(student.id).status} />}
            onPress={() => {
              onClose();
              onSelect(student.id);
            }}
          />
        )}
      />
    </Sheet>
  );
};
