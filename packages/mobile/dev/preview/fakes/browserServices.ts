import type { PhoneGeolocation } from '../../../src/dependencies/geolocation';
import type {
  KeyValueStorage,
  TokenStorage,
} from '../../../src/dependencies/storage';
import type { NetworkStatus, SystemUi } from '../../../src/dependencies/system';

export const browserCacheStorage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

export const browserTokenStorage: TokenStorage = {
  readToken: () => browserCacheStorage.getItem('token'),
  writeToken: token => browserCacheStorage.setItem('token', token),
  deleteToken: () => browserCacheStorage.removeItem('token'),
};

export const browserNetworkStatus: NetworkStatus = {
  onChange(listener) {
    function reportStatus(): void {
      listener(navigator.onLine);
    }
    reportStatus();
    addEventListener('online', reportStatus);
    addEventListener('offline', reportStatus);
    return () => {
      removeEventListener('online', reportStatus);
      removeEventListener('offline', reportStatus);
    };
  },
};

export const browserSystemUi: SystemUi = {
  confirmAction: async ({ title, message }) =>
    confirm(`${title}\n\n${message}`),
  shareText: async text =>
    void prompt('On a phone, the share sheet opens with this text:', text),
  openUrl: async url => void open(url),
  openSettings: async () => alert('On a phone, the system settings open.'),
  setAppearance(appearance) {
    document.documentElement.style.colorScheme =
      appearance === 'system' ? 'light dark' : appearance;
  },
};

export const browserGeolocation: PhoneGeolocation = {
  getCurrentLocation: () =>
    new Promise(resolve =>
      navigator.geolocation.getCurrentPosition(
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
        { timeout: 10_000, maximumAge: 60_000 }
      )
    ),
};
