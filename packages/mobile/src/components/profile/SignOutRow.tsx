// Signs out on this phone, after a confirmation.

import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useAppDependencies } from '../../context/AppDependenciesContext';
import { useSignOut } from '../../hooks/useSession';
import { ListRow } from '../base/ListRow';

export function SignOutRow(): ReactElement {
  const { systemUi } = useAppDependencies();
  const signOut = useSignOut();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await systemUi.confirmAction({
      title: 'Sign out?',
      message: "This phone won't get alerts until you sign in again.",
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) {
      await signOut();
    }
  }

  return (
    <ListRow
      icon={LogOut}
      title="Sign out"
      hasChevron={false}
      onPress={confirmSignOut}
    />
  );
}
