// Creates rides through ingest and the ride job.

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@spokewatch/shared';
import { updateRides } from '../src/jobs/updateRides';
import { createPosition } from './factories';

const POSITION_INTERVAL_MS = 10 * SECOND_MS;

/** Returns the positions of a trip due north at a constant speed, from the ISO timestamp `start`. */
export function createTripPositions(
  start,
  { distanceM = 3000, durationMs = 10 * MINUTE_MS, startNorthM = 0 } = {}
) {
  const segmentCount = durationMs / POSITION_INTERVAL_MS;
  return Array.from({ length: segmentCount + 1 }, (_, index) =>
    createPosition(
      new Date(Date.parse(start) + index * POSITION_INTERVAL_MS).toISOString(),
      {
        northM: startNorthM + (distanceM * index) / segmentCount,
        speedKmh: distanceM / 1000 / (durationMs / HOUR_MS),
      }
    )
  );
}

export async function fetchRides(owner, query = {}) {
  const response = await owner.api.get('/rides').query(query).expect(200);
  return response.body.items;
}

/** Sends `positions` in one report, runs the ride job and returns the bike's rides. */
export async function recordPositions(
  server,
  { owner, tracker, bike },
  positions
) {
  await tracker.sendPositions(...positions);
  await updateRides(server);
  return fetchRides(owner, { bikeId: bike.id });
}
