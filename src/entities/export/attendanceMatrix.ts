import { groupItems } from '../collections';
import type { StudentId } from '../ids';
import type { Session } from '../session';
import type { StudentStanding } from '../standing';
import { MARKED_STATUSES, type MarkedStatus } from '../status';
import { formatStudentName } from '../student';
import { formatTime } from '../time';

/** Unmarked students have no entry in `statuses`. */
export type MatrixColumn = { session: Session; statuses: Map<StudentId, MarkedStatus> };

/** Returns the header row and one row per student. */
export const buildAttendanceMatrix = (standings: StudentStanding[], columns: MatrixColumn[]): (string | number)[][] => {
  const columnsByDate = groupItems(columns, ({ session }) => session.date);
  const sessionHeaders = columns.map(({ session: { date, startedAt } }) =>
    columnsByDate.get(date)?.length === 1 ? date : `${date} ${formatTime(startedAt, 24)}`,
  );
  const studentRows = standings.map(({ student, totals, effectiveAbsences }) => [
    student.studentNumber,
    formatStudentName(student),
    ...columns.map(({ statuses }) => statuses.get(student.id) ?? ''),
    ...MARKED_STATUSES.map((status) => totals[status]),
    effectiveAbsences,
  ]);
  return [['ID', 'Name', ...sessionHeaders, ...MARKED_STATUSES, 'Effective absences'], ...studentRows];
};
