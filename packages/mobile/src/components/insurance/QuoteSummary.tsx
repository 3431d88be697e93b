// What a pending policy costs and covers.

import type { Bike, Policy } from '@spokewatch/shared';
import type { ReactElement } from 'react';
import {
  formatPolicyDate,
  formatPrice,
  POLICY_TITLE_BY_LEVEL,
} from '../../helpers/policyFormat';
import { AppText } from '../base/AppText';
import { GradientCard } from '../base/GradientCard';
import { ListRow } from '../base/ListRow';
import { RowGroup } from '../base/RowGroup';

interface QuoteSummaryProps {
  policy: Policy;
  bike: Bike | undefined;
}

export function QuoteSummary({
  policy,
  bike,
}: QuoteSummaryProps): ReactElement {
  const { priceCents, creditCents, currency } = policy;
  return (
    <>
      <GradientCard accessible>
        <AppText variant="captionStrong" color="onGradientSecondary">
          Your quote
        </AppText>
        <AppText variant="display" color="onGradient">
          {formatPrice(priceCents, currency)}
        </AppText>
        <AppText variant="caption" color="onGradientSecondary">
          One year of {POLICY_TITLE_BY_LEVEL[policy.level]} cover
        </AppText>
      </GradientCard>
      <RowGroup>
        {bike && <ListRow title="Bike" value={bike.nickname} />}
        <ListRow
          title="Valid from"
          value={formatPolicyDate(policy.validFrom)}
        />
        <ListRow
          title="Valid through"
          value={formatPolicyDate(policy.validTo)}
        />
        {creditCents > 0 && (
          <ListRow
            title="Yearly price"
            value={formatPrice(priceCents + creditCents, currency)}
          />
        )}
        {creditCents > 0 && (
          <ListRow
            title="Unused Theft cover"
            value={formatPrice(-creditCents, currency)}
          />
        )}
      </RowGroup>
    </>
  );
}
