import { SECOND_MS } from '@spokewatch/shared';
import type pg from 'pg';
import {
  type RateLimiterAbstract,
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
} from 'rate-limiter-flexible';
import { ApiError } from '../errors';
import { hashSecret } from './secrets';

const MAX_REQUESTS_PER_MINUTE = 600;

export interface RateLimiter {
  /** Counts one use by `key`. Throws `rate_limited` when `key` is over the limit. */
  consumePoint(key: string): Promise<void>;
}

export interface RefundableRateLimiter extends RateLimiter {
  /** Reverts one `consumePoint` for an attempt that does not count toward the limit. */
  refundPoint(key: string): Promise<void>;
}

async function consumeOrThrow(
  limiter: RateLimiterAbstract,
  key: string
): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) {
      throw rejection;
    }
    throw new ApiError(
      'rate_limited',
      `Rate limit ${limiter.keyPrefix} of ${limiter.points} in ${limiter.duration} s was exceeded`,
      {
        retryAfterSeconds: Math.max(
          1,
          Math.ceil(rejection.msBeforeNext / SECOND_MS)
        ),
      }
    );
  }
}

/** Limits the requests of one session or tracker. Counted in this process alone. */
export function createRequestLimiter(): RateLimiter {
  const limiter = new RateLimiterMemory({
    keyPrefix: 'requests',
    points: MAX_REQUESTS_PER_MINUTE,
    duration: 60,
  });
  return { consumePoint: key => consumeOrThrow(limiter, key) };
}

/** Counted in the database, across processes. Keys are hashed, so the table holds no email, address or id. */
export function createHourlyLimiter(
  pool: pg.Pool,
  name: string,
  maxCount: number
): RefundableRateLimiter {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: maxCount,
    duration: 3600,
  });
  return {
    consumePoint: key => consumeOrThrow(limiter, hashSecret(key)),
    async refundPoint(key) {
      await limiter.reward(hashSecret(key));
    },
  };
}

export async function deleteExpiredRateLimits(pool: pg.Pool): Promise<void> {
  // rate-limiter-flexible writes `expire` from the system time, not from the injected Clock.
  await pool.query('DELETE FROM rate_limits WHERE expire < $1', [Date.now()]);
}
