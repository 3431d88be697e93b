// Sends reports to the development server, as a tracker does.

import {
  MAX_REPORT_ITEM_COUNT,
  type ReportedPosition,
  type TrackerReportRequest,
  type TrackerReportResponse,
  TrackerReportResponseSchema,
} from '@spokewatch/shared';
import * as v from 'valibot';
import { DEV_API_URL } from '../devConfig';
import type { DevTracker } from '../seed/testAccount';

export async function sendReport(
  tracker: DevTracker,
  report: TrackerReportRequest
): Promise<TrackerReportResponse> {
  const response = await fetch(`${DEV_API_URL}/tracker/reports`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${tracker.secret}`,
      'Content-Type': 'application/json',
    },
    body: JSON.stringify(report),
  }).catch(error => {
    throw new Error(
      `No server answers at ${DEV_API_URL}. Start it with npm run dev`,
      { cause: error }
    );
  });
  if (!response.ok) {
    throw new Error(
      `POST /tracker/reports returned ${response.status}: ${await response.text()}`
    );
  }
  return v.parse(TrackerReportResponseSchema, await response.json());
}

/** Sends `positions` in as many reports as needed, and returns the number accepted. */
export async function sendBacklog(
  tracker: DevTracker,
  positions: ReportedPosition[]
): Promise<number> {
  let acceptedCount = 0;
  for (
    let index = 0;
    index < positions.length;
    index += MAX_REPORT_ITEM_COUNT
  ) {
    const response = await sendReport(tracker, {
      positions: positions.slice(index, index + MAX_REPORT_ITEM_COUNT),
    });
    acceptedCount += response.acceptedCount;
  }
  return acceptedCount;
}
