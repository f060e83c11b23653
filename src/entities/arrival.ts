import type { MarkEvent, StatusEvent } from './markEvent';
import type { Status } from './status';
import { addDays, createInstant, getLocalDate, type Instant, SECONDS_PER_HOUR } from './time';

const TRANSIENT_MARK_SECONDS = 5;
const ARRIVAL_WINDOW_SECONDS = 12 * SECONDS_PER_HOUR;

export const isAttending = (status: Status): boolean => status === 'P' || status === 'L';

/** Returns the status events without undo events and the events that they revert. */
const listEffectiveStatusEvents = (events: readonly MarkEvent[]): StatusEvent[] => {
  const effectiveEvents: StatusEvent[] = [];
  for (const event of events) {
    if (event.kind !== 'Status') continue;
    if (event.isUndo) effectiveEvents.pop();
    else effectiveEvents.push(event);
  }
  return effectiveEvents;
};

/** A mark is transient if the tap cycle only passed through it, or if it was a bulk mark that was later corrected. */
const isTransientMark = (event: StatusEvent, nextEvent: StatusEvent | undefined): boolean => {
  if (!nextEvent) return false;
  if (event.source === 'Bulk') return true;
  const elapsedSeconds = Math.abs(nextEvent.at.epochSeconds - event.at.epochSeconds);
  return nextEvent.source === 'Tap' && elapsedSeconds <= TRANSIENT_MARK_SECONDS;
};

/** Returns the time of the first Present or Late mark that counts, given one student's `events` in one session. */
export const findAutomaticArrival = (events: readonly MarkEvent[], sessionStart: Instant): Instant | null => {
  const statusEvents = listEffectiveStatusEvents(events);
  const arrivalEvent = statusEvents.find(
    (event, index) =>
      isAttending(event.to) &&
      !isTransientMark(event, statusEvents[index + 1]) &&
      event.at.epochSeconds - sessionStart.epochSeconds <= ARRIVAL_WINDOW_SECONDS,
  );
  return arrivalEvent?.at ?? null;
};

export const findTypedArrival = (events: readonly MarkEvent[]): Instant | null =>
  events.filter((event) => event.kind === 'Arrival').pop()?.to ?? null;

/** Resolves a typed `minuteOfDay` on the session's date, or on the next date if the session crossed midnight. */
export const resolveTypedArrival = (minuteOfDay: number, sessionStart: Instant): Instant => {
  const date = getLocalDate(sessionStart);
  const sameDayArrival = createInstant(date, minuteOfDay, sessionStart.utcOffsetMinutes);
  const isAfterMidnight = sessionStart.epochSeconds - sameDayArrival.epochSeconds > ARRIVAL_WINDOW_SECONDS;
  return isAfterMidnight ? createInstant(addDays(date, 1), minuteOfDay, sessionStart.utcOffsetMinutes) : sameDayArrival;
};
