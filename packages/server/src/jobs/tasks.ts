import type { ServerDependencies } from '../dependencies';
import type { TaskName } from '../services/db/jobQueue';
import { deleteExpiredCredentials } from './deleteExpiredCredentials';
import { deliverWebhooks } from './deliverWebhooks';
import { sendAlertEmails } from './sendAlertEmails';
import { sendCaseEmails } from './sendCaseEmails';
import { settlePayments } from './settlePayments';
import { updateRides } from './updateRides';

/**
 * Does all the work that is due by the Clock. It is idempotent, and safe to run
 * in several processes at once. It may return early once `signal` is aborted.
 */
export type Task = (
  dependencies: ServerDependencies,
  signal?: AbortSignal
) => Promise<void>;

export const TASKS: Record<TaskName, Task> = {
  deleteExpiredCredentials,
  deliverWebhooks,
  sendAlertEmails,
  sendCaseEmails,
  settlePayments,
  updateRides,
};
