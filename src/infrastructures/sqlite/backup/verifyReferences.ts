import { groupItems } from '../../../entities/collections';
import { listSeats } from '../../../entities/layout';
import { layoutSchema } from '../../../entities/layoutSchema';
import { getStudentNumberKey } from '../../../entities/student';
import { assertUnique, assertValid } from './assertions';
import type { Tables } from './tableSchemas';

/** Checks that the ids are unique, and returns a lookup that throws on a dangling reference. */
const indexById = <Row extends { id: string }>(rows: Row[], tableName: string): ((id: string) => Row) => {
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  assertValid(rowsById.size === rows.length, `${tableName}.id must be unique`);
  return (id) => {
    const row = rowsById.get(id);
    if (!row) throw new Error(`Invalid backup: ${tableName} has no row with id ${id}`);
    return row;
  };
};

export const verifyReferences = (tables: Tables): void => {
  const layouts = tables.layouts.map(({ id, row_count: rows, column_count: cols, cells }) => {
    const seats = listSeats(layoutSchema.parse({ rows, cols, cells: JSON.parse(cells) }));
    return { id, seatNos: new Set(seats.map((seat) => seat.seatNo)) };
  });
  const requireLayout = indexById(layouts, 'layouts');
  const requireCourse = indexById(tables.courses, 'courses');
  const requireSection = indexById(tables.sections, 'sections');
  const requireStudent = indexById(tables.students, 'students');
  const requireSession = indexById(tables.sessions, 'sessions');
  const requireTemplate = indexById(tables.email_templates, 'email_templates');

  const verifySeating = (occupants: { seat_no: string | null }[], layoutId: string | null): void => {
    const layoutSeatNos = layoutId === null ? new Set<string>() : requireLayout(layoutId).seatNos;
    const seatNos = occupants.flatMap((occupant) => occupant.seat_no ?? []);
    assertUnique(seatNos, 'seat_no');
    assertValid(
      seatNos.every((seatNo) => layoutSeatNos.has(seatNo)),
      'seat_no must exist in the layout',
    );
  };

  const studentsBySection = groupItems(tables.students, (student) => requireSection(student.section_id));
  for (const section of tables.sections) {
    const students = studentsBySection.get(section) ?? [];
    requireCourse(section.course_id);
    assertUnique(
      students.map((student) => getStudentNumberKey(student.student_number)),
      'student_number',
    );
    verifySeating(students, section.layout_id);
  }

  const membersBySession = groupItems(tables.session_members, (member) => requireSession(member.session_id));
  for (const session of tables.sessions) {
    const members = membersBySession.get(session) ?? [];
    const isLive = session.state === 'Open' && members.length === 0 && session.layout_id === null;
    requireSection(session.section_id);
    assertValid(session.has_snapshot === 1 || isLive, 'a session without a snapshot must be open and have no members');
    assertUnique(
      members.map((member) => member.student_id),
      'session_members.student_id',
    );
    verifySeating(members, session.layout_id);
  }

  for (const rows of [tables.session_members, tables.marks, tables.mark_events]) {
    for (const { session_id: sessionId, student_id: studentId } of rows) {
      const sectionId = requireSession(sessionId).section_id;
      assertValid(
        studentId === null || requireStudent(studentId).section_id === sectionId,
        'student_id must belong to the section of session_id',
      );
    }
  }

  for (const log of tables.email_logs) {
    requireStudent(log.student_id);
    if (log.template_id !== null) requireTemplate(log.template_id);
  }
  for (const rows of [tables.mark_events, tables.email_logs]) {
    assertUnique(
      rows.map((row) => row.id),
      'id',
    );
    assertValid(
      rows.every((row, index) => row.seq > (rows[index - 1]?.seq ?? 0)),
      'seq must increase',
    );
  }
  assertUnique(
    tables.import_mappings.map((mapping) => mapping.header_signature),
    'header_signature',
  );
};
