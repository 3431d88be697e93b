// Stores the reports of many trackers in one transaction.

import type { TrackerReportResponse } from '@spokewatch/shared';
import type { ServerDependencies } from '../../dependencies';
import { runInTransaction } from '../db/transaction';
import { createNotFoundError } from '../errors';
import { reduceRideActivity } from '../rides/rideActivity';
import {
  type IngestedFixes,
  scheduleRideUpdates,
} from '../rides/rideScheduling';
import { lockTrackers } from '../trackers/trackerQueries';
import { listTrackerContexts, saveTrackerContexts } from './ingestQueries';
import { advanceLatestFix } from './latestPosition';
import { insertPositions } from './positionQueries';
import { getReportingIntervals } from './reportingIntervals';
import { removeItemsBefore, type TrackerReport } from './trackerReport';

export interface ReportSubmission {
  trackerId: string;
  report: TrackerReport;
}

function createResponse(
  report: TrackerReport,
  isStolen: boolean
): TrackerReportResponse {
  const acceptedCount = report.fixes.length + report.events.length;
  return {
    acceptedCount,
    skippedCount: report.itemCount - acceptedCount,
    ...getReportingIntervals(isStolen),
  };
}

/** Resolves after the commit, with one response for each of `submissions`, in order. */
export function commitReports(
  { pool, clock }: ServerDependencies,
  submissions: readonly ReportSubmission[]
): Promise<TrackerReportResponse[]> {
  return runInTransaction(pool, async client => {
    const trackerIds = submissions.map(submission => submission.trackerId);
    await lockTrackers(client, trackerIds);
    const contexts = await listTrackerContexts(client, trackerIds);
    const contextByTrackerId = new Map(
      contexts.map(context => [context.trackerId, context])
    );

    const responses: TrackerReportResponse[] = [];
    const bikeFixes: IngestedFixes[] = [];
    for (const submission of submissions) {
      const context = contextByTrackerId.get(submission.trackerId);
      if (!context) {
        throw createNotFoundError('Tracker', submission.trackerId);
      }
      const report = removeItemsBefore(
        submission.report,
        context.earliestItemMs
      );
      if (context.bikeId !== null) {
        const previousLatestFixMs = context.latestFix?.timestampMs ?? 0;
        const previousRideActivity = context.detectionState
          ? context.detectionState.rideActivity
          : context.latestFix &&
            reduceRideActivity(null, context.latestFix).state;
        bikeFixes.push({
          bikeId: context.bikeId,
          fixes: report.fixes,
          previousLatestFixMs,
          previousRideActivity,
        });
        context.detectionState = {
          rideActivity: report.fixes
            .filter(fix => fix.timestampMs > previousLatestFixMs)
            .reduce(
              (state, fix) => reduceRideActivity(state, fix).state,
              previousRideActivity
            ),
        };
      }
      context.latestFix = report.fixes.reduce(
        advanceLatestFix,
        context.latestFix
      );
      responses.push(createResponse(report, context.isStolen));
    }

    await insertPositions(client, bikeFixes);
    await saveTrackerContexts(client, contexts, clock.getCurrentTime());
    await scheduleRideUpdates(client, bikeFixes, clock.getCurrentTime());
    return responses;
  });
}
