// Commits the reports of many trackers together, without letting one of them fail or delay the others.

import { setTimeout as sleep } from 'node:timers/promises';
import type { TrackerReportResponse } from '@spokewatch/shared';
import type { ServerDependencies } from '../../dependencies';
import { createBatchQueue } from '../batchQueue';
import { isDatabaseUnavailableError } from '../db/databaseErrors';
import { LOCK_TIMEOUT_MS } from '../db/pool';
import { ApiError } from '../errors';
import {
  commitReports,
  type CommitResult,
  type ReportSubmission,
} from './ingestTransaction';

/** A report with more items is a backlog. Backlogs have their own queue, so that they do not delay alerts. */
const MAX_LIVE_ITEM_COUNT = 20;
// Together with authentication, ingest uses at most 5 of the pool's 10 connections.
const LIVE_QUEUE_LIMITS = { maxBatchSize: 100, maxConcurrency: 2 };
const BACKLOG_QUEUE_LIMITS = { maxBatchSize: 8, maxConcurrency: 2 };
const MIN_LOCK_RETRY_DELAY_MS = 2;
const MAX_LOCK_RETRY_DELAY_MS = 200;

/** Resolves only after the commit. */
export type ReportCommitter = (
  submission: ReportSubmission
) => Promise<TrackerReportResponse>;

/** If the batch fails, commits each report alone. Rejects only if the database is unavailable. */
async function commitBatch(
  dependencies: ServerDependencies,
  submissions: ReportSubmission[]
): Promise<(CommitResult | Error)[]> {
  try {
    return await commitReports(dependencies, submissions);
  } catch (error) {
    if (!(error instanceof Error) || isDatabaseUnavailableError(error)) {
      throw error;
    }
    if (submissions.length === 1) {
      return [error];
    }
  }
  const results: (CommitResult | Error)[] = [];
  for (const submission of submissions) {
    results.push(...(await commitBatch(dependencies, [submission])));
  }
  return results;
}

export function createReportCommitter(
  dependencies: ServerDependencies
): ReportCommitter {
  const liveQueue = createBatchQueue<ReportSubmission, CommitResult>({
    ...LIVE_QUEUE_LIMITS,
    processBatch: submissions => commitBatch(dependencies, submissions),
  });
  const backlogQueue = createBatchQueue<ReportSubmission, CommitResult>({
    ...BACKLOG_QUEUE_LIMITS,
    processBatch: submissions => commitBatch(dependencies, submissions),
  });

  return async submission => {
    const isLive = submission.report.itemCount <= MAX_LIVE_ITEM_COUNT;
    const queue = isLive ? liveQueue : backlogQueue;
    let retryDelayMs = MIN_LOCK_RETRY_DELAY_MS;
    let totalDelayMs = 0;
    while (totalDelayMs < LOCK_TIMEOUT_MS) {
      const result = await queue.processItem(submission);
      if (result !== 'lock_not_available') {
        return result;
      }
      await sleep(retryDelayMs);
      totalDelayMs += retryDelayMs;
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_LOCK_RETRY_DELAY_MS);
    }
    throw new ApiError(
      'service_unavailable',
      `Another transaction has locked the tracker for ${LOCK_TIMEOUT_MS} ms`
    );
  };
}
