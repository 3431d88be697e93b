import type { Geofence } from '@spokewatch/shared';
import type pg from 'pg';
import { getFirstRow, type Queryable } from '../db/pool';

const GEOFENCE_COLUMNS = `geofences.id, bike_id AS "bikeId", name, lat, lon, radius_m AS "radiusM",
  notify_enter AS "notifyEnter", notify_exit AS "notifyExit", last_inside AS "lastInside"`;

export type GeofenceFields = Omit<Geofence, 'id' | 'bikeId'>;

function listFieldValues(fields: GeofenceFields): unknown[] {
  const { name, lat, lon, radiusM, notifyEnter, notifyExit, lastInside } =
    fields;
  return [name, lat, lon, radiusM, notifyEnter, notifyExit, lastInside];
}

export async function listBikeGeofences(
  database: Queryable,
  bikeId: string
): Promise<Geofence[]> {
  const { rows } = await database.query<Geofence>(
    `SELECT ${GEOFENCE_COLUMNS} FROM geofences WHERE bike_id = $1 ORDER BY sequence_number`,
    [bikeId]
  );
  return rows;
}

export async function findOwnedGeofence(
  database: Queryable,
  ownerId: string,
  geofenceId: string
): Promise<Geofence | undefined> {
  const { rows } = await database.query<Geofence>(
    `SELECT ${GEOFENCE_COLUMNS} FROM geofences JOIN bikes ON bikes.id = bike_id
     WHERE geofences.id = $1 AND owner_id = $2`,
    [geofenceId, ownerId]
  );
  return rows[0];
}

export async function countOwnerGeofences(
  database: Queryable,
  ownerId: string
): Promise<number> {
  const result = await database.query<{ geofenceCount: number }>(
    `SELECT count(*)::integer AS "geofenceCount"
     FROM geofences JOIN bikes ON bikes.id = bike_id WHERE owner_id = $1`,
    [ownerId]
  );
  return getFirstRow(result).geofenceCount;
}

export async function insertGeofence(
  client: pg.PoolClient,
  bikeId: string,
  fields: GeofenceFields
): Promise<Geofence> {
  const result = await client.query<Geofence>(
    `INSERT INTO geofences (bike_id, name, lat, lon, radius_m, notify_enter, notify_exit, last_inside)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8) RETURNING ${GEOFENCE_COLUMNS}`,
    [bikeId, ...listFieldValues(fields)]
  );
  return getFirstRow(result);
}

export async function updateGeofence(
  client: pg.PoolClient,
  geofenceId: string,
  fields: GeofenceFields
): Promise<Geofence> {
  const result = await client.query<Geofence>(
    `UPDATE geofences
     SET name = $2, lat = $3, lon = $4, radius_m = $5,
         notify_enter = $6, notify_exit = $7, last_inside = $8
     WHERE id = $1 RETURNING ${GEOFENCE_COLUMNS}`,
    [geofenceId, ...listFieldValues(fields)]
  );
  return getFirstRow(result);
}

export async function deleteGeofence(
  client: pg.PoolClient,
  geofenceId: string
): Promise<void> {
  await client.query('DELETE FROM geofences WHERE id = $1', [geofenceId]);
}

export async function updateLastInside(
  client: pg.PoolClient,
  geofences: Pick<Geofence, 'id' | 'lastInside'>[]
): Promise<void> {
  if (geofences.length === 0) {
    return;
  }
  await client.query({
    name: 'updateLastInside',
    text: `UPDATE geofences SET last_inside = changed.last_inside
           FROM unnest($1::uuid[], $2::boolean[]) AS changed(id, last_inside)
           WHERE geofences.id = changed.id`,
    values: [
      geofences.map(geofence => geofence.id),
      geofences.map(geofence => geofence.lastInside),
    ],
  });
}
