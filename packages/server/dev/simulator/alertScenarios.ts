import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@spokewatch/shared';
import type { ServerDependencies } from '../../src/dependencies';
import { listBikeGeofences } from '../../src/services/geofences/geofenceQueries';
import { startParkedBikeSimulator } from './parkedBikeSimulator';

const SHAKING_SPEED_KMH = 0.5;
const WALKING_SPEED_KMH = 6;
const RIDING_SPEED_KMH = 22;
const VAN_SPEED_KMH = 85;

/** Raises one alert, at 52 km/h. */
export async function runSpeedScenario(
  dependencies: ServerDependencies
): Promise<void> {
  const simulator = await startParkedBikeSimulator(dependencies);
  for (const speedKmh of [52, 53, 0]) {
    await sleep(SECOND_MS);
    await simulator.reportPosition(speedKmh);
  }
}

/** A second run within a minute is the same fall. */
export async function runFallScenario(
  dependencies: ServerDependencies
): Promise<void> {
  const simulator = await startParkedBikeSimulator(dependencies);
  await simulator.reportEvent('fall');
}

/** A second run within 5 minutes is in the same parked period, and raises no alert. */
export async function runMovedScenario(
  dependencies: ServerDependencies
): Promise<void> {
  const simulator = await startParkedBikeSimulator(dependencies);
  await simulator.reportEvent('moved');
  await simulator.travelEast(32, WALKING_SPEED_KMH);
  await simulator.reportPosition(0);
}

/** Puts the bike at the centre of its smallest geofence, and rides it out. */
export async function runGeofenceExitScenario(
  dependencies: ServerDependencies
): Promise<void> {
  const simulator = await startParkedBikeSimulator(dependencies);
  const { bike } = simulator;
  const geofences = await listBikeGeofences(dependencies.pool, bike.id);
  const [geofence] = geofences
    .filter(({ notifyExit }) => notifyExit)
    .sort((first, second) => first.radiusM - second.radiusM);
  if (!geofence) {
    throw new Error(
      `Bike "${bike.nickname}" has no geofence with notifyExit on`
    );
  }
  await simulator.parkAt(geofence);
  await simulator.travelEast(geofence.radiusM + 10, RIDING_SPEED_KMH);
  await simulator.reportPosition(0);
}

/** The bike is shaken, carried to a van and driven 5 km. */
export async function runTheftScenario(
  dependencies: ServerDependencies
): Promise<void> {
  const simulator = await startParkedBikeSimulator(dependencies);
  await simulator.reportEvent('moved');
  await simulator.travelEast(1, SHAKING_SPEED_KMH);
  await simulator.travelEast(32, WALKING_SPEED_KMH);
  await simulator.travelEast(5000, VAN_SPEED_KMH);
  await simulator.reportPosition(0);
}
