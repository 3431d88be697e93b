// The ways in which a pairing ends. Rides and their positions stay with the owner.

import { type Bike, normalizePairingCode } from '@spokewatch/shared';
import type pg from 'pg';
import type { ServerDependencies } from '../../dependencies';
import { findTheftTrailStart } from '../cases/theftTrail';
import { runInTransaction } from '../db/transaction';
import { ApiError } from '../errors';
import {
  lockTrackerByFrameNumber,
  markTrackerUnpaired,
  clearPairingLock,
} from '../trackers/trackerQueries';
import { lockUser } from '../users/userQueries';
import { findPairedBikeByTracker, markBikeUnpaired } from './bikeQueries';
import { lockPairedBike } from './bikes';

async function assertNoOpenTheftCase(
  client: pg.PoolClient,
  bike: Bike
): Promise<void> {
  if ((await findTheftTrailStart(client, bike.id)) !== null) {
    throw new ApiError(
      'theft_case_open',
      `The bike with frameNumber ${bike.frameNumber} has an open stolen case`
    );
  }
}

/** The caller holds the tracker's row lock. The tracker of a stolen bike stays locked against pairing. */
export async function endPairing(
  client: pg.PoolClient,
  bike: Bike,
  now: Date
): Promise<void> {
  await markBikeUnpaired(client, bike.id);
  await markTrackerUnpaired(client, bike.trackerId, {
    unpairedAt: now,
    locked: bike.state === 'stolen',
  });
}

export function unpairBike(
  { pool, clock }: ServerDependencies,
  userId: string,
  bikeId: string
): Promise<void> {
  return runInTransaction(pool, async client => {
    await lockUser(client, userId);
    const bike = await lockPairedBike(client, userId, bikeId);
    await assertNoOpenTheftCase(client, bike);
    await endPairing(client, bike, clock.getCurrentTime());
  });
}

/** Lets a locked or still paired tracker be paired again. */
export function releaseTracker(
  pool: pg.Pool,
  frameNumber: string,
  now: Date
): Promise<void> {
  return runInTransaction(pool, async client => {
    const tracker = await lockTrackerByFrameNumber(
      client,
      normalizePairingCode(frameNumber)
    );
    if (!tracker) {
      throw new Error(`No tracker has frameNumber ${frameNumber}`);
    }
    const bike = await findPairedBikeByTracker(client, tracker.id);
    if (bike) {
      await assertNoOpenTheftCase(client, bike);
      await endPairing(client, bike, now);
    }
    await clearPairingLock(client, tracker.id);
  });
}
