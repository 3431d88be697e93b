import { SECOND_MS } from '@spokewatch/shared';
import type pg from 'pg';
import { enqueueJob } from '../db/jobQueue';
import { publishAlerts } from '../push/pushQueries';
import {
  type BikeEvent,
  hasEmailDueInSecond,
  insertEnabledAlerts,
} from './alertIngestQueries';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 30 * SECOND_MS;

/** Stores the alerts of `events`. They are pushed when the transaction commits, and emailed unless a phone acknowledges them. */
export async function raiseAlerts(
  client: pg.PoolClient,
  events: BikeEvent[],
  now: Date
): Promise<void> {
  if (events.length === 0) {
    return;
  }
  const emailDueAt = new Date(now.getTime() + ACKNOWLEDGEMENT_TIMEOUT_MS);
  // One job serves every email that becomes due in the same second.
  const jobAtMs = Math.ceil(emailDueAt.getTime() / SECOND_MS) * SECOND_MS;
  const [isJobEnqueued, alerts] = await Promise.all([
    hasEmailDueInSecond(client, new Date(jobAtMs)),
    insertEnabledAlerts(client, events, now, emailDueAt),
  ]);
  if (alerts.length === 0) {
    return;
  }
  await publishAlerts(client, alerts);
  if (!isJobEnqueued) {
    await enqueueJob(client, 'sendAlertEmails', jobAtMs - now.getTime());
  }
}
