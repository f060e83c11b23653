import type { Layout } from './layout';
import type { StatusEvent } from './markEvent';
import type { CourseSection } from './section';
import type { Session } from './session';
import { createStatusCounts, type Status, type StatusCounts } from './status';
import { compareStudents, type Student } from './student';

/** A student as part of one session: `seatNo` is their seat in that session. */
export type Participant = Student & { status: Status };

export type Chart = CourseSection & {
  session: Session;
  layout: Layout | null;
  participants: Participant[];
  /** The events of the latest tap, edit, bulk action or undo. Empty after End or Reopen. */
  lastAction: StatusEvent[];
};

/** Removed students stay on past charts but are excluded from bulk actions and from the unmarked count. */
export const isAwaitingMark = ({ status, isRemoved }: Participant): boolean => status === 'Unmarked' && !isRemoved;

export const isCounted = (participant: Participant): boolean =>
  participant.status !== 'Unmarked' || isAwaitingMark(participant);

export const countStatuses = (participants: readonly Participant[]): StatusCounts => {
  const counts = createStatusCounts();
  for (const participant of participants.filter(isCounted)) counts[participant.status] += 1;
  return counts;
};

/** The participants shown in the tray under the chart, in alphabetical order. */
export const listUnseatedParticipants = (participants: readonly Participant[]): Participant[] =>
  participants.filter((participant) => participant.seatNo === null).sort(compareStudents);
