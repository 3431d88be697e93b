import type { Plan, PolicyLevel } from '@spokewatch/shared';
import type { ServerConfig } from '../../config/serverConfig';

export type PlansByLevel = Record<PolicyLevel, Plan>;

export function getPlansByLevel(config: ServerConfig): PlansByLevel {
  const currency = config.PLAN_CURRENCY;
  return {
    theft: {
      level: 'theft',
      priceCents: config.PLAN_THEFT_PRICE_CENTS,
      currency,
    },
    comprehensive: {
      level: 'comprehensive',
      priceCents: config.PLAN_COMPREHENSIVE_PRICE_CENTS,
      currency,
    },
  };
}
