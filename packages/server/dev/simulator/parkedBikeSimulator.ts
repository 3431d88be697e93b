// Moves the test owner's parked bike in real time.

import { setTimeout as sleep } from 'node:timers/promises';
import {
  type Bike,
  type Coordinates,
  offsetCoordinates,
  SECOND_MS,
} from '@spokewatch/shared';
import type { ServerDependencies } from '../../src/dependencies';
import { getBikeState } from '../../src/services/tracking/positionQueries';
import type { SensorEvent } from '../../src/services/tracking/trackerReport';
import { listTestOwnerBikes, PARKED_TRACKER } from '../seed/testAccount';
import { HOME_LOCATION } from './locations';
import { sendReport } from './trackerClient';
import { createPosition } from './trips';

export interface ParkedBikeSimulator {
  bike: Bike;
  reportEvent(type: SensorEvent['type']): Promise<void>;
  /** Reports the current location. The position is stationary if `speedKmh` is 0. */
  reportPosition(speedKmh: number): Promise<void>;
  parkAt(location: Coordinates): Promise<void>;
  /** Travels at least `distanceM` east, reporting at the interval that the server returns. */
  travelEast(distanceM: number, speedKmh: number): Promise<void>;
}

/** Starts with a stationary position, which lets the server end the parked period of an earlier scenario. */
export async function startParkedBikeSimulator(
  dependencies: ServerDependencies
): Promise<ParkedBikeSimulator> {
  const { frameNumber, trackerCode } = PARKED_TRACKER;
  const bikes = await listTestOwnerBikes(dependencies);
  const bike = bikes.find(candidate => candidate.frameNumber === frameNumber);
  if (!bike) {
    throw new Error(
      `The test owner must have a paired bike with frameNumber ${frameNumber} and trackerCode ${trackerCode}`
    );
  }
  const { latestFix } = await getBikeState(dependencies.pool, bike.id);
  let location: Coordinates = latestFix ?? HOME_LOCATION;
  let intervalSeconds = 0;

  async function reportPosition(speedKmh: number): Promise<void> {
    const response = await sendReport(PARKED_TRACKER, {
      positions: [createPosition(location, Date.now(), speedKmh)],
    });
    intervalSeconds = response.movingIntervalSeconds;
    console.log(`Reported a position at ${speedKmh} km/h`);
  }

  await reportPosition(0);
  return {
    bike,
    reportPosition,
    async reportEvent(type) {
      const { lat, lon } = location;
      await sendReport(PARKED_TRACKER, {
        events: [{ ts: new Date().toISOString(), type, lat, lon }],
      });
      console.log(`Reported a ${type} event`);
    },
    async parkAt(newLocation) {
      location = newLocation;
      await reportPosition(0);
    },
    async travelEast(distanceM, speedKmh) {
      let remainingM = distanceM;
      while (remainingM > 0) {
        await sleep(intervalSeconds * SECOND_MS);
        const eastM = (speedKmh / 3.6) * intervalSeconds;
        location = offsetCoordinates(location, { eastM });
        remainingM -= eastM;
        await reportPosition(speedKmh);
      }
    },
  };
}
