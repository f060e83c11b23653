import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { getDayOfMonth } from '../../../entities/calendar';
import { groupItems } from '../../../entities/collections';
import type { SessionId } from '../../../entities/ids';
import { formatStatusLetter, STATUS_NAMES } from '../../../entities/status';
import { formatDateWithYear, type LocalDate } from '../../../entities/time';
import type { SessionMark } from '../../../usecases/studentHistoryService';
import { AppText } from '../../components/AppText';
import { MonthCalendar } from '../../components/MonthCalendar';
import { Touchable } from '../../components/Touchable';
import { usePalette } from '../../contexts/PaletteContext';
import { useServices } from '../../contexts/ServicesContext';

type Props = { marks: SessionMark[]; onSelectSession: (sessionId: SessionId) => void };

export const MarkCalendar = ({ marks, onSelectSession }: Props): ReactNode => {
  const { sessionService } = useServices();
  const palette = usePalette();
  const marksByDate = groupItems(marks, ({ session }) => session.date);

  const renderDot = ({ session, status }: SessionMark): ReactNode => {
    const colors = palette.status[status];
    return (
      <View key={session.id} style={[styles.dot, { backgroundColor: colors.fill, borderColor: colors.border }]}>
        <Text maxFontSizeMultiplier={1.2} style={[styles.letter, { color: colors.text }]}>
          {formatStatusLetter(status)}
        </Text>
      </View>
    );
  };

  const renderDay = (date: LocalDate): ReactNode => {
    const dayMarks = marksByDate.get(date) ?? [];
    const [firstMark] = dayMarks;
    const dayNumber = (
      <AppText variant="small" tone={firstMark ? 'text' : 'secondary'}>
        {getDayOfMonth(date)}
      </AppText>
    );
    if (!firstMark) return <View style={styles.day}>{dayNumber}</View>;
    return (
      <Touchable
        accessibilityLabel={[formatDateWithYear(date), ...dayMarks.map(({ status }) => STATUS_NAMES[status])].join(
          ', ',
        )}
        onPress={() => onSelectSession(firstMark.session.id)}
        style={styles.day}
      >
        {dayNumber}
        <View style={styles.dots}>{dayMarks.map(renderDot)}</View>
      </Touchable>
    );
  };

  return <MonthCalendar initialDate={marks.at(-1)?.session.date ?? sessionService.getToday()} renderDay={renderDay} />;
};

const styles = StyleSheet.create({
  day: { minHeight: 46, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'flex-start', paddingTop: 4 },
  dots: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 2 },
  dot: { width: 20, height: 20, alignItems: 'center', justifyContent: 'center', borderRadius: 10, borderWidth: 1 },
  letter: { fontSize: 11, fontWeight: '700' },
});
