import { type ReactNode, useState } from 'react';

import { searchStudents, type Student } from '../../../../entities/student';
import { formatCount } from '../../../../entities/text';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { Paragraph } from '../../../components/Paragraph';
import { formatSeatLabel } from '../../../components/RoomGrid/SeatTile';
import { ScrollList } from '../../../components/ScrollContent';
import { SearchField } from '../../../components/SearchField';
import { StudentFormSheet } from './StudentFormSheet';

export const RosterList = ({ students, toolbar }: { students: Student[]; toolbar: ReactNode }): ReactNode => {
  const [searchText, setSearchText] = useState('');
  const [editedStudent, setEditedStudent] = useState<Student | null>(null);
  const matches = searchStudents(students, searchText);
  const total = formatCount(students.length, 'student');

  return (
    <>
      <ScrollList
        data={matches}
        ListHeaderComponent={
          <>
            {toolbar}
            <SearchField value={searchText} onChangeText={setSearchText} />
            <Paragraph>{searchText ? `${matches.length} of ${total}` : total}</Paragraph>
          </>
        }
        renderItem={({ item: student }) => (
          <ListRow
            title={student.fullName}
            subtitle={[student.studentNumber, student.email].filter(Boolean).join(' · ')}
            accessibilityLabel={`${student.fullName}, ID ${student.studentNumber}, ${formatSeatLabel(student.seatNo)}`}
            trailing={
              <AppText variant="caption" tone="secondary">
                {formatSeatLabel(student.seatNo)}
              </AppText>
            }
            onPress={() => setEditedStudent(student)}
          />
        )}
      />
      {editedStudent && (
        <StudentFormSheet
          sectionId={editedStudent.sectionId}
          student={editedStudent}
          onClose={() => setEditedStudent(null)}
        />
      )}
    </>
  );
};
