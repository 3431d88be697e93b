import type { Alert } from '@spokewatch/shared';
import type pg from 'pg';
import type { PageKey } from '../db/pagination';
import { getFirstRow, type Queryable } from '../db/pool';
import { ALERT_COLUMNS, type AlertRow, convertRowToAlert } from './alertRows';

// Every statement here has the owner's id as $1.
const IS_OWNED =
  'bike_id = ANY(ARRAY(SELECT id FROM bikes WHERE owner_id = $1))';

/** Returns the alerts before `upperBound`, newest first. It reads at most `rowCount` rows for each bike. */
export async function listAlerts(
  database: Queryable,
  ownerId: string,
  upperBound: PageKey,
  rowCount: number
): Promise<Alert[]> {
  const { rows } = await database.query<AlertRow>({
    name: 'listAlerts',
    text: `SELECT ${ALERT_COLUMNS}
           FROM bikes, LATERAL (
             SELECT * FROM alerts
             WHERE bike_id = bikes.id
               AND (sent_at, sequence_number) <
                   ($2, coalesce((SELECT sequence_number FROM alerts WHERE ${IS_OWNED} AND id = $3), 0))
             ORDER BY sent_at DESC, sequence_number DESC LIMIT $4
           ) AS alerts
           WHERE bikes.owner_id = $1
           ORDER BY alerts.sent_at DESC, alerts.sequence_number DESC LIMIT $4`,
    values: [ownerId, upperBound.timestamp, upperBound.id, rowCount],
  });
  return rows.map(convertRowToAlert);
}

export async function countUnreadAlerts(
  database: Queryable,
  ownerId: string
): Promise<number> {
  const result = await database.query<{ unreadCount: number }>({
    name: 'countUnreadAlerts',
    text: `SELECT coalesce(sum(unread_alert_count), 0)::integer AS "unreadCount"
           FROM bikes WHERE owner_id = $1`,
    values: [ownerId],
  });
  return getFirstRow(result).unreadCount;
}

/** Includes the trackers of unpaired bikes, whose alerts stay in the inbox. */
export async function listInboxTrackerIds(
  database: Queryable,
  ownerId: string
): Promise<string[]> {
  const { rows } = await database.query<{ trackerId: string }>(
    'SELECT tracker_id AS "trackerId" FROM bikes WHERE owner_id = $1',
    [ownerId]
  );
  return rows.map(row => row.trackerId);
}

export async function setAlertsRead(
  client: pg.PoolClient,
  ownerId: string,
  alertIds: string[]
): Promise<void> {
  await client.query(
    `UPDATE alerts SET read = true WHERE ${IS_OWNED} AND id = ANY($2) AND NOT read`,
    [ownerId, alertIds]
  );
}

export async function setAlertsReadThrough(
  client: pg.PoolClient,
  ownerId: string,
  newestAlertId: string
): Promise<void> {
  await client.query(
    `UPDATE alerts SET read = true
     WHERE ${IS_OWNED} AND NOT read
       AND (sent_at, sequence_number) <=
           (SELECT sent_at, sequence_number FROM alerts WHERE ${IS_OWNED} AND id = $2)`,
    [ownerId, newestAlertId]
  );
}
