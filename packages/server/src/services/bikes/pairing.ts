import {
  type Bike,
  MAX_BIKES_PER_OWNER,
  MINUTE_MS,
  normalizePairingCode,
  type PairBikeRequest,
} from '@spokewatch/shared';
import type pg from 'pg';
import type { ServerDependencies } from '../../dependencies';
import { runInTransaction } from '../db/transaction';
import { ApiError } from '../errors';
import { createHourlyLimiter } from '../security/rateLimiters';
import { hashTrackerCode } from '../trackers/trackerCode';
import {
  clearUnpairedFix,
  lockTrackerByFrameNumber,
  type Tracker,
} from '../trackers/trackerQueries';
import { insertBikeState, insertPositions } from '../tracking/positionQueries';
import type { Fix } from '../tracking/trackerReport';
import { lockUser } from '../users/userQueries';
import {
  findPairedBikeByTracker,
  insertBike,
  listPairedBikes,
} from './bikeQueries';
import { getPairedBike } from './bikes';

const MAX_HOURLY_FAILED_PAIRINGS = 10;
const MAX_FIRST_FIX_AGE_MS = 15 * MINUTE_MS;

async function assertBikeCapacity(
  client: pg.PoolClient,
  userId: string
): Promise<void> {
  const bikes = await listPairedBikes(client, userId);
  if (bikes.length >= MAX_BIKES_PER_OWNER) {
    throw new ApiError(
      'bike_limit_reached',
      `An owner can have at most ${MAX_BIKES_PER_OWNER} paired bikes`
    );
  }
}

async function lockUnclaimedTracker(
  client: pg.PoolClient,
  { frameNumber, trackerCode }: PairBikeRequest
): Promise<Tracker> {
  const tracker = await lockTrackerByFrameNumber(
    client,
    normalizePairingCode(frameNumber)
  );
  if (tracker?.trackerCodeHash !== hashTrackerCode(trackerCode)) {
    throw new ApiError(
      'tracker_not_found',
      'frameNumber and trackerCode do not match a tracker'
    );
  }
  if (await findPairedBikeByTracker(client, tracker.id)) {
    throw new ApiError(
      'tracker_already_paired',
      `The tracker of frameNumber ${frameNumber} is already paired`
    );
  }
  if (tracker.locked) {
    throw new ApiError(
      'tracker_locked',
      `The tracker of frameNumber ${frameNumber} is locked until an operator releases it`
    );
  }
  return tracker;
}

/** A fix older than MAX_FIRST_FIX_AGE_MS could reveal where an earlier owner kept the bike. */
function selectFirstFix(
  { unpairedFix, unpairedAt }: Tracker,
  pairedAt: Date
): Fix | null {
  if (unpairedFix === null || unpairedAt === null) {
    return unpairedFix;
  }
  const ageMs = pairedAt.getTime() - unpairedFix.timestampMs;
  return ageMs < MAX_FIRST_FIX_AGE_MS ? unpairedFix : null;
}

async function initializeTracking(
  client: pg.PoolClient,
  bikeId: string,
  tracker: Tracker,
  pairedAt: Date
): Promise<void> {
  const firstFix = selectFirstFix(tracker, pairedAt);
  await insertBikeState(client, bikeId, {
    latestFix: firstFix,
    lastReportAt: tracker.unpairedReportAt,
  });
  if (firstFix) {
    await insertPositions(client, [{ bikeId, fixes: [firstFix] }]);
  }
  await clearUnpairedFix(client, tracker.id);
}

export async function pairBike(
  { pool, clock }: ServerDependencies,
  userId: string,
  request: PairBikeRequest
): Promise<Bike> {
  // Counted before the attempt and refunded on success, so that concurrent attempts cannot exceed the limit.
  const failureLimiter = createHourlyLimiter(
    pool,
    'failed_pairings',
    MAX_HOURLY_FAILED_PAIRINGS
  );
  await failureLimiter.consumePoint(userId);

  const bike = await runInTransaction(pool, async client => {
    await lockUser(client, userId);
    await assertBikeCapacity(client, userId);
    const tracker = await lockUnclaimedTracker(client, request);
    const pairedAt = clock.getCurrentTime();
    const bikeId = await insertBike(client, {
      ownerId: userId,
      trackerId: tracker.id,
      nickname: request.nickname,
      pairedAt,
    });
    await initializeTracking(client, bikeId, tracker, pairedAt);
    return getPairedBike(client, userId, bikeId);
  });

  await failureLimiter.refundPoint(userId);
  return bike;
}
