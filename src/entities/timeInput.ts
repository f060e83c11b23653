import { z } from 'zod';

import type { ClockFormat } from './time';

export const MERIDIEMS = ['AM', 'PM'] as const;

/** A time of day as typed. `meridiem` is null on a 24-hour clock. */
export type TimeInput = { hour: string; minute: string; meridiem: (typeof MERIDIEMS)[number] | null };

const isInRange = (digits: string, min: number, max: number): boolean =>
  /^\d{1,2}$/.test(digits) && Number(digits) >= min && Number(digits) <= max;

/** Parses a `TimeInput` into the minute of the day. */
export const timeInputSchema = z
  .object({ hour: z.string(), minute: z.string(), meridiem: z.enum(MERIDIEMS).nullable() })
  .refine(({ hour, meridiem }) => meridiem !== null || isInRange(hour, 0, 23), 'Enter an hour from 0 to 23')
  .refine(({ hour, meridiem }) => meridiem === null || isInRange(hour, 1, 12), 'Enter an hour from 1 to 12')
  .refine(({ minute }) => isInRange(minute, 0, 59), 'Enter minutes from 0 to 59')
  .transform(({ hour, minute, meridiem }) => {
    const hourOfDay = meridiem === null ? Number(hour) : (Number(hour) % 12) + (meridiem === 'PM' ? 12 : 0);
    return hourOfDay * 60 + Number(minute);
  });

export const toTimeInput = (minuteOfDay: number, clock: ClockFormat): TimeInput => {
  const hourOfDay = Math.floor(minuteOfDay / 60);
  const minute = String(minuteOfDay % 60).padStart(2, '0');
  if (clock === 24) return { hour: String(hourOfDay).padStart(2, '0'), minute, meridiem: null };
  return { hour: String(hourOfDay % 12 || 12), minute, meridiem: hourOfDay < 12 ? 'AM' : 'PM' };
};
