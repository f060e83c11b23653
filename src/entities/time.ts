import moment, { type Moment } from 'moment';

/** A UTC time with the UTC offset in force when it was recorded. It is always displayed at that offset. */
export type Instant = { epochSeconds: number; utcOffsetMinutes: number };

/** A calendar date as `YYYY-MM-DD`, without a time zone. Sorts chronologically as text. */
export type LocalDate = string;

/** 0 is Sunday and 6 is Saturday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export type ClockFormat = 12 | 24;

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;
export const SECONDS_PER_HOUR = 3600;
export const LOCAL_DATE_PATTERN = 'YYYY-MM-DD';

// Both conversions use UTC mode, so the device's current time zone never affects a result.
const toWallClock = (instant: Instant): Moment =>
  moment.utc((instant.epochSeconds + instant.utcOffsetMinutes * 60) * 1000);

export const parseLocalDate = (date: LocalDate): Moment => moment.utc(date, LOCAL_DATE_PATTERN, true);

export const getLocalDate = (instant: Instant): LocalDate => toWallClock(instant).format(LOCAL_DATE_PATTERN);

export const addDays = (date: LocalDate, dayCount: number): LocalDate =>
  parseLocalDate(date).add(dayCount, 'days').format(LOCAL_DATE_PATTERN);

export const getWeekday = (date: LocalDate): Weekday => parseLocalDate(date).day() as Weekday;

export const listWeekdays = (weekStart: Weekday): Weekday[] => [
  ...WEEKDAYS.slice(weekStart),
  ...WEEKDAYS.slice(0, weekStart),
];

/** "Monday" */
export const formatWeekday = (weekday: Weekday): string => moment.weekdays(weekday);

/** "Tue 12 Jan" */
export const formatShortDate = (date: LocalDate): string => parseLocalDate(date).format('ddd D MMM');

/** "Tue 12 Jan 2027" */
export const formatFullDate = (date: LocalDate): string => parseLocalDate(date).format('ddd D MMM YYYY');

/** "09:05" or "9:05 AM" */
export const formatTime = (instant: Instant, clock: ClockFormat): string =>
  toWallClock(instant).format(clock === 24 ? 'HH:mm' : 'h:mm A');

/** "09:05:07" or "09:05:07 AM" */
export const formatTimeWithSeconds = (instant: Instant, clock: ClockFormat): string =>
  toWallClock(instant).format(clock === 24 ? 'HH:mm:ss' : 'hh:mm:ss A');

/** Returns the instant of `minuteOfDay` on `date` at a fixed `utcOffsetMinutes`. */
export const createInstant = (date: LocalDate, minuteOfDay: number, utcOffsetMinutes: number): Instant => ({
  epochSeconds: parseLocalDate(date).unix() + (minuteOfDay - utcOffsetMinutes) * 60,
  utcOffsetMinutes,
});

export const getMinuteOfDay = (instant: Instant): number => {
  const wallClock = toWallClock(instant);
  return wallClock.hour() * 60 + wallClock.minute();
};

/** "12 Jan 2027" */
export const formatDateWithYear = (date: LocalDate): string => parseLocalDate(date).format('D MMM YYYY');

/** `isoText` must include its UTC offset, as in `2027-01-12T09:00:00+01:00`. */
export const parseInstant = (isoText: string): Instant => {
  const time = moment.parseZone(isoText);
  return { epochSeconds: time.unix(), utcOffsetMinutes: time.utcOffset() };
};
