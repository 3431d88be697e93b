import type { ServerDependencies } from '../dependencies';
import { EMAIL_OUTBOX } from '../services/cases/caseEmails';
import { flushOutbox } from '../services/cases/outbox';

export function sendCaseEmails(
  dependencies: ServerDependencies
): Promise<void> {
  return flushOutbox(dependencies, EMAIL_OUTBOX);
}
