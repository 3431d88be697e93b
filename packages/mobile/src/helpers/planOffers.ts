import type { Plan, Policy } from '@spokewatch/shared';

export interface PlanOffer extends Plan {
  purchaseType: 'new' | 'upgrade' | 'renewal';
}

/** Returns the plans that the server will quote for a bike with `policies`. */
export function listPlanOffers(plans: Plan[], policies: Policy[]): PlanOffer[] {
  if (policies.some(policy => policy.paymentStatus === 'pending')) {
    return [];
  }
  const activePolicies = policies.filter(policy => policy.status === 'active');
  const isUpgradable = activePolicies.some(policy => policy.level === 'theft');
  const isRenewable = activePolicies.some(policy => policy.renewable);

  return plans.flatMap((plan): PlanOffer[] => {
    if (activePolicies.length === 0) {
      return [{ ...plan, purchaseType: 'new' }];
    }
    if (plan.level === 'comprehensive' && isUpgradable) {
      return [{ ...plan, purchaseType: 'upgrade' }];
    }
    return isRenewable ? [{ ...plan, purchaseType: 'renewal' }] : [];
  });
}
