import {
  type LatestPosition,
  type Position,
  TRACKER_OFFLINE_TIMEOUT_MS,
} from '@spokewatch/shared';
import type { ServerDependencies } from '../../dependencies';
import { getPairedBike } from '../bikes/bikes';
import { getBikeState } from './positionQueries';
import type { Fix } from './trackerReport';

/** Returns the latest fix after `fix` is received. A fix without `batteryPct` keeps the last known value. */
export function advanceLatestFix(latestFix: Fix | null, fix: Fix): Fix {
  if (latestFix === null) {
    return fix;
  }
  if (fix.timestampMs <= latestFix.timestampMs) {
    return latestFix;
  }
  return fix.batteryPct === null
    ? { ...fix, batteryPct: latestFix.batteryPct }
    : fix;
}

function convertFixToPosition(
  bikeId: string,
  { timestampMs, ...fields }: Fix
): Position {
  return { bikeId, ts: new Date(timestampMs).toISOString(), ...fields };
}

export async function getLatestPosition(
  { pool, clock }: ServerDependencies,
  userId: string,
  bikeId: string
): Promise<LatestPosition> {
  const bike = await getPairedBike(pool, userId, bikeId);
  const { latestFix, lastReportAt } = await getBikeState(pool, bike.id);
  const nowMs = clock.getCurrentTime().getTime();
  return {
    position: latestFix && convertFixToPosition(bike.id, latestFix),
    lastReportAt,
    trackerOnline:
      lastReportAt !== null &&
      nowMs - Date.parse(lastReportAt) <= TRACKER_OFFLINE_TIMEOUT_MS,
  };
}
