import type { Case, CaseKind, CreateCaseRequest } from '@spokewatch/shared';
import type pg from 'pg';
import { getFirstRow, type Queryable } from '../db/pool';
import type { PolicyRecord } from '../policies/policyQueries';

export const CASE_COLUMNS = `cases.id, bike_id AS "bikeId", kind, status, outcome, lat, lon, notes,
  police_ref AS "policeRef", callback_phone AS "callbackPhone",
  cases.created_at AS "createdAt", status_history AS "statusHistory"`;

const SELECT_OWNER_CASES = `SELECT ${CASE_COLUMNS}
  FROM cases JOIN bikes ON bikes.id = bike_id WHERE owner_id = $1`;

interface CaseRecipient {
  email: string;
  nickname: string;
}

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

/** Newest first, of all the owner's bikes unless `bikeId` is given. */
export async function listOwnerCases(
  database: Queryable,
  ownerId: string,
  bikeId?: string
): Promise<Case[]> {
  const { rows } = await database.query<Case>({
    name: 'listOwnerCases',
    text: `${SELECT_OWNER_CASES} AND ($2::uuid IS NULL OR bike_id = $2)
           ORDER BY cases.created_at DESC, cases.id DESC`,
    values: [ownerId, bikeId],
  });
  return rows;
}

export async function findOwnerCase(
  database: Queryable,
  ownerId: string,
  caseId: string
): Promise<Case | undefined> {
  const { rows } = await database.query<Case>(
    `${SELECT_OWNER_CASES} AND cases.id = $2`,
    [ownerId, caseId]
  );
  return rows[0];
}

export async function findCaseTrackerId(
  database: Queryable,
  caseId: string
): Promise<string | undefined> {
  const { rows } = await database.query<{ trackerId: string }>(
    'SELECT tracker_id AS "trackerId" FROM cases JOIN bikes ON bikes.id = bike_id WHERE cases.id = $1',
    [caseId]
  );
  return rows[0]?.trackerId;
}

export async function findCaseRecipient(
  database: Queryable,
  caseId: string
): Promise<CaseRecipient | undefined> {
  const { rows } = await database.query<CaseRecipient>(
    `SELECT email, nickname
     FROM cases JOIN bikes ON bikes.id = bike_id JOIN users ON users.id = owner_id
     WHERE cases.id = $1`,
    [caseId]
  );
  return rows[0];
}

export async function lockCaseRow(
  client: pg.PoolClient,
  caseId: string
): Promise<Case | undefined> {
  const { rows } = await client.query<Case>(
    `SELECT ${CASE_COLUMNS} FROM cases WHERE id = $1 FOR NO KEY UPDATE`,
    [caseId]
  );
  return rows[0];
}

export async function insertCase(
  client: pg.PoolClient,
  request: CreateCaseRequest,
  policy: PolicyRecord,
  createdAt: Date
): Promise<Case> {
  const result = await client.query<Case>(
    `INSERT INTO cases (bike_id, kind, lat, lon, notes, police_ref, callback_phone,
                        policy_level, policy_paid_at, status_history, created_at)
     VALUES ($1, $2, $3, $4, coalesce($5, ''), nullif($6, ''), nullif($7, ''), $8, $9, $10, $11)
     RETURNING ${CASE_COLUMNS}`,
    [
      request.bikeId,
      request.kind,
      request.lat,
      request.lon,
      request.notes,
      request.policeRef,
      request.callbackPhone,
      policy.level,
      policy.paidAt,
      JSON.stringify([{ status: 'submitted', ts: createdAt }]),
      createdAt,
    ]
  );
  return getFirstRow(result);
}

/** Writes the mutable fields of a locked case, and returns the stored case. */
export async function saveCase(
  client: pg.PoolClient,
  bikeCase: Case
): Promise<Case> {
  const result = await client.query<Case>(
    `UPDATE cases
     SET status = $2, outcome = $3, status_history = $4, notes = $5, police_ref = nullif($6, '')
     WHERE id = $1 RETURNING ${CASE_COLUMNS}`,
    [
      bikeCase.id,
      bikeCase.status,
      bikeCase.outcome,
      JSON.stringify(bikeCase.statusHistory),
      bikeCase.notes,
      bikeCase.policeRef,
    ]
  );
  return getFirstRow(result);
}
