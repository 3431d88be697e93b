// Recomputes a bike's rides around its pending updates.

import { randomUUID } from 'node:crypto';
import type pg from 'pg';
import type { ServerDependencies } from '../../dependencies';
import { runInTransaction } from '../db/transaction';
import {
  dequeueDueUpdates,
  insertPendingUpdates,
} from './pendingUpdateQueries';
import {
  getIdleDeadlineMs,
  isRidingFix,
  type RideFix,
  type RideInterval,
} from './rideActivity';
import { eraseRidePositions } from './rideDeletion';
import { listDeletedRides } from './rideDeletionQueries';
import { type DetectedRide, detectRides } from './rideDetection';
import { calculateRideEstimates, type RideFactors } from './rideFigures';
import { hasOverlap, mergeNearbyIntervals } from './rideIntervals';
import {
  deleteRides,
  insertRides,
  listFixesAround,
  listRecordedRides,
  lockBikeRides,
  type LockedBike,
  type RecordedRide,
  type RideRecord,
} from './rideRecordingQueries';

interface RecordingContext {
  client: pg.PoolClient;
  bike: LockedBike;
  /** The server's time, or that of the latest fix if the tracker's clock is ahead. */
  bikeTimeMs: number;
  currentFactors: RideFactors;
}

/** A ride keeps the id and factors of the earliest recorded ride that it overlaps. */
function createRideRecord(
  ride: DetectedRide,
  recordedRides: RecordedRide[],
  currentFactors: RideFactors
): RideRecord {
  const { id, weightKg, co2KgPerKm } = recordedRides.find(recordedRide =>
    hasOverlap(recordedRide, ride)
  ) ?? { id: randomUUID(), ...currentFactors };
  const factors = { weightKg, co2KgPerKm };
  return {
    id,
    ...ride,
    ...factors,
    ...calculateRideEstimates(ride.distanceKm, factors),
  };
}

/** Replaces the rides recorded in `interval` with those of `rides` that have ended. */
async function replaceRides(
  { client, bike, bikeTimeMs, currentFactors }: RecordingContext,
  interval: RideInterval,
  rides: DetectedRide[]
): Promise<void> {
  const activeRide = rides.find(ride => getIdleDeadlineMs(ride) > bikeTimeMs);
  const recordedRides = await listRecordedRides(client, bike.id, interval);
  // A recorded ride that has become active again is replaced when it ends.
  const replacedRideIds = recordedRides
    .filter(ride => !activeRide || !hasOverlap(ride, activeRide))
    .map(ride => ride.id);
  const records = rides
    .filter(ride => ride !== activeRide)
    .map(ride => createRideRecord(ride, recordedRides, currentFactors));

  if (replacedRideIds.length > 0) {
    await deleteRides(client, bike.id, replacedRideIds);
  }
  if (records.length > 0) {
    await insertRides(client, bike, records);
  }
}

/** Ingest schedules nothing for a continuing run, so an update must stay pending until the run's idle deadline. */
async function rescheduleActiveRun(
  { client, bike, bikeTimeMs }: RecordingContext,
  fixes: RideFix[]
): Promise<void> {
  const lastRidingFixMs = fixes.findLast(isRidingFix)?.timestampMs;
  if (lastRidingFixMs === undefined) {
    return;
  }
  const interval = { startMs: lastRidingFixMs, endMs: lastRidingFixMs };
  const dueMs = getIdleDeadlineMs(interval);
  if (dueMs > bikeTimeMs) {
    await insertPendingUpdates(client, [
      { ...interval, bikeId: bike.id, dueMs },
    ]);
  }
}

async function recordRidesAround(
  context: RecordingContext,
  changedInterval: RideInterval
): Promise<void> {
  const { client, bike } = context;
  const fixes = await listFixesAround(client, bike.id, changedInterval);
  const firstFix = fixes.at(0);
  const lastFix = fixes.at(-1);
  if (!firstFix || !lastFix) {
    return;
  }
  const interval = {
    startMs: firstFix.timestampMs,
    endMs: lastFix.timestampMs,
  };

  // Ingest stores the positions of a deleted ride again when the tracker resends them.
  const deletedRides = await listDeletedRides(client, bike.id, interval);
  for (const deletedRide of deletedRides) {
    await eraseRidePositions(client, bike, deletedRide);
  }

  await replaceRides(context, interval, detectRides(fixes, deletedRides));
  await rescheduleActiveRun(context, fixes);
}

/** Applies the bike's pending updates that are due at `now`, in one transaction. */
export function recordDueRides(
  { pool, config }: ServerDependencies,
  bikeId: string,
  now: Date
): Promise<void> {
  return runInTransaction(pool, async client => {
    const bike = await lockBikeRides(client, bikeId);
    if (!bike) {
      return;
    }
    const context: RecordingContext = {
      client,
      bike,
      bikeTimeMs: Math.max(now.getTime(), bike.latestFixMs),
      currentFactors: {
        weightKg: bike.ownerWeightKg,
        co2KgPerKm: config.CO2_KG_PER_KM,
      },
    };
    const changedIntervals = await dequeueDueUpdates(client, bikeId, now);
    for (const interval of mergeNearbyIntervals(changedIntervals)) {
      await recordRidesAround(context, interval);
    }
  });
}
