// The test login and its bikes.

import type { Bike, User } from '@spokewatch/shared';
import type { ServerDependencies } from '../../src/dependencies';
import { listPairedBikes } from '../../src/services/bikes/bikeQueries';
import { importTrackers } from '../../src/services/trackers/trackerImport';
import { upsertUser } from '../../src/services/users/userQueries';

export const TEST_OWNER_EMAIL = 'owner@spokewatch.test';

export interface DevTracker {
  frameNumber: string;
  trackerCode: string;
  secret: string;
}

export function createDevTracker(
  frameNumber: string,
  trackerCode: string
): DevTracker {
  return {
    frameNumber,
    trackerCode,
    secret: `development-tracker-secret-${frameNumber}`,
  };
}

export const RIDING_TRACKER = createDevTracker('SW26-104377', 'K7QM-4XWD');
export const PARKED_TRACKER = createDevTracker('SW26-208154', 'T3HB-9RNE');
export const UNPAIRED_TRACKER = createDevTracker('SW27-000912', 'P5ZC-2VGA');

export async function importDevTracker(
  { pool }: ServerDependencies,
  tracker: DevTracker
): Promise<void> {
  const { frameNumber, trackerCode, secret } = tracker;
  await importTrackers(
    pool,
    `frameNumber,trackerCode,secret\n${frameNumber},${trackerCode},${secret}`
  );
}

export function upsertTestOwner({
  pool,
  clock,
}: ServerDependencies): Promise<User> {
  return upsertUser(pool, TEST_OWNER_EMAIL, clock.getCurrentTime());
}

export async function listTestOwnerBikes(
  dependencies: ServerDependencies
): Promise<Bike[]> {
  const owner = await upsertTestOwner(dependencies);
  return listPairedBikes(dependencies.pool, owner.id);
}
