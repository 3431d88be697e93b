import type { Queryable } from '../db/pool';
import type { ReportingIntervals } from '../tracking/reportingIntervals';

export interface TeltonikaDevice {
  imei: string;
  trackerId: string;
  wasCommandSent: boolean;
  /** Null unless the device has confirmed the most recent command. */
  confirmedIntervals: ReportingIntervals | null;
}

export async function findDeviceByImei(
  database: Queryable,
  imei: string
): Promise<TeltonikaDevice | undefined> {
  const { rows } = await database.query<TeltonikaDevice>({
    name: 'findDeviceByImei',
    text: `SELECT trackers.imei, trackers.id AS "trackerId",
                  intervals.imei IS NOT NULL AS "wasCommandSent",
                  CASE WHEN moving_interval_seconds IS NOT NULL THEN json_build_object(
                    'movingIntervalSeconds', moving_interval_seconds,
                    'parkedIntervalSeconds', parked_interval_seconds
                  ) END AS "confirmedIntervals"
           FROM trackers
           LEFT JOIN teltonika_intervals AS intervals ON intervals.imei = trackers.imei
           WHERE trackers.imei = $1`,
    values: [imei],
  });
  return rows[0];
}

/** Null `intervals` record that a command is unconfirmed. */
export async function saveConfirmedIntervals(
  database: Queryable,
  imei: string,
  intervals: ReportingIntervals | null
): Promise<void> {
  await database.query(
    `INSERT INTO teltonika_intervals (imei, moving_interval_seconds, parked_interval_seconds)
     VALUES ($1, $2, $3)
     ON CONFLICT (imei) DO UPDATE
     SET moving_interval_seconds = excluded.moving_interval_seconds,
         parked_interval_seconds = excluded.parked_interval_seconds`,
    [imei, intervals?.movingIntervalSeconds, intervals?.parkedIntervalSeconds]
  );
}
