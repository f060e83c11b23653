import { splitIntoChunks } from './collections';
import { addDays, LOCAL_DATE_PATTERN, type LocalDate, parseLocalDate, type Weekday, WEEKDAYS } from './time';

const DAYS_PER_WEEK = WEEKDAYS.length;

export const addMonths = (date: LocalDate, monthCount: number): LocalDate =>
  parseLocalDate(date).add(monthCount, 'months').format(LOCAL_DATE_PATTERN);

/** "January 2027" */
export const formatMonth = (date: LocalDate): string => parseLocalDate(date).format('MMMM YYYY');

export const getDayOfMonth = (date: LocalDate): number => parseLocalDate(date).date();

/** Returns the month of `date` as rows of seven days starting on `weekStart`. Days of other months are null. */
export const listMonthWeeks = (date: LocalDate, weekStart: Weekday): (LocalDate | null)[][] => {
  const firstDay = parseLocalDate(date).startOf('month');
  const firstDate = firstDay.format(LOCAL_DATE_PATTERN);
  const dayCount = firstDay.daysInMonth();
  const leadingCount = (firstDay.day() - weekStart + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingCount + dayCount) / DAYS_PER_WEEK);
  const days = Array.from({ length: weekCount * DAYS_PER_WEEK }, (_, index) => {
    const dayIndex = index - leadingCount;
    return dayIndex >= 0 && dayIndex < dayCount ? addDays(firstDate, dayIndex) : null;
  });
  return splitIntoChunks(days, DAYS_PER_WEEK);
};
