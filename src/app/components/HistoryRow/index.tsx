import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MarkEvent } from '../../../entities/markEvent';
import { formatDateWithYear, formatTimeWithSeconds, getLocalDate, type LocalDate } from '../../../entities/time';
import { useSettings } from '../../queries/useSettings';
import { GUTTER } from '../../styles/metrics';
import { AppText } from '../AppText';
import { StatusBadge } from '../StatusBadge';
import { describeEvent } from './describeEvent';

type Props = { event: MarkEvent; sessionDate: LocalDate; studentName?: string };

export const HistoryRow = ({ event, sessionDate, studentName }: Props): ReactNode => {
  const { clock } = useSettings();
  const { summary, details, source } = describeEvent(event, clock);
  const eventDate = getLocalDate(event.at);
  const date = eventDate === sessionDate ? null : formatDateWithYear(eventDate);
  const time = formatTimeWithSeconds(event.at, clock);
  const label = [date, time, studentName, summary, source, ...details].filter(Boolean).join(', ');

  return (
    <View accessible role="group" aria-label={label} testID="history-row" style={styles.row}>
      <View style={styles.timeColumn}>
        <AppText variant="small" style={styles.line}>
          {time}
        </AppText>
        {date ? (
          <AppText variant="caption" tone="secondary">
            {date}
          </AppText>
        ) : null}
      </View>
      <View style={styles.change}>
        {event.kind === 'Status' ? (
          <View style={styles.transition}>
            <StatusBadge status={event.from} />
            <AppText variant="small">→</AppText>
            <StatusBadge status={event.to} />
            <AppText variant="small" style={styles.change}>
              {studentName}
            </AppText>
          </View>
        ) : (
          <AppText variant="small" style={styles.line}>
            {studentName ? `${summary} · ${studentName}` : summary}
          </AppText>
        )}
        {details.map((detail) => (
          <AppText key={detail} variant="caption" tone="secondary">
            {detail}
          </AppText>
        ))}
      </View>
      <AppText variant="small" tone="secondary" style={styles.line}>
        {source}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10, paddingHorizontal: GUTTER, paddingVertical: 8 },
  timeColumn: { minWidth: 76 },
  line: { lineHeight: 24, fontVariant: ['tabular-nums'] },
  change: { flex: 1, gap: 2 },
  transition: { flexDirection: 'row', alignItems: 'center', gap: 7 },
});
