import type { Alert } from '@spokewatch/shared';
import type pg from 'pg';
import {
  ALERT_COLUMNS,
  type AlertRow,
  convertRowToOwnerAlert,
  type OwnerAlert,
} from '../alerts/alertRows';
import type { Queryable } from '../db/pool';

/** Its payload is an OwnerAlert. */
export const ALERT_RAISED_CHANNEL = 'alert_raised';
/** Its payload is the session's `id` and `userId`. A trigger on sessions sends it. */
export const SESSION_DELETED_CHANNEL = 'session_deleted';

/** PostgreSQL delivers the notifications to every server process at the commit, in order. */
export async function publishAlerts(
  client: pg.PoolClient,
  alerts: OwnerAlert[]
): Promise<void> {
  await client.query({
    name: 'publishAlerts',
    text: 'SELECT pg_notify($1, payload) FROM json_array_elements_text($2) AS payload',
    values: [ALERT_RAISED_CHANNEL, JSON.stringify(alerts)],
  });
}

/** Returns the unread, unacknowledged alerts since `earliestSentAt`, oldest first. */
export async function listUndeliveredAlerts(
  database: Queryable,
  ownerIds: string[],
  earliestSentAt: Date
): Promise<OwnerAlert[]> {
  const { rows } = await database.query<AlertRow>({
    name: 'listUndeliveredAlerts',
    text: `SELECT ${ALERT_COLUMNS}
           FROM bikes JOIN alerts ON alerts.bike_id = bikes.id
           WHERE bikes.owner_id = ANY($1) AND alerts.sent_at >= $2
             AND NOT alerts.read AND NOT alerts.acknowledged
           ORDER BY alerts.sent_at, alerts.sequence_number`,
    values: [ownerIds, earliestSentAt],
  });
  return rows.map(convertRowToOwnerAlert);
}

export async function setAlertAcknowledged(
  database: Queryable,
  alert: Alert
): Promise<void> {
  await database.query({
    name: 'setAlertAcknowledged',
    text: 'UPDATE alerts SET acknowledged = true WHERE bike_id = $1 AND id = $2 AND NOT acknowledged',
    values: [alert.event.bikeId, alert.id],
  });
}

export async function findExistingSessionIds(
  database: Queryable,
  sessionIds: string[]
): Promise<Set<string>> {
  const { rows } = await database.query<{ id: string }>({
    name: 'findExistingSessionIds',
    text: 'SELECT id FROM sessions WHERE id = ANY($1)',
    values: [sessionIds],
  });
  return new Set(rows.map(row => row.id));
}
