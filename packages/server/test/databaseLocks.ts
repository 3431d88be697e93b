import { expect, onTestFinished } from 'vitest';

/** Runs `acquireLock(client)` in a transaction that stays open until the returned function is called or the test finishes. */
export async function holdLock({ pool }, acquireLock) {
  const client = await pool.connect();
  onTestFinished(() => client.release(true));
  await client.query(
    'BEGIN; SET LOCAL idle_in_transaction_session_timeout = 0'
  );
  await acquireLock(client);
  return () => client.query('ROLLBACK');
}

/** Makes every ingest transaction wait, after it has locked its trackers. */
export function blockIngest(server) {
  return holdLock(server, client =>
    client.query('LOCK TABLE positions IN SHARE MODE')
  );
}

export async function waitUntilStatementIsBlocked({ pool }, statementPrefix) {
  async function countBlockedStatements() {
    const { rowCount } = await pool.query(
      `SELECT FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock'
         AND starts_with(query, $1)`,
      [statementPrefix]
    );
    return rowCount;
  }
  await expect.poll(countBlockedStatements).toBeGreaterThan(0);
}

export function waitUntilIngestIsBlocked(server) {
  return waitUntilStatementIsBlocked(server, 'INSERT INTO positions');
}
