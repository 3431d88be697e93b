import type { Bike } from '@spokewatch/shared';
import type { ServerDependencies } from '../../src/dependencies';
import { createGeofence } from '../../src/services/geofences/geofences';
import { HOME_LOCATION, WORK_LOCATION } from '../simulator/locations';

const TOGGLES = { notifyEnter: true, notifyExit: true };
const HOME = { name: 'Home', ...HOME_LOCATION, radiusM: 100, ...TOGGLES };
const WORK = { name: 'Work', ...WORK_LOCATION, radiusM: 200, ...TOGGLES };

export async function seedGeofences(
  dependencies: ServerDependencies,
  ridingBike: Bike,
  parkedBike: Bike
): Promise<void> {
  await createGeofence(dependencies, ridingBike.ownerId, ridingBike.id, HOME);
  await createGeofence(dependencies, ridingBike.ownerId, ridingBike.id, WORK);
  await createGeofence(dependencies, parkedBike.ownerId, parkedBike.id, HOME);
}
