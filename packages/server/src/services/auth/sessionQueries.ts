import type pg from 'pg';
import type { Queryable } from '../db/pool';

export interface Session {
  id: string;
  userId: string;
  expiresAt: string;
}

interface NewSession {
  userId: string;
  deviceId: string;
  tokenHash: string;
  expiresAt: Date;
}

export async function replaceDeviceSession(
  client: pg.PoolClient,
  session: NewSession
): Promise<void> {
  const { userId, deviceId, tokenHash, expiresAt } = session;
  await client.query(
    'DELETE FROM sessions WHERE user_id = $1 AND device_id = $2',
    [userId, deviceId]
  );
  await client.query(
    `INSERT INTO sessions (user_id, device_id, token_hash, expires_at)
     VALUES ($1, $2, $3, $4)`,
    [userId, deviceId, tokenHash, expiresAt]
  );
}

export async function findUnexpiredSession(
  database: Queryable,
  tokenHash: string,
  now: Date
): Promise<Session | undefined> {
  const { rows } = await database.query<Session>({
    name: 'findUnexpiredSession',
    text: `SELECT id, user_id AS "userId", expires_at AS "expiresAt"
           FROM sessions WHERE token_hash = $1 AND expires_at > $2`,
    values: [tokenHash, now],
  });
  return rows[0];
}

export async function updateSessionExpiry(
  database: Queryable,
  sessionId: string,
  expiresAt: Date
): Promise<void> {
  await database.query('UPDATE sessions SET expires_at = $2 WHERE id = $1', [
    sessionId,
    expiresAt,
  ]);
}

export async function deleteSession(
  database: Queryable,
  sessionId: string
): Promise<void> {
  await database.query('DELETE FROM sessions WHERE id = $1', [sessionId]);
}

export async function deleteUserSessions(
  database: Queryable,
  userId: string
): Promise<void> {
  await database.query('DELETE FROM sessions WHERE user_id = $1', [userId]);
}

export async function deleteExpiredSessions(
  database: Queryable,
  now: Date
): Promise<void> {
  await database.query('DELETE FROM sessions WHERE expires_at <= $1', [now]);
}
