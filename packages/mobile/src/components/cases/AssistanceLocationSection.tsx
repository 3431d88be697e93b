// The location that an assistance request will send, and where it comes from.

import type { ReactElement } from 'react';
import type { AssistanceLocation } from '../../hooks/useAssistanceLocation';
import { BikePositionPreview } from './BikePositionPreview';
import { LocationSection } from './LocationSection';
import { PhoneLocationStatus } from './PhoneLocationStatus';

interface AssistanceLocationSectionProps {
  assistanceLocation: AssistanceLocation;
  isTheft: boolean;
}

export function AssistanceLocationSection({
  assistanceLocation,
  isTheft,
}: AssistanceLocationSectionProps): ReactElement {
  const {
    phoneLocation,
    requestPhoneLocation,
    fallbackPosition,
    defaultLocation,
  } = assistanceLocation;
  const fallbackAdvice = isTheft
    ? "We can send your bike's last location instead, but a thief may have moved it. Check that it's where you are."
    : "We can send your bike's last location instead.";

  return (
    <LocationSection
      title="Where are you?"
      defaultLocation={defaultLocation}
      resetLabel={
        fallbackPosition ? "Use my bike's location" : "Use my phone's location"
      }
    >
      <PhoneLocationStatus
        phoneLocation={phoneLocation}
        advice={
          fallbackPosition ? fallbackAdvice : 'Choose where you are on the map.'
        }
        onRetry={requestPhoneLocation}
      />
      {fallbackPosition && <BikePositionPreview position={fallbackPosition} />}
    </LocationSection>
  );
}
