import { DAY_MS, MINUTE_MS } from '@spokewatch/shared';
import type pg from 'pg';
import type { ServerDependencies } from '../../dependencies';
import { ApiError } from '../errors';
import { generateToken, hashSecret } from '../security/secrets';
import {
  deleteSession,
  deleteUserSessions,
  findUnexpiredSession,
  replaceDeviceSession,
  type Session,
  updateSessionExpiry,
} from './sessionQueries';

const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;
// A session's expiry is rewritten at most this often, so that most requests only read it.
const EXPIRY_UPDATE_INTERVAL_MS = 10 * MINUTE_MS;

function calculateExpiry(now: Date): Date {
  return new Date(now.getTime() + SESSION_IDLE_TIMEOUT_MS);
}

/** Creates the session of `deviceId`, in place of its previous one, and returns the token. */
export async function createSession(
  client: pg.PoolClient,
  userId: string,
  deviceId: string,
  now: Date
): Promise<string> {
  const token = generateToken();
  await replaceDeviceSession(client, {
    userId,
    deviceId,
    tokenHash: hashSecret(token),
    expiresAt: calculateExpiry(now),
  });
  return token;
}

/** Returns the session of `token` and extends its expiry. Throws `unauthorized` if there is none. */
export async function authenticateSession(
  { pool, clock }: ServerDependencies,
  token: string
): Promise<Session> {
  const now = clock.getCurrentTime();
  const session = await findUnexpiredSession(pool, hashSecret(token), now);
  if (!session) {
    throw new ApiError(
      'unauthorized',
      'The session token is unknown or has expired'
    );
  }
  const expiresAt = calculateExpiry(now);
  if (
    expiresAt.getTime() - Date.parse(session.expiresAt) >=
    EXPIRY_UPDATE_INTERVAL_MS
  ) {
    await updateSessionExpiry(pool, session.id, expiresAt);
  }
  return session;
}

export async function signOut(
  { pool }: ServerDependencies,
  session: Session,
  allDevices: boolean
): Promise<void> {
  if (allDevices) {
    await deleteUserSessions(pool, session.userId);
  } else {
    await deleteSession(pool, session.id);
  }
}
