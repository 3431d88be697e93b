// Reports the selected bike stolen. It never uses the phone's location.

import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useAppDependencies } from '../../context/AppDependenciesContext';
import { useSelectedBike } from '../../context/SelectedBikeContext';
import type { CaseFlow } from '../../hooks/useCaseFlow';
import type { CaseFormValues } from '../../hooks/useCaseForm';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useLatestPosition } from '../../hooks/useLatestPosition';
import { usePickedLocation } from '../../hooks/usePickedLocation';
import { AppText } from '../base/AppText';
import { Button } from '../base/Button';
import { ErrorNotice } from '../base/ErrorNotice';
import { LoadingState } from '../base/LoadingState';
import { Notice } from '../base/Notice';
import { BikePositionPreview } from './BikePositionPreview';
import { LocationSection } from './LocationSection';
import { NotesField } from './NotesField';
import { PoliceRefField } from './PoliceRefField';

interface TheftReportFormProps {
  flow: CaseFlow;
}

export function TheftReportForm({ flow }: TheftReportFormProps): ReactElement {
  const { systemUi } = useAppDependencies();
  const bike = useSelectedBike();
  const isOffline = useIsOffline();
  const { data: latestPosition, isFetched } = useLatestPosition(bike.id);
  const position = latestPosition?.position ?? undefined;
  const location = usePickedLocation().pickedLocation ?? position;

  async function confirmReport(values: CaseFormValues): Promise<void> {
    const isConfirmed = await systemUi.confirmAction({
      title: `Report ${bike.nickname} stolen?`,
      message:
        'The recovery team gets your email address and can follow your bike, from 24 hours ago until the case is closed.',
      confirmLabel: 'Report stolen',
      isDestructive: true,
    });
    if (isConfirmed && location) {
      flow.submitCase('stolen', location, values);
    }
  }

  return (
    <>
      <AppText color="textSecondary">
        The recovery team will look for {bike.nickname}. Don't go after it
        yourself.
      </AppText>
      <LocationSection
        title="Where was it last seen?"
        defaultLocation={position}
        resetLabel="Use my bike's location"
      >
        {!isFetched && <LoadingState />}
        {position && <BikePositionPreview position={position} />}
        {isFetched && !position && (
          <Notice
            icon={MapPinOff}
            message="We don't have a location for this bike. Choose the place where you last saw it."
          />
        )}
      </LocationSection>
      <PoliceRefField form={flow.form} hint="You can add this later." />
      <NotesField
        form={flow.form}
        hint="When you left it, how it was locked, what makes it stand out."
      />
      <ErrorNotice error={flow.submitError} />
      <Button
        label="Send report"
        variant="danger"
        onPress={flow.form.handleSubmit(confirmReport)}
        isLoading={flow.isSubmitting}
        isDisabled={isOffline || !location}
      />
    </>
  );
}
