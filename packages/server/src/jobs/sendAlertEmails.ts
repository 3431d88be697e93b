import type { ServerDependencies } from '../dependencies';

export async function sendAlertEmails(
  _dependencies: ServerDependencies
): Promise<void> {}
