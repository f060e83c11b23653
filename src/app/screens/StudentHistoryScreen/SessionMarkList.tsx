import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { isAttending } from '../../../entities/arrival';
import type { SessionId } from '../../../entities/ids';
import { formatSessionStart, isOpenSession } from '../../../entities/session';
import { formatRate } from '../../../entities/standing';
import { STATUS_NAMES } from '../../../entities/status';
import { truncateText } from '../../../entities/text';
import { type ClockFormat, formatTime } from '../../../entities/time';
import type { SessionMark, StudentHistory } from '../../../usecases/studentHistoryService';
import { FigureRow } from '../../components/FigureRow';
import { GroupHeading } from '../../components/GroupHeading';
import { ListRow } from '../../components/ListRow';
import { MarkDetailSheet } from '../../components/MarkDetailSheet';
import { Paragraph } from '../../components/Paragraph';
import { RiskFlagLabel } from '../../components/RiskFlagLabel';
import { ScrollList } from '../../components/ScrollContent';
import { StatusBadge } from '../../components/StatusBadge';
import { useSettings } from '../../queries/useSettings';
import { MarkCalendar } from './MarkCalendar';

const describeMark = ({ status, arrivalTime, note, session }: SessionMark, clock: ClockFormat): string =>
  [
    STATUS_NAMES[status],
    isAttending(status) && arrivalTime && `arrived ${formatTime(arrivalTime, clock)}`,
    isOpenSession(session) && 'session open, not counted',
    truncateText(note),
  ]
    .filter(Boolean)
    .join(' · ');

export const SessionMarkList = ({ history: { standing, marks } }: { history: StudentHistory }): ReactNode => {
  const { clock } = useSettings();
  const [sessionId, setSessionId] = useState<SessionId | null>(null);

  const summary = (
    <>
      <FigureRow
        figures={[
          { value: formatRate(standing), label: 'rate' },
          { value: standing.totals.L, label: 'late' },
          { value: standing.totals.A, label: 'absent' },
          { value: standing.effectiveAbsences, label: 'effective absences' },
        ]}
      />
      <View style={styles.flag}>
        <RiskFlagLabel flag={standing.flag} />
      </View>
      <MarkCalendar marks={marks} onSelectSession={setSessionId} />
      <GroupHeading title="Sessions" />
    </>
  );

  return (
    <>
      <ScrollList
        data={[...marks].reverse()}
        keyExtractor={({ session }) => session.id}
        ListHeaderComponent={summary}
        ListEmptyComponent={<Paragraph>No sessions yet. Start one from the section’s page.</Paragraph>}
        renderItem={({ item: mark }) => (
          <ListRow
            title={formatSessionStart(mark.session, clock)}
            subtitle={describeMark(mark, clock)}
            leading={<StatusBadge status={mark.status} />}
            onPress={() => setSessionId(mark.session.id)}
          />
        )}
      />
      {sessionId && (
        <MarkDetailSheet markKey={{ sessionId, studentId: standing.student.id }} onClose={() => setSessionId(null)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({ flag: { alignItems: 'center' } });
