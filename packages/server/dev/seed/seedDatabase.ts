import type { Bike } from '@spokewatch/shared';
import type { ServerDependencies } from '../../src/dependencies';
import { pairBike } from '../../src/services/bikes/pairing';
import { seedDealers } from './seedDealers';
import { seedGeofences } from './seedGeofences';
import { seedRides } from './seedRides';
import {
  type DevTracker,
  importDevTracker,
  PARKED_TRACKER,
  RIDING_TRACKER,
  UNPAIRED_TRACKER,
  upsertTestOwner,
} from './testAccount';

export async function pairTestBike(
  dependencies: ServerDependencies,
  tracker: DevTracker,
  nickname: string
): Promise<Bike> {
  const owner = await upsertTestOwner(dependencies);
  await importDevTracker(dependencies, tracker);
  return pairBike(dependencies, owner.id, { ...tracker, nickname });
}

/** Seeds an empty database. A database that has trackers is left as it is. */
export async function seedDatabase(
  dependencies: ServerDependencies
): Promise<void> {
  const { rowCount } = await dependencies.pool.query(
    'SELECT FROM trackers LIMIT 1'
  );
  if (rowCount !== 0) {
    return;
  }
  console.log('Seeding the development database');
  const ridingBike = await pairTestBike(
    dependencies,
    RIDING_TRACKER,
    'Blue bike'
  );
  const parkedBike = await pairTestBike(
    dependencies,
    PARKED_TRACKER,
    'Cargo bike'
  );
  await importDevTracker(dependencies, UNPAIRED_TRACKER);
  await seedRides(dependencies, ridingBike);
  await seedGeofences(dependencies, ridingBike, parkedBike);
  await seedDealers(dependencies);
}
