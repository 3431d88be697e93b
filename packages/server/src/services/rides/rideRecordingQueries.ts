import type pg from 'pg';
import {
  MIN_RIDING_SPEED_KMH,
  RIDE_IDLE_TIMEOUT_MS,
  type RideFix,
  type RideInterval,
} from './rideActivity';
import type { DetectedRide } from './rideDetection';
import type { RideFactors } from './rideFigures';

/** Selects a RideInterval. */
export const INTERVAL_COLUMNS = `
  (extract(epoch FROM started_at) * 1000)::float8 AS "startMs",
  (extract(epoch FROM ended_at) * 1000)::float8 AS "endMs"`;

export interface LockedBike {
  id: string;
  ownerId: string;
  ownerWeightKg: number;
  /** 0 if the bike has no fix. */
  latestFixMs: number;
}

export interface RecordedRide extends RideInterval, RideFactors {
  id: string;
}

export interface RideRecord extends RecordedRide, DetectedRide {
  kcal: number;
  co2Kg: number;
}

/** Serializes changes to a bike's rides without blocking ingest. Returns undefined if the bike was deleted. */
export async function lockBikeRides(
  client: pg.PoolClient,
  bikeId: string
): Promise<LockedBike | undefined> {
  // Ingest updates the bike's row when it raises an alert, so that row is locked only against deletion.
  await client.query({
    name: 'acquireBikeRidesLock',
    text: 'SELECT pg_advisory_xact_lock(hashtextextended($1, 0))',
    values: [`rides of ${bikeId}`],
  });
  const { rows } = await client.query<LockedBike>({
    name: 'lockBikeRides',
    text: `SELECT bikes.id, owner_id AS "ownerId", weight_kg AS "ownerWeightKg",
                  coalesce((latest_fix ->> 'timestampMs')::float8, 0) AS "latestFixMs"
           FROM bikes
           JOIN users ON users.id = owner_id
           LEFT JOIN bike_states ON bike_id = bikes.id
           WHERE bikes.id = $1
           FOR KEY SHARE OF bikes`,
    values: [bikeId],
  });
  return rows[0];
}

/**
 * Returns the fixes in `interval`, oldest first. Each end is first extended for
 * as long as another riding fix is within the idle timeout, so no ride is truncated.
 */
export async function listFixesAround(
  client: pg.PoolClient,
  bikeId: string,
  { startMs, endMs }: RideInterval
): Promise<RideFix[]> {
  const { rows } = await client.query<RideFix>({
    name: 'listFixesAround',
    text: `WITH RECURSIVE riding_fixes AS NOT MATERIALIZED (
             SELECT ts FROM positions WHERE bike_id = $1 AND moving AND speed_kmh >= $4
           ), lower_bounds (bound) AS (
             SELECT $2::timestamptz
             UNION ALL
             SELECT (SELECT min(ts) FROM riding_fixes WHERE ts < bound AND ts > bound - $5::interval)
             FROM lower_bounds WHERE bound IS NOT NULL
           ), upper_bounds (bound) AS (
             SELECT $3::timestamptz
             UNION ALL
             SELECT (SELECT max(ts) FROM riding_fixes WHERE ts > bound AND ts < bound + $5::interval)
             FROM upper_bounds WHERE bound IS NOT NULL
           )
           SELECT (extract(epoch FROM ts) * 1000)::float8 AS "timestampMs",
                  lat, lon, speed_kmh AS "speedKmh", moving
           FROM positions
           WHERE bike_id = $1
             AND ts BETWEEN (SELECT min(bound) FROM lower_bounds) AND (SELECT max(bound) FROM upper_bounds)
           ORDER BY ts`,
    values: [
      bikeId,
      new Date(startMs),
      new Date(endMs),
      MIN_RIDING_SPEED_KMH,
      `${RIDE_IDLE_TIMEOUT_MS} milliseconds`,
    ],
  });
  return rows;
}

/** Returns the rides that start in `interval`, oldest first. */
export async function listRecordedRides(
  client: pg.PoolClient,
  bikeId: string,
  { startMs, endMs }: RideInterval
): Promise<RecordedRide[]> {
  const { rows } = await client.query<RecordedRide>(
    `SELECT id, ${INTERVAL_COLUMNS}, weight_kg AS "weightKg", co2_kg_per_km AS "co2KgPerKm"
     FROM rides WHERE bike_id = $1 AND started_at BETWEEN $2 AND $3 ORDER BY started_at`,
    [bikeId, new Date(startMs), new Date(endMs)]
  );
  return rows;
}

export async function deleteRides(
  client: pg.PoolClient,
  bikeId: string,
  rideIds: string[]
): Promise<RideInterval[]> {
  const { rows } = await client.query<RideInterval>(
    `DELETE FROM rides WHERE bike_id = $1 AND id = ANY($2) RETURNING ${INTERVAL_COLUMNS}`,
    [bikeId, rideIds]
  );
  return rows;
}

export async function insertRides(
  client: pg.PoolClient,
  bike: LockedBike,
  rides: RideRecord[]
): Promise<void> {
  await client.query({
    name: 'insertRides',
    text: `INSERT INTO rides (bike_id, owner_id, id, started_at, ended_at, distance_km,
                              moving_duration_seconds, avg_kmh, max_kmh, kcal, co2_kg,
                              weight_kg, co2_kg_per_km, polyline)
           SELECT $1, $2, id, to_timestamp("startMs" / 1000), to_timestamp("endMs" / 1000), "distanceKm",
                  "movingDurationSeconds", "avgKmh", "maxKmh", kcal, "co2Kg",
                  "weightKg", "co2KgPerKm", polyline
           FROM json_to_recordset($3) AS ride(
             id uuid, "startMs" float8, "endMs" float8, "distanceKm" float8,
             "movingDurationSeconds" float8, "avgKmh" float8, "maxKmh" float8, kcal integer, "co2Kg" float8,
             "weightKg" float8, "co2KgPerKm" float8, polyline text)`,
    values: [bike.id, bike.ownerId, JSON.stringify(rides)],
  });
}
