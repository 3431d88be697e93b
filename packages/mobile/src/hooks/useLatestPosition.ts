import { useIsFocused } from '@react-navigation/native';
import type { LatestPosition } from '@spokewatch/shared';
import {
  type QueryKey,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { POLL_INTERVAL_MS } from '../config/timing';
import { useAppServices } from '../context/AppServicesContext';
import { fetchLatestPosition } from '../services/bikes';

export function getLatestPositionQueryKey(bikeId: string): QueryKey {
  return ['latestPosition', bikeId];
}

/** Fetches when the screen becomes visible, and polls while it stays visible in the foreground. */
export function useLatestPosition(
  bikeId: string
): UseQueryResult<LatestPosition> {
  const { apiClient } = useAppServices();
  return useQuery({
    queryKey: getLatestPositionQueryKey(bikeId),
    queryFn: () => fetchLatestPosition(apiClient, bikeId),
    refetchInterval: POLL_INTERVAL_MS,
    enabled: useIsFocused(),
  });
}
