import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { HEALTH_CHECK_INTERVAL_MS } from '../config/timing';
import { useAppDependencies } from '../context/AppDependenciesContext';
import { useAppServices } from '../context/AppServicesContext';
import { isServerHealthy } from '../services/health';
import { useIsAppActive } from './useIsAppActive';

function refetchActiveQueries(queryClient: QueryClient): void {
  void queryClient.refetchQueries({ type: 'active' });
}

/** Tracks the network, checks an unreachable server until it answers, and then refetches the visible data. */
export function useConnectivityMonitor(): void {
  const { networkStatus } = useAppDependencies();
  const { apiClient, connectivityStore } = useAppServices();
  const queryClient = useQueryClient();
  const isAppActive = useIsAppActive();
  const needsHealthCheck = useStore(
    connectivityStore,
    state => state.isNetworkConnected && !state.isServerReachable
  );

  useEffect(
    () =>
      networkStatus.onChange(isNetworkConnected => {
        const wasNetworkConnected =
          connectivityStore.getState().isNetworkConnected;
        connectivityStore.setState({ isNetworkConnected });
        if (isNetworkConnected && !wasNetworkConnected) {
          refetchActiveQueries(queryClient);
        }
      }),
    [networkStatus, connectivityStore, queryClient]
  );

  useEffect(() => {
    if (!needsHealthCheck || !isAppActive) {
      return;
    }
    // apiClient writes the outcome of each request to connectivityStore, which ends this effect.
    const interval = setInterval(async () => {
      if (await isServerHealthy(apiClient)) {
        refetchActiveQueries(queryClient);
      }
    }, HEALTH_CHECK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [apiClient, queryClient, needsHealthCheck, isAppActive]);
}
