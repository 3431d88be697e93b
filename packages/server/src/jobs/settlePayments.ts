import type { ServerDependencies } from '../dependencies';

export async function settlePayments(
  _dependencies: ServerDependencies
): Promise<void> {}
