import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useAppDependencies } from '../context/AppDependenciesContext';
import type { PhoneLocationResult } from '../dependencies/geolocation';
import { useIsAppActive } from './useIsAppActive';

export type PhoneLocationState = PhoneLocationResult | { status: 'pending' };

interface PhoneLocation {
  phoneLocation: PhoneLocationState;
  requestPhoneLocation(): Promise<void>;
}

/** Requests the phone's location, and its permission, on mount. The location is never written to the cache. */
export function usePhoneLocation(): PhoneLocation {
  const { geolocation } = useAppDependencies();
  const isAppActive = useIsAppActive();
  const [phoneLocation, setPhoneLocation] = useState<PhoneLocationState>({
    status: 'pending',
  });

  const requestPhoneLocation = useCallback(async () => {
    setPhoneLocation({ status: 'pending' });
    setPhoneLocation(await geolocation.getCurrentLocation({ mayPrompt: true }));
  }, [geolocation]);

  // Picks up a change made in the system settings. It must not prompt: on
  // Android, closing the prompt is itself a return to the foreground.
  const rereadPhoneLocation = useEffectEvent(async () => {
    if (phoneLocation.status !== 'pending') {
      setPhoneLocation(
        await geolocation.getCurrentLocation({ mayPrompt: false })
      );
    }
  });

  useEffect(() => {
    void requestPhoneLocation();
  }, [requestPhoneLocation]);

  useEffect(() => {
    if (isAppActive) {
      void rereadPhoneLocation();
    }
  }, [isAppActive]);

  return { phoneLocation, requestPhoneLocation };
}
