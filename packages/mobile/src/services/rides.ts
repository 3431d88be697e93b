import {
  type Page,
  type Ride,
  type RideDetail,
  RideDetailSchema,
  type RideListQuery,
  RidePageSchema,
} from '@spokewatch/shared';
import { type ApiClient, IgnoredBodySchema } from './apiClient';

export function fetchRides(
  apiClient: ApiClient,
  query: Partial<RideListQuery>
): Promise<Page<Ride>> {
  return apiClient.sendRequest({
    method: 'GET',
    path: '/rides',
    query,
    responseSchema: RidePageSchema,
  });
}

export function fetchRide(
  apiClient: ApiClient,
  rideId: string
): Promise<RideDetail> {
  return apiClient.sendRequest({
    method: 'GET',
    path: `/rides/${rideId}`,
    responseSchema: RideDetailSchema,
  });
}

export function deleteRide(
  apiClient: ApiClient,
  rideId: string
): Promise<void> {
  return apiClient.sendRequest({
    method: 'DELETE',
    path: `/rides/${rideId}`,
    responseSchema: IgnoredBodySchema,
  });
}
