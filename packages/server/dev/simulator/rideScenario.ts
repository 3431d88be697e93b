import { offsetCoordinates } from '@spokewatch/shared';
import type { ServerDependencies } from '../../src/dependencies';
import { HOME_LOCATION } from './locations';
import { replayPositions } from './replay';
import { generateTrip } from './trips';

/** Three segments of 1000 m, as offsets from home. */
const WAYPOINT_OFFSETS = [
  { northM: 0, eastM: 0 },
  { northM: 280, eastM: 960 },
  { northM: 1080, eastM: 1560 },
  { northM: 1680, eastM: 2360 },
];

/** Replays a 3 km ride. */
export async function runRideScenario(
  dependencies: ServerDependencies
): Promise<void> {
  const waypoints = WAYPOINT_OFFSETS.map(offset =>
    offsetCoordinates(HOME_LOCATION, offset)
  );
  await replayPositions(
    dependencies,
    generateTrip(waypoints, {
      startMs: Date.now(),
      averageSpeedKmh: 18,
      batteryPct: 78,
    })
  );
}
