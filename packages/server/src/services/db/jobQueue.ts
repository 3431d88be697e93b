import type { Queryable } from './pool';

export type TaskName =
  | 'deleteExpiredCredentials'
  | 'deliverWebhooks'
  | 'sendAlertEmails'
  | 'sendCaseEmails'
  | 'settlePayments'
  | 'updateRides';

/**
 * Runs a task in `delayMs`, and not before the commit, ahead of its next
 * scheduled run. A job has no payload and is not retried: each task reads its
 * pending work from tables, and runs every minute in any case.
 */
export async function enqueueJob(
  database: Queryable,
  taskName: TaskName,
  delayMs = 0
): Promise<void> {
  await database.query({
    name: 'enqueueJob',
    text: `SELECT FROM graphile_worker.add_job(
             $1, run_at => clock_timestamp() + $2 * interval '1 millisecond', max_attempts => 1)`,
    values: [taskName, delayMs],
  });
}
