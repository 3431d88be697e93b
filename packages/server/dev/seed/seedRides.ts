import type { Bike } from '@spokewatch/shared';
import type { ServerDependencies } from '../../src/dependencies';

export async function seedRides(
  _dependencies: ServerDependencies,
  _ridingBike: Bike
): Promise<void> {}
