// The steps of a purchase: the quote, the payment, and the check of its result.

import type { PaymentResponse, Policy, QuoteRequest } from '@spokewatch/shared';
import type pg from 'pg';
import type { ServerDependencies } from '../../dependencies';
import { getPairedBike } from '../bikes/bikes';
import { runInTransaction } from '../db/transaction';
import { ApiError } from '../errors';
import {
  findPendingPayment,
  insertPayment,
  type PendingPayment,
} from '../payments/paymentQueries';
import {
  refreshBikePayment,
  refreshPolicyPayment,
  synchronizePayment,
} from '../payments/settlement';
import { lockUser } from '../users/userQueries';
import { getPlansByLevel } from './plans';
import {
  activatePolicy,
  getPolicy,
  getPolicyRecord,
  listBikePolicies,
} from './policies';
import { formatUtcDate } from './policyDates';
import { type PolicyRecord, replacePendingPolicy } from './policyQueries';
import { calculateQuote } from './quote';

export async function quotePolicy(
  dependencies: ServerDependencies,
  userId: string,
  { bikeId, level }: QuoteRequest
): Promise<Policy> {
  const { pool, clock, config } = dependencies;
  await refreshBikePayment(
    dependencies,
    await getPairedBike(pool, userId, bikeId)
  );

  return runInTransaction(pool, async client => {
    await lockUser(client, userId);
    const bike = await getPairedBike(client, userId, bikeId);
    const now = clock.getCurrentTime();
    const policies = await listBikePolicies(client, bike, now);
    if (policies.some(policy => policy.paymentStatus === 'pending')) {
      throw new ApiError(
        'payment_pending',
        `Bike ${bikeId} has an unsettled payment`
      );
    }
    const quote = calculateQuote(
      getPlansByLevel(config),
      level,
      policies,
      formatUtcDate(now)
    );
    const policyId = await replacePendingPolicy(client, bike, quote, now);
    return getPolicy(client, userId, policyId, now);
  });
}

/** The owner is never charged a price other than the one that they saw, nor one that is out of date. */
async function assertQuoteCurrent(
  { clock, config }: ServerDependencies,
  client: pg.PoolClient,
  policy: PolicyRecord
): Promise<void> {
  const now = clock.getCurrentTime();
  const bike = await getPairedBike(client, policy.userId, policy.bikeId);
  const { priceCents, currency } = calculateQuote(
    getPlansByLevel(config),
    policy.level,
    await listBikePolicies(client, bike, now),
    formatUtcDate(now)
  );
  if (priceCents !== policy.priceCents || currency !== policy.currency) {
    throw new ApiError(
      'quote_expired',
      `priceCents of policy ${policy.id} has changed from ${policy.priceCents} ${policy.currency} to ${priceCents} ${currency}`
    );
  }
}

/** Commits the payment before the card processor is called. Returns null if nothing is left to pay. */
function preparePayment(
  dependencies: ServerDependencies,
  userId: string,
  policyId: string
): Promise<PendingPayment | null> {
  const { pool, clock } = dependencies;
  return runInTransaction(pool, async client => {
    await lockUser(client, userId);
    const policy = await getPolicyRecord(client, userId, policyId);
    if (policy.paidAt !== null) {
      return null;
    }
    const pendingPayment = await findPendingPayment(client, policy.id);
    if (pendingPayment) {
      return pendingPayment;
    }
    await assertQuoteCurrent(dependencies, client, policy);
    if (policy.priceCents === 0) {
      await activatePolicy(client, policy, clock.getCurrentTime());
      return null;
    }
    return insertPayment(client, policy.id, clock.getCurrentTime());
  });
}

/** Starts a payment, or returns the unsettled one. */
export async function payPolicy(
  dependencies: ServerDependencies,
  userId: string,
  policyId: string
): Promise<PaymentResponse> {
  const { pool, clock } = dependencies;
  // A decline that the server has not seen yet must lead to a new payment, not back to the old checkout.
  await refreshPolicyPayment(
    dependencies,
    await getPolicyRecord(pool, userId, policyId)
  );

  const payment = await preparePayment(dependencies, userId, policyId);
  const state = payment && (await synchronizePayment(dependencies, payment));
  return {
    policy: await getPolicy(pool, userId, policyId, clock.getCurrentTime()),
    checkoutUrl: state?.status === 'pending' ? state.checkoutUrl : null,
  };
}

/** Returns the policy with the `paymentStatus` that the card processor reports now. */
export async function getRefreshedPolicy(
  dependencies: ServerDependencies,
  userId: string,
  policyId: string
): Promise<Policy> {
  const { pool, clock } = dependencies;
  await refreshPolicyPayment(
    dependencies,
    await getPolicyRecord(pool, userId, policyId)
  );
  return getPolicy(pool, userId, policyId, clock.getCurrentTime());
}
