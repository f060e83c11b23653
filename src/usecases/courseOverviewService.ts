import { groupItems } from '../entities/collections';
import type { Course } from '../entities/course';
import type { Schedule } from '../entities/schedule';
import type { Section } from '../entities/section';
import { compareText } from '../entities/text';
import { getLocalDate } from '../entities/time';
import type { Dependencies } from './dependencies';

export type SectionOverview = { section: Section; studentCount: number; schedule: Schedule };
export type CourseOverview = { course: Course; sections: SectionOverview[] };

export type CourseOverviewService = {
  /** Newest course first, with its sections ordered by label. */
  listCourseOverviews: () => Promise<CourseOverview[]>;
};

export const createCourseOverviewService = ({
  clock,
  courseRepository,
  sectionRepository,
  sessionRepository,
  studentRepository,
  writeQueue,
}: Dependencies<
  'clock' | 'courseRepository' | 'sectionRepository' | 'sessionRepository' | 'studentRepository' | 'writeQueue'
>): CourseOverviewService => {
  const getSectionOverview = async (section: Section): Promise<SectionOverview> => ({
    section,
    studentCount: await studentRepository.countStudents(section.id),
    schedule: {
      meetingWeekdays: section.meetingWeekdays,
      sessions: await sessionRepository.listSessions(section.id),
      today: getLocalDate(clock.getCurrentInstant()),
    },
  });

  return {
    listCourseOverviews: () =>
      writeQueue.enqueueRead(async () => {
        const sections = await sectionRepository.listSections();
        sections.sort((left, right) => compareText(left.label, right.label));
        const overviews = await Promise.all(sections.map(getSectionOverview));
        const overviewsByCourse = groupItems(overviews, ({ section }) => section.courseId);
        const courses = await courseRepository.listCourses();
        return courses.map((course) => ({ course, sections: overviewsByCourse.get(course.id) ?? [] }));
      }),
  };
};
