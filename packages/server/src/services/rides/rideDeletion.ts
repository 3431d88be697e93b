import type pg from 'pg';
import type { ServerDependencies } from '../../dependencies';
import { findTheftTrailStart } from '../cases/theftTrail';
import { enqueueJob } from '../db/jobQueue';
import { runInTransaction } from '../db/transaction';
import { createNotFoundError } from '../errors';
import { insertPendingUpdates } from './pendingUpdateQueries';
import type { RideInterval } from './rideActivity';
import {
  deletePositions,
  insertDeletedRide,
  listDeletedRides,
} from './rideDeletionQueries';
import {
  deleteRides,
  lockBikeRides,
  type LockedBike,
} from './rideRecordingQueries';
import { getRide } from './rides';

/** Erases the positions of `ride`, except the bike's latest fix and an open theft case's trail. */
export async function eraseRidePositions(
  client: pg.PoolClient,
  bike: LockedBike,
  ride: RideInterval
): Promise<void> {
  await deletePositions(client, bike.id, ride, {
    latestFixAt: new Date(bike.latestFixMs),
    theftTrailStart: await findTheftTrailStart(client, bike.id),
  });
}

/** Has the ride job erase the positions of deleted rides that a theft trail from `trailStart` retained. */
export async function scheduleRetainedPositionErasure(
  client: pg.PoolClient,
  bikeId: string,
  trailStart: Date,
  now: Date
): Promise<void> {
  const deletedRides = await listDeletedRides(client, bikeId, {
    startMs: trailStart.getTime(),
    endMs: now.getTime(),
  });
  if (deletedRides.length > 0) {
    await insertPendingUpdates(
      client,
      deletedRides.map(ride => ({ ...ride, bikeId, dueMs: now.getTime() }))
    );
    await enqueueJob(client, 'updateRides');
  }
}

export function deleteRide(
  { pool }: ServerDependencies,
  userId: string,
  rideId: string
): Promise<void> {
  return runInTransaction(pool, async client => {
    const { bikeId } = await getRide(client, userId, rideId);
    const bike = await lockBikeRides(client, bikeId);
    // The previous lock holder may have extended or deleted the ride.
    const [ride] = await deleteRides(client, bikeId, [rideId]);
    if (!bike || !ride) {
      throw createNotFoundError('Ride', rideId);
    }
    await insertDeletedRide(client, bikeId, ride);
    await eraseRidePositions(client, bike, ride);
  });
}
