import type { Case, CaseKind } from '@spokewatch/shared';
import type { Queryable } from '../db/pool';

export const CASE_COLUMNS = `cases.id, bike_id AS "bikeId", kind, status, outcome, lat, lon, notes,
  police_ref AS "policeRef", callback_phone AS "callbackPhone",
  cases.created_at AS "createdAt", status_history AS "statusHistory"`;

export async function findOpenCase(
  database: Queryable,
  bikeId: string,
  kind: CaseKind
): Promise<Case | undefined> {
  const { rows } = await database.query<Case>(
    `SELECT ${CASE_COLUMNS} FROM cases WHERE bike_id = $1 AND kind = $2 AND status <> 'closed'`,
    [bikeId, kind]
  );
  return rows[0];
}
