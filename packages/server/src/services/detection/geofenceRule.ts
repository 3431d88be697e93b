import {
  calculateDistanceM,
  type Coordinates,
  type Geofence,
  METRES_PER_LATITUDE_DEGREE,
} from '@spokewatch/shared';
import type { Fix } from '../tracking/trackerReport';
import {
  createDetectedEvent,
  type DetectedEvent,
  type RuleResult,
} from './detectedEvent';

type Circle = Pick<Geofence, 'lat' | 'lon' | 'radiusM'>;
export type GeofenceState = Circle & Pick<Geofence, 'id' | 'lastInside'>;

export function isInsideGeofence(
  geofence: Circle,
  location: Coordinates
): boolean {
  // A lower bound of the distance, which rules out most geofences without trigonometry.
  const latitudeDistanceM =
    Math.abs(location.lat - geofence.lat) * METRES_PER_LATITUDE_DEGREE;
  return (
    latitudeDistanceM <= geofence.radiusM &&
    calculateDistanceM(geofence, location) <= geofence.radiusM
  );
}

/** `location` is `fix` after drift correction. A geofence with no `lastInside` takes its value without an event. */
export function reduceGeofences(
  geofences: GeofenceState[],
  fix: Fix,
  location: Coordinates
): RuleResult<GeofenceState[]> {
  const events: DetectedEvent[] = [];
  const state = geofences.map(geofence => {
    const isInside = isInsideGeofence(geofence, location);
    if (isInside === geofence.lastInside) {
      return geofence;
    }
    if (geofence.lastInside !== null) {
      const type = isInside ? 'geofence_enter' : 'geofence_exit';
      events.push({
        ...createDetectedEvent(type, fix.timestampMs, fix),
        geofenceId: geofence.id,
      });
    }
    return { ...geofence, lastInside: isInside };
  });
  return { state, events };
}
