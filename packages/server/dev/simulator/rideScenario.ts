import type { ServerDependencies } from '../../src/dependencies';

export async function runRideScenario(
  _dependencies: ServerDependencies
): Promise<void> {}
