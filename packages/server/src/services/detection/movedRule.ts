// A tracker sends `moved` when its motion sensor triggers, before the bike has
// gone anywhere. The event therefore stays pending until a fix confirms it.

import {
  calculateDistanceM,
  type Coordinates,
  MINUTE_MS,
} from '@spokewatch/shared';
import {
  getIdleDeadlineMs,
  isRideActive,
  isRidingFix,
  RIDE_START_DURATION_MS,
  type RideActivity,
} from '../rides/rideActivity';
import type { LocatedEvent } from '../tracking/sensorEvents';
import type { Fix } from '../tracking/trackerReport';
import { createDetectedEvent, type RuleResult } from './detectedEvent';
import {
  applyFixToParking,
  getParkedRadiusM,
  MAX_DRIFT_RADIUS_M,
  PARKED_RADIUS_M,
  type ParkingState,
  startParkedPeriod,
} from './parking';

const MOTION_TIMEOUT_MS = 5 * MINUTE_MS;

/** The bike before the fix or event that is being evaluated. */
interface MovedContext {
  latestFix: Fix | null;
  rideActivity: RideActivity;
}

function isDuringRide(ride: RideActivity, timestampMs: number): boolean {
  return (
    ride !== null &&
    isRideActive(ride) &&
    timestampMs >= ride.startMs + RIDE_START_DURATION_MS &&
    timestampMs < getIdleDeadlineMs(ride)
  );
}

function hasMotionTimedOut(state: ParkingState, fix: Fix): boolean {
  return fix.timestampMs - state.lastMotionMs >= MOTION_TIMEOUT_MS;
}

function calculateDisplacementM(
  state: ParkingState,
  location: Coordinates | null
): number {
  return state.location && location
    ? calculateDistanceM(state.location, location)
    : 0;
}

function isStationaryBeyondDrift(
  state: ParkingState,
  fix: Fix | null
): boolean {
  return (
    fix !== null &&
    !fix.moving &&
    calculateDisplacementM(state, fix) > MAX_DRIFT_RADIUS_M
  );
}

/** Fires at most once in a parked period. */
function fireMoved(
  state: ParkingState,
  timestampMs: number,
  location: Coordinates | null
): RuleResult<ParkingState> {
  return {
    state: { ...state, isMovedPending: false, hasMovedFired: true },
    events: state.hasMovedFired
      ? []
      : [createDetectedEvent('moved', timestampMs, location)],
  };
}

/** MOTION_TIMEOUT_MS after the last motion, a moved bike is parked again, and an unconfirmed event is dropped. */
function applyMotionTimeout(state: ParkingState, fix: Fix): ParkingState {
  if (!hasMotionTimedOut(state, fix)) {
    return state;
  }
  return state.hasMovedFired
    ? startParkedPeriod(state, fix, fix.timestampMs)
    : { ...state, isMovedPending: false };
}

export function reduceMovedFix(
  previousState: ParkingState,
  fix: Fix,
  { latestFix, rideActivity }: MovedContext
): RuleResult<ParkingState> {
  const state = applyFixToParking(previousState, fix);
  if (isDuringRide(rideActivity, fix.timestampMs)) {
    // A riding fix shows that an event during a stop was the ride resuming.
    const hasRideResumed = state.isMovedPending && isRidingFix(fix);
    return {
      state: hasRideResumed ? { ...state, isMovedPending: false } : state,
      events: [],
    };
  }

  const isEventConfirmed =
    state.isMovedPending &&
    calculateDisplacementM(state, fix) > getParkedRadiusM(fix.accuracyM);
  const isMovedWithoutEvent =
    isStationaryBeyondDrift(state, fix) &&
    isStationaryBeyondDrift(state, latestFix);
  const result =
    isEventConfirmed || isMovedWithoutEvent
      ? fireMoved(state, fix.timestampMs, fix)
      : { state, events: [] };
  return {
    state: applyMotionTimeout(result.state, fix),
    events: result.events,
  };
}

/** Evaluates an event that arrived after `latestFix` and is dated before it. */
function reduceLateEvent(
  state: ParkingState,
  { timestampMs, location }: LocatedEvent,
  latestFix: Fix,
  rideActivity: RideActivity
): RuleResult<ParkingState> {
  const hasMoved =
    location !== null &&
    calculateDistanceM(location, latestFix) > PARKED_RADIUS_M;

  // An event of an earlier parked period must not set hasMovedFired for the current one.
  if (timestampMs < state.startMs) {
    return hasMoved && !state.hasPreviousPeriodFired
      ? {
          state: { ...state, hasPreviousPeriodFired: true },
          events: [createDetectedEvent('moved', timestampMs, location)],
        }
      : { state, events: [] };
  }
  if (hasMoved) {
    return fireMoved(state, timestampMs, location);
  }
  const isAlreadyCleared =
    isRideActive(rideActivity) || hasMotionTimedOut(state, latestFix);
  return {
    state: isAlreadyCleared ? state : { ...state, isMovedPending: true },
    events: [],
  };
}

export function reduceMovedEvent(
  previousState: ParkingState,
  event: LocatedEvent,
  { latestFix, rideActivity }: MovedContext
): RuleResult<ParkingState> {
  const { timestampMs, location, accuracyM } = event;
  const state = {
    ...previousState,
    lastMotionMs: Math.max(previousState.lastMotionMs, timestampMs),
  };
  const isRideEvent =
    isDuringRide(rideActivity, timestampMs) ||
    isDuringRide(state.lastEndedRide, timestampMs);
  if (latestFix !== null && timestampMs < latestFix.timestampMs) {
    return isRideEvent
      ? { state, events: [] }
      : reduceLateEvent(state, event, latestFix, rideActivity);
  }
  // A ride stays active for 5 minutes after the bike is parked. An event in that time can be a theft, so it stays pending.
  if (
    !isRideEvent &&
    calculateDisplacementM(state, location) > getParkedRadiusM(accuracyM)
  ) {
    return fireMoved(state, timestampMs, location);
  }
  return { state: { ...state, isMovedPending: true }, events: [] };
}
