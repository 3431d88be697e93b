// Changes the weight from which calories are estimated.

import { valibotResolver } from '@hookform/resolvers/valibot';
import { MAX_WEIGHT_KG, MIN_WEIGHT_KG } from '@spokewatch/shared';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/base/Button';
import { ErrorNotice } from '../../components/base/ErrorNotice';
import { FormField } from '../../components/base/FormField';
import { ScrollScreen } from '../../components/base/ScrollScreen';
import { formatWeightInput, WeightFormSchema } from '../../helpers/weightInput';
import { useCloseOnSave } from '../../hooks/useCloseOnSave';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useUpdateUser, useUser } from '../../hooks/useUser';

export function EditWeightScreen(): ReactElement {
  const isOffline = useIsOffline();
  const { data: user } = useUser();
  const updateUser = useUpdateUser();
  const { control, formState, handleSubmit } = useForm({
    resolver: valibotResolver(WeightFormSchema),
    defaultValues: { weightKg: user ? formatWeightInput(user.weightKg) : '' },
  });
  useCloseOnSave({ isDirty: formState.isDirty, isSaved: updateUser.isSuccess });

  return (
    <ScrollScreen>
      <FormField
        control={control}
        name="weightKg"
        label="Weight in kg"
        hint="Used to estimate calories for your next rides. Earlier rides stay as they are."
        invalidMessage={`Enter a weight between ${MIN_WEIGHT_KG} and ${MAX_WEIGHT_KG} kg.`}
        keyboardType="decimal-pad"
        autoFocus
        selectTextOnFocus
      />
      <ErrorNotice error={updateUser.error} />
      <Button
        label="Save"
        onPress={handleSubmit(changes => updateUser.mutate(changes))}
        isLoading={updateUser.isPending}
        isDisabled={isOffline}
      />
    </ScrollScreen>
  );
}
