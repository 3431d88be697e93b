import {
  type Geofence,
  GeofenceListSchema,
  type GeofenceRequest,
  GeofenceSchema,
} from '@spokewatch/shared';
import { type ApiClient, IgnoredBodySchema } from './apiClient';

export async function fetchGeofences(
  apiClient: ApiClient,
  bikeId: string
): Promise<Geofence[]> {
  const { items } = await apiClient.sendRequest({
    method: 'GET',
    path: `/bikes/${bikeId}/geofences`,
    responseSchema: GeofenceListSchema,
  });
  return items;
}

export function createGeofence(
  apiClient: ApiClient,
  bikeId: string,
  body: GeofenceRequest
): Promise<Geofence> {
  return apiClient.sendRequest({
    method: 'POST',
    path: `/bikes/${bikeId}/geofences`,
    body,
    responseSchema: GeofenceSchema,
  });
}

export function updateGeofence(
  apiClient: ApiClient,
  geofenceId: string,
  body: GeofenceRequest
): Promise<Geofence> {
  return apiClient.sendRequest({
    method: 'PUT',
    path: `/geofences/${geofenceId}`,
    body,
    responseSchema: GeofenceSchema,
  });
}

export function deleteGeofence(
  apiClient: ApiClient,
  geofenceId: string
): Promise<void> {
  return apiClient.sendRequest({
    method: 'DELETE',
    path: `/geofences/${geofenceId}`,
    responseSchema: IgnoredBodySchema,
  });
}
