import { getUniqueId } from 'react-native-device-info';

/** Returns the vendor identifier on iOS, and the Android ID, which is scoped to the signing key, on Android. */
export function getDeviceId(): Promise<string> {
  return getUniqueId();
}
