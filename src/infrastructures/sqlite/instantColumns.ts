import type { Instant } from '../../entities/time';

export const toOptionalInstant = (epochSeconds: number | null, utcOffsetMinutes: number | null): Instant | null =>
  epochSeconds === null || utcOffsetMinutes === null ? null : { epochSeconds, utcOffsetMinutes };

export const toInstantColumns = (instant: Instant | null): [number, number] | [null, null] =>
  instant ? [instant.epochSeconds, instant.utcOffsetMinutes] : [null, null];
