import type { SqlClient, SqlValue } from '../../clients/sqlClient';
import { splitIntoChunks } from '../../entities/collections';
import type { Student } from '../../entities/student';
import type { StudentRepository } from '../../repositories/studentRepository';
import { buildInsertStatements, buildPlaceholders, MAX_VARIABLE_COUNT, querySingleRow } from './statements';
import { type StudentRow, toStudent } from './studentRow';

const toMutableValues = (student: Student): SqlValue[] => [
  student.fullName,
  student.studentNumber,
  student.email,
  student.seatNo,
  Number(student.isRemoved),
];

export const createStudentRepository = (sqlClient: SqlClient): StudentRepository => ({
  listStudents: async (sectionId) => {
    const rows = await sqlClient.queryRows<StudentRow>('SELECT * FROM students WHERE section_id = ?', [sectionId]);
    return rows.map(toStudent);
  },

  countStudents: async (sectionId) => {
    const sql = 'SELECT COUNT(*) AS student_count FROM students WHERE section_id = ? AND is_removed = 0';
    return (await querySingleRow<{ student_count: number }>(sqlClient, sql, [sectionId])).student_count;
  },

  getStudent: async (id) =>
    toStudent(await querySingleRow<StudentRow>(sqlClient, 'SELECT * FROM students WHERE id = ?', [id])),

  insertStudents: (batch, students) => {
    const columns = ['full_name', 'student_number', 'email', 'seat_no', 'is_removed', 'id', 'section_id'];
    const rows = students.map((student) => [...toMutableValues(student), student.id, student.sectionId]);
    batch.push(...buildInsertStatements('INSERT INTO students', columns, rows));
  },

  updateStudent: (batch, student) => {
    batch.push({
      sql: 'UPDATE students SET full_name = ?, student_number = ?, email = ?, seat_no = ?, is_removed = ? WHERE id = ?',
      params: [...toMutableValues(student), student.id],
    });
  },

  assignSeats: (batch, assignments) => {
    // The unique seat index is checked per row, so a swap must clear both seats before it sets either.
    for (const chunk of splitIntoChunks(assignments, MAX_VARIABLE_COUNT)) {
      batch.push({
        sql: `UPDATE students SET seat_no = NULL WHERE id IN ${buildPlaceholders(chunk.length)}`,
        params: chunk.map(({ studentId }) => studentId),
      });
    }
    for (const { studentId, seatNo } of assignments) {
      if (seatNo === null) continue;
      batch.push({ sql: 'UPDATE students SET seat_no = ? WHERE id = ?', params: [seatNo, studentId] });
    }
  },
});
