import { type Dealer, DealerListSchema } from '@spokewatch/shared';
import type { ApiClient } from './apiClient';

/** Returns all dealers unless `town` is given. */
export async function fetchDealers(
  apiClient: ApiClient,
  town?: string
): Promise<Dealer[]> {
  const { items } = await apiClient.sendRequest({
    method: 'GET',
    path: '/dealers',
    query: { town },
    responseSchema: DealerListSchema,
  });
  return items;
}
