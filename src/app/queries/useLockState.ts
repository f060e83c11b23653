import type { UseQueryResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import type { LockState } from '../../usecases/lockService';
import { useServices } from '../contexts/ServicesContext';
import { useScreenQuery } from './useScreenQuery';

export const useLockState = (): LockState => {
  const { lockService } = useServices();
  return useSyncExternalStore(lockService.addListener, lockService.getLockState);
};

export const useBiometricsAvailability = (): UseQueryResult<boolean> => {
  const { lockService } = useServices();
  return useScreenQuery(['biometricsAvailability'], () => lockService.areBiometricsAvailable());
};
