import type { StudentId } from '../entities/ids';
import type { MarkState } from '../entities/mark';
import type { Session } from '../entities/session';
import type { StudentStanding } from '../entities/standing';
import type { Dependencies } from './dependencies';

export type SessionMark = MarkState & { session: Session };

/** `marks` has one item per session of the student's section, in chronological order. */
export type StudentHistory = { standing: StudentStanding; marks: SessionMark[] };

export type StudentHistoryService = { getStudentHistory: (studentId: StudentId) => Promise<StudentHistory> };

const NO_MARK: MarkState = { status: 'Unmarked', arrivalTime: null, note: '' };

export const createStudentHistoryService = ({
  markRepository,
  sessionRepository,
  standingService,
  studentRepository,
}: Dependencies<
  'markRepository' | 'sessionRepository' | 'standingService' | 'studentRepository'
>): StudentHistoryService => ({
  getStudentHistory: async (studentId) => {
    const { sectionId } = await studentRepository.getStudent(studentId);
    const [{ standings }, sessions, marksBySession] = await Promise.all([
      standingService.getSectionStandings(sectionId),
      sessionRepository.listSessions(sectionId),
      markRepository.listStudentMarks(studentId),
    ]);
    const standing = standings.find(({ student }) => student.id === studentId);
    if (!standing) throw new Error(`studentId ${studentId} has no standing in section ${sectionId}`);
    return {
      standing,
      marks: sessions.map((session) => ({ session, ...(marksBySession.get(session.id) ?? NO_MARK) })),
    };
  },
});
