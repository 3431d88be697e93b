import type pg from 'pg';
import type { Queryable } from '../db/pool';
import { createNotFoundError } from '../errors';
import type { Fix } from './trackerReport';

export interface BikeState {
  latestFix: Fix | null;
  lastReportAt: string | null;
}

export interface BikeFixes {
  bikeId: string;
  fixes: Fix[];
}

export async function insertBikeState(
  client: pg.PoolClient,
  bikeId: string,
  state: BikeState
): Promise<void> {
  await client.query(
    'INSERT INTO bike_states (bike_id, latest_fix, last_report_at) VALUES ($1, $2, $3)',
    [bikeId, state.latestFix, state.lastReportAt]
  );
}

export async function getBikeState(
  database: Queryable,
  bikeId: string
): Promise<BikeState> {
  const { rows } = await database.query<BikeState>({
    name: 'getBikeState',
    text: `SELECT latest_fix AS "latestFix", last_report_at AS "lastReportAt"
           FROM bike_states WHERE bike_id = $1`,
    values: [bikeId],
  });
  if (!rows[0]) {
    throw createNotFoundError('Bike', bikeId);
  }
  return rows[0];
}

/** Of several fixes with the same bike and timestamp, the first one stored is kept. */
export async function insertPositions(
  client: pg.PoolClient,
  bikes: BikeFixes[]
): Promise<void> {
  await client.query({
    name: 'insertPositions',
    text: `INSERT INTO positions (bike_id, ts, lat, lon, speed_kmh, moving, battery_pct, accuracy_m)
           SELECT bike."bikeId", to_timestamp(fix."timestampMs" / 1000), fix.lat, fix.lon,
                  fix."speedKmh", fix.moving, fix."batteryPct", fix."accuracyM"
           FROM json_to_recordset($1) AS bike("bikeId" uuid, fixes json),
                json_to_recordset(bike.fixes) AS fix(
                  "timestampMs" float8, lat float8, lon float8, "speedKmh" float8,
                  moving boolean, "batteryPct" smallint, "accuracyM" float8)
           ON CONFLICT DO NOTHING`,
    values: [
      JSON.stringify(bikes.map(({ bikeId, fixes }) => ({ bikeId, fixes }))),
    ],
  });
}
