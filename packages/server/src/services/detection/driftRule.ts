// Keeps the GPS drift of a parked bike from crossing geofences repeatedly.

import { calculateDistanceM, type Coordinates } from '@spokewatch/shared';
import { isRideActive, type RideActivity } from '../rides/rideActivity';
import type { Fix } from '../tracking/trackerReport';
import {
  getParkedRadiusM,
  MAX_DRIFT_RADIUS_M,
  type ParkingState,
} from './parking';

/** Covers the stationary fixes since the last `moving` one. */
export interface DriftState {
  crossedGeofenceIds: string[];
  hasCrossedBack: boolean;
}

export const INITIAL_DRIFT_STATE: DriftState = {
  crossedGeofenceIds: [],
  hasCrossedBack: false,
};

interface DriftContext {
  drift: DriftState;
  parking: ParkingState;
  rideActivity: RideActivity;
}

/** Returns the location that geofences use for `fix`: the parked fix, if drift explains the difference. */
export function correctDrift(
  fix: Fix,
  { drift, parking, rideActivity }: DriftContext
): Coordinates {
  if (fix.moving || parking.location === null || isRideActive(rideActivity)) {
    return fix;
  }
  const driftRadiusM = Math.max(
    getParkedRadiusM(fix.accuracyM),
    drift.hasCrossedBack ? MAX_DRIFT_RADIUS_M : 0
  );
  return calculateDistanceM(parking.location, fix) <= driftRadiusM
    ? parking.location
    : fix;
}

/** `geofenceIds` are the geofences that `fix` crossed. */
export function reduceDrift(
  state: DriftState,
  fix: Fix,
  geofenceIds: string[]
): DriftState {
  if (fix.moving) {
    return INITIAL_DRIFT_STATE;
  }
  if (state.hasCrossedBack || geofenceIds.length === 0) {
    return state;
  }
  return {
    crossedGeofenceIds: [...state.crossedGeofenceIds, ...geofenceIds],
    hasCrossedBack: geofenceIds.some(id =>
      state.crossedGeofenceIds.includes(id)
    ),
  };
}
