import { type Dealer, MINUTE_MS } from '@spokewatch/shared';
import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAppServices } from '../context/AppServicesContext';
import { fetchDealers } from '../services/dealers';

/** Returns the dealers that match `town`, or all of them if it is empty. */
export function useDealers(town = ''): UseQueryResult<Dealer[]> {
  const { apiClient } = useAppServices();
  return useQuery({
    queryKey: ['dealers', town],
    queryFn: () => fetchDealers(apiClient, town || undefined),
    staleTime: MINUTE_MS,
    placeholderData: keepPreviousData,
    // Only the full list is kept, so that searches do not accumulate in the persisted cache.
    gcTime: town === '' ? Infinity : 0,
  });
}
