import type { UseQueryResult } from '@tanstack/react-query';

import type { SectionId } from '../../entities/ids';
import type { CourseSection } from '../../entities/section';
import type { CourseOverview } from '../../usecases/courseOverviewService';
import { useServices } from '../contexts/ServicesContext';
import { useScreenQuery } from './useScreenQuery';

export const useCourseOverviews = (): UseQueryResult<CourseOverview[]> => {
  const { courseOverviewService } = useServices();
  return useScreenQuery(['courseOverviews'], () => courseOverviewService.listCourseOverviews());
};

export const useCourseSection = (sectionId: SectionId): UseQueryResult<CourseSection> => {
  const { courseService } = useServices();
  return useScreenQuery(['courseSection', sectionId], () => courseService.getCourseSection(sectionId));
};
