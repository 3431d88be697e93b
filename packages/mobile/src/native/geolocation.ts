// The phone's own location, and the permission for it.

import Geolocation, {
  type GeolocationOptions,
} from '@react-native-community/geolocation';
import { SECOND_MS } from '@spokewatch/shared';
import { PermissionsAndroid, Platform } from 'react-native';
import type {
  PhoneGeolocation,
  PhoneLocationResult,
} from '../dependencies/geolocation';

const MAX_FIX_AGE_MS = 30 * SECOND_MS;
const ANDROID_GPS_TIMEOUT_MS = 5 * SECOND_MS;
const FIX_TIMEOUT_MS = 15 * SECOND_MS;
// On iOS the timeout also runs while the permission prompt is open.
const IOS_PROMPT_TIMEOUT_MS = 45 * SECOND_MS;

function requestFix(options: GeolocationOptions): Promise<PhoneLocationResult> {
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          status: 'available',
          location: { lat: coords.latitude, lon: coords.longitude },
        }),
      error =>
        resolve({
          status:
            error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable',
        }),
      { maximumAge: MAX_FIX_AGE_MS, distanceFilter: 0, ...options }
    )
  );
}

/** Resolves to true for both precise and approximate access, because each includes the coarse permission. */
async function ensureAndroidPermission(mayPrompt: boolean): Promise<boolean> {
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  const isGranted = await PermissionsAndroid.check(ACCESS_COARSE_LOCATION);
  if (isGranted || !mayPrompt) {
    return isGranted;
  }
  const results = await PermissionsAndroid.requestMultiple([
    ACCESS_COARSE_LOCATION,
    ACCESS_FINE_LOCATION,
  ]);
  return results[ACCESS_COARSE_LOCATION] === PermissionsAndroid.RESULTS.GRANTED;
}

async function getAndroidLocation(
  mayPrompt: boolean
): Promise<PhoneLocationResult> {
  if (!(await ensureAndroidPermission(mayPrompt))) {
    return { status: 'denied' };
  }
  // High accuracy uses GPS alone, which fails indoors and with approximate access.
  const gpsResult = await requestFix({
    enableHighAccuracy: true,
    timeout: ANDROID_GPS_TIMEOUT_MS,
  });
  return gpsResult.status === 'unavailable'
    ? requestFix({ enableHighAccuracy: false, timeout: FIX_TIMEOUT_MS })
    : gpsResult;
}

/** The request itself prompts. iOS never repeats a prompt that was denied. */
function getIosLocation(mayPrompt: boolean): Promise<PhoneLocationResult> {
  return requestFix({
    enableHighAccuracy: true,
    timeout: mayPrompt ? IOS_PROMPT_TIMEOUT_MS : FIX_TIMEOUT_MS,
  });
}

export function createGeolocation(): PhoneGeolocation {
  const isAndroid = Platform.OS === 'android';
  const getLocation = isAndroid ? getAndroidLocation : getIosLocation;

  Geolocation.setRNConfiguration({
    // On Android the library would prompt on every request until access is precise.
    skipPermissionRequests: isAndroid,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // The playServices provider ignores `timeout`.
    locationProvider: 'android',
  });

  return {
    getCurrentLocation: ({ mayPrompt }) =>
      getLocation(mayPrompt).catch(() => ({ status: 'unavailable' })),
  };
}
