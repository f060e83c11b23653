import moment from 'moment';

import type { Clock } from '../../clients/clock';
import { type Instant, LOCAL_DATE_PATTERN } from '../../entities/time';

const toInstant = (date: Date): Instant => ({
  epochSeconds: Math.floor(date.getTime() / 1000),
  // Subtraction instead of negation avoids -0 in UTC.
  utcOffsetMinutes: 0 - date.getTimezoneOffset(),
});

export const createSystemClock = (): Clock => ({
  getCurrentInstant: () => toInstant(new Date()),
  resolveLocalTime: (date, minuteOfDay) => {
    const time = { hour: Math.floor(minuteOfDay / 60), minute: minuteOfDay % 60 };
    return toInstant(moment(date, LOCAL_DATE_PATTERN).set(time).toDate());
  },
});
