import { useEffect } from 'react';
import { useAppServices } from '../context/AppServicesContext';
import { useBikes } from './useBikes';

/** Requests the notification permission once the owner has a bike, when its purpose is clear. */
export function useNotificationPrompt(): void {
  const { alertNotifier } = useAppServices();
  const hasBike = Boolean(useBikes().data?.length);

  useEffect(() => {
    if (hasBike) {
      alertNotifier.requestPermission();
    }
  }, [alertNotifier, hasBike]);
}
