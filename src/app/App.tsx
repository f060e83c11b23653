import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { FailureState } from './components/FailureState';
import { ThemedSurface } from './components/ThemedSurface';
import { Startup, type StartupProps } from './Startup';

const renderCrashState = ({ resetErrorBoundary }: FallbackProps): ReactNode => (
  <FailureState
    title="Something went wrong"
    message="Everything you had saved is still on this device."
    retryLabel="Restart Rowcall"
    onRetry={resetErrorBoundary}
  />
);

export const App = ({ openServices }: StartupProps): ReactNode => (
  <GestureHandlerRootView>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemedSurface theme="system">
        <ErrorBoundary fallbackRender={renderCrashState}>
          <Startup openServices={openServices} />
        </ErrorBoundary>
      </ThemedSurface>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);
