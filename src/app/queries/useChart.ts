import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';

import type { Participant } from '../../entities/chart';
import type { SessionId, StudentId } from '../../entities/ids';
import { useServices } from '../contexts/ServicesContext';
import { type ChartCache, type ChartSummary, createChartCache } from './createChartCache';

export const getChartQueryKey = (sessionId: SessionId): QueryKey => ['chart', sessionId];

export const useChart = (sessionId: SessionId): UseQueryResult<ChartCache> => {
  const { chartService } = useServices();
  return useQuery({
    queryKey: getChartQueryKey(sessionId),
    queryFn: async () => createChartCache(await chartService.getChart(sessionId)),
    structuralSharing: false,
  });
};

export const useParticipant = (cache: ChartCache, studentId: StudentId): Participant => {
  const subscribe = useCallback(
    (listener: () => void) => cache.subscribeToStudents([studentId], listener),
    [cache, studentId],
  );
  return useSyncExternalStore(subscribe, () => cache.getParticipant(studentId));
};

export const useChartSummary = (cache: ChartCache): ChartSummary =>
  useSyncExternalStore(cache.subscribeToSummary, cache.getSummary);
