// The line that a map draws for a ride.

import polyline from '@mapbox/polyline';
import type { RideFix } from './rideActivity';
import { isGpsJump, measureSegment } from './rideFigures';

export const MAX_TRACK_POINT_COUNT = 2000;

/** An outlier is a single fix that is a GPS jump away from its neighbours. The fixes of a bike in a van are not. */
function isOutlier(
  previousFix: RideFix | undefined,
  fix: RideFix,
  nextFix: RideFix | undefined
): boolean {
  if (previousFix && !isGpsJump(measureSegment(previousFix, fix))) {
    return false;
  }
  if (nextFix && !isGpsJump(measureSegment(fix, nextFix))) {
    return false;
  }
  return (
    !previousFix || !nextFix || !isGpsJump(measureSegment(previousFix, nextFix))
  );
}

/** Returns at most MAX_TRACK_POINT_COUNT evenly spaced fixes, including the first and the last. */
function downsampleFixes(fixes: RideFix[]): RideFix[] {
  const lastIndex = fixes.length - 1;
  const stride = Math.ceil(lastIndex / (MAX_TRACK_POINT_COUNT - 1));
  return fixes.filter(
    (_fix, index) => index === lastIndex || index % stride === 0
  );
}

/** Returns an encoded polyline with precision 5. */
export function encodeTrack(fixes: RideFix[]): string {
  const trackFixes = fixes.filter(
    (fix, index) => !isOutlier(fixes[index - 1], fix, fixes[index + 1])
  );
  return polyline.encode(
    downsampleFixes(trackFixes).map(({ lat, lon }) => [lat, lon])
  );
}
