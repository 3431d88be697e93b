import type { AlertPref, AlertPrefRequest } from '@spokewatch/shared';
import type { Queryable } from '../db/pool';
import { createNotFoundError } from '../errors';

/** `movedAlertSuppressedUntil` is null unless the suppression is in effect at `now`. */
export async function getBikeAlertPref(
  database: Queryable,
  bikeId: string,
  now: Date
): Promise<AlertPref> {
  const { rows } = await database.query<AlertPref>(
    `SELECT id AS "bikeId", speed_alert_enabled AS speed, fall_alert_enabled AS fall,
            moved_alert_enabled AS moved, geofence_alert_enabled AS geofence,
            CASE WHEN moved_alert_suppressed_until > $2 AND state <> 'stolen'
                 THEN moved_alert_suppressed_until
            END AS "movedAlertSuppressedUntil"
     FROM bikes WHERE id = $1`,
    [bikeId, now]
  );
  if (!rows[0]) {
    throw createNotFoundError('Bike', bikeId);
  }
  return rows[0];
}

export async function updateAlertToggles(
  database: Queryable,
  bikeId: string,
  { speed, fall, moved, geofence }: AlertPrefRequest
): Promise<void> {
  await database.query(
    `UPDATE bikes
     SET speed_alert_enabled = $2, fall_alert_enabled = $3,
         moved_alert_enabled = $4, geofence_alert_enabled = $5
     WHERE id = $1`,
    [bikeId, speed, fall, moved, geofence]
  );
}

export async function updateMovedAlertSuppression(
  database: Queryable,
  bikeIds: string[],
  suppressedUntil: Date | null
): Promise<void> {
  if (bikeIds.length === 0) {
    return;
  }
  await database.query(
    'UPDATE bikes SET moved_alert_suppressed_until = $2 WHERE id = ANY($1)',
    [bikeIds, suppressedUntil]
  );
}
