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

/** Faster than passing an array to pg, which quotes and escapes every element. */
function formatArrayLiteral(values: (number | boolean | null)[]): string {
  return `{${JSON.stringify(values).slice(1, -1)}}`;
}

/** Of several fixes with the same bike and timestamp, the first one stored is kept. */
export async function insertPositions(
  client: pg.PoolClient,
  bikes: BikeFixes[]
): Promise<void> {
  // A loop, because flatMap is slower for the thousands of fixes in a batch of backlogs.
  const fixes: Fix[] = [];
  const bikeNumbers: number[] = [];
  for (const [bikeIndex, bike] of bikes.entries()) {
    for (const fix of bike.fixes) {
      fixes.push(fix);
      bikeNumbers.push(bikeIndex + 1);
    }
  }
  await client.query({
    name: 'insertPositions',
    text: `INSERT INTO positions (bike_id, ts, lat, lon, speed_kmh, moving, battery_pct, accuracy_m)
           SELECT ($1::uuid[])[bike_number], to_timestamp(timestamp_ms / 1000), lat, lon,
                  speed_kmh, moving, battery_pct, accuracy_m
           FROM unnest($2::integer[], $3::float8[], $4::float8[], $5::float8[],
                       $6::float8[], $7::boolean[], $8::smallint[], $9::float8[])
             AS fix(bike_number, timestamp_ms, lat, lon, speed_kmh, moving, battery_pct, accuracy_m)
           ON CONFLICT DO NOTHING`,
    values: [
      bikes.map(bike => bike.bikeId),
      formatArrayLiteral(bikeNumbers),
      formatArrayLiteral(fixes.map(fix => fix.timestampMs)),
      formatArrayLiteral(fixes.map(fix => fix.lat)),
      formatArrayLiteral(fixes.map(fix => fix.lon)),
      formatArrayLiteral(fixes.map(fix => fix.speedKmh)),
      formatArrayLiteral(fixes.map(fix => fix.moving)),
      formatArrayLiteral(fixes.map(fix => fix.batteryPct)),
      formatArrayLiteral(fixes.map(fix => fix.accuracyM)),
    ],
  });
}
