// Generates the positions that a tracker would report.

import {
  calculateDistanceM,
  type Coordinates,
  type ReportedPosition,
  SECOND_MS,
} from '@spokewatch/shared';

const POSITION_INTERVAL_MS = 10 * SECOND_MS;
const BATTERY_PCT_PER_KM = 1.4;
const ACCURACY_M = 6;

interface TripOptions {
  startMs: number;
  averageSpeedKmh: number;
  batteryPct: number;
}

export function createPosition(
  { lat, lon }: Coordinates,
  timestampMs: number,
  speedKmh = 0
): ReportedPosition {
  return {
    ts: new Date(timestampMs).toISOString(),
    lat,
    lon,
    speedKmh,
    moving: speedKmh > 0,
    accuracyM: ACCURACY_M,
  };
}

/** Returns the point `distanceM` along `waypoints`, or null past the last one. */
function interpolateWaypoints(
  waypoints: Coordinates[],
  distanceM: number
): Coordinates | null {
  const [from, to] = waypoints;
  if (!from || !to) {
    return null;
  }
  const segmentLengthM = calculateDistanceM(from, to);
  if (distanceM >= segmentLengthM) {
    return interpolateWaypoints(waypoints.slice(1), distanceM - segmentLengthM);
  }
  const fraction = distanceM / segmentLengthM;
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: from.lon + (to.lon - from.lon) * fraction,
  };
}

/** Returns moving positions along `waypoints` at a varying speed, then one stationary position at the last waypoint. */
export function generateTrip(
  waypoints: Coordinates[],
  { startMs, averageSpeedKmh, batteryPct }: TripOptions
): ReportedPosition[] {
  const positions: ReportedPosition[] = [];
  let distanceM = 0;

  function appendPosition(location: Coordinates, speedKmh: number): void {
    positions.push({
      ...createPosition(
        location,
        startMs + positions.length * POSITION_INTERVAL_MS,
        speedKmh
      ),
      batteryPct: Math.max(
        0,
        Math.round(batteryPct - (distanceM / 1000) * BATTERY_PCT_PER_KM)
      ),
    });
  }

  let location = interpolateWaypoints(waypoints, 0);
  while (location) {
    const speedKmh =
      averageSpeedKmh * (1 + 0.2 * Math.sin(positions.length / 3));
    appendPosition(location, speedKmh);
    distanceM += (speedKmh / 3.6) * (POSITION_INTERVAL_MS / SECOND_MS);
    location = interpolateWaypoints(waypoints, distanceM);
  }

  const destination = waypoints.at(-1);
  if (destination) {
    appendPosition(destination, averageSpeedKmh / 2);
    appendPosition(destination, 0);
  }
  return positions;
}
