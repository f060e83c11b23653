import moment from 'moment';

import type { Clock } from '../../src/clients/clock';
import { createInstant, type Instant } from '../../src/entities/time';

export type ManualClock = Clock & { setInstant: (instant: Instant) => void; advanceSeconds: (seconds: number) => void };

/** `isoText` must include its UTC offset, as in `2027-01-12T09:00:00+01:00`. */
export const parseInstant = (isoText: string): Instant => {
  const time = moment.parseZone(isoText);
  return { epochSeconds: time.unix(), utcOffsetMinutes: time.utcOffset() };
};

export const createManualClock = (initialInstant: Instant): ManualClock => {
  let now = initialInstant;
  return {
    getCurrentInstant: () => now,
    resolveLocalTime: (date, minuteOfDay) => createInstant(date, minuteOfDay, now.utcOffsetMinutes),
    setInstant: (instant) => {
      now = instant;
    },
    advanceSeconds: (seconds) => {
      now = { ...now, epochSeconds: now.epochSeconds + seconds };
    },
  };
};
