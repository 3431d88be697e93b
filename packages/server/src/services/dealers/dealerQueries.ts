import type { Dealer } from '@spokewatch/shared';
import type pg from 'pg';
import type { Queryable } from '../db/pool';

/** Returns the dealers whose city contains `town`, ordered by city and name. Unlike LIKE, strpos has no wildcards. */
export async function listDealers(
  database: Queryable,
  town = ''
): Promise<Dealer[]> {
  const { rows } = await database.query<Dealer>(
    `SELECT id, name, lat, lon, city, opens_at AS "opensAt", address, phone
     FROM dealers WHERE strpos(normalized_city, normalize_town($1)) > 0
     ORDER BY normalized_city, name, city, lat, lon`,
    [town]
  );
  return rows;
}

/** Blocks other writers until the transaction ends. Readers continue. */
export async function lockDealerTable(client: pg.PoolClient): Promise<void> {
  await client.query('LOCK TABLE dealers IN SHARE ROW EXCLUSIVE MODE');
}

export async function upsertDealers(
  client: pg.PoolClient,
  dealers: Dealer[]
): Promise<void> {
  await client.query(
    `INSERT INTO dealers (id, name, city, lat, lon, opens_at, address, phone)
     SELECT * FROM json_to_recordset($1) AS dealer(
       id uuid, name text, city text, lat float8, lon float8, "opensAt" text, address text, phone text)
     ON CONFLICT (id) DO UPDATE
     SET name = excluded.name, city = excluded.city, lat = excluded.lat, lon = excluded.lon,
         opens_at = excluded.opens_at, address = excluded.address, phone = excluded.phone`,
    [JSON.stringify(dealers)]
  );
}
