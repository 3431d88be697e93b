// Signing out and deleting the account.

import LogOut from 'lucide-react-native/icons/log-out';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useBikes } from '../../hooks/useBikes';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useSignOut, useSignOutEverywhere } from '../../hooks/useSession';
import { useDeleteAccount } from '../../hooks/useUser';
import { ErrorNotice } from '../base/ErrorNotice';
import { RowGroup } from '../base/RowGroup';
import { Section } from '../base/Section';
import { ConfirmedActionRow } from './ConfirmedActionRow';

const DELETION_WARNING =
  "This erases your bikes, locations, rides, alerts, insurance and cases. It can't be undone.";
const STOLEN_BIKE_WARNING = 'The search for your stolen bike will stop.';

export function AccountSection(): ReactElement {
  const isOffline = useIsOffline();
  const hasStolenBike = useBikes().data?.some(bike => bike.state === 'stolen');
  const signOut = useSignOut();
  const signOutEverywhere = useSignOutEverywhere();
  const deleteAccount = useDeleteAccount();

  return (
    <Section title="Account">
      <ErrorNotice error={signOutEverywhere.error ?? deleteAccount.error} />
      <RowGroup>
        <ConfirmedActionRow
          icon={LogOut}
          title="Sign out"
          confirmation={{
            title: 'Sign out?',
            message: "This phone won't get alerts until you sign in again.",
            confirmLabel: 'Sign out',
          }}
          onConfirm={signOut}
        />
        <ConfirmedActionRow
          icon={TabletSmartphone}
          title="Sign out everywhere"
          isDisabled={isOffline}
          isLoading={signOutEverywhere.isPending}
          confirmation={{
            title: 'Sign out everywhere?',
            message:
              'All your phones, including this one, will need a new code to sign in.',
            confirmLabel: 'Sign out',
          }}
          onConfirm={signOutEverywhere.mutate}
        />
        <ConfirmedActionRow
          icon={Trash}
          title="Delete account"
          isDestructive
          isDisabled={isOffline}
          isLoading={deleteAccount.isPending}
          confirmation={{
            title: 'Delete your account?',
            message: hasStolenBike
              ? `${STOLEN_BIKE_WARNING} ${DELETION_WARNING}`
              : DELETION_WARNING,
            confirmLabel: 'Delete account',
          }}
          onConfirm={deleteAccount.mutate}
        />
      </RowGroup>
    </Section>
  );
}
