// Formats policies in the phone's locale.

import type { Policy, PolicyLevel } from '@spokewatch/shared';

export const POLICY_TITLE_BY_LEVEL: Record<PolicyLevel, string> = {
  theft: 'Theft',
  comprehensive: 'Comprehensive',
};

export function formatPrice(amountCents: number, currency: string): string {
  return (amountCents / 100).toLocaleString(undefined, {
    style: 'currency',
    currency,
  });
}

/** `date` is YYYY-MM-DD. It is parsed and formatted in UTC, so the phone's time zone cannot shift it. */
export function formatPolicyDate(date: string): string {
  return new Date(date).toLocaleDateString(undefined, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    timeZone: 'UTC',
  });
}

export function formatPolicyPeriod({ validFrom, validTo }: Policy): string {
  return `${formatPolicyDate(validFrom)} – ${formatPolicyDate(validTo)}`;
}
