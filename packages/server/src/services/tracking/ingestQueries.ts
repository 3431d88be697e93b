import type pg from 'pg';
import type { DetectionState } from '../detection/detectionState';
import type { GeofenceState } from '../detection/geofenceRule';
import type { Fix } from './trackerReport';

/** What the ingest transaction writes about a tracker and its bike. */
export interface TrackerState {
  trackerId: string;
  /** Null while the tracker is unpaired. */
  bikeId: string | null;
  latestFix: Fix | null;
  /** Null until the bike's first report. */
  detectionState: DetectionState | null;
}

/** What the ingest transaction reads about a tracker and its bike. */
export interface TrackerContext extends TrackerState {
  isStolen: boolean;
  /** Items dated before this belong to an earlier pairing. 0 if there was none. */
  earliestItemMs: number;
  movedSuppressedUntilMs: number | null;
  geofences: GeofenceState[];
}

/** Geofences are most of a row, and an array is parsed faster than an object. */
type GeofenceTuple = [
  id: string,
  lat: number,
  lon: number,
  radiusM: number,
  lastInside: boolean | null,
];

interface TrackerContextRow extends Omit<TrackerContext, 'geofences'> {
  geofences: GeofenceTuple[];
}

function convertTupleToGeofence(tuple: GeofenceTuple): GeofenceState {
  const [id, lat, lon, radiusM, lastInside] = tuple;
  return { id, lat, lon, radiusM, lastInside };
}

/** Call it after locking the trackers, in a separate statement, so that its snapshot includes the previous lock holder's writes. */
export async function listTrackerContexts(
  client: pg.PoolClient,
  trackerIds: string[]
): Promise<TrackerContext[]> {
  const { rows } = await client.query<TrackerContextRow>({
    name: 'listTrackerContexts',
    text: `SELECT trackers.id AS "trackerId",
                  bikes.id AS "bikeId",
                  bikes.state IS NOT DISTINCT FROM 'stolen' AS "isStolen",
                  CASE WHEN trackers.unpaired_at IS NULL THEN 0
                       ELSE extract(epoch FROM coalesce(bikes.paired_at, trackers.unpaired_at)) * 1000
                  END::float8 AS "earliestItemMs",
                  coalesce(bike_states.latest_fix, trackers.unpaired_fix) AS "latestFix",
                  bike_states.detection_state AS "detectionState",
                  (extract(epoch FROM bikes.moved_alert_suppressed_until) * 1000)::float8
                    AS "movedSuppressedUntilMs",
                  (SELECT coalesce(json_agg(json_build_array(id, lat, lon, radius_m, last_inside)), '[]')
                   FROM geofences WHERE geofences.bike_id = bikes.id
                  ) AS geofences
           FROM trackers
           LEFT JOIN bikes ON bikes.tracker_id = trackers.id AND bikes.state <> 'unpaired'
           LEFT JOIN bike_states ON bike_states.bike_id = bikes.id
           WHERE trackers.id = ANY($1)`,
    values: [trackerIds],
  });
  return rows.map(row => ({
    ...row,
    geofences: row.geofences.map(convertTupleToGeofence),
  }));
}

/** Writes each state to its bike, or to its tracker if that is unpaired. */
export async function saveTrackerStates(
  client: pg.PoolClient,
  states: TrackerState[],
  reportedAt: Date
): Promise<void> {
  await client.query({
    name: 'saveTrackerStates',
    text: `WITH states AS (
             SELECT * FROM json_to_recordset($1) AS state(
               "trackerId" uuid, "bikeId" uuid, "latestFix" json, "detectionState" json)
           ), unpaired_trackers AS (
             UPDATE trackers SET unpaired_fix = "latestFix", unpaired_report_at = $2
             FROM states WHERE trackers.id = "trackerId" AND "bikeId" IS NULL
           )
           UPDATE bike_states
           SET latest_fix = "latestFix", detection_state = "detectionState", last_report_at = $2
           FROM states WHERE bike_states.bike_id = "bikeId"`,
    values: [JSON.stringify(states), reportedAt],
  });
}
