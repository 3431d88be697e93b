import type { ServerDependencies } from '../dependencies';

export async function deliverWebhooks(
  _dependencies: ServerDependencies
): Promise<void> {}
