import type { ServerDependencies } from '../dependencies';
import { WEBHOOK_OUTBOX } from '../services/cases/caseWebhooks';
import { flushOutbox } from '../services/cases/outbox';

export function deliverWebhooks(
  dependencies: ServerDependencies
): Promise<void> {
  return flushOutbox(dependencies, WEBHOOK_OUTBOX);
}
