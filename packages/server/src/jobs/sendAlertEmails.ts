import type { ServerDependencies } from '../dependencies';
import {
  deleteUnneededEmails,
  listOwnerIdsWithDueEmail,
} from '../services/alerts/alertEmailQueries';
import {
  emailWaitingAlerts,
  MIN_EMAIL_INTERVAL_MS,
} from '../services/alerts/alertEmails';
import { enqueueJob } from '../services/db/jobQueue';

const EMAIL_CONCURRENCY = 5;

/** Emails the alerts that no phone has acknowledged. A failed email stays pending for a later run. */
export async function sendAlertEmails(
  dependencies: ServerDependencies,
  signal?: AbortSignal
): Promise<void> {
  const { pool, clock, logger } = dependencies;
  const now = clock.getCurrentTime();
  await deleteUnneededEmails(pool, now);
  const ownerIds = await listOwnerIdsWithDueEmail(pool, now);

  let hasSentEmail = false;
  for (let index = 0; index < ownerIds.length; index += EMAIL_CONCURRENCY) {
    if (signal?.aborted) {
      break;
    }
    const results = await Promise.all(
      ownerIds
        .slice(index, index + EMAIL_CONCURRENCY)
        .map(ownerId =>
          emailWaitingAlerts(dependencies, ownerId).catch(error =>
            logger.warn({ err: error }, 'Alert email was not sent')
          )
        )
    );
    hasSentEmail ||= results.includes(true);
  }
  if (hasSentEmail) {
    // Sends the alerts that become due while these owners are rate limited.
    await enqueueJob(pool, 'sendAlertEmails', MIN_EMAIL_INTERVAL_MS);
  }
}
