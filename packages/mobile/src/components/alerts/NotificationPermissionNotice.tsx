// Links to the system settings while notifications are denied.

import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useAppDependencies } from '../../context/AppDependenciesContext';
import { useNotificationAvailability } from '../../hooks/useNotificationAvailability';
import { Notice } from '../base/Notice';

export function NotificationPermissionNotice(): ReactElement | null {
  const { systemUi } = useAppDependencies();
  return useNotificationAvailability() === 'denied' ? (
    <Notice
      icon={BellOff}
      tone="warning"
      message="Notifications are off, so this phone can't warn you when something happens."
      action={{ label: 'Open settings', onPress: systemUi.openSettings }}
    />
  ) : null;
}
