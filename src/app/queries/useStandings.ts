import type { UseQueryResult } from '@tanstack/react-query';

import type { SectionId, StudentId } from '../../entities/ids';
import type { SectionStandings } from '../../usecases/standingService';
import type { StudentHistory } from '../../usecases/studentHistoryService';
import { useServices } from '../contexts/ServicesContext';
import { useScreenQuery } from './useScreenQuery';

export const useSectionStandings = (sectionId: SectionId): UseQueryResult<SectionStandings> => {
  const { standingService } = useServices();
  return useScreenQuery(['sectionStandings', sectionId], () => standingService.getSectionStandings(sectionId));
};

export const useStudentHistory = (studentId: StudentId): UseQueryResult<StudentHistory> => {
  const { studentHistoryService } = useServices();
  return useScreenQuery(['studentHistory', studentId], () => studentHistoryService.getStudentHistory(studentId));
};
