import { expect } from 'vitest';

async function countRows({ pool }, tableName) {
  return (await pool.query(`SELECT FROM ${tableName}`)).rowCount;
}

export function countQueuedJobs(server) {
  return countRows(server, 'graphile_worker.jobs');
}

/** Resolves when the tasks have done all the work that is pending in `tableName`. */
export async function waitUntilTableIsEmpty(server, tableName) {
  await expect.poll(() => countRows(server, tableName)).toBe(0);
}

/** Ends the acknowledgement timeout of every alert, for a server that runs on the system clock. */
export async function makeAlertEmailsDue({ pool }) {
  await pool.query("UPDATE pending_alert_emails SET due_at = 'epoch'");
}
