import { isOpenSession, type Session } from './session';
import {
  addDays,
  type ClockFormat,
  formatShortDate,
  formatTime,
  getWeekday,
  type LocalDate,
  type Weekday,
  WEEKDAYS,
} from './time';

/** `sessions` is in chronological order. */
export type Schedule = { meetingWeekdays: Weekday[]; sessions: Session[]; today: LocalDate };

/** Today counts until a session has been held on it. */
const findNextMeetingDate = ({ meetingWeekdays, sessions, today }: Schedule): LocalDate | undefined => {
  const firstOffset = sessions.some((session) => session.date === today) ? 1 : 0;
  const upcomingDates = WEEKDAYS.map((_, index) => addDays(today, firstOffset + index));
  return upcomingDates.find((date) => meetingWeekdays.includes(getWeekday(date)));
};

export const findResumableSession = ({ sessions }: Schedule): Session | undefined =>
  sessions.filter(isOpenSession).pop();

/** Describes the open session, or else the next meeting, or else the last session. */
export const formatSchedule = (schedule: Schedule, clock: ClockFormat): string => {
  const formatDate = (date: LocalDate): string => (date === schedule.today ? 'today' : formatShortDate(date));

  const openSession = findResumableSession(schedule);
  if (openSession?.date === schedule.today) return `session open since ${formatTime(openSession.startedAt, clock)}`;
  if (openSession) return `session open since ${formatDate(openSession.date)}`;

  const nextDate = findNextMeetingDate(schedule);
  if (nextDate) return `next ${formatDate(nextDate)}`;

  const lastSession = schedule.sessions.at(-1);
  return lastSession ? `last session ${formatDate(lastSession.date)}` : 'no sessions yet';
};
