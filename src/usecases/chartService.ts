import { type Chart, isAwaitingMark, type Participant } from '../entities/chart';
import type { SessionId } from '../entities/ids';
import { type MarkState, replayEvents } from '../entities/mark';
import type { MarkEvent } from '../entities/markEvent';
import type { Session } from '../entities/session';
import type { Student } from '../entities/student';
import type { Repositories } from '../repositories';
import type { MarkKey } from './attendanceService';

/** `student.seatNo` is the seat in `session`. `events` includes the session's End and Reopen events. */
export type MarkDetail = { session: Session; student: Student; mark: MarkState; events: MarkEvent[] };

export type SessionLog = { session: Session; participants: Participant[]; events: MarkEvent[] };

/** Read models of one session. */
export type ChartService = {
  getChart: (sessionId: SessionId) => Promise<Chart>;
  countUnmarked: (sessionId: SessionId) => Promise<number>;
  getMarkDetail: (key: MarkKey) => Promise<MarkDetail>;
  getSessionLog: (sessionId: SessionId) => Promise<SessionLog>;
};

export const createChartService = ({
  courseRepository,
  layoutRepository,
  markEventRepository,
  participantRepository,
  sectionRepository,
  sessionRepository,
  studentRepository,
  writeQueue,
}: Repositories): ChartService => ({
  getChart: (sessionId) =>
    writeQueue.enqueueRead(async () => {
      const session = await sessionRepository.getSession(sessionId);
      const section = await sectionRepository.getSection(session.sectionId);
      const [course, layout, participants, lastAction] = await Promise.all([
        courseRepository.getCourse(section.courseId),
        layoutRepository.findLayout(session.hasSnapshot ? session.layoutId : section.layoutId),
        participantRepository.listParticipants(sessionId),
        markEventRepository.listLastActionEvents(sessionId),
      ]);
      return { course, section, session, layout, participants, lastAction };
    }),

  countUnmarked: (sessionId) =>
    writeQueue.enqueueRead(async () => {
      const participants = await participantRepository.listParticipants(sessionId);
      return participants.filter(isAwaitingMark).length;
    }),

  getMarkDetail: ({ sessionId, studentId }) =>
    writeQueue.enqueueRead(async () => {
      const [session, participant, events] = await Promise.all([
        sessionRepository.getSession(sessionId),
        participantRepository.findParticipant(sessionId, studentId),
        markEventRepository.listStudentEvents(sessionId, studentId),
      ]);
      const student = participant ?? { ...(await studentRepository.getStudent(studentId)), seatNo: null };
      return { session, student, events, mark: replayEvents(events, session.startedAt) };
    }),

  getSessionLog: (sessionId) =>
    writeQueue.enqueueRead(async () => ({
      session: await sessionRepository.getSession(sessionId),
      participants: await participantRepository.listParticipants(sessionId),
      events: await markEventRepository.listSessionEvents(sessionId),
    })),
});
