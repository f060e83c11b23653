import { AppState } from 'react-native';

import type { AppStateMonitor } from '../../clients/appStateMonitor';

export const createAppStateMonitor = (): AppStateMonitor => ({
  addListener: (listener) => {
    const subscription = AppState.addEventListener('change', (state) => {
      listener(state === 'active' || state === 'background' ? state : 'inactive');
    });
    return () => subscription.remove();
  },
});
