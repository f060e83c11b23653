import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { getDayOfMonth } from '../../../../entities/calendar';
import type { SectionId } from '../../../../entities/ids';
import type { Session } from '../../../../entities/session';
import { addDays, formatFullDate, getMinuteOfDay, type LocalDate } from '../../../../entities/time';
import { timeInputSchema, toTimeInput } from '../../../../entities/timeInput';
import { AppText } from '../../../components/AppText';
import { FormTimeField } from '../../../components/FormTimeField';
import { GroupHeading } from '../../../components/GroupHeading';
import { MonthCalendar } from '../../../components/MonthCalendar';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { Touchable } from '../../../components/Touchable';
import { usePalette } from '../../../contexts/PaletteContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useStackNavigation } from '../../../navigation/routes';
import { useSettings } from '../../../queries/useSettings';

/** `latestSession` supplies the initial start time. */
type Props = { sectionId: SectionId; latestSession?: Session; onClose: () => void };

const DEFAULT_START_MINUTE = 9 * 60;
const formSchema = z.object({ date: z.string(), time: timeInputSchema });

export const PastSessionSheet = ({ sectionId, latestSession, onClose }: Props): ReactNode => {
  const { sessionService } = useServices();
  const navigation = useStackNavigation();
  const palette = usePalette();
  const { clock } = useSettings();
  const today = sessionService.getToday();
  const startMinute = latestSession ? getMinuteOfDay(latestSession.startedAt) : DEFAULT_START_MINUTE;
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { date: addDays(today, -1), time: toTimeInput(startMinute, clock) },
  });
  const { field: dateField } = useController({ control: form.control, name: 'date' });

  const addSession = async ({ date, time }: z.output<typeof formSchema>): Promise<void> =>
    navigation.navigate('Session', { sessionId: await sessionService.addPastSession(sectionId, date, time) });

  const renderDay = (date: LocalDate): ReactNode => {
    const isSelected = date === dateField.value;
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        accessibilityLabel={formatFullDate(date)}
        disabled={date > today}
        onPress={() => dateField.onChange(date)}
        style={[styles.day, isSelected && { backgroundColor: palette.accent }]}
      >
        <AppText tone={isSelected ? 'onAccent' : 'text'}>{getDayOfMonth(date)}</AppText>
      </Touchable>
    );
  };

  return (
    <FormSheet title="Add a past session" form={form} onSubmit={addSession} onClose={onClose}>
      <MonthCalendar initialDate={dateField.value} renderDay={renderDay} />
      <GroupHeading title="Start time" />
      <FormTimeField control={form.control} name="time" />
    </FormSheet>
  );
};

const styles = StyleSheet.create({ day: { alignItems: 'center', borderRadius: 22 } });
