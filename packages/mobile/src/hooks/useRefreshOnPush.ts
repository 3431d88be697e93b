import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAppDependencies } from '../context/AppDependenciesContext';
import { ALERTS_QUERY_KEY } from './useAlerts';
import { getGeofencesQueryKey } from './useGeofences';
import { getLatestPositionQueryKey } from './useLatestPosition';

// A catch-up delivers many alerts at once, and they share one refresh.
const REFRESH_DELAY_MS = 100;

/** Refetches the data that a pushed alert has made stale. */
export function useRefreshOnPush(): void {
  const { pushGateway } = useAppDependencies();
  const queryClient = useQueryClient();

  useEffect(() => {
    const timeoutByBikeId = new Map<string, ReturnType<typeof setTimeout>>();

    function refreshBike(bikeId: string): void {
      timeoutByBikeId.delete(bikeId);
      for (const queryKey of [
        ALERTS_QUERY_KEY,
        getLatestPositionQueryKey(bikeId),
        getGeofencesQueryKey(bikeId),
      ]) {
        void queryClient.invalidateQueries({ queryKey });
      }
    }

    const unsubscribe = pushGateway.onMessage(message => {
      if (message.type !== 'alert') {
        return;
      }
      const { bikeId } = message.alert.event;
      if (!timeoutByBikeId.has(bikeId)) {
        timeoutByBikeId.set(
          bikeId,
          setTimeout(() => refreshBike(bikeId), REFRESH_DELAY_MS)
        );
      }
    });
    return () => {
      unsubscribe();
      timeoutByBikeId.forEach(timeout => clearTimeout(timeout));
    };
  }, [pushGateway, queryClient]);
}
