// The selected bike's most recent ride, in the home map's sheet. Hidden until there is one.

import type { ReactElement } from 'react';
import { useSelectedBike } from '../../context/SelectedBikeContext';
import { useLastRide } from '../../hooks/useRides';
import { Section } from '../base/Section';
import { RideCard } from './RideCard';

export function LastRideCard(): ReactElement | null {
  const { data: ride } = useLastRide(useSelectedBike().id);
  return ride ? (
    <Section title="Last ride">
      <RideCard ride={ride} />
    </Section>
  ) : null;
}
