import type { UpdateUserRequest, User } from '@spokewatch/shared';
import type pg from 'pg';
import { getFirstRow, type Queryable } from '../db/pool';
import { ApiError } from '../errors';

// Deleting years of positions can exceed the pool's query timeout.
const DELETION_TIMEOUT_MS = 600_000;

const USER_COLUMNS = `id, email, weight_kg AS "weightKg",
  email_alerts_enabled AS "emailAlertsEnabled", created_at AS "createdAt"`;

/** An authenticated user is absent only if the account was deleted during the request. */
function getAuthenticatedUser({ rows: [user] }: pg.QueryResult<User>): User {
  if (!user) {
    throw new ApiError(
      'unauthorized',
      'The account of this session was deleted'
    );
  }
  return user;
}

export async function upsertUser(
  database: Queryable,
  email: string,
  createdAt: Date
): Promise<User> {
  // The no-op update locks the existing row and makes RETURNING include it.
  const result = await database.query<User>(
    `INSERT INTO users (email, created_at) VALUES ($1, $2)
     ON CONFLICT (email) DO UPDATE SET created_at = users.created_at
     RETURNING ${USER_COLUMNS}`,
    [email, createdAt]
  );
  return getFirstRow(result);
}

export async function getUser(
  database: Queryable,
  userId: string
): Promise<User> {
  const result = await database.query<User>(
    `SELECT ${USER_COLUMNS} FROM users WHERE id = $1`,
    [userId]
  );
  return getAuthenticatedUser(result);
}

/** Serializes the transactions that enforce an owner's limits. Lock the user before any tracker. */
export async function lockUser(
  client: pg.PoolClient,
  userId: string
): Promise<User> {
  const result = await client.query<User>(
    `SELECT ${USER_COLUMNS} FROM users WHERE id = $1 FOR NO KEY UPDATE`,
    [userId]
  );
  return getAuthenticatedUser(result);
}

export async function updateUser(
  database: Queryable,
  userId: string,
  changes: UpdateUserRequest
): Promise<User> {
  const result = await database.query<User>(
    `UPDATE users
     SET weight_kg = coalesce($2, weight_kg),
         email_alerts_enabled = coalesce($3, email_alerts_enabled)
     WHERE id = $1
     RETURNING ${USER_COLUMNS}`,
    [userId, changes.weightKg, changes.emailAlertsEnabled]
  );
  return getAuthenticatedUser(result);
}

/** Every table about an owner cascades from users. */
export async function deleteUser(
  client: pg.PoolClient,
  userId: string
): Promise<void> {
  const query = {
    text: 'DELETE FROM users WHERE id = $1',
    values: [userId],
    query_timeout: DELETION_TIMEOUT_MS,
  };
  await client.query(query);
}
