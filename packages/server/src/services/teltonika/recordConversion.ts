// Converts AVL records to the body of a tracker report. The ingestor validates
// that body, so ranges, 0,0 and the age of a timestamp are not checked here.

import type {
  ReportedEvent,
  ReportedPosition,
  TrackerReportRequest,
} from '@spokewatch/shared';
import { MIN_RIDING_SPEED_KMH } from '../rides/rideActivity';
import {
  CRASH_VALUES,
  ELEMENT_IDS,
  NO_FIX_GNSS_STATUSES,
} from './deviceConstants';
import type { AvlRecord } from './recordCodec';

const MAX_INTEGER_ELEMENT_LENGTH = 4;
// The assumed horizontal error of a fix whose HDOP is 1.
const ACCURACY_M_PER_HDOP = 5;

function getElementValue(record: AvlRecord, elementId: number): number | null {
  const bytes = record.elements.get(elementId);
  if (!bytes?.length || bytes.length > MAX_INTEGER_ELEMENT_LENGTH) {
    return null;
  }
  return bytes.readUIntBE(0, bytes.length);
}

/** A record without a fix repeats the coordinates of the last one. */
function hasFix(record: AvlRecord): boolean {
  const gnssStatus = getElementValue(record, ELEMENT_IDS.gnssStatus);
  return (
    record.satelliteCount > 0 &&
    (gnssStatus === null || !NO_FIX_GNSS_STATUSES.includes(gnssStatus))
  );
}

function isMoving(record: AvlRecord): boolean {
  const movement = getElementValue(record, ELEMENT_IDS.movement);
  return movement === null
    ? record.speedKmh >= MIN_RIDING_SPEED_KMH
    : movement === 1;
}

/** A value above 100 counts as unknown, so that a bad battery reading does not invalidate the position. */
function getBatteryPct(record: AvlRecord): number | null {
  return (
    [ELEMENT_IDS.boschBatteryPct, ELEMENT_IDS.scooterBatteryPct]
      .map(elementId => getElementValue(record, elementId))
      .find(batteryPct => batteryPct !== null && batteryPct <= 100) ?? null
  );
}

/** An HDOP of 0 means that the receiver has not computed one. */
function estimateAccuracyM(record: AvlRecord): number | null {
  const hdopTenths = getElementValue(record, ELEMENT_IDS.hdopTenths);
  return hdopTenths ? (hdopTenths * ACCURACY_M_PER_HDOP) / 10 : null;
}

/** The ignition is ignored, because a thief can switch a bike on. */
function getEventType(record: AvlRecord): ReportedEvent['type'] | null {
  // A record can omit the element that triggered it. The trigger alone then counts as the event.
  const triggerValue = getElementValue(record, record.triggerElementId) ?? 1;
  switch (record.triggerElementId) {
    case ELEMENT_IDS.movement:
      return isMoving(record) ? 'moved' : null;
    case ELEMENT_IDS.towing:
      return triggerValue === 1 ? 'moved' : null;
    case ELEMENT_IDS.fall:
      return triggerValue === 1 ? 'fall' : null;
    case ELEMENT_IDS.crash:
      return CRASH_VALUES.includes(triggerValue) ? 'fall' : null;
    default:
      return null;
  }
}

export function convertRecordsToReport(
  records: AvlRecord[]
): TrackerReportRequest {
  const positions: ReportedPosition[] = [];
  const events: ReportedEvent[] = [];
  for (const record of records) {
    const recordedAt = new Date(record.timestampMs);
    // A uint64 can exceed the range of Date, for which toISOString throws.
    if (Number.isNaN(recordedAt.getTime())) {
      continue;
    }
    const ts = recordedAt.toISOString();
    const { lat, lon, speedKmh } = record;
    if (hasFix(record)) {
      positions.push({
        ts,
        lat,
        lon,
        speedKmh,
        moving: isMoving(record),
        batteryPct: getBatteryPct(record),
        accuracyM: estimateAccuracyM(record),
      });
    }
    const type = getEventType(record);
    if (type) {
      events.push(hasFix(record) ? { ts, type, lat, lon } : { ts, type });
    }
  }
  return { positions, events };
}
