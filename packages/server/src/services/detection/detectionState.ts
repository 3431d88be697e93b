import { reduceRideActivity, type RideActivity } from '../rides/rideActivity';
import type { Fix } from '../tracking/trackerReport';
import { type DriftState, INITIAL_DRIFT_STATE } from './driftRule';
import { INITIAL_PARKING_STATE, type ParkingState } from './parking';

/** Stored as JSON in bike_states, so renaming a field needs a migration. */
export interface DetectionState {
  rideActivity: RideActivity;
  isSpeedArmed: boolean;
  parking: ParkingState;
  drift: DriftState;
}

/** Returns the state before a bike's first report. `firstFix` is the fix that it took over at pairing. */
export function createDetectionState(firstFix: Fix | null): DetectionState {
  return {
    rideActivity: firstFix && reduceRideActivity(null, firstFix).state,
    isSpeedArmed: true,
    parking: {
      ...INITIAL_PARKING_STATE,
      location: firstFix && { lat: firstFix.lat, lon: firstFix.lon },
    },
    drift: INITIAL_DRIFT_STATE,
  };
}
