// The owner's settings, the selected bike and the account.

import type { ReactElement } from 'react';
import { ScrollScreen } from '../../components/base/ScrollScreen';
import { AccountSection } from '../../components/profile/AccountSection';
import { AppearanceSection } from '../../components/profile/AppearanceSection';
import { BikeSection } from '../../components/profile/BikeSection';
import { RiderSection } from '../../components/profile/RiderSection';
import { useOptionalSelectedBike } from '../../context/SelectedBikeContext';

export function ProfileScreen(): ReactElement {
  const bike = useOptionalSelectedBike();
  return (
    <ScrollScreen>
      <RiderSection />
      {bike && <BikeSection key={bike.id} bike={bike} />}
      <AppearanceSection />
      <AccountSection />
    </ScrollScreen>
  );
}
