// The phone's location on a small map, or why it is missing and how to get it.

import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useAppDependencies } from '../../context/AppDependenciesContext';
import type { PhoneLocationState } from '../../hooks/usePhoneLocation';
import { Notice } from '../base/Notice';
import { LocationPreview } from './LocationPreview';

interface PhoneLocationStatusProps {
  phoneLocation: PhoneLocationState;
  /** Follows the reason why the location is missing. */
  advice: string;
  onRetry(): void;
}

export function PhoneLocationStatus({
  phoneLocation,
  advice,
  onRetry,
}: PhoneLocationStatusProps): ReactElement {
  const { systemUi } = useAppDependencies();

  switch (phoneLocation.status) {
    case 'available':
      return (
        <LocationPreview
          location={phoneLocation.location}
          caption="Your phone's location"
        />
      );
    case 'pending':
      return <Notice icon={LocateFixed} message="Finding your location…" />;
    case 'denied':
      return (
        <Notice
          icon={MapPinOff}
          tone="warning"
          message={`Spokewatch isn't allowed to use your phone's location. ${advice}`}
          action={{
            label: 'Open settings',
            onPress: () => systemUi.openSettings(),
          }}
        />
      );
    case 'unavailable':
      return (
        <Notice
          icon={MapPinOff}
          tone="warning"
          message={`Your phone can't find its location. ${advice}`}
          action={{ label: 'Try again', onPress: onRetry }}
        />
      );
  }
}
