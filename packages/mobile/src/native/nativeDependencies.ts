import type { AppDependencies } from '../dependencies/appDependencies';
import { createWebSocketPushGateway } from '../services/webSocketPushGateway';
import { BarChart } from './BarChart';
import { createCacheStorage } from './cacheStorage';
import { getDeviceId } from './deviceId';
import { createGeolocation } from './geolocation';
import { Gradient } from './Gradient';
import { MapCircle } from './map/MapCircle';
import { MapMarker } from './map/MapMarker';
import { MapPolyline } from './map/MapPolyline';
import { MapView } from './map/MapView';
import { createNetworkStatus } from './networkStatus';
import { createNotifications } from './notifications';
import { QrScanner } from './qrScanner/QrScanner';
import { systemUi } from './systemUi';
import { tokenStorage } from './tokenStorage';

/** The SPOKEWATCH_API_URL build setting, which babel.config.js inlines. */
declare const __API_URL__: string;

export function createNativeDependencies(): AppDependencies {
  return {
    apiBaseUrl: __API_URL__,
    getDeviceId,
    tokenStorage,
    cacheStorage: createCacheStorage(),
    networkStatus: createNetworkStatus(),
    geolocation: createGeolocation(),
    pushGateway: createWebSocketPushGateway(__API_URL__),
    notifications: createNotifications(),
    systemUi,
    map: { MapView, MapMarker, MapCircle, MapPolyline },
    QrScanner,
    BarChart,
    Gradient,
  };
}
