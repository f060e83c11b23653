import { useSyncExternalStore } from 'react';

import type { Settings } from '../../entities/settings';
import { useServices } from '../contexts/ServicesContext';

export const useSettings = (): Settings => {
  const { settingsService } = useServices();
  return useSyncExternalStore(settingsService.addListener, settingsService.getSettings);
};
