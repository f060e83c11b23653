import type { ReactNode } from 'react';

import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { useStudentHistory } from '../../queries/useStandings';
import { SessionMarkList } from './SessionMarkList';

export const StudentHistoryScreen = ({ route }: ScreenProps<'StudentHistory'>): ReactNode => {
  const query = useStudentHistory(route.params.studentId);
  const student = query.data?.standing.student;
  return (
    <Screen title={student?.fullName ?? 'Student'} subtitle={student && `ID ${student.studentNumber}`}>
      <QueryContent query={query}>{(history) => <SessionMarkList history={history} />}</QueryContent>
    </Screen>
  );
};
