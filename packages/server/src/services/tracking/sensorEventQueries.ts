import type pg from 'pg';
import type { Fix, SensorEvent } from './trackerReport';

export interface SensorEventKey extends Pick<
  SensorEvent,
  'timestampMs' | 'type'
> {
  bikeId: string;
}

export interface InsertedSensorEvent extends SensorEventKey {
  /** The newest stored position that is not newer than the event. */
  lastKnownFix: Pick<Fix, 'timestampMs' | 'lat' | 'lon' | 'accuracyM'> | null;
}

/** Returns only the events that were not stored before. */
export async function insertSensorEvents(
  client: pg.PoolClient,
  events: SensorEventKey[]
): Promise<InsertedSensorEvent[]> {
  if (events.length === 0) {
    return [];
  }
  const { rows } = await client.query<InsertedSensorEvent>({
    name: 'insertSensorEvents',
    text: `WITH inserted AS (
             INSERT INTO sensor_events (bike_id, ts, type)
             SELECT "bikeId", to_timestamp("timestampMs" / 1000), type
             FROM json_to_recordset($1) AS event("bikeId" uuid, "timestampMs" float8, type text)
             ON CONFLICT DO NOTHING
             RETURNING bike_id, ts, type
           )
           SELECT bike_id AS "bikeId", type,
                  round(extract(epoch FROM ts) * 1000)::float8 AS "timestampMs",
                  (SELECT json_build_object(
                            'timestampMs', round(extract(epoch FROM positions.ts) * 1000),
                            'lat', lat, 'lon', lon, 'accuracyM', accuracy_m)
                   FROM positions
                   WHERE positions.bike_id = inserted.bike_id AND positions.ts <= inserted.ts
                   ORDER BY positions.ts DESC LIMIT 1) AS "lastKnownFix"
           FROM inserted`,
    values: [JSON.stringify(events)],
  });
  return rows;
}
