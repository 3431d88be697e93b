// Runs detection over the reports of one transaction and collects what must be written. It has no side effects.

import type { BikeEvent, FallAlertTime } from '../alerts/alertIngestQueries';
import { type BikeSnapshot, detectEvents } from '../detection/detection';
import { createDetectionState } from '../detection/detectionState';
import type { GeofenceState } from '../detection/geofenceRule';
import type { IngestedFixes } from '../rides/rideScheduling';
import { groupByKey } from '../collections';
import type { TrackerContext, TrackerState } from './ingestQueries';
import type { BikeReport, LocatedEvent } from './sensorEvents';

export interface BatchChanges {
  trackerStates: TrackerState[];
  ingestedFixes: IngestedFixes[];
  events: BikeEvent[];
  changedGeofences: GeofenceState[];
  /** The bikes whose "It's me" ended because a ride started. */
  unsuppressedBikeIds: string[];
}

function createBikeSnapshot(
  context: TrackerContext,
  fallAlerts: FallAlertTime[] = []
): BikeSnapshot {
  return {
    latestFix: context.latestFix,
    detectionState:
      context.detectionState ?? createDetectionState(context.latestFix),
    geofences: context.geofences,
    alertedFallsMs: fallAlerts.map(alert => alert.timestampMs),
    movedSuppressedUntilMs: context.isStolen
      ? null
      : context.movedSuppressedUntilMs,
  };
}

/** Appends the outcome of one bike's `reports` to `changes`, and returns the bike after them. */
function collectBikeChanges(
  changes: BatchChanges,
  bikeId: string,
  initialBike: BikeSnapshot,
  reports: BikeReport<LocatedEvent>[] = []
): BikeSnapshot {
  let bike = initialBike;
  for (const { fixes, events } of reports) {
    changes.ingestedFixes.push({
      bikeId,
      fixes,
      previousLatestFixMs: bike.latestFix?.timestampMs ?? 0,
      previousRideActivity: bike.detectionState.rideActivity,
    });
    const result = detectEvents(bike, fixes, events);
    changes.events.push(...result.events.map(event => ({ bikeId, ...event })));
    bike = result.state;
  }

  changes.changedGeofences.push(
    ...bike.geofences.filter(
      ({ lastInside }, index) =>
        lastInside !== initialBike.geofences[index]?.lastInside
    )
  );
  if (bike.movedSuppressedUntilMs !== initialBike.movedSuppressedUntilMs) {
    changes.unsuppressedBikeIds.push(bikeId);
  }
  return bike;
}

export function detectBatchChanges(
  contexts: TrackerContext[],
  reports: BikeReport<LocatedEvent>[],
  fallAlerts: FallAlertTime[]
): BatchChanges {
  const reportsByBikeId = groupByKey(reports, report => report.bikeId);
  const fallAlertsByBikeId = groupByKey(fallAlerts, alert => alert.bikeId);
  const changes: BatchChanges = {
    trackerStates: [],
    ingestedFixes: [],
    events: [],
    changedGeofences: [],
    unsuppressedBikeIds: [],
  };

  for (const context of contexts) {
    const { trackerId, bikeId } = context;
    const { latestFix, detectionState } =
      bikeId === null
        ? context
        : collectBikeChanges(
            changes,
            bikeId,
            createBikeSnapshot(context, fallAlertsByBikeId.get(bikeId)),
            reportsByBikeId.get(bikeId)
          );
    changes.trackerStates.push({
      trackerId,
      bikeId,
      latestFix,
      detectionState,
    });
  }
  return changes;
}
