// Group commit: the reports that arrive in one event loop iteration share a transaction.

import type { TrackerReportResponse } from '@spokewatch/shared';
import DataLoader from 'dataloader';
import type { ServerDependencies } from '../../dependencies';
import { isDatabaseUnavailableError } from '../db/databaseErrors';
import { ApiError } from '../errors';
import { createRequestLimiter } from '../security/rateLimiters';
import { hashSecret } from '../security/secrets';
import { findTrackerIdsBySecretHash } from '../trackers/trackerQueries';
import { commitReports, type ReportSubmission } from './ingestTransaction';
import { parseTrackerReport } from './trackerReport';

const BATCH_OPTIONS = {
  cache: false,
  maxBatchSize: 256,
  // The default scheduler dispatches before the next request is read.
  batchScheduleFn: (dispatchBatch: () => void) => setImmediate(dispatchBatch),
};

export interface ReportIngestor {
  /** Returns the id of the tracker that has `secret`. Throws `unauthorized` if there is none. */
  authenticateTracker(secret: string): Promise<string>;
  /** Validates and stores `body`, a TrackerReportRequest. Resolves only after the commit. */
  submitReport(
    trackerId: string,
    body: unknown
  ): Promise<TrackerReportResponse>;
}

/** If the batch fails, commits each report alone, so that one tracker's report never fails another's. */
async function commitBatch(
  dependencies: ServerDependencies,
  submissions: readonly ReportSubmission[]
): Promise<(TrackerReportResponse | Error)[]> {
  try {
    return await commitReports(dependencies, submissions);
  } catch (batchError) {
    if (submissions.length === 1 || isDatabaseUnavailableError(batchError)) {
      throw batchError;
    }
  }
  const results: (TrackerReportResponse | Error)[] = [];
  for (const submission of submissions) {
    results.push(
      ...(await commitReports(dependencies, [submission]).catch(
        (error: Error) => [error]
      ))
    );
  }
  return results;
}

export function createReportIngestor(
  dependencies: ServerDependencies
): ReportIngestor {
  const { pool, clock } = dependencies;
  const requestLimiter = createRequestLimiter();
  const trackerIdLoader = new DataLoader<string, string | undefined>(
    secretHashes => findTrackerIdsBySecretHash(pool, secretHashes),
    BATCH_OPTIONS
  );
  const commitLoader = new DataLoader<ReportSubmission, TrackerReportResponse>(
    submissions => commitBatch(dependencies, submissions),
    BATCH_OPTIONS
  );

  return {
    async authenticateTracker(secret) {
      const trackerId = await trackerIdLoader.load(hashSecret(secret));
      if (trackerId === undefined) {
        throw new ApiError('unauthorized', 'The tracker secret is unknown');
      }
      return trackerId;
    },
    async submitReport(trackerId, body) {
      await requestLimiter.consumePoint(trackerId);
      const report = parseTrackerReport(body, clock.getCurrentTime());
      return commitLoader.load({ trackerId, report });
    },
  };
}
