// Links that show a bike's latest position without a sign-in.

import {
  type CreatedShare,
  type CreateShareRequest,
  HOUR_MS,
  type LocationShare,
  MAX_ACTIVE_SHARES_PER_BIKE,
  type SharedPosition,
} from '@spokewatch/shared';
import type { ServerDependencies } from '../../dependencies';
import { getOwnedBike, lockPairedBike } from '../bikes/bikes';
import { runInTransaction } from '../db/transaction';
import { ApiError, createNotFoundError } from '../errors';
import { generateToken, hashSecret } from '../security/secrets';
import { lockUser } from '../users/userQueries';
import { assertResourceId } from '../validation';
import {
  deleteEndedShares,
  findSharedBikeState,
  insertShare,
  listActiveShares,
  markShareRevoked,
} from './shareQueries';

export function createShare(
  { pool, clock, config }: ServerDependencies,
  userId: string,
  { bikeId, durationHours }: CreateShareRequest
): Promise<CreatedShare> {
  return runInTransaction(pool, async client => {
    await lockUser(client, userId);
    const bike = await lockPairedBike(client, userId, bikeId);
    const now = clock.getCurrentTime();

    const activeShares = await listActiveShares(client, userId, bike.id, now);
    if (activeShares.length >= MAX_ACTIVE_SHARES_PER_BIKE) {
      throw new ApiError(
        'share_limit_reached',
        `Bike with id ${bike.id} already has the maximum of ${MAX_ACTIVE_SHARES_PER_BIKE} active shares`
      );
    }
    // Bounds the table at MAX_ACTIVE_SHARES_PER_BIKE rows for each bike.
    await deleteEndedShares(client, bike.id, now);

    const token = generateToken();
    const share = await insertShare(client, {
      bikeId: bike.id,
      tokenHash: hashSecret(token),
      createdAt: now,
      expiresAt: new Date(now.getTime() + durationHours * HOUR_MS),
    });
    return { ...share, token, url: `${config.PUBLIC_BASE_URL}/s/${token}` };
  });
}

export async function listShares(
  { pool, clock }: ServerDependencies,
  userId: string,
  bikeId: string | undefined
): Promise<LocationShare[]> {
  if (bikeId !== undefined) {
    await getOwnedBike(pool, userId, bikeId);
  }
  return listActiveShares(pool, userId, bikeId, clock.getCurrentTime());
}

export async function revokeShare(
  { pool }: ServerDependencies,
  userId: string,
  shareId: string
): Promise<void> {
  assertResourceId('Share', shareId);
  if (!(await markShareRevoked(pool, userId, shareId))) {
    throw createNotFoundError('Share', shareId);
  }
}

/** Returns undefined for an unknown, expired, revoked or deleted `token` alike. */
export async function findSharedPosition(
  { pool, clock }: ServerDependencies,
  token: string
): Promise<SharedPosition | undefined> {
  const bikeState = await findSharedBikeState(
    pool,
    hashSecret(token),
    clock.getCurrentTime()
  );
  if (!bikeState) {
    return undefined;
  }
  const { latestFix } = bikeState;
  return {
    status: 'active',
    position: latestFix && {
      lat: latestFix.lat,
      lon: latestFix.lon,
      ts: new Date(latestFix.timestampMs).toISOString(),
    },
  };
}
