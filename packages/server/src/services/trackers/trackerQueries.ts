import type pg from 'pg';
import type { Queryable } from '../db/pool';
import type { Fix } from '../tracking/trackerReport';

export interface Tracker {
  id: string;
  trackerCodeHash: string;
  locked: boolean;
  unpairedAt: string | null;
  unpairedFix: Fix | null;
  unpairedReportAt: string | null;
}

/**
 * A tracker's row lock serializes ingest with every other change to its bike.
 * Rows are locked in id order, so that concurrent transactions cannot deadlock.
 */
export async function lockTrackers(
  client: pg.PoolClient,
  trackerIds: string[]
): Promise<void> {
  await client.query({
    name: 'lockTrackers',
    text: `SELECT count(*) FROM (
             SELECT FROM trackers WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE
           ) AS locked_trackers`,
    values: [trackerIds],
  });
}

/** Like lockTrackers, but skips the trackers that another transaction has locked. Returns the ids that it locked. */
export async function lockAvailableTrackers(
  client: pg.PoolClient,
  trackerIds: string[]
): Promise<Set<string>> {
  const { rows } = await client.query<{ id: string }>({
    name: 'lockAvailableTrackers',
    text: 'SELECT id FROM trackers WHERE id = ANY($1) FOR NO KEY UPDATE SKIP LOCKED',
    values: [trackerIds],
  });
  return new Set(rows.map(row => row.id));
}

export async function lockTrackerByFrameNumber(
  client: pg.PoolClient,
  normalizedFrameNumber: string
): Promise<Tracker | undefined> {
  const { rows } = await client.query<Tracker>(
    `SELECT id, tracker_code_hash AS "trackerCodeHash", locked, unpaired_at AS "unpairedAt",
            unpaired_fix AS "unpairedFix", unpaired_report_at AS "unpairedReportAt"
     FROM trackers WHERE normalized_frame_number = $1 FOR NO KEY UPDATE`,
    [normalizedFrameNumber]
  );
  return rows[0];
}

/** Returns one entry for each of `secretHashes`, in order. */
export async function findTrackerIdsBySecretHash(
  database: Queryable,
  secretHashes: readonly string[]
): Promise<(string | undefined)[]> {
  const { rows } = await database.query<{ id: string; secretHash: string }>({
    name: 'findTrackerIdsBySecretHash',
    text: 'SELECT id, secret_hash AS "secretHash" FROM trackers WHERE secret_hash = ANY($1)',
    values: [secretHashes],
  });
  const idBySecretHash = new Map(rows.map(row => [row.secretHash, row.id]));
  return secretHashes.map(secretHash => idBySecretHash.get(secretHash));
}

export async function clearUnpairedFix(
  client: pg.PoolClient,
  trackerId: string
): Promise<void> {
  await client.query(
    'UPDATE trackers SET unpaired_fix = NULL, unpaired_report_at = NULL WHERE id = $1',
    [trackerId]
  );
}

export async function markTrackerUnpaired(
  client: pg.PoolClient,
  trackerId: string,
  { unpairedAt, locked }: { unpairedAt: Date; locked: boolean }
): Promise<void> {
  await client.query(
    'UPDATE trackers SET unpaired_at = $2, locked = $3 WHERE id = $1',
    [trackerId, unpairedAt, locked]
  );
}

export async function clearPairingLock(
  client: pg.PoolClient,
  trackerId: string
): Promise<void> {
  await client.query('UPDATE trackers SET locked = false WHERE id = $1', [
    trackerId,
  ]);
}
