// Deletes a ride after a confirmation, and closes its screen.

import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useAppDependencies } from '../../context/AppDependenciesContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useDeleteRide } from '../../hooks/useRides';
import { Button } from '../base/Button';
import { ErrorNotice } from '../base/ErrorNotice';

interface DeleteRideButtonProps {
  rideId: string;
}

export function DeleteRideButton({
  rideId,
}: DeleteRideButtonProps): ReactElement {
  const navigation = useNavigation();
  const { systemUi } = useAppDependencies();
  const isOffline = useIsOffline();
  const deletion = useDeleteRide(rideId);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await systemUi.confirmAction({
      title: 'Delete this ride?',
      message:
        "The ride and its route will be removed from your history and statistics. You can't undo this.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(undefined, { onSuccess: () => navigation.goBack() });
    }
  }

  return (
    <>
      <ErrorNotice error={deletion.error} />
      <Button
        label="Delete ride"
        variant="dangerSecondary"
        icon={Trash}
        isLoading={deletion.isPending}
        isDisabled={isOffline}
        onPress={confirmDeletion}
      />
    </>
  );
}
