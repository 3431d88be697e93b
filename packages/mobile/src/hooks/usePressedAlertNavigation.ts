import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAppServices } from '../context/AppServicesContext';
import { useBikes } from './useBikes';

/** Opens the alert whose notification was pressed. `navigation` is null until the navigator is ready. */
export function usePressedAlertNavigation(
  navigation: NavigationContainerRef<ReactNavigation.RootParamList> | null
): void {
  const { alertNotifier, notificationStore } = useAppServices();
  const alert = useStore(notificationStore, state => state.pressedAlert);
  // Android can relaunch the app with the notification of an earlier account.
  const isOwnBike = useBikes().data?.some(
    bike => bike.id === alert?.event.bikeId
  );

  // Runs on each mount, because the initial notification belongs to the Android activity.
  useEffect(() => alertNotifier.handleInitialPress(), [alertNotifier]);

  useEffect(() => {
    if (navigation && alert && isOwnBike) {
      notificationStore.setState({ pressedAlert: null });
      navigation.navigate('AlertDetail', { alert });
    }
  }, [navigation, alert, isOwnBike, notificationStore]);
}
