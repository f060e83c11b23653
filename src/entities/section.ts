import { z } from 'zod';

import type { Course } from './course';
import type { CourseId, LayoutId, SectionId } from './ids';
import type { AbsenceRules } from './standing';
import { createTextSchema } from './text';
import { WEEKDAYS } from './time';

export const sectionInputSchema = z.object({
  label: createTextSchema(60, 'Enter the section name'),
  meetingWeekdays: z.array(z.literal(WEEKDAYS)),
});

export type SectionInput = z.infer<typeof sectionInputSchema>;

export type Section = SectionInput &
  AbsenceRules & {
    id: SectionId;
    courseId: CourseId;
    /** Null until a room is drawn. */
    layoutId: LayoutId | null;
    isViewedFromDesk: boolean;
  };

export type CourseSection = { course: Course; section: Section };

/** "BIO 201 · Lab A" */
export const formatSectionTitle = ({ course, section }: CourseSection): string =>
  `${course.code || course.name} · ${section.label}`;
