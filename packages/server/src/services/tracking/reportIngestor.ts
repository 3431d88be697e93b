// The entry point of ingest, which every tracker protocol shares.

import type { TrackerReportResponse } from '@spokewatch/shared';
import type { ServerDependencies } from '../../dependencies';
import { createBatchQueue } from '../batchQueue';
import { ApiError } from '../errors';
import { createRequestLimiter } from '../security/rateLimiters';
import { hashSecret } from '../security/secrets';
import { findTrackerIdsBySecretHash } from '../trackers/trackerQueries';
import { createReportCommitter } from './groupCommit';
import { createIngestCapacity, type IngestCapacity } from './ingestCapacity';
import { parseTrackerReport } from './trackerReport';

export interface ReportIngestor {
  /** A listener reserves capacity for each report that it submits. */
  capacity: IngestCapacity;
  /** Returns the id of the tracker that has `secret`. Throws `unauthorized` if there is none. */
  authenticateTracker(secret: string): Promise<string>;
  /** Validates and stores `body`, a TrackerReportRequest. Resolves only after the commit. */
  submitReport(
    trackerId: string,
    body: unknown
  ): Promise<TrackerReportResponse>;
}

export function createReportIngestor(
  dependencies: ServerDependencies
): ReportIngestor {
  const { pool, clock, logger } = dependencies;
  const requestLimiter = createRequestLimiter();
  const commitReport = createReportCommitter(dependencies);
  const authenticationQueue = createBatchQueue<string, string | undefined>({
    maxBatchSize: 256,
    maxConcurrency: 1,
    processBatch: secretHashes =>
      findTrackerIdsBySecretHash(pool, secretHashes),
  });

  return {
    capacity: createIngestCapacity(logger),
    async authenticateTracker(secret) {
      const trackerId = await authenticationQueue.processItem(
        hashSecret(secret)
      );
      if (trackerId === undefined) {
        throw new ApiError('unauthorized', 'The tracker secret is unknown');
      }
      return trackerId;
    },
    async submitReport(trackerId, body) {
      await requestLimiter.consumePoint(trackerId);
      const report = parseTrackerReport(body, clock.getCurrentTime());
      return commitReport({ trackerId, report });
    },
  };
}
