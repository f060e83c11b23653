import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { addMonths, formatMonth, listMonthWeeks } from '../../entities/calendar';
import { formatWeekday, listWeekdays, type LocalDate } from '../../entities/time';
import { useSettings } from '../queries/useSettings';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

type Props = { initialDate: LocalDate; renderDay: (date: LocalDate) => ReactNode };

export const MonthCalendar = ({ initialDate, renderDay }: Props): ReactNode => {
  const { weekStart } = useSettings();
  const [visibleDate, setVisibleDate] = useState(initialDate);
  return (
    <View style={styles.calendar}>
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeft}
          accessibilityLabel="Previous month"
          onPress={() => setVisibleDate(addMonths(visibleDate, -1))}
        />
        <AppText role="heading" variant="heading" style={styles.label}>
          {formatMonth(visibleDate)}
        </AppText>
        <IconButton
          icon={ChevronRight}
          accessibilityLabel="Next month"
          onPress={() => setVisibleDate(addMonths(visibleDate, 1))}
        />
      </View>
      <View style={styles.row}>
        {listWeekdays(weekStart).map((weekday) => (
          <AppText key={weekday} variant="caption" tone="secondary" numberOfLines={1} style={styles.label}>
            {formatWeekday(weekday).slice(0, 3)}
          </AppText>
        ))}
      </View>
      {listMonthWeeks(visibleDate, weekStart).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.row}>
          {week.map((date, dayIndex) => (
            <View key={dayIndex} style={styles.day}>
              {date && renderDay(date)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  calendar: { paddingHorizontal: 6, paddingTop: 4 },
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1, textAlign: 'center' },
  day: { flex: 1, alignItems: 'center' },
});
