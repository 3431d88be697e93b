// Changes the selected bike's nickname.

import { valibotResolver } from '@hookform/resolvers/valibot';
import {
  MAX_NICKNAME_LENGTH,
  RenameBikeRequestSchema,
} from '@spokewatch/shared';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/base/Button';
import { ErrorNotice } from '../../components/base/ErrorNotice';
import { FormField } from '../../components/base/FormField';
import { ScrollScreen } from '../../components/base/ScrollScreen';
import { useSelectedBike } from '../../context/SelectedBikeContext';
import { useRenameBike } from '../../hooks/useBikes';
import { useCloseOnSave } from '../../hooks/useCloseOnSave';
import { useIsOffline } from '../../hooks/useIsOffline';

export function RenameBikeScreen(): ReactElement {
  // An alert that opens above this screen can select another bike.
  const [bike] = useState(useSelectedBike());
  const isOffline = useIsOffline();
  const renameBike = useRenameBike(bike.id);
  const { control, formState, handleSubmit } = useForm({
    resolver: valibotResolver(RenameBikeRequestSchema),
    defaultValues: { nickname: bike.nickname },
  });
  useCloseOnSave({ isDirty: formState.isDirty, isSaved: renameBike.isSuccess });

  return (
    <ScrollScreen>
      <FormField
        control={control}
        name="nickname"
        label="Nickname"
        invalidMessage={`Give your bike a name of up to ${MAX_NICKNAME_LENGTH} characters.`}
        returnKeyType="done"
        autoFocus
      />
      <ErrorNotice error={renameBike.error} />
      <Button
        label="Save"
        onPress={handleSubmit(request => renameBike.mutate(request))}
        isLoading={renameBike.isPending}
        isDisabled={isOffline}
      />
    </ScrollScreen>
  );
}
