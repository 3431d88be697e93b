import type { RideActivity } from '../rides/rideActivity';

/** Stored as JSON in bike_states, so renaming a field needs a migration. */
export interface DetectionState {
  rideActivity: RideActivity;
}
