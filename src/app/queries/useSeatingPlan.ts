import type { UseQueryResult } from '@tanstack/react-query';

import type { SectionId } from '../../entities/ids';
import type { SeatingPlan } from '../../usecases/seatingService';
import { useServices } from '../contexts/ServicesContext';
import { useScreenQuery } from './useScreenQuery';

export const useSeatingPlan = (sectionId: SectionId): UseQueryResult<SeatingPlan> => {
  const { seatingService } = useServices();
  return useScreenQuery(['seatingPlan', sectionId], () => seatingService.getSeatingPlan(sectionId));
};
