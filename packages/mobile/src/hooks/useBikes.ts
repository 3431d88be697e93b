import type {
  Bike,
  PairBikeRequest,
  RenameBikeRequest,
} from '@spokewatch/shared';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { POLL_INTERVAL_MS } from '../config/timing';
import { useAppServices } from '../context/AppServicesContext';
import {
  fetchBikes,
  pairBike,
  renameBike,
  unpairBike,
} from '../services/bikes';
import { usePreference } from './usePreference';
import { useSession } from './useSession';

export const BIKES_QUERY_KEY = ['bikes'];

export function useBikes(): UseQueryResult<Bike[]> {
  const { apiClient } = useAppServices();
  const { token } = useSession();
  return useQuery({
    queryKey: BIKES_QUERY_KEY,
    queryFn: () => fetchBikes(apiClient),
    enabled: token !== null,
    // The partner can make a stolen bike active again at any time.
    refetchInterval: ({ state }) =>
      state.data?.some(bike => bike.state === 'stolen')
        ? POLL_INTERVAL_MS
        : false,
  });
}

/** Pairs a bike and selects it. */
export function usePairBike(): UseMutationResult<Bike, Error, PairBikeRequest> {
  const { apiClient } = useAppServices();
  const queryClient = useQueryClient();
  const [, setSelectedBikeId] = usePreference('selectedBikeId');
  return useMutation({
    mutationFn: request => pairBike(apiClient, request),
    onSuccess(bike) {
      queryClient.setQueryData<Bike[]>(BIKES_QUERY_KEY, (bikes = []) => [
        ...bikes.filter(({ id }) => id !== bike.id),
        bike,
      ]);
      setSelectedBikeId(bike.id);
    },
    // Also after an error: a request that timed out may have paired the bike.
    onSettled: () =>
      void queryClient.invalidateQueries({ queryKey: BIKES_QUERY_KEY }),
  });
}

export function useRenameBike(
  bikeId: string
): UseMutationResult<Bike, Error, RenameBikeRequest> {
  const { apiClient } = useAppServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: request => renameBike(apiClient, bikeId, request),
    onSuccess: renamedBike =>
      queryClient.setQueryData<Bike[]>(BIKES_QUERY_KEY, bikes =>
        bikes?.map(bike => (bike.id === bikeId ? renamedBike : bike))
      ),
  });
}

export function useUnpairBike(
  bikeId: string
): UseMutationResult<void, Error, void> {
  const { apiClient } = useAppServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => unpairBike(apiClient, bikeId),
    onSuccess: () =>
      queryClient.setQueryData<Bike[]>(BIKES_QUERY_KEY, bikes =>
        bikes?.filter(bike => bike.id !== bikeId)
      ),
    onSettled: () =>
      void queryClient.invalidateQueries({ queryKey: BIKES_QUERY_KEY }),
  });
}
