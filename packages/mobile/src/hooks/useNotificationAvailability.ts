import { useStore } from 'zustand';
import { useAppDependencies } from '../context/AppDependenciesContext';
import { useAppServices } from '../context/AppServicesContext';
import { usePreference } from './usePreference';

export type NotificationAvailability = 'denied' | 'foregroundOnly' | 'always';

/** Returns when this phone can show an alert as a notification. */
export function useNotificationAvailability(): NotificationAvailability {
  const { foregroundService } = useAppDependencies().notifications;
  const { notificationStore } = useAppServices();
  const hasPermission = useStore(
    notificationStore,
    state => state.hasPermission
  );
  const [isServiceEnabled] = usePreference('isForegroundServiceEnabled');

  if (hasPermission === false) {
    return 'denied';
  }
  return foregroundService && isServiceEnabled ? 'always' : 'foregroundOnly';
}
