// Seeds a ride history through ingest and the ride job: commutes on weekdays, errands and tours at weekends.

import {
  type Bike,
  type Coordinates,
  HOUR_MS,
  MAX_REPORT_ITEM_COUNT,
  type ReportedPosition,
} from '@spokewatch/shared';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { isSaturday } from 'date-fns/isSaturday';
import { isSunday } from 'date-fns/isSunday';
import { subDays } from 'date-fns/subDays';
import type { ServerDependencies } from '../../src/dependencies';
import { updateRides } from '../../src/jobs/updateRides';
import { RIDE_IDLE_TIMEOUT_MS } from '../../src/services/rides/rideActivity';
import { createReportIngestor } from '../../src/services/tracking/reportIngestor';
import {
  COMMUTE_WAYPOINTS,
  LAKE_TOUR_WAYPOINTS,
  LONG_COMMUTE_WAYPOINTS,
  RIVER_TOUR_WAYPOINTS,
  SHOPPING_WAYPOINTS,
} from '../simulator/locations';
import { generateTrip } from '../simulator/trips';

const HISTORY_DAY_COUNT = 120;
// Every ninth day has no ride.
const IDLE_DAY_INTERVAL = 9;
const LONG_COMMUTE_PROBABILITY = 0.35;

interface RoundTrip {
  waypoints: Coordinates[];
  departureHour: number;
  returnHour: number;
}

function generateRandomNumber(minimum: number, maximum: number): number {
  return minimum + Math.random() * (maximum - minimum);
}

function selectRoundTrip(day: Date): RoundTrip {
  if (isSaturday(day)) {
    return { waypoints: SHOPPING_WAYPOINTS, departureHour: 10, returnHour: 12 };
  }
  if (isSunday(day)) {
    const waypoints =
      Math.random() < 0.5 ? RIVER_TOUR_WAYPOINTS : LAKE_TOUR_WAYPOINTS;
    return { waypoints, departureHour: 11, returnHour: 15 };
  }
  const waypoints =
    Math.random() < LONG_COMMUTE_PROBABILITY
      ? LONG_COMMUTE_WAYPOINTS
      : COMMUTE_WAYPOINTS;
  return { waypoints, departureHour: 7.75, returnHour: 17 };
}

/** Each trip starts within an hour after its given hour of `day`. */
function generateRoundTrip(day: Date): ReportedPosition[] {
  const { waypoints, departureHour, returnHour } = selectRoundTrip(day);
  return [
    { waypoints, hour: departureHour, batteryPct: 100 },
    { waypoints: waypoints.toReversed(), hour: returnHour, batteryPct: 86 },
  ].flatMap(trip =>
    generateTrip(trip.waypoints, {
      startMs:
        day.getTime() +
        generateRandomNumber(trip.hour, trip.hour + 1) * HOUR_MS,
      averageSpeedKmh: generateRandomNumber(17, 22),
      batteryPct: trip.batteryPct,
    })
  );
}

/** Includes only round trips that have ended, so that the bike is parked at home. */
function generateRideHistory(now: Date): ReportedPosition[] {
  const latestEndMs = now.getTime() - RIDE_IDLE_TIMEOUT_MS;
  return eachDayOfInterval({ start: subDays(now, HISTORY_DAY_COUNT), end: now })
    .filter((_day, dayIndex) => dayIndex % IDLE_DAY_INTERVAL !== 0)
    .map(generateRoundTrip)
    .filter(positions =>
      positions.every(({ ts }) => Date.parse(ts) <= latestEndMs)
    )
    .flat();
}

export async function seedRides(
  dependencies: ServerDependencies,
  ridingBike: Bike
): Promise<void> {
  const ingestor = createReportIngestor(dependencies);
  const positions = generateRideHistory(dependencies.clock.getCurrentTime());
  for (
    let index = 0;
    index < positions.length;
    index += MAX_REPORT_ITEM_COUNT
  ) {
    await ingestor.submitReport(ridingBike.trackerId, {
      positions: positions.slice(index, index + MAX_REPORT_ITEM_COUNT),
    });
  }
  await updateRides(dependencies);
}
