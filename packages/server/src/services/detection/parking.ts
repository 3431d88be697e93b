// The parked period: where the bike was left, and what has happened to it since.

import {
  calculateDistanceM,
  type Coordinates,
  MINUTE_MS,
} from '@spokewatch/shared';
import {
  getIdleDeadlineMs,
  isRideActive,
  type RideActivity,
  type RideInterval,
} from '../rides/rideActivity';
import type { Fix } from '../tracking/trackerReport';

/** The distance from the parked fix that normal GPS error explains. */
export const PARKED_RADIUS_M = 30;
/** The distance from the parked fix that poor reception explains. */
export const MAX_DRIFT_RADIUS_M = 500;
/** Above a parked tracker's reporting interval. */
const MAX_FIRST_STOP_DELAY_MS = 15 * MINUTE_MS;

export interface ParkingState {
  /** The parked fix. Null until the bike has a fix. */
  location: Coordinates | null;
  /** The start of the parked period. 0 for the bike's first one. */
  startMs: number;
  /** The time of the newest `moving` fix or `moved` event. 0 if there was none. */
  lastMotionMs: number;
  isMovedPending: boolean;
  hasMovedFired: boolean;
  hasPreviousPeriodFired: boolean;
  lastEndedRide: RideInterval | null;
}

export const INITIAL_PARKING_STATE: ParkingState = {
  location: null,
  startMs: 0,
  lastMotionMs: 0,
  isMovedPending: false,
  hasMovedFired: false,
  hasPreviousPeriodFired: false,
  lastEndedRide: null,
};

export function getParkedRadiusM(accuracyM: number | null): number {
  return Math.max(PARKED_RADIUS_M, accuracyM ?? 0);
}

/** Sets the first parked fix and the last motion. It runs for every fix, and listing the fields is faster than a spread. */
export function applyFixToParking(state: ParkingState, fix: Fix): ParkingState {
  return {
    location: state.location ?? { lat: fix.lat, lon: fix.lon },
    startMs: state.startMs,
    lastMotionMs: fix.moving
      ? Math.max(state.lastMotionMs, fix.timestampMs)
      : state.lastMotionMs,
    isMovedPending: state.isMovedPending,
    hasMovedFired: state.hasMovedFired,
    hasPreviousPeriodFired: state.hasPreviousPeriodFired,
    lastEndedRide: state.lastEndedRide,
  };
}

export function startParkedPeriod(
  state: ParkingState,
  { lat, lon }: Coordinates,
  startMs: number
): ParkingState {
  return {
    ...state,
    location: { lat, lon },
    startMs,
    isMovedPending: false,
    hasMovedFired: false,
    hasPreviousPeriodFired: state.hasMovedFired,
  };
}

/**
 * Returns where a ride left the bike. A bike travels on after its last moving
 * fix, so a stationary `nextFix` nearby is the more accurate location.
 */
export function selectRideEndFix(lastRideFix: Fix, nextFix: Fix): Fix {
  const isNextFixFirstStop =
    lastRideFix.moving &&
    !nextFix.moving &&
    nextFix.timestampMs - lastRideFix.timestampMs <= MAX_FIRST_STOP_DELAY_MS &&
    calculateDistanceM(lastRideFix, nextFix) <= MAX_DRIFT_RADIUS_M;
  return isNextFixFirstStop ? nextFix : lastRideFix;
}

/** Starts a parked period at `location`, once, if `ride` has ended by `timestampMs`. */
export function parkAfterRide(
  state: ParkingState,
  ride: RideActivity,
  location: Coordinates,
  timestampMs: number
): ParkingState {
  if (
    ride === null ||
    !isRideActive(ride) ||
    ride.endMs === state.lastEndedRide?.endMs
  ) {
    return state;
  }
  const endedAtMs = getIdleDeadlineMs(ride);
  return timestampMs < endedAtMs
    ? state
    : {
        ...startParkedPeriod(state, location, endedAtMs),
        isMovedPending: state.isMovedPending,
        lastEndedRide: ride,
      };
}
