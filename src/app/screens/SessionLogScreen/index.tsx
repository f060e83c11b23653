import List from 'lucide-react-native/icons/list';
import { type ReactNode, useMemo } from 'react';

import { formatSessionStart } from '../../../entities/session';
import { formatStudentName } from '../../../entities/student';
import { EmptyState } from '../../components/EmptyState';
import { HistoryRow } from '../../components/HistoryRow';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollList } from '../../components/ScrollContent';
import type { ScreenProps } from '../../navigation/routes';
import { useSessionLog } from '../../queries/useSessions';
import { useSettings } from '../../queries/useSettings';

export const SessionLogScreen = ({ route }: ScreenProps<'SessionLog'>): ReactNode => {
  const query = useSessionLog(route.params.sessionId);
  const { clock } = useSettings();
  const participants = query.data?.participants;
  const names = useMemo(
    () => new Map(participants?.map((student) => [student.id, formatStudentName(student)])),
    [participants],
  );

  return (
    <Screen title="Session log" subtitle={query.data && formatSessionStart(query.data.session, clock)}>
      <QueryContent query={query}>
        {({ session, events }) =>
          events.length === 0 ? (
            <EmptyState
              icon={List}
              title="Nothing recorded yet"
              message="Every tap, edit and bulk action of this session will be listed here, in order."
            />
          ) : (
            <ScrollList
              data={events}
              initialNumToRender={22}
              renderItem={({ item: event }) => (
                <HistoryRow
                  event={event}
                  sessionDate={session.date}
                  studentName={event.studentId ? names.get(event.studentId) : undefined}
                />
              )}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
};
