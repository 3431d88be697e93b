import type { Statistics, StatisticsQuery } from '@spokewatch/shared';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAppServices } from '../context/AppServicesContext';
import { STATISTICS_QUERY_KEY } from '../services/rideCache';
import { fetchStatistics } from '../services/statistics';

export function useStatistics(
  query: StatisticsQuery
): UseQueryResult<Statistics> {
  const { apiClient } = useAppServices();
  return useQuery({
    queryKey: [...STATISTICS_QUERY_KEY, query],
    queryFn: () => fetchStatistics(apiClient, query),
  });
}
