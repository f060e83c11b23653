import type { SectionId } from '../entities/ids';
import type { CourseSection } from '../entities/section';
import { isOpenSession, type Session } from '../entities/session';
import { computeStanding, type StatusTotals, type StudentStanding } from '../entities/standing';
import { compareStudents } from '../entities/student';
import type { Repositories } from '../repositories';

export type SectionStandings = CourseSection & {
  closedSessions: Session[];
  /** Excluded from `standings`. */
  openSessions: Session[];
  /** Alphabetical. Includes removed students. */
  standings: StudentStanding[];
};

export type StandingService = {
  /** The one source of totals for the dashboard, the CSV and notices. Callable inside a write queue task. */
  getSectionStandings: (sectionId: SectionId) => Promise<SectionStandings>;
};

const ZERO_TOTALS: StatusTotals = { P: 0, A: 0, L: 0, E: 0 };

export const createStandingService = ({
  courseRepository,
  markRepository,
  sectionRepository,
  sessionRepository,
  studentRepository,
}: Repositories): StandingService => ({
  getSectionStandings: async (sectionId) => {
    const section = await sectionRepository.getSection(sectionId);
    const [course, sessions, students, totalsByStudent] = await Promise.all([
      courseRepository.getCourse(section.courseId),
      sessionRepository.listSessions(sectionId),
      studentRepository.listStudents(sectionId),
      markRepository.countClosedMarksByStudent(sectionId),
    ]);
    const closedSessions = sessions.filter((session) => !isOpenSession(session));
    const standings = students.sort(compareStudents).map((student) => ({
      student,
      ...computeStanding(totalsByStudent.get(student.id) ?? ZERO_TOTALS, closedSessions.length, section),
    }));
    return { course, section, closedSessions, openSessions: sessions.filter(isOpenSession), standings };
  },
});
