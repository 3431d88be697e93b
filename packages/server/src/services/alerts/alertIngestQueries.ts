// The alert statements of the ingest transaction.

import type pg from 'pg';
import type { DetectedEvent } from '../detection/detectedEvent';
import { SAME_FALL_WINDOW_MS } from '../detection/fallRule';
import type { BikeReport } from '../tracking/sensorEvents';
import {
  ALERT_COLUMNS,
  type AlertRow,
  convertRowToOwnerAlert,
  type OwnerAlert,
} from './alertRows';

export interface BikeEvent extends DetectedEvent {
  bikeId: string;
}

export interface FallAlertTime {
  bikeId: string;
  timestampMs: number;
}

/** Returns the stored fall alerts within SAME_FALL_WINDOW_MS of a fall in `reports`. */
export async function listNearbyFallAlerts(
  client: pg.PoolClient,
  reports: BikeReport[]
): Promise<FallAlertTime[]> {
  const falls = reports.flatMap(({ bikeId, events }) =>
    events
      .filter(event => event.type === 'fall')
      .map(({ timestampMs }) => ({ bikeId, timestampMs }))
  );
  if (falls.length === 0) {
    return [];
  }
  const { rows } = await client.query<FallAlertTime>(
    `SELECT DISTINCT bike_id AS "bikeId",
            round(extract(epoch FROM ts) * 1000)::float8 AS "timestampMs"
     FROM json_to_recordset($1) AS fall("bikeId" uuid, "timestampMs" float8)
     JOIN alerts ON bike_id = fall."bikeId" AND type = 'fall'
       AND ts BETWEEN to_timestamp((fall."timestampMs" - $2) / 1000)
                  AND to_timestamp((fall."timestampMs" + $2) / 1000)`,
    [JSON.stringify(falls), SAME_FALL_WINDOW_MS]
  );
  return rows;
}

/** Returns whether a pending email becomes due in the second that ends at `endAt`. */
export async function hasEmailDueInSecond(
  client: pg.PoolClient,
  endAt: Date
): Promise<boolean> {
  const { rowCount } = await client.query({
    name: 'hasEmailDueInSecond',
    text: `SELECT FROM pending_alert_emails
           WHERE due_at <= $1 AND due_at > $1 - interval '1 second' LIMIT 1`,
    values: [endAt],
  });
  return rowCount === 1;
}

/**
 * Stores an alert and its pending email for each event whose toggles are on.
 * The toggles are applied here, so that a report with no event never reads them.
 */
export async function insertEnabledAlerts(
  client: pg.PoolClient,
  events: BikeEvent[],
  sentAt: Date,
  emailDueAt: Date
): Promise<OwnerAlert[]> {
  const { rows } = await client.query<AlertRow>({
    name: 'insertEnabledAlerts',
    text: `WITH inserted AS (
             INSERT INTO alerts (bike_id, sent_at, type, ts, lat, lon, speed_kmh, geofence_id, geofence_name)
             SELECT bikes.id, $2, event.type, to_timestamp("timestampMs" / 1000),
                    event.lat, event.lon, "speedKmh", geofences.id, geofences.name
             FROM ROWS FROM (json_to_recordset($1) AS (
                    "bikeId" uuid, type text, "timestampMs" float8, lat float8, lon float8,
                    "speedKmh" float8, "geofenceId" uuid)) WITH ORDINALITY AS event
             JOIN bikes ON bikes.id = "bikeId"
             LEFT JOIN geofences ON geofences.id = "geofenceId"
             WHERE CASE event.type
                     WHEN 'speed' THEN speed_alert_enabled
                     WHEN 'fall' THEN fall_alert_enabled
                     WHEN 'moved' THEN moved_alert_enabled
                     WHEN 'geofence_enter' THEN geofence_alert_enabled AND notify_enter
                     WHEN 'geofence_exit' THEN geofence_alert_enabled AND notify_exit
                   END
             ORDER BY event.ordinality
             RETURNING *
           ), pending_emails AS (
             INSERT INTO pending_alert_emails (bike_id, alert_id, due_at)
             SELECT bike_id, id, $3 FROM inserted
           )
           SELECT ${ALERT_COLUMNS}
           FROM inserted AS alerts JOIN bikes ON bikes.id = alerts.bike_id
           ORDER BY alerts.sequence_number`,
    values: [JSON.stringify(events), sentAt, emailDueAt],
  });
  return rows.map(convertRowToOwnerAlert);
}
