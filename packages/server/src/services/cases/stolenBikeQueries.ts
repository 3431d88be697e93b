// The effects of a stolen case on its bike. Every caller holds the tracker's lock.

import type { Case } from '@spokewatch/shared';
import type pg from 'pg';

export async function markBikeStolen(
  client: pg.PoolClient,
  bikeId: string
): Promise<void> {
  await client.query(`UPDATE bikes SET state = 'stolen' WHERE id = $1`, [
    bikeId,
  ]);
}

/** Returns whether any pairing of the tracker has an open stolen case, or a later one that ended as `not_recovered`. */
export async function hasLaterTheft(
  client: pg.PoolClient,
  closedCase: Case
): Promise<boolean> {
  const { rowCount } = await client.query(
    `SELECT FROM cases JOIN bikes ON bikes.id = bike_id
     WHERE tracker_id = (SELECT tracker_id FROM bikes WHERE id = $1) AND kind = 'stolen'
       AND (status <> 'closed' OR (outcome = 'not_recovered' AND created_at > $2))
     LIMIT 1`,
    [closedCase.bikeId, closedCase.createdAt]
  );
  return rowCount === 1;
}

/** Unlocks the tracker, and makes the bike active unless it has been unpaired. */
export async function markBikeRecovered(
  client: pg.PoolClient,
  bikeId: string
): Promise<void> {
  await client.query(
    `UPDATE bikes SET state = 'active' WHERE id = $1 AND state = 'stolen'`,
    [bikeId]
  );
  await client.query(
    'UPDATE trackers SET locked = false WHERE id = (SELECT tracker_id FROM bikes WHERE id = $1)',
    [bikeId]
  );
}
