import {
  type Statistics,
  type StatisticsQuery,
  StatisticsSchema,
} from '@spokewatch/shared';
import type { ApiClient } from './apiClient';

export function fetchStatistics(
  apiClient: ApiClient,
  query: StatisticsQuery
): Promise<Statistics> {
  return apiClient.sendRequest({
    method: 'GET',
    path: '/stats',
    query,
    responseSchema: StatisticsSchema,
  });
}
