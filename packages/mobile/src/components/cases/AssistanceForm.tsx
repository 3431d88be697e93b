// Requests roadside assistance. Mounting it asks for the phone's location.

import { useNavigation } from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { type ReactElement, useState } from 'react';
import { useSelectedBike } from '../../context/SelectedBikeContext';
import { type AssistanceKind, isCaseOpen } from '../../helpers/cases';
import type { CaseFlow } from '../../hooks/useCaseFlow';
import type { CaseFormValues } from '../../hooks/useCaseForm';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useLatestPosition } from '../../hooks/useLatestPosition';
import { usePhoneLocation } from '../../hooks/usePhoneLocation';
import { usePickedLocation } from '../../hooks/usePickedLocation';
import { AppText } from '../base/AppText';
import { Button } from '../base/Button';
import { ErrorNotice } from '../base/ErrorNotice';
import { FormField } from '../base/FormField';
import { Notice } from '../base/Notice';
import { AssistanceKindAdvice } from './AssistanceKindAdvice';
import { AssistanceKindPicker } from './AssistanceKindPicker';
import { BikePositionPreview } from './BikePositionPreview';
import { LocationSection } from './LocationSection';
import { NotesField } from './NotesField';
import { PhoneLocationStatus } from './PhoneLocationStatus';

interface AssistanceFormProps {
  flow: CaseFlow;
}

function getLocationAdvice(
  kind: AssistanceKind | null,
  hasBikePosition: boolean
): string {
  if (!hasBikePosition) {
    return 'Choose where you are on the map.';
  }
  return kind === 'theft_assist'
    ? "We can send your bike's last location instead, but a thief may have moved it. Check that it's where you are."
    : "We can send your bike's last location instead.";
}

export function AssistanceForm({ flow }: AssistanceFormProps): ReactElement {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const [kind, setKind] = useState<AssistanceKind | null>(null);
  const openCase = flow.cases.find(
    bikeCase => bikeCase.kind === kind && isCaseOpen(bikeCase)
  );

  const { phoneLocation, requestPhoneLocation } = usePhoneLocation();
  const bikePosition =
    useLatestPosition(useSelectedBike().id).data?.position ?? undefined;
  const hasPhoneLocation = phoneLocation.status === 'available';
  const fallbackPosition =
    hasPhoneLocation || phoneLocation.status === 'pending'
      ? undefined
      : bikePosition;
  const defaultLocation = hasPhoneLocation
    ? phoneLocation.location
    : fallbackPosition;
  const location = usePickedLocation().pickedLocation ?? defaultLocation;

  function submitRequest(values: CaseFormValues): void {
    if (kind && location) {
      flow.submitCase(kind, location, values);
    }
  }

  return (
    <>
      <AssistanceKindPicker selectedKind={kind} onSelect={setKind} />
      <AssistanceKindAdvice kind={kind} />
      {openCase && (
        <Notice
          icon={LifeBuoy}
          tone="warning"
          message="You already have an open request of this type."
          action={{
            label: 'View request',
            onPress: () =>
              navigation.navigate('CaseDetail', { caseId: openCase.id }),
          }}
        />
      )}
      <LocationSection
        title="Where are you?"
        defaultLocation={defaultLocation}
        resetLabel={
          hasPhoneLocation
            ? "Use my phone's location"
            : "Use my bike's location"
        }
      >
        <PhoneLocationStatus
          phoneLocation={phoneLocation}
          advice={getLocationAdvice(kind, bikePosition !== undefined)}
          onRetry={requestPhoneLocation}
        />
        {fallbackPosition && (
          <BikePositionPreview position={fallbackPosition} />
        )}
      </LocationSection>
      <FormField
        control={flow.form.control}
        name="callbackPhone"
        label="Callback number (optional)"
        hint="So the assistance team can call you."
        invalidMessage="Enter a phone number, or leave this empty."
        keyboardType="phone-pad"
        autoComplete="tel"
      />
      <NotesField form={flow.form} hint="What's wrong, and how to find you." />
      <ErrorNotice error={flow.submitError} />
      <Button
        label="Request help"
        onPress={flow.form.handleSubmit(submitRequest)}
        isLoading={flow.isSubmitting}
        isDisabled={isOffline || !kind || !location || openCase !== undefined}
      />
      {!kind && (
        <AppText variant="caption" color="textSecondary" isCentered>
          Choose what happened first.
        </AppText>
      )}
    </>
  );
}
