import { useIsFocused } from '@react-navigation/native';
import { MINUTE_MS, type Ride, type RideDetail } from '@spokewatch/shared';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAppServices } from '../context/AppServicesContext';
import { hasErrorCode } from '../services/requestError';
import {
  findCachedRide,
  LAST_RIDE_QUERY_KEY,
  removeCachedRide,
  RIDE_LIST_QUERY_KEY,
  RIDE_QUERY_KEY,
  type RidePages,
  truncateCachedRideLists,
} from '../services/rideCache';
import { deleteRide, fetchRide, fetchRides } from '../services/rides';

const LAST_RIDE_POLL_INTERVAL_MS = MINUTE_MS;

interface RideResult {
  /** Its data is null if the ride no longer exists. */
  detailQuery: UseQueryResult<RideDetail | null>;
  /** Comes from a cached list until `detailQuery` has data. */
  ride: Ride | undefined;
}

/** Another phone may have deleted the ride, or late positions may have merged it into another. */
function convertNotFoundToNull(error: unknown): null {
  if (!hasErrorCode(error, 'not_found')) {
    throw error;
  }
  return null;
}

/** Lists the rides of all the owner's bikes, paired or not, unless `bikeId` is given. */
export function useRides(
  bikeId: string | undefined
): UseInfiniteQueryResult<RidePages> {
  const { apiClient } = useAppServices();
  const queryClient = useQueryClient();
  useEffect(() => () => truncateCachedRideLists(queryClient), [queryClient]);
  return useInfiniteQuery({
    queryKey: [...RIDE_LIST_QUERY_KEY, { bikeId }],
    queryFn: ({ pageParam }) =>
      fetchRides(apiClient, { bikeId, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
  });
}

/** Its data is null if the bike has no ride. */
export function useLastRide(bikeId: string): UseQueryResult<Ride | null> {
  const { apiClient } = useAppServices();
  return useQuery({
    queryKey: [...LAST_RIDE_QUERY_KEY, bikeId],
    async queryFn() {
      const { items } = await fetchRides(apiClient, { bikeId, limit: 1 });
      return items[0] ?? null;
    },
    refetchInterval: LAST_RIDE_POLL_INTERVAL_MS,
    enabled: useIsFocused(),
  });
}

export function useRide(rideId: string): RideResult {
  const { apiClient } = useAppServices();
  const queryClient = useQueryClient();
  const detailQuery = useQuery({
    queryKey: [...RIDE_QUERY_KEY, rideId],
    async queryFn() {
      const ride = await fetchRide(apiClient, rideId).catch(
        convertNotFoundToNull
      );
      if (ride === null) {
        removeCachedRide(queryClient, rideId);
      }
      return ride;
    },
  });
  return {
    detailQuery,
    ride: detailQuery.data ?? findCachedRide(queryClient, rideId),
  };
}

export function useDeleteRide(
  rideId: string
): UseMutationResult<unknown, Error, void> {
  const { apiClient } = useAppServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      deleteRide(apiClient, rideId).catch(convertNotFoundToNull),
    onSuccess: () => removeCachedRide(queryClient, rideId),
  });
}
