// Builds the inputs of the detection rules. Times are seconds after START_MS, and locations metres north of ORIGIN.

import { offsetCoordinates, SECOND_MS } from '@spokewatch/shared';
import { detectEvents } from '../src/services/detection/detection';
import { createDetectionState } from '../src/services/detection/detectionState';
import { ORIGIN } from './factories';

const START_MS = Date.parse('2027-01-08T12:00:00Z');

export function createFix(seconds, northM, fields = {}) {
  return {
    timestampMs: START_MS + seconds * SECOND_MS,
    ...offsetCoordinates(ORIGIN, { northM }),
    speedKmh: 0,
    moving: false,
    batteryPct: null,
    accuracyM: null,
    ...fields,
  };
}

export function createMovingFix(seconds, northM, speedKmh = 0) {
  return createFix(seconds, northM, { moving: true, speedKmh });
}

/** Returns a fix every 10 s, riding north from `startNorthM` at 5 m/s. */
export function createRideFixes(startSeconds, endSeconds, startNorthM = 0) {
  return Array.from(
    { length: (endSeconds - startSeconds) / 10 + 1 },
    (_, index) =>
      createMovingFix(startSeconds + index * 10, startNorthM + index * 50, 18)
  );
}

export function createEvent(type, seconds, northM = 0) {
  const { timestampMs, lat, lon } = createFix(seconds, northM);
  return { type, timestampMs, location: { lat, lon }, accuracyM: null };
}

/**
 * Sends each of `items` as its own report, for a bike that was parked at
 * ORIGIN at second 0. Returns the detected events, as in `moved at 90`.
 */
export function runDetection(items, geofences = []) {
  const firstFix = createFix(0, 0);
  let bike = {
    latestFix: firstFix,
    detectionState: createDetectionState(firstFix),
    geofences,
    alertedFallsMs: [],
    movedSuppressedUntilMs: null,
  };
  return items.flatMap(item => {
    const { state, events } =
      'type' in item
        ? detectEvents(bike, [], [item])
        : detectEvents(bike, [item], []);
    // The state is stored as JSON between reports.
    bike = JSON.parse(JSON.stringify(state));
    return events.map(
      ({ type, timestampMs }) =>
        `${type} at ${(timestampMs - START_MS) / SECOND_MS}`
    );
  });
}
