import type { Ride, RideDetail } from '@spokewatch/shared';
import type { PageKey } from '../db/pagination';
import type { Queryable } from '../db/pool';

const RIDE_COLUMNS = `
  id, bike_id AS "bikeId",
  (SELECT nickname FROM bikes WHERE bikes.id = bike_id) AS "bikeNickname",
  started_at AS "start", ended_at AS "end", distance_km AS "distanceKm",
  avg_kmh AS "avgKmh", max_kmh AS "maxKmh", kcal, co2_kg AS "co2Kg",
  moving_duration_seconds AS "movingDurationSeconds"`;

/** Selects an owner's rides or one bike's. Each column has an index with started_at. */
export interface RideFilter {
  column: 'owner_id' | 'bike_id';
  id: string;
}

export interface BucketSums {
  bucketIndex: number;
  distanceKm: number;
  movingDurationSeconds: number;
  kcal: number;
  co2Kg: number;
  rideCount: number;
}

/** Returns up to `rowCount` rides, newest first. */
export async function listRidesBefore(
  database: Queryable,
  filter: RideFilter,
  pageKey: PageKey,
  rowCount: number
): Promise<Ride[]> {
  const { rows } = await database.query<Ride>(
    `SELECT ${RIDE_COLUMNS} FROM rides
     WHERE ${filter.column} = $1 AND (started_at, id) < ($2, $3)
     ORDER BY started_at DESC, id DESC LIMIT $4`,
    [filter.id, pageKey.timestamp, pageKey.id, rowCount]
  );
  return rows;
}

export async function findOwnedRide(
  database: Queryable,
  ownerId: string,
  rideId: string
): Promise<RideDetail | undefined> {
  const { rows } = await database.query<RideDetail>(
    `SELECT ${RIDE_COLUMNS}, polyline FROM rides WHERE id = $1 AND owner_id = $2`,
    [rideId, ownerId]
  );
  return rows[0];
}

/** Sums the rides by the bucket in which they start. The last bucket ends before `to`. An empty bucket has no row. */
export async function sumRidesByBucket(
  database: Queryable,
  filter: RideFilter,
  bucketStarts: string[],
  to: string
): Promise<BucketSums[]> {
  const { rows } = await database.query<BucketSums>(
    `SELECT width_bucket(started_at, $2::timestamptz[]) - 1 AS "bucketIndex",
            sum(distance_km) AS "distanceKm",
            sum(moving_duration_seconds) AS "movingDurationSeconds",
            sum(kcal)::float8 AS kcal, sum(co2_kg) AS "co2Kg", count(*)::integer AS "rideCount"
     FROM rides
     WHERE ${filter.column} = $1 AND started_at >= $3 AND started_at < $4
     GROUP BY "bucketIndex" ORDER BY "bucketIndex"`,
    [filter.id, bucketStarts, bucketStarts[0], to]
  );
  return rows;
}
