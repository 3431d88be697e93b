import type { ServerDependencies } from '../dependencies';

export async function updateRides(
  _dependencies: ServerDependencies
): Promise<void> {}
