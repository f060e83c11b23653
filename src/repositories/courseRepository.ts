import type { Course, CourseInput } from '../entities/course';
import type { CourseId } from '../entities/ids';
import type { WriteBatch } from './writeQueue';

export type CourseRepository = {
  /** Newest first. */
  listCourses: () => Promise<Course[]>;
  getCourse: (id: CourseId) => Promise<Course>;
  insertCourse: (batch: WriteBatch, course: Course) => void;
  updateCourse: (batch: WriteBatch, id: CourseId, input: CourseInput) => void;
  /** Cascades to the course's sections. */
  deleteCourse: (batch: WriteBatch, id: CourseId) => void;
};
