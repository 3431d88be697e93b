import type { ServerDependencies } from '../dependencies';

export async function sendCaseEmails(
  _dependencies: ServerDependencies
): Promise<void> {}
