import type pg from 'pg';
import type { Queryable } from '../db/pool';
import { RIDE_IDLE_TIMEOUT_MS, type RideInterval } from './rideActivity';
import { INTERVAL_COLUMNS } from './rideRecordingQueries';

/** An interval of a bike's positions whose rides must be computed at `dueMs`. */
export interface PendingUpdate extends RideInterval {
  bikeId: string;
  dueMs: number;
}

export async function insertPendingUpdates(
  client: pg.PoolClient,
  updates: PendingUpdate[]
): Promise<void> {
  await client.query({
    name: 'insertPendingUpdates',
    text: `INSERT INTO pending_ride_updates (bike_id, started_at, ended_at, due_at)
           SELECT "bikeId", to_timestamp("startMs" / 1000), to_timestamp("endMs" / 1000),
                  to_timestamp("dueMs" / 1000)
           FROM json_to_recordset($1) AS pending(
             "bikeId" uuid, "startMs" float8, "endMs" float8, "dueMs" float8)`,
    values: [JSON.stringify(updates)],
  });
}

/** Moves each due update of a run that is still in progress to that run's idle deadline. It reads no positions. */
export async function postponeUpdatesOfActiveRuns(
  database: Queryable,
  now: Date
): Promise<void> {
  // Uses subqueries and no join. The table's row estimates are often stale, and a join is then planned in quadratic time.
  await database.query(
    `UPDATE pending_ride_updates AS pending
     SET due_at = coalesce(
       (SELECT idle_deadline
        FROM bike_states,
             to_timestamp((detection_state #>> '{rideActivity,startMs}')::float8 / 1000) AS run_start,
             to_timestamp(((detection_state #>> '{rideActivity,endMs}')::float8 + $2) / 1000) AS idle_deadline
        WHERE bike_states.bike_id = pending.bike_id AND run_start <= started_at AND idle_deadline > $1),
       due_at)
     WHERE ctid = ANY(ARRAY(
       SELECT ctid FROM pending_ride_updates WHERE due_at <= $1 FOR UPDATE SKIP LOCKED))`,
    [now, RIDE_IDLE_TIMEOUT_MS]
  );
}

/** The order is random, so that concurrent jobs rarely wait for the same bike's lock. */
export async function listBikeIdsWithDueUpdates(
  database: Queryable,
  now: Date
): Promise<string[]> {
  const { rows } = await database.query<{ bikeId: string }>(
    `SELECT bike_id AS "bikeId" FROM pending_ride_updates
     WHERE due_at <= $1 GROUP BY bike_id ORDER BY random()`,
    [now]
  );
  return rows.map(row => row.bikeId);
}

/** Deletes the bike's due updates and returns their intervals. */
export async function dequeueDueUpdates(
  client: pg.PoolClient,
  bikeId: string,
  now: Date
): Promise<RideInterval[]> {
  const { rows } = await client.query<RideInterval>({
    name: 'dequeueDueUpdates',
    text: `DELETE FROM pending_ride_updates WHERE bike_id = $1 AND due_at <= $2
           RETURNING ${INTERVAL_COLUMNS}`,
    values: [bikeId, now],
  });
  return rows;
}
