// Validates a report from any tracker protocol. A tracker resends a refused
// report indefinitely, so an invalid item is skipped and never fails the report.

import {
  type Coordinates,
  DAY_MS,
  isZeroCoordinates,
  MAX_REPORT_ITEM_COUNT,
  MINUTE_MS,
  ReportedEventSchema,
  ReportedPositionSchema,
} from '@spokewatch/shared';
import * as v from 'valibot';
import { ApiError } from '../errors';
import { parseInput } from '../validation';
import { parseTimestampMs } from './timestamps';

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
const MAX_ITEM_AGE_MS = 400 * DAY_MS;

/** A validated position. It is stored as JSON in bike_states and trackers, so renaming a field needs a migration. */
export interface Fix extends Coordinates {
  timestampMs: number;
  speedKmh: number;
  moving: boolean;
  batteryPct: number | null;
  accuracyM: number | null;
}

export interface SensorEvent {
  timestampMs: number;
  type: 'fall' | 'moved';
  location: Coordinates | null;
}

export interface TrackerReport {
  /** Oldest first. Items with the same timestamp keep the order in which they were sent. */
  fixes: Fix[];
  /** Oldest first. */
  events: SensorEvent[];
  /** The number of items received, valid or not. */
  itemCount: number;
}

const ItemListSchema = v.nullish(
  v.custom<unknown[]>(Array.isArray, 'Invalid type: Expected Array'),
  []
);
const ReportEnvelopeSchema = v.object({
  positions: ItemListSchema,
  events: ItemListSchema,
});

function parseFix(item: unknown): Fix | null {
  const result = v.safeParse(ReportedPositionSchema, item);
  if (!result.success || isZeroCoordinates(result.output)) {
    return null;
  }
  const { ts, lat, lon, speedKmh, moving, batteryPct, accuracyM } =
    result.output;
  return {
    timestampMs: parseTimestampMs(ts),
    lat,
    lon,
    speedKmh,
    moving,
    batteryPct: batteryPct === null ? null : Math.round(batteryPct),
    accuracyM,
  };
}

function parseSensorEvent(item: unknown): SensorEvent | null {
  const result = v.safeParse(ReportedEventSchema, item);
  if (!result.success) {
    return null;
  }
  const { ts, type, lat, lon } = result.output;
  const hasLocation =
    lat !== null && lon !== null && !isZeroCoordinates({ lat, lon });
  return {
    timestampMs: parseTimestampMs(ts),
    type,
    location: hasLocation ? { lat, lon } : null,
  };
}

/** Returns the valid items, oldest first. A `timestampMs` of NaN fails the range check. */
function parseItems<Item extends { timestampMs: number }>(
  items: unknown[],
  parseItem: (item: unknown) => Item | null,
  nowMs: number
): Item[] {
  return items
    .map(parseItem)
    .filter(item => item !== null)
    .filter(
      ({ timestampMs }) =>
        timestampMs >= nowMs - MAX_ITEM_AGE_MS &&
        timestampMs <= nowMs + MAX_CLOCK_SKEW_MS
    )
    .sort((first, second) => first.timestampMs - second.timestampMs);
}

export function parseTrackerReport(body: unknown, now: Date): TrackerReport {
  const { positions, events } = parseInput(ReportEnvelopeSchema, body);
  const itemCount = positions.length + events.length;
  if (itemCount > MAX_REPORT_ITEM_COUNT) {
    throw new ApiError(
      'payload_too_large',
      `positions and events must have at most ${MAX_REPORT_ITEM_COUNT} items together, received ${itemCount}`
    );
  }
  return {
    fixes: parseItems(positions, parseFix, now.getTime()),
    events: parseItems(events, parseSensorEvent, now.getTime()),
    itemCount,
  };
}

export function removeItemsBefore(
  report: TrackerReport,
  earliestMs: number
): TrackerReport {
  return {
    fixes: report.fixes.filter(fix => fix.timestampMs >= earliestMs),
    events: report.events.filter(event => event.timestampMs >= earliestMs),
    itemCount: report.itemCount,
  };
}
