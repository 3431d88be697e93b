// The root component. Each entry point passes in its own `dependencies`.

import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactElement, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/base/ErrorBoundary';
import { AppDependenciesContext } from './src/context/AppDependenciesContext';
import { AppServicesContext } from './src/context/AppServicesContext';
import { AppThemeProvider } from './src/context/AppThemeContext';
import type { AppDependencies } from './src/dependencies/appDependencies';
import { NavigationRoot } from './src/navigation/NavigationRoot';
import { RecoveryScreen } from './src/screens/system/RecoveryScreen';
import { createAppServices } from './src/services/appServices';

interface AppProps {
  dependencies: AppDependencies;
}

export function App({ dependencies }: AppProps): ReactElement {
  const [services] = useState(() => createAppServices(dependencies));
  const { queryClient, persistOptions } = services.queryCache;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <AppDependenciesContext value={dependencies}>
          <AppServicesContext value={services}>
            <PersistQueryClientProvider
              client={queryClient}
              persistOptions={persistOptions}
            >
              <AppThemeProvider>
                <ErrorBoundary Fallback={RecoveryScreen}>
                  <NavigationRoot />
                </ErrorBoundary>
              </AppThemeProvider>
            </PersistQueryClientProvider>
          </AppServicesContext>
        </AppDependenciesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
