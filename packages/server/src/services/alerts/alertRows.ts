// The columns that every alert query selects, and their conversion to the API's Alert.

import type { Alert, TrackerEvent } from '@spokewatch/shared';

/** For a statement that joins `alerts` and `bikes`. */
export const ALERT_COLUMNS = `
  bikes.owner_id AS "ownerId", bikes.nickname AS "bikeNickname",
  alerts.id, alerts.bike_id AS "bikeId", alerts.sent_at AS "sentAt", alerts.read,
  alerts.ts, alerts.type, alerts.lat, alerts.lon, alerts.speed_kmh AS "speedKmh",
  alerts.geofence_id AS "geofenceId", alerts.geofence_name AS "geofenceName"`;

export interface AlertRow
  extends TrackerEvent, Pick<Alert, 'sentAt' | 'read' | 'bikeNickname'> {
  ownerId: string;
}

export interface OwnerAlert {
  ownerId: string;
  alert: Alert;
}

export function convertRowToAlert(row: AlertRow): Alert {
  const { ownerId, sentAt, read, bikeNickname, ...event } = row;
  return { id: event.id, eventId: event.id, sentAt, read, bikeNickname, event };
}

export function convertRowToOwnerAlert(row: AlertRow): OwnerAlert {
  return { ownerId: row.ownerId, alert: convertRowToAlert(row) };
}
