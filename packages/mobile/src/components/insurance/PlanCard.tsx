// A plan that the owner can choose, with its price and benefits.

import Shield from 'lucide-react-native/icons/shield';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import type { ReactElement } from 'react';
import type { PlanOffer } from '../../helpers/planOffers';
import { formatPrice, POLICY_TITLE_BY_LEVEL } from '../../helpers/policyFormat';
import { ChoiceCard } from '../base/ChoiceCard';
import { BENEFITS_BY_LEVEL, PlanBenefits } from './PlanBenefits';

interface PlanCardProps {
  offer: PlanOffer;
  isSelected: boolean;
  onSelect(): void;
}

export function PlanCard({
  offer,
  isSelected,
  onSelect,
}: PlanCardProps): ReactElement {
  const priceText = `${formatPrice(offer.priceCents, offer.currency)} a year`;
  return (
    <ChoiceCard
      icon={offer.level === 'theft' ? Shield : ShieldPlus}
      title={POLICY_TITLE_BY_LEVEL[offer.level]}
      description={
        offer.purchaseType === 'upgrade'
          ? `${priceText}, less your unused days of Theft cover`
          : priceText
      }
      accessibilityHint={BENEFITS_BY_LEVEL[offer.level].join('. ')}
      isSelected={isSelected}
      onSelect={onSelect}
    >
      <PlanBenefits level={offer.level} />
    </ChoiceCard>
  );
}
