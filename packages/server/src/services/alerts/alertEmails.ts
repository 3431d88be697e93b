import { MINUTE_MS, SECOND_MS } from '@spokewatch/shared';
import type { ServerDependencies } from '../../dependencies';
import { createAlertEmailMessage } from './alertEmailMessage';
import {
  claimAlertEmail,
  deletePendingEmails,
  listAlertsToEmail,
  releaseAlertEmailClaim,
} from './alertEmailQueries';

export const MIN_EMAIL_INTERVAL_MS = MINUTE_MS;
// Every alert starts a run. Without this delay, each run would retry every failed email.
const RETRY_DELAY_MS = 15 * SECOND_MS;

/**
 * Sends one email with all of the owner's waiting alerts, unless one was sent
 * in the last MIN_EMAIL_INTERVAL_MS. Returns whether it sent an email.
 */
export async function emailWaitingAlerts(
  { pool, clock, mailer }: ServerDependencies,
  ownerId: string
): Promise<boolean> {
  const now = clock.getCurrentTime();
  const nextEmailAt = new Date(now.getTime() + MIN_EMAIL_INTERVAL_MS);
  const recipient = await claimAlertEmail(pool, ownerId, now, nextEmailAt);
  if (recipient === undefined) {
    return false;
  }

  const alerts = await listAlertsToEmail(pool, ownerId);
  const message = createAlertEmailMessage(recipient, alerts);
  if (!message) {
    await releaseAlertEmailClaim(pool, ownerId, nextEmailAt, now);
    return false;
  }
  try {
    await mailer.sendMail(message);
  } catch (error) {
    const retryAt = new Date(now.getTime() + RETRY_DELAY_MS);
    await releaseAlertEmailClaim(pool, ownerId, nextEmailAt, retryAt);
    throw error;
  }
  await deletePendingEmails(pool, alerts);
  return true;
}
