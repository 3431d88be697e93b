// Edits the police report number and the notes of an open case.

import type { ReactElement } from 'react';
import { Button } from '../../components/base/Button';
import { ErrorNotice } from '../../components/base/ErrorNotice';
import { ScrollScreen } from '../../components/base/ScrollScreen';
import { NotesField } from '../../components/cases/NotesField';
import { PoliceRefField } from '../../components/cases/PoliceRefField';
import { useCaseForm } from '../../hooks/useCaseForm';
import { useUpdateCase } from '../../hooks/useCases';
import { useCloseOnSave } from '../../hooks/useCloseOnSave';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { RootScreenProps } from '../../navigation/types';

export function EditCaseScreen({
  route,
}: RootScreenProps<'EditCase'>): ReactElement {
  const { bikeCase } = route.params;
  const isOffline = useIsOffline();
  const form = useCaseForm(bikeCase);
  const updateCase = useUpdateCase(bikeCase.id);

  useCloseOnSave({
    isDirty: form.formState.isDirty,
    isSaved: updateCase.isSuccess,
  });

  return (
    <ScrollScreen>
      {bikeCase.kind === 'stolen' && <PoliceRefField form={form} />}
      <NotesField form={form} hint="The team on your case sees your changes." />
      <ErrorNotice error={updateCase.error} />
      <Button
        label="Save"
        onPress={form.handleSubmit(({ notes, policeRef }) =>
          updateCase.mutate({ notes, policeRef })
        )}
        isLoading={updateCase.isPending}
        isDisabled={isOffline}
      />
    </ScrollScreen>
  );
}
