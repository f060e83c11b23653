import { groupItems } from '../../entities/collections';
import type { SectionId } from '../../entities/ids';
import type { Session } from '../../entities/session';
import type { Student } from '../../entities/student';
import type { WriteBatch } from '../../repositories/writeQueue';
import type { Dependencies } from '../dependencies';
import { createHistoryWriter, type HistoryWriterDependencies } from './historyWriter';

export type EnrollmentWriterDependencies = HistoryWriterDependencies & Dependencies<'clock' | 'studentRepository'>;

type Enrollment = {
  sectionId: SectionId;
  newStudents: Student[];
  /** Removed students to revive, with their updated details. */
  returningStudents: Student[];
  /** The section's past sessions, or none if the user declined to excuse them. */
  sessionsToExcuse: Session[];
};

export type EnrollmentWriter = {
  /** Runs inside `enqueueSectionWrite`. A returning student is excused only where they were not a participant. */
  enrollStudents: (batch: WriteBatch, enrollment: Enrollment) => Promise<void>;
};

const NOT_ENROLLED_REASON = 'Not enrolled';

export const createEnrollmentWriter = (dependencies: EnrollmentWriterDependencies): EnrollmentWriter => {
  const { clock, participantRepository, studentRepository } = dependencies;
  const historyWriter = createHistoryWriter(dependencies);

  return {
    enrollStudents: async (batch, { sectionId, newStudents, returningStudents, sessionsToExcuse }) => {
      studentRepository.insertStudents(batch, newStudents);
      for (const student of returningStudents) studentRepository.updateStudent(batch, { ...student, isRemoved: false });
      if (sessionsToExcuse.length === 0) return;

      const at = clock.getCurrentInstant();
      const participations = await participantRepository.listRemovedParticipations(sectionId);
      const participationsBySession = groupItems(participations, ({ sessionId }) => sessionId);
      for (const session of sessionsToExcuse) {
        const participantIds = new Set(participationsBySession.get(session.id)?.map(({ studentId }) => studentId));
        const changes = [...newStudents, ...returningStudents]
          .filter((student) => !participantIds.has(student.id))
          .map((student) => ({ studentId: student.id, from: 'Unmarked', to: 'E' }) as const);
        // A student who is not a participant has no events in the session.
        const history = { session, events: [] };
        historyWriter.recordStatusAction(batch, history, { changes, source: 'Bulk', reason: NOT_ENROLLED_REASON, at });
      }
    },
  };
};
