import type pg from 'pg';
import {
  type InsertedSensorEvent,
  insertSensorEvents,
  type SensorEventKey,
} from './sensorEventQueries';
import type { BikeFixes } from './positionQueries';
import type { SensorEvent } from './trackerReport';

/** A SensorEvent whose missing location was replaced with the last known position. */
export interface LocatedEvent extends SensorEvent {
  /** The accuracy of `location`, if a fix reported it. */
  accuracyM: number | null;
}

export interface BikeReport<Event = SensorEvent> extends BikeFixes {
  events: Event[];
}

function formatEventKey({ bikeId, timestampMs, type }: SensorEventKey): string {
  return `${bikeId} ${timestampMs} ${type}`;
}

function locateEvent(
  event: SensorEvent,
  { lastKnownFix }: InsertedSensorEvent
): LocatedEvent {
  const isLocationOfFix =
    event.location === null || event.timestampMs === lastKnownFix?.timestampMs;
  return {
    ...event,
    location: event.location ?? lastKnownFix,
    accuracyM: isLocationOfFix ? (lastKnownFix?.accuracyM ?? null) : null,
  };
}

/** Stores the events of `reports`, and returns `reports` without the resent events. Call it after insertPositions. */
export async function recordSensorEvents(
  client: pg.PoolClient,
  reports: BikeReport[]
): Promise<BikeReport<LocatedEvent>[]> {
  const insertedEvents = await insertSensorEvents(
    client,
    reports.flatMap(({ bikeId, events }) =>
      events.map(({ timestampMs, type }) => ({ bikeId, timestampMs, type }))
    )
  );
  const insertedEventByKey = new Map(
    insertedEvents.map(event => [formatEventKey(event), event])
  );

  return reports.map(({ bikeId, fixes, events }) => {
    const newEvents: LocatedEvent[] = [];
    for (const event of events) {
      const key = formatEventKey({ bikeId, ...event });
      const insertedEvent = insertedEventByKey.get(key);
      if (insertedEvent) {
        newEvents.push(locateEvent(event, insertedEvent));
        // A second copy in the same batch is a resend too.
        insertedEventByKey.delete(key);
      }
    }
    return { bikeId, fixes, events: newEvents };
  });
}
