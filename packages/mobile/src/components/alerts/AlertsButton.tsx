// The home map's bell, with the number of unread alerts.

import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useUnreadAlertCount } from '../../hooks/useAlerts';
import { FloatingButton } from '../base/FloatingButton';

export function AlertsButton(): ReactElement {
  const navigation = useNavigation();
  const unreadCount = useUnreadAlertCount();
  return (
    <FloatingButton
      icon={Bell}
      label={unreadCount === 0 ? 'Alerts' : `Alerts, ${unreadCount} unread`}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Alerts')}
    />
  );
}
