// The period and price of a first policy, an upgrade or a renewal.

import {
  type Plan,
  type Policy,
  type PolicyLevel,
  RENEWAL_WINDOW_DAYS,
} from '@spokewatch/shared';
import { ApiError } from '../errors';
import type { PlansByLevel } from './plans';
import {
  addDaysToDate,
  calculatePolicyPeriod,
  countDays,
  getLaterDate,
} from './policyDates';

export type Quote = Pick<
  Policy,
  'level' | 'validFrom' | 'validTo' | 'priceCents' | 'creditCents' | 'currency'
>;

/** `today` counts as unused. A policy that was paid in another currency is valued at the price of `plan`. */
function calculateUnusedCents(
  policy: Policy,
  plan: Plan,
  today: string
): number {
  const { validFrom, validTo } = policy;
  const { priceCents } = policy.currency === plan.currency ? policy : plan;
  const unusedDayCount = countDays(getLaterDate(validFrom, today), validTo);
  return Math.round(
    (priceCents * unusedDayCount) / countDays(validFrom, validTo)
  );
}

/** `policies` are those of one bike. Throws `policy_already_active` if `level` neither upgrades nor renews them. */
export function calculateQuote(
  plans: PlansByLevel,
  level: PolicyLevel,
  policies: Policy[],
  today: string
): Quote {
  const plan = plans[level];
  const activePolicies = policies
    .filter(policy => policy.status === 'active')
    .sort((first, second) => first.validFrom.localeCompare(second.validFrom));

  // An upgrade replaces a paid renewal as well as the policy in force.
  const theftPolicies = activePolicies.filter(
    policy => policy.level === 'theft'
  );
  const [firstTheftPolicy] = theftPolicies;
  if (level === 'comprehensive' && firstTheftPolicy) {
    const unusedCents = theftPolicies.reduce(
      (sum, policy) => sum + calculateUnusedCents(policy, plans.theft, today),
      0
    );
    const creditCents = Math.min(unusedCents, plan.priceCents);
    return {
      ...plan,
      ...calculatePolicyPeriod(firstTheftPolicy.validFrom, today),
      priceCents: plan.priceCents - creditCents,
      creditCents,
    };
  }

  const lastPolicy = activePolicies.at(-1);
  if (lastPolicy && !lastPolicy.renewable) {
    throw new ApiError(
      'policy_already_active',
      `Policy ${lastPolicy.id} is valid to ${lastPolicy.validTo}, and can be renewed only in its last ${RENEWAL_WINDOW_DAYS} days`
    );
  }
  const earliestDate = lastPolicy
    ? addDaysToDate(lastPolicy.validTo, 1)
    : today;
  return {
    ...plan,
    ...calculatePolicyPeriod(earliestDate, today),
    creditCents: 0,
  };
}
