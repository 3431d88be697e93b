import {
  type AlertPage,
  AlertPageSchema,
  type AlertPref,
  type AlertPrefRequest,
  AlertPrefSchema,
} from '@spokewatch/shared';
import { type ApiClient, IgnoredBodySchema } from './apiClient';

export function fetchAlertPage(
  apiClient: ApiClient,
  query: { cursor?: string; limit?: number }
): Promise<AlertPage> {
  return apiClient.sendRequest({
    method: 'GET',
    path: '/alerts',
    query,
    responseSchema: AlertPageSchema,
  });
}

export function markAlertRead(
  apiClient: ApiClient,
  alertId: string
): Promise<void> {
  return apiClient.sendRequest({
    method: 'POST',
    path: '/alerts/read',
    body: { ids: [alertId] },
    responseSchema: IgnoredBodySchema,
  });
}

export function markAllAlertsRead(
  apiClient: ApiClient,
  newestAlertId: string
): Promise<void> {
  return apiClient.sendRequest({
    method: 'POST',
    path: '/alerts/read-all',
    body: { newestAlertId },
    responseSchema: IgnoredBodySchema,
  });
}

export function fetchAlertPref(
  apiClient: ApiClient,
  bikeId: string
): Promise<AlertPref> {
  return apiClient.sendRequest({
    method: 'GET',
    path: `/bikes/${bikeId}/alert-prefs`,
    responseSchema: AlertPrefSchema,
  });
}

export function saveAlertPref(
  apiClient: ApiClient,
  bikeId: string,
  { speed, fall, moved, geofence }: AlertPrefRequest
): Promise<AlertPref> {
  return apiClient.sendRequest({
    method: 'PUT',
    path: `/bikes/${bikeId}/alert-prefs`,
    body: { speed, fall, moved, geofence },
    responseSchema: AlertPrefSchema,
  });
}

export function setMovedAlertSuppression(
  apiClient: ApiClient,
  bikeId: string,
  isSuppressed: boolean
): Promise<AlertPref> {
  return apiClient.sendRequest({
    method: isSuppressed ? 'POST' : 'DELETE',
    path: `/bikes/${bikeId}/moved-alert-suppression`,
    responseSchema: AlertPrefSchema,
  });
}
