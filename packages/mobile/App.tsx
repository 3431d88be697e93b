// The root component. Each entry point passes in its own `dependencies`, and the `services` that it started with them.

import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/base/ErrorBoundary';
import { AppDependenciesContext } from './src/context/AppDependenciesContext';
import { AppServicesContext } from './src/context/AppServicesContext';
import { AppThemeProvider } from './src/context/AppThemeContext';
import type { AppDependencies } from './src/dependencies/appDependencies';
import { NavigationRoot } from './src/navigation/NavigationRoot';
import { RecoveryScreen } from './src/screens/system/RecoveryScreen';
import type { AppServices } from './src/services/appServices';

interface AppProps {
  dependencies: AppDependencies;
  services: AppServices;
}

export function App({ dependencies, services }: AppProps): ReactElement {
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
