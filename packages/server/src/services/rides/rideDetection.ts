// The pure function from stored fixes to rides.

import {
  isRideActive,
  reduceRideActivity,
  type RideActivity,
  type RideFix,
  type RideInterval,
} from './rideActivity';
import { calculateRideFigures, type RideFigures } from './rideFigures';
import { encodeTrack } from './rideTrack';

const MIN_RIDE_DISTANCE_KM = 0.2;

export interface DetectedRide extends RideInterval, RideFigures {
  polyline: string;
}

function isFixInInterval(fix: RideFix, interval: RideInterval): boolean {
  return (
    fix.timestampMs >= interval.startMs && fix.timestampMs <= interval.endMs
  );
}

/** Returns the sequences of fixes before, between and after `intervals`. */
function splitFixesAround(
  fixes: RideFix[],
  intervals: RideInterval[]
): RideFix[][] {
  const sequences: RideFix[][] = [];
  let remainingFixes = fixes;
  for (const { startMs, endMs } of intervals) {
    sequences.push(remainingFixes.filter(fix => fix.timestampMs < startMs));
    remainingFixes = remainingFixes.filter(fix => fix.timestampMs > endMs);
  }
  return [...sequences, remainingFixes];
}

function findRideIntervals(fixes: RideFix[]): RideInterval[] {
  const intervals: RideInterval[] = [];
  let activity: RideActivity = null;
  for (const fix of fixes) {
    const { state, endedRide } = reduceRideActivity(activity, fix);
    if (endedRide) {
      intervals.push(endedRide);
    }
    activity = state;
  }
  return activity && isRideActive(activity)
    ? [...intervals, activity]
    : intervals;
}

/**
 * Returns the rides in `fixes`, of which the last may still be in progress. No
 * ride overlaps one of `deletedRides`. All three lists are oldest first.
 */
export function detectRides(
  fixes: RideFix[],
  deletedRides: RideInterval[] = []
): DetectedRide[] {
  return splitFixesAround(fixes, deletedRides)
    .flatMap(findRideIntervals)
    .map(interval => {
      const rideFixes = fixes.filter(fix => isFixInInterval(fix, interval));
      return {
        ...interval,
        ...calculateRideFigures(rideFixes),
        polyline: encodeTrack(rideFixes),
      };
    })
    .filter(ride => ride.distanceKm >= MIN_RIDE_DISTANCE_KM);
}
