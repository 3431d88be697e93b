import type { ServerDependencies } from '../../src/dependencies';

export async function runSpeedScenario(
  _dependencies: ServerDependencies
): Promise<void> {}

export async function runFallScenario(
  _dependencies: ServerDependencies
): Promise<void> {}

export async function runMovedScenario(
  _dependencies: ServerDependencies
): Promise<void> {}

export async function runGeofenceExitScenario(
  _dependencies: ServerDependencies
): Promise<void> {}

export async function runTheftScenario(
  _dependencies: ServerDependencies
): Promise<void> {}
