// Read access to an owner's rides, including those of unpaired bikes.

import type { Page, Ride, RideDetail, RideListQuery } from '@spokewatch/shared';
import { getOwnedBike } from '../bikes/bikes';
import { createPage, decodeCursor } from '../db/pagination';
import type { Queryable } from '../db/pool';
import { createNotFoundError } from '../errors';
import { assertResourceId } from '../validation';
import { findOwnedRide, listRidesBefore, type RideFilter } from './rideQueries';

/** Throws `not_found` if `bikeId` is given and `userId` does not own that bike. */
export async function createRideFilter(
  database: Queryable,
  userId: string,
  bikeId: string | undefined
): Promise<RideFilter> {
  if (bikeId === undefined) {
    return { column: 'owner_id', id: userId };
  }
  const bike = await getOwnedBike(database, userId, bikeId);
  return { column: 'bike_id', id: bike.id };
}

export async function listRides(
  database: Queryable,
  userId: string,
  { bikeId, cursor, limit }: RideListQuery
): Promise<Page<Ride>> {
  const pageKey = decodeCursor(cursor);
  const filter = await createRideFilter(database, userId, bikeId);
  const rides = await listRidesBefore(database, filter, pageKey, limit + 1);
  return createPage(rides, limit, ride => ({
    timestamp: ride.start,
    id: ride.id,
  }));
}

/** Throws `not_found` unless `userId` owns the ride. */
export async function getRide(
  database: Queryable,
  userId: string,
  rideId: string
): Promise<RideDetail> {
  assertResourceId('Ride', rideId);
  const ride = await findOwnedRide(database, userId, rideId);
  if (!ride) {
    throw createNotFoundError('Ride', rideId);
  }
  return ride;
}
