import type { ArrivalEvent, MarkEvent, NoteEvent } from '../../../entities/markEvent';
import { STATUS_NAMES } from '../../../entities/status';
import { type ClockFormat, formatTime, formatTimeWithSeconds } from '../../../entities/time';

export type EventDescription = { summary: string; details: string[]; source: string };

const describeNoteEvent = ({ from, to }: NoteEvent): EventDescription => {
  if (from === '') return { summary: 'Note added', details: [`“${to}”`], source: 'Edit' };
  if (to === '') return { summary: 'Note removed', details: [`Was: “${from}”`], source: 'Edit' };
  return { summary: 'Note changed', details: [`“${to}”`, `Was: “${from}”`], source: 'Edit' };
};

const describeArrivalEvent = ({ from, to }: ArrivalEvent, clock: ClockFormat): EventDescription => ({
  summary: `Arrival set to ${formatTime(to, clock)}`,
  details: [`Was: ${from ? formatTimeWithSeconds(from, clock) : 'not set'}`],
  source: 'Edit',
});

export const describeEvent = (event: MarkEvent, clock: ClockFormat): EventDescription => {
  switch (event.kind) {
    case 'Status':
      return {
        summary: `${STATUS_NAMES[event.from]} to ${STATUS_NAMES[event.to]}`,
        details: event.reason ? [`Reason: ${event.reason}`] : [],
        source: event.source,
      };
    case 'Note':
      return describeNoteEvent(event);
    case 'Arrival':
      return describeArrivalEvent(event, clock);
    case 'State':
      return { summary: event.to === 'Closed' ? 'Session ended' : 'Session reopened', details: [], source: '' };
  }
};
