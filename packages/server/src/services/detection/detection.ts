// Runs the rules over the items of one report, in time order. It has no side effects.

import { MINUTE_MS, MOVED_ALERT_SUPPRESSION_MINUTES } from '@spokewatch/shared';
import { reduceRideActivity } from '../rides/rideActivity';
import { advanceLatestFix } from '../tracking/latestPosition';
import type { LocatedEvent } from '../tracking/sensorEvents';
import type { Fix } from '../tracking/trackerReport';
import type { DetectedEvent, RuleResult } from './detectedEvent';
import type { DetectionState } from './detectionState';
import { correctDrift, reduceDrift } from './driftRule';
import { reduceFall } from './fallRule';
import { type GeofenceState, reduceGeofences } from './geofenceRule';
import { reduceMovedEvent, reduceMovedFix } from './movedRule';
import { parkAfterRide, selectRideEndFix } from './parking';
import { reduceSpeed } from './speedRule';

// The window starts 5 minutes before "It's me" was pressed, for a tracker whose clock or upload is behind.
const SUPPRESSION_WINDOW_MS = (MOVED_ALERT_SUPPRESSION_MINUTES + 5) * MINUTE_MS;

/** Everything about one bike that the rules read and change. */
export interface BikeSnapshot {
  latestFix: Fix | null;
  detectionState: DetectionState;
  geofences: GeofenceState[];
  /** The times of the fall alerts near the falls that are being evaluated. */
  alertedFallsMs: number[];
  /** The end of "It's me". */
  movedSuppressedUntilMs: number | null;
}

function removeSuppressedEvents(
  { movedSuppressedUntilMs }: BikeSnapshot,
  movedEvents: DetectedEvent[]
): DetectedEvent[] {
  if (movedSuppressedUntilMs === null) {
    return movedEvents;
  }
  const suppressedFromMs = movedSuppressedUntilMs - SUPPRESSION_WINDOW_MS;
  return movedEvents.filter(
    ({ timestampMs }) =>
      timestampMs < suppressedFromMs || timestampMs >= movedSuppressedUntilMs
  );
}

function reduceFix(bike: BikeSnapshot, fix: Fix): RuleResult<BikeSnapshot> {
  const { latestFix, detectionState: state } = bike;
  const previousParking = latestFix
    ? parkAfterRide(
        state.parking,
        state.rideActivity,
        selectRideEndFix(latestFix, fix),
        fix.timestampMs
      )
    : state.parking;

  // Evaluated before the ride state, so that the fix that starts a ride can still fire `moved`.
  const moved = reduceMovedFix(previousParking, fix, {
    latestFix,
    rideActivity: state.rideActivity,
  });
  const { state: rideActivity, hasRideStarted } = reduceRideActivity(
    state.rideActivity,
    fix
  );
  const parking = hasRideStarted
    ? { ...moved.state, isMovedPending: false }
    : moved.state;

  const speed = reduceSpeed(state.isSpeedArmed, fix);
  const geofences = reduceGeofences(
    bike.geofences,
    fix,
    correctDrift(fix, { drift: state.drift, parking, rideActivity })
  );
  const drift = reduceDrift(
    state.drift,
    fix,
    geofences.events.flatMap(event => event.geofenceId ?? [])
  );

  return {
    state: {
      latestFix: advanceLatestFix(latestFix, fix),
      detectionState: {
        rideActivity,
        isSpeedArmed: speed.state,
        parking,
        drift,
      },
      geofences: geofences.state,
      alertedFallsMs: bike.alertedFallsMs,
      movedSuppressedUntilMs: hasRideStarted
        ? null
        : bike.movedSuppressedUntilMs,
    },
    events: [
      ...removeSuppressedEvents(bike, moved.events),
      ...speed.events,
      ...geofences.events,
    ],
  };
}

function reduceSensorEvent(
  bike: BikeSnapshot,
  reportedEvent: LocatedEvent
): RuleResult<BikeSnapshot> {
  const { latestFix, detectionState } = bike;
  const event = {
    ...reportedEvent,
    location: reportedEvent.location ?? latestFix,
  };
  if (event.type === 'fall') {
    const fall = reduceFall(bike.alertedFallsMs, event);
    return {
      state: { ...bike, alertedFallsMs: fall.state },
      events: fall.events,
    };
  }

  const { parking, rideActivity } = detectionState;
  const moved = reduceMovedEvent(
    latestFix
      ? parkAfterRide(parking, rideActivity, latestFix, event.timestampMs)
      : parking,
    event,
    { latestFix, rideActivity }
  );
  return {
    state: {
      ...bike,
      detectionState: { ...detectionState, parking: moved.state },
    },
    events: removeSuppressedEvents(bike, moved.events),
  };
}

function reduceItem(
  bike: BikeSnapshot,
  item: Fix | LocatedEvent
): RuleResult<BikeSnapshot> {
  if ('type' in item) {
    return reduceSensorEvent(bike, item);
  }
  const isNewestFix = item.timestampMs > (bike.latestFix?.timestampMs ?? 0);
  return isNewestFix ? reduceFix(bike, item) : { state: bike, events: [] };
}

/** Late and repeated `fixes` are ignored. `sensorEvents` must not have been evaluated before. */
export function detectEvents(
  bike: BikeSnapshot,
  fixes: Fix[],
  sensorEvents: LocatedEvent[]
): RuleResult<BikeSnapshot> {
  // The sort is stable, so an event precedes the fix that has the same timestamp.
  const items = [...sensorEvents, ...fixes].sort(
    (first, second) => first.timestampMs - second.timestampMs
  );
  let state = bike;
  const events: DetectedEvent[] = [];
  for (const item of items) {
    const result = reduceItem(state, item);
    state = result.state;
    events.push(...result.events);
  }
  return { state, events };
}
