import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { ThemedSurface } from './components/ThemedSurface';
import { LockGate } from './LockGate';
import { RootNavigator } from './navigation/RootNavigator';
import { createQueryClient } from './queries/createQueryClient';
import { useSettings } from './queries/useSettings';

/** The part of the app that needs the services. */
export const Workspace = (): ReactNode => {
  const { theme } = useSettings();
  const [queryClient] = useState(createQueryClient);

  // Refetches on return to the foreground, because labels such as "next today" depend on the date.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state !== 'background'),
    );
    return () => subscription.remove();
  }, []);

  return (
    <QueryClientProvider client={queryClient}>
      <ThemedSurface theme={theme}>
        <LockGate>
          <RootNavigator />
        </LockGate>
      </ThemedSurface>
    </QueryClientProvider>
  );
};
