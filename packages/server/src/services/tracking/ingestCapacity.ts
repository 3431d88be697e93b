// Bounds the memory of the reports that this process has received and not yet answered.

import { SECOND_MS } from '@spokewatch/shared';
import type { Logger } from 'pino';
import { ApiError } from '../errors';

const WARNING_INTERVAL_MS = 10 * SECOND_MS;
const MEBIBYTE = 1024 * 1024;
export const MAX_PENDING_REPORT_COUNT = 5000;
export const MAX_PENDING_BYTE_COUNT = 32 * MEBIBYTE;
export const MAX_TRACKER_BYTE_COUNT = 4 * MEBIBYTE;
/** A report up to this size is exempt from MAX_PENDING_BYTE_COUNT, so that backlogs cannot displace live reports. */
export const SMALL_REPORT_BYTE_COUNT = 4096;

/** Each method throws `service_unavailable`, without calling `callback`, if a limit is reached. */
export interface IngestCapacity {
  /** Counts one pending report until `callback` settles. */
  reserveReport<Result>(callback: () => Promise<Result>): Promise<Result>;
  /** Counts `byteCount` bytes of an authenticated tracker until `callback` settles. */
  reserveBytes<Result>(
    trackerId: string,
    byteCount: number,
    callback: () => Promise<Result>
  ): Promise<Result>;
}

export function createIngestCapacity(logger: Logger): IngestCapacity {
  let nextWarningMs = 0;
  let reportCount = 0;
  let totalByteCount = 0;
  const byteCountByTrackerId = new Map<string, number>();

  function assertWithinLimit(name: string, value: number, limit: number): void {
    if (value <= limit) {
      return;
    }
    const message = `The limit of ${limit} ${name} was reached`;
    if (performance.now() >= nextWarningMs) {
      nextWarningMs = performance.now() + WARNING_INTERVAL_MS;
      logger.warn(message);
    }
    throw new ApiError('service_unavailable', message);
  }

  function getTrackerByteCount(trackerId: string): number {
    return byteCountByTrackerId.get(trackerId) ?? 0;
  }

  function addTrackerBytes(trackerId: string, delta: number): void {
    const byteCount = getTrackerByteCount(trackerId) + delta;
    if (byteCount === 0) {
      byteCountByTrackerId.delete(trackerId);
    } else {
      byteCountByTrackerId.set(trackerId, byteCount);
    }
  }

  return {
    async reserveReport(callback) {
      assertWithinLimit(
        'pending reports',
        reportCount + 1,
        MAX_PENDING_REPORT_COUNT
      );
      reportCount += 1;
      try {
        return await callback();
      } finally {
        reportCount -= 1;
      }
    },
    async reserveBytes(trackerId, byteCount, callback) {
      const totalDelta = byteCount > SMALL_REPORT_BYTE_COUNT ? byteCount : 0;
      // Rounded up, so that one tracker's small reports cannot reach MAX_PENDING_REPORT_COUNT.
      const trackerDelta = Math.max(byteCount, SMALL_REPORT_BYTE_COUNT);
      assertWithinLimit(
        'pending bytes',
        totalByteCount + totalDelta,
        MAX_PENDING_BYTE_COUNT
      );
      assertWithinLimit(
        'pending bytes of one tracker',
        getTrackerByteCount(trackerId) + trackerDelta,
        MAX_TRACKER_BYTE_COUNT
      );
      totalByteCount += totalDelta;
      addTrackerBytes(trackerId, trackerDelta);
      try {
        return await callback();
      } finally {
        totalByteCount -= totalDelta;
        addTrackerBytes(trackerId, -trackerDelta);
      }
    },
  };
}
