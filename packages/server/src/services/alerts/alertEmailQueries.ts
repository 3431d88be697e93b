import type { Alert } from '@spokewatch/shared';
import type { Queryable } from '../db/pool';
import { ALERT_COLUMNS, type AlertRow, convertRowToAlert } from './alertRows';

const FROM_PENDING_EMAILS = `
  FROM pending_alert_emails AS pending
  JOIN alerts ON alerts.bike_id = pending.bike_id AND alerts.id = pending.alert_id
  JOIN bikes ON bikes.id = pending.bike_id
  JOIN users ON users.id = bikes.owner_id`;
const IS_EMAIL_NEEDED =
  '(users.email_alerts_enabled AND NOT alerts.acknowledged AND NOT alerts.read)';

export async function deleteUnneededEmails(
  database: Queryable,
  now: Date
): Promise<void> {
  await database.query(
    `DELETE FROM pending_alert_emails WHERE (bike_id, alert_id) IN (
       SELECT pending.bike_id, pending.alert_id ${FROM_PENDING_EMAILS}
       WHERE pending.due_at <= $1 AND NOT ${IS_EMAIL_NEEDED}
       FOR UPDATE OF pending SKIP LOCKED)`,
    [now]
  );
}

export async function listOwnerIdsWithDueEmail(
  database: Queryable,
  now: Date
): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>(
    `SELECT users.id ${FROM_PENDING_EMAILS}
     WHERE pending.due_at <= $1 AND users.next_alert_email_at <= $1
     GROUP BY users.id ORDER BY min(pending.due_at)`,
    [now]
  );
  return rows.map(row => row.id);
}

/**
 * Blocks other emails to the owner until `nextEmailAt`, in every process.
 * Returns the owner's address, or undefined if an earlier claim is in effect.
 */
export async function claimAlertEmail(
  database: Queryable,
  ownerId: string,
  now: Date,
  nextEmailAt: Date
): Promise<string | undefined> {
  const { rows } = await database.query<{ email: string }>(
    `UPDATE users SET next_alert_email_at = $3
     WHERE id = $1 AND next_alert_email_at <= $2 RETURNING email`,
    [ownerId, now, nextEmailAt]
  );
  return rows[0]?.email;
}

/** Makes the claim that lasts until `nextEmailAt` end at `releaseAt`. */
export async function releaseAlertEmailClaim(
  database: Queryable,
  ownerId: string,
  nextEmailAt: Date,
  releaseAt: Date
): Promise<void> {
  await database.query(
    'UPDATE users SET next_alert_email_at = $3 WHERE id = $1 AND next_alert_email_at = $2',
    [ownerId, nextEmailAt, releaseAt]
  );
}

/** Returns every alert that is waiting for an email, due or not, oldest first. */
export async function listAlertsToEmail(
  database: Queryable,
  ownerId: string
): Promise<Alert[]> {
  const { rows } = await database.query<AlertRow>(
    `SELECT ${ALERT_COLUMNS} ${FROM_PENDING_EMAILS}
     WHERE users.id = $1 AND ${IS_EMAIL_NEEDED}
     ORDER BY alerts.sent_at, alerts.sequence_number`,
    [ownerId]
  );
  return rows.map(convertRowToAlert);
}

export async function deletePendingEmails(
  database: Queryable,
  alerts: Alert[]
): Promise<void> {
  await database.query(
    `DELETE FROM pending_alert_emails
     WHERE (bike_id, alert_id) IN (SELECT * FROM unnest($1::uuid[], $2::uuid[]))`,
    [alerts.map(alert => alert.event.bikeId), alerts.map(alert => alert.id)]
  );
}
