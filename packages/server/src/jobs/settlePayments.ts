import type { ServerDependencies } from '../dependencies';
import { processInBatches } from '../services/batchProcessing';
import { ApiError } from '../services/errors';
import { claimPendingPayments } from '../services/payments/paymentQueries';
import { synchronizePayment } from '../services/payments/settlement';

/** Activates a paid policy even if the app never returns from the checkout. It never retries a failed payment. */
export function settlePayments(
  dependencies: ServerDependencies
): Promise<void> {
  const { pool, clock, logger } = dependencies;
  const startedAt = clock.getCurrentTime();
  return processInBatches({
    claimItems: limit => claimPendingPayments(pool, startedAt, limit),
    processItem: payment => synchronizePayment(dependencies, payment),
    handleFailure(payment, error) {
      const cause = error instanceof ApiError ? error.cause : undefined;
      logger.warn(
        { err: cause ?? error, paymentId: payment.id },
        'Payment was not synchronized'
      );
    },
  });
}
