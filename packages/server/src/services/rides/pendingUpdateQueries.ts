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
  await database.query(
    `WITH postponed AS (
       SELECT bike_id, pending.id, to_timestamp((run."endMs" + $2) / 1000) AS idle_deadline
       FROM pending_ride_updates AS pending
       JOIN bike_states USING (bike_id),
            jsonb_to_record(nullif(detection_state -> 'rideActivity', 'null'))
              AS run("startMs" float8, "endMs" float8)
       WHERE due_at <= $1
         AND started_at >= to_timestamp(run."startMs" / 1000)
         AND to_timestamp((run."endMs" + $2) / 1000) > $1
       FOR UPDATE OF pending SKIP LOCKED
     )
     UPDATE pending_ride_updates AS pending SET due_at = idle_deadline
     FROM postponed WHERE (pending.bike_id, pending.id) = (postponed.bike_id, postponed.id)`,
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
