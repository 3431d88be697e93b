import {
  type Bike,
  BikeListSchema,
  BikeSchema,
  type LatestPosition,
  LatestPositionSchema,
  type PairBikeRequest,
  type RenameBikeRequest,
} from '@spokewatch/shared';
import { type ApiClient, IgnoredBodySchema } from './apiClient';

export async function fetchBikes(apiClient: ApiClient): Promise<Bike[]> {
  const { items } = await apiClient.sendRequest({
    method: 'GET',
    path: '/bikes',
    responseSchema: BikeListSchema,
  });
  return items;
}

export function pairBike(
  apiClient: ApiClient,
  body: PairBikeRequest
): Promise<Bike> {
  return apiClient.sendRequest({
    method: 'POST',
    path: '/bikes/pair',
    body,
    responseSchema: BikeSchema,
  });
}

export function fetchLatestPosition(
  apiClient: ApiClient,
  bikeId: string
): Promise<LatestPosition> {
  return apiClient.sendRequest({
    method: 'GET',
    path: `/bikes/${bikeId}/positions/latest`,
    responseSchema: LatestPositionSchema,
  });
}

export function renameBike(
  apiClient: ApiClient,
  bikeId: string,
  body: RenameBikeRequest
): Promise<Bike> {
  return apiClient.sendRequest({
    method: 'PATCH',
    path: `/bikes/${bikeId}`,
    body,
    responseSchema: BikeSchema,
  });
}

export function unpairBike(
  apiClient: ApiClient,
  bikeId: string
): Promise<void> {
  return apiClient.sendRequest({
    method: 'POST',
    path: `/bikes/${bikeId}/unpair`,
    responseSchema: IgnoredBodySchema,
  });
}
