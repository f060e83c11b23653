import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';

import type { SessionId } from '../../entities/ids';
import type { Student } from '../../entities/student';
import { useServices } from '../contexts/ServicesContext';
import type { ChartCache } from './createChartCache';
import { getChartQueryKey } from './useChart';

type SeatTap = {
  /** Never rejects. The seat changes only after the commit. */
  tapSeat: (student: Student) => Promise<void>;
  /** Students whose latest tap was not saved. Taps on other seats do not clear them. */
  failedStudents: Student[];
  clearFailures: () => void;
};

// Returns the same array if `student` is absent, so that a successful tap causes no state update.
const excludeStudent = (students: Student[], student: Student): Student[] =>
  students.some(({ id }) => id === student.id) ? students.filter(({ id }) => id !== student.id) : students;

export const useSeatTap = (sessionId: SessionId): SeatTap => {
  const { attendanceService, hapticService } = useServices();
  const queryClient = useQueryClient();
  const [failedStudents, setFailedStudents] = useState<Student[]>([]);

  const tapSeat = useCallback(
    async (student: Student) => {
      hapticService.triggerPulse();
      try {
        const events = await attendanceService.tapSeat({ sessionId, studentId: student.id });
        // Looked up after the commit, because a refetch may have replaced the cache meanwhile.
        queryClient.getQueryData<ChartCache>(getChartQueryKey(sessionId))?.applyAction(events);
        setFailedStudents((students) => excludeStudent(students, student));
      } catch {
        setFailedStudents((students) => [...excludeStudent(students, student), student]);
      }
    },
    [attendanceService, hapticService, queryClient, sessionId],
  );

  return { tapSeat, failedStudents, clearFailures: () => setFailedStudents([]) };
};
