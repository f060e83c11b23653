import type { LayoutId, SectionId, SessionId } from './ids';
import { type ClockFormat, formatFullDate, formatTime, type Instant, type LocalDate } from './time';

export type SessionState = 'Open' | 'Closed';

export type Session = {
  id: SessionId;
  sectionId: SectionId;
  date: LocalDate;
  startedAt: Instant;
  endedAt: Instant | null;
  state: SessionState;
  /** True once the session has its own copy of the room, seating and roster. Until then it uses the section's. */
  hasSnapshot: boolean;
  /** The room of the snapshot. Null without a snapshot, or if no room had been drawn. */
  layoutId: LayoutId | null;
};

export const isOpenSession = (session: Session): boolean => session.state === 'Open';

/** A past session no longer follows changes to its section's room, seating or roster. */
export const isPastSession = (session: Session, today: LocalDate): boolean =>
  session.hasSnapshot || session.date < today;

/** "Tue 12 Jan 2027 · 09:00" */
export const formatSessionStart = (session: Session, clock: ClockFormat): string =>
  `${formatFullDate(session.date)} · ${formatTime(session.startedAt, clock)}`;
