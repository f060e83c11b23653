import type { Clock } from '../../src/clients/clock';
import { createInstant, type Instant } from '../../src/entities/time';

export type ManualClock = Clock & { setInstant: (instant: Instant) => void; advanceSeconds: (seconds: number) => void };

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
