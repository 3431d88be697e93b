// Runs one scenario against the running development server.

import type { ServerDependencies } from '../src/dependencies';
import { runCommand } from '../src/scripts/command';
import { createDevDependencies } from './devDependencies';
import {
  runFallScenario,
  runGeofenceExitScenario,
  runMovedScenario,
  runSpeedScenario,
  runTheftScenario,
} from './simulator/alertScenarios';
import { runTrackScenario } from './simulator/replay';
import { runRideScenario } from './simulator/rideScenario';

type Scenario = (
  dependencies: ServerDependencies,
  argument?: string
) => Promise<void>;

const SCENARIOS = new Map<string, Scenario>([
  ['speed', runSpeedScenario],
  ['fall', runFallScenario],
  ['moved', runMovedScenario],
  ['geofence-exit', runGeofenceExitScenario],
  ['theft', runTheftScenario],
  ['ride', runRideScenario],
  ['track', runTrackScenario],
]);

await runCommand(async () => {
  const [scenarioName = '', argument] = process.argv.slice(2);
  const runScenario = SCENARIOS.get(scenarioName);
  if (!runScenario) {
    throw new Error(
      `SCENARIO must be one of ${[...SCENARIOS.keys()].join(', ')}, received "${scenarioName}"`
    );
  }
  const dependencies = createDevDependencies();
  await runScenario(dependencies, argument);
  await dependencies.pool.end();
});
