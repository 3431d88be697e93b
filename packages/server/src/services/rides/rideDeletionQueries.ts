import type pg from 'pg';
import type { RideInterval } from './rideActivity';
import { INTERVAL_COLUMNS } from './rideRecordingQueries';

interface RetainedPositions {
  latestFixAt: Date;
  /** Positions from this time on are retained. Null if there is no theft trail. */
  theftTrailStart: Date | null;
}

export async function insertDeletedRide(
  client: pg.PoolClient,
  bikeId: string,
  { startMs, endMs }: RideInterval
): Promise<void> {
  await client.query(
    'INSERT INTO deleted_rides (bike_id, started_at, ended_at) VALUES ($1, $2, $3)',
    [bikeId, new Date(startMs), new Date(endMs)]
  );
}

/** Returns the deleted rides that overlap `interval`, oldest first. */
export async function listDeletedRides(
  client: pg.PoolClient,
  bikeId: string,
  { startMs, endMs }: RideInterval
): Promise<RideInterval[]> {
  const { rows } = await client.query<RideInterval>(
    `SELECT ${INTERVAL_COLUMNS} FROM deleted_rides
     WHERE bike_id = $1 AND ended_at >= $2 AND started_at <= $3 ORDER BY ended_at`,
    [bikeId, new Date(startMs), new Date(endMs)]
  );
  return rows;
}

export async function deletePositions(
  client: pg.PoolClient,
  bikeId: string,
  { startMs, endMs }: RideInterval,
  { latestFixAt, theftTrailStart }: RetainedPositions
): Promise<void> {
  await client.query(
    `DELETE FROM positions
     WHERE bike_id = $1 AND ts BETWEEN $2 AND $3
       AND ts <> $4 AND ts < coalesce($5::timestamptz, 'infinity')`,
    [bikeId, new Date(startMs), new Date(endMs), latestFixAt, theftTrailStart]
  );
}
