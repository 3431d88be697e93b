import type { Coordinates, TrackerEvent } from '@spokewatch/shared';

/** A rule that fired. It becomes an alert if the owner's toggles allow it. */
export interface DetectedEvent {
  type: TrackerEvent['type'];
  timestampMs: number;
  lat: number | null;
  lon: number | null;
  speedKmh?: number;
  geofenceId?: string;
}

/** What the reducer of each rule returns. */
export interface RuleResult<State> {
  state: State;
  events: DetectedEvent[];
}

export function createDetectedEvent(
  type: DetectedEvent['type'],
  timestampMs: number,
  location: Coordinates | null
): DetectedEvent {
  return {
    type,
    timestampMs,
    lat: location?.lat ?? null,
    lon: location?.lon ?? null,
  };
}
