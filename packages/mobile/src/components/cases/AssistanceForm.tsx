// Requests roadside assistance. Mounting it asks for the phone's location.

import { useNavigation } from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { type ReactElement, useState } from 'react';
import { type AssistanceKind, isCaseOpen } from '../../helpers/cases';
import { useAssistanceLocation } from '../../hooks/useAssistanceLocation';
import type { CaseFlow } from '../../hooks/useCaseFlow';
import type { CaseFormValues } from '../../hooks/useCaseForm';
import { useIsOffline } from '../../hooks/useIsOffline';
import { AppText } from '../base/AppText';
import { Button } from '../base/Button';
import { ErrorNotice } from '../base/ErrorNotice';
import { FormField } from '../base/FormField';
import { Notice } from '../base/Notice';
import { AssistanceKindPicker } from './AssistanceKindPicker';
import { AssistanceLocationSection } from './AssistanceLocationSection';
import { NotesField } from './NotesField';
import { ReportStolenNotice } from './ReportStolenNotice';

interface AssistanceFormProps {
  flow: CaseFlow;
}

export function AssistanceForm({ flow }: AssistanceFormProps): ReactElement {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const [kind, setKind] = useState<AssistanceKind | null>(null);
  const openCase = flow.cases.find(
    bikeCase => bikeCase.kind === kind && isCaseOpen(bikeCase)
  );

  const assistanceLocation = useAssistanceLocation();
  const { location } = assistanceLocation;

  function submitRequest(values: CaseFormValues): void {
    if (kind && location) {
      flow.submitCase(kind, location, values);
    }
  }

  return (
    <>
      <AssistanceKindPicker selectedKind={kind} onSelect={setKind} />
      {kind === 'theft_assist' && <ReportStolenNotice />}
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
      <AssistanceLocationSection
        assistanceLocation={assistanceLocation}
        isTheft={kind === 'theft_assist'}
      />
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
