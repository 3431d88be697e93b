import type { Bike } from '@spokewatch/shared';
import type { ServerDependencies } from '../../src/dependencies';

export async function seedGeofences(
  _dependencies: ServerDependencies,
  _ridingBike: Bike,
  _parkedBike: Bike
): Promise<void> {}
