import type { Bike } from '@spokewatch/shared';
import type pg from 'pg';
import { getFirstRow, type Queryable } from '../db/pool';

const SELECT_BIKES = `
  SELECT bikes.id, owner_id AS "ownerId", tracker_id AS "trackerId",
         frame_number AS "frameNumber", nickname, paired_at AS "pairedAt", state
  FROM bikes JOIN trackers ON trackers.id = bikes.tracker_id`;

interface NewBike {
  ownerId: string;
  trackerId: string;
  nickname: string;
  pairedAt: Date;
}

export async function listPairedBikes(
  database: Queryable,
  ownerId: string
): Promise<Bike[]> {
  const { rows } = await database.query<Bike>(
    `${SELECT_BIKES} WHERE owner_id = $1 AND state <> 'unpaired' ORDER BY paired_at, bikes.id`,
    [ownerId]
  );
  return rows;
}

export async function findOwnedBike(
  database: Queryable,
  ownerId: string,
  bikeId: string
): Promise<Bike | undefined> {
  const { rows } = await database.query<Bike>({
    name: 'findOwnedBike',
    text: `${SELECT_BIKES} WHERE bikes.id = $1 AND owner_id = $2`,
    values: [bikeId, ownerId],
  });
  return rows[0];
}

export async function findPairedBikeByTracker(
  database: Queryable,
  trackerId: string
): Promise<Bike | undefined> {
  const { rows } = await database.query<Bike>(
    `${SELECT_BIKES} WHERE tracker_id = $1 AND state <> 'unpaired'`,
    [trackerId]
  );
  return rows[0];
}

/** Returns the new bike's id. */
export async function insertBike(
  client: pg.PoolClient,
  bike: NewBike
): Promise<string> {
  const result = await client.query<{ id: string }>(
    `INSERT INTO bikes (owner_id, tracker_id, nickname, paired_at)
     VALUES ($1, $2, $3, $4) RETURNING id`,
    [bike.ownerId, bike.trackerId, bike.nickname, bike.pairedAt]
  );
  return getFirstRow(result).id;
}

export async function updateBikeNickname(
  database: Queryable,
  bikeId: string,
  nickname: string
): Promise<void> {
  await database.query('UPDATE bikes SET nickname = $2 WHERE id = $1', [
    bikeId,
    nickname,
  ]);
}

/** Also deletes the bike's geofences and shares. */
export async function markBikeUnpaired(
  client: pg.PoolClient,
  bikeId: string
): Promise<void> {
  await client.query(
    `WITH deleted_geofences AS (DELETE FROM geofences WHERE bike_id = $1),
          deleted_shares AS (DELETE FROM shares WHERE bike_id = $1)
     UPDATE bikes SET state = 'unpaired' WHERE id = $1`,
    [bikeId]
  );
}
