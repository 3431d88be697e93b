// Tells the ride job which positions have changed. This runs in every ingest
// transaction, so a parked bike or a continuing ride causes no SQL statement.

import { MINUTE_MS, SECOND_MS } from '@spokewatch/shared';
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
/** A past ride that arrives in many reports is recomputed once in this time, instead of once for each report. */
const BACKLOG_UPDATE_INTERVAL_MS = 2 * SECOND_MS;

/** The fixes of one report, oldest first, with the bike's state from before that report. */
export interface IngestedFixes extends BikeFixes {
  /** A fix that is not newer than this is late or repeated. 0 if the bike had no fix. */
  previousLatestFixMs: number;
  previousRideActivity: RideActivity;
}

interface RunChanges {
  /** The runs that a report starts, ends, or extends after the job may have recorded them. */
  changedRuns: RideInterval[];
  /** Whether the run from before the report is still the current one. */
  isSameRun: boolean;
}

interface UpdatePlan {
  updates: PendingUpdate[];
  /** Null if the job's scheduled runs suffice. */
  jobDelayMs: number | null;
}

function findRunChanges(
  { fixes, previousLatestFixMs, previousRideActivity }: IngestedFixes,
  nowMs: number
): RunChanges {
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

  const isSameRun =
    previousRideActivity !== null &&
    previousRideActivity.startMs === activity?.startMs;
  // A run gets a pending update when it starts and when it becomes a ride. The job keeps it until the run's idle deadline.
  const hasPendingUpdate =
    isSameRun &&
    isRideActive(previousRideActivity) === isRideActive(activity) &&
    nowMs < getIdleDeadlineMs(previousRideActivity) - CLOCK_MARGIN_MS;
  return {
    changedRuns: hasPendingUpdate ? [] : [...runByStartMs.values()],
    isSameRun,
  };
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

function planUpdates(report: IngestedFixes, nowMs: number): UpdatePlan {
  const { bikeId, fixes, previousLatestFixMs } = report;
  const { changedRuns, isSameRun } = findRunChanges(report, nowMs);
  const intervals = [...listLateFixIntervals(report), ...changedRuns];

  // A tracker whose clock is ahead can show that a ride is over before the server's clock does.
  const bikeTimeMs = Math.max(
    nowMs,
    previousLatestFixMs,
    fixes.at(-1)?.timestampMs ?? 0
  );
  const pastIntervals = intervals.filter(
    interval => getIdleDeadlineMs(interval) <= bikeTimeMs
  );
  const recentIntervals = intervals.filter(
    interval => getIdleDeadlineMs(interval) > bikeTimeMs
  );

  const continuesBacklog = isSameRun && changedRuns.length > 0;
  const dueMs = continuesBacklog
    ? Math.ceil(nowMs / BACKLOG_UPDATE_INTERVAL_MS) * BACKLOG_UPDATE_INTERVAL_MS
    : nowMs - CLOCK_MARGIN_MS;

  return {
    updates: [
      ...mergeNearbyIntervals(pastIntervals).map(interval => ({
        ...interval,
        bikeId,
        dueMs,
      })),
      ...mergeNearbyIntervals(recentIntervals).map(interval => ({
        ...interval,
        bikeId,
        dueMs: getIdleDeadlineMs(interval),
      })),
    ],
    jobDelayMs: pastIntervals.length > 0 ? Math.max(0, dueMs - nowMs) : null,
  };
}

/** Called in the ingest transaction, with the trackers locked and the fixes stored. */
export async function scheduleRideUpdates(
  client: pg.PoolClient,
  reports: IngestedFixes[],
  now: Date
): Promise<void> {
  const plans = reports.map(report => planUpdates(report, now.getTime()));
  const updates = plans.flatMap(plan => plan.updates);
  if (updates.length > 0) {
    await insertPendingUpdates(client, updates);
  }
  for (const delayMs of new Set(plans.flatMap(plan => plan.jobDelayMs ?? []))) {
    await enqueueJob(client, 'updateRides', delayMs);
  }
}
