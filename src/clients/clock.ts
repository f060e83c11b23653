import type { Instant, LocalDate } from '../entities/time';

export type Clock = {
  getCurrentInstant: () => Instant;
  /** Resolves a wall-clock time in the device's time zone, with the UTC offset in force on `date`. */
  resolveLocalTime: (date: LocalDate, minuteOfDay: number) => Instant;
};
