// Tells the ride job which positions have changed. This runs in every ingest
// transaction, so a parked bike or a continuing ride causes no SQL statement.

import { MINUTE_MS } from '@spokewatch/shared';
import type pg from 'pg';
import { enqueueJob } from '../db/jobQueue';
import type { BikeFixes } from '../tracking/positionQueries';
import {
  insertPendingUpdates,
  type PendingUpdate,
} from './pendingUpdateQueries';
import {
  getIdleDeadlineMs,
  isRideActive,
  isRidingFix,
  reduceRideActivity,
  type RideActivity,
  type RideInterval,
} from './rideActivity';
import { mergeNearbyIntervals } from './rideIntervals';

/** Covers the time until the ingest transaction commits, and clock skew between server processes. */
const CLOCK_MARGIN_MS = MINUTE_MS;

/** The fixes of one report, oldest first, with the bike's state from before that report. */
export interface IngestedFixes extends BikeFixes {
  /** A fix that is not newer than this is late or repeated. 0 if the bike had no fix. */
  previousLatestFixMs: number;
  previousRideActivity: RideActivity;
}

/** A run gets a pending update when it starts and when it becomes a ride. The job keeps it until the run's idle deadline. */
function hasPendingUpdate(
  previousRun: RideActivity,
  run: RideActivity,
  nowMs: number
): boolean {
  return (
    previousRun !== null &&
    previousRun.startMs === run?.startMs &&
    isRideActive(previousRun) === isRideActive(run) &&
    nowMs < getIdleDeadlineMs(previousRun) - CLOCK_MARGIN_MS
  );
}

/** Returns the runs that the report's new fixes start, end, or extend after the job may have recorded them. */
function listChangedRuns(
  { fixes, previousLatestFixMs, previousRideActivity }: IngestedFixes,
  nowMs: number
): RideInterval[] {
  const runByStartMs = new Map<number, RideInterval>();
  let activity = previousRideActivity;
  let latestFixMs = previousLatestFixMs;
  for (const fix of fixes) {
    if (fix.timestampMs <= latestFixMs) {
      continue;
    }
    const { state, endedRide } = reduceRideActivity(activity, fix);
    if (endedRide) {
      runByStartMs.set(endedRide.startMs, endedRide);
    }
    if (state && isRidingFix(fix)) {
      runByStartMs.set(state.startMs, state);
    }
    activity = state;
    latestFixMs = fix.timestampMs;
  }
  return hasPendingUpdate(previousRideActivity, activity, nowMs)
    ? []
    : [...runByStartMs.values()];
}

/** A late stationary fix counts too: it can interrupt the run that started a ride. */
function listLateFixIntervals({
  fixes,
  previousLatestFixMs,
}: IngestedFixes): RideInterval[] {
  return fixes
    .filter(fix => fix.timestampMs < previousLatestFixMs)
    .map(fix => ({ startMs: fix.timestampMs, endMs: fix.timestampMs }));
}

function createPendingUpdates(
  report: IngestedFixes,
  nowMs: number
): PendingUpdate[] {
  const { bikeId, fixes, previousLatestFixMs } = report;
  const intervals = [
    ...listLateFixIntervals(report),
    ...listChangedRuns(report, nowMs),
  ];
  // A tracker whose clock is ahead can show that a ride is over before the server's clock does.
  const bikeTimeMs = Math.max(
    nowMs,
    previousLatestFixMs,
    fixes.at(-1)?.timestampMs ?? 0
  );
  const dueIntervals = intervals.filter(
    interval => getIdleDeadlineMs(interval) <= bikeTimeMs
  );
  const recentIntervals = intervals.filter(
    interval => getIdleDeadlineMs(interval) > bikeTimeMs
  );
  return [
    ...mergeNearbyIntervals(dueIntervals).map(interval => ({
      ...interval,
      bikeId,
      dueMs: nowMs - CLOCK_MARGIN_MS,
    })),
    ...mergeNearbyIntervals(recentIntervals).map(interval => ({
      ...interval,
      bikeId,
      dueMs: getIdleDeadlineMs(interval),
    })),
  ];
}

/** Called in the ingest transaction, with the trackers locked and the fixes stored. */
export async function scheduleRideUpdates(
  client: pg.PoolClient,
  reports: IngestedFixes[],
  now: Date
): Promise<void> {
  const nowMs = now.getTime();
  const updates = reports.flatMap(report =>
    createPendingUpdates(report, nowMs)
  );
  if (updates.length > 0) {
    await insertPendingUpdates(client, updates);
  }
  if (updates.some(update => update.dueMs <= nowMs)) {
    await enqueueJob(client, 'updateRides');
  }
}
