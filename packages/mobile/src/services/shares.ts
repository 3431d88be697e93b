import {
  type CreatedShare,
  CreatedShareSchema,
  type CreateShareRequest,
  type LocationShare,
  LocationShareListSchema,
} from '@spokewatch/shared';
import { type ApiClient, IgnoredBodySchema } from './apiClient';
import { hasErrorCode } from './requestError';

export async function fetchShares(
  apiClient: ApiClient,
  bikeId: string
): Promise<LocationShare[]> {
  const { items } = await apiClient.sendRequest({
    method: 'GET',
    path: '/shares',
    query: { bikeId },
    responseSchema: LocationShareListSchema,
  });
  return items;
}

export function createShare(
  apiClient: ApiClient,
  body: CreateShareRequest
): Promise<CreatedShare> {
  return apiClient.sendRequest({
    method: 'POST',
    path: '/shares',
    body,
    responseSchema: CreatedShareSchema,
  });
}

/** Also resolves for a share that the server has deleted, because that share has ended too. */
export async function revokeShare(
  apiClient: ApiClient,
  shareId: string
): Promise<void> {
  try {
    await apiClient.sendRequest({
      method: 'DELETE',
      path: `/shares/${shareId}`,
      responseSchema: IgnoredBodySchema,
    });
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) {
      throw error;
    }
  }
}
