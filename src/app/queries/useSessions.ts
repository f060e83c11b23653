import type { UseQueryResult } from '@tanstack/react-query';

import type { SectionId, SessionId } from '../../entities/ids';
import type { Session } from '../../entities/session';
import type { MarkKey } from '../../usecases/attendanceService';
import type { MarkDetail, SessionLog } from '../../usecases/chartService';
import type { OpenSessions, SessionSummary } from '../../usecases/sessionService';
import { useServices } from '../contexts/ServicesContext';
import { useScreenQuery } from './useScreenQuery';

export const useSessions = (sectionId: SectionId): UseQueryResult<Session[]> => {
  const { sessionService } = useServices();
  return useScreenQuery(['sessions', sectionId], () => sessionService.listSessions(sectionId));
};

export const useSessionSummaries = (sectionId: SectionId): UseQueryResult<SessionSummary[]> => {
  const { sessionService } = useServices();
  return useScreenQuery(['sessionSummaries', sectionId], () => sessionService.listSessionSummaries(sectionId));
};

export const usePastSessionCount = (sectionId: SectionId): UseQueryResult<number> => {
  const { rosterService } = useServices();
  return useScreenQuery(['pastSessionCount', sectionId], () => rosterService.countPastSessions(sectionId));
};

export const useUnmarkedCount = (sessionId: SessionId): UseQueryResult<number> => {
  const { chartService } = useServices();
  return useScreenQuery(['unmarkedCount', sessionId], () => chartService.countUnmarked(sessionId));
};

export const useMarkDetail = (key: MarkKey): UseQueryResult<MarkDetail> => {
  const { chartService } = useServices();
  return useScreenQuery(['markDetail', key], () => chartService.getMarkDetail(key));
};

export const useSessionLog = (sessionId: SessionId): UseQueryResult<SessionLog> => {
  const { chartService } = useServices();
  return useScreenQuery(['sessionLog', sessionId], () => chartService.getSessionLog(sessionId));
};

export const useOpenSessions = (sectionId: SectionId): UseQueryResult<OpenSessions> => {
  const { sessionService } = useServices();
  return useScreenQuery(['openSessions', sectionId], () => sessionService.findOpenSessions(sectionId));
};
