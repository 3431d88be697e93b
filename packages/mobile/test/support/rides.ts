// Records rides through the real server's ingest and ride job.

import { HOUR_MS, SECOND_MS } from '@spokewatch/shared';
import { waitFor } from '@testing-library/react-native';
import { createPosition, createTestBike } from './server';

const SEGMENT_LENGTH_M = 50;
const SEGMENT_DURATION_MS = 10 * SECOND_MS;

/** Returns the positions of a trip due north from ORIGIN at 18 km/h. By default, 3 km in 10 minutes. */
export function createTripPositions({
  startMs = Date.now() - HOUR_MS,
  distanceM = 3000,
} = {}) {
  return Array.from({ length: distanceM / SEGMENT_LENGTH_M + 1 }, (_, index) =>
    createPosition({
      ts: new Date(startMs + index * SEGMENT_DURATION_MS).toISOString(),
      northM: index * SEGMENT_LENGTH_M,
      speedKmh: 18,
    })
  );
}

/** Pairs a bike that reports `trips`, and resolves when each is listed as a ride. */
export async function createBikeWithRides({
  trips = [createTripPositions()],
  ...bikeOptions
} = {}) {
  const testBike = await createTestBike({
    ...bikeOptions,
    positions: trips.flat(),
  });
  const rides = await waitFor(async () => {
    const { items } = await testBike.owner.sendRequest(
      'GET',
      `/rides?limit=100&bikeId=${testBike.bike.id}`
    );
    expect(items).toHaveLength(trips.length);
    return items;
  });
  return { ...testBike, rides };
}
