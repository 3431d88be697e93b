import type { ServerDependencies } from '../../src/dependencies';

export async function seedDealers(
  _dependencies: ServerDependencies
): Promise<void> {}
