import type { SqlClient, SqlValue } from '../../clients/sqlClient';
import type { CourseId, LayoutId, SectionId } from '../../entities/ids';
import type { Section } from '../../entities/section';
import type { SectionRepository } from '../../repositories/sectionRepository';
import { querySingleRow } from './statements';

type SectionRow = {
  id: SectionId;
  course_id: CourseId;
  label: string;
  layout_id: LayoutId | null;
  warning_threshold: number;
  lates_per_absence: number;
  meeting_weekdays: string;
  is_viewed_from_desk: number;
};

const toSection = (row: SectionRow): Section => ({
  id: row.id,
  courseId: row.course_id,
  label: row.label,
  layoutId: row.layout_id,
  warningThreshold: row.warning_threshold,
  latesPerAbsence: row.lates_per_absence,
  meetingWeekdays: JSON.parse(row.meeting_weekdays),
  isViewedFromDesk: row.is_viewed_from_desk === 1,
});

const toMutableValues = (section: Section): SqlValue[] => [
  section.label,
  section.layoutId,
  section.warningThreshold,
  section.latesPerAbsence,
  JSON.stringify(section.meetingWeekdays),
  Number(section.isViewedFromDesk),
];

export const createSectionRepository = (sqlClient: SqlClient): SectionRepository => ({
  listSections: async () => (await sqlClient.queryRows<SectionRow>('SELECT * FROM sections')).map(toSection),

  getSection: async (id) =>
    toSection(await querySingleRow<SectionRow>(sqlClient, 'SELECT * FROM sections WHERE id = ?', [id])),

  insertSection: (batch, section) => {
    batch.push({
      sql: `INSERT INTO sections (label, layout_id, warning_threshold, lates_per_absence, meeting_weekdays,
              is_viewed_from_desk, id, course_id) VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
      params: [...toMutableValues(section), section.id, section.courseId],
    });
  },

  updateSection: (batch, section) => {
    batch.push({
      sql: `UPDATE sections SET label = ?, layout_id = ?, warning_threshold = ?, lates_per_absence = ?,
              meeting_weekdays = ?, is_viewed_from_desk = ? WHERE id = ?`,
      params: [...toMutableValues(section), section.id],
    });
  },

  deleteSection: (batch, id) => {
    batch.push({ sql: 'DELETE FROM sections WHERE id = ?', params: [id] });
  },
});
