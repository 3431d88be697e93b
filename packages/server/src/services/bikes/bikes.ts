// Access to an owner's bikes. Every route that takes a bike id authorizes it here.

import type { Bike } from '@spokewatch/shared';
import type pg from 'pg';
import type { ServerDependencies } from '../../dependencies';
import type { Queryable } from '../db/pool';
import { createNotFoundError } from '../errors';
import { lockTrackers } from '../trackers/trackerQueries';
import { assertResourceId } from '../validation';
import { findOwnedBike, updateBikeNickname } from './bikeQueries';

/** Returns the bike, paired or not. Throws `not_found` unless `userId` owns it. */
export async function getOwnedBike(
  database: Queryable,
  userId: string,
  bikeId: string
): Promise<Bike> {
  assertResourceId('Bike', bikeId);
  const bike = await findOwnedBike(database, userId, bikeId);
  if (!bike) {
    throw createNotFoundError('Bike', bikeId);
  }
  return bike;
}

/** Throws `not_found` unless `userId` owns the bike and it is still paired. */
export async function getPairedBike(
  database: Queryable,
  userId: string,
  bikeId: string
): Promise<Bike> {
  const bike = await getOwnedBike(database, userId, bikeId);
  if (bike.state === 'unpaired') {
    throw createNotFoundError('Bike', bikeId);
  }
  return bike;
}

/** Like getPairedBike, and blocks ingest and other changes to the bike until the transaction ends. */
export async function lockPairedBike(
  client: pg.PoolClient,
  userId: string,
  bikeId: string
): Promise<Bike> {
  const { trackerId } = await getPairedBike(client, userId, bikeId);
  await lockTrackers(client, [trackerId]);
  // The previous lock holder may have changed the bike.
  return getPairedBike(client, userId, bikeId);
}

export async function renameBike(
  { pool }: ServerDependencies,
  userId: string,
  bikeId: string,
  nickname: string
): Promise<Bike> {
  const bike = await getPairedBike(pool, userId, bikeId);
  await updateBikeNickname(pool, bike.id, nickname);
  return { ...bike, nickname };
}
