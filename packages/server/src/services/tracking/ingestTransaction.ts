// Stores the reports of many trackers in one transaction. Each step is one
// statement for the whole batch, and none if the batch has no such work.

import type { TrackerReportResponse } from '@spokewatch/shared';
import type { ServerDependencies } from '../../dependencies';
import { raiseAlerts } from '../alerts/alertDelivery';
import { listNearbyFallAlerts } from '../alerts/alertIngestQueries';
import { updateMovedAlertSuppression } from '../alerts/alertPrefQueries';
import { runInTransaction } from '../db/transaction';
import { createNotFoundError } from '../errors';
import { updateLastInside } from '../geofences/geofenceQueries';
import { scheduleRideUpdates } from '../rides/rideScheduling';
import { lockTrackers } from '../trackers/trackerQueries';
import { detectBatchChanges } from './batchDetection';
import {
  listTrackerContexts,
  saveTrackerStates,
  type TrackerContext,
} from './ingestQueries';
import { advanceLatestFix } from './latestPosition';
import { insertPositions } from './positionQueries';
import { getReportingIntervals } from './reportingIntervals';
import { type BikeReport, recordSensorEvents } from './sensorEvents';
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

/** Assigns each submission to its bike. An unpaired tracker only advances the `latestFix` of its context. */
function acceptSubmissions(
  submissions: readonly ReportSubmission[],
  contexts: TrackerContext[]
): { responses: TrackerReportResponse[]; bikeReports: BikeReport[] } {
  const contextByTrackerId = new Map(
    contexts.map(context => [context.trackerId, context])
  );
  const responses: TrackerReportResponse[] = [];
  const bikeReports: BikeReport[] = [];
  for (const submission of submissions) {
    const context = contextByTrackerId.get(submission.trackerId);
    if (!context) {
      throw createNotFoundError('Tracker', submission.trackerId);
    }
    const report = removeItemsBefore(submission.report, context.earliestItemMs);
    const { fixes, events } = report;
    if (context.bikeId === null) {
      context.latestFix = fixes.reduce(advanceLatestFix, context.latestFix);
    } else {
      bikeReports.push({ bikeId: context.bikeId, fixes, events });
    }
    responses.push(createResponse(report, context.isStolen));
  }
  return { responses, bikeReports };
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
    const { responses, bikeReports } = acceptSubmissions(submissions, contexts);

    await insertPositions(client, bikeReports);
    const reports = await recordSensorEvents(client, bikeReports);
    const fallAlerts = await listNearbyFallAlerts(client, reports);
    const changes = detectBatchChanges(contexts, reports, fallAlerts);

    const now = clock.getCurrentTime();
    await saveTrackerStates(client, changes.trackerStates, now);
    await updateLastInside(client, changes.changedGeofences);
    await updateMovedAlertSuppression(
      client,
      changes.unsuppressedBikeIds,
      null
    );
    await raiseAlerts(client, changes.events, now);
    await scheduleRideUpdates(client, changes.ingestedFixes, now);
    return responses;
  });
}
