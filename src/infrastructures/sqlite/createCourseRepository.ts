import type { SqlClient } from '../../clients/sqlClient';
import type { Course } from '../../entities/course';
import type { CourseId } from '../../entities/ids';
import type { CourseRepository } from '../../repositories/courseRepository';
import { querySingleRow } from './statements';

type CourseRow = { id: CourseId; name: string; code: string; term: string; created_at: number; created_offset: number };

const toCourse = (row: CourseRow): Course => ({
  id: row.id,
  name: row.name,
  code: row.code,
  term: row.term,
  createdAt: { epochSeconds: row.created_at, utcOffsetMinutes: row.created_offset },
});

export const createCourseRepository = (sqlClient: SqlClient): CourseRepository => ({
  listCourses: async () => {
    const rows = await sqlClient.queryRows<CourseRow>('SELECT * FROM courses ORDER BY created_at DESC, name');
    return rows.map(toCourse);
  },

  getCourse: async (id) =>
    toCourse(await querySingleRow<CourseRow>(sqlClient, 'SELECT * FROM courses WHERE id = ?', [id])),

  insertCourse: (batch, { id, name, code, term, createdAt }) => {
    batch.push({
      sql: 'INSERT INTO courses (id, name, code, term, created_at, created_offset) VALUES (?, ?, ?, ?, ?, ?)',
      params: [id, name, code, term, createdAt.epochSeconds, createdAt.utcOffsetMinutes],
    });
  },

  updateCourse: (batch, id, { name, code, term }) => {
    batch.push({ sql: 'UPDATE courses SET name = ?, code = ?, term = ? WHERE id = ?', params: [name, code, term, id] });
  },

  deleteCourse: (batch, id) => {
    batch.push({ sql: 'DELETE FROM courses WHERE id = ?', params: [id] });
  },
});
