import type { CaseStatus, PartnerCase, Position } from '@spokewatch/shared';
import type { PageKey } from '../db/pagination';
import type { Queryable } from '../db/pool';
import { CASE_COLUMNS } from './caseQueries';

const SELECT_PARTNER_CASES = `
  SELECT ${CASE_COLUMNS}, frame_number AS "frameNumber", email AS "ownerEmail",
         policy_level AS "policyLevel", policy_paid_at AS "policyPaidAt"
  FROM cases
  JOIN bikes ON bikes.id = bike_id
  JOIN trackers ON trackers.id = tracker_id
  JOIN users ON users.id = owner_id`;

export async function findPartnerCase(
  database: Queryable,
  caseId: string
): Promise<PartnerCase | undefined> {
  const { rows } = await database.query<PartnerCase>(
    `${SELECT_PARTNER_CASES} WHERE cases.id = $1`,
    [caseId]
  );
  return rows[0];
}

/** Newest first, of every status unless `status` is given. */
export async function listCasesBefore(
  database: Queryable,
  upperBound: PageKey,
  status: CaseStatus | undefined,
  limit: number
): Promise<PartnerCase[]> {
  const { rows } = await database.query<PartnerCase>(
    `${SELECT_PARTNER_CASES}
     WHERE (cases.created_at, cases.id) < ($1, $2) AND ($3::text IS NULL OR status = $3)
     ORDER BY cases.created_at DESC, cases.id DESC LIMIT $4`,
    [upperBound.timestamp, upperBound.id, status, limit]
  );
  return rows;
}

/** Newest first. `range.from` is inclusive and `range.to` is exclusive. */
export async function listTrailPositions(
  database: Queryable,
  bikeId: string,
  range: { from: Date; to: string },
  limit: number
): Promise<Position[]> {
  const { rows } = await database.query<Position>(
    `SELECT bike_id AS "bikeId", ts, lat, lon, speed_kmh AS "speedKmh", moving,
            battery_pct AS "batteryPct", accuracy_m AS "accuracyM"
     FROM positions WHERE bike_id = $1 AND ts >= $2 AND ts < $3
     ORDER BY ts DESC LIMIT $4`,
    [bikeId, range.from, range.to, limit]
  );
  return rows;
}
