// The plans on offer for the selected bike, and the button that leads to a quote. Renders nothing without an offer.

import { useNavigation } from '@react-navigation/native';
import type { PolicyLevel } from '@spokewatch/shared';
import { type ReactElement, useState } from 'react';
import { useSelectedBike } from '../../context/SelectedBikeContext';
import type { PlanOffer } from '../../helpers/planOffers';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useRequestQuote } from '../../hooks/usePolicies';
import { Button } from '../base/Button';
import { ErrorNotice } from '../base/ErrorNotice';
import { Section } from '../base/Section';
import { PlanCard } from './PlanCard';

const TEXT_BY_PURCHASE_TYPE: Record<
  PlanOffer['purchaseType'],
  { title: string; buttonLabel: string }
> = {
  new: { title: 'Choose your cover', buttonLabel: 'Get a quote' },
  upgrade: { title: 'Add roadside assistance', buttonLabel: 'Upgrade' },
  renewal: { title: 'Stay covered for another year', buttonLabel: 'Renew' },
};

interface PlanPickerProps {
  offers: PlanOffer[];
  defaultLevel: PolicyLevel | undefined;
}

export function PlanPicker({
  offers,
  defaultLevel,
}: PlanPickerProps): ReactElement | null {
  const navigation = useNavigation();
  const bike = useSelectedBike();
  const isOffline = useIsOffline();
  const requestQuote = useRequestQuote();
  const [selectedLevel, setSelectedLevel] = useState<PolicyLevel>();

  const [firstOffer] = offers;
  if (!firstOffer) {
    return null;
  }
  const selectedOffer =
    offers.find(({ level }) => level === (selectedLevel ?? defaultLevel)) ??
    firstOffer;

  function openQuote(): void {
    requestQuote.mutate(
      { bikeId: bike.id, level: selectedOffer.level },
      {
        onSuccess: ({ id }) =>
          navigation.navigate('Checkout', { policyId: id }),
      }
    );
  }

  return (
    <Section title={TEXT_BY_PURCHASE_TYPE[firstOffer.purchaseType].title}>
      {offers.map(offer => (
        <PlanCard
          key={offer.level}
          offer={offer}
          isSelected={offer === selectedOffer}
          onSelect={() => setSelectedLevel(offer.level)}
        />
      ))}
      <ErrorNotice error={requestQuote.error} />
      <Button
        label={TEXT_BY_PURCHASE_TYPE[selectedOffer.purchaseType].buttonLabel}
        onPress={openQuote}
        isLoading={requestQuote.isPending}
        isDisabled={isOffline}
      />
    </Section>
  );
}
