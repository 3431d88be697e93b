// Decides whether a ride is active. Ingest runs this reducer on each new fix,
// and the ride job replays it over stored positions.

import { MINUTE_MS } from '@spokewatch/shared';
import type { Fix } from '../tracking/trackerReport';

export const MIN_RIDING_SPEED_KMH = 3;
export const RIDE_START_DURATION_MS = MINUTE_MS;
export const RIDE_IDLE_TIMEOUT_MS = 5 * MINUTE_MS;

/** The fields of a fix from which rides are computed. */
export type RideFix = Omit<Fix, 'batteryPct' | 'accuracyM'>;

/** From the first riding fix of a run to its most recent one. */
export interface RideInterval {
  startMs: number;
  endMs: number;
}

/** The current run of riding fixes, or null. It is an active ride once it spans RIDE_START_DURATION_MS. */
export type RideActivity = RideInterval | null;

export interface RideActivityResult {
  state: RideActivity;
  /** The ride that this fix shows to be over. */
  endedRide: RideInterval | null;
  /** Whether this fix made a ride active. */
  hasRideStarted: boolean;
}

/** A locked bike that is shaken reports `moving` with no speed, which is not riding. */
export function isRidingFix(fix: RideFix): boolean {
  return fix.moving && fix.speedKmh >= MIN_RIDING_SPEED_KMH;
}

export function isRideActive(state: RideActivity): boolean {
  return (
    state !== null && state.endMs - state.startMs >= RIDE_START_DURATION_MS
  );
}

/** Returns the time from which a riding fix no longer extends `run`. */
export function getIdleDeadlineMs(run: RideInterval): number {
  return run.endMs + RIDE_IDLE_TIMEOUT_MS;
}

/** `fix` must be newer than every fix that `state` has seen. */
export function reduceRideActivity(
  state: RideActivity,
  fix: RideFix
): RideActivityResult {
  const hasTimedOut =
    state !== null && fix.timestampMs >= getIdleDeadlineMs(state);
  const endedRide = hasTimedOut && isRideActive(state) ? state : null;
  const run = hasTimedOut ? null : state;

  if (!isRidingFix(fix)) {
    // An active ride continues through a stop. A shorter run must be consecutive.
    return {
      state: isRideActive(run) ? run : null,
      endedRide,
      hasRideStarted: false,
    };
  }
  const extendedRun = {
    startMs: run?.startMs ?? fix.timestampMs,
    endMs: fix.timestampMs,
  };
  return {
    state: extendedRun,
    endedRide,
    hasRideStarted: !isRideActive(run) && isRideActive(extendedRun),
  };
}
