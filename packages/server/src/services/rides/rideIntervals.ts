// Operations on time intervals. Both ends of an interval are inclusive.

import { MINUTE_MS } from '@spokewatch/shared';
import type { RideInterval } from './rideActivity';

/** Above a parked tracker's reporting interval, so that a continuous backlog becomes one interval. */
const MAX_MERGE_GAP_MS = 15 * MINUTE_MS;

export function hasOverlap(first: RideInterval, second: RideInterval): boolean {
  return first.startMs <= second.endMs && second.startMs <= first.endMs;
}

/** Joins the intervals that are at most MAX_MERGE_GAP_MS apart. The result is oldest first. */
export function mergeNearbyIntervals(
  intervals: RideInterval[]
): RideInterval[] {
  const sortedIntervals = intervals.toSorted(
    (first, second) => first.startMs - second.startMs
  );
  const mergedIntervals: RideInterval[] = [];
  for (const { startMs, endMs } of sortedIntervals) {
    const lastInterval = mergedIntervals.at(-1);
    if (lastInterval && startMs - lastInterval.endMs <= MAX_MERGE_GAP_MS) {
      lastInterval.endMs = Math.max(lastInterval.endMs, endMs);
    } else {
      mergedIntervals.push({ startMs, endMs });
    }
  }
  return mergedIntervals;
}
