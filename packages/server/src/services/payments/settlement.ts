// Copies a payment's state from the card processor, and activates the policy of a payment that succeeded.

import type { Bike } from '@spokewatch/shared';
import type { ServerDependencies } from '../../dependencies';
import { runInTransaction } from '../db/transaction';
import { ApiError } from '../errors';
import { activatePolicy, getPolicyRecord } from '../policies/policies';
import {
  listPolicyRecords,
  type PolicyRecord,
} from '../policies/policyQueries';
import { lockUser } from '../users/userQueries';
import {
  type GatewayPaymentRequest,
  PaymentRejectedError,
} from './paymentGateway';
import {
  findPendingPayment,
  type PaymentState,
  type PendingPayment,
  updatePendingPayment,
} from './paymentQueries';

/** Depends on stored values alone, so that each retry of an idempotency key has the same body. */
function createGatewayRequest(
  publicBaseUrl: string,
  { amountCents, currency, level, policyId }: PendingPayment
): GatewayPaymentRequest {
  return {
    amountCents,
    currency,
    description: `Spokewatch ${level} insurance, 1 year`,
    returnUrl: `${publicBaseUrl}/payments/return?policyId=${policyId}`,
  };
}

async function fetchPaymentState(
  { config, logger, paymentGateway }: ServerDependencies,
  payment: PendingPayment
): Promise<PaymentState> {
  try {
    // After a timeout or a crash the processor's id is unknown, and only the idempotency key finds the payment.
    const { id, status, checkoutUrl } =
      payment.gatewayPaymentId === null
        ? await paymentGateway.createPayment(
            payment.id,
            createGatewayRequest(config.PUBLIC_BASE_URL, payment)
          )
        : await paymentGateway.getPayment(payment.gatewayPaymentId);
    return { status, gatewayPaymentId: id, checkoutUrl };
  } catch (error) {
    if (error instanceof PaymentRejectedError) {
      logger.error({ err: error }, 'The card processor rejected a payment');
      return { status: 'failed', gatewayPaymentId: null, checkoutUrl: null };
    }
    throw new ApiError(
      'payment_gateway_unavailable',
      'The card processor is unavailable',
      { cause: error }
    );
  }
}

/** Holds no lock or connection while it waits for the card processor. Throws `payment_gateway_unavailable`. */
export async function synchronizePayment(
  dependencies: ServerDependencies,
  payment: PendingPayment
): Promise<PaymentState> {
  const { pool, clock } = dependencies;
  const state = await fetchPaymentState(dependencies, payment);
  if (state.status === 'pending' && payment.gatewayPaymentId !== null) {
    return state;
  }
  await runInTransaction(pool, async client => {
    await lockUser(client, payment.userId);
    const isUpdated = await updatePendingPayment(client, payment.id, state);
    if (isUpdated && state.status === 'succeeded') {
      const policy = await getPolicyRecord(
        client,
        payment.userId,
        payment.policyId
      );
      await activatePolicy(client, policy, clock.getCurrentTime());
    }
  });
  return state;
}

/** Synchronizes the unsettled payment of `policy`, if any. While the card processor is unavailable, it stays pending. */
export async function refreshPolicyPayment(
  dependencies: ServerDependencies,
  policy: PolicyRecord
): Promise<void> {
  const payment = await findPendingPayment(dependencies.pool, policy.id);
  if (!payment) {
    return;
  }
  try {
    await synchronizePayment(dependencies, payment);
  } catch (error) {
    if (
      !(error instanceof ApiError) ||
      error.code !== 'payment_gateway_unavailable'
    ) {
      throw error;
    }
    dependencies.logger.warn({ err: error.cause }, error.message);
  }
}

/** Like refreshPolicyPayment, for the pending policy of `bike`, if any. */
export async function refreshBikePayment(
  dependencies: ServerDependencies,
  bike: Bike
): Promise<void> {
  const policies = await listPolicyRecords(dependencies.pool, bike.ownerId);
  const pendingPolicy = policies.find(
    policy => policy.bikeId === bike.id && policy.paidAt === null
  );
  if (pendingPolicy) {
    await refreshPolicyPayment(dependencies, pendingPolicy);
  }
}
