import type { LocationShare } from '@spokewatch/shared';
import type pg from 'pg';
import { getFirstRow, type Queryable } from '../db/pool';
import type { Fix } from '../tracking/trackerReport';

const SHARE_COLUMNS = `shares.id, bike_id AS "bikeId", shares.created_at AS "createdAt",
  expires_at AS "expiresAt", revoked`;

interface NewShare {
  bikeId: string;
  tokenHash: string;
  createdAt: Date;
  expiresAt: Date;
}

interface SharedBikeState {
  latestFix: Fix | null;
}

export async function insertShare(
  client: pg.PoolClient,
  share: NewShare
): Promise<LocationShare> {
  const result = await client.query<LocationShare>(
    `INSERT INTO shares (bike_id, token_hash, created_at, expires_at)
     VALUES ($1, $2, $3, $4) RETURNING ${SHARE_COLUMNS}`,
    [share.bikeId, share.tokenHash, share.createdAt, share.expiresAt]
  );
  return getFirstRow(result);
}

/** Returns the newest share first. Without `bikeId`, returns the shares of all the owner's bikes. */
export async function listActiveShares(
  database: Queryable,
  ownerId: string,
  bikeId: string | undefined,
  now: Date
): Promise<LocationShare[]> {
  const { rows } = await database.query<LocationShare>(
    `SELECT ${SHARE_COLUMNS} FROM shares JOIN bikes ON bikes.id = bike_id
     WHERE owner_id = $1 AND ($2::uuid IS NULL OR bike_id = $2) AND NOT revoked AND expires_at > $3
     ORDER BY shares.created_at DESC, shares.id`,
    [ownerId, bikeId, now]
  );
  return rows;
}

/** Returns undefined unless `tokenHash` belongs to an active share. */
export async function findSharedBikeState(
  database: Queryable,
  tokenHash: string,
  now: Date
): Promise<SharedBikeState | undefined> {
  const { rows } = await database.query<SharedBikeState>({
    name: 'findSharedBikeState',
    text: `SELECT latest_fix AS "latestFix" FROM shares JOIN bike_states USING (bike_id)
           WHERE token_hash = $1 AND NOT revoked AND expires_at > $2`,
    values: [tokenHash, now],
  });
  return rows[0];
}

/** Returns whether `ownerId` has a share with `shareId`. */
export async function markShareRevoked(
  database: Queryable,
  ownerId: string,
  shareId: string
): Promise<boolean> {
  const { rowCount } = await database.query(
    `UPDATE shares SET revoked = true FROM bikes
     WHERE shares.id = $1 AND bikes.id = bike_id AND owner_id = $2`,
    [shareId, ownerId]
  );
  return rowCount === 1;
}

export async function deleteEndedShares(
  client: pg.PoolClient,
  bikeId: string,
  now: Date
): Promise<void> {
  await client.query(
    'DELETE FROM shares WHERE bike_id = $1 AND (revoked OR expires_at <= $2)',
    [bikeId, now]
  );
}
